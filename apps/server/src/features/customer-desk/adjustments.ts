import type { BodyOf } from '@naira/contract';
import { WALLET_BANK, formatNaira, plainText } from '@naira/rules';
import { requireMovable } from '../../checkout/staff-movements.ts';
import { creditWallet, debitWallet } from '../../ledger/movements.ts';
import { type GuardedAction, propose } from '../../operations/approvals.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { STAFF } from '../../platform/live.ts';

type Request = BodyOf<'POST /ops/v1/customers/:id/adjustments'>;
type Adjustment = Omit<Request, 'reason'> & { userId: string };

export const adjustment: GuardedAction<Adjustment> = {
  kind: 'adjustment',
  approverRole: 'operations',
  async apply(books, { direction, ...details }) {
    await requireMovable(
      books.db,
      books.now,
      details.userId,
      direction === 'out' ? details.amountKobo : undefined,
    );
    const move = direction === 'in' ? creditWallet : debitWallet;
    move(books, 'adjustments', { ...details, type: 'adjustment', counterparty: { name: WALLET_BANK.name } });
    books.changed(STAFF, ['customers']);
  },
};

/** One at a time for a customer, so that a repeated click cannot ask twice. */
export async function proposeAdjustment(
  context: Context,
  staff: StaffMember,
  userId: string,
  { reason, direction, amountKobo, ...typed }: Request,
): Promise<string | null> {
  await requireMovable(context.db, context.clock.now(), userId, direction === 'out' ? amountKobo : undefined);
  const narration = plainText(typed.narration);
  return propose(context, staff, adjustment, {
    userId,
    subject: userId,
    summary: `${direction === 'in' ? 'Credit' : 'Debit'} the wallet with ${formatNaira(amountKobo)}, shown as “${narration}”`,
    reason,
    payload: { userId, direction, amountKobo, narration },
  });
}
