import type { BodyOf } from '@naira/contract';
import { type Kobo, WALLET_BANK, ZERO_KOBO, formatNaira, subtractKobo } from '@naira/rules';
import { requireMovable } from '../../checkout/staff-movements.ts';
import { debitWallet } from '../../ledger/movements.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import { propose } from '../../operations/approvals.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { caseDecision, paymentOf, readOpenCase } from './case-decisions.ts';

/** The provider has spent the whole amount, so all of it reaches the float: from the wallet, or as our loss. */
export const recoverLateSuccess = caseDecision<{ recoverKobo: Kobo }>(
  'late_success',
  async (books, item, { recoverKobo }) => {
    const payment = await paymentOf(books.db, item);
    const lossKobo = subtractKobo(spentKobo(payment), recoverKobo);
    books.post(
      { id: item.id, userId: null },
      { from: 'adjustments', to: 'provider_float', amountKobo: lossKobo },
    );
    if (recoverKobo === 0) return;

    await requireMovable(books.db, books.now, payment.userId, recoverKobo);
    debitWallet(books, 'provider_float', {
      userId: payment.userId,
      type: 'adjustment',
      amountKobo: recoverKobo,
      counterparty: { name: WALLET_BANK.name },
      subjectId: payment.id,
      narration: `Your payment to ${payment.counterparty.name} went through after we refunded it`,
    });
  },
);

function spentKobo({ amountKobo, refundedKobo }: TransactionRow): Kobo {
  return subtractKobo(amountKobo, refundedKobo ?? ZERO_KOBO);
}

export async function proposeRecovery(
  context: Context,
  staff: StaffMember,
  caseId: string,
  { recoverKobo, reason }: BodyOf<'POST /ops/v1/cases/:id/recovery'>,
): Promise<string | null> {
  const item = await readOpenCase(context.db, caseId, ['late_success']);
  const payment = await paymentOf(context.db, item);
  const lossKobo = subtractKobo(spentKobo(payment), recoverKobo);
  if (lossKobo < 0)
    refuseField('recoverKobo', `At most ${formatNaira(spentKobo(payment))} can be taken back.`);
  if (recoverKobo > 0) await requireMovable(context.db, context.clock.now(), payment.userId, recoverKobo);

  const [taken, lost] = [formatNaira(recoverKobo), formatNaira(lossKobo)];
  return propose(context, staff, recoverLateSuccess, {
    userId: payment.userId,
    subject: item.subject,
    summary: `Take back ${taken} of a refund from the wallet, and write off ${lost}`,
    reason,
    payload: { caseId, outcome: `Took back ${taken} and wrote off ${lost}`, choice: { recoverKobo } },
  });
}
