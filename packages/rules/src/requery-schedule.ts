import { HOUR_MS, MINUTE_MS, SECOND_MS, later } from './lagos-time.ts';

/** A payment still pending this long after submission becomes a case, and is checked hourly. */
export const STUCK_AFTER_MS = 10 * MINUTE_MS;
const EARLY_CHECKS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, STUCK_AFTER_MS];

/** The first scheduled check after `now`. Checks missed during downtime are not made up one by one. */
export function nextCheckAfter(submittedAt: Date, now: Date): Date {
  const ageMs = now.getTime() - submittedAt.getTime();
  const hoursStuck = Math.floor((ageMs - STUCK_AFTER_MS) / HOUR_MS);
  const delayMs = EARLY_CHECKS_MS.find((checkMs) => checkMs > ageMs);
  return later(submittedAt, delayMs ?? STUCK_AFTER_MS + (hoursStuck + 1) * HOUR_MS);
}
