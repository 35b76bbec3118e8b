import type { NamedPerson } from '@naira/contract';
import { namedCustomer } from '../../identity/named-people.ts';
import { presentWithoutSecrets } from '../../ledger/present-transaction.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { approvalRoutes } from './approval-routes.ts';
import { noticeRoutes } from './notice-routes.ts';
import { queueSizes } from './queue-sizes.ts';
import { staffLogRoute } from './staff-log-route.ts';

export const backOffice: Feature = {
  migrations: { '600-back-office': "create index on approvals (id) where status = 'waiting'" },
  routes: [
    ...approvalRoutes,
    ...noticeRoutes,
    staffLogRoute,
    route('GET /ops/v1/queues', queueSizes),
    route('GET /ops/v1/transactions/:id', async ({ db }, { params }) => {
      const { customer, ...row } = await db
        .selectFrom('transactions')
        .selectAll()
        .select(namedCustomer<NamedPerson>('transactions.userId').as('customer'))
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound('transaction'));
      return { transaction: presentWithoutSecrets(row), customer };
    }),
  ],
};
