import { DAY_MS, addDays, formatDay, kobo, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { pay } from '../../checkout/pay.ts';
import { startTestPlan } from '../../testing/test-plan.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';
import { topUpPayment, withdrawalPayment } from './plan-payments.ts';

const server = useTestServer();
const saver = () => server.customer({ balanceKobo: naira(10_000) });

test('values out of range are told the range', async () => {
  const ada = await saver();
  const range = { field: 'endDate', message: 'Choose an end date from 7 Jan 2027 to 6 Jan 2037.' };
  expect(await refusalOf(startTestPlan(ada, 0))).toMatchObject(range);
  expect(await refusalOf(startTestPlan(ada, 3700))).toMatchObject(range);
  expect(await refusalOf(startTestPlan(ada, 30, { targetKobo: naira(99) }))).toMatchObject({
    field: 'targetKobo',
    message: 'Choose a target from ₦100 to ₦999,999,999.99.',
  });
  expect(await refusalOf(startTestPlan(ada, 30, { name: '\u200b' }))).toMatchObject({ field: 'name' });
});

test('a locked plan names its unlock date and gives nothing back', async () => {
  const ada = await saver();
  const plan = await startTestPlan(ada, 30, { kind: 'locked' });
  await plan.topUp(naira(4_000));

  const refusal = await refusalOf(plan.withdraw(100));
  expect(refusal.code).toBe('plan_locked');
  expect(refusal.message).toContain(formatDay(plan.endDate));
  expect(
    await refusalOf(ada.api('POST /v1/vault/plans/:id/closure', { params: { id: plan.id } })),
  ).toMatchObject({ code: 'conflict' });
  expect(await refusalOf(ada.transfer({ amountKobo: naira(7_000) }))).toMatchObject({
    code: 'insufficient_funds',
  });
});

test('a repeated top-up saves once, and its reference cannot pay another plan', async () => {
  const ada = await saver();
  const [plan, other] = [await startTestPlan(ada, 30), await startTestPlan(ada, 30)];
  const body = { ...ada.pay(), amountKobo: naira(1_000) };
  const topUp = (id: string) => ada.api('POST /v1/vault/plans/:id/top-ups', { params: { id }, body });

  const [first, second] = await Promise.all([topUp(plan.id), topUp(plan.id.toUpperCase())]);
  expect(second.id).toBe(first.id);
  expect(await refusalOf(topUp(other.id))).toMatchObject({ code: 'reference_conflict' });
  expect(await ada.api('GET /v1/vault')).toMatchObject({ savedKobo: naira(1_000) });
});

test('payments that arrive together overdraw neither the wallet nor the plan', async () => {
  const ada = await saver();
  const plan = await startTestPlan(ada, 11);
  await plan.topUp(naira(1_000));
  await server.advance(DAY_MS);
  const successesOf = async (request: () => Promise<unknown>) =>
    (await Promise.allSettled(Array.from({ length: 12 }, request))).filter(
      ({ status }) => status === 'fulfilled',
    );

  expect(await successesOf(() => plan.topUp(naira(1_000)))).toHaveLength(9);
  expect(await plan.read()).toMatchObject({
    balanceKobo: naira(10_000),
    interestKobo: 27,
    interestAtEndKobo: 2_767,
  });

  expect(await successesOf(() => plan.withdraw(naira(2_500)))).toHaveLength(4);
  expect(await plan.read()).toMatchObject({ status: 'closed', balanceKobo: 0, forfeitedKobo: 27 });
  expect(await refusalOf(plan.topUp(100))).toMatchObject({ code: 'conflict' });
  expect(await ada.balance()).toBe(naira(10_000));
});

test('an end date moves later with the PIN, and never closer', async () => {
  const ada = await saver();
  const plan = await startTestPlan(ada, 30, { kind: 'locked' });
  await plan.topUp(naira(10_000));
  const move = (days: number, pin = ada.pin) =>
    ada.api('POST /v1/vault/plans/:id/extension', {
      params: { id: plan.id },
      body: { pin, endDate: addDays(plan.startDate, days) },
    });

  expect(await refusalOf(move(29))).toMatchObject({ code: 'invalid_input', field: 'endDate' });
  expect(await refusalOf(move(365, ada.wrongPin))).toMatchObject({ code: 'wrong_pin' });
  expect(await move(365)).toMatchObject({ interestAtEndKobo: naira(1_000) });
  await server.advance(30 * DAY_MS);
  expect((await plan.read()).status).toBe('active');
});

test('an empty plan closes or matures without a transaction', async () => {
  const ada = await saver();
  const [closed, matured] = [await startTestPlan(ada, 5), await startTestPlan(ada, 1)];
  await ada.api('POST /v1/vault/plans/:id/closure', { params: { id: closed.id } });
  await server.advance(DAY_MS);

  expect((await ada.api('GET /v1/vault/ended-plans')).items).toMatchObject([
    { id: matured.id, status: 'matured' },
    { id: closed.id, status: 'closed' },
  ]);
  expect((await ada.api('GET /v1/transactions')).items).toHaveLength(1);
});

test("a plan is its owner's and staff's to see, and nobody else's", async () => {
  const [ada, bisi] = [await saver(), await saver()];
  const params = { id: (await startTestPlan(ada, 30)).id };
  const paying = () => ({ params, body: { ...bisi.pay(), amountKobo: kobo(100) } });
  const refusals = await Promise.all(
    [
      bisi.api('GET /v1/vault/plans/:id', { params }),
      bisi.api('GET /v1/vault/plans/:id/history', { params }),
      bisi.api('GET /v1/vault/plans/:id/growth', { params }),
      bisi.api('POST /v1/vault/plans/:id/closure', { params }),
      bisi.api('POST /v1/vault/plans/:id/top-ups', paying()),
      bisi.api('POST /v1/vault/plans/:id/withdrawals', paying()),
    ].map(refusalOf),
  );
  expect(new Set(refusals.map(({ code }) => code))).toEqual(new Set(['not_found']));

  const support = await server.staff('support');
  expect(
    (await support.api('GET /ops/v1/vault/customers/:id/plans', { params: { id: ada.id } })).items,
  ).toMatchObject([params]);
});

test('savings block a deletion; once they are out, erasure takes the names', async () => {
  const ada = await saver();
  const [plan, empty] = [
    await startTestPlan(ada, 30),
    await startTestPlan(ada, 30, { name: 'Ngozi’s wedding' }),
  ];
  const body = { pin: ada.pin };
  await plan.topUp(naira(10_000));
  expect(await (await ada.api('POST /v1/data-copy', { body })).text()).toContain(empty.name);
  expect((await refusalOf(ada.api('POST /v1/deletion-request', { body }))).blockers).toEqual([
    { code: 'vault', message: 'Shop rent holds ₦10,000.00. Withdraw it first.' },
  ]);

  await plan.withdraw(naira(10_000));
  await ada.transfer({ amountKobo: naira(9_975) });
  await ada.api('POST /v1/deletion-request', { body });
  expect(await refusalOf(empty.topUp(100))).toMatchObject({ code: 'account_frozen' });
  const { api } = await server.staff();
  for (const { id } of (await api('GET /ops/v1/deletions', { query: { status: 'waiting' } })).items) {
    await api('POST /ops/v1/deletions/:id/decision', {
      params: { id },
      body: { approve: true, note: 'As asked' },
    });
  }
  const { items } = await api('GET /ops/v1/vault/customers/:id/plans', { params: { id: ada.id } });
  expect(items).toMatchObject(Array(2).fill({ name: 'Savings plan', status: 'closed' }));
});

test('the audit finds an ended plan that holds money or was paid the wrong interest', async () => {
  const plan = await startTestPlan(await saver(), 30);
  await plan.topUp(100);
  const row = server.context.db.updateTable('vaultPlans').where('id', '=', plan.id);

  await row.set({ status: 'matured', paidInterestKobo: kobo(5) }).execute();
  const { problems } = await (await server.staff()).api('GET /ops/v1/ledger/audit');
  await row.set({ status: 'active', paidInterestKobo: null }).execute();
  expect(problems).toEqual([
    `Plan ${plan.id} is matured but still holds 100 kobo`,
    `Plan ${plan.id} should have been paid 5 kobo of interest but its entries give 0`,
  ]);
});

test('a withdrawal sees a top-up that shares its batch, and leaves the plan open', async () => {
  const ada = await saver();
  const plan = await startTestPlan(ada, 30);
  await plan.topUp(naira(1_000));

  // Asked for in one turn of the event loop, which no two HTTP requests can be made to do.
  const payIn = (kind, amountKobo) =>
    pay(
      server.context,
      kind,
      { userId: ada.id, authority: 'standing order', reference: ada.pay().reference },
      { id: plan.id, amountKobo },
    );
  await Promise.all([payIn(topUpPayment, naira(500)), payIn(withdrawalPayment, naira(1_000))]);
  expect(await plan.read()).toMatchObject({ status: 'active', balanceKobo: naira(500) });
});
