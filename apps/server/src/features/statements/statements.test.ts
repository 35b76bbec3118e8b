import type { QueryOf } from '@naira/contract';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addDays,
  decimalNaira,
  lagosDay,
  naira,
  parseNaira,
  startOfDay,
} from '@naira/rules';
import fc from 'fast-check';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import type { TestCustomer } from '../../testing/sandbox-driver.ts';
import { seedHistory } from '../../testing/seed-history.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';
import { readStatement } from './read-statement.ts';

type Query = QueryOf<'GET /v1/statement'>;
type Row = Record<'Date' | 'Time' | 'Description' | 'Narration' | 'Debit' | 'Credit' | 'Balance', string>;

const server = useTestServer();
const owner = () => server.customer({ balanceKobo: naira(100_000) });

async function csvRows(customer: TestCustomer, query: Query = {}) {
  const file = await customer.api('GET /v1/statement', { query: { format: 'csv', ...query } });
  return Papa.parse<Row>(await file.text(), { header: true, skipEmptyLines: true }).data;
}

async function pdfPages(customer: TestCustomer) {
  const file = await customer.api('GET /v1/statement', { query: { format: 'pdf' } });
  return (await extractText(new Uint8Array(await file.arrayBuffer()))).text;
}

function expectToAddUp(rows: Row[]) {
  const koboOf = (text = '') => parseNaira(text) ?? 0;
  let balanceKobo: number = koboOf(rows[0]?.Balance);
  for (const { Debit, Credit, Balance } of rows) {
    balanceKobo += koboOf(Credit) - koboOf(Debit);
    expect(koboOf(Balance)).toBe(balanceKobo);
  }
}

test('charges are itemised, and a reversal is a debit and a later refund', async () => {
  await server.changeConfig(({ levies }) => void (levies.stampDuty.on = true));
  const customer = await owner();
  const { createdAt } = await customer.transfer({
    accountNumber: '1000000002',
    amountKobo: naira(10_000),
    narration: 'Rent',
  });
  await server.advance(MINUTE_MS);
  await server.changeConfig(({ levies }) => void (levies.stampDuty.on = false));

  const rows = await csvRows(customer);
  expect(
    rows.map((row) => [row.Description.split(/ (to|from|·) /)[0], row.Debit, row.Credit, row.Balance]),
  ).toEqual([
    ['Opening balance', '', '', '0.00'],
    ['Credit', '', '100000.00', '100000.00'],
    ['Transfer', '10000.00', '', '90000.00'],
    ['Fee', '25.00', '', '89975.00'],
    ['Stamp duty', '50.00', '', '89925.00'],
    ['Refund', '', '10000.00', '99925.00'],
    ['Fee refund', '', '25.00', '99950.00'],
    ['Stamp duty refund', '', '50.00', '100000.00'],
    ['Closing balance', '', '', '100000.00'],
  ]);
  const lagosTime = new Date(Date.parse(createdAt) + HOUR_MS).toISOString().slice(11, 19);
  expect(rows[2]).toMatchObject({ Narration: 'Rent', Time: lagosTime });
});

test('any period opens and closes on the balances that the wallet had at Lagos midnight', async () => {
  const now = await server.advance(0);
  const first = addDays(lagosDay(now), 1);
  await server.advance(Math.ceil((startOfDay(first).getTime() - now.getTime()) / MINUTE_MS) * MINUTE_MS);
  const customer = await owner();
  const balances = ['0.00'];
  for (let day = 0; day < 4; day += 1) {
    if (day !== 2) await customer.transfer({ amountKobo: naira(1000 + day) });
    balances.push(decimalNaira(await customer.balance()));
    await server.advance(DAY_MS);
  }

  const day = fc.integer({ min: 0, max: 3 });
  const agrees = fc.asyncProperty(day, day, async (one, other) => {
    const [from, to] = [Math.min(one, other), Math.max(one, other)];
    const rows = await csvRows(customer, { from: addDays(first, from), to: addDays(first, to) });
    expect([rows[0]?.Balance, rows.at(-1)?.Balance]).toEqual([balances[from], balances[to + 1]]);
    expectToAddUp(rows);
  });
  await fc.assert(agrees, { seed: 1, numRuns: 25 });
  expect(await csvRows(customer, { from: '1990-01-01', to: '1990-12-31' })).toMatchObject([
    { Balance: '0.00' },
    { Balance: '0.00' },
  ]);
  expect((await csvRows(customer, { to: '2999-12-31' })).at(-1)?.Date).toBe(addDays(first, 4));
});

test.each([
  [{ from: '2027-01-05', to: '2027-01-04' }, 'to'],
  [{ from: '2999-01-01', to: '2999-01-02' }, 'from'],
  [{ from: '2027-02-30' }, 'from'],
])('%o is refused', async (query, field) => {
  expect(await refusalOf(csvRows(await owner(), query))).toMatchObject({ code: 'invalid_input', field });
});

test('text stays text in a spreadsheet', async () => {
  const customer = await owner();
  const guarded = [
    '=1+1',
    '+234',
    '-2+SUM(A1)',
    '@home',
    '0012345678901234567',
    '1e5',
    '3/4',
    '5 March',
    'TRUE',
  ];
  const plain = ['2 crates of eggs', 'Rent, "Ọ̀ṣun" flat ₦5', 'May rent'];
  for (const narration of [...guarded, ...plain]) await customer.transfer({ narration });
  const transfers = (await csvRows(customer)).filter((row) => row.Description.startsWith('Transfer'));
  expect(transfers.map((row) => row.Narration)).toEqual([...guarded.map((text) => `'${text}`), ...plain]);
});

test('the PDF prints ₦ and Yoruba, Igbo and Hausa letters', async () => {
  const customer = await owner();
  await customer.transfer({ narration: 'Ọláolúwa Ṅkem Ɗanjuma ƙasa 🎉' });
  await customer.transfer({ narration: 'Adéṣọ̀lá' });
  const [page = ''] = await pdfPages(customer);
  expect(page).toContain('Ọláolúwa Ṅkem Ɗanjuma ƙasa □');
  expect(page.replace(/\s/g, '')).toContain('Adéṣọ̀lá');
  expect(page).toContain('₦93,980.00');

  // The font is shared between statements, and a glyph first met as part of ž must still copy as z.
  for (const narration of ['žĵŵ', 'zjw']) {
    const another = await owner();
    await another.transfer({ narration });
    expect((await pdfPages(another)).join()).toContain(narration);
  }
});

test('a long statement has every line once, and leaves out what lands while it is read', async () => {
  const customer = await owner();
  await server.advance(MINUTE_MS);
  await seedHistory(server.context.db, customer.id, 700, await server.advance(0));
  const rows = await csvRows(customer);
  expect(rows).toHaveLength(703);
  expectToAddUp(rows);
  expect((await pdfPages(customer)).join().match(/Invoice \d+/g)).toHaveLength(700);

  const statement = await readStatement(server.context, customer.id, {});
  const lines = [];
  for await (const batch of statement.batches) {
    lines.push(...batch);
    if (lines.length === batch.length) await customer.transfer();
  }
  expect(lines).toHaveLength(701);
  expect([lines.at(-1)?.balanceKobo, statement.closingKobo]).toEqual([9_999_300, 9_999_300]);
});
