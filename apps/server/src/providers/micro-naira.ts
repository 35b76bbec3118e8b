import { type Kobo, kobo } from '@naira/rules';

const MICRO_NAIRA_PER_KOBO = 10_000n;

export function inMicroNaira(amountKobo: Kobo): bigint {
  return BigInt(amountKobo) * MICRO_NAIRA_PER_KOBO;
}

/** Drops any fraction of a kobo. */
export function wholeKobo(microNaira: bigint): Kobo {
  return kobo(microNaira / MICRO_NAIRA_PER_KOBO);
}
