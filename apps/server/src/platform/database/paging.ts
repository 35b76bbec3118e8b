import { type SelectQueryBuilder, sql } from 'kysely';

export const DEFAULT_PAGE = 30;
const BULK_PAGE = 500;

export interface Paging {
  cursor?: string;
  limit?: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/**
 * One page of `query` by keyset, so that the last page costs what the first does. Ids sort by time.
 * Where the query joins tables, `idColumn` says whose id it selects.
 */
export async function pageOf<Schema, Table extends keyof Schema, Row extends { id: string }, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit = DEFAULT_PAGE }: Paging,
  present: (row: Row) => Item,
  { idColumn = 'id', oldestFirst = false } = {},
): Promise<Page<Item>> {
  const id = sql.ref(idColumn);
  const rest = cursor ? query.where(id, oldestFirst ? '>' : '<', cursor) : query;
  const rows = (await rest
    .orderBy(id, oldestFirst ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute()) as Row[];
  const page = rows.slice(0, limit);
  return { items: page.map(present), nextCursor: rows.length > limit ? (page.at(-1)?.id ?? null) : null };
}

/** All of `query`, newest first, holding one page at a time. */
export function everyItem<Schema, Table extends keyof Schema, Row extends { id: string }, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  present: (row: Row) => Item,
): AsyncGenerator<Item> {
  return acrossPages((paging) => pageOf(query, paging, present));
}

export async function* acrossPages<Item>(
  read: (paging: Paging) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: BULK_PAGE });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
