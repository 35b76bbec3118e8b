import { naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const RUNS = 'POST /ops/v1/reconciliation/runs';

test('in the sandbox, a payment settled against its test value is a difference', async () => {
  const [ada, { api }] = [await server.customer({ balanceKobo: naira(10_000) }), await server.staff()];
  await ada.transfer();
  await ada.transfer({ accountNumber: '1000000001' });
  const stuck = await ada.transfer({ accountNumber: '1000000004' });
  const reconcile = async () => {
    await api(RUNS, { body: { day: '2027-01-06' } });
    await server.advance(0);
    return (await api('GET /ops/v1/reconciliation/runs')).items;
  };
  expect(await reconcile()).toMatchObject([
    { provider: 'Sandbox', status: 'clean', matched: 3, pending: 1, feesKobo: 806 },
  ]);
  expect(await api('GET /ops/v1/reconciliation/float')).toMatchObject({
    balances: [{ balanceKobo: naira(5_007_000) - 806 }],
    owed: { walletsKobo: naira(3980), pendingKobo: naira(3000) },
  });

  await server.webhook({ reference: stuck.providerReference });
  expect(await reconcile()).toMatchObject([{ status: 'differs', differences: 1, feesKobo: 806 }]);
});

test('support staff and days to come are refused', async () => {
  const [support, operations] = [await server.staff('support'), await server.staff()];
  expect((await refusalOf(support.api(RUNS, { body: { day: '2027-01-06' } }))).code).toBe('forbidden');
  expect((await refusalOf(operations.api(RUNS, { body: { day: '2027-01-07' } }))).field).toBe('day');
});
