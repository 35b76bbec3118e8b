import { pageOf } from '../../platform/database/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { asOfToday, plansOf } from './plan-rows.ts';

export const staffRoutes: Route[] = [
  route('GET /ops/v1/vault/customers/:id/plans', (context, { params, query }) =>
    pageOf(plansOf(context.db, params.id), query, asOfToday(context)),
  ),
];
