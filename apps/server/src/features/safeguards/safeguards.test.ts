import { HOUR_MS, type Kobo, naira } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import { PASSWORD, answerTo, signIn } from '../../testing/sign-up.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const newCustomer = () => server.customer({ password: PASSWORD, balanceKobo: naira(200_000) });

test('a freeze stops payments but not credits, and only a code asked for after it lifts it', async () => {
  const customer = await newCustomer();
  const askCode = async (purpose: 'unfreeze' | 'reset_pin') =>
    answerTo(await customer.api('POST /v1/codes', { body: { purpose, credential: { password: PASSWORD } } }));
  const earlier = await askCode('unfreeze');
  expect((await customer.api('POST /v1/freeze')).frozenBy).toBe('customer');
  expect(await refusalOf(customer.transfer())).toMatchObject({ code: 'account_frozen' });
  await server.deposit(customer, naira(500));
  expect(await customer.balance()).toBe(naira(200_500));

  for (const body of [earlier, await askCode('reset_pin')]) {
    expect(await refusalOf(customer.api('POST /v1/freeze/lift', { body }))).toMatchObject({
      code: 'code_expired',
    });
  }
  expect(
    (await customer.api('POST /v1/freeze/lift', { body: await askCode('unfreeze') })).frozenBy,
  ).toBeNull();
  expect((await customer.transfer()).amountKobo).toBe(naira(3000));
});

test("one's own daily limit needs the PIN, lies at or below ours, and can turn transfers off", async () => {
  const customer = await newCustomer();
  const setLimit = (limitKobo: Kobo | null, pin = customer.pin) =>
    customer.api('PUT /v1/wallet/daily-limit', { body: { limitKobo, pin } });
  expect(await refusalOf(setLimit(naira(5000), customer.wrongPin))).toMatchObject({ code: 'wrong_pin' });
  expect(await refusalOf(setLimit(naira(1_000_001)))).toMatchObject({ field: 'limitKobo' });

  await setLimit(naira(0));
  expect(await refusalOf(customer.transfer())).toMatchObject({ code: 'limit_exceeded' });
  await setLimit(naira(5000));
  await customer.transfer();
  expect((await refusalOf(customer.transfer())).message).toContain('₦2,000 left');
  expect((await setLimit(null)).ownDailyLimitKobo).toBeNull();
  expect((await customer.transfer()).amountKobo).toBe(naira(3000));
});

describe('the new-device limit', () => {
  const turn = (on: boolean) => server.changeConfig((config) => void (config.levies.newDeviceLimit.on = on));

  test('holds concurrent payments to ₦20,000 in all for 24 hours, not counting what was refunded', async () => {
    await turn(true);
    const customer = await newCustomer();
    await customer.transfer({ accountNumber: '1000000001', amountKobo: naira(19_000) });
    const tries = await Promise.allSettled(Array.from({ length: 12 }, () => customer.transfer()));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(6);
    expect((await refusalOf(customer.transfer())).message).toContain('You have ₦2,000 left');
    await server.advance(24 * HOUR_MS);
    expect((await customer.transfer({ amountKobo: naira(50_000) })).amountKobo).toBe(naira(50_000));
  });

  test('leaves one device signed in, and starts again on a new one', async () => {
    await turn(true);
    const customer = await newCustomer();
    await server.advance(24 * HOUR_MS);
    const api = await signIn(server, customer.phone);
    expect(await refusalOf(customer.balance())).toMatchObject({ code: 'unauthenticated' });
    const body = {
      ...customer.pay(),
      bankCode: '011',
      accountNumber: '0000014579',
      amountKobo: naira(20_001),
    };
    expect(await refusalOf(api('POST /v1/transfers', { body }))).toMatchObject({ code: 'limit_exceeded' });
    await turn(false);
    expect((await api('POST /v1/transfers', { body })).amountKobo).toBe(naira(20_001));
  });
});
