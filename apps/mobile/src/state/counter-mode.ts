import { useSnapshot } from 'valtio';
import { storedState } from './stored-state';

/** Stored, so that restarting the app is no way out of it. */
export const counterMode = storedState('counter-mode', () => ({ isOn: false }));

export function useIsCounterMode(): boolean {
  return useSnapshot(counterMode).isOn;
}
