import { MINUTE_MS } from './lagos-time.ts';

/** Paying the same payee the same amount again within this long brings a warning. */
export const REPEAT_WARNING_MS = 10 * MINUTE_MS;

const FEWEST_CUSTOMERS_HIT = 3;
const FEWEST_ACCOUNTS_HIT = 2;

export interface PaymentResult {
  userId: string;
  /** The account, meter or phone that was paid, where there is one. */
  account: string | null;
  hasFailed: boolean;
}

/**
 * Judges one bank or biller from its results, newest first. A customer counts once, by their latest, and one
 * closed account that many people pay says nothing of its bank.
 */
export function isFailing(results: readonly PaymentResult[]): boolean {
  const latest = new Map<string, PaymentResult>();
  for (const result of results) if (!latest.has(result.userId)) latest.set(result.userId, result);
  const failures = [...latest.values()].filter(({ hasFailed }) => hasFailed);
  const accounts = new Set(failures.map(({ account, userId }) => account ?? userId));
  return (
    failures.length >= FEWEST_CUSTOMERS_HIT &&
    accounts.size >= FEWEST_ACCOUNTS_HIT &&
    2 * failures.length >= latest.size
  );
}
