import type { ArrearsBand, CreditRecord, InflowEvidence, LoanReview } from '@naira/contract';
import {
  ARREARS_BANDS_DAYS,
  type Day,
  INFLOW_DAYS,
  type Kobo,
  ZERO_KOBO,
  addDays,
  daysBetween,
  firstInflowDay,
  lagosDay,
  namesMatch,
  sumKobo,
} from '@naira/rules';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { type Db, lagosDayOf } from '../../platform/database/tables.ts';
import { assess } from './decide.ts';
import { IS_INFLOW, isInInflowWindow } from './eligibility.ts';
import { readLoan } from './loan-rows.ts';
import { presentLoan } from './present.ts';
import { OPEN } from './schema.ts';

const SENDERS_SHOWN = 5;

export async function reviewLoan(context: Context, id: string): Promise<LoanReview> {
  const { db } = context;
  const now = context.clock.now();
  const row = await readLoan(db, { id });
  const loan = await presentLoan(context, row);
  const people = [loan.userId, ...loan.guarantors.map(({ guarantorId }) => guarantorId)];
  const [assessment, inflows, records] = await Promise.all([
    assess({ context, db, now }, row),
    readInflows(db, loan, lagosDay(now)),
    Promise.all(people.map((userId) => readRecord(db, userId, loan.id))),
  ]);
  return { ...loan, ...assessment, inflows, records };
}

async function readInflows(
  db: Db,
  { userId, borrowerName }: { userId: string; borrowerName: string },
  today: Day,
): Promise<InflowEvidence> {
  const inWindow = isInInflowWindow(userId, today);
  const [byDay, byParty] = await Promise.all([
    sql<InflowEvidence['days'][number]>`
      select ${lagosDayOf('createdAt')} as day,
        coalesce(sum(amount_kobo) filter (where type = 'credit'), 0)::bigint bank_kobo,
        coalesce(sum(amount_kobo) filter (where type = 'pos_settlement'), 0)::bigint pos_kobo
      from transactions where ${inWindow} and ${IS_INFLOW} group by 1`.execute(db),
    sql<{ direction: 'in' | 'out'; name: string; count: number; amountKobo: Kobo }>`
      select direction, counterparty ->> 'name' as name, count(*) count, sum(amount_kobo)::bigint amount_kobo
      from transactions
      where ${inWindow} and type in ('credit', 'transfer') and category = 'bank' and status = 'successful'
      group by 1, 2 order by 4 desc`.execute(db),
  ]);

  const senders = byParty.rows.filter(({ direction }) => direction === 'in');
  const payees = byParty.rows.filter(({ direction }) => direction === 'out');
  const inOwnName = (parties: typeof senders): Kobo =>
    sumKobo(parties.filter(({ name }) => namesMatch(name, borrowerName)).map(({ amountKobo }) => amountKobo));
  return {
    days: Array.from({ length: INFLOW_DAYS }, (_, index) => {
      const day = addDays(firstInflowDay(today), index);
      return byDay.rows.find((row) => row.day === day) ?? { day, bankKobo: ZERO_KOBO, posKobo: ZERO_KOBO };
    }),
    totalKobo: sumKobo(byDay.rows.flatMap(({ bankKobo, posKobo }) => [bankKobo, posKobo])),
    largestSenders: senders.slice(0, SENDERS_SHOWN),
    fromOwnAccountsKobo: inOwnName(senders),
    toOwnAccountsKobo: inOwnName(payees),
  };
}

async function readRecord(db: Db, userId: string, exceptLoanId: string): Promise<CreditRecord> {
  const { rows } = await sql<CreditRecord>`
    select users.id user_id, ${lagosDayOf('users.createdAt')} joined_on,
      count(*) filter (where status = 'repaid') loans_repaid,
      count(next_due_on) loans_running,
      coalesce(sum(instalments_missed), 0) instalments_missed,
      coalesce(sum(arrears_kobo), 0)::bigint arrears_kobo,
      (select count(*) from guarantor_requests request join loans guaranteed on guaranteed.id = loan_id
        where guarantor_id = users.id and request.status = 'accepted'
          and guaranteed.status = any(${OPEN}) and loan_id <> ${exceptLoanId}) other_guarantees
    from users left join loans on loans.user_id = users.id
    where users.id = ${userId} group by users.id`.execute(db);
  return rows[0] as CreditRecord;
}

export async function arrearsByAge({ db, clock }: Context): Promise<ArrearsBand[]> {
  const today = lagosDay(clock.now());
  const { rows } = await sql<{ since: Day; loans: number; arrearsKobo: Kobo }>`
    select next_due_on since, count(*) loans, sum(arrears_kobo)::bigint arrears_kobo
    from loans where status = 'overdue' group by 1`.execute(db);

  return [...ARREARS_BANDS_DAYS, null].map((toDays, index) => {
    const fromDays = (ARREARS_BANDS_DAYS[index - 1] ?? 0) + 1;
    const inBand = rows.filter(({ since }) => {
      const daysLate = daysBetween(since, today);
      return daysLate >= fromDays && daysLate <= (toDays ?? Infinity);
    });
    return {
      fromDays,
      toDays,
      loans: inBand.reduce((count, { loans }) => count + loans, 0),
      arrearsKobo: sumKobo(inBand.map(({ arrearsKobo }) => arrearsKobo)),
    };
  });
}
