import { paymentRoute } from '../../checkout/pay.ts';
import type { Feature } from '../../platform/context.ts';
import { countUpTo } from '../../platform/database/count-up-to.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { route } from '../../platform/http/route.ts';
import { filingFeesCheck } from './audits.ts';
import { certificateOf } from './certificate.ts';
import { eraseFilings, exportFilings, filingBlockers } from './customer-data.ts';
import { CAC_QUEUE, presentFiling, readFiling } from './filings.ts';
import { cacSchema } from './schema.ts';
import { staffRoutes } from './staff-routes.ts';
import { cacFee, resubmit } from './submit.ts';

export const cac: Feature = {
  migrations: { '230-cac': cacSchema },
  routes: [
    paymentRoute('POST /v1/cac/filings', cacFee),
    route('GET /v1/cac/filings', ({ db }, { userId, query }) =>
      pageOf(db.selectFrom('cacFilings').selectAll().where('userId', '=', userId), query, (row) =>
        presentFiling(row),
      ),
    ),
    route('GET /v1/cac/filings/:id', async ({ db }, { userId, params: { id } }) =>
      presentFiling(await readFiling(db, { id, userId })),
    ),
    route('POST /v1/cac/filings/:id/resubmission', async (context, { userId, params: { id }, body }) =>
      presentFiling(await resubmit(context, { id, userId }, body)),
    ),
    route('GET /v1/cac/filings/:id/certificate', async (context, { userId, params: { id } }) =>
      certificateOf(context, await readFiling(context.db, { id, userId })),
    ),
    ...staffRoutes,
  ],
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
