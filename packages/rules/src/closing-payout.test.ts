import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_CONFIG, MAX_AMOUNT_KOBO, closingPayout, kobo, totalCharges } from './index.ts';

const withDuty = structuredClone(DEFAULT_CONFIG);
withDuty.levies.stampDuty.on = true;

test('stamp duty and stray kobo come out of the balance', () => {
  expect(closingPayout(kobo(2_000_045), withDuty, true)).toEqual({
    amountKobo: 1_995_000,
    waivedKobo: 45,
    charges: [
      { kind: 'stamp_duty', amountKobo: 5_000 },
      { kind: 'waived', amountKobo: 45 },
    ],
  });
});

test('any balance is used up exactly, with no fee and less than a naira waived', () => {
  const balances = fc.oneof(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: MAX_AMOUNT_KOBO }));
  fc.assert(
    fc.property(
      balances,
      fc.constantFrom(DEFAULT_CONFIG, withDuty),
      fc.boolean(),
      (balance, config, whole) => {
        const { amountKobo, waivedKobo, charges } = closingPayout(kobo(balance), config, whole);
        expect(amountKobo + totalCharges(charges)).toBe(balance);
        expect(charges.map(({ kind }) => kind)).not.toContain('fee');
        expect(waivedKobo).toBeLessThan(whole ? 100 : 1);
        if (whole) expect(amountKobo % 100).toBe(0);
      },
    ),
    { seed: 4 },
  );
});
