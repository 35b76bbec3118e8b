import { HOUR_MS, later } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import { billOrder, transferOrder, useLiveAdapters } from '../testing/fakes/live-adapters.ts';
import { sandboxPayments } from './sandbox/sandbox-payments.ts';

const live = useLiveAdapters();

describe.each([
  ['sandbox', () => sandboxPayments(live.database.db)],
  ['live', () => live.payments],
])('any PaymentsProvider: %s', (_name, provider) => {
  const orderer = () => ({ payments: provider(), now: live.now });
  const send = (order) =>
    (order.kind === 'bill' ? provider().payBill(order) : provider().transfer(order)).catch(() => ({
      status: 'pending',
    }));

  test('gives each holder an account number of their own', async () => {
    const holder = {
      firstName: 'Ada',
      lastName: 'Obi',
      email: 'a@example.com',
      phone: '+2348031234567',
      idNumber: '22222222222',
    };
    const first = await provider().createVirtualAccount({ ...holder, userId: 'one', idType: 'bvn' });
    const second = await provider().createVirtualAccount({ ...holder, userId: 'two', idType: 'nin' });
    expect(first).toEqual({
      accountNumber: expect.stringMatching(/^\d{10}$/),
      bankName: expect.any(String),
      accountName: 'ADA OBI',
    });
    expect(second.accountNumber).not.toBe(first.accountNumber);
  });

  test('lists banks once each, with OPay under the code that our rules know', async () => {
    const codes = (await provider().listBanks()).map(({ code }) => code);
    expect(codes).toEqual(expect.arrayContaining(['011', '999992']));
    expect(new Set(codes).size).toBe(codes.length);
  });

  test('names the holder of an account or a meter, and answers undefined for none', async () => {
    const meter = { billerCode: 'ikeja-electric', productCode: 'prepaid' };
    expect(await provider().resolveAccount('999992', '8031234567')).toMatch(/^\S.*\S$/);
    expect(await provider().resolveAccount('011', '9999999999')).toBeUndefined();
    expect(await provider().validateCustomer({ ...meter, customerId: '45000000000' })).toMatchObject({
      name: expect.any(String),
    });
    expect(await provider().validateCustomer({ ...meter, customerId: '99999999999' })).toBeUndefined();
  });

  test('lists only billers with products, each under a code of its own', async () => {
    const billers = await provider().listBillers();
    expect(new Set(billers.map(({ category }) => category)).size).toBe(6);
    for (const { products } of billers) {
      expect(products).not.toEqual([]);
      expect(new Set(products.map(({ code }) => code)).size).toBe(products.length);
    }
  });

  describe.each([
    ['transfer', (ending) => transferOrder(orderer(), ending ? { accountNumber: `100000000${ending}` } : {})],
    ['bill', (ending) => billOrder(orderer(), { customerId: `4500000000${ending}` })],
  ])('a %s', (_kind, orderEnding) => {
    test.each([
      ['that succeeds', 0, ['successful', 'pending'], 'successful'],
      ['that is refused', 1, ['failed'], 'failed'],
      ['that fails later', 2, ['pending'], 'failed'],
      ['whose reply is lost', 3, ['pending'], 'successful'],
      ['that is stuck', 4, ['pending'], 'pending'],
    ])('%s never gets an answer that a re-query contradicts', async (_what, ending, first, last) => {
      const order = orderEnding(ending);
      expect(first).toContain((await send(order)).status);
      expect((await provider().requery(order)).status).toBe(last);
      expect((await provider().requery({ ...order, submittedAt: later(live.now, -HOUR_MS) })).status).toBe(
        last,
      );
    });

    test('has a reference of its own, and sent again gives the first result', async () => {
      const order = orderEnding(0);
      expect(orderEnding(0).providerReference).not.toBe(order.providerReference);
      await send(order);
      const result = await provider().requery(order);
      expect(await send(order)).toEqual(result);
    });
  });

  test('delivers 20 bare digits for a prepaid meter, and a card for each exam PIN', async () => {
    expect((await send(billOrder(orderer()))).delivery.token).toMatch(/^\d{20}$/);
    const [{ code: productCode }] = (await provider().listBillers()).find(
      ({ code }) => code === 'waec',
    ).products;
    const cards = billOrder(orderer(), {
      billerCode: 'waec',
      productCode,
      customerId: null,
      quantity: 3,
      deliverable: 'pins',
    });
    expect(new Set((await send(cards)).delivery.pins.map(({ pin }) => pin)).size).toBe(3);
  });
});
