import { SECOND_MS } from '@naira/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { say } from '../../device/speech';
import { serverNow, useIsOnline } from '../../state';
import { announcement } from './announcement';
import { takeNewCredits } from './credits';

/** Live events bring a credit at once. Asking as well covers a socket that has died silently. */
const ASK_EVERY_MS = 15 * SECOND_MS;
const LONGEST_SILENCE_MS = ASK_EVERY_MS + 10 * SECOND_MS;

export type Listening = 'connecting' | 'listening' | 'disconnected';

async function announceNewCredits(): Promise<null> {
  for (const credit of await takeNewCredits()) say(announcement(credit, serverNow()));
  return null;
}

/** Announces credits for as long as it is mounted. It claims to be listening only while the server answers. */
export function useListening(): Listening {
  const isOnline = useIsOnline();
  const { dataUpdatedAt: heardAtMs, isError } = useQuery({
    queryKey: ['transactions', 'counter'],
    queryFn: announceNewCredits,
    refetchInterval: ASK_EVERY_MS,
    refetchIntervalInBackground: true,
    staleTime: 0,
    gcTime: 0,
  });
  const [silentSinceMs, setSilentSinceMs] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSilentSinceMs(heardAtMs), LONGEST_SILENCE_MS);
    return () => clearTimeout(timer);
  }, [heardAtMs]);

  if (!isOnline || isError || silentSinceMs === heardAtMs) return 'disconnected';
  return heardAtMs === 0 ? 'connecting' : 'listening';
}
