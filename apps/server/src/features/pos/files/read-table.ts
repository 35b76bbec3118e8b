import { type Day, parseTerminalId } from '@naira/rules';
import { type ReadAmount, amountReader } from './amounts.ts';
import { type Cell, Unreadable, refuseFile, textOf, unreadable } from './cells.ts';
import { type Columns, missingColumns, placeColumns } from './columns.ts';
import { type ReadMoment, momentReader } from './dates.ts';
import { findTable, requireNaira } from './find-table.ts';
import type { Sheet } from './read-sheets.ts';

export interface FileRow {
  line: number;
  terminalId: string;
  date: Day;
}

export interface Problem {
  line: number;
  message: string;
}

type Common = 'terminalId' | 'date' | 'currency';

export interface RowReader<Field extends string> {
  cell: (field: Field | Common) => Cell;
  amount: ReadAmount;
  moment: ReadMoment;
}

/** One kind of file: its columns, and what a row of it means. */
export interface Layout<Field extends string, Row extends FileRow> {
  columns: Columns<Field | Common>;
  amountFields: Field[];
  /** Throws Unreadable. */
  readRow(reader: RowReader<Field>): Omit<Row, 'line' | 'terminalId'>;
  /** Rows with one key are the same thing, and may not differ. */
  keyOf(row: Row): string;
  differs(one: Row, other: Row): boolean;
  /** Throws Unreadable if a total row fits none of the runs of rows that it may sum. */
  checkTotal?(reader: RowReader<Field>, runs: Row[][]): void;
}

export interface Table<Row> {
  rows: Row[];
  problems: Problem[];
  repeatedCount: number;
}

const TOTAL_LABEL = /^(?:(?:grand|sub|overall)[ -]?)?totals?\b|\btotals?:?$|^sum$/i;
const NAIRA = /^(ngn|566|naira|n|₦|)$/i;
/** Each total is checked against all the rows above it, so their number is bounded. */
const MOST_TOTALS_CHECKED = 500;

/** Every line below the header is a row, a problem, or plainly not data. */
export function readTable<Field extends string, Row extends FileRow>(
  sheets: Sheet[],
  layout: Layout<Field, Row>,
): Table<Row> {
  const { sheet, headerIndex } = findTable(sheets, layout.columns);
  const header = sheet.rows[headerIndex] ?? [];
  const positions = placeColumns(header, headerIndex + 1, layout.columns);
  const body = sheet.rows.slice(headerIndex + 1);
  const cellIn = (cells: Cell[], field: Field | Common): Cell => cells[positions[field] ?? -1];
  const amount = amountReader(
    body.flatMap((cells) => layout.amountFields.map((field) => cellIn(cells, field))),
  );
  const moment = momentReader(body.map((cells) => cellIn(cells, 'date')));
  // Where the last column may be empty, a stray separator would look like a harmless closing one.
  const endsInKnownColumn = Object.values(positions).includes(header.length - 1);

  const rows: Row[] = [];
  const problems: Problem[] = [];
  const totalsAt: number[] = [];

  function readLine(cells: Cell[], line: number): void {
    if (sheet.brokenRows?.has(line - 1)) {
      throw new Unreadable(
        'A quotation mark is not closed, so this line and any that it swallows were not read.',
      );
    }
    const reader: RowReader<Field> = { cell: (field) => cellIn(cells, field), amount, moment };
    const terminal = textOf(reader.cell('terminalId'));
    const terminalId = TOTAL_LABEL.test(terminal) ? undefined : parseTerminalId(terminal);
    if (!terminalId || !/\d/.test(terminalId)) {
      const texts = cells.map(textOf).filter(Boolean);
      if (isRemark(texts) || missingColumns(cells, layout.columns).length === 0)
        return requireNaira(cells, line);
      if (
        texts.some((text) => TOTAL_LABEL.test(text)) ||
        (!terminal && !textOf(reader.cell('date')) && layout.checkTotal)
      ) {
        const runs = [rows.slice(totalsAt.at(-1) ?? 0), rows];
        totalsAt.push(rows.length);
        return problems.length === 0 && totalsAt.length <= MOST_TOTALS_CHECKED
          ? layout.checkTotal?.(reader, runs)
          : undefined;
      }
    }
    if (cells.length > header.length && (!endsInKnownColumn || cells.slice(header.length).some(textOf))) {
      throw new Unreadable(
        'The line has more cells than the header. An amount with commas needs quotation marks.',
      );
    }
    if (!terminalId) unreadable('Terminal ID', terminal, 'is not a terminal ID');
    if (!NAIRA.test(textOf(reader.cell('currency'))))
      unreadable('Currency', reader.cell('currency'), 'is not naira');
    rows.push({ line, terminalId, ...layout.readRow(reader) } as Row);
  }

  body.forEach((cells, index) => {
    const line = headerIndex + index + 2;
    try {
      readLine(cells, line);
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      problems.push({ line, message: error.message });
    }
  });
  if (rows.length + problems.length === 0) refuseFile('The file has a header but no rows.');
  return withoutRepeats(rows, problems, layout);
}

/** A blank line, a row of units, or a footer such as "Printed on 5 Jan". */
function isRemark(texts: string[]): boolean {
  return (
    !texts.some((text) => /\d/.test(text)) || (texts.length === 1 && /^[a-z]{3,}:? /i.test(texts[0] ?? ''))
  );
}

/** A repeated row counts once. Where copies differ, none can be trusted. */
function withoutRepeats<Row extends FileRow>(
  all: Row[],
  problems: Problem[],
  layout: Pick<Layout<never, Row>, 'keyOf' | 'differs'>,
): Table<Row> {
  const copies = new Map<string, Row[]>();
  for (const row of all) {
    const key = layout.keyOf(row);
    if (!copies.get(key)?.push(row)) copies.set(key, [row]);
  }
  const table: Table<Row> = { rows: [], problems, repeatedCount: 0 };
  for (const group of copies.values()) {
    const first = group[0] as Row;
    const changed = group.find((copy) => layout.differs(first, copy));
    if (changed) {
      const message = `Lines ${first.line} and ${changed.line} give different amounts for the same entry. Keep the right one.`;
      for (const { line } of group) problems.push({ line, message });
    } else {
      table.rows.push(first);
      table.repeatedCount += group.length - 1;
    }
  }
  return table;
}
