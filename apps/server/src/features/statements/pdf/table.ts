import { type Day, type Kobo, decimalNaira, formatDay, groupThousands } from '@naira/rules';
import type { StatementLine } from '../read-lines.ts';
import { COLORS, PAGE, type Pen, type TextStyle } from './pen.ts';

/** Something that can be measured before it is drawn, so that no page break cuts it. */
export interface TableRow {
  height: number;
  draw(top: number): void;
}

/** Text columns by where they start, and money columns by where they end. */
const X = { date: PAGE.left + 8, details: 108, out: 398, in: 470, balance: PAGE.right - 8 };
const DETAILS_WIDTH = 218;
const FIRST_BASELINE = 14;
const LINE_HEIGHT = 10.5;
const BAND_HEIGHT = 22;

const BODY: TextStyle = { size: 8.5, maxWidth: DETAILS_WIDTH };
const SMALL: TextStyle = { size: 7.5, color: 'secondary', maxWidth: DETAILS_WIDTH };
const MONEY: TextStyle = { size: 8.5, isRightAligned: true, maxWidth: 68 };
const MONEY_IN: TextStyle = { ...MONEY, color: 'moneyIn' };

export function headerRow(pen: Pen): TableRow {
  const style = { size: 8, color: 'secondary', isBold: true } as const;
  const overMoney = { ...style, isRightAligned: true };
  return {
    height: BAND_HEIGHT,
    draw(top) {
      const y = top + FIRST_BASELINE;
      pen.write('Date', X.date, y, style);
      pen.write('Details', X.details, y, style);
      pen.write('Debit (₦)', X.out, y, overMoney);
      pen.write('Credit (₦)', X.in, y, overMoney);
      pen.write('Balance (₦)', X.balance, y, overMoney);
      drawRule(pen, top + BAND_HEIGHT);
    },
  };
}

export function balanceRow(pen: Pen, label: string, day: Day, balanceKobo: Kobo): TableRow {
  return {
    height: BAND_HEIGHT,
    draw(top) {
      const y = top + FIRST_BASELINE;
      pen.doc.rect(PAGE.left, top, PAGE.right - PAGE.left, BAND_HEIGHT).fill(COLORS.panel);
      pen.write(formatDay(day), X.date, y, BODY);
      pen.write(label, X.details, y, { ...BODY, isBold: true });
      pen.write(figure(balanceKobo), X.balance, y, { ...MONEY, isBold: true });
    },
  };
}

export function noteRow(pen: Pen, note: string): TableRow {
  return { height: BAND_HEIGHT, draw: (top) => pen.write(note, X.details, top + FIRST_BASELINE, BODY) };
}

export function lineRow(pen: Pen, line: StatementLine): TableRow {
  const wrap = (text: string, style: TextStyle): [string, TextStyle][] =>
    pen.wrap(text, DETAILS_WIDTH, style.size).map((part) => [part, style]);
  const details = [
    ...wrap(line.description, BODY),
    ...wrap(line.narration, SMALL),
    ...wrap(`Ref ${line.reference}`, SMALL),
  ];
  const height = (details.length + 1) * LINE_HEIGHT;
  return {
    height,
    draw(top) {
      const y = top + FIRST_BASELINE;
      pen.write(line.at.toFormat('d LLL yyyy'), X.date, y, BODY);
      pen.write(line.at.toFormat('HH:mm'), X.date, y + LINE_HEIGHT, SMALL);
      details.forEach(([text, style], index) => pen.write(text, X.details, y + index * LINE_HEIGHT, style));
      pen.write(figure(line.amountKobo), X[line.direction], y, line.direction === 'in' ? MONEY_IN : MONEY);
      pen.write(figure(line.balanceKobo), X.balance, y, MONEY);
      drawRule(pen, top + height);
    },
  };
}

function figure(amountKobo: Kobo): string {
  return groupThousands(decimalNaira(amountKobo));
}

function drawRule({ doc }: Pen, y: number): void {
  doc.rect(PAGE.left, y, PAGE.right - PAGE.left, 0.5).fill(COLORS.line);
}
