import { SECOND_MS } from '@naira/rules';
import { type ReactNode, useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { useIsOnline } from '../../state';
import { isWaiting, outgoing, sendQueue } from './queue';

const RETRY_MS = 5 * SECOND_MS;

/** Keeps trying while anything is unacknowledged, whichever screen is open. */
export function SendQueued(): ReactNode {
  const isOnline = useIsOnline();
  const waiting = useSnapshot(outgoing).queue.filter(isWaiting).length;
  useEffect(() => {
    if (!isOnline || waiting === 0) return;
    void sendQueue();
    const retry = setInterval(() => void sendQueue(), RETRY_MS);
    return () => clearInterval(retry);
  }, [isOnline, waiting]);
  return null;
}
