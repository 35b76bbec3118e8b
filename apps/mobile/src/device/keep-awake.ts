import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'naira-wallet';

/** Keeps the screen on until the returned function is called, where the device allows it. */
export function keepAwake(): () => void {
  const hold = (): void => void activateKeepAwakeAsync(TAG).catch(() => undefined);
  hold();
  // A browser lets go whenever its tab is hidden.
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && hold());
  return () => {
    subscription.remove();
    deactivateKeepAwake(TAG).catch(() => undefined);
  };
}
