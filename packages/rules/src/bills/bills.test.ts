import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../lagos-time.ts';
import { kobo } from '../money.ts';
import { type BettingLimit, bettingLimitAt, changeBettingLimit } from './betting-limit.ts';
import { parseCustomerId } from './bill-inputs.ts';
import { BUNDLED_BILLERS } from './bundled-billers.ts';
import { CUSTOMER_FIELDS } from './catalogue.ts';
import { guessNetwork } from './networks.ts';

test('codes in the bundled catalogue are distinct', () => {
  for (const listed of [BUNDLED_BILLERS, ...BUNDLED_BILLERS.map(({ products }) => products)]) {
    expect(new Set(listed.map(({ code }) => code)).size).toBe(listed.length);
  }
});

test.each([
  ['7025', 'mtn'],
  ['7027', undefined],
  ['916', 'mtn'],
  ['912', 'airtel'],
  ['915', 'glo'],
  ['908', '9mobile'],
  ['819', undefined],
])('the prefix 0%s suggests %s', (prefix, network) =>
  expect(guessNetwork(`+234${prefix.padEnd(10, '1')}`)).toBe(network),
);

test('a meter number reads the same however it is spaced, leading zeros included', () => {
  const spacer = fc.constantFrom('', ' ', '-', '\u00a0', '\u200e');
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(9), spacer), { minLength: 11, maxLength: 13 }), (parts) => {
      expect(parseCustomerId(CUSTOMER_FIELDS.meter, parts.flat().join(''))).toBe(
        parts.map(([digit]) => digit).join(''),
      );
    }),
    { seed: 1 },
  );
});

test('a betting limit falls at once, and rises only to a figure asked for 24 hours before', () => {
  const request = fc.tuple(fc.integer({ min: 1, max: 30 }), fc.option(fc.nat(5).map(kobo)));
  fc.assert(
    fc.property(fc.array(request), (requests) => {
      let stored: BettingLimit | null = null;
      let [hour, inForce] = [0, Infinity];
      const asked: { hour: number; limit: number }[] = [];
      for (const [hours, wantedKobo] of requests) {
        hour += hours;
        const now = new Date(hour * HOUR_MS);
        const before = bettingLimitAt(stored, now).limitKobo ?? Infinity;
        if (before > inForce)
          expect(asked.some((earlier) => earlier.limit === before && earlier.hour <= hour - 24)).toBe(true);

        stored = changeBettingLimit(stored, wantedKobo, now);
        inForce = bettingLimitAt(stored, now).limitKobo ?? Infinity;
        expect(inForce).toBe(Math.min(before, wantedKobo ?? Infinity));
        asked.push({ hour, limit: wantedKobo ?? Infinity });
      }
    }),
    { seed: 1 },
  );
});
