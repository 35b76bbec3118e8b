import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_CONFIG } from './config.ts';
import { addDays } from './lagos-time.ts';
import { arrearsOn, loanMilestones, shareAmongArrears } from './loan-arrears.ts';
import { type Borrower, judgeBorrower } from './loan-eligibility.ts';
import { formatApr, loanSchedule, loanTotal, nominalAprBps, outstandingPrincipal } from './loan-terms.ts';
import { ZERO_KOBO, kobo, sumKobo } from './money.ts';

const SEEDED = { seed: 2027, numRuns: 300 };
const terms = { amountKobo: kobo(10_000_000), tenorMonths: 3, monthlyInterestBps: 400 };
const anyTerms = fc.record({
  amountKobo: fc.integer({ min: 100_000, max: 2_000_000_000 }).map(kobo),
  tenorMonths: fc.integer({ min: 1, max: 6 }),
  monthlyInterestBps: fc.integer({ min: 0, max: 10_000 }),
});
const anyDay = fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2027-01-01', days));
const anyPartlyRepaid = anyTerms.chain((loan) =>
  fc.record({ loan: fc.constant(loan), repaidKobo: fc.integer({ min: 0, max: loanTotal(loan) }).map(kobo) }),
);

describe('terms', () => {
  test('₦100,000 over 3 months, paid out on 31 January', () => {
    expect(loanSchedule(terms, '2027-01-31', ZERO_KOBO)).toMatchObject([
      { dueDate: '2027-02-28', amountKobo: 3_733_333 },
      { dueDate: '2027-03-31', amountKobo: 3_733_333 },
      { dueDate: '2027-04-30', amountKobo: 3_733_334 },
    ]);
  });

  test.each([
    [1, '48.0%'],
    [3, '70.7%'],
    [6, '78.2%'],
  ])('the APR over %i months is %s', (tenorMonths, apr) => {
    expect(formatApr(nominalAprBps({ ...terms, tenorMonths }))).toBe(apr);
  });

  test('instalments sum to the total, and only the last differs', () => {
    fc.assert(
      fc.property(anyTerms, anyDay, (loan, day) => {
        const amounts = loanSchedule(loan, day, ZERO_KOBO).map(({ amountKobo }) => amountKobo);
        const share = Math.floor(loanTotal(loan) / loan.tenorMonths);
        expect(sumKobo(amounts)).toBe(loanTotal(loan));
        expect(amounts.slice(0, -1)).toEqual(Array(loan.tenorMonths - 1).fill(share));
      }),
      SEEDED,
    );
  });

  test('what is unpaid and what is repaid make the total, oldest instalment first', () => {
    fc.assert(
      fc.property(anyPartlyRepaid, anyDay, ({ loan, repaidKobo }, day) => {
        const schedule = loanSchedule(loan, day, repaidKobo);
        expect(sumKobo(schedule.map(({ unpaidKobo }) => unpaidKobo)) + repaidKobo).toBe(loanTotal(loan));
        const untouched = schedule.filter(({ paid }) => !paid).slice(1);
        expect(untouched.every(({ amountKobo, unpaidKobo }) => amountKobo === unpaidKobo)).toBe(true);
      }),
      SEEDED,
    );
  });

  test('a repayment never clears more principal than its amount, and the last clears it all', () => {
    fc.assert(
      fc.property(anyPartlyRepaid, ({ loan, repaidKobo }) => {
        const left = outstandingPrincipal(loan, repaidKobo);
        expect(loan.amountKobo - left).toBeLessThanOrEqual(repaidKobo);
        expect(left).toBeLessThanOrEqual(loanTotal(loan) - repaidKobo);
        expect(left === 0).toBe(repaidKobo === loanTotal(loan));
      }),
      SEEDED,
    );
  });
});

describe('arrears', () => {
  const schedule = loanSchedule(terms, '2027-01-31', ZERO_KOBO);

  test('begin at midnight in Lagos after the due date', () => {
    expect(arrearsOn(schedule, '2027-02-28')).toBe(0);
    expect(arrearsOn(schedule, '2027-03-01')).toBe(3_733_333);
    expect(loanMilestones(schedule).slice(0, 3)).toMatchObject([
      { kind: 'reminder', at: new Date('2027-02-25T08:00:00Z') },
      { kind: 'reminder', at: new Date('2027-02-28T08:00:00Z') },
      { kind: 'missed', at: new Date('2027-02-28T23:00:00Z') },
    ]);
  });

  test('are collected oldest first across loans', () => {
    const later = loanSchedule(terms, '2027-02-10', ZERO_KOBO);
    expect(shareAmongArrears([schedule, later], '2027-04-01', kobo(8_000_000))).toEqual([
      4_266_667, 3_733_333,
    ]);
  });
});

describe('eligibility', () => {
  const judge = (changes: Partial<Borrower>) =>
    judgeBorrower(
      {
        isVerified: true,
        joinedOn: '2027-01-01',
        arrearsKobo: ZERO_KOBO,
        inflowsKobo: kobo(39_950_000),
        committedKobo: ZERO_KOBO,
        ...changes,
      },
      '2027-01-31',
      DEFAULT_CONFIG,
    );

  test('is half of inflows, rounded down and capped, less what is committed', () => {
    expect(judge({}).maxKobo).toBe(19_975_000);
    expect(judge({ inflowsKobo: kobo(200_001) }).maxKobo).toBe(100_000);
    expect(judge({ inflowsKobo: kobo(900_000_000), committedKobo: kobo(1_000_000) }).maxKobo).toBe(
      49_000_000,
    );
    expect(judge({ inflowsKobo: kobo(199_999) })).toMatchObject({ eligible: false, maxKobo: 0 });
  });

  test('gives every reason, and the day on which the account is old enough', () => {
    expect(judge({ isVerified: false, joinedOn: '2027-01-02', arrearsKobo: kobo(500_000) }).reasons).toEqual([
      'Your identity must be verified first.',
      'Your account must be 30 days old, which it will be on 1 Feb 2027.',
      'Repay the ₦5,000 that is overdue first.',
    ]);
  });
});
