import { kobo } from '@naira/rules';
import type { Books } from '../ledger/books.ts';
import { creditWallet, giveBack } from '../ledger/movements.ts';
import type { TransactionRow } from '../ledger/schema.ts';
import type { Outcome } from '../providers/payments-provider.ts';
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
