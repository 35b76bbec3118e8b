import { type Kobo, isWholeNaira, kobo } from './money.ts';

// Written by hand because Intl.NumberFormat cannot be relied on under Hermes.

/** `3000.00`: for files and providers. */
export function decimalNaira(amount: Kobo): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Puts commas into the whole part of `1234567` or `1234567.8`. */
export function groupThousands(digits: string): string {
  return digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `₦3,000.00` */
export function formatNaira(amount: Kobo): string {
  return `${amount < 0 ? '−' : ''}₦${groupThousands(decimalNaira(kobo(Math.abs(amount))))}`;
}

/** `₦3,000`, with kobo only when there are some: for sentences and limits. */
export function formatNairaShort(amount: Kobo): string {
  const full = formatNaira(amount);
  return isWholeNaira(amount) ? full.slice(0, -3) : full;
}
