import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, addDays, lagosDay, naira, startOfDay } from '@naira/rules';
import { expect, test } from 'vitest';
import { pay } from '../../checkout/pay.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';
import { billPayment } from './bill-payment.ts';

const server = useTestServer();

const betOf = (amount: number, customerId = '45000000000') => ({
  billerCode: 'sportybet',
  customerId,
  amountKobo: naira(amount),
});

async function punter(limit: number | null) {
  const ada = await server.customer({ balanceKobo: naira(100_000) });
  const setLimit = (amount: number | null) =>
    ada.api('PUT /v1/betting-limit', { body: { limitKobo: amount === null ? null : naira(amount) } });
  await setLimit(limit);
  const bet = (amount: number, customerId?: string) =>
    ada.api('POST /v1/bills', { body: { ...ada.pay(), ...betOf(amount, customerId) } });
  return { ...ada, setLimit, bet, limit: () => ada.api('GET /v1/betting-limit') };
}

test('a new limit works at once, counts earlier bets, and leaves other bills alone', async () => {
  const ada = await punter(null);
  await ada.bet(3_000);
  expect(await ada.setLimit(5_000)).toEqual({ limitKobo: 500_000, usedKobo: 300_000, next: null });

  expect(await refusalOf(ada.bet(2_001))).toMatchObject({
    code: 'limit_exceeded',
    message: 'You have ₦2,000 left of your ₦5,000 betting limit for 7 days.',
  });
  await ada.api('POST /v1/bills', {
    body: { ...ada.pay(), ...betOf(9_000, '08031234567'), billerCode: 'mtn-airtime' },
  });
  expect((await ada.bet(2_000)).status).toBe('successful');
});

test.each([9_000, null])(
  'a change to %s waits 24 hours, and asking again does not restart it',
  async (wanted) => {
    const ada = await punter(0);
    const { next } = await ada.setLimit(wanted);
    await server.advance(DAY_MS - MINUTE_MS);
    expect((await ada.setLimit(wanted)).next).toEqual(next);
    expect((await refusalOf(ada.bet(100))).message).toBe('You have blocked betting payments.');

    await server.advance(MINUTE_MS);
    expect((await ada.bet(9_000)).status).toBe('successful');
  },
);

test('a small waiting raise cannot be swapped for a large one at the last minute', async () => {
  const ada = await punter(1_000);
  await ada.setLimit(1_100);
  await server.advance(23 * HOUR_MS);
  await ada.setLimit(90_000);
  await server.advance(2 * HOUR_MS);
  expect((await ada.limit()).limitKobo).toBe(100_000);
});

test('lowering drops a waiting raise', async () => {
  const ada = await punter(1_000);
  await ada.setLimit(null);
  await ada.setLimit(500);
  await server.advance(2 * DAY_MS);
  expect(await ada.limit()).toMatchObject({ limitKobo: 50_000, next: null });
});

test('a pending bet counts until it is reversed', async () => {
  const ada = await punter(1_000);
  await ada.bet(1_000, '45000000002');
  expect((await refusalOf(ada.bet(100))).code).toBe('limit_exceeded');
  await server.advance(30 * SECOND_MS);
  expect((await ada.bet(1_000)).status).toBe('successful');
});

test('a bet stops counting at Lagos midnight, seven days on', async () => {
  const ada = await punter(1_000);
  const { createdAt } = await ada.bet(1_000);
  const untilFreeMs = startOfDay(addDays(lagosDay(createdAt), 7)).getTime() - Date.parse(createdAt);
  await server.advance((Math.floor(untilFreeMs / MINUTE_MS) - 1) * MINUTE_MS);
  expect((await ada.limit()).usedKobo).toBe(100_000);
  await server.advance(2 * MINUTE_MS);
  expect((await ada.limit()).usedKobo).toBe(0);
});

test('bets sent together cannot pass it', async () => {
  const ada = await punter(5_000);
  const results = await Promise.allSettled(Array.from({ length: 20 }, () => ada.bet(1_000)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  expect(await ada.balance()).toBe(9_500_000);
});

test('nor can standing orders that share one batch', async () => {
  const ada = await punter(2_500);
  const standingOrder = () =>
    pay(
      server.context,
      billPayment,
      { userId: ada.id, authority: 'standing order', reference: randomUUID() },
      betOf(1_000),
    );
  await Promise.allSettled(Array.from({ length: 12 }, standingOrder));
  expect((await ada.limit()).usedKobo).toBe(200_000);
});
