import { kobo } from '@naira/rules';
import { ERASED } from '../identity/customer-hooks.ts';
import type { Books } from '../ledger/books.ts';
import { creditWallet, giveBack } from '../ledger/movements.ts';
import type { TransactionRow } from '../ledger/schema.ts';
import { notify } from '../operations/notify.ts';
import type { Delivery, Outcome } from '../providers/payments-provider.ts';
import { addStep } from './follow-up.ts';

const LONGEST_REASON = 200;

export function concludeAsPaid(
  books: Books,
  payment: TransactionRow,
  outcome: Outcome & { status: 'successful' },
): void {
  books.post(payment, { from: 'pending', to: 'provider_float', amountKobo: payment.amountKobo });
  addStep(books, payment, 'delivered');
  books.amend(payment, {
    status: 'successful',
    nextCheckAt: null,
    sealedDelivery: outcome.delivery ? books.context.keys.seal(JSON.stringify(outcome.delivery)) : null,
  });
  if (outcome.undeliveredUnits) refundUnits(books, payment, outcome.undeliveredUnits);
}

/** Staff can settle a purchase as paid before its token or PINs come, and a PIN may be sent only once. */
export function keepLateDelivery(books: Books, payment: TransactionRow, delivery: Delivery): void {
  const { id, userId, status, deliverable, sealedDelivery, counterparty } = payment;
  if (status !== 'successful' || !deliverable || sealedDelivery || counterparty.name === ERASED) return;
  books.amend(payment, { sealedDelivery: books.context.keys.seal(JSON.stringify(delivery)) });
  books.changed(userId, ['tokens']);
  const what = deliverable === 'token' ? 'token' : 'exam PIN';
  notify(books, {
    userId,
    title: `Your ${what} has arrived`,
    text: `The ${what} for your payment to ${counterparty.name} is now in Naira Wallet.`,
    link: `/transactions/${id}`,
    channels: ['sms'],
  });
}

/** Gives back the amount, the charges and the day's allowance. */
export function concludeAsUnpaid(
  books: Books,
  payment: TransactionRow,
  status: 'failed' | 'reversed',
  reason: string,
): void {
  giveBack(books, payment, payment.status === 'pending' ? 'pending' : 'provider_float');
  addStep(books, payment, 'refunded');
  books.amend(payment, { status, nextCheckAt: null, failureReason: storable(reason) });
}

function refundUnits(books: Books, payment: TransactionRow, units: number): void {
  const quantity = payment.quantity ?? 1;
  const refundedKobo = kobo((BigInt(payment.amountKobo) * BigInt(units)) / BigInt(quantity));
  books.amend(payment, { refundedKobo });
  creditWallet(books, 'provider_float', {
    userId: payment.userId,
    type: 'refund',
    amountKobo: refundedKobo,
    counterparty: { name: payment.counterparty.name },
    subjectId: payment.id,
    narration: `${units} of ${quantity} could not be delivered`,
  });
}

/** A provider's words must never be the reason that a refund cannot be written. */
function storable(reason: string): string {
  return reason.slice(0, LONGEST_REASON).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
}
