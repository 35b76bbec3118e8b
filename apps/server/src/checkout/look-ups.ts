import { MINUTE_MS } from '@naira/rules';
import { LRUCache } from 'lru-cache';
import { type AttemptLimit, spendAttempt } from '../platform/attempts.ts';
import { type Context, oncePerContext } from '../platform/context.ts';

/** Stops the directory of names being read out number by number. */
export const ACCOUNT_LOOK_UPS = { what: 'account look-ups', most: 120, windowMs: 10 * MINUTE_MS };

export interface LookUp {
  limit: AttemptLimit;
  /** Who is asked about, such as a bank code and an account number. */
  payee: unknown[];
}

/** Asking about one payee again teaches nothing new, so a run of refusals counts once. */
const counted = oncePerContext(
  () => new LRUCache<string, Promise<void>>({ max: 10_000, ttl: 10 * MINUTE_MS }),
);

/**
 * A refused payment tells, for free, whether its payee exists. So it counts as a look-up, and past the limit
 * every refusal is the same. A payment that goes through is never held back.
 */
export function countLookUp(context: Context, userId: string, { limit, payee }: LookUp): Promise<void> {
  const key = JSON.stringify([userId, limit.what, ...payee]);
  const spending =
    counted(context).get(key) ??
    spendAttempt(context, limit, userId).catch((error: unknown) => {
      counted(context).delete(key);
      throw error;
    });
  counted(context).set(key, spending);
  return spending;
}
