import { DAY_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { withBooks } from '../../ledger/locking.ts';
import { startTestPlan } from '../../testing/test-plan.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { maturePlans } from './maturity.ts';

const server = useTestServer();

async function saverDueTomorrow() {
  const saver = await server.customer({ balanceKobo: naira(200_000) });
  for (const kind of ['locked', 'target'] as const)
    await (await startTestPlan(saver, 1, { kind })).topUp(naira(100_000));
  return saver;
}

test('runs that overlap, as on several nodes, pay each plan once', async () => {
  const savers = await Promise.all(Array.from({ length: 12 }, saverDueTomorrow));
  await server.context.clock.advance(DAY_MS);
  await Promise.all(Array.from({ length: 4 }, () => maturePlans.run(server.context)));
  await server.advance(0);

  for (const saver of savers) expect(await saver.balance()).toBe(naira(200_000) + 2 * 2_739);
});

test('a busy wallet holds up nobody else, and is paid once it is free', async () => {
  const [busy, free] = [await saverDueTomorrow(), await saverDueTomorrow()];
  await server.context.clock.advance(DAY_MS);
  await withBooks(server.context, [busy.id], () => maturePlans.run(server.context));
  expect([await busy.balance(), await free.balance()]).toEqual([0, 20_005_478]);

  await server.advance(0);
  expect(await busy.balance()).toBe(20_005_478);
});
