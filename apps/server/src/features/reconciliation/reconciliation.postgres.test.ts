import { DAY_MS, MINUTE_MS, lagosDay, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { HTML_PAGE } from '../../testing/fakes/fake-http.ts';
import { FAKE_TOKEN } from '../../testing/fakes/fake-vtpass.ts';
import { useLiveServer } from '../../testing/fakes/live-server.ts';
import { secondApproval } from '../../testing/second-approval.ts';

const live = useLiveServer();
const today = () => lagosDay(live.server.context.clock.now());
const openCases = async () =>
  (await live.operations('GET /ops/v1/cases', { query: { status: 'open' } })).items;
const buyToken = (customer) =>
  customer.api('POST /v1/bills', {
    body: {
      ...customer.pay(),
      billerCode: 'ikeja-electric',
      productCode: 'prepaid',
      customerId: '45000000000',
      amountKobo: naira(2000),
    },
  });

async function runsOf(day) {
  const { items } = await live.operations('GET /ops/v1/reconciliation/runs');
  return Object.fromEntries(items.filter((run) => run.day === day).map((run) => [run.provider, run]));
}

async function reconcile(day = today()) {
  await live.operations('POST /ops/v1/reconciliation/runs', { body: { day } });
  await live.advance(0);
  return runsOf(day);
}

async function booked() {
  const { accounts } = await live.operations('GET /ops/v1/ledger/trial-balance');
  return ['provider_fees', 'provider_commissions'].map(
    (name) => accounts.find(({ account }) => account === name).balanceKobo,
  );
}

async function paidTransfer(customer, changes) {
  const transfer = await customer.transfer(changes);
  await live.fromFlutterwave('transfer.completed', {
    reference: transfer.providerReference,
    status: 'SUCCESSFUL',
  });
  return customer.transaction(transfer.id);
}

test('live mode goes from sign-up through a deposit, a transfer and a token to a clean reconciliation', async () => {
  const ola = await live.customer(20_000);
  expect(ola.accountNumber).toMatch(/^\d{10}$/);
  expect(await ola.balance()).toBe(naira(20_000));
  expect(await paidTransfer(ola, { amountKobo: naira(6000) })).toMatchObject({
    status: 'successful',
    feeKobo: naira(25),
  });
  expect(await buyToken(ola)).toMatchObject({ status: 'successful', token: FAKE_TOKEN });
  expect(await ola.balance()).toBe(naira(11_975));

  const day = today();
  await live.advance(DAY_MS);
  expect(live.fakes.termii.textsTo(ola.phone).join()).toContain('Debit: NGN 6,000.00');
  expect(live.fakes.mail.mails.length).toBeGreaterThanOrEqual(3);
  expect(await runsOf(day)).toMatchObject({
    Flutterwave: { status: 'clean', matched: 2, feesKobo: 28_000 + 2687 },
    VTpass: { status: 'clean', matched: 1, commissionsKobo: 3000 },
    Pairgate: { status: 'clean', matched: 0 },
  });
  expect(await openCases()).toEqual([]);
  expect(await live.operations('GET /ops/v1/reconciliation/float')).toMatchObject({
    balances: [{ balanceKobo: 200_000_012 }, { balanceKobo: 75_000_050 }, { balanceKobo: 40_000_000 }],
    owed: { walletsKobo: naira(11_975), pendingKobo: 0 },
  });
});

test('halves of a kobo add up across days, and a second run books nothing more', async () => {
  const [feesKobo, commissionsKobo] = await booked();
  await paidTransfer(await live.customer(10_000), { amountKobo: naira(6000) });
  await reconcile();
  await reconcile();
  expect(await booked()).toEqual([feesKobo + 14_000 + 2688, commissionsKobo]);
});

test('a day with a pending payment is run again until it has a result', async () => {
  await live.advance(DAY_MS);
  const day = today();
  await (await live.customer(10_000)).transfer({ accountNumber: '1000000004' });
  await live.advance(DAY_MS);
  expect((await runsOf(day)).Flutterwave).toMatchObject({ matched: 1, pending: 1 });
  live.fakes.flutterwave.transfers.at(-1).status = 'SUCCESSFUL';
  await live.advance(DAY_MS);
  expect((await runsOf(day)).Flutterwave).toMatchObject({
    status: 'clean',
    matched: 2,
    pending: 0,
    feesKobo: 15_075,
  });
});

test('an outage is a failed run that is tried again, never a difference', async () => {
  await buyToken(await live.customer(5000));
  live.fakes.vtpass.refuseNext('POST /requery', HTML_PAGE);
  expect((await reconcile()).VTpass).toMatchObject({
    status: 'failed',
    failure: expect.stringContaining('VTpass'),
  });
  await live.advance(30 * MINUTE_MS);
  expect((await runsOf(today())).VTpass).toMatchObject({ status: 'clean', matched: 1 });
  expect(await openCases()).toEqual([]);
});

test('a long day is compared whole, across pages', async () => {
  await live.advance(DAY_MS);
  const ola = await live.customer();
  for (let count = 0; count < 35; count++) live.fakes.flutterwave.receive(ola.accountNumber, 100);
  expect((await reconcile()).Flutterwave).toMatchObject({ status: 'clean', matched: 35, feesKobo: 35 * 140 });
  expect(await ola.balance()).toBe(naira(3500));
});

test('a purchase reversed days later gives back its commission', async () => {
  await live.advance(DAY_MS);
  const [day, { providerReference: requestId }] = [today(), await buyToken(await live.customer(5000))];
  await live.advance(3 * DAY_MS);
  const [, commissionsKobo] = await booked();
  live.fakes.vtpass.purchases.set(requestId, { code: '040' });
  await live.post('/webhooks/vtpass', { type: 'transaction-update', data: { requestId } });
  await live.advance(DAY_MS);
  expect((await runsOf(day)).VTpass).toMatchObject({ status: 'clean', commissionsKobo: 0 });
  expect((await booked())[1]).toBe(commissionsKobo - 3000);
});

test('a low balance opens one case, which a top-up closes', async () => {
  live.fakes.flutterwave.wallet.balance = 99_999;
  await live.advance(10 * MINUTE_MS);
  await live.advance(10 * MINUTE_MS);
  expect(await openCases()).toMatchObject([
    { kind: 'low_float', summary: expect.stringContaining('₦99,999.00') },
  ]);
  live.fakes.flutterwave.refuseNext('GET /balances/NGN', HTML_PAGE);
  expect((await live.operations('POST /ops/v1/reconciliation/float')).balances[0].balanceKobo).toBeNull();
  expect(await openCases()).toHaveLength(1);
  live.fakes.flutterwave.wallet.balance = 100_000;
  await live.operations('POST /ops/v1/reconciliation/float');
  expect(await openCases()).toEqual([]);
});

test('each kind of difference becomes one case, and a confirmed return is refunded', async () => {
  await live.advance(DAY_MS);
  const ola = await live.customer(50_000);
  const { transfers } = live.fakes.flutterwave;
  await paidTransfer(ola);
  transfers.at(-1).amount = 30_000;
  await paidTransfer(ola);
  transfers.pop();
  await ola.transfer({ accountNumber: '1000000001' });
  transfers.at(-1).status = 'SUCCESSFUL';
  transfers.push({ ...transfers.at(-1), reference: 'from-the-dashboard' });
  const token = await buyToken(ola);
  live.fakes.vtpass.purchases.set(token.providerReference, { code: '040' });

  expect(await reconcile()).toMatchObject({
    Flutterwave: { status: 'differs', differences: 4, matched: 1 },
    VTpass: { status: 'differs', differences: 1, commissionsKobo: 0 },
  });
  await reconcile();
  const cases = await openCases();
  expect(
    cases.map(({ kind, summary }) => `${kind}: ${summary.replace(/tx_\w+|\d{12}\w+/, 'X')}`).sort(),
  ).toEqual([
    'late_success: Flutterwave has the transfer X of ₦3,000.00 as successful, where we had it as failed.',
    'reconciliation: Flutterwave has no record of the transfer X of ₦3,000.00, which we have as successful.',
    'reconciliation: Flutterwave has the transfer X of ₦3,000.00 as ₦30,000.00.',
    'reconciliation: Flutterwave moved ₦3,000.00 under from-the-dashboard, which is not in our books.',
    'reconciliation: VTpass has the bill X of ₦2,000.00 as failed, where we had it as successful.',
  ]);
  expect((await ola.transaction(token.id)).status).toBe('reversed');

  const { id } = cases.find(({ subject }) => subject === 'from-the-dashboard');
  await live.operations('POST /ops/v1/cases/:id/dismissal', {
    params: { id },
    body: { reason: 'Our own payout' },
  });
  await reconcile();
  expect(await openCases()).toHaveLength(4);

  const params = { id: cases.find(({ kind }) => kind === 'late_success').id };
  await live.operations('POST /ops/v1/cases/:id/dismissal', {
    params,
    body: { reason: 'It was never paid' },
  });
  expect(await openCases()).toHaveLength(3);
  await reconcile();
  expect(await openCases()).toHaveLength(4);

  const writeOff = { recoverKobo: 0, reason: 'It was paid after all' };
  const proposed = await live.operations('POST /ops/v1/cases/:id/recovery', { params, body: writeOff });
  await secondApproval({ api: live.approver }, proposed);
  await reconcile();
  expect(await openCases()).toHaveLength(3);
});
