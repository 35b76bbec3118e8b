import { tmpdir } from 'node:os';
import type { Access, RouteName } from '@naira/contract';
import { DAY_MS } from '@naira/rules';
import { sql } from 'kysely';
import { afterAll, beforeAll } from 'vitest';
import { DEMO_PIN, type Person } from '../../demo/cast.ts';
import { playDemo } from '../../demo/play-demo.ts';
import { startOnDevice } from '../../identity/devices.ts';
import { allOrNothing } from '../../platform/database/all-or-nothing.ts';
import { readSettings } from '../../platform/settings.ts';
import { transact } from '../../platform/work.ts';
import { TEST_SECRETS, type TestCustomer, asTestCustomer } from '../sandbox-driver.ts';
import { newDevice } from '../sign-up.ts';
import { createTestDatabase, testLog } from '../test-database.ts';
import { type TestServer, startTestServer } from '../test-server.ts';
import { type Answer, type Probe, sendProbe } from './probe.ts';

/** The demo, on a server whose every change can be undone. */
export interface DemoWorld extends TestServer {
  owner: TestCustomer;
  /** Another of the demo's customers, who is nothing to the owner. */
  neighbour: TestCustomer;
  /** The least that a route with this access lets in. Customer routes are called as the owner. */
  tokenFor(access: Access): string | undefined;
  undoing<Result>(act: () => Promise<Result>): Promise<Result>;
  /** Sends one request and undoes it. */
  probe(name: RouteName, probe: Probe): Promise<Answer>;
}

const ENDS_AT = '2027-01-06T12:00:00Z';

export function useDemoWorld(): DemoWorld {
  const world = {} as DemoWorld;
  let finish = (): Promise<unknown> => Promise.resolve();

  beforeAll(async () => {
    const database = await createTestDatabase();
    const settings = readSettings(TEST_SECRETS, tmpdir());
    const log = testLog.child({}, { level: 'silent' });
    const cast = await playDemo({ settings, log, database }, new Date(ENDS_AT));
    await new Promise<void>((onReady, onFailed) => {
      const held = allOrNothing(database, async (draft) => {
        const server = await startTestServer(draft, { startsAt: ENDS_AT });
        Object.assign(world, await describeWorld(server, cast.adaeze, cast.emeka));
        await new Promise<void>((release) => {
          finish = () =>
            server
              .stop()
              .then(release)
              .then(() => held)
              .then(() => database.close());
          onReady();
        });
      }).catch(onFailed);
    });
  }, 300_000);
  afterAll(() => finish());
  return world;
}

async function describeWorld(server: TestServer, owner: Person, neighbour: Person): Promise<DemoWorld> {
  const { context } = server;
  async function signIn({ id, phone, accountNumber }: Person): Promise<TestCustomer> {
    const tokens = await transact(context, (work) => startOnDevice(work, id, newDevice(), DAY_MS));
    const made = { ...tokens, id, phone, accountNumber, pin: DEMO_PIN };
    return asTestCustomer(made, server.clientFor(tokens.accessToken));
  }
  async function undoing<Result>(act: () => Promise<Result>): Promise<Result> {
    await sql`savepoint probe`.execute(context.db);
    try {
      return await act();
    } finally {
      await sql`rollback to savepoint probe; release savepoint probe`.execute(context.db);
    }
  }

  const customers = { owner: await signIn(owner), neighbour: await signIn(neighbour) };
  const { accessToken: admin } = await server.staff('admin');
  const tokens: Partial<Record<Access, string>> = {
    customer: customers.owner.accessToken,
    support: (await server.staff('support')).accessToken,
    operations: (await server.staff('operations')).accessToken,
    admin,
    sandbox: admin,
  };
  return {
    ...server,
    ...customers,
    tokenFor: (access) => tokens[access],
    undoing,
    probe: (name, probe) => undoing(() => sendProbe(server.url, name, probe)),
  };
}
