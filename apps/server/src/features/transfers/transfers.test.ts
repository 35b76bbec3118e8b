import { DAY_MS, formatPhone, kobo, naira } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

describe('to a bank', () => {
  test('takes the amount and its fee, and tells the customer', async () => {
    const ada = await server.customer({ balanceKobo: naira(10_000) });
    const sent = await ada.transfer({ narration: ' Two crates of eggs ' });

    expect(sent).toMatchObject({
      type: 'transfer',
      direction: 'out',
      status: 'successful',
      feeKobo: 1_000,
      narration: 'Two crates of eggs',
      counterparty: { name: 'IBRAHIM MUSA DANJUMA', bankName: 'First Bank' },
      nextCheckAt: null,
    });
    expect(sent.timeline.map(({ step }) => step)).toEqual(['debited', 'sent', 'delivered']);
    expect(await ada.balance()).toBe(699_000);
    expect((await server.messagesTo(ada.phone))[0]).toContain(
      'Debit: ₦3,000.00 to IBRAHIM MUSA DANJUMA. Charges ₦10.00. Balance ₦6,990.00',
    );
  });

  test('needs the fee as well as the amount', async () => {
    const short = await server.customer({ balanceKobo: kobo(300_999) });
    expect(await refusalOf(short.transfer())).toMatchObject({ code: 'insufficient_funds' });
    expect(await short.balance()).toBe(300_999);

    const exact = await server.customer({ balanceKobo: kobo(301_000) });
    await exact.transfer();
    expect(await exact.balance()).toBe(0);
  });

  test('charges only the fee that was shown', async () => {
    const ada = await server.customer({ balanceKobo: naira(10_000) });
    const pay = ada.pay();
    expect(await refusalOf(ada.transfer({ ...pay, expectedFeeKobo: kobo(500) }))).toMatchObject({
      code: 'fee_changed',
      feeKobo: 1_000,
    });
    expect(await ada.transfer({ ...pay, expectedFeeKobo: kobo(1_000) })).toMatchObject({
      status: 'successful',
    });
  });

  test('reads an OPay number typed with its zero, in the look-up and the transfer alike', async () => {
    const ada = await server.customer({ balanceKobo: naira(10_000) });
    const payee = { bankCode: '999992', accountNumber: '0803 123 4567' };
    expect(await ada.api('POST /v1/accounts/resolve', { body: payee })).toMatchObject({
      accountName: 'TUNDE BAKARE',
    });
    expect((await ada.transfer(payee)).counterparty.accountNumber).toBe('8031234567');
  });

  test.each([
    [{ bankCode: '999' }, 'invalid_input', 'bankCode'],
    [{ accountNumber: '12345' }, 'invalid_input', 'accountNumber'],
    [{ accountNumber: '1234567890' }, 'not_found', 'accountNumber'],
    [{ amountKobo: 9_999 }, 'invalid_input', 'amountKobo'],
    [{ amountKobo: -300_000 }, 'invalid_input', 'amountKobo'],
    [{ amountKobo: 300_000.5 }, 'invalid_input', 'amountKobo'],
    [{ amountKobo: 1e21 }, 'invalid_input', 'amountKobo'],
    [{ amountKobo: '300000' }, 'invalid_input', 'amountKobo'],
    [{ amountKobo: [300_000] }, 'invalid_input', 'amountKobo'],
    [{ narration: 'a\u0000b' }, 'invalid_input', 'narration'],
    [{ narration: 'half \ud83d' }, 'invalid_input', 'narration'],
    [{ narration: 'x'.repeat(101) }, 'invalid_input', 'narration'],
    [{ reference: 'mine' }, 'invalid_input', 'reference'],
    [{ feeKobo: 0 }, 'invalid_input', 'feeKobo'],
  ])('refuses %j and names the field', async (bad, code, field) => {
    const ada = await server.customer({ balanceKobo: naira(10_000) });
    expect(await refusalOf(ada.transfer(bad))).toMatchObject({ code, field });
    expect(await ada.balance()).toBe(naira(10_000));
  });
});

describe('to another customer', () => {
  test('moves at once, by account or phone number, with the same fee', async () => {
    const ada = await server.customer({ balanceKobo: naira(10_000) });
    const bola = await server.customer({ firstName: 'Bọ́lá', lastName: 'Adé' });
    await ada.transfer({ bankCode: 'WALLET', accountNumber: bola.accountNumber });
    const sent = await ada.transfer({ bankCode: 'WALLET', accountNumber: formatPhone(bola.phone) });

    expect(sent).toMatchObject({ status: 'successful', counterparty: { name: 'Bọ́lá Adé' } });
    expect([await ada.balance(), await bola.balance()]).toEqual([398_000, 600_000]);
    expect((await bola.api('GET /v1/home')).recent[0]).toMatchObject({
      type: 'credit',
      category: 'wallet',
      counterparty: { name: 'Adaeze Okafor' },
    });
  });

  test('labels an unverified payee, and refuses oneself', async () => {
    const ada = await server.customer({ balanceKobo: naira(10_000) });
    const pending = await server.customer({ kycStatus: 'pending' });
    const body = { bankCode: 'WALLET', accountNumber: pending.phone };
    expect(await ada.api('POST /v1/accounts/resolve', { body })).toMatchObject({ isVerified: false });
    expect(await refusalOf(ada.transfer({ bankCode: 'WALLET', accountNumber: ada.phone }))).toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('limits', () => {
  test('an unverified customer sends ₦50,000 at a time and ₦200,000 a day', async () => {
    const ada = await server.customer({ balanceKobo: naira(500_000), kycStatus: 'pending' });
    expect(await refusalOf(ada.transfer({ amountKobo: kobo(5_000_001) }))).toMatchObject({
      code: 'limit_exceeded',
    });
    for (let sent = 0; sent < 4; sent += 1) await ada.transfer({ amountKobo: naira(50_000) });
    expect(await refusalOf(ada.transfer({ amountKobo: naira(100) }))).toMatchObject({
      code: 'limit_exceeded',
    });
  });

  test('a pending transfer uses the allowance and its reversal gives it back', async () => {
    const ada = await server.customer({ balanceKobo: naira(3_000_000) });
    await ada.transfer({ amountKobo: naira(1_000_000), accountNumber: '1000000002' });
    expect(await refusalOf(ada.transfer())).toMatchObject({ code: 'limit_exceeded' });
    await server.advance(30_000);
    expect(await ada.transfer({ amountKobo: naira(1_000_000) })).toMatchObject({ status: 'successful' });
  });

  test("the day turns at midnight in Lagos, and yesterday's reversal adds nothing to today", async () => {
    const ada = await server.customer({ balanceKobo: naira(4_000_000) });
    const stuck = await ada.transfer({ amountKobo: naira(1_000_000), accountNumber: '1000000004' });
    const untilMidnightMs = Date.parse('2027-01-06T23:00:00Z') - (await server.advance(0)).getTime();
    await server.advance(untilMidnightMs - 60_000);
    expect(await refusalOf(ada.transfer())).toMatchObject({ code: 'limit_exceeded' });

    await server.advance(60_000);
    await ada.transfer({ amountKobo: naira(1_000_000) });
    await server.webhook({ reference: stuck.providerReference, amount: 1_000_000, status: 'FAILED' });
    expect(await refusalOf(ada.transfer())).toMatchObject({ code: 'limit_exceeded' });
    await server.advance(DAY_MS);
    expect(await ada.transfer()).toMatchObject({ status: 'successful' });
  });
});
