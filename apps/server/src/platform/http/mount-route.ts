import { Id, ROUTES, type RouteSpec, Text, topicOf } from '@naira/contract';
import type { FastifyInstance, FastifyReply, FastifySchema } from 'fastify';
import Type from 'typebox';
import { busy } from '../busy.ts';
import type { Context } from '../context.ts';
import { RefusalBody } from './errors.ts';
import type { Caller, Gate } from './gate.ts';
import type { FileReply, Route, UploadedFile } from './route.ts';
import { withUpload } from './upload.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
    rawBody: Buffer | undefined;
  }
}

const NO_BODY = Buffer.alloc(0);

export function mountRoute(server: FastifyInstance, context: Context, gate: Gate, route: Route): void {
  const spec: RouteSpec = ROUTES[route.name];
  const [method = '', url = ''] = route.name.split(' ');
  const options = { trustToken: route.confirmsSignInItself ?? false };

  server.route({
    method,
    url,
    schema: schemaFor(route, spec, url),
    // A provider's burst of credits must never be turned away.
    config: spec.access === 'webhook' ? { rateLimit: false } : {},
    async onRequest(request, reply) {
      if (spec.access !== 'webhook' && context.isBackedUp()) throw busy();
      if (spec.isUnlisted) reply.header('x-robots-tag', 'noindex, nofollow');
      request.caller = await gate.admit(spec.access, request.headers, options);
    },
    async handler(request, reply) {
      const handle = (file?: UploadedFile): unknown =>
        route.handle(context, {
          params: lowerCaseIds(request.params as Record<string, string>),
          query: request.query,
          body: request.body,
          headers: request.headers,
          address: request.ip,
          rawBody: request.rawBody ?? NO_BODY,
          file,
          ...request.caller,
        } as never);
      const result = await (spec.upload ? withUpload(request, spec.upload.maxBytes, handle) : handle());
      return answersWithFile(spec) ? sendFile(reply, result as FileReply) : result;
    },
  });
}

export function answersWithFile(spec: RouteSpec): spec is RouteSpec & { response: { files: string[] } } {
  return 'files' in spec.response;
}

function isIdParam(name: string): boolean {
  return name === 'id' || name.endsWith('Id');
}

/** PostgreSQL ignores the case of a UUID, and a comparison in code would not. */
function lowerCaseIds(params: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, isIdParam(name) ? value.toLowerCase() : value]),
  );
}

function sendFile(
  reply: FastifyReply,
  { contentType, body, fileName, status = 200 }: FileReply,
): FastifyReply {
  const disposition = fileName ? `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"` : 'inline';
  return reply.code(status).type(contentType).header('content-disposition', disposition).send(body);
}

function schemaFor(route: Route, spec: RouteSpec, url: string): FastifySchema {
  const paramNames = url.match(/(?<=:)\w+/g) ?? [];
  const params = Object.fromEntries(paramNames.map((name) => [name, isIdParam(name) ? Id : Text(100)]));
  const binary = { schema: { type: 'string', format: 'binary' } };
  const success = answersWithFile(spec)
    ? { content: Object.fromEntries(spec.response.files.map((type) => [type, binary])) }
    : spec.response;

  return {
    summary: spec.summary,
    description: `Access: ${spec.access}.`,
    tags: [topicOf(route.name)],
    security:
      spec.access === 'public' || spec.access === 'webhook'
        ? []
        : [{ signIn: [] }, ...(spec.access === 'sandbox' ? [{ sandboxKey: [] }] : [])],
    ...(paramNames.length > 0 && { params: Type.Object(params) }),
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    ...(spec.upload && { consumes: ['multipart/form-data'] }),
    response: { 200: success, '4xx': RefusalBody },
  };
}
