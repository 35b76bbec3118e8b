import { KEPT_TOKEN_PURCHASES, type Transaction } from '@naira/contract';
import type { Books } from '../../ledger/books.ts';
import { presentTransaction } from '../../ledger/present-transaction.ts';
import type { Context } from '../../platform/context.ts';

export const tokensIndex = 'create index on transactions (user_id, id) where sealed_delivery is not null';

export async function latestTokens({ db, keys }: Context, userId: string): Promise<Transaction[]> {
  const rows = await db
    .selectFrom('transactions')
    .selectAll()
    .where('userId', '=', userId)
    .where('sealedDelivery', 'is not', null)
    .orderBy('id', 'desc')
    .limit(KEPT_TOKEN_PURCHASES)
    .execute();
  return rows.map((row) => presentTransaction(keys, row));
}

/** A topic of their own, so that phones fetch tokens when one is delivered and not after every payment. */
export function announceTokens(books: Books): void {
  for (const { userId, sealedDelivery } of books.concluded)
    if (sealedDelivery) books.changed(userId, ['tokens']);
}
