import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Longer than a payment's wait for its wallet and then for its provider. */
const LONGEST_DRAIN_MS = 20_000;
const POLL_MS = 50;

/** On close, requests in hand are answered. Node would then wait on every idle or silent connection, so those are cut. */
export function closeGracefully(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let unanswered = 0;
  const countAnswer = (): void => void unanswered--;

  server.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  server.server.on('request', (_request, response) => {
    unanswered++;
    response.on('close', countAnswer);
  });

  server.addHook('preClose', (done) => {
    const deadline = performance.now() + LONGEST_DRAIN_MS;
    const poll = setInterval(() => {
      if (unanswered > 0 && performance.now() < deadline) return;
      clearInterval(poll);
      sockets.forEach((socket) => socket.destroy());
    }, POLL_MS).unref();
    done();
  });
}
