import { Refusal } from '@naira/contract';
import type { TransactionRow } from '../ledger/schema.ts';
import type { Context } from '../platform/context.ts';
import type { Db } from '../platform/database/tables.ts';
import { requeryOrder } from './provider-calls.ts';
import { resolvePayment } from './resolve.ts';

export function findSentPayment(db: Db, providerReference = ''): Promise<TransactionRow | undefined> {
  return db
    .selectFrom('transactions')
    .selectAll()
    .where((where) => where.and({ providerReference, direction: 'out' }))
    .executeTakeFirst();
}

/** For word of a payment that cannot be believed. Only the provider's own final answer changes anything. */
export async function checkOnPrompt(context: Context, payment: TransactionRow): Promise<void> {
  const { id, userId, status } = payment;
  const outcome = await requeryOrder(context, payment);
  if (outcome.status === 'successful' || outcome.status === 'failed') {
    const isReturn = status === 'successful' && outcome.status === 'failed';
    await resolvePayment(context, { id, userId, outcome, source: isReturn ? 'recheck' : 'webhook' });
  } else if (status === 'successful' || (status !== 'pending' && outcome.status === 'pending')) {
    // Nothing else would ask about this payment again, so the sender must.
    throw new Refusal('provider_unavailable', 'The provider did not confirm this. Send it again later.');
  }
}
