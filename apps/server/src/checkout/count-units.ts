import type { TransactionRow } from '../ledger/schema.ts';
import type { Outcome } from '../providers/payments-provider.ts';

/** A unit that came is never counted as undelivered, and a success that delivers none of its units is a failure. */
export function withUnitsCounted(payment: TransactionRow, outcome: Outcome): Outcome {
  if (outcome.status !== 'successful' || !outcome.undeliveredUnits) return outcome;
  const quantity = payment.quantity ?? 1;
  const missingUnits = Math.max(0, quantity - (outcome.delivery?.pins?.length ?? 0));
  const undeliveredUnits = Math.min(outcome.undeliveredUnits, missingUnits);
  if (undeliveredUnits === quantity)
    return { status: 'failed', message: 'The biller could not deliver this purchase.' };
  return { ...outcome, undeliveredUnits };
}
