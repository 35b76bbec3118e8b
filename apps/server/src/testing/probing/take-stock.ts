import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';

export interface Stock {
  /** Differs if any money has moved. */
  money: string;
  staffLogLines: number;
  /** By table: the rows inserted, updated and deleted so far in the transaction that holds the world. */
  writes: Record<string, [number, number, number]>;
}

export async function takeStock(db: Db): Promise<Stock> {
  const { rows } = await sql<Stock>`
    select
      concat_ws(' ', (select count(*) from entries), (select sum(balance_kobo) from wallets),
        (select sum(balance_kobo) from pockets)) as money,
      (select count(*) from staff_log) as staff_log_lines,
      (select json_object_agg(relname, array[pg_stat_get_xact_tuples_inserted(oid),
          pg_stat_get_xact_tuples_updated(oid), pg_stat_get_xact_tuples_deleted(oid)])
        from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace) as writes`.execute(db);
  return rows[0]!;
}

/** Counting an attempt is no change, and nor is a draft row that was removed again. */
export function tablesChanged(before: Stock, after: Stock): string[] {
  return Object.keys(after.writes).filter((table) => {
    const [inserted, updated, deleted] = after.writes[table]!.map(
      (count, at) => count - before.writes[table]![at]!,
    );
    return table !== 'attempts' && (inserted !== deleted || (inserted === 0 && updated !== 0));
  });
}
