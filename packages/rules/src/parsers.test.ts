import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as rules from './index.ts';

type Parser = (text: string) => unknown;

/** Every parser that the package exports, present and future. One that takes more than text is given it here. */
const PARSERS = {
  ...Object.fromEntries(Object.entries(rules).filter(([name]) => name.startsWith('parse'))),
  parseCustomerId: (text: string) => rules.parseCustomerId(rules.CUSTOMER_FIELDS.bettingId, text),
  parseRegistrationNumber: (text: string) => rules.parseRegistrationNumber(text, 'limited'),
  koboFromDecimal: rules.koboFromDecimal,
} as Record<string, Parser>;

const READABLE = [
  ...['0803 123 4567', '0000014579', '22345677777', '₦1,500.50', '2.5k', '19.99', '25/03/1994', 'RC 1234567'],
  ...[
    'Ọláolúwa',
    'ada@example.com',
    '2033ZZ01',
    'Bello Foods Ltd',
    'yam pepper lantern',
    'GTB 0000014579 5k',
  ],
];
const odd = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\u00a0',
    '\u200b',
    '\u0301',
    '\n',
    '\0',
    '\ud800',
    '٣',
    '０',
    'İ',
    'ß',
    '.',
    '-',
    ',',
  ),
  fc.string({ unit: 'binary', maxLength: 3 }),
  fc.string({ maxLength: 3 }),
);
const nearlyReadable = fc
  .tuple(fc.constantFrom(...READABLE), fc.nat(20), fc.nat(2), odd)
  .map(([text, at, dropped, added]) => text.slice(0, at) + added + text.slice(at + dropped));
const texts = fc.oneof({ arbitrary: nearlyReadable, weight: 4 }, fc.string({ unit: 'binary' }), fc.string());

test.each(Object.entries(PARSERS))('%s never throws, and what it tidies reads as itself', (name, parse) => {
  expect(
    READABLE.some((text) => parse(text) !== undefined),
    'Add a text that it can read',
  ).toBe(true);
  const property = fc.property(texts, (text) => {
    const value = parse(text);
    if (typeof value === 'number') expect(Number.isSafeInteger(value) && value >= 0).toBe(true);
    // A birth date is typed day first, and answered year first.
    if (typeof value === 'string' && name !== 'parseBirthDate') expect(parse(value)).toBe(value);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
