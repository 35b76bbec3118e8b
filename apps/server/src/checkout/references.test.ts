import { MINUTE_MS, kobo, naira } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import { refusalOf, useTestServer } from '../testing/test-server.ts';

const server = useTestServer();
const funded = () => server.customer({ balanceKobo: naira(10_000) });

describe('a reference', () => {
  test('sent again, in any case and with any PIN, answers the original and counts no attempt', async () => {
    const ada = await funded();
    const { reference } = ada.pay();
    const first = await ada.transfer({ reference });
    for (let repeat = 0; repeat < 6; repeat += 1) {
      expect(await ada.transfer({ reference: reference.toUpperCase(), pin: ada.wrongPin })).toEqual(first);
    }
    expect(await ada.balance()).toBe(699_000);
    expect(await ada.transfer()).toMatchObject({ status: 'successful' });
  });

  test('with other details is a conflict', async () => {
    const ada = await funded();
    const { reference } = await ada.transfer();
    for (const change of [
      { amountKobo: kobo(300_001) },
      { accountNumber: '0000000220' },
      { accountNumber: '1234567890' },
    ]) {
      expect(await refusalOf(ada.transfer({ reference, ...change }))).toMatchObject({
        code: 'reference_conflict',
      });
    }
  });

  test('is not used up by a refusal, and belongs to one customer', async () => {
    const [ada, bola] = [await server.customer(), await funded()];
    const { reference } = ada.pay();
    expect(await refusalOf(ada.transfer({ reference, pin: ada.wrongPin }))).toMatchObject({
      code: 'wrong_pin',
    });
    expect(await refusalOf(ada.transfer({ reference }))).toMatchObject({ code: 'insufficient_funds' });
    expect((await ada.api('GET /v1/transactions', { query: { reference } })).items).toEqual([]);

    await server.deposit(ada, naira(5_000));
    const [hers, his] = [await ada.transfer({ reference }), await bola.transfer({ reference })];
    expect(hers.id).not.toBe(his.id);
    expect((await ada.api('GET /v1/transactions', { query: { reference } })).items).toEqual([hers]);
  });
});

describe('the PIN', () => {
  test('locks on the fifth wrong entry, across screens, for 30 minutes', async () => {
    const ada = await funded();
    const unlock = (pin) => ada.api('POST /v1/pin/check', { body: { pin } });
    expect(await refusalOf(unlock(ada.wrongPin))).toMatchObject({ code: 'wrong_pin', attemptsLeft: 4 });
    for (const attemptsLeft of [3, 2, 1]) {
      expect(await refusalOf(ada.transfer({ pin: ada.wrongPin }))).toMatchObject({
        code: 'wrong_pin',
        attemptsLeft,
      });
    }
    const { code, lockedUntil } = await refusalOf(ada.transfer({ pin: ada.wrongPin }));
    expect(code).toBe('pin_locked');

    await server.advance(29 * MINUTE_MS);
    expect(await refusalOf(ada.transfer())).toMatchObject({ code: 'pin_locked', lockedUntil });
    expect(await refusalOf(unlock(ada.pin))).toMatchObject({ code: 'pin_locked', lockedUntil });
    await server.deposit(ada, naira(1));
    expect((await ada.api('GET /v1/home')).wallet.balanceKobo).toBe(1_000_100);

    await server.advance(MINUTE_MS);
    expect(await refusalOf(ada.transfer({ pin: ada.wrongPin }))).toMatchObject({ attemptsLeft: 4 });
    expect(await ada.transfer()).toMatchObject({ status: 'successful' });
    expect(await refusalOf(ada.transfer({ pin: ada.wrongPin }))).toMatchObject({ attemptsLeft: 4 });
  });
});

test('an ended sign-in can neither pay nor read an earlier payment', async () => {
  const ada = await funded();
  const { reference } = await ada.transfer();
  await ada.api('POST /v1/auth/log-out');
  expect(await refusalOf(ada.transfer())).toMatchObject({ code: 'unauthenticated' });
  expect(await refusalOf(ada.transfer({ reference }))).toMatchObject({ code: 'unauthenticated' });
});

test('maintenance stops new payments, but not repeats, refunds or deposits', async () => {
  const ada = await funded();
  const pending = await ada.transfer({ accountNumber: '1000000002' });
  await server.changeConfig((config) => (config.maintenance.on = true));

  expect(await refusalOf(ada.transfer())).toMatchObject({ code: 'maintenance' });
  expect(await ada.transfer({ accountNumber: '1000000002', reference: pending.reference })).toEqual(pending);
  await server.deposit(ada, naira(500));
  await server.advance(MINUTE_MS);
  expect(await ada.balance()).toBe(naira(10_500));
  await server.changeConfig((config) => (config.maintenance.on = false));
});

test('stamp duty is itemised, counted in the fee shown, and refunded with the rest', async () => {
  await server.changeConfig((config) => (config.levies.stampDuty.on = true));
  const ada = await server.customer({ balanceKobo: naira(20_000) });
  const sent = await ada.transfer({
    amountKobo: naira(10_000),
    accountNumber: '1000000002',
    expectedFeeKobo: naira(75),
  });
  expect(sent.charges).toEqual([
    { kind: 'fee', amountKobo: 2_500 },
    { kind: 'stamp_duty', amountKobo: 5_000 },
  ]);
  expect(await ada.balance()).toBe(naira(9_925));
  await server.advance(MINUTE_MS);
  expect(await ada.balance()).toBe(naira(20_000));
});
