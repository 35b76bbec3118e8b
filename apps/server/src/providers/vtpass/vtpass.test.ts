import { MINUTE_MS, later, naira } from '@naira/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HTML_PAGE, THROTTLED } from '../../testing/fakes/fake-http.ts';
import { FAKE_TOKEN, vtpassCode } from '../../testing/fakes/fake-vtpass.ts';
import { billOrder, useLiveAdapters } from '../../testing/fakes/live-adapters.ts';
import { readDelivery } from './read-delivery.ts';

const live = useLiveAdapters();
const fake = () => live.fakes.vtpass;
const OTHER = '11112222333344445555';
const orPending = (outcome) => outcome.catch(() => ({ status: 'pending' }));

test.each([
  [{ token: FAKE_TOKEN, units: 79.9 }, { units: '79.9 kWh' }],
  [{ Token: `Token : ${FAKE_TOKEN}`, Units: '79.9 kWh' }, { units: '79.9 kWh' }],
  [{ token: 'N/A', purchased_code: `Token : Token : ${FAKE_TOKEN}` }, {}],
  [{ Token: '2636-2054-4059-8275-7802', PurchasedUnits: '4' }, { units: '4 kWh' }],
  [{ token: '2636 2054 4059 8275 7802' }, {}],
  [{ mainToken: FAKE_TOKEN, bonusToken: OTHER }, { extraTokens: [{ label: 'Bonus token', token: OTHER }] }],
  [
    { token: FAKE_TOKEN, kct1: OTHER, kct2: null },
    { extraTokens: [{ label: 'Key change token 1', token: OTHER }] },
  ],
  [
    { purchased_code: `Token : ${FAKE_TOKEN} Bonus Token : ${OTHER}` },
    { extraTokens: [{ label: 'Bonus token', token: OTHER }] },
  ],
])('reads the token in %j', async (fields, rest) => {
  fake().deliveries.push(fields);
  expect(await live.payments.payBill(billOrder(live))).toEqual({
    status: 'successful',
    delivery: { token: FAKE_TOKEN, ...rest },
  });
});

test.each([
  [{ token: '123' }],
  [{ token: `${FAKE_TOKEN}9` }],
  [{ token: '2636 2054 4059 8275 7802 1111' }],
  [{ purchased_code: `Token : N/A Bonus Token : ${OTHER}` }],
])('neither guesses at nor refunds %j', async (fields) => {
  fake().deliveries.push(fields);
  expect(await live.payments.payBill(billOrder(live))).toEqual({ status: 'successful' });
});

test('any token survives any grouping and prefix', () => {
  const shapes = [
    fc.stringMatching(/^\d{20}$/),
    fc.constantFrom('', ' ', '-'),
    fc.constantFrom('', 'Token : ', 'Token: Token:'),
  ];
  fc.assert(
    fc.property(
      ...shapes,
      (token, gap, prefix) =>
        readDelivery({ token: prefix + token.match(/.{4}/g).join(gap) }, 'token').token === token,
    ),
    { seed: 1 },
  );
});

test.each([
  [{ cards: '[{"Serial":"WRN1","Pin":"012345678"}]' }, [['012345678', 'WRN1']]],
  [
    { purchased_code: 'Serial No:WRN1, pin: 012345678||Serial No:WRN2, pin: 987654321' },
    [
      ['012345678', 'WRN1'],
      ['987654321', 'WRN2'],
    ],
  ],
  [{ Pin: 'Pin : 3678251321392432' }, [['3678251321392432', '']]],
])('reads the PINs in %j', (fields, cards) => {
  expect(readDelivery(fields, 'pins').pins).toEqual(cards.map(([pin, serial]) => ({ pin, serial })));
});

test.each(['011', '018', '019', '030', '087'])(
  '%s refuses a purchase, but says nothing in a re-query',
  async (code) => {
    const order = billOrder(live);
    fake().refuseNext('POST /pay', vtpassCode(code));
    fake().refuseNext('POST /requery', vtpassCode(code));
    expect((await live.payments.payBill(order)).status).toBe('failed');
    expect((await live.payments.requery(order)).status).toBe('pending');
  },
);

test.each([
  [HTML_PAGE],
  [THROTTLED],
  [[503, { code: '016' }]],
  [vtpassCode('083')],
  [vtpassCode('777')],
  [[200, '']],
])('a purchase answered %j is pending until the re-query', async (answer) => {
  const order = billOrder(live);
  fake().garbleNext('POST /pay', answer);
  expect(await orPending(live.payments.payBill(order))).toEqual({ status: 'pending' });
  expect((await live.payments.requery(order)).delivery.token).toBe(FAKE_TOKEN);
});

test('an unknown request is absent only after two minutes', async () => {
  const order = billOrder(live);
  expect((await live.payments.requery(order)).status).toBe('pending');
  expect(
    (await live.payments.requery({ ...order, submittedAt: later(live.now, -2 * MINUTE_MS) })).status,
  ).toBe('not_found');
});

test('a reference begins with the Lagos time, and airtime goes to the number chosen', async () => {
  expect(live.payments.newReference('bill', crypto.randomUUID(), new Date('2027-01-06T23:30:00Z'))).toMatch(
    /^202701070030\w{20}$/,
  );
  await live.payments.payBill(
    billOrder(live, { billerCode: '9mobile-airtime', customerId: '+2348091112222', deliverable: null }),
  );
  expect(fake().callsTo('POST /pay').at(-1).fields).toMatchObject({
    serviceID: 'etisalat',
    phone: '08091112222',
    amount: 2000,
  });
});

test('the catalogue holds what is served, at their prices, and is read once', async () => {
  const { payments } = live.configured({ PAIRGATE_API_KEY: '', PAIRGATE_WEBHOOK_SECRET: '' });
  const before = fake().callsTo('GET /services').length;
  const [billers] = await Promise.all([payments.listBillers(), payments.listBillers()]);
  await payments.listBillers();
  expect(fake().callsTo('GET /services').length - before).toBe(5);
  expect(billers.map(({ code }) => code)).toEqual([
    'mtn-airtime',
    '9mobile-airtime',
    'mtn-data',
    'ikeja-electric',
    'dstv',
    'waec',
    'jamb',
  ]);
  expect(billers[2].products).toMatchObject([
    { code: 'mtn-10mb-100', priceKobo: naira(100), group: 'Daily' },
    { code: 'mtn-100mb-1000', priceKobo: naira(1000), group: 'Monthly' },
  ]);
  expect(billers[6]).toMatchObject({
    customerField: { label: 'JAMB profile code' },
    products: [{ mostUnits: 1 }],
  });
});

test("one provider's outage hides only its own billers, and is not remembered", async () => {
  const { payments } = live.configured({ NECO_PRICE_NAIRA: '' });
  fake().refuseNext('GET /services', HTML_PAGE);
  expect(new Set((await payments.listBillers()).map(({ category }) => category))).toEqual(
    new Set(['betting']),
  );
  expect((await payments.listBillers()).map(({ code }) => code)).toContain('dstv');
});
