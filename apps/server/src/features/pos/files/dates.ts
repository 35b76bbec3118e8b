import { DAY_MS, type Day, HOUR_MS, MINUTE_MS, SECOND_MS } from '@naira/rules';
import { type Cell, textOf, unreadable } from './cells.ts';

export type ReadMoment = (date: Cell, time?: Cell) => { date: Day; at: Date };

const LAGOS_OFFSET_MS = HOUR_MS;
/** Spreadsheets count days from here. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Anything outside is a misreading, such as 27-01-05 taken day first. */
const [FIRST_MS, LAST_MS] = [Date.UTC(2015, 0), Date.UTC(2999, 0)];
const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME =
  /(?:^|t|,? (?:at )?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?([ap]m)? ?(?:wat|(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d\d)?)?)$/;
const ALL_NUMBERS = /^(?<day>\d{1,2})[-/. ](?<month>\d{1,2})[-/. ](?<year>\d{4}|\d\d)$/;
const DATES = [
  /^(?<year>\d{4})[-/. ](?<month>\d{1,2}|[a-z]{3,})[-/. ](?<day>\d{1,2})$/,
  ALL_NUMBERS,
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?(?: of)?[-/. ]*(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,})[-/. ]*(?<day>\d{1,2})(?:st|nd|rd|th)?[-/, ]+(?<year>\d{4})$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
];

/** Dates are day first and in Lagos time. One date that can only be month first casts doubt on those like it. */
export function momentReader(cells: Iterable<Cell>): ReadMoment {
  let monthFirst: string | undefined;
  for (const cell of cells) {
    const parts = typeof cell === 'string' ? ALL_NUMBERS.exec(split(cell).date)?.groups : undefined;
    if (parts && Number(parts.month) > 12 && Number(parts.day) <= 12) monthFirst ??= textOf(cell);
  }

  function wallClockMs(cell: Cell): number {
    if (cell instanceof Date) return cell.getTime();
    if (/^\d{5}([.,]\d+)?$/.test(textOf(cell)))
      return SERIAL_EPOCH_MS + Number(textOf(cell).replace(',', '.')) * DAY_MS;
    const { date, timeMs } = split(cell);
    const {
      year = '',
      month = '',
      day,
    } = DATES.reduce<RegExpExecArray | null>((found, shape) => found ?? shape.exec(date), null)?.groups ?? {};
    if (monthFirst && ALL_NUMBERS.test(date) && Number(day) <= 12 && Number(day) !== Number(month)) {
      unreadable(
        'Date',
        cell,
        `may be month first, as the file has "${monthFirst}". Write dates day first, or like 2027-01-31`,
      );
    }
    const monthIndex = /\d/.test(month)
      ? Number(month) - 1
      : MONTHS.findIndex((name) => name.startsWith(month));
    const midnight = new Date(Date.UTC(Number(year.padStart(4, '20')), monthIndex, Number(day)));
    return midnight.getUTCMonth() === monthIndex ? midnight.getTime() + timeMs : NaN;
  }

  return (dateCell, timeCell) => {
    let wallMs = wallClockMs(dateCell);
    if (!(wallMs >= FIRST_MS && wallMs < LAST_MS))
      unreadable('Date', dateCell, 'is not a date. Write it like 31/01/2027');
    if (textOf(timeCell) && wallMs % DAY_MS === 0) wallMs += timeOfDayMs(timeCell);
    // A spreadsheet's fraction of a day can fall a millisecond short of the time that it shows.
    wallMs = Math.floor((wallMs + 10) / SECOND_MS) * SECOND_MS;
    return { date: new Date(wallMs).toISOString().slice(0, 10), at: new Date(wallMs - LAGOS_OFFSET_MS) };
  };
}

function timeOfDayMs(cell: Cell): number {
  if (cell instanceof Date) return (cell.getTime() - SERIAL_EPOCH_MS) % DAY_MS;
  if (/^0(\.\d+)?$/.test(textOf(cell))) return Number(cell) * DAY_MS;
  const { date, timeMs } = split(cell);
  return date || Number.isNaN(timeMs)
    ? unreadable('Time', cell, 'is not a time. Write it like 17:03')
    : timeMs;
}

/** `timeMs` is from Lagos midnight, and NaN for a time that no clock shows. */
function split(cell: Cell): { date: string; timeMs: number } {
  const text = textOf(cell).toLowerCase().replace(WEEKDAY, '');
  const time = TIME.exec(text);
  if (!time) return { date: text, timeMs: 0 };

  const [, hours, minutes, seconds = 0, half, utc, sign, zoneHours = 0, zoneMinutes = 0] = time;
  const isReal = Number(hours) < (half ? 13 : 24) && Number(minutes) < 60 && Number(seconds) < 60;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  const zoneMs = (sign === '-' ? -1 : 1) * (Number(zoneHours) * HOUR_MS + Number(zoneMinutes) * MINUTE_MS);
  const shiftMs = (utc ?? sign) ? LAGOS_OFFSET_MS - zoneMs : 0;
  const timeMs = hour * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS + shiftMs;
  return { date: text.slice(0, time.index), timeMs: isReal ? timeMs : NaN };
}
