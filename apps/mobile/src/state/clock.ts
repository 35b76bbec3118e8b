import { type Day, MINUTE_MS, SECOND_MS, lagosDay } from '@naira/rules';
import { useEffect, useState } from 'react';
import { subscribe } from 'valtio';
import { storedState } from './stored-state';

/** Smaller differences are the network's delay. */
const TOLERANCE_MS = 2 * SECOND_MS;

const clock = storedState('clock', () => ({ offsetMs: 0 }));

export function followServerTime(now: Date): void {
  const offsetMs = now.getTime() - Date.now();
  if (Math.abs(offsetMs - clock.offsetMs) > TOLERANCE_MS) clock.offsetMs = offsetMs;
}

/** The server's time. A phone's own clock may be wrong, and the sandbox's runs ahead. */
export function serverNow(): Date {
  return new Date(Date.now() + clock.offsetMs);
}

export function useNow(everyMs = MINUTE_MS): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = subscribe(clock, tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}

export function useToday(): Day {
  return lagosDay(useNow());
}

/** `29:59`, ticking; undefined once the instant has passed, or without one. */
export function useCountdown(until: string | null | undefined): string | undefined {
  const now = useNow(SECOND_MS);
  const seconds = until ? Math.ceil((Date.parse(until) - now.getTime()) / SECOND_MS) : 0;
  return seconds > 0 ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` : undefined;
}
