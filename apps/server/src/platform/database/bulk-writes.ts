import type { Insertable, Selectable } from 'kysely';
import { snakeCase } from './query-builder.ts';
import type { Tables } from './tables.ts';
import type { Statement } from './transaction.ts';

type Row = Record<string, unknown>;

/** All rows for one table must have the same fields. They are read at the commit, so later changes count. */
export interface BulkWrites {
  insert<Table extends keyof Tables>(table: Table, row: Insertable<Tables[Table]>): void;
  /** Sets `columns` on the stored row with the same `key`. One row is updated at most once. */
  update<Table extends keyof Tables>(
    table: Table,
    shape: UpdateShape<Selectable<Tables[Table]>>,
    row: Partial<Selectable<Tables[Table]>>,
  ): void;
}

interface UpdateShape<Stored> {
  key: keyof Stored & string;
  columns: readonly (keyof Stored & string)[];
}

interface Group {
  table: string;
  shape?: { key: string; columns: readonly string[] };
  rows: Set<Row>;
}

/** Gathers rows for any number of tables and writes them in a single statement: one round trip a batch. */
export function createBulkWrites(): { writes: BulkWrites; asStatement: () => Statement | undefined } {
  const groups = new Map<unknown, Group>();

  function add(table: string, shape: Group['shape'], row: object): void {
    const group = groups.get(shape ?? table) ?? { table, shape, rows: new Set() };
    groups.set(shape ?? table, group);
    group.rows.add(row as Row);
  }

  function asStatement(): Statement | undefined {
    if (groups.size === 0) return undefined;
    const parts = [...groups.values()].map(statementFor);
    const steps = parts.map(({ text }, index) => `write${index} as (${text(`$${index + 1}::text::json`)})`);
    return { text: `with ${steps.join(', ')} select`, parameters: parts.map(({ payload }) => payload) };
  }

  return {
    writes: { insert: (table, row) => add(table, undefined, row), update: add },
    asStatement,
  };
}

function statementFor({ table, shape, rows }: Group): { text: (json: string) => string; payload: string } {
  const [firstRow = {}] = rows;
  const fields = shape ? [shape.key, ...shape.columns] : Object.keys(firstRow);
  const columns = fields.map(snakeCase);
  const name = snakeCase(table);

  const records = toRecords(rows, fields, columns);

  const text = (json: string): string => {
    const source = `json_populate_recordset(null::${name}, ${json}) given`;
    if (!shape) return `insert into ${name} (${columns.join()}) select ${columns.join()} from ${source}`;
    const [key, ...changed] = columns;
    const assignments = changed.map((column) => `${column} = given.${column}`);
    return `update ${name} set ${assignments.join()} from ${source} where ${name}.${key} = given.${key}`;
  };
  return { text, payload: JSON.stringify(records) };
}

/** Rows under their SQL names. A missing key reads as null, so nulls are left out. */
function toRecords(rows: Set<Row>, fields: readonly string[], columns: string[]): Row[] {
  // A batch shares a few instants, and writing one out is the dearest part of a row.
  const instants = new Map<Date, string>();
  const textOf = (instant: Date): string | undefined =>
    instants.get(instant) ?? instants.set(instant, instant.toISOString()).get(instant);

  return Array.from(rows, (row) => {
    const record: Row = {};
    fields.forEach((field, index) => {
      const value = row[field] ?? null;
      if (value !== null) record[columns[index] ?? ''] = value instanceof Date ? textOf(value) : value;
    });
    return record;
  });
}
