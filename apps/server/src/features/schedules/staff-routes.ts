import { type Route, route } from '../../platform/http/route.ts';
import { listSchedules, presentSchedule, runsOf } from './schedule-rows.ts';

export const staffRoutes: Route[] = [
  route('GET /ops/v1/schedules/customers/:id', async ({ db }, { params }) => {
    const items = [];
    for (const row of await listSchedules(db, params.id)) {
      const lastRun = await runsOf(db, row.id).limit(1).executeTakeFirst();
      items.push({ ...presentSchedule(row), lastRun: lastRun ?? null });
    }
    return { items };
  }),
];
