import type { BillDetails, Transaction } from '@naira/contract';
import { BUNDLED_BILLERS, type Biller, HOUR_MS, type Kobo, MINUTE_MS, SECOND_MS, naira } from '@naira/rules';
import { sql } from 'kysely';
import { pino } from 'pino';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Outcome } from '../../providers/payments-provider.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

interface Script {
  reply: Outcome;
  /** By provider reference. Any other payment stays pending. */
  requeries: Map<string | null, Outcome>;
  billers: readonly Biller[];
  meterMinKobo?: Kobo;
  isDown?: boolean;
}

let script: Script;
beforeEach(
  () => void (script = { reply: { status: 'pending' }, requeries: new Map(), billers: BUNDLED_BILLERS }),
);

const logLines: string[] = [];
const server = useTestServer({
  log: pino({ level: 'trace' }, { write: (line) => void logLines.push(line) }),
  adaptProviders: (providers) => ({
    ...providers,
    payments: {
      ...providers.payments,
      listBillers: () => Promise.resolve(script.billers),
      validateCustomer: () =>
        script.isDown
          ? Promise.reject(new Error('Timed out'))
          : Promise.resolve({ name: 'ADAEZE OKAFOR', minKobo: script.meterMinKobo }),
      payBill: () => Promise.resolve(script.reply),
      requery: ({ providerReference }) =>
        Promise.resolve(script.requeries.get(providerReference) ?? { status: 'pending' }),
    },
  }),
});

const PREPAID = {
  billerCode: 'ikeja-electric',
  productCode: 'prepaid',
  customerId: '45000000000',
  amountKobo: naira(2_000),
};
const THREE_CARDS = { billerCode: 'waec', quantity: 3 };
const TOKEN = '04821093755162084773';
const CARDS = [
  { pin: '731904628815', serial: 'WRN182135587' },
  { pin: '550218937746', serial: 'WRN182135588' },
];
const WITH_TOKEN: Outcome = { status: 'successful', delivery: { token: TOKEN } };
const FAILED: Outcome = { status: 'failed', message: 'Vending failed.' };

async function purchase(bill: BillDetails, reply: Outcome) {
  script.reply = reply;
  const ada = await server.customer({ balanceKobo: naira(20_000) });
  const first = await ada.api('POST /v1/bills', { body: { ...ada.pay(), ...bill } });
  const now = async (): Promise<Transaction & { balanceKobo: Kobo }> => ({
    ...(await ada.transaction(first.id)),
    balanceKobo: await ada.balance(),
  });
  return {
    ada,
    first,
    now,
    requeriesSay: (outcome: Outcome) => script.requeries.set(first.providerReference, outcome),
    event: (status: 'SUCCESSFUL' | 'FAILED') =>
      server.webhook({ reference: first.providerReference ?? '', amount: first.amountKobo / 100, status }),
    caseKinds: async () =>
      (
        await server.context.db
          .selectFrom('cases')
          .select('kind')
          .where('transactionId', '=', first.id)
          .execute()
      ).map(({ kind }) => kind),
  };
}

describe('tokens', () => {
  test('a prepaid success without its token stays pending until the token comes', async () => {
    const bill = await purchase(PREPAID, { status: 'successful' });
    bill.requeriesSay({ status: 'successful', delivery: { units: '9.5 kWh' } });
    await bill.event('SUCCESSFUL');
    await server.advance(10 * MINUTE_MS);
    expect(await bill.now()).toMatchObject({ status: 'pending', token: null, balanceKobo: 1_800_000 });
    expect(await bill.caseKinds()).toEqual(['stuck_payment']);

    bill.requeriesSay(WITH_TOKEN);
    await server.advance(HOUR_MS);
    expect(await bill.now()).toMatchObject({ status: 'successful', token: TOKEN, balanceKobo: 1_800_000 });
  });

  test('a success event fetches the token at once, and a repeat cannot replace it', async () => {
    const bill = await purchase(PREPAID, { status: 'pending' });
    bill.requeriesSay(WITH_TOKEN);
    await bill.event('SUCCESSFUL');
    bill.requeriesSay({ status: 'successful', delivery: { token: '1'.repeat(20) } });
    await bill.event('SUCCESSFUL');
    expect(await bill.now()).toMatchObject({ status: 'successful', token: TOKEN, balanceKobo: 1_800_000 });
  });

  test('key-change tokens keep their order', async () => {
    const extraTokens = [
      { label: 'Key change 1', token: '7'.repeat(20) },
      { label: 'Key change 2', token: '3'.repeat(20) },
    ];
    const bill = await purchase(PREPAID, { status: 'successful', delivery: { token: TOKEN, extraTokens } });
    expect(await bill.now()).toMatchObject({ token: TOKEN, extraTokens });
  });

  test('a failure event after the token refunds only once a re-query confirms it, and only once', async () => {
    const bill = await purchase(PREPAID, WITH_TOKEN);
    bill.requeriesSay({ status: 'successful' });
    await bill.event('FAILED');
    await server.advance(0);
    expect(await bill.now()).toMatchObject({ status: 'successful', token: TOKEN, balanceKobo: 1_800_000 });

    bill.requeriesSay(FAILED);
    for (let repeat = 0; repeat < 2; repeat += 1) {
      await bill.event('FAILED');
      await server.advance(0);
      expect(await bill.now()).toMatchObject({ status: 'reversed', balanceKobo: 2_000_000 });
    }
  });

  test('a success after the refund debits nothing, gives no token and goes to staff', async () => {
    const bill = await purchase(PREPAID, { status: 'pending' });
    await bill.event('FAILED');
    bill.requeriesSay(WITH_TOKEN);
    await bill.event('SUCCESSFUL');
    await server.advance(HOUR_MS);
    expect(await bill.now()).toMatchObject({ status: 'reversed', token: null, balanceKobo: 2_000_000 });
    expect(await bill.caseKinds()).toEqual(['late_success']);
  });
});

