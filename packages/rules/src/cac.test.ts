import { expect, test } from 'vitest';
import { businessNameWarnings, isSameBusinessName, parseRegistrationNumber } from './cac.ts';

test.each([
  ['Ada Foods', 'business_name', []],
  ['Bankole Real Estate', 'business_name', []],
  ['Ada Foods LTD.', 'limited', []],
  ['', 'limited', []],
  ['Ada Foods Limited', 'business_name', ['Only a company']],
  ['Unlimited Foods', 'limited', ["A company's name"]],
  ['FEDERAL holdings Ltd', 'limited', ['“Federal”', '“Holding”']],
  ['Aba Co operative', 'business_name', ['“Co-operative”']],
  ['Aba Cooperatives', 'business_name', ['“Co-operative”']],
] as const)('warnings for "%s" as %s', (name, kind, starts) => {
  expect(businessNameWarnings(name, kind)).toEqual(starts.map((start) => expect.stringContaining(start)));
});

test('names are compared as the eye would', () => {
  expect(isSameBusinessName('Ọláolúwa Foods Ltd.', 'olaoluwa  foods LIMITED')).toBe(true);
  expect(isSameBusinessName('Ada Foods', 'Ada Foods 2')).toBe(false);
});

test.each([
  ['bn-1234567', 'BN 1234567'],
  ['BN No. 1,234,567', 'BN 1234567'],
  ['1234567', 'BN 1234567'],
  ['RC 1234567', undefined],
  ['pending', undefined],
])('registration number "%s"', (text, expected) => {
  expect(parseRegistrationNumber(text, 'business_name')).toBe(expected);
});
