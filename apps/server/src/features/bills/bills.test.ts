import type { BillDetails } from '@naira/contract';
import {
  BUNDLED_BILLERS,
  MINUTE_MS,
  SANDBOX_BILL_CUSTOMERS,
  SANDBOX_PHONES,
  SECOND_MS,
  kobo,
  naira,
} from '@naira/rules';
import { describe, expect, test } from 'vitest';
import type { TestCustomer } from '../../testing/sandbox-driver.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

const TOKEN = {
  billerCode: 'ikeja-electric',
  productCode: 'prepaid',
  customerId: '45000000000',
  amountKobo: naira(2_000),
};
const AIRTIME = { billerCode: 'mtn-airtime', customerId: '08031234567', amountKobo: naira(2_000) };
const BET = { billerCode: 'sportybet', customerId: '45000000000', amountKobo: naira(2_000) };
const BOUQUET = { billerCode: 'dstv', productCode: 'padi', customerId: '45000000000' };

const buy = (customer: TestCustomer, bill: BillDetails, pay = customer.pay()) =>
  customer.api('POST /v1/bills', { body: { ...pay, ...bill } });
const funded = (amount = 5_000) => server.customer({ balanceKobo: naira(amount) });

describe('buying', () => {
  test('a prepaid token has 20 digits, no fee, and leaves the transfer allowance alone', async () => {
    const ada = await funded();
    const bought = await buy(ada, { ...TOKEN, customerId: '\u202a4500 0000-000\u202c' });

    expect(bought).toMatchObject({
      type: 'bill',
      category: 'electricity',
      status: 'successful',
      feeKobo: 0,
      customerId: '45000000000',
    });
    expect(bought.counterparty).toMatchObject({ name: 'Ikeja Electric', customerName: 'ADAEZE OKAFOR' });
    expect(bought.token).toMatch(/^\d{20}$/);
    expect(await ada.api('GET /v1/wallet')).toMatchObject({ balanceKobo: 300_000, sentTodayKobo: 0 });
  });

  test('a postpaid meter gets no token', async () => {
    expect(await buy(await funded(), { ...TOKEN, productCode: 'postpaid' })).toMatchObject({
      status: 'successful',
      token: null,
    });
  });

  test.each(['0803 123 4567', '+234 (0) 803 123 4567', '8031234567'])(
    'airtime goes to %s',
    async (customerId) => {
      expect(await buy(await funded(), { ...AIRTIME, customerId })).toMatchObject({
        status: 'successful',
        customerId: '+2348031234567',
      });
    },
  );

  test('exam cards are as many distinct PINs and serials as were paid for', async () => {
    const ada = await funded(25_000);
    const { pins, amountKobo } = await buy(ada, { billerCode: 'waec', quantity: 5 });

    expect(amountKobo).toBe(2_500_000);
    expect(new Set(pins?.flatMap(({ pin, serial }) => [pin, serial])).size).toBe(10);
    expect(await ada.balance()).toBe(0);
  });

  test('every biller that is listed can be paid at its listed price', async () => {
    const ada = await funded(500_000);
    const { items } = await ada.api('GET /v1/billers');
    expect(items).toEqual(BUNDLED_BILLERS);

    for (const {
      code,
      customerField,
      products: [product],
    } of items) {
      const customerId = customerField && (customerField.kind === 'phone' ? '08031234567' : '45000000000');
      const amountKobo = product?.priceKobo ? undefined : naira(1_000);
      const bought = await buy(ada, { billerCode: code, productCode: product?.code, customerId, amountKobo });
      expect(bought).toMatchObject({ status: 'successful', amountKobo: product?.priceKobo ?? 100_000 });
    }
  });

  test('a repeat gives the same token and one debit, even once the biller is switched off', async () => {
    const ada = await funded();
    const pay = ada.pay();
    const bill = { ...TOKEN, billerCode: 'kano-electric' };
    const [first, second] = await Promise.all([buy(ada, bill, pay), buy(ada, bill, pay)]);
    await server.changeConfig((config) => config.bills.disabledBillers.push('kano-electric'));

    expect(second.id).toBe(first.id);
    expect(await buy(ada, bill, pay)).toMatchObject({
      id: first.id,
      token: expect.stringMatching(/^\d{20}$/) as string,
    });
    expect(await refusalOf(buy(ada, { ...bill, amountKobo: naira(1_000) }, pay))).toMatchObject({
      code: 'reference_conflict',
    });
    expect(await refusalOf(buy(ada, bill))).toMatchObject({ code: 'biller_unavailable' });
    expect(await ada.balance()).toBe(300_000);
  });

  test('only the buyer is given their tokens', async () => {
    const [ada, bola] = [await funded(9_000), await funded()];
    const bought = await buy(ada, TOKEN);
    await buy(ada, AIRTIME);

    expect((await ada.api('GET /v1/tokens')).items).toEqual([bought]);
    expect((await bola.api('GET /v1/tokens')).items).toEqual([]);
    expect(await refusalOf(bola.transaction(bought.id))).toMatchObject({ code: 'not_found' });
  });
});

