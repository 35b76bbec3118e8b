import type { Day } from '@naira/rules';
import { type Kysely, type RawBuilder, sql } from 'kysely';

/** Each module declares its own tables into this, beside the migration that makes them. */
export interface Tables {
  kyselyMigration: { name: string; timestamp: string };
}

/** The pool, or one transaction. Names are camelCase here and snake_case in SQL. */
export type Db = Kysely<Tables>;

/** A value for a `jsonb` column. Left alone, the driver would send an array as a PostgreSQL array. */
export function toJson<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::text::jsonb`;
}

/** For `where(column, '=', anyOf(ids))`: one parameter however long the list is, and an empty list is allowed. */
export function anyOf(values: readonly string[]): RawBuilder<string> {
  return sql`any(${values})`;
}

/** `lagosDay` in SQL, of the column that `column` names. */
export function lagosDayOf(column: string): RawBuilder<Day> {
  return sql`(${sql.ref(column)} at time zone interval '+01:00')::date`;
}
