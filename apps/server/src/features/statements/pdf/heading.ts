import { formatDay, formatMoment, formatNaira } from '@naira/rules';
import type { Statement } from '../read-statement.ts';
import { COLORS, PAGE, type Pen } from './pen.ts';

const BAND_HEIGHT = 150;
const TILE = { top: 170, height: 54, gap: 8, padding: 12 };

/** Draws the top of the first page, and answers where it ends. */
export function drawHeading(pen: Pen, statement: Statement): number {
  const { holder, bankName, accountNumber, isSandbox } = statement;
  const { left, right } = PAGE;
  const quiet = { size: 9.5, color: 'quietOnBrand' } as const;
  const strong = { color: 'onBrand', isBold: true } as const;

  pen.doc.rect(0, 0, PAGE.width, BAND_HEIGHT).fill(COLORS.brand);
  pen.doc.roundedRect(left, 34, 28, 28, 8).fill(COLORS.gold);
  pen.write('₦', left + 7.8, 54, { size: 16, color: 'brand', isBold: true });
  pen.write('Naira Wallet', left + 38, 53.5, { ...strong, size: 15 });
  pen.write('Account statement', right, 53.5, { ...strong, size: 15, isRightAligned: true });
  if (isSandbox)
    pen.write('Sandbox: play money', right, 69, { size: 9.5, color: 'gold', isRightAligned: true });

  pen.write(holder, left, 106, { ...strong, size: 19, maxWidth: 340 });
  pen.write(accountNumber ? `${bankName} · ${accountNumber}` : 'Main balance', left, 124, quiet);
  pen.write(periodOf(statement), right, 106, { ...strong, size: 11, isRightAligned: true });
  pen.write(`Made ${formatMoment(statement.madeAt)}`, right, 124, { ...quiet, isRightAligned: true });

  drawTotals(pen, statement);
  return TILE.top + TILE.height + 18;
}

function drawTotals(pen: Pen, { openingKobo, inKobo, outKobo, closingKobo }: Statement): void {
  const tiles = [
    ['Opening balance', openingKobo, 'panel', 'text'],
    ['Money in', inKobo, 'panel', 'moneyIn'],
    ['Money out', outKobo, 'panel', 'text'],
    ['Closing balance', closingKobo, 'tint', 'brand'],
  ] as const;
  const width = (PAGE.right - PAGE.left - TILE.gap * (tiles.length - 1)) / tiles.length;
  tiles.forEach(([label, amountKobo, ground, color], index) => {
    const x = PAGE.left + index * (width + TILE.gap);
    const figure = { size: 13, color, isBold: true, maxWidth: width - 2 * TILE.padding };
    pen.doc.roundedRect(x, TILE.top, width, TILE.height, 8).fill(COLORS[ground]);
    pen.write(label, x + TILE.padding, TILE.top + 20, { size: 8.5, color: 'secondary' });
    pen.write(formatNaira(amountKobo), x + TILE.padding, TILE.top + 39, figure);
  });
}

export function drawFooter(pen: Pen, statement: Statement, pageNumber: number): void {
  const style = { size: 7.5, color: 'secondary' } as const;
  const parts = [statement.holder, periodOf(statement), 'Lagos time', statement.isSandbox && 'Sandbox'];
  const y = PAGE.bottom + 26;
  pen.write(parts.filter(Boolean).join(' · '), PAGE.left, y, { maxWidth: 450, ...style });
  pen.write(`Page ${pageNumber}`, PAGE.right, y, { isRightAligned: true, ...style });
}

export function periodOf({ from, to }: Statement): string {
  return `${formatDay(from)} to ${formatDay(to)}`;
}
