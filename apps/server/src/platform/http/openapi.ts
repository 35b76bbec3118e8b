import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';

const UPLOAD_BODY = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

export async function serveOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Naira Wallet', version: '1' },
      components: {
        securitySchemes: {
          signIn: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          sandboxKey: { type: 'apiKey', in: 'header', name: 'x-sandbox-key' },
        },
      },
    },
    hideUntagged: true,
    // An upload is read as a stream, so its body is described here and not validated.
    transform: ({ schema, url }) => ({
      url,
      schema: schema?.consumes ? { ...schema, body: UPLOAD_BODY } : schema,
    }),
  });
  server.get('/openapi.json', () => server.swagger());
}
