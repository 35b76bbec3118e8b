import type { Feature } from '../../platform/context.ts';
import { countUpTo } from '../../platform/database/count-up-to.ts';
import { filingFeesCheck } from './audits.ts';
import { eraseFilings, exportFilings, filingBlockers } from './customer-data.ts';
import { customerRoutes } from './customer-routes.ts';
import { CAC_QUEUE } from './filing-rows.ts';
import { cacSchema } from './schema.ts';
import { staffRoutes } from './staff-routes.ts';
import { cacFee } from './submit.ts';

export const cac: Feature = {
  migrations: { '230-cac': cacSchema },
  routes: [...customerRoutes, ...staffRoutes],
  payments: [cacFee],
  audits: [filingFeesCheck],
  queues: [
    {
      name: CAC_QUEUE,
      waiting: (db) =>
        db.selectFrom('cacFilings').select('id').where('status', 'in', ['submitted', 'in_review']),
    },
  ],
  badge: {
    name: 'cac-queries',
    count: ({ db }, userId) =>
      countUpTo(
        db,
        db.selectFrom('cacFilings').select('id').where('userId', '=', userId).where('status', '=', 'query'),
      ),
  },
  deletionBlockers: filingBlockers,
  erase: eraseFilings,
  exportData: exportFilings,
};
