import { DAY_MS, type Day, MINUTE_MS, lagosDay, later, startOfDay } from './lagos-time.ts';
import type { Kobo } from './money.ts';
import { plainText } from './typed-text.ts';

export const LONGEST_TERMINAL_LABEL = 40;
export const MOST_TERMINALS = 200;
export const POS_FILE_LIMITS = { lines: 150_000, megabytes: 25, unpackedMegabytes: 100 };

const SETTLES_AFTER_MIDNIGHT_MS = 30 * MINUTE_MS;
const RRN_LENGTH = 12;

function parseCode(text: string, shape: RegExp): string | undefined {
  const code = plainText(text)
    .replace(/^'|[ -]/g, '')
    .toUpperCase();
  return shape.test(code) ? code : undefined;
}

/** Usually 8 letters and digits. Case, spaces and dashes mean nothing. */
export function parseTerminalId(text: string): string | undefined {
  return parseCode(text, /^[A-Z0-9]{4,16}$/);
}

export function parseSerial(text: string): string | undefined {
  return parseCode(text.replace(/^\s*s\/n:?|[_./]/gi, ''), /^[A-Z0-9]{3,40}$/);
}

/** A sale's retrieval reference number, with the leading zeros that a spreadsheet drops. */
export function parseRrn(text: string): string | undefined {
  const code = parseCode(text, /^[A-Z0-9]{1,40}$/);
  return code && /^\d+$/.test(code) ? code.padStart(RRN_LENGTH, '0') : code;
}

/** All that is ever kept of a card number, masked or not. */
export function cardLast4(text: string): string | null {
  return /\d{4}$/.exec(text.replace(/\s/g, ''))?.[0] ?? null;
}

/** The 00:30 that follows a trading day. */
export function settlementTimeFor(tradingDay: Day): Date {
  return later(startOfDay(tradingDay), DAY_MS + SETTLES_AFTER_MIDNIGHT_MS);
}

/** The trading day that the next 00:30 closes. Every earlier day is ready to be paid. */
export function openTradingDay(now: Date): Day {
  return lagosDay(later(now, -SETTLES_AFTER_MIDNIGHT_MS));
}

interface Takings {
  day: Day;
  salesKobo: Kobo;
  salesCount: number;
  /** Null unless every sale names its charge. */
  salesChargesKobo: Kobo | null;
  settlement: { grossKobo: Kobo; chargesKobo: Kobo } | null;
}

export type Reconciliation =
  | 'agrees'
  | 'gross_differs'
  | 'charges_differ'
  | 'no_sales'
  | 'still_trading'
  | 'nothing_owed'
  | 'no_settlement';

/** How a day's settlement stands against the sales behind it. */
export function reconcile({ settlement, ...sales }: Takings, today: Day): Reconciliation {
  if (!settlement) {
    if (sales.day >= today) return 'still_trading';
    return sales.salesCount === 0 ? 'nothing_owed' : 'no_settlement';
  }
  if (settlement.grossKobo !== sales.salesKobo) return sales.salesCount === 0 ? 'no_sales' : 'gross_differs';
  return (sales.salesChargesKobo ?? settlement.chargesKobo) === settlement.chargesKobo
    ? 'agrees'
    : 'charges_differ';
}
