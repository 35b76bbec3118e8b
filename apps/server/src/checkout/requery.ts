import { MINUTE_MS } from '@naira/rules';
import type { TransactionRow } from '../ledger/schema.ts';
import type { Context } from '../platform/context.ts';
import { claimDue, earliestDue } from '../platform/database/claim-due.ts';
import type { Job } from '../platform/due-work.ts';
import { requeryOrder, submitOrder } from './provider-calls.ts';
import { resolvePayment } from './resolve.ts';

const CLAIM = { table: 'transactions', column: 'nextCheckAt', most: 50, leaseMs: MINUTE_MS } as const;

export const requeryPayments: Job<Context> = {
  name: 're-query payments',
  dueSince: (context) => earliestDue(context, CLAIM),
  async run(context) {
    const payments = await claimDue(context, CLAIM);
    const work = payments.map((payment) =>
      checkWithProvider(context, payment).catch((err: unknown) =>
        context.log.error(
          { err, transactionId: payment.id },
          'A re-query failed, and runs again when its lease ends',
        ),
      ),
    );
    await context.dueWork.waitBriefly(requeryPayments.name, Promise.all(work));
    return payments.length;
  },
};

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
