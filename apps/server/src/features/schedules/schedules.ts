import { Refusal, type Schedule } from '@naira/contract';
import { formatNaira } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { notify } from '../../operations/notify.ts';
import type { Context, Feature } from '../../platform/context.ts';
import type { Db } from '../../platform/database/tables.ts';
import { route } from '../../platform/http/route.ts';
import { createSchedule, previewSchedule, renewSchedule } from './authorise-schedule.ts';
import { pauseAllSchedules } from './pause-all.ts';
import {
  OPEN_STATUSES,
  changeSchedule,
  presentSchedule,
  readSchedule,
  runsOf,
  schedulesOf,
  stopped,
} from './rows.ts';
import { runSchedules } from './run-schedules.ts';
import { type ScheduleRow, schedulesSchema } from './schema.ts';

const ENDED_SHOWN = 10;
const RUNS_SHOWN = 30;

/** A schedule holds no money, so it blocks no deletion. The freeze that a request brings stops its payments. */
export const schedules: Feature = {
  migrations: { '260-schedules': schedulesSchema },
  dueWork: [runSchedules],
  routes: [
    route('GET /v1/schedules', async ({ db }, { userId, query: { reference } }) => {
      const rows = reference
        ? await schedulesOf(db, userId).where('reference', '=', reference).execute()
        : await listSchedules(db, userId);
      return { items: rows.map(presentSchedule) };
    }),
    route('POST /v1/schedules/preview', previewSchedule),
    route('POST /v1/schedules', (context, request) => createSchedule(context, request).then(presentSchedule)),
    route('GET /v1/schedules/:id', ({ db }, { userId, params }) =>
      readSchedule(db, userId, params.id).then(presentSchedule),
    ),
    route('PUT /v1/schedules/:id', (context, request) =>
      renewSchedule(context, request).then(presentSchedule),
    ),
    route('POST /v1/schedules/:id/pause', (context, request) => stopSchedule(context, request, 'paused')),
    route('POST /v1/schedules/:id/cancellation', (context, request) =>
      stopSchedule(context, request, 'cancelled'),
    ),
    route('GET /v1/schedules/:id/runs', async ({ db }, { userId, params }) => {
      const { id } = await readSchedule(db, userId, params.id);
      return { items: await runsOf(db, id).limit(RUNS_SHOWN).execute() };
    }),
    route('GET /ops/v1/schedules/customers/:id', async ({ db }, { params }) => {
      const items = [];
      for (const row of await listSchedules(db, params.id)) {
        const lastRun = await runsOf(db, row.id).limit(1).executeTakeFirst();
        items.push({ ...presentSchedule(row), lastRun: lastRun ?? null });
      }
      return { items };
    }),
  ],
  onRecovered: pauseAllSchedules,
  erase: eraseSchedules,
  async exportData({ db }, userId) {
    const all = [];
    for (const row of await schedulesOf(db, userId).execute())
      all.push({ ...presentSchedule(row), runs: await runsOf(db, row.id).execute() });
    return { schedules: all };
  },
};

async function listSchedules(db: Db, userId: string): Promise<ScheduleRow[]> {
  const theirs = schedulesOf(db, userId);
  const lists = await Promise.all([
    theirs.where('status', 'in', OPEN_STATUSES).execute(),
    theirs.where('status', '=', 'finished').limit(ENDED_SHOWN).execute(),
    theirs.where('status', '=', 'cancelled').limit(ENDED_SHOWN).execute(),
  ]);
  return lists.flat();
}

/** It needs no PIN, since it can only keep money in. */
function stopSchedule(
  context: Context,
  { userId, params }: { userId: string; params: { id: string } },
  status: 'paused' | 'cancelled',
): Promise<Schedule> {
  return withBooks(context, [userId], async (books) => {
    const schedule = await readSchedule(books.db, userId, params.id);
    if (schedule.status === status) return schedule;
    if (!OPEN_STATUSES.includes(schedule.status))
      throw new Refusal('conflict', 'This schedule has already ended.');
    return changeSchedule(books, schedule, stopped(status));
  }).then(presentSchedule);
}

/** Other customers' schedules to them hold their name and number, so those go too. */
async function eraseSchedules(books: Books, userId: string): Promise<void> {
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
