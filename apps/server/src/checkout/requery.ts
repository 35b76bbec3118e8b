import { MINUTE_MS } from '@naira/rules';
import type { TransactionRow } from '../ledger/schema.ts';
import type { Context } from '../platform/context.ts';
import { leasedJob } from '../platform/leased-job.ts';
import { requeryOrder, submitOrder } from './provider-calls.ts';
import { resolvePayment } from './resolve.ts';

export const requeryPayments = leasedJob({
  name: 're-query payments',
  claim: { table: 'transactions', column: 'nextCheckAt', most: 50, leaseMs: MINUTE_MS },
  handle: checkWithProvider,
});

/** Asks the provider about a payment now, and acts on the answer. */
export async function checkWithProvider(context: Context, payment: TransactionRow): Promise<TransactionRow> {
  const { id, userId } = payment;
  const outcome = await requeryOrder(context, payment);
  const source = payment.status === 'successful' ? 'recheck' : 'requery';
  const checked = await resolvePayment(context, { id, userId, source, outcome });
  if (checked.status !== 'pending' || outcome.status !== 'not_found') return checked;
  // The order never arrived. It goes again under the same reference, so it still cannot be paid twice.
  return resolvePayment(context, {
    id,
    userId,
    source: 'resend',
    outcome: await submitOrder(context, checked),
  });
}
