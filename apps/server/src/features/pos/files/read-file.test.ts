import { deflateRawSync } from 'node:zlib';
import { POS_FILE_LIMITS, decimalNaira, formatNaira, inLagos, kobo } from '@naira/rules';
import fc from 'fast-check';
import { Zip, ZipPassThrough } from 'fflate';
import { describe, expect, test } from 'vitest';
import { workbookOf } from '../../../testing/pos-driver.ts';
import { refusalOf } from '../../../testing/test-server.ts';
import { amountReader } from './amounts.ts';
import { momentReader } from './dates.ts';
import { READERS } from './read-file.ts';

const SEEDED = { seed: 20270106, numRuns: 300 };
const HEADER = 'Terminal ID,Date,Gross,Charges';
const read = (...lines: string[]) => READERS.settlements(Buffer.from(lines.join('\n')));
const EXPECTED = {
  rows: [
    {
      terminalId: '2058LA07',
      date: '2027-01-04',
      grossKobo: 8_250_075,
      chargesKobo: 41_250,
      netKobo: 8_208_825,
    },
    {
      terminalId: '2058LA08',
      date: '2026-12-30',
      grossKobo: 150_000_000,
      chargesKobo: 200_000,
      netKobo: 149_800_000,
    },
  ],
  problems: [],
};

describe('settlement files as people save them', () => {
  test.each([
    ['clean', `${HEADER}\n2058LA07,2027-01-04,82500.75,412.50\n2058LA08,2026-12-30,1500000,2000`],
    [
      'with titles, totals and signs',
      '\ufeffTakings, January\r\n\r\nNET AMT;msc (₦);GROSS_AMOUNT;Trading Date;tid\r\n82,088.25;(412.50);₦82,500.75;4 Jan 27; 2058la07\r\n;;;;\r\n1,498,000;2,000;NGN 1,500,000;30/12/2026;2058LA08\r\n;;1,582,500.75;;Grand total\r\nPrinted on 5 Jan',
    ],
    [
      'with decimal commas',
      'TID\tDate\tGross\tFees\n2058LA07\t04.01.2027\t82.500,75\t412,5\n2058LA08\t46386\t1 500 000\t2.000',
    ],
    [
      'with spaces before quotes',
      `${HEADER}\n2058LA07, "Jan 4, 2027", "82,500.75", 412.5,\n2058LA08, 20261230, 1500000, 2000,`,
    ],
  ])('%s', async (_, file) => expect(await read(file)).toMatchObject(EXPECTED));

  test("in a workbook, with a spreadsheet's dates and arithmetic", async () => {
    const rows = [
      ['Report'],
      [],
      HEADER.split(','),
      ['2058LA07', new Date('2027-01-04'), 82500.7 + 0.05, 412.5],
      ['2058LA08', '30-Dec-26', '1,500,000', 2000],
    ];
    expect(await READERS.settlements(await workbookOf(rows))).toMatchObject(EXPECTED);
  });

  test.each([
    ['2058LA07,2027-01-04,82,500.75,412.50', 'more cells'],
    ['2058LA07,2027-01-04,1.234,5', 'two amounts'],
    ['2058LA07,2027-01-04,100.1234,5', 'fraction of a kobo'],
    ['2058LA07,2027-01-04,4.57E+04,5', 'rounded'],
    ['2058LA07,2027-01-04,100,', 'Charges is empty'],
    ['2058LA07,,100,Total', 'Date is empty'],
    ['2058LA07,2027-01-04,100,-5', 'is negative'],
    ['2058LA07,30/02/2027,100,5', 'not a date'],
    ['2058LA07,27-01-04,100,5', 'not a date'],
    ['2058LA07;2027-01-04;100;5', 'not a terminal ID'],
    ['2058LA07,01/04/2027,100,5\n2058LA08,12/30/2026,100,5', 'month first'],
    ['2058LA07,2027-01-04,100,5\n2058la07,04/01/2027,101,5', 'different amounts'],
    ['2058LA07,2027-01-04,"100,5\n2058LA08,2027-01-04,100,5', 'quotation mark'],
  ])('names the line and cause of %j', async (lines, cause) => {
    const { rows, problems } = await read(HEADER, '', lines);
    expect(rows).toEqual([]);
    expect(problems[0]).toEqual({ line: 3, message: expect.stringContaining(cause) });
  });

  test('reports a net or a total that does not add up', async () => {
    expect((await read(`${HEADER},Net`, '2058LA07,2027-01-04,100,5,90')).problems[0]?.message).toContain(
      'Net "90"',
    );
    expect((await read(HEADER, '2058LA07,2027-01-04,100,5', 'Total,,200,10')).problems).toMatchObject([
      { line: 3 },
    ]);
  });

  test.each([
    ['', 'no header'],
    [HEADER, 'no rows'],
    ['TID,Date,Gross (kobo),Charges\n2058LA07,2027-01-04,100,5', 'no column for Gross'],
    [`${HEADER}\n,,kobo,kobo\n2058LA07,2027-01-04,100,5`, 'must be in naira'],
    [`${HEADER},MSC\n2058LA07,2027-01-04,100,5,6`, 'could each be'],
    [`${HEADER},RRN\n2058LA07,2027-01-04,100,5,6`, 'sales file'],
    ['PK\x03\x04 cut short', 'not a sound xlsx'],
  ])('refuses %j', async (file, cause) => expect((await refusalOf(read(file))).message).toContain(cause));

  test('refuses too many lines, and a zip that unpacks past the limit', async () => {
    expect(await refusalOf(read(HEADER, 'a,b\n'.repeat(POS_FILE_LIMITS.lines)))).toMatchObject({
      code: 'too_large',
    });
    const parts: Uint8Array[] = [];
    const entry = Object.assign(new ZipPassThrough('xl/big.xml'), { compression: 8 });
    const zip = new Zip((_, part) => parts.push(part));
    zip.add(entry);
    // Deflated here, so the zip's own figures understate its size.
    entry.push(deflateRawSync(Buffer.alloc((POS_FILE_LIMITS.unpackedMegabytes + 1) * 1024 * 1024)), true);
    zip.end();
    expect(await refusalOf(READERS.settlements(Buffer.concat(parts)))).toMatchObject({ code: 'too_large' });
  });
});

