import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { ROUTES } from '@naira/contract';
import { SERVER_TIME_HEADER } from '@naira/contract/client';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context.ts';
import { BODY_LIMIT_BYTES, sendError } from './errors.ts';
import type { Gate } from './gate.ts';
import { closeGracefully } from './graceful-close.ts';
import { serveLiveSocket } from './live-socket.ts';
import { answersWithFile, mountRoute } from './mount-route.ts';
import { serveOpenApi } from './openapi.ts';
import { servePasskeyAssociations } from './passkey-associations.ts';
import { limitRates } from './rate-limit.ts';
import { serveReadiness } from './readiness.ts';
import { requireTls } from './require-tls.ts';
import { compileValidator } from './validation.ts';
import { protectPages, serveWebApps } from './web-apps.ts';

const REQUEST_TIMEOUT_MS = 180_000;

export async function createHttpServer(
  context: Context,
  gate: Gate,
  publicDir?: string,
): Promise<FastifyInstance> {
  const { settings } = context;
  const loggerInstance: FastifyBaseLogger = context.log;
  const server = Fastify({
    https: settings.transport.tls ?? null,
    trustProxy: settings.transport.isProxy ?? false,
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error, request, reply) => void sendError(error, request, reply),
  });
  server.decorateRequest('caller');
  server.decorateRequest('rawBody');
  server.setValidatorCompiler(compileValidator);
  server.setErrorHandler(sendError);
  parseJsonKeepingBytes(server);
  stampAndLogReplies(server, context);
  closeGracefully(server);

  if (settings.webOrigins.length > 0) {
    await server.register(cors, {
      origin: settings.webOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, 'content-disposition'],
    });
  }
  await server.register(multipart);
  await limitRates(server);
  await serveOpenApi(server);
  await serveLiveSocket(server, context.live, gate);
  // After the socket's own hooks, which close a refused upgrade.
  if (settings.mode === 'live') requireTls(server, settings.transport);
  serveReadiness(server, context);
  servePasskeyAssociations(server, settings.phones);

  const routes = context.features
    .flatMap((feature) => feature.routes ?? [])
    .filter(({ name }) => settings.mode === 'sandbox' || !name.includes(' /sandbox/'));
  for (const route of routes.filter(({ name }) => !answersWithFile(ROUTES[name]))) {
    mountRoute(server, context, gate, route);
  }
  await server.register(async (pages) => {
    await protectPages(pages);
    await serveWebApps(pages, publicDir);
    for (const route of routes.filter(({ name }) => answersWithFile(ROUTES[name]))) {
      mountRoute(pages, context, gate, route);
    }
  });
  return server;
}

/** A webhook's signature is over the exact bytes sent. */
function parseJsonKeepingBytes(server: FastifyInstance): void {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes: Buffer, done) => {
    request.rawBody = bytes;
    if (bytes.length === 0) done(null, undefined);
    else void parse(request, bytes.toString(), done);
  });
}

function stampAndLogReplies(server: FastifyInstance, { clock }: Context): void {
  server.addHook('onSend', (request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    reply.header(SERVER_TIME_HEADER, clock.now().toISOString()).header('x-request-id', request.id);
    done();
  });
  server.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, since the address itself can hold a search or a receipt code.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'Request');
    done();
  });
}
