import websocket, { type WebSocket } from '@fastify/websocket';
import {
  LIVE_BEAT_MS,
  LIVE_PATH,
  LIVE_UNAUTHENTICATED,
  type LiveEvent,
  type LiveGreeting,
  Refusal,
} from '@naira/contract';
import type { FastifyInstance } from 'fastify';
import { ALL_TOPICS, EVERYONE, type Live } from '../live.ts';
import type { Gate, Listener } from './gate.ts';
import { socketCrowd } from './socket-crowd.ts';

/** Publish this topic to an audience when one of its sign-ins ends, to close that sign-in's sockets. */
export const SIGN_INS_TOPIC = 'sign-ins';

const LARGEST_MESSAGE_BYTES = 4096;
const MOST_SOCKETS_OF_ONE_PERSON = 20;
const MOST_SOCKETS_NOT_ADMITTED = 1000;
const GREETING_WAIT_MS = 10_000;
const COALESCE_MS = 100;
const TRY_AGAIN_LATER = 1013;
const POLICY_VIOLATION = 1008;

export async function serveLiveSocket(server: FastifyInstance, live: Live, gate: Gate): Promise<void> {
  await server.register(websocket, { options: { maxPayload: LARGEST_MESSAGE_BYTES } });
  const waiting = socketCrowd(MOST_SOCKETS_NOT_ADMITTED);
  const admitted = socketCrowd(MOST_SOCKETS_OF_ONE_PERSON);

  server.get(LIVE_PATH, { websocket: true }, (socket) => {
    const stopWaiting = waiting.join('', socket);
    const impatience = setTimeout(() => socket.close(LIVE_UNAUTHENTICATED), GREETING_WAIT_MS);
    socket.once('close', () => clearTimeout(impatience));
    socket.once('message', (message: Buffer) => {
      clearTimeout(impatience);
      socket.on('message', () => socket.close(POLICY_VIOLATION, 'Only a greeting is expected'));
      const admit = (): Promise<Listener | undefined> =>
        gate.admitListener(tokenIn(message)).catch((error: unknown) => {
          socket.close(error instanceof Refusal ? LIVE_UNAUTHENTICATED : TRY_AGAIN_LATER);
          return undefined;
        });
      void admit().then((listener) => {
        if (!listener || socket.readyState !== socket.OPEN) return;
        stopWaiting();
        admitted.join(listener.personId, socket);
        relay(socket, live, listener.audience, admit);
      });
    });
  });
}

function tokenIn(message: Buffer): string {
  try {
    return String((JSON.parse(message.toString()) as LiveGreeting).accessToken);
  } catch {
    return '';
  }
}

function relay(socket: WebSocket, live: Live, audience: string, admitAgain: () => Promise<unknown>): void {
  const send = (event: LiveEvent): void => socket.send(JSON.stringify(event));
  const sendChanged = coalesced((topics) => send({ type: 'changed', topics }));
  function onTopics(topics: readonly string[]): void {
    if (topics.includes(SIGN_INS_TOPIC) || topics.includes(ALL_TOPICS)) void admitAgain();
    if (topics.includes(ALL_TOPICS)) send({ type: 'ready' });
    else sendChanged(topics);
  }

  const unsubscribes = [live.subscribe(audience, onTopics), live.subscribe(EVERYONE, onTopics)];
  const beat = setInterval(send, LIVE_BEAT_MS, { type: 'beat' });
  socket.once('close', () => {
    clearInterval(beat);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  });
  send({ type: 'ready' });
}

/** Sends the first change at once, and merges any that follow closely, so that a burst costs few reads. */
function coalesced(send: (topics: string[]) => void): (topics: readonly string[]) => void {
  const waiting = new Set<string>();
  let isResting = false;

  function sendWaiting(): void {
    isResting = waiting.size > 0;
    if (!isResting) return;
    send([...waiting]);
    waiting.clear();
    setTimeout(sendWaiting, COALESCE_MS).unref();
  }

  return (topics) => {
    topics.forEach((topic) => waiting.add(topic));
    if (!isResting) sendWaiting();
  };
}
