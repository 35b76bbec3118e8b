import { KOBO_PER_NAIRA, type Kobo, MAX_AMOUNT_KOBO, ZERO_KOBO, kobo } from '@naira/rules';
import { type Cell, textOf, unreadable } from './cells.ts';

export type ReadAmount = (name: string, cell: Cell, mostKobo?: number) => Kobo;

const CURRENCY = /^([-+(]?) ?(?:₦|ngn\.?|n|#) ?| ?(?:₦|ngn|naira)$/g;
const WITH_POINT = /^(0|[1-9]\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?:[ '’]\d{3})+)|)(?:\.(\d+))?$/;
const WITH_COMMA = /^(0|[1-9]\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:[ '’]\d{3})+))(?:,(\d+))?$/;
const WITH_EXPONENT = /^\d(?:\.(\d+))?e([+-]?\d+)$/;
/** How far a spreadsheet's arithmetic may leave a figure from a whole kobo. */
const FLOAT_NOISE_KOBO = 0.0001;
const FLOAT_NOISE_SHARE = 1e-14;

/** `1,234` and `1.234` can each mean two amounts, so the file's other amounts decide, or nothing does. */
export function amountReader(cells: Iterable<Cell>): ReadAmount {
  let [usesPoint, usesComma] = [false, false];
  for (const cell of cells) {
    if (typeof cell !== 'string') continue;
    const { figures } = splitSign(cell);
    const [isPoint, isComma] = [WITH_POINT.test(figures), WITH_COMMA.test(figures)];
    usesPoint ||= isPoint && !isComma;
    usesComma ||= isComma && !isPoint;
  }

  function decimalOf(name: string, cell: Cell, figures: string): string {
    const [point, comma] = [WITH_POINT.exec(figures), WITH_COMMA.exec(figures)];
    const unclear = (): never => unreadable(name, cell, 'could mean two amounts. Write it like 1234.50');
    let parts = point ?? comma;
    if (point && comma && figures.includes(',')) parts = usesComma ? unclear() : point;
    else if (point && comma && figures.includes('.'))
      parts = usesPoint === usesComma ? unclear() : usesPoint ? point : comma;
    // Among decimal points, 1,25 is as likely a slip for 1,250.
    else if (!point && usesPoint && /^\d+,\d+$/.test(figures)) unclear();
    if (!parts || !figures) return unreadable(name, cell, 'is not an amount of naira');
    return `${parts[1]?.replace(/\D/g, '')}.${parts[2] ?? 0}`;
  }

  return (name, cell, mostKobo = MAX_AMOUNT_KOBO) => {
    if (typeof cell === 'number') return toKobo(name, cell, cell, mostKobo);
    const { sign, figures } = splitSign(cell);
    // Excel's accounting format shows zero as a dash.
    if (sign < 0 && !figures) return ZERO_KOBO;
    const scientific = WITH_EXPONENT.exec(figures);
    if (scientific && (scientific[1]?.length ?? 0) < Number(scientific[2])) {
      unreadable(name, cell, 'may have been rounded by a spreadsheet. Format the column as a number');
    }
    return toKobo(name, cell, sign * Number(scientific ? figures : decimalOf(name, cell, figures)), mostKobo);
  };
}

function splitSign(cell: Cell): { sign: number; figures: string } {
  const text = textOf(cell).toLowerCase().replace(CURRENCY, '$1');
  const negative = /^-(.*)$|^(.*)-$|^\((.*)\)$/.exec(text);
  return negative
    ? { sign: -1, figures: negative.slice(1).join('').trim() }
    : { sign: 1, figures: text.replace(/^\+/, '') };
}

/** Spreadsheets hold amounts as floats. Up to the largest amount, a float is far closer than half a kobo to its figure. */
function toKobo(name: string, cell: Cell, nairaAmount: number, mostKobo: number): Kobo {
  const scaled = nairaAmount * KOBO_PER_NAIRA;
  const whole = Math.round(scaled);
  if (!(Math.abs(whole) <= mostKobo)) unreadable(name, cell, 'is too large');
  if (Math.abs(scaled - whole) > FLOAT_NOISE_KOBO + Math.abs(whole) * FLOAT_NOISE_SHARE)
    unreadable(name, cell, 'has a fraction of a kobo');
  return kobo(whole || 0);
}
