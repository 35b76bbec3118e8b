import assert from 'node:assert/strict';
import { MINUTE_MS } from '@naira/rules';
import { pino } from 'pino';
import { openPostgres } from '../../apps/server/src/platform/database/postgres.ts';
import type { Db } from '../../apps/server/src/platform/database/tables.ts';
import { type Load, OPENING_KOBO } from './clients.ts';
import type { Cluster } from './cluster.ts';

/** Long enough for any lease that a killed node held to end. */
const SETTLING_MS = 3 * MINUTE_MS;

export async function checkOutcome(cluster: Cluster, load: Load): Promise<void> {
  // Each node waits only for the re-queries that it took itself.
  await cluster.anyNode().advance(SETTLING_MS);
  for (const node of cluster.nodes) await node.advance(0);

  const database = await openPostgres(cluster.databaseUrl, pino({ level: 'error' }));
  await checkPayments(database.db, load).finally(() => database.close());
  await checkBalances(cluster, load);
  const { api } = await cluster.anyNode().staff('admin');
  assert.deepEqual(await api('GET /ops/v1/ledger/audit'), { ok: true, problems: [] });
}

async function checkPayments(db: Db, { customers, payments }: Load): Promise<void> {
  const rows = await db
    .selectFrom('transactions')
    .select(['id', 'reference', 'providerReference', 'status'])
    .execute();
  const stored = new Map(rows.map((row) => [row.reference ?? row.providerReference, row]));
  let expectedRows = customers.length;

  for (const { reference, answer, succeeds, changes } of payments) {
    const row = stored.get(reference);
    assert(row && row.id === (answer ?? row).id, `${reference} was acknowledged and then lost`);
    assert.notEqual(row.status, 'pending', `${reference} is still pending`);
    assert.equal(row.status === 'successful', succeeds, `${reference} ended as ${row.status}`);
    if (answer && answer.status !== 'pending')
      assert.equal(row.status, answer.status, `${reference} changed its result`);
    expectedRows += changes.length;
  }
  assert.equal(rows.length, expectedRows, 'There are more transactions than payments');
}

async function checkBalances(cluster: Cluster, { customers, payments }: Load): Promise<void> {
  const changes = payments.filter(({ succeeds }) => succeeds).flatMap((payment) => payment.changes);
  for (const { id, accessToken } of customers) {
    const expectedKobo = changes.reduce<number>(
      (total, [userId, kobo]) => (userId === id ? total + kobo : total),
      OPENING_KOBO,
    );
    const { balanceKobo } = await cluster.anyNode().clientFor(accessToken)('GET /v1/wallet');
    assert.equal(
      balanceKobo,
      expectedKobo,
      `${id} holds ${balanceKobo} kobo and should hold ${expectedKobo}`,
    );
  }
}
