import { paymentRoute } from '../../checkout/pay.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { certificateOf } from './certificate.ts';
import { presentFiling, readFiling } from './filing-rows.ts';
import { cacFee, resubmit } from './submit.ts';

export const customerRoutes: Route[] = [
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
];
