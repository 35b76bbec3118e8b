import { formatNairaShort } from '../format-money.ts';
import { HOUR_MS, later } from '../lagos-time.ts';
import { type Kobo, remainingKobo } from '../money.ts';
import type { Objection } from '../transfer-limits.ts';

/** The limit covers today and the Lagos days before it, this many in all. */
export const BETTING_LIMIT_DAYS = 7;
export const BETTING_RAISE_DELAY_HOURS = 24;

/** A `limitKobo` of null is no limit, and zero blocks betting. */
export interface BettingLimit {
  limitKobo: Kobo | null;
  /** A raise or removal that is waiting for its time. */
  next: { limitKobo: Kobo | null; from: string } | null;
}

const NO_LIMIT: BettingLimit = { limitKobo: null, next: null };

/** A waiting change takes effect by the clock alone, so no job has to run for it. */
export function bettingLimitAt(stored: BettingLimit | null, now: Date): BettingLimit {
  if (!stored?.next || new Date(stored.next.from) > now) return stored ?? NO_LIMIT;
  return { limitKobo: stored.next.limitKobo, next: null };
}

export function loosensBettingLimit(limitKobo: Kobo | null, wantedKobo: Kobo | null): boolean {
  return (wantedKobo ?? Infinity) > (limitKobo ?? Infinity);
}

/** Tightening works at once and drops any waiting change. Loosening waits, and asking again does not restart the wait. */
export function changeBettingLimit(
  stored: BettingLimit | null,
  wantedKobo: Kobo | null,
  now: Date,
): BettingLimit {
  const current = bettingLimitAt(stored, now);
  if (!loosensBettingLimit(current.limitKobo, wantedKobo)) return { limitKobo: wantedKobo, next: null };
  if (current.next?.limitKobo === wantedKobo) return current;
  const from = later(now, BETTING_RAISE_DELAY_HOURS * HOUR_MS).toISOString();
  return { limitKobo: current.limitKobo, next: { limitKobo: wantedKobo, from } };
}

export function objectToBet(
  amountKobo: Kobo,
  { limitKobo, usedKobo }: { limitKobo: Kobo | null; usedKobo: Kobo },
): Objection | undefined {
  if (limitKobo === null) return undefined;
  const leftKobo = remainingKobo(limitKobo, usedKobo);
  if (amountKobo <= leftKobo) return undefined;
  const message =
    limitKobo === 0
      ? 'You have blocked betting payments.'
      : `You have ${formatNairaShort(leftKobo)} left of your ${formatNairaShort(limitKobo)} betting limit for ${BETTING_LIMIT_DAYS} days.`;
  return { code: 'limit_exceeded', message };
}
