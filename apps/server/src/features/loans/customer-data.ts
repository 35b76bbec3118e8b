import { formatNaira, formatNairaShort, fullName, loanTotal, subtractKobo } from '@naira/rules';
import type { DeletionBlocker } from '../../identity/customer-hooks.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import { readOpenLoans } from './loan-rows.ts';
import { presentLoans, presentRequests } from './present.ts';
import { OPEN } from './schema.ts';

/** An unanswered request blocks nothing, or anyone could stop a deletion by sending one. */
export async function loanBlockers({ db }: Books, userId: string): Promise<DeletionBlocker[]> {
  const own = await readOpenLoans(db, [userId]);
  const guaranteed = await db
    .selectFrom('guarantorRequests')
    .innerJoin('loans', 'loans.id', 'loanId')
    .innerJoin('users', 'users.id', 'borrowerId')
    .select(['amountKobo', 'firstName', 'lastName'])
    .where('guarantorId', '=', userId)
    .where('guarantorRequests.status', '=', 'accepted')
    .where('loans.status', 'in', OPEN)
    .execute();

  return [
    ...own.map((loan) => ({
      code: 'loan',
      message: loan.disbursedOn
        ? `You owe ${formatNaira(subtractKobo(loanTotal(loan), loan.repaidKobo))} on a loan. Repay it first.`
        : `Your application for a loan of ${formatNairaShort(loan.amountKobo)} is open. Cancel it first.`,
    })),
    ...guaranteed.map((loan) => ({
      code: 'guarantee',
      message: `You guarantee ${fullName(loan)}'s loan of ${formatNairaShort(loan.amountKobo)} until it is repaid.`,
    })),
  ];
}

/** Amounts and dates are financial records, and stay. */
export async function eraseLoanDetails({ db }: Books, userId: string): Promise<void> {
  await db
    .updateTable('loans')
    .set({ reason: '', declineNote: null, fingerprint: '' })
    .where('userId', '=', userId)
    .execute();
  await db
    .updateTable('guarantorRequests')
    .set({ guarantorPhone: '' })
    .where('guarantorId', '=', userId)
    .execute();
}

export async function exportLoans(context: Context, userId: string): Promise<Record<string, unknown>> {
  const { db } = context;
  const [loans, requests] = await Promise.all([
    db.selectFrom('loans').selectAll().where('userId', '=', userId).orderBy('id').execute(),
    db.selectFrom('guarantorRequests').selectAll().where('guarantorId', '=', userId).orderBy('id').execute(),
  ]);
  return {
    loans: await presentLoans(context, loans),
    guarantorRequests: await presentRequests(context, requests),
  };
}
