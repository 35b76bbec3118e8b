import { sql } from 'kysely';
import type { Db } from './database/tables.ts';

/** The only source of business time. In the sandbox it runs ahead of real time by a stored offset. */
export interface Clock {
  now(): Date;
  advance(byMs: number): Promise<void>;
  /** Picks up an advance made on another node. */
  reload(): Promise<void>;
}

export async function loadClock(db: Db, realNowMs: () => number = Date.now): Promise<Clock> {
  let offsetMs = 0;

  async function reload(): Promise<void> {
    const { clockOffsetMs } = await db
      .selectFrom('installation')
      .select('clockOffsetMs')
      .executeTakeFirstOrThrow();
    // A slow read must not undo a later advance.
    offsetMs = Math.max(offsetMs, clockOffsetMs);
  }

  await reload();
  return {
    now: () => new Date(realNowMs() + offsetMs),
    async advance(byMs) {
      await db
        .updateTable('installation')
        .set({ clockOffsetMs: sql`clock_offset_ms + ${byMs}` })
        .execute();
      await reload();
    },
    reload,
  };
}
