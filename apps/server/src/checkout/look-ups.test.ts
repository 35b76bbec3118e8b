import { MINUTE_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { refusalOf, useTestServer } from '../testing/test-server.ts';
import { ACCOUNT_LOOK_UPS } from './look-ups.ts';

const server = useTestServer();

test('refused transfers cannot be used to list who is a customer', async () => {
  const [snoop, known] = [await server.customer({ balanceKobo: naira(5000) }), await server.customer()];
  const ask = async (accountNumber: string, pin = snoop.pin) =>
    (await refusalOf(snoop.transfer({ bankCode: 'WALLET', accountNumber, pin, amountKobo: naira(9000) })))
      .code;

  for (let tried = 0; tried < ACCOUNT_LOOK_UPS.most; tried++)
    expect(await ask(`0803000${1000 + tried}`)).toBe('not_found');
  for (const pin of [snoop.pin, snoop.wrongPin]) {
    expect(await ask('08039990000', pin)).toBe('rate_limited');
    expect(await ask(known.phone, pin)).toBe('rate_limited');
  }
  expect(await snoop.transfer()).toMatchObject({ status: 'successful' });

  await server.advance(10 * MINUTE_MS);
  expect(await ask(known.phone)).toBe('insufficient_funds');
});

test('many refusals for one payee count once', async () => {
  const customer = await server.customer();
  const refusals = await Promise.all(
    Array.from({ length: 2 * ACCOUNT_LOOK_UPS.most }, () => refusalOf(customer.transfer())),
  );
  expect(new Set(refusals.map(({ code }) => code))).toEqual(new Set(['insufficient_funds']));
});
