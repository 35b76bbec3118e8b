import { HOUR_MS, MINUTE_MS, SECOND_MS, naira } from '@naira/rules';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { scriptPayments } from '../testing/scripted-payments.ts';
import { useTestServer } from '../testing/test-server.ts';

const FAILED = { status: 'failed', message: 'Account is dormant' } as const;
const [UNPAID, PAID] = [naira(10_000), naira(6_990)];

const provider = scriptPayments();
const server = useTestServer(provider);
let ada;

const event = ({ providerReference }, status) => server.webhook({ reference: providerReference, status });
const statusOf = async ({ id }) => (await ada.transaction(id)).status;
const openCases = async () =>
  (
    await server.context.db
      .selectFrom('cases')
      .select('kind')
      .where('userId', '=', ada.id)
      .where('resolvedAt', 'is', null)
      .execute()
  ).map(({ kind }) => kind);

beforeEach(async () => {
  ada = await server.customer({ balanceKobo: UNPAID });
  provider.sent.length = provider.requeried.length = 0;
});
afterEach(() => expect([...provider.sends, ...provider.requeries]).toEqual([]));

describe("the sandbox's test accounts", () => {
  test.each([
    ['1000000001', 'failed', 'failed', UNPAID],
    ['1000000002', 'pending', 'reversed', UNPAID],
    ['1000000003', 'pending', 'successful', PAID],
  ])('%s is %s, and after the first check %s', async (accountNumber, first, last, balance) => {
    const sent = await ada.transfer({ accountNumber });
    await server.advance(20 * SECOND_MS);
    expect(await statusOf(sent)).toBe(first);
    await server.advance(10 * SECOND_MS);
    expect(await statusOf(sent)).toBe(last);
    expect(await ada.balance()).toBe(balance);
    expect((await ada.api('GET /v1/transactions')).items).toHaveLength(2);
  });
});

test('silence is checked at 30 s, 2 min, 10 min and then hourly, becomes a case, and is never refunded', async () => {
  const sent = await ada.transfer({ accountNumber: '1000000004' });
  const delays = [];
  for (let check = 0; check < 5; check += 1) {
    expect(await openCases()).toEqual(check < 3 ? [] : ['stuck_payment']);
    const dueAt = Date.parse((await ada.transaction(sent.id)).nextCheckAt);
    delays.push(dueAt - Date.parse(sent.createdAt));
    await server.advance(dueAt - (await server.advance(0)).getTime());
  }
  expect(delays).toEqual([
    30 * SECOND_MS,
    2 * MINUTE_MS,
    10 * MINUTE_MS,
    10 * MINUTE_MS + HOUR_MS,
    10 * MINUTE_MS + 2 * HOUR_MS,
  ]);
  expect(provider.requeried).toHaveLength(5);
  expect((await server.messagesTo(ada.phone)).filter((text) => text.includes('still pending'))).toHaveLength(
    1,
  );
  expect(await ada.balance()).toBe(PAID);

  await event(sent, 'SUCCESSFUL');
  expect([await statusOf(sent), await openCases()]).toEqual(['successful', []]);
});

describe('an order that never arrived', () => {
  test('goes again under the same reference', async () => {
    provider.sends.push(new Error('connection reset'));
    provider.requeries.push({ status: 'not_found' });
    const sent = await ada.transfer();
    await server.advance(30 * SECOND_MS);
    expect(provider.sent).toEqual([provider.sent[0], provider.sent[0]]);
    expect([await statusOf(sent), await ada.balance()]).toEqual(['successful', PAID]);
  });

  test('is not refunded when the resend is refused', async () => {
    provider.sends.push(new Error('timeout'), { status: 'failed', message: 'Duplicate reference' });
    provider.requeries.push({ status: 'not_found' });
    const sent = await ada.transfer();
    await server.advance(30 * SECOND_MS);
    expect([await statusOf(sent), await ada.balance()]).toEqual(['pending', PAID]);
    await server.advance(2 * MINUTE_MS);
    expect(await statusOf(sent)).toBe('successful');
  });
});

describe('late, repeated and contradictory answers', () => {
  test('a repeated failure refunds once', async () => {
    const sent = await ada.transfer({ accountNumber: '1000000002' });
    await Promise.all([event(sent, 'FAILED'), event(sent, 'FAILED'), server.advance(MINUTE_MS)]);
    await event(sent, 'FAILED');
    expect([await statusOf(sent), await ada.balance()]).toEqual(['reversed', UNPAID]);
  });

  test('a webhook that overtakes the reply is not overwritten by it', async () => {
    provider.sends.push(() => event(provider.sent[0], 'SUCCESSFUL').then(() => ({ status: 'pending' })));
    expect(await ada.transfer()).toMatchObject({ status: 'successful', nextCheckAt: null });
  });

  test('a failure after success refunds nothing unless the provider confirms it', async () => {
    const sent = await ada.transfer();
    await event(sent, 'FAILED');
    await server.advance(0);
    expect(await ada.transaction(sent.id)).toMatchObject({ status: 'successful', nextCheckAt: null });

    provider.requeries.push(new Error('timeout'), FAILED);
    await event(sent, 'FAILED');
    await server.advance(0);
    expect([await ada.balance(), await openCases()]).toEqual([PAID, ['disputed_success']]);
    await server.advance(MINUTE_MS);
    expect(await ada.transaction(sent.id)).toMatchObject({
      status: 'reversed',
      failureReason: FAILED.message,
    });
    expect([await ada.balance(), await openCases()]).toEqual([UNPAID, []]);
  });

  test('a success after a refund opens one case and debits nothing', async () => {
    const sent = await ada.transfer({ accountNumber: '1000000001' });
    await event(sent, 'SUCCESSFUL');
    await event(sent, 'SUCCESSFUL');
    expect([await statusOf(sent), await ada.balance(), await openCases()]).toEqual([
      'failed',
      UNPAID,
      ['late_success'],
    ]);
  });

  test("a NUL in the provider's message does not stop the refund", async () => {
    provider.sends.push({ status: 'failed', message: 'bad\u0000bank' });
    expect(await ada.transfer()).toMatchObject({ status: 'failed', failureReason: 'bad bank' });
  });
});
