import type { Books } from '../../ledger/books.ts';
import { notify } from '../../operations/notify.ts';
import { changeSchedule, schedulesOf, stopped } from './schedule-rows.ts';

const NOTE = 'Paused when access to your account was restored. Resume it only if you made it.';

/** A schedule pays without the PIN, so one that a thief made would outlast their sign-in. */
export async function pauseAllSchedules(books: Books, userId: string): Promise<void> {
  const active = await schedulesOf(books.db, userId).where('status', '=', 'active').execute();
  if (active.length === 0) return;
  for (const schedule of active) await changeSchedule(books, schedule, stopped('paused', NOTE));
  notify(books, {
    userId,
    title: 'Scheduled payments paused',
    text: 'Access to your Naira Wallet was restored, so we paused your scheduled payments. Check each one, and resume those that you made.',
    link: '/schedules',
    channels: ['sms', 'email'],
  });
}
