import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { change } from '../api';
import { useIsLocked, useIsOnline } from '../state';

const watchFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Moves a read marker to `upToId`, but only while this screen is truly in front of the customer. */
export function useMarkRead(
  route: 'POST /v1/chat/read' | 'POST /v1/notifications/read',
  upToId: string | undefined,
): void {
  const isAppInFront = useSyncExternalStore(watchFocus, () => focusManager.isFocused());
  const [isFocused, isLocked, isOnline] = [useIsFocused(), useIsLocked(), useIsOnline()];
  const isSeen = isAppInFront && isFocused && !isLocked && isOnline;
  useEffect(() => {
    // A failure leaves the badge up, and the next visit tries again.
    if (isSeen && upToId) change(route, { body: { upToId } }).catch(() => undefined);
  }, [route, isSeen, upToId]);
}
