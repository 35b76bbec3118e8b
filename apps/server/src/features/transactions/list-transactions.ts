import type { QueryOf } from '@naira/contract';
import { plainText } from '@naira/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { TransactionRow } from '../../ledger/schema.ts';
import { DEFAULT_PAGE, type Page, pageOf } from '../../platform/database/paging.ts';
import { type Db, type Tables, anyOf } from '../../platform/database/tables.ts';
import { firstIdAfter, firstIdOn, isId } from '../../platform/ids.ts';
import { SEARCHED_COLUMNS, searchMatcher } from './search-match.ts';

type Filters = QueryOf<'GET /v1/transactions'>;
type Query = SelectQueryBuilder<Tables, 'transactions', object>;

/** Every index taxes every payment that enters it, and a transfer that succeeds enters neither. */
export const filterIndexes = `
create index on transactions (user_id, type, id) where type <> 'transfer';
create index on transactions (user_id, status, id) where status in ('failed', 'reversed');
`;

/** What no index answers is found by reading these many rows in turn, until the page is full. */
const SCAN_STEPS = [100, 400, 1500];

const WHOLE_REFERENCE = /^\S{12,}$/;

/** Newest first. A page can be short, or empty, and still have a cursor to go on from. */
export async function listTransactions(
  db: Db,
  userId: string,
  filters: Filters,
): Promise<Page<TransactionRow>> {
  const { from, to, reference } = filters;
  let own: Query = db.selectFrom('transactions').where('userId', '=', userId);
  if (from) own = own.where('id', '>=', firstIdOn(from));
  if (to) own = own.where('id', '<', firstIdAfter(to));
  if (reference) return scan(db, withReference(own, reference), filters);

  const search = plainText(filters.search ?? '');
  if (WHOLE_REFERENCE.test(search)) {
    const found = await scan(db, withReference(own, search), { ...filters, search: '' });
    if (found.items.length > 0) return found;
  }

  const { query, isExact } = narrowByIndex(own, filters);
  return isExact && !search ? pageOf(query.selectAll(), filters, (row) => row) : scan(db, query, filters);
}

function withReference(query: Query, reference: string): Query {
  const ours = isId(reference) ? { reference, id: reference } : {};
  return query.where((where) => where.or({ ...ours, providerReference: reference }));
}

/** Applies the one filter that has an index. Adding another could make the database read without bound. */
function narrowByIndex(own: Query, { type, status }: Filters): { query: Query; isExact: boolean } {
  if (status && status !== 'successful') {
    const query = own.where('status', '=', status);
    // Every pending payment is in the index of checks that are due.
    return {
      query: status === 'pending' ? query.where('nextCheckAt', 'is not', null) : query,
      isExact: !type,
    };
  }
  if (type && type !== 'transfer') return { query: own.where('type', '=', type), isExact: !status };
  return { query: own, isExact: !type && !status };
}

async function scan(db: Db, query: Query, filters: Filters): Promise<Page<TransactionRow>> {
  const { type, status, search, limit = DEFAULT_PAGE } = filters;
  const matchesSearch = search ? searchMatcher(search) : () => true;
  const candidates = query.select(['id', 'type', 'status', ...SEARCHED_COLUMNS]);
  const ids: string[] = [];
  let cursor = filters.cursor;

  for (const step of SCAN_STEPS) {
    const read = await pageOf(candidates, { cursor, limit: step }, (row) => row);
    for (const row of read.items) {
      if (ids.length > limit) break;
      if (row.type === (type ?? row.type) && row.status === (status ?? row.status) && matchesSearch(row))
        ids.push(row.id);
    }
    cursor = ids.length > limit ? ids[limit - 1] : (read.nextCursor ?? undefined);
    if (ids.length > limit || !cursor) break;
  }

  const items = await db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', anyOf(ids.slice(0, limit)))
    .orderBy('id', 'desc')
    .execute();
  return { items, nextCursor: cursor ?? null };
}
