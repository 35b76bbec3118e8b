import { DateTime, FixedOffsetZone } from 'luxon';

/** A Lagos calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Lagos has no daylight saving, and a fixed offset works where Hermes lacks time-zone data.
const LAGOS = { zone: FixedOffsetZone.instance(60), locale: 'en-US' };

/** A Date, an ISO 8601 instant or a Day (its first moment), as Lagos time. */
export function inLagos(moment: Date | string): DateTime {
  return typeof moment === 'string' ? DateTime.fromISO(moment, LAGOS) : DateTime.fromJSDate(moment, LAGOS);
}

export function lagosDay(moment: Date | string): Day {
  return inLagos(moment).toISODate() ?? '';
}

export function startOfDay(day: Day): Date {
  return inLagos(day).toJSDate();
}

export function isDay(text: string): boolean {
  return /^(19|2\d)\d{2}-\d{2}-\d{2}$/.test(text) && inLagos(text).isValid;
}

export function addDays(day: Day, days: number): Day {
  return inLagos(day).plus({ days }).toFormat('yyyy-MM-dd');
}

/** Clamps to the month's end: a month after 31 January is 28 February. */
export function addMonths(day: Day, months: number): Day {
  return inLagos(day).plus({ months }).toFormat('yyyy-MM-dd');
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function later(moment: Date, delayMs: number): Date {
  return new Date(moment.getTime() + delayMs);
}

/** `5 Jan 2027` */
export function formatDay(moment: Date | string): string {
  return inLagos(moment).toFormat('d LLL yyyy');
}

/** `5 Jan 2027, 18:42` */
export function formatMoment(moment: Date | string): string {
  return inLagos(moment).toFormat('d LLL yyyy, HH:mm');
}

/** `4 Jan` */
export function formatShortDay(moment: Date | string): string {
  return inLagos(moment).toFormat('d LLL');
}
