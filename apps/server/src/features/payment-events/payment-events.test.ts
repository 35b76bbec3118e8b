import { randomUUID } from 'node:crypto';
import { createClient } from '@naira/contract/client';
import { naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { signWebhook } from '../../platform/http/webhook-signature.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const casesAbout = (subject) =>
  server.context.db.selectFrom('cases').select('kind').where('subject', '=', subject).execute();

test('a credit is converted exactly, booked once, and alerted', async () => {
  const ada = await server.customer();
  const event = {
    reference: randomUUID(),
    amount: 19.99,
    account_number: ada.accountNumber,
    sender_name: 'Ngozi Eze',
    narration: 'x'.repeat(500),
  };
  await Promise.all([server.webhook(event), server.webhook(event)]);
  await server.webhook(event);

  expect(await ada.balance()).toBe(1_999);
  expect((await ada.api('GET /v1/transactions')).items).toMatchObject([
    { type: 'credit', reference: event.reference, counterparty: { name: 'Ngozi Eze' } },
  ]);
  expect(await server.messagesTo(ada.phone)).toEqual([
    expect.stringContaining('Credit: ₦19.99 from Ngozi Eze'),
  ]);
});

test('a forged or unsigned event is refused', async () => {
  const ada = await server.customer();
  const body = {
    event: 'transfer.completed',
    data: {
      reference: 'forged',
      amount: 5000,
      currency: 'NGN',
      status: 'SUCCESSFUL',
      account_number: ada.accountNumber,
    },
  };
  for (const headers of [{}, { 'x-webhook-signature': signWebhook('a guess', JSON.stringify(body)) }]) {
    const request = createClient({ baseUrl: server.url, headers })('POST /webhooks/payments', { body });
    expect(await refusalOf(request)).toMatchObject({ code: 'unauthenticated' });
  }
  expect(await ada.balance()).toBe(0);
});

test.each([0, -5, 19.999, 1e21, 'five', [3000]])('an amount of %j is refused', async (amount) => {
  const ada = await server.customer();
  expect(await refusalOf(server.webhook({ amount, account_number: ada.accountNumber }))).toMatchObject({
    field: 'data.amount',
  });
});

test('an event under our own reference is never a credit', async () => {
  const ada = await server.customer({ balanceKobo: naira(10_000) });
  const sent = await ada.transfer({ accountNumber: '1000000004' });
  await server.webhook({ reference: sent.providerReference, account_number: ada.accountNumber });
  expect([(await ada.transaction(sent.id)).status, await ada.balance()]).toEqual(['successful', 699_000]);
});

test.each([{ currency: 'USD' }, { amount: 30 }])(
  'a result with %j moves nothing and opens a case',
  async (difference) => {
    const ada = await server.customer({ balanceKobo: naira(10_000) });
    const { id, providerReference } = await ada.transfer({ accountNumber: '1000000004' });
    await server.webhook({ reference: providerReference, status: 'FAILED', ...difference });
    expect((await ada.transaction(id)).status).toBe('pending');
    expect(await casesAbout(providerReference)).toEqual([{ kind: 'mismatched_event' }]);
  },
);

test('a failed deposit is not credited', async () => {
  const ada = await server.customer();
  await server.webhook({ status: 'FAILED', account_number: ada.accountNumber });
  expect(await ada.balance()).toBe(0);
});

test('money for an unknown account waits in suspense, once, with a case', async () => {
  const event = { reference: randomUUID(), account_number: '5555555555' };
  await Promise.all([server.webhook(event), server.webhook(event)]);
  await server.webhook({ ...event, account_number: (await server.customer()).accountNumber });

  const held = await server.context.db.selectFrom('suspenseDeposits').selectAll().execute();
  expect(held).toMatchObject([{ amountKobo: 300_000 }]);
  expect(await casesAbout(held[0].id)).toEqual([{ kind: 'suspense' }]);
});
