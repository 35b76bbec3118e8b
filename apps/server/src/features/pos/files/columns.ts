import { type Cell, refuseFile, textOf } from './cells.ts';

export interface Column {
  label: string;
  /** Header spellings, without case, spaces or punctuation. An earlier pattern wins over a later one. */
  names: RegExp[];
  isOptional?: boolean;
}

export type Columns<Field extends string> = Record<Field, Column>;
export type Positions<Field extends string> = Partial<Record<Field, number>>;

export const TERMINAL_COLUMN: Column = {
  label: 'Terminal ID',
  names: [
    /^(pos)?(terminalid|termid|tid|terminalidtid|tidterminalid)$/,
    /^(pos)?terminal(no|number|code)?$|^posid$/,
  ],
};
export const CURRENCY_COLUMN: Column = {
  label: 'Currency',
  names: [/^(currency(code)?|ccy)$/],
  isOptional: true,
};
export const CHARGE_NAMES = [
  /^total(charge|fee|deduction)s?$/,
  /^(merchant|service|merchantservice|transaction|bank|total)?(charges?|fees?|msc|mdr|commission|deductions?)(amount|amt|fees?|charges?|msc)?$/,
];

const MOST_COLUMNS = 200;

function spellingOf(cell: Cell): string {
  return textOf(cell)
    .toLowerCase()
    .replace(/_/g, ' ')
    .replace(/\b(in )?(ngn|naira|n|wat)\b|\b[dmy]+[-/][dmy]+[-/][dmy]+\b/g, '')
    .replace(/[^a-z0-9%$]|ngn$/g, '');
}

function matchesIn(header: Cell[], { names }: Column): number[] {
  const spellings = header.slice(0, MOST_COLUMNS).map(spellingOf);
  const name = names.find((each) => spellings.some((spelling) => each.test(spelling)));
  return spellings.flatMap((spelling, position) => (name?.test(spelling) ? position : []));
}

/** The labels of the required columns that a row does not name. A header lacks none. */
export function missingColumns(row: Cell[], columns: Columns<string>): string[] {
  return Object.values(columns).flatMap((column) =>
    column.isOptional || matchesIn(row, column).length > 0 ? [] : column.label,
  );
}

export function placeColumns<Field extends string>(
  header: Cell[],
  line: number,
  columns: Columns<Field>,
): Positions<Field> {
  const placed = Object.entries<Column>(columns).map(([field, column]) => {
    const positions = matchesIn(header, column);
    if (positions.length > 1) {
      const names = positions.map((position) => `"${textOf(header[position])}"`).join(' and ');
      refuseFile(`Line ${line}: ${names} could each be the ${column.label} column. Rename or remove one.`);
    }
    return [field, positions[0]];
  });
  return Object.fromEntries(placed) as Positions<Field>;
}
