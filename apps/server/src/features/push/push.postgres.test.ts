import { MINUTE_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { THROTTLED } from '../../testing/fakes/fake-http.ts';
import { useLiveServer } from '../../testing/fakes/live-server.ts';
import { refusalOf } from '../../testing/test-server.ts';

const live = useLiveServer();
const register = (customer, name) =>
  customer.api('PUT /v1/push-token', { body: { token: `ExponentPushToken[${name}]` } });
const pushesTo = (name) => live.fakes.expo.pushes.filter(({ to }) => to === `ExponentPushToken[${name}]`);

async function deposit({ accountNumber }) {
  await live.fromFlutterwave('charge.completed', live.fakes.flutterwave.receive(accountNumber, 500));
  await live.advance(0);
}

async function customerWith(name) {
  const customer = await live.customer();
  await live.advance(0);
  await register(customer, name);
  return customer;
}

test('a push has a title and a link but no details, and is retried without repeating the SMS', async () => {
  const ola = await customerWith('ola');
  live.fakes.expo.refuseNext('POST /push/send', THROTTLED);
  await deposit(ola);
  await live.advance(MINUTE_MS);
  const [{ id, amountKobo }] = (await ola.api('GET /v1/transactions')).items;
  expect(amountKobo).toBe(naira(500));
  expect(pushesTo('ola')).toMatchObject([
    {
      title: '₦500.00 received',
      body: 'Open Naira Wallet for the details.',
      data: { link: `/transactions/${id}` },
    },
  ]);
  expect(live.fakes.termii.textsTo(ola.phone).filter((text) => text.startsWith('Credit'))).toHaveLength(1);
});

test('a phone hears only its latest customer, and nothing after log out', async () => {
  const first = await customerWith('shared');
  const second = await customerWith('shared');
  await deposit(first);
  expect(pushesTo('shared')).toEqual([]);
  await deposit(second);
  await second.api('POST /v1/auth/log-out');
  await deposit(second);
  expect(pushesTo('shared')).toHaveLength(1);
});

test('a dead token is dropped, and a malformed one refused', async () => {
  const ola = await customerWith('uninstalled');
  await deposit(ola);
  await live.advance(15 * MINUTE_MS);
  await deposit(ola);
  expect(pushesTo('uninstalled')).toHaveLength(1);
  expect(await refusalOf(ola.api('PUT /v1/push-token', { body: { token: 'hello' } }))).toMatchObject({
    field: 'token',
  });
});
