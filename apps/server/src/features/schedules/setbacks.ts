import type { Refusal, RefusalCode } from '@naira/contract';
import { type Day, MINUTE_MS, dueDayAfter, formatDay, formatNaira, later } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { notify } from '../../operations/notify.ts';
import { changeSchedule, closeDueDate, stopped } from './schedule-rows.ts';
import type { ScheduleRow } from './schema.ts';

const RETRY_MS = 30 * MINUTE_MS;

/** Trouble on our side or the provider's, which passes. */
const PASSING: RefusalCode[] = ['maintenance', 'provider_unavailable', 'biller_unavailable'];
/** What was authorised no longer exists, so every later date would fail too. */
const CHANGED: RefusalCode[] = ['price_changed', 'fee_changed', 'not_found', 'invalid_input'];

/** Anything else, such as a low balance, a limit or a freeze, gives up that date alone. */
export async function recordRefusal(
  books: Books,
  schedule: ScheduleRow,
  dueOn: Day,
  { code, message }: Refusal,
): Promise<void> {
  const payment = `Your scheduled ${formatNaira(schedule.amountKobo)} to ${schedule.name}, due ${formatDay(dueOn)},`;
  if (PASSING.includes(code)) {
    const note = 'It cannot be paid just now. We keep trying, so pause it if you pay another way.';
    await changeSchedule(books, schedule, { dueAt: later(books.now, RETRY_MS), note });
    if (!schedule.note) tell(books, schedule, 'Scheduled payment delayed', `${payment} is late. ${note}`);
  } else if (CHANGED.includes(code)) {
    await changeSchedule(books, schedule, { status: 'held', dueAt: null, note: message });
    const text = `${payment} was not paid. ${message} Review it in Naira Wallet to go on.`;
    tell(books, schedule, 'A schedule needs your approval', text);
  } else if (code === 'conflict') {
    await changeSchedule(books, schedule, stopped('finished', message));
    tell(books, schedule, 'A schedule has ended', `${payment} was not paid. ${message}`);
  } else {
    await closeDueDate(books, schedule, { dueOn, transactionId: null, note: message });
    const text = `${payment} was not paid. ${message} ${whatFollows(schedule, dueOn)}`;
    tell(books, schedule, 'Scheduled payment not made', text);
  }
}

/** Dates that passed while nothing could be paid. They make one entry and one message, however many they are. */
export async function recordMissed(books: Books, schedule: ScheduleRow, missed: Day[]): Promise<void> {
  const [first, dueOn] = [missed[0], missed.at(-1)];
  if (!first || !dueOn) return;
  const dates =
    first === dueOn
      ? `the payment due ${formatDay(dueOn)}`
      : `the ${missed.length} payments due ${formatDay(first)} to ${formatDay(dueOn)}`;
  const note = `We could not make ${dates} in time, and took nothing.`;
  await closeDueDate(books, schedule, { dueOn, transactionId: null, note });
  const text = `Your scheduled ${formatNaira(schedule.amountKobo)} to ${schedule.name}: ${note} ${whatFollows(schedule, dueOn)}`;
  tell(books, schedule, 'Scheduled payment missed', text);
}

function whatFollows(schedule: ScheduleRow, dueOn: Day): string {
  const nextOn = dueDayAfter(schedule, dueOn);
  return nextOn ? `The next is due ${formatDay(nextOn)}.` : 'It will not be tried again.';
}

function tell(books: Books, { id, userId, payeeId }: ScheduleRow, title: string, text: string): void {
  notify(books, {
    userId,
    title,
    text,
    mentionedId: payeeId,
    link: `/schedules/${id}`,
    channels: ['sms', 'email'],
  });
}
