import { type Answer, type FakeHttp, type Fields, serveFake } from './fake-http.ts';

export const PAIRGATE_KEY = 'pairgate-key-for-tests';

export interface FakePairgate extends FakeHttp {
  purchases: Fields[];
}

const success = (data: unknown): Answer => [200, { code: 200, status: 'success', data }];
export const pairgateError = (status: number, message: string): Answer => [
  status,
  { code: status, status: 'error', message },
];

export async function fakePairgate(): Promise<FakePairgate> {
  const purchases: Fields[] = [];

  function purchase(fields: Fields, status: string, amount: number): Answer {
    if (purchases.some(({ reference }) => reference === fields.reference))
      return pairgateError(422, 'Duplicate reference');
    const code = `TRX${purchases.length + 1}`;
    purchases.push({ reference: fields.reference, reference_code: code, status, amount });
    return success({ status: true, reference_code: code });
  }

  const http = await serveFake(
    {
      'GET /wallet/balance': () => success({ balance: 400_000, currency: 'NGN' }),
      'POST /bet/verify': ({ fields }) =>
        fields.customer_id === '45000000000'
          ? success({ customer_name: 'Tunde Bakare' })
          : pairgateError(422, 'Invalid customer'),
      'POST /bet/purchase': ({ fields }) => purchase(fields, 'successful', Number(fields.amount)),
      // The PIN comes later, by webhook.
      'POST /education/purchase': ({ fields }) => purchase(fields, 'processing', 2050),
      'GET /transaction/status': ({ fields }) => {
        const found = purchases.find((row) => row.reference_code === fields.reference_code);
        return found ? success(found) : pairgateError(404, 'Transaction not found');
      },
    },
    ({ headers }) =>
      headers.authorization === `Bearer ${PAIRGATE_KEY}` ? undefined : pairgateError(401, 'Invalid API key'),
  );
  return { ...http, purchases };
}
