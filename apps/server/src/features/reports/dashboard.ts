import type { Dashboard } from '@naira/contract';
import {
  DAY_MS,
  type Day,
  HOUR_MS,
  type Kobo,
  MINUTE_MS,
  ZERO_KOBO,
  addDays,
  lagosDay,
  sumKobo,
} from '@naira/rules';
import { sql } from 'kysely';
import { IS_PENDING } from '../../ledger/read-transactions.ts';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/database/tables.ts';
import { dueWorkLag } from '../../platform/due-work-lag.ts';
import { type Totals, readTotals } from './roll-up.ts';

const DAYS_SHOWN = 30;
const AGES = [
  { age: 'Under 2 min', fromMs: 0 },
  { age: '2–10 min', fromMs: 2 * MINUTE_MS },
  { age: '10–60 min', fromMs: 10 * MINUTE_MS },
  { age: '1–24 h', fromMs: HOUR_MS },
  { age: 'Over a day', fromMs: DAY_MS },
];
const QUIET_DAY = { inKobo: ZERO_KOBO, outKobo: ZERO_KOBO, successful: 0, unpaid: 0, pending: 0 };

export async function readDashboard(context: Context): Promise<Dashboard> {
  const now = context.clock.now();
  const figures = await readTotals(context, async (totals) => ({
    ...(await dayFigures(totals, lagosDay(now))),
    pendingAges: await pendingAges(totals.db, now),
  }));
  return { ...figures, dueWork: await dueWorkBehind(context) };
}

async function dayFigures(
  { db, accountDays, transactionDays }: Totals,
  today: Day,
): Promise<Pick<Dashboard, 'days' | 'owed'>> {
  const firstDay = addDays(today, 1 - DAYS_SHOWN);
  const { rows: flows } = await sql<typeof QUIET_DAY & { day: Day }>`
    select day,
      sum(successful_kobo * (1 - is_out))::bigint as in_kobo, sum(successful_kobo * is_out)::bigint as out_kobo,
      sum(successful * is_out)::bigint as successful, sum(unpaid * is_out)::bigint as unpaid,
      sum((started - successful - unpaid) * is_out)::bigint as pending
    from ${transactionDays} days, lateral (select (type in ('transfer', 'bill'))::integer) way (is_out)
    where day >= ${firstDay} and type in ('credit', 'pos_settlement', 'transfer', 'bill')
    group by day`.execute(db);
  const { rows: changes } = await sql<{ day: Day; account: string; changeKobo: Kobo }>`
    select greatest(day, ${firstDay}) as day, account, sum(change_kobo)::bigint as change_kobo
    from ${accountDays} days where account in ('wallet', 'pocket', 'pending', 'suspense') group by 1, 2`.execute(
    db,
  );

  const sumOf = (isCounted: (change: (typeof changes)[number]) => boolean): Kobo =>
    sumKobo(changes.filter(isCounted).map(({ changeKobo }) => changeKobo));
  const balanceOf = (wanted: string): Kobo => sumOf(({ account }) => account === wanted);
  return {
    days: Array.from({ length: DAYS_SHOWN }, (_, index) => addDays(firstDay, index)).map((day) => ({
      day,
      ...(flows.find((flow) => flow.day === day) ?? QUIET_DAY),
      owedKobo: sumOf((change) => change.day <= day),
    })),
    owed: {
      walletsKobo: balanceOf('wallet'),
      savingsKobo: balanceOf('pocket'),
      pendingKobo: balanceOf('pending'),
      suspenseKobo: balanceOf('suspense'),
    },
  };
}

async function pendingAges(db: Db, now: Date): Promise<Dashboard['pendingAges']> {
  const limitsMs = AGES.slice(1).map(({ fromMs }) => fromMs);
  const { rows } = await sql<{ band: number; count: number; amountKobo: Kobo }>`
    select width_bucket(extract(epoch from ${now}::timestamptz - created_at) * 1000, ${limitsMs}::numeric[]) as band,
      count(*) as count, sum(amount_kobo)::bigint as amount_kobo
    from transactions where ${IS_PENDING} group by 1`.execute(db);
  return AGES.map(({ age }, index) => {
    const { count = 0, amountKobo = ZERO_KOBO } = rows.find(({ band }) => band === index) ?? {};
    return { age, count, amountKobo };
  });
}

async function dueWorkBehind(context: Context): Promise<Dashboard['dueWork']> {
  const lags = await dueWorkLag(context);
  return lags.map(({ name, dueSince }) => ({ name, dueSince: dueSince?.toISOString() ?? null }));
}
