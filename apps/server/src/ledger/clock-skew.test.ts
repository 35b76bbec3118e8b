import { DAY_MS, later, naira } from '@naira/rules';
import { expect, test, vi } from 'vitest';
import { useTestServer } from '../testing/test-server.ts';

const server = useTestServer();

test("a node whose clock is still in yesterday neither resets today's allowance nor blocks a refund", async () => {
  const ada = await server.customer({ balanceKobo: naira(10_000) });
  const pending = await ada.transfer({ accountNumber: '1000000004' });
  const { clock } = server.context;
  vi.spyOn(clock, 'now').mockReturnValue(later(clock.now(), -DAY_MS));
  await ada.transfer({ amountKobo: naira(100) });
  vi.restoreAllMocks();
  expect((await ada.api('GET /v1/wallet')).sentTodayKobo).toBe(naira(3100));

  await server.webhook({ reference: pending.providerReference, status: 'FAILED' });
  expect(await ada.api('GET /v1/wallet')).toMatchObject({
    balanceKobo: naira(9890),
    sentTodayKobo: naira(100),
  });
});
