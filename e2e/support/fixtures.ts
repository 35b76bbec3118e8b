import { test as base } from '@playwright/test';
import { createScratchDatabase } from '../../apps/server/src/testing/scratch-database.ts';
import { type ServerProcess, startServerProcess } from '../../apps/server/src/testing/server-process.ts';

export { expect } from '@playwright/test';

/** Each worker has the built server to itself. Its tests run in turn, so one may move the clock. */
export const test = base.extend<object, { server: ServerProcess; serverFlags: string[] }>({
  serverFlags: [[], { scope: 'worker', option: true }],
  server: [
    async ({ serverFlags: flags }, use) => {
      const postgres = process.env.TEST_DATABASE_URL;
      const database = postgres ? await createScratchDatabase(postgres) : undefined;
      const server = await startServerProcess({ flags, env: { DATABASE_URL: database?.url } });
      await use(server);
      await server.stop();
      await database?.drop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
});
