import { formatNairaShort, fullName } from '@naira/rules';
import { readCustomer } from '../../identity/customers.ts';
import type { Books } from '../../ledger/books.ts';
import { type Notice, notify } from '../../operations/notify.ts';
import { readRequests } from './loan-rows.ts';
import type { LoanRow } from './schema.ts';

type Wording = Pick<Notice, 'title' | 'text' | 'channels' | 'mentionedId'>;

export function tellBorrower(books: Books, loan: LoanRow, wording: Wording): void {
  notify(books, { channels: ['sms'], ...wording, userId: loan.userId, link: `/loans/${loan.id}` });
}

/** Tells the guarantors who accepted or have yet to answer. `word` is given the loan as they would name it. */
export async function tellGuarantors(
  books: Books,
  loan: LoanRow,
  word: (theLoan: string) => Wording,
): Promise<void> {
  const borrower = fullName(await readCustomer(books.db, loan.userId));
  const wording = word(`${borrower}'s loan of ${formatNairaShort(loan.amountKobo)}`);
  for (const { guarantorId, status } of await readRequests(books.db, loan.id)) {
    books.changed(guarantorId, ['guarantor-requests', 'home']);
    if (status === 'pending' || status === 'accepted')
      notify(books, {
        ...wording,
        userId: guarantorId,
        mentionedId: loan.userId,
        link: '/guarantor-requests',
      });
  }
}
