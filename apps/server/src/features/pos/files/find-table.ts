import { type Cell, refuseFile, textOf } from './cells.ts';
import { type Columns, missingColumns } from './columns.ts';
import { LINES_ABOVE_TABLE, type Sheet } from './read-sheets.ts';

const OTHER_UNITS = /\b(kobo|thousands|millions|usd|dollars)\b|['’]000\b/i;

/** The one sheet that has the columns, and the index of its header. Titles and other sheets are passed over. */
export function findTable(sheets: Sheet[], columns: Columns<string>): { sheet: Sheet; headerIndex: number } {
  const tables = sheets.flatMap((sheet) => {
    const headerIndex = sheet.rows
      .slice(0, LINES_ABOVE_TABLE)
      .findIndex((row) => missingColumns(row, columns).length === 0);
    return headerIndex < 0 ? [] : { sheet, headerIndex };
  });
  const [table = explainNoHeader(sheets, columns), second] = tables;
  if (second)
    refuseFile(
      `Sheets "${table.sheet.name}" and "${second.sheet.name}" both hold a table. Upload one at a time.`,
    );
  table.sheet.rows.slice(0, table.headerIndex).forEach((row, index) => requireNaira(row, index + 1));
  return table;
}

/** A title or a row of units can change the meaning of every amount. */
export function requireNaira(row: Cell[], line: number): void {
  const unit = OTHER_UNITS.exec(row.map(textOf).join(' '))?.[0];
  if (unit) refuseFile(`Line ${line} mentions "${unit}", but amounts must be in naira.`);
}

function explainNoHeader(sheets: Sheet[], columns: Columns<string>): never {
  const required = missingColumns([], columns);
  const [nearest] = sheets
    .flatMap(({ rows }) =>
      rows
        .slice(0, LINES_ABOVE_TABLE)
        .map((row, index) => ({ line: index + 1, missing: missingColumns(row, columns) })),
    )
    .sort((one, other) => one.missing.length - other.missing.length);
  return refuseFile(
    nearest && nearest.missing.length < required.length
      ? `The header on line ${nearest.line} has no column for ${nearest.missing.join(' or ')}. Amounts must be in naira.`
      : `The file has no header naming ${required.join(', ')}. It must be xlsx, or CSV in UTF-8.`,
  );
}
