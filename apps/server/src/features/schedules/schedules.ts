import type { Feature } from '../../platform/context.ts';
import { eraseSchedules, exportSchedules } from './customer-data.ts';
import { customerRoutes } from './customer-routes.ts';
import { pauseAllSchedules } from './pause-all.ts';
import { runSchedules } from './run-schedules.ts';
import { schedulesSchema } from './schema.ts';
import { staffRoutes } from './staff-routes.ts';

/** A schedule holds no money, so it blocks no deletion. The freeze that a request brings stops its payments. */
export const schedules: Feature = {
  migrations: { '260-schedules': schedulesSchema },
  dueWork: [runSchedules],
  routes: [...customerRoutes, ...staffRoutes],
  onRecovered: pauseAllSchedules,
  erase: eraseSchedules,
  exportData: exportSchedules,
};
