import { expect, test } from '@jest/globals';
import { MAX_AMOUNT_KOBO, decimalNaira, formatNaira, kobo, parseNaira } from '@naira/rules';
import fc from 'fast-check';
import { editAmount } from './edit-amount';

const type = (keys: string) => Array.from(keys).reduce((text, key) => editAmount(text, text + key), '');

test.each([
  ['1234567', '1,234,567'],
  ['5,000', '5,000'],
  ['007', '7'],
  ['19.99', '19.99'],
  ['2.5k', '2,500'],
  ['5,50', '5,50'],
])('typing %s shows %s', (keys, shown) => expect(type(keys)).toBe(shown));

test.each([
  ['5k', '5,000'],
  ['NGN 5,000.00', '5,000'],
  ['N500.50k', '500.50'],
  ['5,00', '5,00'],
  ['5.000', '5.000'],
  ['-500', '-500'],
])('pasting %s shows %s', (pasted, shown) => expect(editAmount('', pasted)).toBe(shown));

test('deleting a digit regroups', () => expect(editAmount('15,000', '15,00')).toBe('1,500'));

test('any amount, typed key by key with or without commas, is read as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_KOBO }).map(kobo), (amountKobo) => {
      expect(parseNaira(type(decimalNaira(amountKobo)))).toBe(amountKobo);
      expect(parseNaira(type(formatNaira(amountKobo).slice(1)))).toBe(amountKobo);
    }),
    { seed: 1 },
  );
});
