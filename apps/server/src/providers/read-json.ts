import { type Kobo, koboFromDecimal } from '@naira/rules';

// Providers send the same field as a number, a string, null or not at all, so replies are read field by field.

export function at(json: unknown, ...path: string[]): unknown {
  return path.reduce(
    (value, key) =>
      typeof value === 'object' && value ? (value as Record<string, unknown>)[key] : undefined,
    json,
  );
}

/** Trimmed and fit to store. Blanks and "N/A" count as absent. */
export function textAt(json: unknown, ...path: string[]): string | undefined {
  const value = at(json, ...path);
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const text = String(value)
    .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
    .trim();
  return /^(n\/a|null)?$/i.test(text) ? undefined : text;
}

/** The first of several names for one field that has a value. */
export function firstText(json: unknown, names: readonly string[]): string | undefined {
  return names.map((name) => textAt(json, name)).find(Boolean);
}

export function listAt(json: unknown, ...path: string[]): unknown[] | undefined {
  const value = at(json, ...path);
  return Array.isArray(value) ? value : undefined;
}

export function koboAt(json: unknown, ...path: string[]): Kobo | undefined {
  return koboFromDecimal(textAt(json, ...path)?.replaceAll(',', '') ?? '');
}

/** Decimal naira in millionths, for fees and balances, which can hold fractions of a kobo. */
export function microNairaAt(json: unknown, ...path: string[]): bigint | undefined {
  const value = at(json, ...path);
  const text = typeof value === 'number' ? value.toFixed(6) : textAt(value)?.replaceAll(',', '');
  const [, whole, fraction = ''] = /^(-?\d{1,13})(?:\.(\d+))?$/.exec(text ?? '') ?? [];
  return whole === undefined ? undefined : BigInt(whole + fraction.padEnd(6, '0').slice(0, 6));
}
