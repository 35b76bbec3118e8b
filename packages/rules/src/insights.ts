import { type Day, addMonths } from './lagos-time.ts';

/** How many months are read, and charted, together. */
export const INSIGHT_MONTHS = 6;

export function startOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** The first day of each month, oldest first, ending with the month of `day`. */
export function insightMonths(day: Day): Day[] {
  return Array.from({ length: INSIGHT_MONTHS }, (_, index) =>
    addMonths(startOfMonth(day), index + 1 - INSIGHT_MONTHS),
  );
}