test('a sales file may split date from time, and keeps only the end of a card number', async () => {
  const file =
    'TID,RRN,Date,Time,Amount,PAN,Response Code\n2058LA07,418823,04/01/2027,12:05 AM,50,5060990000001123,00\n2058LA07,4.18823E+11,04/01/2027,9:00,50,,51';
  expect(await READERS.sales(Buffer.from(file))).toMatchObject({
    rows: [
      {
        rrn: '000000418823',
        date: '2027-01-04',
        soldAt: '2027-01-03T23:05:00.000Z',
        cardLast4: '1123',
        status: 'approved',
      },
    ],
    problems: [{ line: 3, message: expect.stringContaining('RRN') }],
  });
});

describe('properties', () => {
  test('every amount survives every usual spelling', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 99_999_999_999 }).map(kobo), (amount) => {
        const grouped = formatNaira(amount);
        const continental = grouped.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
        for (const cell of [
          amount / 100,
          decimalNaira(amount),
          grouped,
          continental,
          grouped.replaceAll(',', '\u00a0'),
        ]) {
          expect(amountReader([cell])('Gross', cell)).toBe(amount);
        }
      }),
      SEEDED,
    );
  });

  test('every moment survives every usual spelling', () => {
    const formats = [
      'yyyy-MM-dd HH:mm:ss',
      'd/M/yy h:mm:ss a',
      'dd-LLL-yyyy HH:mm:ss',
      'cccc, LLLL d, yyyy H:mm:ss',
    ];
    fc.assert(
      fc.property(fc.integer({ min: 1_500_000_000, max: 4_000_000_000 }), (seconds) => {
        const at = new Date(seconds * 1000);
        const serial = (seconds + 3600) / 86_400 + 25_569;
        for (const cell of [
          ...formats.map((format) => inLagos(at).toFormat(format)),
          at.toISOString(),
          serial,
        ]) {
          expect(momentReader([cell])(cell)).toEqual({ at, date: inLagos(at).toISODate() });
        }
      }),
      SEEDED,
    );
  });

  test('a line with a terminal and any text is one row or one problem', async () => {
    const cell = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.stringMatching(/^[-\d.,/ ]{0,12}$/),
      fc.constant('2027-01-04'),
    );
    await fc.assert(
      fc.asyncProperty(fc.tuple(cell, cell, cell), async (cells) => {
        const { rows, problems } = await read(
          HEADER,
          ['2058LA07', ...cells.map((text) => `"${text.replaceAll('"', '')}"`)].join(),
        );
        expect(rows.length + problems.length).toBe(1);
      }),
      SEEDED,
    );
  });
});
