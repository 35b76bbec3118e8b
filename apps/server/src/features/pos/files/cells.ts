import { Refusal } from '@naira/contract/client';
import { plainText } from '@naira/rules';

/** A date cell holds the spreadsheet's wall-clock time, as if it were UTC. */
export type Cell = string | number | boolean | Date | null | undefined;

const LONGEST_CELL = 200;
const LONGEST_QUOTE = 40;

/** Why one row cannot be read. The other rows go on. */
export class Unreadable extends Error {}

export function textOf(cell: Cell): string {
  const text = String(cell instanceof Date ? cell.toJSON() : (cell ?? ''))
    .trim()
    .slice(0, LONGEST_CELL);
  // `="0042"` is how exports keep Excel from dropping zeros.
  return (/[^!-~]/.test(text) ? plainText(text.replace(/\p{Cc}/gu, ' ')) : text).replace(/^="(.*)"$/, '$1');
}

export function unreadable(name: string, cell: Cell, complaint: string): never {
  const text = textOf(cell);
  throw new Unreadable(
    text ? `${name} "${text.slice(0, LONGEST_QUOTE)}" ${complaint}.` : `${name} is empty, or holds an error.`,
  );
}

export function refuseFile(message: string, code: 'invalid_input' | 'too_large' = 'invalid_input'): never {
  throw new Refusal(code, message, { field: 'file' });
}
