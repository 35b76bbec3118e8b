import type { InsightCategory, MonthInsight } from '@naira/contract';
import { type Day, type Kobo, addKobo, addMonths, startOfDay, subtractKobo, sumKobo } from '@naira/rules';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';

interface Total {
  monthIndex: number;
  direction: 'in' | 'out';
  category: InsightCategory | 'vault_in' | 'vault_out' | 'pending';
  count: number;
  amountKobo: Kobo;
  chargesKobo: Kobo;
}

/** `months` are the first days of consecutive months. */
export async function summariseMonths(db: Db, userId: string, months: Day[]): Promise<MonthInsight[]> {
  const totals = await readTotals(db, userId, months);
  return months.map((startsOn, index) =>
    summarise(
      startsOn,
      totals.filter(({ monthIndex }) => monthIndex === index),
    ),
  );
}

/** One statement, so that a payout and its interest are seen together. Both parts read one range of an index. */
async function readTotals(db: Db, userId: string, months: Day[]): Promise<Total[]> {
  const from = startOfDay(months[0] ?? '');
  const until = startOfDay(addMonths(months.at(-1) ?? '', 1));
  const starts = months.map((month) => startOfDay(month).toISOString());
  const { rows } = await sql<Total>`
    select width_bucket(created_at, ${starts}::timestamptz[]) - 1 month_index, direction, category,
      count(*) count, sum(amount_kobo)::bigint amount_kobo, coalesce(sum(charges_kobo), 0)::bigint charges_kobo
    from (
      select created_at, direction,
        case when status = 'pending' then 'pending' when type = 'bill' then category else type end category,
        amount_kobo - coalesce(refunded_kobo, 0) amount_kobo,
        (select sum((charge ->> 'amountKobo')::bigint) from jsonb_array_elements(charges) charge) charges_kobo
      from transactions own
      where user_id = ${userId} and id >= ${firstIdAt(from)} and id < ${firstIdAt(until)}
        and status in ('successful', 'pending')
        -- A refund of undelivered units comes off its purchase, above, and is not income.
        and (type <> 'refund' or (select type from transactions where id = own.subject_id) is distinct from 'bill')
      union all
      select created_at, 'in', 'interest', amount_kobo, 0
      from entries
      where user_id = ${userId} and created_at >= ${from} and created_at < ${until}
        and source = 'savings_interest'
    ) movements
    group by 1, 2, 3
    order by amount_kobo desc, category`.execute(db);
  return rows;
}

function summarise(startsOn: Day, totals: Total[]): MonthInsight {
  const amountOf = (...categories: Total['category'][]): Kobo =>
    sumKobo(totals.filter(({ category }) => categories.includes(category)).map((total) => total.amountKobo));
  const chargesOf = (isPending: boolean): Kobo =>
    sumKobo(
      totals
        .filter(({ category }) => (category === 'pending') === isPending)
        .map((total) => total.chargesKobo),
    );
  return {
    startsOn,
    in: flowOf(totals.filter(({ direction }) => direction === 'in')),
    out: flowOf(totals.filter(({ direction }) => direction === 'out')),
    feesKobo: chargesOf(false),
    savedKobo: subtractKobo(amountOf('vault_in', 'interest'), amountOf('vault_out')),
    pendingKobo: addKobo(amountOf('pending'), chargesOf(true)),
  };
}

/** Saving is not spending, and one's own savings coming back are not income. */
function flowOf(totals: Total[]): MonthInsight['in'] {
  const categories = totals.flatMap(({ category, amountKobo, count }) =>
    category === 'vault_in' || category === 'vault_out' || category === 'pending'
      ? []
      : [{ category, amountKobo, count }],
  );
  return { totalKobo: sumKobo(categories.map(({ amountKobo }) => amountKobo)), categories };
}
