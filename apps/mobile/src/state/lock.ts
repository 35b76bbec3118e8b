import { MINUTE_MS } from '@naira/rules';
import { AppState } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

const LOCK_AFTER_MS = 5 * MINUTE_MS;

const lock = proxy({ isLocked: true });

export function unlock(): void {
  lock.isLocked = false;
}

export function useIsLocked(): boolean {
  return useSnapshot(lock).isLocked;
}

/** Locks on coming back after five minutes away, until the returned function is called. */
export function lockAfterAbsence(): () => void {
  let leftAtMs: number | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAtMs ??= Date.now();
    if (state !== 'active' || leftAtMs === undefined) return;
    const awayMs = Date.now() - leftAtMs;
    leftAtMs = undefined;
    // Turning the phone's clock back must not keep the app open.
    if (awayMs >= LOCK_AFTER_MS || awayMs < 0) lock.isLocked = true;
  });
  return () => subscription.remove();
}
