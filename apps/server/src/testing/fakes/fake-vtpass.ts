import { SANDBOX_BILL_CUSTOMERS, lagosDay } from '@naira/rules';
import { type Answer, type FakeHttp, type Fields, serveFake } from './fake-http.ts';

export const VTPASS_KEYS = {
  api: 'vtpass-api-key',
  public: 'vtpass-public-key',
  secret: 'vtpass-secret-key',
};
export const FAKE_TOKEN = '26362054405982757802';

/** It treats the sandbox's test meters as the sandbox does. */
export interface FakeVtpass extends FakeHttp {
  /** By request id, as a re-query answers. */
  purchases: Map<unknown, Fields>;
  /** Token or PIN fields for the coming purchases, in place of the usual ones. */
  deliveries: Fields[];
}

const SERVICES: Record<string, string[]> = {
  airtime: ['mtn', 'etisalat'],
  data: ['mtn-data'],
  'tv-subscription': ['dstv', 'showmax'],
  'electricity-bill': ['ikeja-electric'],
  education: ['waec', 'jamb'],
};

const PRICES: Record<string, [code: string, name: string, price: string][]> = {
  'mtn-data': [
    ['mtn-10mb-100', 'N100 100MB - 24 hrs', '100.00'],
    ['mtn-100mb-1000', 'N1000 1.5GB - 30 days', '1000.00'],
    ['mtn-100mb-1000', 'N1000 1.5GB - 30 days', '1000.00'],
    ['mtn-twice', 'N2000 4GB - 30 days', '2000.00'],
    ['mtn-twice', 'N2500 6GB - 30 days', '2500.00'],
  ],
  dstv: [['dstv-padi', 'DStv Padi N4,400', '4400.00']],
  waec: [['waecdirect', 'WASSCE', '900.00']],
  jamb: [['utme-mock', 'UTME PIN (with mock)', '7700.00']],
};

export const vtpassCode = (code: string): Answer => [200, { code, response_description: 'See the code' }];

export async function fakeVtpass(now: () => Date): Promise<FakeVtpass> {
  const purchases = new Map<unknown, Fields>();
  const deliveries: Fields[] = [];
  const customerOf = (fields: Fields): (typeof SANDBOX_BILL_CUSTOMERS)[number] | undefined =>
    SANDBOX_BILL_CUSTOMERS.find(({ value }) => value === fields.billersCode);

  function pay(fields: Fields): Answer {
    const requestId = String(fields.request_id);
    if (purchases.has(requestId)) return vtpassCode('014');
    if (!new RegExp(`^${lagosDay(now()).replaceAll('-', '')}\\d{4}[a-z0-9]*$`).test(requestId))
      return vtpassCode('085');
    if (!/^0\d{10}$/.test(String(fields.phone))) return vtpassCode('011');

    const listed = PRICES[String(fields.serviceID)]?.find(([code]) => code === fields.variation_code);
    const [price, quantity] = [Number(listed?.[2] ?? fields.amount), Number(fields.quantity ?? 1)];
    const envelope = (code: string, status: string): Fields => ({
      code,
      requestId,
      content: {
        transactions: { status, unit_price: String(price), quantity, total_amount: price * quantity * 0.985 },
      },
    });
    const [failed, pending] = [envelope('016', 'failed'), envelope('000', 'pending')];
    const delivered = { ...envelope('000', 'delivered'), ...(deliveries.shift() ?? usualDelivery(fields)) };
    const scripts: Record<string, [Answer, Fields]> = {
      succeeds: [[200, delivered], delivered],
      refused: [[200, failed], failed],
      fails_later: [[200, pending], failed],
      succeeds_later: ['hang up', delivered],
      stays_pending: [vtpassCode('099'), pending],
    };
    const [reply, record] = scripts[customerOf(fields)?.outcome ?? 'succeeds'] ?? ['hang up', pending];
    purchases.set(requestId, record);
    return reply;
  }

  const http = await serveFake(
    {
      'GET /balance': () => [200, { code: 1, contents: { balance: 750_000.5 } }],
      'GET /services': ({ fields }) => {
        const limits = { minimium_amount: '50', maximum_amount: 300_000 };
        return [
          200,
          { content: SERVICES[String(fields.identifier)]?.map((serviceID) => ({ serviceID, ...limits })) },
        ];
      },
      'GET /service-variations': ({ fields: { serviceID } }) => {
        const listed = PRICES[String(serviceID)]?.map(([code, name, price]) => ({
          variation_code: code,
          name,
          variation_amount: price,
        }));
        return [200, { content: { [serviceID === 'dstv' ? 'variations' : 'varations']: listed } }];
      },
      'POST /merchant-verify': ({ fields }) => {
        const name = customerOf(fields)?.name;
        const content = name ? { Customer_Name: name, Min_Purchase_Amount: '' } : { WrongBillersCode: true };
        return [200, { code: '000', content }];
      },
      'POST /pay': ({ fields }) => pay(fields),
      'POST /requery': ({ fields }) =>
        purchases.has(fields.request_id) ? [200, purchases.get(fields.request_id)] : vtpassCode('015'),
    },
    ({ route, headers }) => {
      const second = route.startsWith('GET') ? 'public' : 'secret';
      const isKnown =
        headers['api-key'] === VTPASS_KEYS.api && headers[`${second}-key`] === VTPASS_KEYS[second];
      return isKnown ? undefined : [401, { code: '087' }];
    },
  );
  return { ...http, purchases, deliveries };
}

function usualDelivery({ serviceID, variation_code: product, quantity }: Fields): Fields {
  if (product === 'prepaid') return { purchased_code: `Token : ${FAKE_TOKEN}`, units: '9.5 kWh' };
  if (serviceID === 'jamb') return { Pin: 'Pin : 3678251321392432' };
  const card = (index: number): Fields => ({ Serial: `WRN18213558${index}`, Pin: `37382066525${index}` });
  return serviceID === 'waec'
    ? { cards: Array.from({ length: Number(quantity) }, (_, index) => card(index)) }
    : {};
}