describe('bad input', () => {
  test.each<[string, BillDetails, string, string]>([
    ['an unknown biller', { ...AIRTIME, billerCode: 'mtn' }, 'invalid_input', 'billerCode'],
    [
      'no product where there are several',
      { ...TOKEN, productCode: undefined },
      'invalid_input',
      'productCode',
    ],
    ["another biller's product", { ...BOUQUET, productCode: 'jinja' }, 'invalid_input', 'productCode'],
    ['an unknown meter', { ...TOKEN, customerId: '45000000009' }, 'not_found', 'customerId'],
    ['no meter', { ...TOKEN, customerId: undefined }, 'invalid_input', 'customerId'],
    ['a short phone', { ...AIRTIME, customerId: '0803123456' }, 'invalid_input', 'customerId'],
    ['no amount', { ...AIRTIME, amountKobo: undefined }, 'invalid_input', 'amountKobo'],
    ['too little airtime', { ...AIRTIME, amountKobo: kobo(4_999) }, 'invalid_input', 'amountKobo'],
    ['too much airtime', { ...AIRTIME, amountKobo: kobo(5_000_001) }, 'limit_exceeded', 'amountKobo'],
    ['too little electricity', { ...TOKEN, amountKobo: kobo(99_999) }, 'invalid_input', 'amountKobo'],
    ['too small a bet', { ...BET, amountKobo: kobo(9_999) }, 'invalid_input', 'amountKobo'],
    ['too large a bet', { ...BET, amountKobo: kobo(50_000_001) }, 'limit_exceeded', 'amountKobo'],
    ['six cards', { billerCode: 'waec', quantity: 6 }, 'invalid_input', 'quantity'],
    ['no cards', { billerCode: 'waec', quantity: 0 }, 'invalid_input', 'quantity'],
    ['two of a bouquet', { ...BOUQUET, quantity: 2 }, 'invalid_input', 'quantity'],
    ['a price below ours', { ...BOUQUET, amountKobo: naira(1) }, 'price_changed', 'amountKobo'],
    ['a price above ours', { ...BOUQUET, amountKobo: naira(4_401) }, 'price_changed', 'amountKobo'],
    [
      "one card's price for two",
      { billerCode: 'waec', quantity: 2, amountKobo: naira(5_000) },
      'price_changed',
      'amountKobo',
    ],
    ['more than the balance', { ...TOKEN, amountKobo: kobo(60_000_001) }, 'insufficient_funds', 'amountKobo'],
  ])('%s is refused and costs nothing', async (_, bill, code, field) => {
    const ada = await funded(600_000);
    expect(await refusalOf(buy(ada, bill))).toMatchObject({ code, field });
    expect(await ada.balance()).toBe(60_000_000);
  });

  test('the limits themselves are allowed', async () => {
    const ada = await funded(551_150);
    for (const [bill, amount] of [
      [AIRTIME, 50],
      [AIRTIME, 50_000],
      [TOKEN, 1_000],
      [BET, 100],
      [BET, 500_000],
    ] as const) {
      await buy(ada, { ...bill, amountKobo: naira(amount) });
    }
    expect(await ada.balance()).toBe(0);
  });

  test('betting needs a verified identity, and other bills do not', async () => {
    const ada = await server.customer({ balanceKobo: naira(5_000), kycStatus: 'pending' });
    expect(await refusalOf(buy(ada, BET))).toMatchObject({ code: 'kyc_required' });
    expect((await buy(ada, AIRTIME)).status).toBe('successful');
  });

  test('a look-up names the holder, or says that there is none', async () => {
    const ada = await funded();
    const { billerCode, productCode } = TOKEN;
    const lookUp = (customerId: string) =>
      ada.api('POST /v1/bills/resolve', { body: { billerCode, productCode, customerId } });
    expect(await lookUp('4500 000 0000')).toEqual({ customerName: 'ADAEZE OKAFOR', minKobo: null });
    expect(await refusalOf(lookUp('045000000000'))).toMatchObject({ code: 'not_found' });
  });
});

describe('test values', () => {
  const STATUSES = {
    succeeds: ['successful', 'successful'],
    refused: ['failed', 'failed'],
    fails_later: ['pending', 'reversed'],
    succeeds_later: ['pending', 'successful'],
    stays_pending: ['pending', 'pending'],
  };
  const cases = [
    ...[TOKEN, BOUQUET, BET].flatMap((bill) => SANDBOX_BILL_CUSTOMERS.map((given) => ({ bill, ...given }))),
    ...[AIRTIME, { billerCode: 'mtn-data', productCode: '1gb-1d' }].flatMap((bill) =>
      SANDBOX_PHONES.map((given) => ({ bill, ...given })),
    ),
  ];

  test.each(cases)('$value at $bill.billerCode $outcome', async ({ bill, value, outcome }) => {
    const ada = await funded();
    const first = await buy(ada, { ...bill, customerId: value });
    await server.advance(30 * SECOND_MS);
    const checked = await ada.transaction(first.id);

    expect([first.status, checked.status]).toEqual(STATUSES[outcome]);
    const isReturned = outcome === 'refused' || outcome === 'fails_later';
    expect(await ada.balance()).toBe(isReturned ? 500_000 : 500_000 - first.amountKobo);
    expect(checked.token !== null).toBe(bill === TOKEN && checked.status === 'successful');
  });

  test('a webhook settles a bill that stays pending', async () => {
    const ada = await funded();
    const paid = await buy(ada, { ...AIRTIME, customerId: '08030000004' });
    const unpaid = await buy(ada, { ...TOKEN, customerId: '45000000004' });
    await server.advance(10 * MINUTE_MS);
    await server.webhook({ reference: paid.providerReference ?? '', amount: 2_000 });
    await server.webhook({ reference: unpaid.providerReference ?? '', amount: 2_000, status: 'FAILED' });

    expect((await ada.transaction(paid.id)).status).toBe('successful');
    expect((await ada.transaction(unpaid.id)).status).toBe('reversed');
    expect(await ada.balance()).toBe(300_000);
  });
});
