import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, type UnknownRow } from 'kysely';
import type { Db } from './tables.ts';

class SqlNames extends CamelCasePlugin {
  override mapRow(row: UnknownRow): UnknownRow {
    return super.mapRow(row);
  }

  override snakeCase(name: string): string {
    return super.snakeCase(name);
  }
}

const names = new SqlNames({ maintainNestedObjectKeys: true });

export function queryBuilderOn(pool: PostgresPool): Db {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [names] });
}

/** The builder's two translations, for statements that are written as text. */
export function camelCaseRows<Row>({ rows }: { rows: unknown[] }): Row[] {
  return rows.map((row) => names.mapRow(row as UnknownRow) as Row);
}

export function snakeCase(name: string): string {
  return names.snakeCase(name);
}
