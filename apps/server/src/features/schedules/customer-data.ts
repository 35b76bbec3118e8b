import { formatNaira } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { notify } from '../../operations/notify.ts';
import type { Context } from '../../platform/context.ts';
import { OPEN_STATUSES, presentSchedule, runsOf, schedulesOf } from './schedule-rows.ts';

/** Other customers' schedules to them hold their name and number, so those go too. */
export async function eraseSchedules(books: Books, userId: string): Promise<void> {
  const erased = await books.db
    .deleteFrom('schedules')
    .where((where) => where.or({ userId, payeeId: userId }))
    .returning(['userId', 'status', 'amountKobo'])
    .execute();
  for (const { userId: ownerId, status, amountKobo } of erased) {
    if (ownerId === userId || !OPEN_STATUSES.includes(status)) continue;
    books.changed(ownerId, ['schedules']);
    notify(books, {
      userId: ownerId,
      title: 'A schedule has ended',
      text: `Your scheduled transfer of ${formatNaira(amountKobo)} has ended, because its payee closed their Naira Wallet account.`,
      link: '/schedules',
      channels: ['sms'],
    });
  }
}

export async function exportSchedules({ db }: Context, userId: string): Promise<Record<string, unknown>> {
  const all = [];
  for (const row of await schedulesOf(db, userId).execute())
    all.push({ ...presentSchedule(row), runs: await runsOf(db, row.id).execute() });
  return { schedules: all };
}
