import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addMonths } from './lagos-time.ts';
import { FREQUENCIES, catchUp, firstDueDay, resumeDay } from './schedules.ts';

const monthly = { frequency: 'monthly', startOn: '2027-01-31', endOn: null } as const;

test('the 31st falls on the last day of a shorter month, and returns', () => {
  expect(catchUp(monthly, '2027-01-01', '2027-05-03')).toEqual({
    missed: ['2027-01-31', '2027-02-28', '2027-03-31'],
    dueOn: '2027-04-30',
  });
  expect(catchUp(monthly, '2027-04-30', '2027-05-04')).toEqual({ missed: ['2027-04-30'] });
});

test('resuming pays a date that was waiting, and never one that was dealt with', () => {
  expect(resumeDay(monthly, { nextOn: '2027-01-31', lastDueOn: null }, '2027-02-02')).toBe('2027-01-31');
  expect(resumeDay(monthly, { nextOn: null, lastDueOn: null }, '2027-02-02')).toBe('2027-02-28');
  expect(resumeDay(monthly, { nextOn: null, lastDueOn: '2027-01-31' }, '2027-01-31')).toBe('2027-02-28');
});

test('the first due day is the one that counting from the start reaches', () => {
  const day = fc.integer({ min: 0, max: 450 }).map((days) => addDays('2027-01-01', days));
  fc.assert(
    fc.property(
      fc.constantFrom(...FREQUENCIES),
      day,
      fc.option(day),
      day,
      (frequency, startOn, endOn, from) => {
        const dates = Array.from(
          { length: { once: 1, daily: 451, weekly: 66, monthly: 17 }[frequency] },
          (_, n) =>
            frequency === 'monthly'
              ? addMonths(startOn, n)
              : addDays(startOn, frequency === 'weekly' ? 7 * n : n),
        );
        const expected = dates.find((date) => date >= from && date <= (endOn ?? date));
        expect(firstDueDay({ frequency, startOn, endOn }, from)).toBe(expected);
      },
    ),
    { seed: 7 },
  );
});
