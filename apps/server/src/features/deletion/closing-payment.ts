import { type ClosingPayoutDetails, type Counterparty, Refusal } from '@naira/contract';
import {
  type ClosingPayout,
  type Kobo,
  WALLET_BANK,
  ZERO_KOBO,
  closingPayout,
  formatNaira,
  fullName,
  namesMatch,
  objectToTransfer,
} from '@naira/rules';
import { findBankAccount } from '../../checkout/bank-account.ts';
import { ACCOUNT_LOOK_UPS } from '../../checkout/look-ups.ts';
import { heed } from '../../checkout/may-pay.ts';
import type { Payer, PaymentDraft, PaymentKind } from '../../checkout/payment.ts';
import { type Books, sentOnDay } from '../../ledger/books.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { featureBlockers, refuseIfBlocked } from './blockers.ts';
import { openRequest } from './requests.ts';

/** The payout is itself the request for deletion, so nobody can take it fee-free and stay. */
export const closingPayment: PaymentKind<ClosingPayoutDetails> = {
  name: 'closing payout',
  fingerprint: ({ account, balanceKobo }) => [account?.bankCode, account?.accountNumber, balanceKobo],
  lookUp: ({ account }) => ({ limit: ACCOUNT_LOOK_UPS, payee: [account?.bankCode, account?.accountNumber] }),
  async plan(context, _userId, details) {
    const { account } = details;
    const payee = account && (await findBankAccount(context, account.bankCode, account.accountNumber));
    return {
      async draft(books, payer) {
        refuseIfBlocked(await featureBlockers(books, payer.id));
        const payout = agreedPayout(books, payer, details);
        return {
          ...(payout.amountKobo > 0 ? sending(books, payer, payout, payee) : waiving(details.balanceKobo)),
          async onRecorded({ id, createdAt }) {
            // Later payments in this batch share the payer, and must find it frozen.
            payer.deletionRequestedAt = createdAt;
            await openRequest(books, payer.id, id);
          },
        };
      },
    };
  },
};

export function payoutOf(books: Books, userId: string): ClosingPayout {
  const { config, providers } = books.context;
  return closingPayout(books.wallet(userId).balanceKobo, config.current(), providers.payments.wholeNairaOnly);
}

function agreedPayout(books: Books, payer: Payer, agreed: ClosingPayoutDetails): ClosingPayout {
  const { balanceKobo } = books.wallet(payer.id);
  // The blockers cannot see a payment from earlier in this batch, which is not written yet.
  if (balanceKobo !== agreed.balanceKobo || books.recorded.some(({ userId }) => userId === payer.id)) {
    throw new Refusal(
      'conflict',
      `Your balance is now ${formatNaira(balanceKobo)}. Check it and confirm again.`,
    );
  }
  const payout = payoutOf(books, payer.id);
  if (payout.waivedKobo > (agreed.waivedKobo ?? ZERO_KOBO)) {
    const message = `Only whole naira can be sent. Agree to give up ${formatNaira(payout.waivedKobo)} to go on.`;
    refuseField('waivedKobo', message);
  }
  return payout;
}

function sending(
  books: Books,
  payer: Payer,
  { amountKobo, charges }: ClosingPayout,
  payee?: Counterparty,
): PaymentDraft {
  const field = 'accountNumber';
  if (!payee) refuseField(field, 'Choose the account to send your balance to.');
  if (!namesMatch(payee.name, fullName(payer)))
    refuseField(field, `That account is not in your name, ${fullName(payer)}.`);
  if (payer.kycStatus !== 'verified') keepUnverifiedLimits(books, payer, amountKobo);
  return {
    flow: 'provider',
    transaction: {
      type: 'transfer',
      category: 'closing',
      amountKobo,
      charges,
      counterparty: payee,
      narration: 'Closing balance',
    },
  };
}

/** An unverified name proves nothing about whose account it is, so the upper limits still hold. */
function keepUnverifiedLimits(books: Books, payer: Payer, amountKobo: Kobo): void {
  const config = books.context.config.current();
  const sentTodayKobo = sentOnDay(books.wallet(payer.id), books.today);
  const withoutMinimum = { ...config, transfers: { ...config.transfers, minKobo: ZERO_KOBO } };
  heed(
    objectToTransfer(
      amountKobo,
      { isVerified: false, sentTodayKobo, ownDailyLimitKobo: null },
      withoutMinimum,
    ),
  );
}

function waiving(amountKobo: Kobo): PaymentDraft {
  return {
    flow: { to: 'waived' },
    transaction: {
      type: 'adjustment',
      category: 'closing',
      amountKobo,
      counterparty: { name: WALLET_BANK.name },
      narration: 'Kobo given up on closing',
    },
  };
}
