import { Refusal } from '@naira/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { TransportSettings } from '../transport-settings.ts';

const A_YEAR_OF_HTTPS = 'max-age=31536000; includeSubDomains';
/** A load balancer or a container runtime asks these directly. */
const PROBES = ['/health', '/ready'];

/** Serves only what came over TLS, to this node or to a declared proxy. */
export function requireTls(server: FastifyInstance, { tls, isProxy }: TransportSettings): void {
  function cameOverTls({ socket, headers }: FastifyRequest): boolean {
    if (isProxy?.(socket.remoteAddress ?? '')) return headers['x-forwarded-proto'] !== 'http';
    return tls !== undefined;
  }

  server.addHook('onRequest', (request, _reply, done) => {
    if (cameOverTls(request) || PROBES.includes(request.url)) done();
    else done(new Refusal('forbidden', 'Use HTTPS, directly or through a proxy in TRUSTED_PROXIES.'));
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('strict-transport-security', A_YEAR_OF_HTTPS);
    done();
  });
}
