import type { TransactionRow } from '../ledger/schema.ts';
import type { Context } from '../platform/context.ts';
import type { Order, Outcome } from '../providers/payments-provider.ts';

/** Built from the stored row alone, so that any node can send or re-query exactly the same order. */
export function orderFor(transaction: TransactionRow): Order {
  const { amountKobo, counterparty, createdAt: submittedAt } = transaction;
  const providerReference = transaction.providerReference ?? '';
  if (transaction.billerCode === null) {
    const { bankCode = '', accountNumber = '' } = counterparty;
    return {
      kind: 'transfer',
      providerReference,
      submittedAt,
      amountKobo,
      bankCode,
      accountNumber,
      narration: transaction.narration,
    };
  }
  const { billerCode, productCode, customerId, deliverable } = transaction;
  const [quantity, phone] = [transaction.quantity ?? 1, counterparty.phone ?? ''];
  return {
    kind: 'bill',
    providerReference,
    submittedAt,
    amountKobo,
    billerCode,
    productCode,
    customerId,
    quantity,
    phone,
    deliverable,
  };
}

export function submitOrder(context: Context, transaction: TransactionRow): Promise<Outcome> {
  const { payments } = context.providers;
  const order = orderFor(transaction);
  return orPending(context, order, () =>
    order.kind === 'bill' ? payments.payBill(order) : payments.transfer(order),
  );
}

export function requeryOrder(context: Context, transaction: TransactionRow): Promise<Outcome> {
  const order = orderFor(transaction);
  return orPending(context, order, () => context.providers.payments.requery(order));
}

/** Silence says nothing: the provider may have paid. */
async function orPending(
  context: Context,
  { providerReference }: Order,
  call: () => Promise<Outcome>,
): Promise<Outcome> {
  try {
    return await call();
  } catch (error) {
    context.log.warn({ providerReference, reason: String(error) }, 'The provider gave no answer');
    return { status: 'pending' };
  }
}
