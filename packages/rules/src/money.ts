declare const koboBrand: unique symbol;

/** A whole number of kobo. Only `kobo()` makes one, so a float or a naira figure cannot pass for it. */
export type Kobo = number & { readonly [koboBrand]: true };

export const KOBO_PER_NAIRA = 100;
export const BASIS_POINTS = 10_000;

export function kobo(value: number | bigint): Kobo {
  const whole = Number(value);
  if (!Number.isSafeInteger(whole)) throw new RangeError(`${value} is not a whole number of kobo`);
  return whole as Kobo;
}

export const ZERO_KOBO: Kobo = kobo(0);

/** The most that any one amount may be: ₦999,999,999.99. */
export const MAX_AMOUNT_KOBO: Kobo = kobo(99_999_999_999);

export function naira(wholeNaira: number): Kobo {
  return kobo(kobo(wholeNaira) * KOBO_PER_NAIRA);
}

export function addKobo(...amounts: Kobo[]): Kobo {
  return sumKobo(amounts);
}

export function sumKobo(amounts: readonly Kobo[]): Kobo {
  return amounts.reduce((total, amount) => kobo(total + amount), ZERO_KOBO);
}

export function subtractKobo(from: Kobo, amount: Kobo): Kobo {
  return kobo(from - amount);
}

export function minKobo(first: Kobo, ...others: Kobo[]): Kobo {
  return kobo(Math.min(first, ...others));
}

/** What is left of `limit` after `used`, never below zero. */
export function remainingKobo(limit: Kobo, used: Kobo): Kobo {
  return kobo(Math.max(0, limit - used));
}

export function shareRoundedDown(amount: Kobo, basisPoints: number): Kobo {
  return kobo((BigInt(amount) * BigInt(basisPoints)) / BigInt(BASIS_POINTS));
}

export function isWholeNaira(amount: Kobo): boolean {
  return amount % KOBO_PER_NAIRA === 0;
}
