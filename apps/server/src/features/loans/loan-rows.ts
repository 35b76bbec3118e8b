import {
  GUARANTOR_WINDOW_HOURS,
  HOUR_MS,
  type Instalment,
  lagosDay,
  later,
  loanSchedule,
} from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { queueChanged } from '../../operations/queues.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/not-found.ts';
import { APPLYING, type GuarantorRequestRow, type LoanRow, OPEN } from './schema.ts';

export const LOANS_QUEUE = 'loans';

/** With `userId`, only that customer's. */
export function readLoan(db: Db, key: { id: string; userId?: string }): Promise<LoanRow> {
  return db
    .selectFrom('loans')
    .selectAll()
    .where((where) => where.and(key))
    .executeTakeFirstOrThrow(notFound('loan'));
}

/** Applications and running loans, oldest first. */
export function readOpenLoans(db: Db, userIds: readonly string[]): Promise<LoanRow[]> {
  return db
    .selectFrom('loans')
    .selectAll()
    .where('userId', '=', anyOf(userIds))
    .where('status', 'in', OPEN)
    .orderBy('id')
    .execute();
}

export function readRequests(db: Db, loanId: string): Promise<GuarantorRequestRow[]> {
  return db.selectFrom('guarantorRequests').selectAll().where('loanId', '=', loanId).orderBy('id').execute();
}

/** Written at once and not at the commit, since later payments and reactions in the same batch read it. */
export async function changeLoan(books: Books, loan: LoanRow, changes: Partial<LoanRow>): Promise<void> {
  Object.assign(loan, changes);
  await books.db.updateTable('loans').set(changes).where('id', '=', loan.id).execute();
  if (changes.nextDueOn !== undefined) await noteDebtOnWallet(books.db, loan.userId);
  loanChanged(books, loan);
}

async function noteDebtOnWallet(db: Db, userId: string): Promise<void> {
  const earliest = db
    .selectFrom('loans')
    .select(({ fn }) => fn.min('nextDueOn').as('dueOn'))
    .where('userId', '=', userId);
  await db.updateTable('wallets').set({ debtDueOn: earliest }).where('userId', '=', userId).execute();
}

export function loanChanged(books: Books, loan: LoanRow): void {
  books.changed(loan.userId, ['loans']);
  queueChanged(books, LOANS_QUEUE);
}

export function answersDueAt(appliedAt: Date): Date {
  return later(appliedAt, GUARANTOR_WINDOW_HOURS * HOUR_MS);
}

export function hasLapsed(loan: Pick<LoanRow, 'status' | 'createdAt'>, now: Date): boolean {
  return loan.status === 'awaiting_guarantors' && answersDueAt(loan.createdAt) <= now;
}

/** The status that the clock gives, even where due work has yet to write it. */
export function statusAt(
  loan: Pick<LoanRow, 'status' | 'createdAt' | 'nextDueOn'>,
  now: Date,
): LoanRow['status'] {
  if (hasLapsed(loan, now)) return 'declined';
  return loan.nextDueOn !== null && loan.nextDueOn < lagosDay(now) ? 'overdue' : loan.status;
}

export function isApplication(loan: LoanRow, now: Date): boolean {
  return APPLYING.some((status) => status === statusAt(loan, now));
}

/** Empty until the loan is paid out. */
export function scheduleOf(loan: LoanRow): Instalment[] {
  return loan.disbursedOn ? loanSchedule(loan, loan.disbursedOn, loan.repaidKobo) : [];
}
