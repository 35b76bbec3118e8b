// A day is a count of Lagos days since 1970, so that the model shares no date code with the server.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function dayOf(timeMs: number): number {
  return Math.floor((timeMs + HOUR_MS) / DAY_MS);
}

export function midnightOf(day: number): number {
  return day * DAY_MS - HOUR_MS;
}

export function dateOf(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Clamped to the end of a shorter month. */
export function monthsAfter(day: number, months: number): number {
  const date = new Date(day * DAY_MS);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}
