import { type Expression, sql } from 'kysely';
import type { Db } from './tables.ts';

const LARGEST_BADGE = 99;

/** Counts a query's rows, but stops at `most`, so that the cost does not grow with what is stored. */
export async function countUpTo(db: Db, query: Expression<unknown>, most = LARGEST_BADGE): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*)::integer as count from (select from ${query} found limit ${most}) counted`.execute(db);
  return rows[0]?.count ?? 0;
}
