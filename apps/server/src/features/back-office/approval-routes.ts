import type { NamedPerson, ResponseOf } from '@naira/contract';
import type { SelectQueryBuilder } from 'kysely';
import { namedCustomer, namedStaff } from '../../identity/named-people.ts';
import { decideApproval } from '../../operations/approvals.ts';
import { pageOf } from '../../platform/database/paging.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { DONE, type Route, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';

type Approval = ResponseOf<'GET /ops/v1/approvals/:id'>;
type Row = Omit<Approval, 'createdAt' | 'decidedAt'> & { createdAt: Date; decidedAt: Date | null };

export const approvalRoutes: Route[] = [
  route('GET /ops/v1/approvals', ({ db }, { query }) => {
    const isWaiting = query.status !== 'decided';
    return pageOf(approvals(db).where('status', isWaiting ? '=' : '<>', 'waiting'), query, present, {
      oldestFirst: isWaiting,
    });
  }),
  route('GET /ops/v1/approvals/:id', async ({ db }, { params }) =>
    present(await approvals(db).where('id', '=', params.id).executeTakeFirstOrThrow(notFound('approval'))),
  ),
  route('POST /ops/v1/approvals/:id/decision', (context, { staff, params, body }) =>
    decideApproval(context, staff, params.id, body).then(() => DONE),
  ),
];

function approvals(db: Db): SelectQueryBuilder<Tables, 'approvals', Row> {
  return db
    .selectFrom('approvals')
    .select([
      'id',
      'kind',
      'subject',
      'summary',
      'reason',
      'status',
      'approverRole',
      'decisionNote',
      'createdAt',
      'decidedAt',
    ])
    .select((select) => [
      namedCustomer('approvals.userId').as('customer'),
      namedStaff<NamedPerson>('approvals.requestedBy').as('requestedBy'),
      namedStaff('approvals.decidedBy').as('decidedBy'),
      select
        .selectFrom('cases')
        .select('cases.id')
        .whereRef('cases.subject', '=', 'approvals.subject')
        .whereRef('cases.kind', '=', 'approvals.kind')
        .as('caseId'),
    ]);
}

function present(row: Row): Approval {
  return { ...row, createdAt: row.createdAt.toISOString(), decidedAt: row.decidedAt?.toISOString() ?? null };
}
