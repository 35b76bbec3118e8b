import { MINUTE_MS, kobo, naira, startOfDay, sumKobo } from '@naira/rules';
import { expect, test } from 'vitest';
import { paidOut, repay } from '../../testing/lending.ts';
import type { TestCustomer } from '../../testing/sandbox-driver.ts';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer({
  // One card of every exam purchase goes undelivered.
  adaptProviders: (providers) => ({
    ...providers,
    payments: {
      ...providers.payments,
      async payBill(order) {
        const outcome = await providers.payments.payBill(order);
        if (outcome.status !== 'successful' || !outcome.delivery?.pins) return outcome;
        return { ...outcome, delivery: { pins: outcome.delivery.pins.slice(1) }, undeliveredUnits: 1 };
      },
    },
  }),
});

const advanceTo = (day: string, offsetMs = 0) =>
  server.advance(startOfDay(day).getTime() + offsetMs - server.context.clock.now().getTime());
const monthsOf = async ({ api }: TestCustomer, to?: string) =>
  (await api('GET /v1/wallet/insights', { query: { to } })).items;

async function expectAgreement(customer: TestCustomer) {
  const changes = (await monthsOf(customer)).map((month) =>
    kobo(month.in.totalKobo - month.out.totalKobo - month.feesKobo - month.savedKobo - month.pendingKobo),
  );
  expect(sumKobo(changes)).toBe(await customer.balance());
}

test('failed and reversed payments do not count, saving is not spending, and months turn at Lagos midnight', async () => {
  const ada = await server.customer({ balanceKobo: naira(200_000) });
  await ada.transfer();
  await ada.transfer({ amountKobo: naira(6000) });
  for (const accountNumber of ['1000000001', '1000000002', '1000000004'])
    await ada.transfer({ accountNumber });
  const airtime = { billerCode: 'mtn-airtime', customerId: '08031234567', amountKobo: naira(500) };
  await ada.api('POST /v1/bills', { body: { ...ada.pay(), ...airtime } });
  const { id } = await ada.api('POST /v1/vault/plans', {
    body: {
      name: 'Rent',
      purpose: 'rent',
      kind: 'locked',
      targetKobo: naira(100_000),
      endDate: '2027-02-05',
    },
  });
  await ada.api('POST /v1/vault/plans/:id/top-ups', {
    params: { id },
    body: { ...ada.pay(), amountKobo: naira(100_000) },
  });
  await advanceTo('2027-02-01', -MINUTE_MS);
  await server.deposit(ada, naira(7));
  await server.advance(MINUTE_MS);
  await server.deposit(ada, naira(11));
  await advanceTo('2027-02-06');

  const [january, february] = (await monthsOf(ada)).slice(-2);
  expect(january).toEqual({
    startsOn: '2027-01-01',
    in: { totalKobo: 20_000_700, categories: [{ category: 'credit', amountKobo: 20_000_700, count: 2 }] },
    out: {
      totalKobo: 950_000,
      categories: [
        { category: 'transfer', amountKobo: 900_000, count: 2 },
        { category: 'airtime', amountKobo: 50_000, count: 1 },
      ],
    },
    feesKobo: 3500,
    savedKobo: 10_000_000,
    pendingKobo: 301_000,
  });
  expect(february).toMatchObject({
    in: {
      categories: [
        { category: 'interest', amountKobo: 82_191 },
        { category: 'credit', amountKobo: 1100 },
      ],
    },
    out: { totalKobo: 0 },
    savedKobo: -10_000_000,
  });
  expect((await monthsOf(ada, '2027-01-31')).at(-1)).toEqual(january);
  await expectAgreement(ada);
});

test('undelivered units come off their purchase, and loans add up too', async () => {
  const lending = await paidOut(server);
  const { borrower } = lending;
  await repay(lending, naira(1000));
  const cards = await borrower.api('POST /v1/bills', {
    body: { ...borrower.pay(), billerCode: 'waec', quantity: 2 },
  });
  const month = (await monthsOf(borrower)).at(-1)!;
  expect(month.in.categories.map(({ category }) => category)).toEqual(['credit', 'loan_disbursal']);
  expect(month.out.categories).toEqual([
    { category: 'exam', amountKobo: cards.amountKobo / 2, count: 1 },
    { category: 'loan_repay', amountKobo: 100_000, count: 1 },
  ]);
  await expectAgreement(borrower);
});
