import type { TransactionRow } from '../ledger/schema.ts';
import { type Context, oncePerContext } from '../platform/context.ts';
import { submitOrder } from './provider-calls.ts';
import { resolvePayment } from './resolve.ts';

/** After this the customer is told "pending", and the answer reaches their screen as a live event. */
const PATIENCE_MS = 8000;

const sendsInFlight = oncePerContext(() => new Map<string, Promise<TransactionRow>>());

/** Call once, after the debit has committed. Whatever goes wrong here, the first re-query picks the payment up. */
export function sendToProvider(context: Context, transaction: TransactionRow): void {
  const { id, userId } = transaction;
  const inFlight = sendsInFlight(context);
  const sending = submitOrder(context, transaction)
    .then((outcome) => resolvePayment(context, { id, userId, source: 'reply', outcome }))
    .catch((err: unknown) => {
      context.log.error({ err, transactionId: id }, "The provider's answer was not recorded");
      return transaction;
    })
    .finally(() => inFlight.delete(id));
  inFlight.set(id, sending);
}

/** A repeat that arrives while this node is still sending shares the first request's answer. */
export function awaitFirstAnswer(context: Context, transaction: TransactionRow): Promise<TransactionRow> {
  const sending = sendsInFlight(context).get(transaction.id);
  if (!sending) return Promise.resolve(transaction);
  return new Promise((resolve) => {
    const impatience = setTimeout(resolve, PATIENCE_MS, transaction);
    void sending.then((answered) => {
      clearTimeout(impatience);
      resolve(answered);
    });
  });
}

export async function finishSending(context: Context): Promise<void> {
  await Promise.all(sendsInFlight(context).values());
}
