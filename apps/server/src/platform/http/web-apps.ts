import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { Refusal } from '@naira/contract';
import type { FastifyInstance } from 'fastify';

const API_PATH = /^\/(v1|ops|sandbox|webhooks)\//;
const CONSOLE_PATH = /^\/console([/?]|$)/;
/** The bundlers put a hash of the content into every name under these folders. */
const HASHED_ASSET = /[/\\](_expo|assets)[/\\]/;

/** For all that a browser renders. JSON answers go without these headers, which would be most of their bytes. */
export async function protectPages(server: FastifyInstance): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native Web and Mantine both write style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: false,
  });
}

/** The app at `/` and the console at `/console`. Any address of theirs gets their page, which routes it. */
export async function serveWebApps(server: FastifyInstance, publicDir: string | undefined): Promise<void> {
  if (publicDir)
    await server.register(serveStatic, {
      root: publicDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header(
          'cache-control',
          HASHED_ASSET.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });

  server.setNotFoundHandler((request, reply) => {
    const isConsole = CONSOLE_PATH.test(request.url);
    const wantsPage =
      request.method === 'GET' && (isConsole || request.headers.accept?.includes('text/html'));
    if (!publicDir || !wantsPage || API_PATH.test(request.url)) {
      throw new Refusal('not_found', 'There is nothing at this address.');
    }
    return reply.sendFile(isConsole ? 'console/index.html' : 'index.html');
  });
}
