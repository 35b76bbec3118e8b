import { Refusal } from '@naira/contract';
import { type Kobo, WALLET_BANK, addKobo, formatNaira, minKobo, totalCharges } from '@naira/rules';
import { debitWallet } from '../../ledger/movements.ts';
import { readWallet } from '../../ledger/wallets.ts';
import { propose } from '../../operations/approvals.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { caseDecision, paymentOf, readOpenCase } from './case-decisions.ts';

/** Books a payment that staff made through the provider, since a deleted account cannot make one itself. */
export const payFormerCustomer = caseDecision<{ amountKobo: Kobo }>(
  'returned_after_deletion',
  async (books, item, { amountKobo }) => {
    const { id, userId } = await paymentOf(books.db, item);
    if (books.wallet(userId).balanceKobo < amountKobo)
      throw new Refusal('insufficient_funds', 'The closed wallet no longer holds that much.');
    if (amountKobo === 0) return;
    debitWallet(books, 'provider_float', {
      userId,
      type: 'adjustment',
      amountKobo,
      counterparty: { name: WALLET_BANK.name },
      subjectId: id,
      narration: 'Paid to the holder after the account was closed',
    });
  },
);

export async function proposePayout(
  context: Context,
  staff: StaffMember,
  caseId: string,
  reason: string,
): Promise<string | null> {
  const item = await readOpenCase(context.db, caseId, ['returned_after_deletion']);
  const { userId, ...payment } = await paymentOf(context.db, item);
  const { balanceKobo } = await readWallet(context.db, userId, context.clock.now());
  const amountKobo = minKobo(balanceKobo, addKobo(payment.amountKobo, totalCharges(payment.charges)));
  return propose(context, staff, payFormerCustomer, {
    userId,
    subject: item.subject,
    summary: `Record ${formatNaira(amountKobo)} as paid to the holder of a deleted account`,
    reason,
    payload: { caseId, outcome: `Paid ${formatNaira(amountKobo)} to the holder`, choice: { amountKobo } },
  });
}
