import { formatNaira, formatNairaShort } from './format-money.ts';
import { type Day, addDays, addMonths, daysBetween, formatDay } from './lagos-time.ts';
import { KOBO_PER_NAIRA, type Kobo, MAX_AMOUNT_KOBO, naira, remainingKobo } from './money.ts';
import type { Objection } from './transfer-limits.ts';

export const PLAN_PURPOSES = ['rent', 'education', 'business', 'emergency', 'other'] as const;
export type PlanPurpose = (typeof PLAN_PURPOSES)[number];

export const PLAN_KINDS = ['locked', 'target'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

export const LONGEST_PLAN_NAME = 60;
export const MOST_ACTIVE_PLANS = 50;
const LEAST_TARGET_KOBO = naira(100);
/** With the cap on a plan's balance, this keeps its kobo-days a safe integer. */
const LONGEST_PLAN_MONTHS = 120;

export interface DayRange {
  first: Day;
  last: Day;
}

/** A new plan ends after the day it starts. A running one, whose `endDate` is given, can only end later. */
export function allowedEndDates({ startDate, endDate }: { startDate: Day; endDate?: Day }): DayRange {
  return { first: addDays(endDate ?? startDate, 1), last: addMonths(startDate, LONGEST_PLAN_MONTHS) };
}

export function objectToEndDate(endDate: Day, { first, last }: DayRange): Objection | undefined {
  if (first > last) return invalid(`This plan cannot run past ${formatDay(last)}.`);
  if (endDate >= first && endDate <= last) return undefined;
  return invalid(`Choose an end date from ${formatDay(first)} to ${formatDay(last)}.`);
}

export function objectToTarget(targetKobo: Kobo): Objection | undefined {
  if (targetKobo >= LEAST_TARGET_KOBO && targetKobo <= MAX_AMOUNT_KOBO) return undefined;
  return invalid(
    `Choose a target from ${formatNairaShort(LEAST_TARGET_KOBO)} to ${formatNaira(MAX_AMOUNT_KOBO)}.`,
  );
}

export function objectToTopUp(amountKobo: Kobo, planBalanceKobo: Kobo): Objection | undefined {
  const roomKobo = remainingKobo(MAX_AMOUNT_KOBO, planBalanceKobo);
  if (amountKobo <= roomKobo) return undefined;
  return {
    code: 'limit_exceeded',
    message: `A plan holds up to ${formatNaira(MAX_AMOUNT_KOBO)}, so this one has room for ${formatNaira(roomKobo)}.`,
  };
}

export function objectToPlanWithdrawal(amountKobo: Kobo, planBalanceKobo: Kobo): Objection | undefined {
  if (amountKobo <= planBalanceKobo) return undefined;
  return {
    code: 'insufficient_funds',
    message: `You can withdraw up to ${formatNaira(planBalanceKobo)} from this plan.`,
  };
}

/** Rounded down, so 100 means that the target is met. */
export function percentSaved(savedKobo: Kobo, targetKobo: Kobo): number {
  return Math.min(100, Number((BigInt(savedKobo) * 100n) / BigInt(targetKobo)));
}

/** The whole naira to save now and every seventh day, to make up `shortKobo` before `endDate`. */
export function weeklySavingFor(shortKobo: Kobo, today: Day, endDate: Day): Kobo {
  const weeks = Math.max(1, Math.ceil(daysBetween(today, endDate) / 7));
  return naira(Math.ceil(shortKobo / (weeks * KOBO_PER_NAIRA)));
}

function invalid(message: string): Objection {
  return { code: 'invalid_input', message };
}
