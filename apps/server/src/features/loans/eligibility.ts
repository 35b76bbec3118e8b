import {
  type BorrowingPower,
  type Day,
  type Kobo,
  arrearsOn,
  firstInflowDay,
  judgeBorrower,
  lagosDay,
  outstandingPrincipal,
  sumKobo,
} from '@naira/rules';
import { type RawBuilder, sql } from 'kysely';
import type { UserRow } from '../../identity/schema.ts';
import { firstIdOn } from '../../platform/ids.ts';
import type { Work } from '../../platform/work.ts';
import { readOpenLoans, scheduleOf, hasLapsed } from './loan-rows.ts';

/** A transaction, or the pool with the time of asking. */
export type Reading = Pick<Work, 'context' | 'db' | 'now'>;

/** The transactions that set a loan limit. A settlement's amount is already net of its charges. */
export const IS_INFLOW = sql<boolean>`(status = 'successful' and (type = 'pos_settlement' or (type = 'credit' and category = 'bank')))`;

export function isInInflowWindow(userId: string, today: Day): RawBuilder<boolean> {
  return sql`(user_id = ${userId} and id >= ${firstIdOn(firstInflowDay(today))})`;
}

/** `exceptLoanId` is an application that is being checked again, and must not count against itself. */
export async function borrowingPowerOf(
  { context, db, now }: Reading,
  user: UserRow,
  exceptLoanId?: string,
): Promise<BorrowingPower> {
  const today = lagosDay(now);
  const { inflowsKobo } = await db
    .selectFrom('transactions')
    .select(sql<Kobo>`coalesce(sum(amount_kobo), 0)::bigint`.as('inflowsKobo'))
    .where(isInInflowWindow(user.id, today))
    .where(IS_INFLOW)
    .executeTakeFirstOrThrow();
  const loans = (await readOpenLoans(db, [user.id])).filter(
    (loan) => loan.id !== exceptLoanId && !hasLapsed(loan, now),
  );

  const borrower = {
    isVerified: user.kycStatus === 'verified',
    joinedOn: lagosDay(user.createdAt),
    inflowsKobo,
    arrearsKobo: sumKobo(loans.map((loan) => arrearsOn(scheduleOf(loan), today))),
    committedKobo: sumKobo(loans.map((loan) => outstandingPrincipal(loan, loan.repaidKobo))),
  };
  return judgeBorrower(borrower, today, context.config.current());
}
