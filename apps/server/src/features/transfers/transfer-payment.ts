import { type Counterparty, Refusal, type TransferDetails } from '@naira/contract';
import { WALLET_BANK, formatNaira, objectToTransfer, totalCharges, transferCharges } from '@naira/rules';
import { findBankAccount } from '../../checkout/bank-account.ts';
import { ACCOUNT_LOOK_UPS } from '../../checkout/look-ups.ts';
import { heed } from '../../checkout/may-pay.ts';
import type { Payer, PaymentDraft, PaymentKind, PaymentPlan } from '../../checkout/payment.ts';
import { readCustomer } from '../../identity/customers.ts';
import { type Books, sentOnDay } from '../../ledger/books.ts';
import { creditWallet } from '../../ledger/movements.ts';
import { type WalletPayee, findWalletPayee, noSuchCustomer, walletCounterparty } from './wallet-payee.ts';

export const transferPayment: PaymentKind<TransferDetails> = {
  name: 'transfer',
  fingerprint: ({ bankCode, accountNumber, amountKobo, narration = '' }) => [
    bankCode,
    accountNumber,
    amountKobo,
    narration,
  ],
  lookUp: ({ bankCode, accountNumber }) => ({ limit: ACCOUNT_LOOK_UPS, payee: [bankCode, accountNumber] }),
  async plan(context, userId, details) {
    if (details.bankCode === WALLET_BANK.code) {
      return planWalletTransfer(await findWalletPayee(context.db, userId, details.accountNumber), details);
    }
    const counterparty = await findBankAccount(context, details.bankCode, details.accountNumber);
    return {
      draft: (books, payer) => ({
        flow: 'provider',
        transaction: priceTransfer(books, payer, details, counterparty),
      }),
    };
  },
};

/** The money never leaves the ledger: the payee's credit is written with the payer's debit. */
function planWalletTransfer(payee: WalletPayee, details: TransferDetails): PaymentPlan {
  return {
    payeeIds: [payee.userId],
    async draft(books, payer) {
      // The payee may have closed their account since they were looked up.
      if ((await readCustomer(books.db, payee.userId)).deletionRequestedAt) throw noSuchCustomer();
      return {
        flow: { to: 'internal_clearing' },
        transaction: {
          ...priceTransfer(books, payer, details, payee.counterparty),
          counterpartyId: payee.userId,
        },
        onRecorded({ amountKobo, narration, category }) {
          const counterparty = walletCounterparty(payer);
          creditWallet(books, 'internal_clearing', {
            userId: payee.userId,
            type: 'credit',
            category,
            amountKobo,
            narration,
            counterparty,
            counterpartyId: payer.id,
          });
        },
      };
    },
  };
}

function priceTransfer(
  books: Books,
  payer: Payer,
  details: TransferDetails,
  counterparty: Counterparty,
): PaymentDraft['transaction'] {
  const { amountKobo, expectedFeeKobo } = details;
  const config = books.context.config.current();
  const wallet = books.wallet(payer.id);
  const sender = {
    isVerified: payer.kycStatus === 'verified',
    sentTodayKobo: sentOnDay(wallet, books.today),
    ownDailyLimitKobo: wallet.ownDailyLimitKobo,
  };
  heed(objectToTransfer(amountKobo, sender, config));

  const charges = transferCharges(amountKobo, config);
  const feeKobo = totalCharges(charges);
  if (expectedFeeKobo !== undefined && expectedFeeKobo !== feeKobo) {
    throw new Refusal('fee_changed', `The fee is now ${formatNaira(feeKobo)}. Confirm again to send.`, {
      feeKobo,
    });
  }
  const category = details.bankCode === WALLET_BANK.code ? 'wallet' : 'bank';
  return {
    type: 'transfer',
    category,
    amountKobo,
    charges,
    counterparty,
    narration: details.narration?.trim(),
  };
}
