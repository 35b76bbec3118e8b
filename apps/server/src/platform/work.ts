import type { Context } from './context.ts';
import { type BulkWrites, createBulkWrites } from './database/bulk-writes.ts';
import type { OpenTransaction } from './database/transaction.ts';

/** One database transaction. Never call the network inside one, nor use `context.db`, which is another connection. */
export interface Work extends OpenTransaction {
  context: Context;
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

  const result = await context.runTransaction(async ({ db, read }) => {
    const { writes, asStatement } = createBulkWrites();
    const outcome = await act({
      context,
      db,
      read,
      now: context.clock.now(),
      atCommit: writes,
      afterCommit: (action) => followUps.push(action),
      changed(audience, topics) {
        const known = changes.get(audience) ?? new Set();
        topics.forEach((topic) => known.add(topic));
        changes.set(audience, known);
      },
    });
    return { result: outcome, lastWrite: asStatement() };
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
