import { SECOND_MS, later } from '@naira/rules';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { inSnapshot } from '../../platform/database/snapshot.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/due-work.ts';
import { transact } from '../../platform/work.ts';
import { type Stretch, accountChanges, transactionChanges, unownedChanges } from './day-totals.ts';

/** How far one node's clock may trail another's. A worse fault lasts only until the daily recount. */
const CLOCK_SKEW_MS = 10 * SECOND_MS;

/** The planner overestimates a timeline's steps, and would spend longer compiling these queries than running them. */
const WITHOUT_JIT = sql`set local jit = off`;

/** A horizon from the future means that the database was restored into another cluster. */
const IS_QUIET = sql<boolean>`planned_at < now() - ${CLOCK_SKEW_MS} * interval '1 millisecond'
  and (horizon < pg_snapshot_xmin(pg_current_snapshot()) or horizon > pg_current_xact_id())`;

/**
 * Adds a stretch of time to the day totals, in two steps. First it fixes the stretch's end and notes its own
 * transaction id. Books take an id, with their locks, before they read the clock; so once every lower id has
 * finished, nothing more can be written inside the stretch, however late it commits.
 */
export const rollUpTotals: Job<Context> = {
  name: 'roll up totals',
  idleMs: 5 * SECOND_MS,
  run: (context) =>
    transact(context, async ({ db, now }) => {
      const state = await db
        .selectFrom('rollUp')
        .select(['rolledTo', 'nextTo', IS_QUIET.as('isQuiet')])
        .select(sql<boolean>`recounted_at > now() - interval '1 day'`.as('isRecounted'))
        .forUpdate()
        .skipLocked()
        .executeTakeFirst();
      if (!state || (state.nextTo && !state.isQuiet)) return 0;

      const { rolledTo, nextTo } = state;
      if (nextTo) await addStretch(db, { from: state.isRecounted ? rolledTo : null, to: nextTo });
      const end = later(now, -CLOCK_SKEW_MS);
      await db
        .updateTable('rollUp')
        .set({
          rolledTo: nextTo,
          nextTo: nextTo && nextTo > end ? nextTo : end,
          horizon: sql`pg_current_xact_id()`,
          plannedAt: sql`clock_timestamp()`,
        })
        .execute();
      return 0;
    }),
};

/** Starts again from the ledger, for after history has been written into the past. */
export async function forgetTotals(db: Db): Promise<void> {
  await sql`
    with accounts as (delete from account_days), transactions as (delete from transaction_days)
    update roll_up set rolled_to = null, next_to = null`.execute(db);
}

async function addStretch(db: Db, stretch: Stretch): Promise<void> {
  await WITHOUT_JIT.execute(db);
  if (!stretch.from) {
    await sql`
      with accounts as (delete from account_days), transactions as (delete from transaction_days)
      update roll_up set recounted_at = now()`.execute(db);
  }
  await sql`
    insert into account_days as held ${accountChanges(stretch)}
    on conflict (day, account) do update set change_kobo = held.change_kobo + excluded.change_kobo`.execute(
    db,
  );
  await sql`
    insert into transaction_days as held ${transactionChanges(stretch)}
    on conflict (day, type) do update set
      started = held.started + excluded.started,
      successful = held.successful + excluded.successful,
      unpaid = held.unpaid + excluded.unpaid,
      successful_kobo = held.successful_kobo + excluded.successful_kobo`.execute(db);
  await db.deleteFrom('lateChanges').where('changedAt', '<', stretch.to).execute();
}

export interface Totals {
  db: Db;
  accountDays: RawBuilder<unknown>;
  transactionDays: RawBuilder<unknown>;
}

/** The rolled-up totals plus all that has happened since, in one snapshot, so they are exact to the moment. */
export function readTotals<Result>(
  { db }: Context,
  read: (totals: Totals) => Promise<Result>,
): Promise<Result> {
  return inSnapshot(db, async (snapshot) => {
    await WITHOUT_JIT.execute(snapshot);
    const { rolledTo } = await snapshot.selectFrom('rollUp').select('rolledTo').executeTakeFirstOrThrow();
    const since = { from: rolledTo, to: null };
    return read({
      db: snapshot,
      accountDays: sql`(select * from account_days union all ${accountChanges(since)} union all ${unownedChanges})`,
      transactionDays: sql`(select * from transaction_days union all ${transactionChanges(since)})`,
    });
  });
}
