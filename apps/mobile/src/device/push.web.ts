import type { PushPermission } from './push-types';

// Expo's push service does not reach browsers.

export function pushPermission(): Promise<PushPermission> {
  return Promise.resolve('unavailable');
}

export const askToPush = pushPermission;

export function pushToken(): Promise<string> {
  return Promise.reject(new Error('A browser has no push token'));
}

export function onPushTap(): () => void {
  return () => undefined;
}
