import { type Kobo, MAX_AMOUNT_KOBO, kobo } from './money.ts';
import { plainText } from './typed-text.ts';

const AMOUNT =
  /^(?<sign>₦|ngn\.?|=n=|n|#)? ?(?<whole>[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+|\d+)?(?:\.(?<fraction>\d+))? ?(?<scale>k|thousand|m|mil|million)? ?(?:naira|ngn|n|₦)?(?: only)?$/;
const LONGEST_AMOUNT_TEXT = 40;

/** Reads an amount as people type it (`5,000`, `N5000`, `2.5k`); undefined if it could mean two things. */
export function parseNaira(text: string): Kobo | undefined {
  const typed = plainText(text).toLowerCase();
  const parts = typed.length <= LONGEST_AMOUNT_TEXT ? AMOUNT.exec(typed)?.groups : undefined;
  if (!parts || !(parts.whole ?? parts.fraction)) return undefined;

  const { sign, whole = '0', fraction = '', scale } = parts;
  // On a Nigerian price tag, the k in N500.50k stands for kobo.
  const endsInKobo = scale === 'k' && sign !== undefined && fraction.length === 2;
  const zeros = !scale || endsInKobo ? 0 : scale.startsWith('m') ? 6 : 3;
  return shiftToKobo(whole.replace(/[, ]/g, ''), fraction, zeros);
}

/** Converts a provider's decimal naira (`19.99` or `"19.990"`) by its digits, never by multiplying a float. */
export function koboFromDecimal(amount: number | string): Kobo | undefined {
  const parts = /^(\d{1,15})(?:\.(\d{1,2})0*)?$/.exec(String(amount));
  return parts?.[1] === undefined ? undefined : shiftToKobo(parts[1], parts[2] ?? '', 0);
}

function shiftToKobo(whole: string, fraction: string, zeros: number): Kobo | undefined {
  const places = zeros + 2;
  if (fraction.length > places) return undefined;
  const amount = BigInt(whole + fraction.padEnd(places, '0'));
  return amount <= MAX_AMOUNT_KOBO ? kobo(amount) : undefined;
}
