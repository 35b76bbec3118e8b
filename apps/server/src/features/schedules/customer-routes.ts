import { Refusal, type Schedule } from '@naira/contract';
import { withBooks } from '../../ledger/locking.ts';
import type { Context } from '../../platform/context.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { createSchedule, previewSchedule, renewSchedule } from './authorise-schedule.ts';
import {
  OPEN_STATUSES,
  changeSchedule,
  listSchedules,
  presentSchedule,
  readSchedule,
  runsOf,
  schedulesOf,
  stopped,
} from './schedule-rows.ts';

const RUNS_SHOWN = 30;

export const customerRoutes: Route[] = [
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
  route('PUT /v1/schedules/:id', (context, request) => renewSchedule(context, request).then(presentSchedule)),
  route('POST /v1/schedules/:id/pause', (context, request) => stopSchedule(context, request, 'paused')),
  route('POST /v1/schedules/:id/cancellation', (context, request) =>
    stopSchedule(context, request, 'cancelled'),
  ),
  route('GET /v1/schedules/:id/runs', async ({ db }, { userId, params }) => {
    const { id } = await readSchedule(db, userId, params.id);
    return { items: await runsOf(db, id).limit(RUNS_SHOWN).execute() };
  }),
];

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
