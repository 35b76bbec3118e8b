export const LIVE_PATH = '/v1/live';

/** The socket's first message. A token in the address would end up in logs. */
export interface LiveGreeting {
  accessToken: string;
}

/**
 * Events carry no data, only the topics to read again, so they can be merged, repeated or missed safely.
 * A route's topic is the first segment of its path after the version: `wallet` for `/v1/wallet`.
 */
export type LiveEvent = { type: 'ready' } | { type: 'beat' } | { type: 'changed'; topics: string[] };

/** The server sends a beat this often, so that silence shows a dead connection. */
export const LIVE_BEAT_MS = 20_000;

/** The close code for a sign-in that is missing, expired or revoked. */
export const LIVE_UNAUTHENTICATED = 4401;

export function topicOf(routeName: string): string {
  return /\/(?:v1\/)([^/]+)/.exec(routeName)?.[1] ?? 'sandbox';
}
