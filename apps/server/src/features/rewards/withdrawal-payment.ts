import { ZERO_KOBO, objectToCommissionWithdrawal, sumKobo } from '@naira/rules';
import { heed } from '../../checkout/may-pay.ts';
import type { PaymentDraft, PaymentKind } from '../../checkout/payment.ts';
import type { Books } from '../../ledger/books.ts';
import { anyOf } from '../../platform/database/tables.ts';

export const commissionWithdrawal: PaymentKind<{ isClosingAccount?: boolean }> = {
  name: 'commission_withdrawal',
  fingerprint: () => [],
  plan: (_context, userId, { isClosingAccount }) => ({
    draft: (books) => draftWithdrawal(books, userId, isClosingAccount),
  }),
};

async function draftWithdrawal(
  books: Books,
  userId: string,
  isClosingAccount?: boolean,
): Promise<PaymentDraft> {
  const earned = await books.db
    .selectFrom('referrals')
    .select(['refereeId', 'commissionKobo'])
    .where('referrerId', '=', userId)
    .where('status', '=', 'earned')
    .execute();
  const amountKobo = sumKobo(earned.map(({ commissionKobo }) => commissionKobo ?? ZERO_KOBO));
  heed(objectToCommissionWithdrawal(amountKobo, books.context.config.current(), isClosingAccount));

  return {
    flow: { from: 'referral_rewards' },
    transaction: {
      type: 'commission',
      amountKobo,
      counterparty: { name: 'Referral rewards' },
      narration: earned.length === 1 ? 'For 1 referral' : `For ${earned.length} referrals`,
    },
    async onRecorded({ id }) {
      // Only the rows that were counted: another may have been earned since.
      await books.db
        .updateTable('referrals')
        .set({ status: 'withdrawn', withdrawalId: id })
        .where('refereeId', '=', anyOf(earned.map(({ refereeId }) => refereeId)))
        .execute();
      books.changed(userId, ['rewards']);
    },
  };
}
