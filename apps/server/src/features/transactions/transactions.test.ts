import type { QueryOf, Transaction } from '@naira/contract';
import { HOUR_MS, MINUTE_MS, SECOND_MS, kobo, naira } from '@naira/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import type { TestCustomer } from '../../testing/sandbox-driver.ts';
import { seedHistory } from '../../testing/seed-history.ts';
import { useTestServer } from '../../testing/test-server.ts';

type Query = QueryOf<'GET /v1/transactions'>;

const server = useTestServer({ startsAt: '2027-01-06T22:30:00Z' });

async function pagesOf(customer: TestCustomer, query: Query): Promise<Transaction[][]> {
  const pages: Transaction[][] = [];
  let cursor: string | undefined;
  do {
    const page = await customer.api('GET /v1/transactions', { query: { ...query, cursor } });
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

describe('a short history', () => {
  let ada: TestCustomer;
  const made: Record<string, Transaction> = {};
  const found = async (query: Query) =>
    (await pagesOf(ada, query))
      .flat()
      .map(({ id }) => Object.keys(made).find((name) => made[name]?.id === id) ?? 'deposit');

  beforeAll(async () => {
    ada = await server.customer({ balanceKobo: naira(900_000) });
    made.rent = await ada.transfer({ amountKobo: naira(5_000), narration: 'Rent for Adéṣọ̀lá and Ɗanladi' });
    made.discount = await ada.transfer({
      accountNumber: '0000000220',
      amountKobo: kobo(50_050),
      narration: "10% off Sa’adatu's a_b\\c",
    });
    made.refused = await ada.transfer({ accountNumber: '1000000001' });
    made.reversed = await ada.transfer({ accountNumber: '1000000002' });
    await server.advance(30 * SECOND_MS);
    await server.advance(HOUR_MS - MINUTE_MS);
    made.pending = await ada.transfer({ accountNumber: '1000000004' });
    made.airtime = await ada.api('POST /v1/bills', {
      body: { ...ada.pay(), billerCode: 'mtn-airtime', customerId: '08139876543', amountKobo: naira(500) },
    });
    await (
      await server.customer({ balanceKobo: naira(9_000) })
    ).transfer({ amountKobo: naira(5_000), narration: 'Rent' });
  });

  test.each<[Query, string[]]>([
    [{}, ['airtime', 'pending', 'reversed', 'refused', 'discount', 'rent', 'deposit']],
    [{ type: 'transfer', limit: 2 }, ['pending', 'reversed', 'refused', 'discount', 'rent']],
    [{ type: 'bill' }, ['airtime']],
    [{ status: 'pending' }, ['pending']],
    [{ status: 'failed' }, ['refused']],
    [{ status: 'reversed', type: 'bill' }, []],
    [{ status: 'successful', type: 'transfer', limit: 1 }, ['discount', 'rent']],
    [{ from: '2027-01-07' }, ['airtime', 'pending']],
    [{ from: '2027-01-06', to: '2027-01-06', status: 'successful' }, ['discount', 'rent', 'deposit']],
    [{ to: '2027-01-06', search: 'mtn' }, []],
  ])('is filtered by %j', async (query, names) => expect(await found(query)).toEqual(names));

  test.each([
    ...[
      'adesola',
      'ADÉṢỌ̀LÁ',
      'Adéṣọ̀lá'.normalize('NFD'),
      'danladi',
      ' musa  ibrahim ',
      '5k',
      '₦5,000.00',
      'NGN 5,000',
      '5000',
      '5,010',
      'rent 5k',
      '000 001 4579',
      '4579',
    ].map((text) => [text, 'rent']),
    ...['%', '10%', '_', '\\', 'saadatu', "Sa'adatu", '500.50', 'N500.50k'].map((text) => [text, 'discount']),
    ...['0813 987 6543', '+2348139876543', 'mtn', '500'].map((text) => [text, 'airtime']),
  ])('finds %s', async (search, name) => expect(await found({ search })).toEqual([name]));

  test.each(['r%t', 'r_nt', '.*', "'; drop table transactions; --", 'rent 9k'])(
    'takes %s as text',
    async (search) => {
      expect(await found({ search })).toEqual([]);
    },
  );

  test('finds a reference, whole or by its start, in either case', async () => {
    const { reference = '', providerReference } = made.rent ?? {};
    for (const search of [reference.toUpperCase(), reference.slice(0, 8), providerReference ?? ''])
      expect(await found({ search })).toEqual(['rent']);
    expect(await found({ reference })).toEqual(['rent']);
  });
});

describe('a long history', () => {
  let ada: TestCustomer;
  let oldest: Transaction;

  beforeAll(async () => {
    ada = await server.customer({ balanceKobo: naira(900_000) });
    oldest = await ada.transfer({ accountNumber: '1000000001', narration: 'School fees' });
    await seedHistory(server.context.db, ada.id, 4_500, await server.advance(HOUR_MS));
  });

  test('is searched a stretch at a time, and the cursor leads to the oldest match', async () => {
    const pages = await pagesOf(ada, { search: 'school' });
    expect(pages.map((page) => page.map(({ id }) => id))).toEqual([[], [], [oldest.id]]);
  });

  test('gives a rare status, a rare type or a whole reference in one request', async () => {
    for (const query of [{ status: 'failed' }, { type: 'credit' }, { search: oldest.reference }] as const) {
      expect((await pagesOf(ada, query)).map((page) => page.length)).toEqual([1]);
    }
  });

  test('pages through matches without a gap or a repeat', async () => {
    const pages = await pagesOf(ada, { search: 'invoice 7', limit: 7 });
    const ids = pages.flat().map(({ id }) => id);
    expect(ids).toHaveLength(45);
    expect(ids).toEqual([...new Set(ids)].sort().reverse());
  });
});
