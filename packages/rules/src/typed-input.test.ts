import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  BANKS,
  MAX_AMOUNT_KOBO,
  decimalNaira,
  formatNaira,
  formatNairaShort,
  isValidNuban,
  kobo,
  koboFromDecimal,
  namesMatch,
  parseName,
  parseNaira,
  parsePhone,
  searchBanks,
} from './index.ts';

describe('phones', () => {
  test.each([
    '0803 123 4567',
    '0803-123-4567',
    '+234 (0) 803 123 4567',
    '2348031234567',
    '8031234567',
    '002348031234567',
    '\u202a+234\u00a0803\u00a0123\u20114567\u202c',
    '０８０３１２３４５６７',
  ])('reads %j', (text) => expect(parsePhone(text)).toBe('+2348031234567'));
  test('accepts 091 numbers', () => expect(parsePhone('09161234567')).toBe('+2349161234567'));
  test.each([
    '0803123456',
    '+233 24 123 4567',
    '08031234567, 08021234567',
    '0603 123 4567',
    '+8031234567',
    '',
  ])('asks again for %j', (text) => expect(parsePhone(text)).toBeUndefined());
});

describe('amounts', () => {
  test.each([
    '5000',
    '5,000',
    '₦5,000.00',
    'N5000',
    'n 5000',
    'NGN 5,000',
    '#5000',
    '=N=5,000',
    '5000N',
    '5k',
    'N5k',
    '5000 naira',
    '5 000',
    '5 thousand',
  ])('reads %j', (text) => expect(parseNaira(text)).toBe(500_000));
  test.each([
    ['2.5K', 250_000],
    ['1.2m', 120_000_000],
    ['19.99', 1_999],
    ['N500.50k', 50_050],
    ['2.50k', 250_000],
    ['.5', 50],
  ])('reads %j as %i kobo', (text, amount) => expect(parseNaira(text)).toBe(amount));
  test.each(['5.000', '5,00', '1e3', '-500', '−500', '', '₦', 'k', '$5', '1,000,000,000', '5k5', '0,500'])(
    'asks again for %j',
    (text) => expect(parseNaira(text)).toBeUndefined(),
  );

  test('whatever is shown or sent reads back as the same kobo', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_KOBO }).map(kobo), (amount) => {
        expect(parseNaira(formatNaira(amount))).toBe(amount);
        expect(parseNaira(formatNairaShort(amount))).toBe(amount);
        expect(koboFromDecimal(decimalNaira(amount))).toBe(amount);
        expect(koboFromDecimal(Number(decimalNaira(amount)))).toBe(amount);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
  test.each([19.999, -1, 1e21, NaN, '1,000'])("refuses a provider's %j", (amount) =>
    expect(koboFromDecimal(amount)).toBeUndefined(),
  );
});

describe('names', () => {
  test.each(['Ọláolúwa', 'Adéṣọ̀lá', 'Ṅkem', 'Ɗanjuma', 'Sa’adatu', 'Abdul-Rahman'])(
    'keeps %s as typed',
    (name) => expect(parseName(` ${name} `)).toBe(name.normalize('NFC')),
  );
  test.each(['', '4da', '<b>Ada</b>', '=Ada'])('refuses %j', (name) =>
    expect(parseName(name)).toBeUndefined(),
  );
  test('are compared without case, marks or order', () => {
    expect(namesMatch('Adéṣọ̀lá Ɗanjuma', 'DANJUMA MUSA ADESOLA')).toBe(true);
    expect(namesMatch('Sa’adatu Bello', 'BELLO SAADATU')).toBe(true);
    expect(namesMatch('Ada Obi', 'CHIDI OBI')).toBe(false);
    expect(namesMatch('Obi Obi', 'CHIDI OBI')).toBe(false);
  });
});

describe('banks', () => {
  test("the central bank's examples pass the check digit, and a slip does not", () => {
    expect(['0000014579', '0000000220', '0000014578'].map((account) => isValidNuban('011', account))).toEqual(
      [true, true, false],
    );
  });
  test('a bank without a check digit passes nothing', () => {
    expect([...'0123456789'].some((digit) => isValidNuban('999992', `803123456${digit}`))).toBe(false);
  });
  test.each([
    ['gtb', '058'],
    ['U.B.A', '033'],
    ['first bank', '011'],
    ['o pay', '999992'],
    ['alat', '035'],
  ])('%j finds its bank first', (text, code) => expect(searchBanks(BANKS, text)[0]?.code).toBe(code));
});
