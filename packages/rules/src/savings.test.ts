import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './lagos-time.ts';
import { MAX_AMOUNT_KOBO, kobo, naira } from './money.ts';
import { nameWithInitial } from './referrals.ts';
import { accrueUntil, forecastInterest, interestBy } from './savings-interest.ts';
import { percentSaved, weeklySavingFor } from './savings-plans.ts';

const START = '2028-01-06';
const lasting = (days: number) => ({
  startDate: START,
  endDate: addDays(START, days),
  yearlyInterestBps: 1_000,
});

test.each([
  [1, 2_739],
  [30, 82_191],
  [365, 1_000_000],
  [366, 1_002_739],
])('₦100,000 for %i days earns %i kobo, in a leap year too', (days, interestKobo) => {
  expect(forecastInterest(kobo(10_000_000), lasting(days))).toBe(interestKobo);
});

test('the largest plan for the longest time is exact', () => {
  expect(forecastInterest(MAX_AMOUNT_KOBO, lasting(3650))).toBe(MAX_AMOUNT_KOBO);
});

test('interest is the same however often, and in whatever order, it is brought up to date', () => {
  const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_KOBO }).map(kobo);
  fc.assert(
    fc.property(
      amounts,
      fc.integer({ min: 1, max: 3650 }),
      fc.array(fc.nat(4000)),
      (balanceKobo, days, stops) => {
        let savings = { ...lasting(days), balanceKobo, koboDays: 0, accruedUntil: START };
        for (const stop of stops) savings = { ...savings, ...accrueUntil(savings, addDays(START, stop)) };
        expect(interestBy(savings, savings.endDate)).toBe(
          Number((BigInt(balanceKobo) * BigInt(days)) / 3650n),
        );
      },
    ),
    { seed: 5 },
  );
});

test('a target is at 100% only once it is met', () => {
  expect([29, 99, 100, 250].map((saved) => percentSaved(naira(saved), naira(100)))).toEqual([
    29, 99, 100, 100,
  ]);
});

test('the weekly saving meets the target before the end date', () => {
  expect(weeklySavingFor(naira(10_000), START, addDays(START, 21))).toBe(naira(3_334));
  expect(weeklySavingFor(naira(10_000), START, addDays(START, 22))).toBe(naira(2_500));
});

test("a referee's initial keeps its marks", () => {
  expect(nameWithInitial({ firstName: 'Adé', lastName: 'ọ̀ṣun' })).toBe('Adé Ọ̀.');
  expect(nameWithInitial({ firstName: 'Musa', lastName: '’Yar’adua' })).toBe('Musa Y.');
});
