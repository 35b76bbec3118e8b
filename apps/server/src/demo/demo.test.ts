import { tmpdir } from 'node:os';
import { naira } from '@naira/rules';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { auditBooks } from '../ledger/audit.ts';
import { allOrNothing } from '../platform/database/all-or-nothing.ts';
import { readSettings } from '../platform/settings.ts';
import { TEST_SECRETS } from '../testing/sandbox-driver.ts';
import { signIn } from '../testing/sign-up.ts';
import { type TestDatabase, createTestDatabase, testLog } from '../testing/test-database.ts';
import { type TestServer, startTestServer } from '../testing/test-server.ts';
import { DEMO_PASSWORD, PEOPLE } from './cast.ts';
import { makeDemo } from './demo.ts';

const settings = readSettings(TEST_SECRETS, tmpdir());
const optionsFor = (database: TestDatabase) => ({ settings, log: testLog, database });

let server: TestServer;
beforeAll(async () => {
  const database = await createTestDatabase();
  await makeDemo(optionsFor(database));
  server = await startTestServer(database, { startsAt: new Date(performance.timeOrigin).toISOString() });
}, 180_000);
afterAll(() => server.stop().then(() => server.database.close()));

async function emptyServer() {
  const empty = await startTestServer(await createTestDatabase());
  onTestFinished(() => empty.stop().then(() => empty.database.close()));
  return empty;
}

test('the shop owner signs in to months of history, on sound books', async () => {
  const api = await signIn(server, PEOPLE.adaeze.phone, DEMO_PASSWORD);
  for (const status of ['pending', 'reversed'] as const)
    expect((await api('GET /v1/transactions', { query: { status } })).items).toHaveLength(1);
  const types = ['vault_out', 'loan_repay', 'commission', 'pos_settlement'] as const;
  for (const type of types)
    expect((await api('GET /v1/transactions', { query: { type } })).items, type).not.toEqual([]);
  const bills = await api('GET /v1/transactions', { query: { type: 'bill', limit: 100 } });
  expect(new Set(bills.items.map(({ category }) => category)).size).toBe(6);

  expect((await api('GET /v1/loans')).items).toMatchObject([{ status: 'disbursed' }]);
  expect((await api('GET /v1/guarantor-requests')).items).toMatchObject([{ status: 'pending' }]);
  expect(await auditBooks(server.context.db, server.context.features)).toEqual([]);
});

test('every staff queue has work in it', async () => {
  const { items } = await (await server.staff('admin')).api('GET /ops/v1/queues');
  expect(items.length).toBeGreaterThan(0);
  expect(items.filter(({ count }) => count === 0)).toEqual([]);
});

test('it is made once', async () => {
  const customers = () => server.context.db.selectFrom('users').select('id').orderBy('id').execute();
  const before = await customers();
  await makeDemo(optionsFor(server.database));
  expect(await customers()).toEqual(before);
});

test('it refuses live mode, and a database with other customers', async () => {
  const used = await emptyServer();
  await used.customer();
  await expect(makeDemo(optionsFor(used.database))).rejects.toThrow('already has customers');
  await expect(
    makeDemo({ ...optionsFor(used.database), settings: { ...settings, mode: 'live' } }),
  ).rejects.toThrow('not for live mode');
});

test('work that is interrupted leaves nothing behind', async () => {
  const { database } = await emptyServer();
  const interrupted = allOrNothing(database, async (draft) => {
    const inner = await startTestServer(draft);
    await inner.customer({ balanceKobo: naira(5000) });
    await inner.stop();
    throw new Error('Interrupted');
  });
  await expect(interrupted).rejects.toThrow('Interrupted');
  expect(await database.db.selectFrom('users').select('id').execute()).toEqual([]);
});
