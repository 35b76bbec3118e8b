import type { QueryOf } from '@naira/contract';
import { addDays, startOfDay } from '@naira/rules';
import type { SelectQueryBuilder } from 'kysely';
import { presentTransaction } from '../../ledger/present-transaction.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import type { Feature } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { route } from '../../platform/http/route.ts';
import { firstIdAt } from '../../platform/ids.ts';
import { notFound } from '../../platform/not-found.ts';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const transactions: Feature = {
  routes: [
    route('GET /v1/transactions', ({ db, keys }, { userId, query }) =>
      pageOf(matching(db, userId, query), query, (row) => presentTransaction(keys, row)),
    ),
    route('GET /v1/transactions/:id', async ({ db, keys }, { userId, params }) => {
      const row = await matching(db, userId, {})
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound('transaction'));
      return presentTransaction(keys, row);
    }),
  ],
};

function matching(
  db: Db,
  userId: string,
  { type, status, from, to, reference }: QueryOf<'GET /v1/transactions'>,
): SelectQueryBuilder<Tables, 'transactions', TransactionRow> {
  let query = db.selectFrom('transactions').selectAll().where('userId', '=', userId);
  if (type) query = query.where('type', '=', type);
  if (status) query = query.where('status', '=', status);
  if (from) query = query.where('id', '>=', firstIdAt(startOfDay(from)));
  if (to) query = query.where('id', '<', firstIdAt(startOfDay(addDays(to, 1))));
  if (reference) {
    const ours = UUID.test(reference) ? { reference, id: reference } : {};
    query = query.where((where) => where.or({ ...ours, providerReference: reference }));
  }
  return query;
}
