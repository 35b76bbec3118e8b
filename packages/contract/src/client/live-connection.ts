import {
  LIVE_BEAT_MS,
  LIVE_PATH,
  LIVE_UNAUTHENTICATED,
  type LiveEvent,
  type LiveGreeting,
} from '../live-events.ts';
import type { ClientOptions } from './client.ts';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const LONGEST_SILENCE_MS = 2.5 * LIVE_BEAT_MS;

export interface LiveOptions extends Pick<ClientOptions, 'baseUrl' | 'accessToken' | 'renewSignIn'> {
  /** Events may have been missed while the socket was down, so read everything again. */
  onConnected: () => void;
  onChanged: (topics: string[]) => void;
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function connectLive(options: LiveOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  function hangUp(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect(): void {
    hangUp();
    timer = setTimeout(connect, retryMs * (0.5 + Math.random()));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function expectTraffic(): void {
    clearTimeout(timer);
    timer = setTimeout(reconnect, LONGEST_SILENCE_MS);
  }

  function connect(): void {
    const greeting: LiveGreeting = { accessToken: options.accessToken?.() ?? '' };
    socket = new WebSocket(options.baseUrl.replace(/^http/, 'ws') + LIVE_PATH);
    expectTraffic();
    socket.onopen = (): void => socket?.send(JSON.stringify(greeting));
    socket.onmessage = ({ data }): void => {
      const event = JSON.parse(String(data)) as LiveEvent;
      expectTraffic();
      if (event.type === 'changed') options.onChanged(event.topics);
      if (event.type === 'ready') {
        retryMs = FIRST_RETRY_MS;
        options.onConnected();
      }
    };
    socket.onclose = ({ code }): void => {
      reconnect();
      // If renewal cannot reach the server either, the next attempt asks again.
      if (code === LIVE_UNAUTHENTICATED) options.renewSignIn?.(greeting.accessToken).catch(() => false);
    };
  }

  connect();
  return hangUp;
}
