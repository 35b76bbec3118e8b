import fc from 'fast-check';
import { expect, test } from 'vitest';
import { objectToAge, parseBirthDate, parseEmail, parseNewPassword } from './identity.ts';
import { addDays } from './lagos-time.ts';

test('a birth date reads the same however its parts are separated', () => {
  const days = fc.integer({ min: 0, max: 40_000 }).map((offset) => addDays('1910-01-01', offset));
  const property = fc.property(days, fc.constantFrom('', '/', '-', '.', ' ', ' / '), (day, separator) => {
    expect(parseBirthDate(day.split('-').reverse().join(separator))).toBe(day);
    expect(parseBirthDate(day)).toBe(day);
  });
  fc.assert(property, { seed: 1 });
});

test.each(['25/03/94', '03/25/1994', '29/02/1995', '1121994', ''])(
  'the birth date "%s" is asked for again',
  (text) => {
    expect(parseBirthDate(text)).toBeUndefined();
  },
);

test('someone born on 29 February comes of age on 1 March', () => {
  expect(objectToAge('2008-02-29', '2026-02-28')).toContain('18 or older');
  expect(objectToAge('2008-02-29', '2026-03-01')).toBeUndefined();
});

test.each([
  [' Ada.Obi+shop@Mail.Example.ng\u200e', 'ada.obi+shop@mail.example.ng'],
  ['ada@example', undefined],
  ['ada@example.com, obi@example.com', undefined],
  ['ada@example.com\nBcc: obi@example.com', undefined],
])('the email %j reads as %s', (text, email) => expect(parseEmail(text)).toBe(email));

test('a password keeps its spaces, and is neither short nor one character repeated', () => {
  expect([' yam pepper ', 'yam1234', '00000000'].map(parseNewPassword)).toEqual([
    ' yam pepper ',
    undefined,
    undefined,
  ]);
});
