import { MINUTE_MS, later, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { flutterwaveError } from '../../testing/fakes/fake-flutterwave.ts';
import { HTML_PAGE, THROTTLED } from '../../testing/fakes/fake-http.ts';
import { transferOrder, useLiveAdapters } from '../../testing/fakes/live-adapters.ts';

const live = useLiveAdapters();
const fake = () => live.fakes.flutterwave;
const aged = (order) => ({ ...order, submittedAt: later(live.now, -2 * MINUTE_MS) });

test('a transfer goes in naira, under their code for the bank', async () => {
  await live.payments.transfer(transferOrder(live, { bankCode: '999992', accountNumber: '8031234567' }));
  expect(fake().transfers.at(-1)).toMatchObject({ amount: 2000, account_bank: '100004', currency: 'NGN' });
  expect(await live.payments.listBanks()).toContainEqual({
    code: '090405',
    name: 'Some Other Microfinance Bank',
  });
});

test.each([
  [flutterwaveError('An error occurred', 503)],
  [HTML_PAGE],
  ['hang up'],
  [flutterwaveError('Something new')],
])(
  'an unreadable reply after paying is no answer, and the re-query finds the payment (%#)',
  async (answer) => {
    const order = transferOrder(live);
    fake().garbleNext('POST /transfers', answer);
    await expect(live.payments.transfer(order)).rejects.toThrow('Flutterwave');
    expect(await live.payments.requery(order)).toEqual({ status: 'successful' });
  },
);

test('a throttled transfer is absent only after two minutes, and only on an empty list', async () => {
  const order = transferOrder(live);
  fake().refuseNext('POST /transfers', THROTTLED);
  await expect(live.payments.transfer(order)).rejects.toThrow('HTTP 429');
  expect(await live.payments.requery(order)).toEqual({ status: 'pending' });
  expect(await live.payments.requery(aged(order))).toEqual({ status: 'not_found' });

  const others = [200, { status: 'success', data: [{ reference: 'another', status: 'SUCCESSFUL' }] }];
  for (const answer of [others, HTML_PAGE, THROTTLED, flutterwaveError('Transfer not found', 404)]) {
    fake().refuseNext('GET /transfers', answer);
    await expect(live.payments.requery(aged(order))).rejects.toThrow('unusable');
  }
});

test('another amount under our reference is not our result', async () => {
  const order = transferOrder(live);
  await live.payments.transfer(order);
  expect(await live.payments.requery({ ...order, amountKobo: naira(20) })).toEqual({ status: 'pending' });
});

test.each(['Insufficient funds in customer wallet', 'Please enable IP Whitelisting to access this service'])(
  'the customer is not told "%s"',
  async (message) => {
    fake().refuseNext('POST /transfers', flutterwaveError(message));
    expect(await live.payments.transfer(transferOrder(live))).toEqual({
      status: 'failed',
      message: 'This service is unavailable for now. Try again later.',
    });
  },
);

test('banks and found names are asked for once, and an outage is not "no such account"', async () => {
  const { payments } = live.configured();
  const calls = () =>
    ['GET /banks/NG', 'POST /accounts/resolve'].map((route) => fake().callsTo(route).length);
  const [banks, names] = calls();
  fake().refuseNext('POST /accounts/resolve', flutterwaveError('Please try again later'));
  await expect(payments.resolveAccount('011', '0000014579')).rejects.toThrow();
  for (let time = 0; time < 3; time++) await payments.resolveAccount('011', '0000014579');
  await payments.listBanks();
  expect(calls()).toEqual([banks + 1, names + 2]);
});

test('deposits are listed across pages, without cards or failures', async () => {
  const wanted = Array.from({ length: 25 }, () => `flw_${fake().receive(null, 100).id}`);
  fake().receive(null, 100, { payment_type: 'card' });
  fake().receive(null, 100, { status: 'failed' });
  const listed = [];
  for await (const page of live.deposits.list('2027-01-06', '2027-01-06')) listed.push(...page);
  expect(listed.sort()).toEqual(wanted);
  expect(await live.deposits.confirm(`flw_00${wanted[0].slice(4)}`)).toMatchObject({
    providerReference: wanted[0],
  });
});
