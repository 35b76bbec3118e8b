import type { NamedPerson } from '@naira/contract';
import { namedCustomer, namedStaff } from '../../identity/named-people.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { firstIdAfter } from '../../platform/ids.ts';

export const staffLogRoute: Route = route('GET /ops/v1/staff-log', ({ db }, { query }) => {
  let entries = db
    .selectFrom('staffLog')
    .select(['id', 'action', 'reason', 'createdAt'])
    .select([
      namedStaff<NamedPerson>('staffLog.staffId').as('staff'),
      namedCustomer('staffLog.userId').as('customer'),
    ]);
  if (query.customerId) entries = entries.where('userId', '=', query.customerId);
  if (query.staffId) entries = entries.where('staffId', '=', query.staffId);
  if (query.to) entries = entries.where('id', '<', firstIdAfter(query.to));
  return pageOf(entries, query, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
});