describe('exam cards', () => {
  const TWO_OF_THREE: Outcome = { status: 'successful', delivery: { pins: CARDS }, undeliveredUnits: 1 };

  test('a missing card is refunded once, and only when the provider confirms it', async () => {
    const bill = await purchase(THREE_CARDS, { status: 'successful', delivery: { pins: CARDS } });
    expect(await bill.now()).toMatchObject({ status: 'pending', balanceKobo: 500_000 });

    bill.requeriesSay(TWO_OF_THREE);
    await server.advance(30 * SECOND_MS);
    await bill.event('SUCCESSFUL');
    expect(await bill.now()).toMatchObject({ status: 'successful', pins: CARDS, balanceKobo: 1_000_000 });
    const refunds = await bill.ada.api('GET /v1/transactions', { query: { type: 'refund' } });
    expect(refunds.items).toMatchObject([{ amountKobo: 500_000, subjectId: bill.first.id }]);
  });

  test('a reversal after a part refund returns only the rest', async () => {
    const bill = await purchase(THREE_CARDS, TWO_OF_THREE);
    bill.requeriesSay(FAILED);
    await bill.event('FAILED');
    await server.advance(0);
    expect(await bill.now()).toMatchObject({ status: 'reversed', balanceKobo: 2_000_000 });
  });

  test('cards that came are never refunded, whatever count comes with them', async () => {
    const bill = await purchase(THREE_CARDS, { ...TWO_OF_THREE, undeliveredUnits: 3 });
    expect(await bill.now()).toMatchObject({ status: 'successful', pins: CARDS, balanceKobo: 1_000_000 });
  });

  test('with every card confirmed undelivered, the whole payment comes back', async () => {
    const bill = await purchase(THREE_CARDS, { status: 'successful', undeliveredUnits: 3 });
    expect(await bill.now()).toMatchObject({ status: 'failed', pins: null, balanceKobo: 2_000_000 });
  });
});

test('no token or PIN is in the log, or readable in any table', async () => {
  const bills = [
    await purchase(PREPAID, WITH_TOKEN),
    await purchase({ ...THREE_CARDS, quantity: 2 }, { status: 'successful', delivery: { pins: CARDS } }),
  ];
  await server.advance(0);
  expect(await Promise.all(bills.map((bill) => bill.now()))).toMatchObject([
    { token: TOKEN },
    { pins: CARDS },
  ]);

  const { db } = server.context;
  const stored = await Promise.all(
    (await db.introspection.getTables()).map(
      async ({ name }) =>
        (await sql`select row_to_json(whole)::text from ${sql.table(name)} whole`.execute(db)).rows,
    ),
  );
  for (const text of [JSON.stringify(stored), logLines.join()]) {
    expect(text).toContain(bills[0]?.first.reference);
    for (const secret of [TOKEN, ...CARDS.map(({ pin }) => pin)]) expect(text).not.toContain(secret);
  }
});

describe("the provider's catalogue", () => {
  const JAMB: Biller = {
    code: 'jamb',
    name: 'JAMB',
    category: 'exam',
    customerField: { kind: 'text', label: 'Profile code' },
    products: [{ code: 'utme', name: 'UTME', priceKobo: naira(7_700), deliverable: 'pins' }],
  };

  test('decides what is sold, its fields, its quantities and its price', async () => {
    script.billers = [JAMB];
    const ada = await server.customer({ balanceKobo: naira(20_000) });
    const buy = (bill: Partial<BillDetails>) =>
      ada.api('POST /v1/bills', {
        body: { ...ada.pay(), billerCode: 'jamb', customerId: '0123456789', ...bill },
      });

    expect((await ada.api('GET /v1/billers')).items).toEqual([JAMB]);
    expect(await refusalOf(buy({ billerCode: 'waec' }))).toMatchObject({ field: 'billerCode' });
    expect((await refusalOf(buy({ customerId: undefined }))).message).toContain('Profile code');
    expect(await refusalOf(buy({ quantity: 2 }))).toMatchObject({ message: 'This is sold one at a time.' });
    expect(await refusalOf(buy({ amountKobo: naira(7_200) }))).toMatchObject({ code: 'price_changed' });
    expect(await buy({})).toMatchObject({ amountKobo: 770_000, customerId: '0123456789' });
  });

  test("a meter's own minimum applies", async () => {
    script.meterMinKobo = naira(5_000);
    expect((await refusalOf(purchase(PREPAID, WITH_TOKEN))).message).toBe('The least you can pay is ₦5,000.');
  });

  test('an outage is not reported as an unknown meter', async () => {
    script.isDown = true;
    expect(await refusalOf(purchase(PREPAID, WITH_TOKEN))).toMatchObject({ code: 'provider_unavailable' });
  });
});
