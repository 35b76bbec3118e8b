import { type Kobo, decimalNaira } from '@naira/rules';
import Papa from 'papaparse';
import type { StatementLine } from './read-lines.ts';
import type { Statement } from './read-statement.ts';

const HEADER = ['Date', 'Time', 'Description', 'Narration', 'Reference', 'Debit', 'Credit', 'Balance'];

const FORMULA_START = /^[=+\-@＝＋－＠]/;
/** Words that a spreadsheet reads as part of a number, date, time or truth value. */
const VALUE_WORDS =
  /(?<!\p{L})(e|t|n|ngn|am|pm|true|false|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)(?!\p{L})/giu;

/** One plain table, so that it sorts, sums and imports. */
export async function* statementCsv(statement: Statement): AsyncGenerator<string> {
  // Without the mark, Excel misreads ₦ and accented letters.
  yield Papa.BYTE_ORDER_MARK;
  yield csvOf([HEADER, balanceRow(statement.from, 'Opening balance', statement.openingKobo)]);
  for await (const lines of statement.batches) yield csvOf(lines.map(lineRow));
  yield csvOf([balanceRow(statement.to, 'Closing balance', statement.closingKobo)]);
}

function csvOf(rows: string[][]): string {
  return `${Papa.unparse(rows)}\r\n`;
}

function balanceRow(day: string, description: string, balanceKobo: Kobo): string[] {
  return [day, '', description, '', '', '', '', decimalNaira(balanceKobo)];
}

function lineRow({ at, direction, amountKobo, ...line }: StatementLine): string[] {
  const amount = decimalNaira(amountKobo);
  return [
    at.toISODate() ?? '',
    at.toISOTime({ includeOffset: false, precision: 'second' }) ?? '',
    ...[line.description, line.narration, line.reference].map(asText),
    ...(direction === 'out' ? [amount, ''] : ['', amount]),
    decimalNaira(line.balanceKobo),
  ];
}

/** An apostrophe stops a spreadsheet from running text as a formula, or rounding it as a number. */
function asText(text: string): string {
  const looksLikeValue = text !== '' && !/\p{L}/u.test(text.replace(VALUE_WORDS, ''));
  return looksLikeValue || FORMULA_START.test(text) ? `'${text}` : text;
}
