import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_CONFIG, kobo, mostSendable, totalCharges, transferCharges, transferFee } from './index.ts';

const WITH_STAMP_DUTY = structuredClone(DEFAULT_CONFIG);
WITH_STAMP_DUTY.levies.stampDuty.on = true;

test.each([
  [500_000, 1_000],
  [500_001, 2_500],
  [5_000_000, 2_500],
  [5_000_001, 5_000],
])('the fee on %i kobo is %i', (amount, fee) => expect(transferFee(kobo(amount), DEFAULT_CONFIG)).toBe(fee));

test('stamp duty is a line of its own from ₦10,000, when it is on', () => {
  expect(transferCharges(kobo(999_999), WITH_STAMP_DUTY)).toHaveLength(1);
  expect(transferCharges(kobo(1_000_000), WITH_STAMP_DUTY)[1]).toEqual({
    kind: 'stamp_duty',
    amountKobo: 5_000,
  });
  expect(transferCharges(kobo(1_000_000), DEFAULT_CONFIG)).toHaveLength(1);
});

test('the most that 502,000 kobo can send is 500,000', () =>
  expect(mostSendable(kobo(502_000), DEFAULT_CONFIG)).toBe(500_000));

test('the most sendable is affordable, and one kobo more is not', () => {
  const nearSteps = fc.tuple(
    fc.constantFrom(20_000, 500_000, 1_000_000, 5_000_000),
    fc.integer({ min: -12_000, max: 12_000 }),
  );
  fc.assert(
    fc.property(nearSteps, fc.constantFrom(DEFAULT_CONFIG, WITH_STAMP_DUTY), ([step, offset], config) => {
      const cost = (amount) => amount + totalCharges(transferCharges(kobo(amount), config));
      const most = mostSendable(kobo(step + offset), config);
      expect(cost(most)).toBeLessThanOrEqual(step + offset);
      expect(cost(most + 1)).toBeGreaterThan(step + offset);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
