import { presentTransaction } from '../../ledger/present-transaction.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { filterIndexes, listTransactions } from './list-transactions.ts';

export const transactions: Feature = {
  migrations: { '060-transaction-filters': filterIndexes },
  routes: [
    route('GET /v1/transactions', async ({ db, keys }, { userId, query }) => {
      const { items, nextCursor } = await listTransactions(db, userId, query);
      return { items: items.map((row) => presentTransaction(keys, row)), nextCursor };
    }),
    route('GET /v1/transactions/:id', async ({ db, keys }, { userId, params }) => {
      const row = await db
        .selectFrom('transactions')
        .selectAll()
        .where('userId', '=', userId)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound('transaction'));
      return presentTransaction(keys, row);
    }),
  ],
};
