import { DAY_MS, DEFAULT_CONFIG, SECOND_MS, kobo, naira, startOfDay } from '@naira/rules';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { startTestPlan } from '../../testing/test-plan.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const saver = (balanceKobo = 10_000_000) => server.customer({ balanceKobo: kobo(balanceKobo) });
afterEach(() => server.changeConfig((config) => Object.assign(config, DEFAULT_CONFIG)));

test.each([
  [1, 2_739],
  [30, 82_191],
  [365, 1_000_000],
])('₦100,000 locked for %i days pays %i kobo of interest', async (days, interestKobo) => {
  const ada = await saver();
  const plan = await startTestPlan(ada, days, { kind: 'locked' });
  await plan.topUp(10_000_000);
  expect(await plan.read()).toMatchObject({ interestKobo: 0, interestAtEndKobo: interestKobo });

  await server.advance(days * DAY_MS);
  expect(await plan.read()).toMatchObject({ status: 'matured', balanceKobo: 0, interestKobo });
  expect(await ada.balance()).toBe(10_000_000 + interestKobo);
});

test('₦50,000 for 10 days, then ₦100,000 for 20, earns ₦684.93', async () => {
  const ada = await saver();
  const plan = await startTestPlan(ada, 30);
  await plan.topUp(5_000_000);
  await server.advance(10 * DAY_MS);
  await plan.topUp(5_000_000);
  await server.advance(20 * DAY_MS);

  expect(await ada.balance()).toBe(10_068_493);
  const { items } = await ada.api('GET /v1/vault/plans/:id/growth', { params: { id: plan.id } });
  expect(items).toMatchObject([{ day: plan.startDate, balanceKobo: 5_000_000 }, { balanceKobo: 10_000_000 }]);
});

test('an early withdrawal forfeits what was shown, and the rest accrues afresh', async () => {
  const ada = await saver();
  const plan = await startTestPlan(ada, 90);
  await plan.topUp(10_000_000);
  await server.advance(30 * DAY_MS);
  const withdraw = (expectedForfeitKobo: number) =>
    ada.api('POST /v1/vault/plans/:id/withdrawals', {
      params: { id: plan.id },
      body: { ...ada.pay(), amountKobo: kobo(4_000_000), expectedForfeitKobo: kobo(expectedForfeitKobo) },
    });

  expect(await refusalOf(withdraw(79_452))).toMatchObject({ code: 'price_changed' });
  expect(await withdraw(82_191)).toMatchObject({ type: 'vault_out', amountKobo: 4_000_000, feeKobo: 0 });
  expect(await plan.read()).toMatchObject({ interestKobo: 0, forfeitedKobo: 82_191 });

  await server.advance(60 * DAY_MS);
  expect((await plan.read()).paidOutKobo).toBe(6_098_630);
  expect(await ada.balance()).toBe(10_098_630);
});

test('a plan matures at 00:00 in Lagos, in maintenance too, at the rate it started with', async () => {
  const ada = await saver();
  const plan = await startTestPlan(ada, 30, { kind: 'locked' });
  await plan.topUp(10_000_000);
  await server.changeConfig((config) => {
    config.vault.yearlyInterestBps = 100;
    config.maintenance.on = true;
  });

  await server.advance(
    startOfDay(plan.endDate).getTime() - server.context.clock.now().getTime() - 60 * SECOND_MS,
  );
  expect((await plan.read()).status).toBe('active');
  await server.advance(60 * SECOND_MS);
  expect(await ada.balance()).toBe(10_082_191);
  expect((await server.messagesTo(ada.phone))[0]).toContain('Credit: ₦100,821.91 from Shop rent');
  await server.advance(DAY_MS / 3);
});

test('withholding tax is an itemised charge on the interest alone', async () => {
  await server.changeConfig((config) => void (config.levies.withholdingTax.on = true));
  const ada = await saver();
  await (await startTestPlan(ada, 30)).topUp(10_000_000);
  await server.advance(30 * DAY_MS);

  const { items } = await ada.api('GET /v1/transactions', { query: { type: 'vault_out' } });
  expect(items).toMatchObject([
    { amountKobo: 10_082_191, charges: [{ kind: 'withholding_tax', amountKobo: 8_219 }] },
  ]);
  expect(await ada.balance()).toBe(10_073_972);
});

test('an ended plan that is not yet paid out cannot change, forfeit or earn more', async () => {
  const ada = await saver(11_000_000);
  const plan = await startTestPlan(ada, 30);
  await plan.topUp(10_000_000);
  await server.context.clock.advance(45 * DAY_MS);

  const extension = { params: { id: plan.id }, body: { pin: ada.pin, endDate: '2036-01-01' } };
  for (const request of [
    () => plan.topUp(100),
    () => plan.withdraw(100),
    () => ada.api('POST /v1/vault/plans/:id/extension', extension),
  ]) {
    expect(await refusalOf(request())).toMatchObject({ code: 'conflict' });
  }
  expect(await plan.read()).toMatchObject({ status: 'active', interestKobo: 82_191 });
  await server.advance(0);
  expect(await ada.balance()).toBe(11_082_191);
});

test('interest does not depend on how the clock advanced', { timeout: 120_000 }, async () => {
  const step = fc.record({
    changeKobo: fc.integer({ min: -500_000, max: 3_000_000 }),
    days: fc.integer({ min: 1, max: 40 }),
    /** The wait is cut into this many parts; with none, no due work runs during it. */
    ticks: fc.nat(4),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 4 }), fc.nat(400), async (steps, daysLate) => {
      const ada = await saver(naira(200_000));
      const plan = await startTestPlan(
        ada,
        steps.reduce((total, { days }) => total + days, 0),
      );
      let balanceKobo = 0;
      let closingBalances: number[] = [];
      for (const { changeKobo, days, ticks } of steps) {
        if (changeKobo > 0) await plan.topUp(changeKobo);
        else if (changeKobo < 0 && balanceKobo + changeKobo > 0) {
          await plan.withdraw(-changeKobo);
          closingBalances = [];
        }
        if (balanceKobo + changeKobo > 0) balanceKobo += changeKobo;
        closingBalances.push(...Array<number>(days).fill(balanceKobo));
        if (ticks === 0) await server.context.clock.advance(days * DAY_MS);
        for (let tick = 0; tick < ticks; tick += 1) await server.advance((days * DAY_MS) / ticks);
      }
      await server.advance(daysLate * DAY_MS);

      const interestKobo = Math.floor(closingBalances.reduce((total, balance) => total + balance) / 3650);
      expect(await ada.balance()).toBe(naira(200_000) + interestKobo);
    }),
    { seed: 8, numRuns: 12 },
  );
});
