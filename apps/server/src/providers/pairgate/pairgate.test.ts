import { DAY_MS, later } from '@naira/rules';
import { expect, test } from 'vitest';
import { HTML_PAGE } from '../../testing/fakes/fake-http.ts';
import { pairgateError } from '../../testing/fakes/fake-pairgate.ts';
import { billOrder, useLiveAdapters } from '../../testing/fakes/live-adapters.ts';

const live = useLiveAdapters();
const bet = () => billOrder(live, { billerCode: 'sportybet', productCode: 'top-up', deliverable: null });

test('names a betting account, funds it, and is asked about it from another node', async () => {
  const order = bet();
  expect(await live.payments.validateCustomer(order)).toEqual({ name: 'Tunde Bakare' });
  expect(await live.payments.validateCustomer({ ...order, customerId: 'nobody' })).toBeUndefined();
  expect(await live.payments.payBill(order)).toEqual({ status: 'successful' });
  expect(live.fakes.pairgate.purchases.at(-1).amount).toBe(2000);
  expect(await live.configured().payments.requery(order)).toEqual({ status: 'successful' });
  await expect(live.payments.payBill(order)).rejects.toThrow('HTTP 422');
});

test.each([[HTML_PAGE], ['hang up'], [pairgateError(500, 'Insufficient workers')]])(
  'a purchase whose reply is lost stays pending, so it is never sent again (%#)',
  async (answer) => {
    const order = bet();
    live.fakes.pairgate.garbleNext('POST /bet/purchase', answer);
    await expect(live.payments.payBill(order)).rejects.toThrow('Pairgate');
    expect(await live.payments.requery({ ...order, submittedAt: later(live.now, -DAY_MS) })).toEqual({
      status: 'pending',
    });
  },
);

test('a clear refusal fails', async () => {
  live.fakes.pairgate.refuseNext('POST /bet/purchase', pairgateError(400, 'Insufficient balance'));
  expect((await live.payments.payBill(bet())).status).toBe('failed');
});
