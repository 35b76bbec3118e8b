import { later } from '@naira/rules';
import { type Selectable, sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Tables } from './tables.ts';

/** Rows, each with an `id`, that are due once the instant in `column` has come. */
interface DueRows<Table extends keyof Tables> {
  table: Table;
  column: keyof Tables[Table] & string;
}

export interface Claim<Table extends keyof Tables> extends DueRows<Table> {
  most: number;
  leaseMs: number;
}

/**
 * Takes due rows for work that calls the network, by moving their time on by a lease. No other node takes them
 * meanwhile, and if this one dies they fall due again.
 */
export async function claimDue<Table extends keyof Tables>(
  { db, clock }: Context,
  claim: Claim<Table>,
): Promise<Selectable<Tables[Table]>[]> {
  const [table, dueAt] = [sql.table(claim.table), sql.ref(claim.column)];
  const now = clock.now();
  const { rows } = await sql<Selectable<Tables[Table]>>`
    update ${table} set ${dueAt} = ${later(now, claim.leaseMs)}
    where id = any(array(
      select id from ${table} where ${dueAt} <= ${now} order by ${dueAt} limit ${claim.most} for no key update skip locked
    ))
    returning *`.execute(db);
  return rows;
}

export async function earliestDue<Table extends keyof Tables>(
  { db, clock }: Context,
  due: DueRows<Table>,
): Promise<Date | undefined> {
  const dueAt = sql.ref(due.column);
  const { rows } = await sql<{ since: Date | null }>`
    select min(${dueAt}) since from ${sql.table(due.table)} where ${dueAt} <= ${clock.now()}`.execute(db);
  return rows[0]?.since ?? undefined;
}
