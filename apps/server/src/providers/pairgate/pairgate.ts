import { BUNDLED_BILLERS, type Biller, KOBO_PER_NAIRA, type Kobo } from '@naira/rules';
import type { ProviderSettings } from '../../platform/provider-settings.ts';
import { type BillsProvider, type LiveTools, PENDING, refusedOurAccount } from '../live-tools.ts';
import { wholeKobo } from '../micro-naira.ts';
import type { BillOrder, Order, Outcome } from '../payments-provider.ts';
import type { ProviderRecord } from '../provider-account.ts';
import { type Reply, providerHttp } from '../provider-http.ts';
import { at, firstText, microNairaAt, textAt } from '../read-json.ts';
import { findOrder, keepCode } from './order-codes.ts';

const PAIRGATE_BILLERS = BUNDLED_BILLERS.filter(
  ({ code, category }) => category === 'betting' || code === 'neco',
);
const DECLINED: Outcome = { status: 'failed', message: 'The biller could not complete this purchase.' };

/** It cannot be asked by our reference, so it never answers `not_found`, and no order is sent to it twice. */
export function pairgate(
  settings: NonNullable<ProviderSettings['pairgate']>,
  tools: LiveTools,
): BillsProvider {
  const headers = { authorization: `Bearer ${settings.apiKey}`, 'cache-control': 'no-cache' };
  const http = providerHttp({ name: 'Pairgate', url: settings.url, headers });
  const billers = onSale(settings.necoPriceKobo);
  const serves = (billerCode: string): boolean => PAIRGATE_BILLERS.some(({ code }) => code === billerCode);

  async function findPurchase(providerReference: string): Promise<unknown> {
    const known = await findOrder(tools.db, 'providerReference', providerReference);
    return known && dataOf(await http.get('/transaction/status', { reference_code: known.code }));
  }

  const requery = async (order: Order): Promise<Outcome> =>
    pairgateOutcome(await findPurchase(order.providerReference));

  return {
    serves,
    requery,
    listBillers: () => Promise.resolve(billers),
    async validateCustomer({ billerCode, customerId }) {
      const reply = await http.post('/bet/verify', { provider_id: billerCode, customer_id: customerId });
      const isRefused = [400, 404, 422].includes(reply.status) && textAt(reply.body, 'status') === 'error';
      if (isRefused || at(dataOf(reply), 'status') === false) return undefined;
      const name = textAt(dataOf(reply), 'customer_name');
      if (!name) throw reply.unusable();
      return { name };
    },
    async payBill(order) {
      const reply = await http.post(...purchaseRequest(order));
      const refusal = refusalIn(tools, reply);
      if (refusal) return refusal;
      const code = textAt(dataOf(reply), 'reference_code');
      if (!code) throw reply.unusable();
      await keepCode(tools.db, order.providerReference, code);
      // The reply says only that the order was taken.
      return requery(order);
    },
    account: {
      name: 'Pairgate',
      carries: (movement) => movement.kind === 'bill' && serves(movement.billerCode),
      async balance() {
        const reply = await http.get('/wallet/balance');
        const balance = microNairaAt(dataOf(reply), 'balance');
        if (balance === undefined) throw reply.unusable();
        return wholeKobo(balance);
      },
      async findRecord({ providerReference }) {
        const purchase = await findPurchase(providerReference);
        if (!purchase) return undefined;
        const settledMicroNaira = microNairaAt(purchase, 'amount');
        return { providerReference, status: statusOf(purchase), amountKobo: undefined, settledMicroNaira };
      },
    },
  };
}

/** Reads a status reply or a signed webhook. */
export function pairgateOutcome(purchase: unknown): Outcome {
  const status = statusOf(purchase);
  if (status !== 'successful') return status === 'failed' ? DECLINED : PENDING;
  const pin = textAt(purchase, 'pin');
  const serial = firstText(purchase, ['serial', 'serial_number']) ?? '';
  return pin ? { status, delivery: { pins: [{ pin, serial }] } } : { status };
}

function statusOf(purchase: unknown): ProviderRecord['status'] {
  const status = at(purchase, 'test_mode') === true ? '' : (textAt(purchase, 'status')?.toLowerCase() ?? '');
  if (['successful', 'success', 'completed'].includes(status)) return 'successful';
  return ['failed', 'refunded', 'reversed'].includes(status) ? 'failed' : 'pending';
}

/** Each exam PIN is a purchase of its own to Pairgate, so they are sold singly. */
function onSale(necoPriceKobo: Kobo | undefined): Biller[] {
  return PAIRGATE_BILLERS.flatMap((biller) => {
    if (biller.category === 'betting') return biller;
    const products = biller.products.map((product) => ({
      ...product,
      priceKobo: necoPriceKobo,
      mostUnits: 1,
    }));
    return necoPriceKobo ? { ...biller, products } : [];
  });
}

function purchaseRequest(order: BillOrder): [path: string, body: unknown] {
  const common = { provider_id: order.billerCode, reference: order.providerReference };
  return order.billerCode === 'neco'
    ? ['/education/purchase', { ...common, quantity: order.quantity }]
    : [
        '/bet/purchase',
        { ...common, customer_id: order.customerId, amount: order.amountKobo / KOBO_PER_NAIRA },
      ];
}

function refusalIn(tools: LiveTools, { status, body }: Reply): Outcome | undefined {
  const message = textAt(body, 'message') ?? '';
  if (!message || status >= 500 || /duplicate|already/i.test(message)) return undefined;
  if (status === 401 || status === 403) return refusedOurAccount(tools, 'Pairgate', 'the API key');
  if (status >= 400 && /insufficient/i.test(message))
    return refusedOurAccount(tools, 'Pairgate', 'our balance is too low');
  return status === 422 ? DECLINED : undefined;
}

function dataOf(reply: Reply): unknown {
  if (reply.status >= 300 || textAt(reply.body, 'status') !== 'success') throw reply.unusable();
  return at(reply.body, 'data');
}
