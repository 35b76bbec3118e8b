import { missingColumns } from './columns.ts';
import { readSheets } from './read-sheets.ts';
import { type FileRow, type Layout, type Table, readTable } from './read-table.ts';
import { type SaleLine, salesLayout } from './sales-file.ts';
import { type SettlementLine, settlementLayout } from './settlement-file.ts';

export interface FileRows {
  settlements: SettlementLine;
  sales: SaleLine;
}

function readerOf<Field extends string, Row extends FileRow>(
  layout: Layout<Field, Row>,
): (bytes: Buffer) => Promise<Table<Row>> {
  return async (bytes) =>
    readTable(await readSheets(bytes, (row) => missingColumns(row, layout.columns).length === 0), layout);
}

/** Each throws a Refusal for a file that cannot be read at all. */
export const READERS = { settlements: readerOf(settlementLayout), sales: readerOf(salesLayout) };
