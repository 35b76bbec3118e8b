import {
  type Day,
  HOUR_MS,
  addDays,
  addMonths,
  daysBetween,
  formatDay,
  inLagos,
  later,
  startOfDay,
} from './lagos-time.ts';

export const FREQUENCIES = ['once', 'daily', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const SCHEDULE_HOUR = 8;
/** A payment that could not be tried on its day is still made this many days after it. */
export const MOST_DAYS_LATE = 3;
export const MOST_SCHEDULES = 50;
const FURTHEST_START_MONTHS = 24;

export interface Timing {
  frequency: Frequency;
  startOn: Day;
  /** The last day on which a payment may fall. Null runs until it is cancelled. */
  endOn: Day | null;
}

export interface ScheduleProgress {
  /** The date that it waits to pay. */
  nextOn: Day | null;
  /** The latest date that was paid or given up. */
  lastDueOn: Day | null;
}

export function dueMoment(day: Day): Date {
  return later(startOfDay(day), SCHEDULE_HOUR * HOUR_MS);
}

/** The first due date on or after `from`. Months count from the start, so the 31st returns after February. */
export function firstDueDay({ frequency, startOn, endOn }: Timing, from: Day): Day | undefined {
  const day = from <= startOn ? startOn : REPEATS[frequency](startOn, from);
  return day && (endOn === null || day <= endOn) ? day : undefined;
}

const REPEATS: Record<Frequency, (startOn: Day, from: Day) => Day | undefined> = {
  once: () => undefined,
  daily: (_startOn, from) => from,
  weekly: (startOn, from) => addDays(startOn, 7 * Math.ceil(daysBetween(startOn, from) / 7)),
  monthly(startOn, from) {
    const [start, wanted] = [inLagos(startOn), inLagos(from)];
    const months = 12 * (wanted.year - start.year) + wanted.month - start.month;
    const inThatMonth = addMonths(startOn, months);
    return inThatMonth >= from ? inThatMonth : addMonths(startOn, months + 1);
  },
};

export function dueDayAfter(timing: Timing, day: Day): Day | undefined {
  return firstDueDay(timing, addDays(day, 1));
}

/** Of the dates from `from` to today, only the latest is still paid, and only if it is recent. */
export function catchUp(timing: Timing, from: Day, today: Day): { missed: Day[]; dueOn?: Day } {
  const days: Day[] = [];
  for (let day = firstDueDay(timing, from); day && day <= today; day = dueDayAfter(timing, day))
    days.push(day);
  const latest = days.at(-1);
  return latest && daysBetween(latest, today) <= MOST_DAYS_LATE
    ? { missed: days.slice(0, -1), dueOn: latest }
    : { missed: days };
}

/** The date that a schedule pays next if it is authorised today. It is never one already dealt with. */
export function resumeDay(
  timing: Timing,
  { nextOn, lastDueOn }: ScheduleProgress,
  today: Day,
): Day | undefined {
  const from = (nextOn && catchUp(timing, nextOn, today).dueOn) ?? today;
  return lastDueOn !== null && lastDueOn >= from ? dueDayAfter(timing, lastDueOn) : firstDueDay(timing, from);
}

export function latestStart(today: Day): Day {
  return addMonths(today, FURTHEST_START_MONTHS);
}

export function problemWithStart(startOn: Day, today: Day): string | undefined {
  if (startOn < today) return 'Choose today or a later date.';
  return startOn > latestStart(today) ? `Choose a date up to ${formatDay(latestStart(today))}.` : undefined;
}

export function problemWithEnd(endOn: Day | null, startOn: Day): string | undefined {
  return endOn !== null && endOn < startOn ? `Choose ${formatDay(startOn)} or a later date.` : undefined;
}

/** `Every Friday`, `Monthly on day 25` */
export function describeTiming({ frequency, startOn }: Timing): string {
  const start = inLagos(startOn);
  return {
    once: `Once, on ${formatDay(startOn)}`,
    daily: 'Every day',
    weekly: `Every ${start.toFormat('cccc')}`,
    monthly: `Monthly on day ${start.day}`,
  }[frequency];
}
