import { type DeclinedBy, Refusal } from '@naira/contract';
import { GUARANTOR_WINDOW_HOURS, formatNairaShort } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { withdrawApproval } from '../../operations/approvals.ts';
import type { Context } from '../../platform/context.ts';
import { changeLoan, isApplication, readLoan, statusAt } from './loan-rows.ts';
import { tellBorrower, tellGuarantors } from './notices.ts';
import { DISBURSAL } from './present.ts';
import type { LoanRow } from './schema.ts';

const CAUSES: Record<DeclinedBy, string> = {
  guarantor: 'A guarantor declined.',
  expiry: `Not every guarantor accepted within ${GUARANTOR_WINDOW_HOURS} hours.`,
  staff: 'We could not approve it.',
  borrower: 'The borrower cancelled it.',
};

/** The one way that an application ends without a payout. */
export async function endApplication(
  books: Books,
  loan: LoanRow,
  declinedBy: DeclinedBy,
  declineNote: string | null = null,
): Promise<void> {
  await changeLoan(books, loan, { status: 'declined', declinedBy, declineNote, nextCheckAt: null });
  await withdrawApproval(books, { kind: DISBURSAL, subject: loan.id }, CAUSES[declinedBy]);
  await tellGuarantors(books, loan, (theLoan) => ({
    title: 'Guarantee no longer needed',
    text: `${theLoan} is not going ahead, so there is nothing for you to do.`,
  }));
  await books.db
    .updateTable('guarantorRequests')
    .set({ status: 'expired' })
    .where((where) => where.and({ loanId: loan.id, status: 'pending' }))
    .execute();

  if (declinedBy === 'borrower') return;
  tellBorrower(books, loan, {
    title: 'Loan declined',
    text: `Your application for ${formatNairaShort(loan.amountKobo)} was declined, and you owe nothing on it. ${declineNote ?? CAUSES[declinedBy]}`,
  });
}

export function cancelApplication(context: Context, userId: string, id: string): Promise<LoanRow> {
  return withBooks(context, [userId], async (books) => {
    const loan = await readLoan(books.db, { id, userId });
    if (isApplication(loan, books.now)) await endApplication(books, loan, 'borrower');
    if (statusAt(loan, books.now) === 'declined') return loan;
    throw new Refusal('conflict', 'This loan has been paid out, so it can no longer be cancelled.');
  });
}
