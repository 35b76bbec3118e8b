import { SECOND_MS, later } from '@naira/rules';
import { type RawBuilder, sql } from 'kysely';
import type { Books } from '../../ledger/books.ts';
import { lagosDayOf } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';

/** Most payments conclude within this of starting, and so are found by their ids alone. */
const USUAL_LIFE_MS = 15 * SECOND_MS;

/** From the beginning if `from` is null, and to the present if `to` is. */
export interface Stretch {
  from: Date | null;
  to: Date | null;
}

/** A reaction. It writes nothing for a payment that concludes promptly. */
export function noteLateChanges(books: Books): void {
  const recentIds = firstIdAt(later(books.now, -USUAL_LIFE_MS));
  for (const { id, userId } of books.concluded) {
    if (id < recentIds)
      books.atCommit.insert('lateChanges', { transactionId: id, userId, changedAt: books.now });
  }
}

function within({ from, to }: Stretch, moment: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`${moment} >= ${from ?? '-infinity'}::timestamptz and ${moment} < ${to ?? 'infinity'}::timestamptz`;
}

/** Every transaction that can have changed since `from`, found without an index of our own. */
function touchedSince(from: Date): RawBuilder<unknown> {
  const recentIds = firstIdAt(later(from, -USUAL_LIFE_MS));
  return sql`(
    select user_id, type, amount_kobo, timeline, created_at from transactions where id >= ${recentIds}
    union all
    select user_id, type, amount_kobo, timeline, created_at from transactions
    where id = any(array(select transaction_id from late_changes where transaction_id < ${recentIds}))
  )`;
}

function byDayAndAccount(entries: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select ${lagosDayOf('createdAt')} as day, split_part(account, ':', 1) as account, sum(change_kobo)::bigint as change_kobo
    from (${entries}) entries,
      lateral (values (destination, amount_kobo), (source, -amount_kobo)) side (account, change_kobo)
    group by 1, 2`;
}

/** Rows of `account_days` for customers' entries in a stretch. All pockets count as the one account `pocket`. */
export function accountChanges(stretch: Stretch): RawBuilder<unknown> {
  const inStretch = within(stretch, sql`created_at`);
  if (!stretch.from)
    return byDayAndAccount(sql`select * from entries where user_id is not null and ${inStretch}`);
  // The offset keeps the planner to one index probe a customer.
  return byDayAndAccount(sql`
    select theirs.* from (select distinct user_id from ${touchedSince(stretch.from)} touched) customers,
      lateral (select * from entries where user_id = customers.user_id and ${inStretch} offset 0) theirs`);
}

/** The few entries that belong to no customer hold no wallet's lock, so they are summed afresh and never rolled up. */
export const unownedChanges = byDayAndAccount(sql`select * from entries where user_id is null`);

/**
 * Rows of `transaction_days` for the timeline steps in a stretch. A step counts towards the day on which its
 * transaction began, and a refund after delivery takes the success back.
 */
export function transactionChanges(stretch: Stretch): RawBuilder<unknown> {
  return sql`
    select ${lagosDayOf('createdAt')} as day, type,
      count(*) filter (where step in ('debited', 'credited')) as started,
      sum(success)::bigint as successful,
      count(*) filter (where step = 'refunded') as unpaid,
      sum(success * amount_kobo)::bigint as successful_kobo
    from ${stretch.from ? touchedSince(stretch.from) : sql`transactions`} touched,
      jsonb_to_recordset(timeline) steps (step text, at timestamptz),
      lateral (select case
        when step in ('credited', 'delivered') then 1
        when step = 'refunded' and timeline @> '[{"step": "delivered"}]' then -1
        else 0 end) effect (success)
    where ${within(stretch, sql`at`)}
    group by 1, 2`;
}
