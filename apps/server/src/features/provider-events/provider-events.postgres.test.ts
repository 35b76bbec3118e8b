import { DAY_MS, MINUTE_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { addMember } from '../../identity/staff/members.ts';
import { startStaffSession } from '../../identity/staff/staff-sessions.ts';
import { signWebhook } from '../../platform/http/webhook-signature.ts';
import { transact } from '../../platform/work.ts';
import { THROTTLED } from '../../testing/fakes/fake-http.ts';
import { FAKE_TOKEN } from '../../testing/fakes/fake-vtpass.ts';
import { useLiveServer } from '../../testing/fakes/live-server.ts';
import { secondApproval } from '../../testing/second-approval.ts';
import { refusalOf } from '../../testing/test-server.ts';

const live = useLiveServer();
const openCases = async () =>
  (await live.operations('GET /ops/v1/cases', { query: { status: 'open' } })).items;

async function settleAsPaid({ id }) {
  await live.advance(10 * MINUTE_MS);
  const item = (await openCases()).find(({ transactionId }) => transactionId === id);
  const asked = await live.operations('POST /ops/v1/cases/:id/settlement', {
    params: { id: item.id },
    body: { paid: true, reason: 'The provider confirmed it by email' },
  });
  const colleague = { name: 'Tayo Ade', email: `${id}@example.com`, role: 'operations' } as const;
  const token = await transact(live.server.context, async (work) =>
    startStaffSession(work, await addMember(work, colleague)),
  );
  await secondApproval({ api: live.server.clientFor(token) }, asked);
}

test("a deposit is booked once, from the provider's record and not the event", async () => {
  const ola = await live.customer();
  const charge = live.fakes.flutterwave.receive(ola.accountNumber, 19.99, { narration: 'Up\0keep' });
  expect(
    await live.post(
      '/webhooks/flutterwave',
      { event: 'charge.completed', data: { id: charge.id } },
      { 'verif-hash': 'wrong' },
    ),
  ).toBe(401);
  expect(await live.fromFlutterwave('charge.completed', { id: 1, amount: 5000, tx_ref: charge.tx_ref })).toBe(
    200,
  );
  expect(await live.fromFlutterwave('transfer.completed', { id: charge.id, reference: 'top-up' })).toBe(200);
  live.fakes.flutterwave.refuseNext('GET /transactions/:id/verify', THROTTLED);
  expect(await live.fromFlutterwave('charge.completed', { id: charge.id })).toBe(424);
  expect(await ola.balance()).toBe(0);

  await Promise.all(
    [1, 2, 3].map(() => live.fromFlutterwave('charge.completed', { id: charge.id, amount: 1e6 })),
  );
  expect((await ola.api('GET /v1/transactions')).items).toMatchObject([
    { amountKobo: 1999, narration: 'Up keep', counterparty: { name: 'NGOZI EZE' } },
  ]);
});

test('the general webhook, though signed, books only what the provider confirms', async () => {
  const ola = await live.customer(10_000);
  await live.server.deposit(ola, naira(50_000));
  const stuck = await ola.transfer({ accountNumber: '1000000004' });
  await live.server.webhook({ reference: stuck.providerReference, status: 'FAILED' });
  expect((await ola.transaction(stuck.id)).status).toBe('pending');
  expect(await ola.balance()).toBe(naira(6990));

  live.fakes.flutterwave.transfers.at(-1).status = 'FAILED';
  await live.server.webhook({ reference: stuck.providerReference, status: 'SUCCESSFUL' });
  expect(await ola.balance()).toBe(naira(10_000));
});

test("a stranger's deposit goes to suspense, and dollars move nothing", async () => {
  const ola = await live.customer();
  const { receive } = live.fakes.flutterwave;
  await live.fromFlutterwave('charge.completed', receive(null, 700));
  await live.fromFlutterwave('charge.completed', receive(ola.accountNumber, 700, { currency: 'USD' }));
  expect((await openCases()).map(({ kind }) => kind)).toEqual(['suspense', 'mismatched_event']);
  expect(await ola.balance()).toBe(0);
});

test('deposits whose webhooks never came are swept up, after days of downtime too', async () => {
  const ola = await live.customer();
  for (let count = 0; count < 12; count++) live.fakes.flutterwave.receive(ola.accountNumber, 100);
  await live.advance(15 * MINUTE_MS);
  expect(await ola.balance()).toBe(naira(1200));
  live.fakes.flutterwave.receive(ola.accountNumber, 100);
  await live.advance(4 * DAY_MS);
  expect(await ola.balance()).toBe(naira(1300));
});

test('a throttled transfer is sent again under its reference, and paid once', async () => {
  const ola = await live.customer(10_000);
  live.fakes.flutterwave.refuseNext('POST /transfers', THROTTLED);
  const { id, providerReference } = await ola.transfer();
  const sent = () =>
    live.fakes.flutterwave.transfers.filter(({ reference }) => reference === providerReference);
  await live.advance(MINUTE_MS / 2);
  expect(sent()).toHaveLength(0);
  await live.advance(2 * MINUTE_MS);
  await live.advance(10 * MINUTE_MS);
  expect(sent()).toHaveLength(1);
  expect((await ola.transaction(id)).status).toBe('successful');
});

test("VTpass's word of a reversal refunds our own amount, and only once it is confirmed", async () => {
  const ola = await live.customer(5000);
  const bill = await ola.api('POST /v1/bills', {
    body: { ...ola.pay(), billerCode: 'mtn-airtime', customerId: '08031234567', amountKobo: naira(1000) },
  });
  const event = {
    type: 'transaction-update',
    data: { code: '040', requestId: bill.providerReference, amount: 985 },
  };
  expect(await live.post('/webhooks/vtpass', event)).toBe(200);
  live.fakes.vtpass.refuseNext('POST /requery', THROTTLED);
  expect(await live.post('/webhooks/vtpass', event)).toBe(424);
  expect(await ola.balance()).toBe(naira(4000));

  live.fakes.vtpass.purchases.set(bill.providerReference, event.data);
  for (let time = 0; time < 8; time++) await live.post('/webhooks/vtpass', event);
  expect(await ola.balance()).toBe(naira(5000));
  expect(await live.post('/webhooks/vtpass', event)).toBe(429);
});

test("a NECO PIN comes by Pairgate's signed webhook, even if the reply was lost", async () => {
  const ola = await live.customer(5000);
  live.fakes.pairgate.garbleNext('POST /education/purchase', 'hang up');
  const { id } = await ola.api('POST /v1/bills', { body: { ...ola.pay(), billerCode: 'neco' } });
  await live.advance(10 * MINUTE_MS);
  expect(await openCases()).toContainEqual(
    expect.objectContaining({ kind: 'stuck_payment', transactionId: id }),
  );

  const event = { ...live.fakes.pairgate.purchases.at(-1), status: 'successful', pin: '012345678901' };
  const signedWith = (secret) => ({
    'x-pairgate-timestamp': '1799222400',
    'x-pairgate-signature': signWebhook(secret, `1799222400.${JSON.stringify(event)}`),
  });
  expect(await live.post('/webhooks/pairgate', event, signedWith('wrong'))).toBe(401);
  expect(
    await live.post('/webhooks/pairgate', event, signedWith(live.fakes.env.PAIRGATE_WEBHOOK_SECRET)),
  ).toBe(200);
  expect(await ola.transaction(id)).toMatchObject({
    status: 'successful',
    amountKobo: naira(2100),
    pins: [{ pin: '012345678901' }],
  });
});

test('a PIN that comes after staff settled its purchase is kept, and never replaced', async () => {
  const ola = await live.customer(5000);
  const bill = await ola.api('POST /v1/bills', { body: { ...ola.pay(), billerCode: 'neco' } });
  await settleAsPaid(bill);
  for (const pin of ['012345678901', '999999999999']) {
    const event = { ...live.fakes.pairgate.purchases.at(-1), status: 'successful', pin };
    const signed = `1799222400.${JSON.stringify(event)}`;
    await live.post('/webhooks/pairgate', event, {
      'x-pairgate-timestamp': '1799222400',
      'x-pairgate-signature': signWebhook(live.fakes.env.PAIRGATE_WEBHOOK_SECRET, signed),
    });
  }
  expect((await ola.transaction(bill.id)).pins).toMatchObject([{ pin: '012345678901' }]);
  expect(await ola.balance()).toBe(naira(2900));
});

test('a token that comes after staff settled its purchase is kept, and its buyer is told once', async () => {
  const ola = await live.customer(5000);
  live.fakes.vtpass.deliveries.push({});
  const meter = { billerCode: 'ikeja-electric', productCode: 'prepaid', customerId: '45000000000' };
  const bill = await ola.api('POST /v1/bills', { body: { ...ola.pay(), ...meter, amountKobo: naira(2000) } });
  await settleAsPaid(bill);
  const requestId = bill.providerReference;
  live.fakes.vtpass.purchases.get(requestId).token = FAKE_TOKEN;
  for (let time = 0; time < 2; time++)
    await live.post('/webhooks/vtpass', { type: 'transaction-update', data: { requestId } });
  expect(await ola.transaction(bill.id)).toMatchObject({ status: 'successful', token: FAKE_TOKEN });
  const { items } = await ola.api('GET /v1/notifications');
  expect(items.filter(({ title }) => title === 'Your token has arrived')).toHaveLength(1);
});

test('word of a success after a refund is not acknowledged until the provider answers', async () => {
  const ola = await live.customer(10_000);
  const { id, providerReference: reference } = await ola.transfer({ accountNumber: '1000000001' });
  live.fakes.flutterwave.transfers.at(-1).status = 'SUCCESSFUL';
  live.fakes.flutterwave.refuseNext('GET /transfers', THROTTLED);
  expect(await live.fromFlutterwave('transfer.completed', { reference })).toBe(424);
  expect(await live.fromFlutterwave('transfer.completed', { reference })).toBe(200);
  expect(await openCases()).toContainEqual(
    expect.objectContaining({ kind: 'late_success', transactionId: id }),
  );
});

test('a biller that no provider serves cannot be paid', async () => {
  const ola = await live.customer(5000);
  const body = { ...ola.pay(), billerCode: 'glo-airtime', customerId: '08051234567', amountKobo: naira(100) };
  expect(await refusalOf(ola.api('POST /v1/bills', { body }))).toMatchObject({ field: 'billerCode' });
});
