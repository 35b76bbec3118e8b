import { presentTransaction } from '../../ledger/present-transaction.ts';
import { readTransaction } from '../../ledger/read-transactions.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { filterIndexes, listTransactions } from './list-transactions.ts';

export const transactions: Feature = {
  migrations: { '060-transaction-filters': filterIndexes },
  routes: [
    route('GET /v1/transactions', async ({ db, keys }, { userId, query }) => {
      const { items, nextCursor } = await listTransactions(db, userId, query);
      return { items: items.map((row) => presentTransaction(keys, row)), nextCursor };
    }),
    route('GET /v1/transactions/:id', async ({ db, keys }, { userId, params }) => {
      const row = await readTransaction(db, { id: params.id, userId });
      return presentTransaction(keys, row);
    }),
  ],
};
