import type { Context } from './context.ts';
import { type BulkWrites, createBulkWrites } from './database/bulk-writes.ts';
import { CommitUnknown } from './database/commit-unknown.ts';
import type { Db } from './database/tables.ts';

/** One database transaction. Never call the network inside one, nor use `context.db`, which is another connection. */
export interface Work {
  context: Context;
  db: Db;
  now: Date;
  /** Rows that are written together in one statement just before the commit, and are not readable until then. */
  atCommit: BulkWrites;
  afterCommit(action: () => unknown): void;
  /** After the commit, tells an audience's open screens to read these topics again. */
  changed(audience: string, topics: readonly string[]): void;
}

export async function transact<Result>(
  context: Context,
  act: (work: Work) => Promise<Result> | Result,
): Promise<Result> {
  const followUps: (() => unknown)[] = [];
  const changes = new Map<string, Set<string>>();
  let isCommitting = false;

  const committed = context.db.transaction().execute(async (db) => {
    const { writes, flush } = createBulkWrites();
    const outcome = await act({
      context,
      db,
      now: context.clock.now(),
      atCommit: writes,
      afterCommit: (action) => followUps.push(action),
      changed(audience, topics) {
        const known = changes.get(audience) ?? new Set();
        topics.forEach((topic) => known.add(topic));
        changes.set(audience, known);
      },
    });
    await flush(db);
    isCommitting = true;
    return outcome;
  });
  const result = await committed.catch((error: unknown) => {
    throw isCommitting ? new CommitUnknown(error) : error;
  });

  for (const followUp of followUps) {
    try {
      await followUp();
    } catch (err) {
      // The commit stands, so the caller must not be told that it failed.
      context.log.error({ err }, 'A follow-up to a commit failed');
    }
  }
  changes.forEach((topics, audience) => context.live.publish(audience, [...topics]));
  return result;
}
