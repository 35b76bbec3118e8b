import { type ClientOptions, Refusal, connectLive, createClient } from '@naira/contract/client';
import { QueryClient } from '@tanstack/react-query';
import { keepToken, readToken } from './session.ts';

const MOST_RETRIES = 2;
let serverLeadMs = 0;

const connection: ClientOptions = {
  baseUrl: location.origin,
  accessToken: readToken,
  renewSignIn(refusedToken) {
    if (readToken() === refusedToken) keepToken(undefined);
    return Promise.resolve(false);
  },
  onServerTime: (now) => void (serverLeadMs = now.getTime() - Date.now()),
};

export const api = createClient(connection);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => !(error instanceof Refusal) && failures < MOST_RETRIES,
    },
    // A decision must never wait unseen for the network to return.
    mutations: { networkMode: 'always' },
  },
});

/** Follows the sandbox clock. */
export function serverNow(): Date {
  return new Date(Date.now() + serverLeadMs);
}

/** Reads again all that is on screen, or only the given topics. Files have no topic, so they are read once. */
export function refresh(topics?: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => typeof meta?.topic === 'string' && (topics?.includes(meta.topic) ?? true),
  });
}

export function followLiveEvents(): () => void {
  return connectLive({
    ...connection,
    onConnected: () => void refresh(),
    onChanged: (topics) => void refresh(topics),
  });
}

/** The body of an upload. */
export function formOf(file: File | null): FormData {
  const form = new FormData();
  if (file) form.set('file', file);
  return form;
}
