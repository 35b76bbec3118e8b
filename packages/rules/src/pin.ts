import { MINUTE_MS, later } from './lagos-time.ts';

export const PIN_LENGTH = 4;
export const PIN_ATTEMPTS = 5;
export const PIN_LOCK_MS = 30 * MINUTE_MS;

export interface PinCounter {
  pinFailCount: number;
  pinLockedUntil: Date | null;
}

export type PinVerdict =
  | { kind: 'right'; counter: PinCounter }
  | { kind: 'wrong'; counter: PinCounter; attemptsLeft: number }
  | { kind: 'locked'; counter: PinCounter; lockedUntil: Date };

/** One attempt at the PIN. While the lock runs, even the right PIN is refused and nothing is counted. */
export function judgePinAttempt(counter: PinCounter, isRight: boolean, now: Date): PinVerdict {
  if (counter.pinLockedUntil && counter.pinLockedUntil > now) {
    return { kind: 'locked', counter, lockedUntil: counter.pinLockedUntil };
  }
  if (isRight) return { kind: 'right', counter: { pinFailCount: 0, pinLockedUntil: null } };

  const pinFailCount = counter.pinFailCount + 1;
  if (pinFailCount < PIN_ATTEMPTS) {
    const attemptsLeft = PIN_ATTEMPTS - pinFailCount;
    return { kind: 'wrong', counter: { pinFailCount, pinLockedUntil: null }, attemptsLeft };
  }
  const lockedUntil = later(now, PIN_LOCK_MS);
  return { kind: 'locked', counter: { pinFailCount: 0, pinLockedUntil: lockedUntil }, lockedUntil };
}
