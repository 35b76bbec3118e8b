import { DAY_MS, MINUTE_MS, naira } from '@naira/rules';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { signedEntries } from '../../ledger/audit.ts';
import { rollUpEverything, stepRollUp } from '../../testing/roll-up.ts';
import { useTestServer } from '../../testing/test-server.ts';

describe('the dashboard', () => {
  const server = useTestServer({ startsAt: '2027-01-06T22:30:00Z' });

  test('shows a payment on the Lagos day it began, with the status it has now', async () => {
    const [staff, customer] = [
      await server.staff('support'),
      await server.customer({ balanceKobo: naira(20_000) }),
    ];
    await customer.transfer();
    await customer.transfer({ accountNumber: '1000000001' });
    const stuck = await customer.transfer({ accountNumber: '1000000004', amountKobo: naira(500) });
    await rollUpEverything(server);
    await server.advance(40 * MINUTE_MS);

    const before = await staff.api('GET /ops/v1/dashboard');
    expect(before.days.slice(-2)).toEqual([
      {
        day: '2027-01-06',
        inKobo: naira(20_000),
        outKobo: naira(3000),
        successful: 1,
        unpaid: 1,
        pending: 1,
        owedKobo: naira(16_980),
      },
      {
        day: '2027-01-07',
        inKobo: 0,
        outKobo: 0,
        successful: 0,
        unpaid: 0,
        pending: 0,
        owedKobo: naira(16_980),
      },
    ]);
    expect(before.pendingAges.filter(({ count }) => count > 0)).toEqual([
      { age: '10–60 min', count: 1, amountKobo: naira(500) },
    ]);
    expect((await staff.api('GET /ops/v1/dashboard/pending')).items).toMatchObject([{ id: stuck.id }]);

    await server.webhook({ reference: stuck.providerReference!, amount: 500, status: 'FAILED' });
    expect((await staff.api('GET /ops/v1/dashboard')).days.slice(-2)).toMatchObject([
      { unpaid: 2, pending: 0, owedKobo: naira(16_980) },
      { unpaid: 0, owedKobo: naira(16_990) },
    ]);
  });

  test('says since when work has been due', async () => {
    const [staff, customer] = [
      await server.staff('support'),
      await server.customer({ balanceKobo: naira(5000) }),
    ];
    const { nextCheckAt } = await customer.transfer({ accountNumber: '1000000002' });
    await server.context.clock.advance(5 * MINUTE_MS);
    expect((await staff.api('GET /ops/v1/dashboard')).dueWork).toContainEqual({
      name: 're-query payments',
      dueSince: nextCheckAt,
    });
  });
});

describe('the rolled-up totals', () => {
  const isReturned = { status: 'failed', message: 'Returned by the bank' } as const;
  const server = useTestServer({
    adaptProviders: (providers) => ({
      ...providers,
      payments: { ...providers.payments, requery: async () => isReturned },
    }),
  });

  test(
    'equal a full recount after every step of any history, returns after success included',
    { timeout: 120_000 },
    async () => {
      const [staff, customer] = [
        await server.staff(),
        await server.customer({ balanceKobo: naira(900_000) }),
      ];
      const references: string[] = [];
      const send = (accountNumber: string) => async () =>
        references.push((await customer.transfer({ accountNumber })).providerReference!);
      const report = (status: 'FAILED' | 'SUCCESSFUL') => () =>
        server.webhook({ reference: references.shift() ?? 'unknown', status });
      const steps = [
        ...['0000014579', '0000014579', '1000000001', '1000000004'].map(send),
        report('FAILED'),
        report('SUCCESSFUL'),
        () => server.deposit({ accountNumber: '9999999999' }, naira(70)),
        ...[0, 9000, 16_000, DAY_MS / 3].map((ms) => () => stepRollUp(server, ms)),
      ];
      await rollUpEverything(server);

      for (const step of fc.sample(fc.constantFrom(...steps), { seed: 11, numRuns: 90 })) {
        await step();
        const { accounts, debitKobo, creditKobo } = await staff.api('GET /ops/v1/ledger/trial-balance');
        const { days } = await staff.api('GET /ops/v1/dashboard');
        const { rows } = await sql`select
        (select jsonb_object_agg(account, net) from (
          select account, sum(change_kobo) net from ${signedEntries} e group by 1 having sum(change_kobo) <> 0) nets) balances,
        count(*) filter (where status = 'successful') successful,
        count(*) filter (where status = 'pending') pending,
        count(*) filter (where status in ('failed', 'reversed')) unpaid
        from transactions where type = 'transfer'`.execute(server.context.db.withoutPlugins());
        const total = (field: 'successful' | 'pending' | 'unpaid') =>
          days.reduce((sum, day) => sum + day[field], 0);
        const nets = accounts
          .filter((row) => row.balanceKobo > 0)
          .map((row) => [row.account, row.side === 'debit' ? -row.balanceKobo : row.balanceKobo]);
        expect({
          balances: Object.fromEntries(nets),
          successful: total('successful'),
          pending: total('pending'),
          unpaid: total('unpaid'),
        }).toEqual(rows[0]);
        expect(debitKobo).toBe(creditKobo);
      }

      const { items } = await customer.api('GET /v1/transactions', { query: { status: 'reversed' } });
      expect(items.some(({ timeline }) => timeline.some(({ step }) => step === 'delivered'))).toBe(true);
      const kept = await staff.api('GET /ops/v1/ledger/trial-balance');
      await sql`update account_days set change_kobo = 1; update roll_up set recounted_at = now() - interval '25 hours'`.execute(
        server.context.db,
      );
      await rollUpEverything(server);
      expect(await staff.api('GET /ops/v1/ledger/trial-balance')).toEqual(kept);
    },
  );
});
