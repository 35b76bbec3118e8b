import { tmpdir } from 'node:os';
import { Refusal } from '@naira/contract';
import type { Config } from '@naira/rules';
import { afterAll, beforeAll, expect } from 'vitest';
import { type App, type AppOptions, createApp } from '../app.ts';
import { auditBooks } from '../ledger/audit.ts';
import { saveConfig } from '../platform/save-config.ts';
import { type Environment, readSettings } from '../platform/settings.ts';
import { transact } from '../platform/work.ts';
import { LIVE_SETTINGS } from './live-settings.ts';
import { type SandboxDriver, TEST_SECRETS, driveSandbox } from './sandbox-driver.ts';
import { type TestDatabase, createTestDatabase, testLog } from './test-database.ts';

export interface TestServer extends SandboxDriver, App {
  database: TestDatabase;
  changeConfig(change: (config: Config) => void): Promise<void>;
}

export interface TestServerOptions
  extends Pick<AppOptions, 'adaptProviders' | 'publicDir'>, Partial<Pick<AppOptions, 'log'>> {
  env?: Environment;
  /** Where the clock starts, so that no test depends on the real date. */
  startsAt?: string;
  /** Time that has passed besides. It stands in for the sandbox clock, which a live database refuses. */
  skippedMs?: () => number;
}

/** Nine in the morning in Lagos. */
const USUAL_START = '2027-01-06T08:00:00Z';

/** A real server on a loopback port. Due work runs only when a test moves the clock, even by zero. */
export async function startTestServer(
  database: TestDatabase,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const shiftMs = Date.parse(options.startsAt ?? USUAL_START) - performance.timeOrigin;
  // A test server is handed its database open, so live mode can be tried on PGlite too.
  const live = options.env?.WALLET_MODE === 'live' && {
    ...LIVE_SETTINGS,
    DATABASE_URL: database.url ?? 'open',
  };
  const app = await createApp({
    ...options,
    settings: readSettings(
      { ...TEST_SECRETS, DATABASE_URL: database.url, ...live, ...options.env },
      tmpdir(),
    ),
    log: options.log ?? testLog,
    database,
    realNowMs: () => Math.round(Date.now() + shiftMs + (options.skippedMs?.() ?? 0)),
  });
  const url = await app.server.listen({ port: 0, host: '127.0.0.1' });
  return {
    ...app,
    ...driveSandbox(url),
    database,
    changeConfig(change) {
      const config = structuredClone(app.context.config.current());
      change(config);
      return transact(app.context, (work) => saveConfig(work, { config, reason: 'Test', changedBy: null }));
    },
  };
}

/** One server and database for the enclosing file or `describe`. The books must audit when it ends. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(
    async () => void Object.assign(server, await startTestServer(await createTestDatabase(), options)),
  );
  afterAll(async () => {
    await server.stop();
    const problems = await auditBooks(server.context.db, server.context.features);
    await server.database.close();
    expect(problems).toEqual([]);
  });
  return server;
}

/** The refusal that a request gets, flattened as it is on the wire. It fails if the request succeeds. */
export async function refusalOf(
  request: Promise<unknown>,
): Promise<Pick<Refusal, 'code' | 'message'> & Refusal['details']> {
  const outcome = await request.catch((error: unknown) => error);
  if (!(outcome instanceof Refusal)) throw new Error('Expected a refusal', { cause: outcome });
  return { code: outcome.code, message: outcome.message, ...outcome.details };
}
