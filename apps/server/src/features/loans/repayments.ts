import { Refusal } from '@naira/contract';
import {
  type Kobo,
  addKobo,
  loanTotal,
  objectToRepayment,
  outstandingPrincipal,
  shareAmongArrears,
  subtractKobo,
} from '@naira/rules';
import { heed } from '../../checkout/may-pay.ts';
import type { PaymentKind } from '../../checkout/payment.ts';
import type { Books } from '../../ledger/books.ts';
import { debitWallet } from '../../ledger/movements.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import { anyOf } from '../../platform/database/tables.ts';
import { readLoan, readOpenLoans, scheduleOf } from './loan-rows.ts';
import { restate } from './restate.ts';
import type { LoanRow } from './schema.ts';

export const LENDER = { name: 'Naira Wallet loan' };

export const loanRepayment: PaymentKind<{ id: string; amountKobo: Kobo }> = {
  name: 'loan repayment',
  fingerprint: ({ id, amountKobo }) => [id.toLowerCase(), amountKobo],
  plan: (_context, userId, { id, amountKobo }) => ({
    async draft(books) {
      const loan = await readLoan(books.db, { id, userId });
      if (loan.nextDueOn === null) throw new Refusal('conflict', 'Nothing is owed on this loan.');
      heed(objectToRepayment(amountKobo, subtractKobo(loanTotal(loan), loan.repaidKobo)));
      return {
        flow: { to: 'loans' },
        transaction: { type: 'loan_repay', amountKobo, counterparty: LENDER, subjectId: loan.id },
        async onRecorded(repayment) {
          countRepayment(books, loan, repayment);
          const loans = await readOpenLoans(books.db, [userId]);
          await collectAndRestate(
            books,
            loans.map((stored) => (stored.id === loan.id ? loan : stored)),
          );
        },
      };
    },
  }),
};

/** Freezes and maintenance do not stop it. */
export async function collectFromCredits(books: Books): Promise<void> {
  // New money can also raise what they may borrow.
  books.credited.forEach((userId) => books.changed(userId, ['loans']));
  await collectArrears(books, [...books.credited]);
}

/** The locked wallets say who is overdue, so it asks nothing unless there is something to take. */
export async function collectArrears(books: Books, userIds: readonly string[]): Promise<void> {
  const debtorIds = userIds.filter((userId) => {
    const { debtDueOn, balanceKobo } = books.wallet(userId);
    return debtDueOn !== null && debtDueOn < books.today && balanceKobo > 0;
  });
  if (debtorIds.length === 0) return;
  const overdue = await books.db
    .selectFrom('loans')
    .selectAll()
    .where('userId', '=', anyOf(debtorIds))
    .where('nextDueOn', '<', books.today)
    .orderBy('id')
    .execute();
  await collectAndRestate(books, overdue);
}

/** Takes what arrears the main balances can cover. `loans` must hold all of their borrowers' overdue ones. */
export async function collectAndRestate(books: Books, loans: LoanRow[]): Promise<void> {
  const running = loans.filter(({ nextDueOn }) => nextDueOn !== null);
  for (const userId of new Set(running.map((loan) => loan.userId))) {
    const own = running.filter((loan) => loan.userId === userId);
    const shares = shareAmongArrears(own.map(scheduleOf), books.today, books.wallet(userId).balanceKobo);
    for (const [index, loan] of own.entries()) {
      const amountKobo = shares[index];
      if (amountKobo) countRepayment(books, loan, autoDebit(books, loan, amountKobo));
      await restate(books, loan);
    }
  }
}

function autoDebit(books: Books, loan: LoanRow, amountKobo: Kobo): TransactionRow {
  return debitWallet(books, 'loans', {
    userId: loan.userId,
    type: 'loan_repay',
    category: 'auto_debit',
    amountKobo,
    counterparty: LENDER,
    subjectId: loan.id,
    narration: 'Automatic repayment',
  });
}

/** All of a repayment reaches the loans account, which keeps only the principal. `restate` then saves the loan. */
function countRepayment(books: Books, loan: LoanRow, repayment: TransactionRow): void {
  const principalBeforeKobo = outstandingPrincipal(loan, loan.repaidKobo);
  loan.repaidKobo = addKobo(loan.repaidKobo, repayment.amountKobo);
  const principalKobo = subtractKobo(principalBeforeKobo, outstandingPrincipal(loan, loan.repaidKobo));
  const amountKobo = subtractKobo(repayment.amountKobo, principalKobo);
  books.post(repayment, { from: 'loans', to: 'loan_interest', amountKobo, kind: 'interest' });
}
