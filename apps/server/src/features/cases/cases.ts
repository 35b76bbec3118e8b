import type { Case } from '@naira/contract';
import type { SelectQueryBuilder } from 'kysely';
import { namedCustomer, namedStaff } from '../../identity/named-people.ts';
import { closeCase } from '../../operations/cases.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Feature } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { transact } from '../../platform/work.ts';
import { readOpenCase } from './case-decisions.ts';
import { payFormerCustomer, proposePayout } from './former-customers.ts';
import { proposeRecovery, recoverLateSuccess } from './late-successes.ts';
import { checkNow, proposeSettlement, settleDisputed, settleStuck } from './stuck-payments.ts';
import { clearSuspense, depositOf, proposeClearing } from './suspense.ts';

type Row = Omit<Case, 'createdAt' | 'resolvedAt'> & { createdAt: Date; resolvedAt: Date | null };

/** Each may be the provider's mistake, with nothing to book. Other kinds close only when they are decided. */
const DISMISSIBLE = ['mismatched_event', 'late_success', 'reconciliation'] as const;

export const cases: Feature = {
  approvals: [settleStuck, settleDisputed, clearSuspense, recoverLateSuccess, payFormerCustomer],
  routes: [
    route('GET /ops/v1/cases', ({ db }, { query }) => {
      let rows = caseRows(db);
      if (query.status) rows = rows.where('resolvedAt', query.status === 'open' ? 'is' : 'is not', null);
      if (query.customerId) rows = rows.where('userId', '=', query.customerId);
      return pageOf(rows, query, present, { oldestFirst: query.status === 'open' });
    }),
    route('GET /ops/v1/cases/:id', async ({ db }, { params }) =>
      present(await caseRows(db).where('id', '=', params.id).executeTakeFirstOrThrow(notFound('case'))),
    ),
    route('GET /ops/v1/cases/:id/deposit', ({ db }, { params }) => depositOf(db, params.id)),
    route('POST /ops/v1/cases/:id/check', (context, { staff, params }) =>
      checkNow(context, staff, params.id),
    ),
    route('POST /ops/v1/cases/:id/settlement', async (context, { staff, params, body }) => ({
      approvalId: await proposeSettlement(context, staff, params.id, body),
    })),
    route('POST /ops/v1/cases/:id/release', async (context, { staff, params, body }) => ({
      approvalId: await proposeClearing(context, staff, params.id, {
        ...body,
        customerId: body.customerId.toLowerCase(),
      }),
    })),
    route('POST /ops/v1/cases/:id/return', async (context, { staff, params, body }) => ({
      approvalId: await proposeClearing(context, staff, params.id, body),
    })),
    route('POST /ops/v1/cases/:id/recovery', async (context, { staff, params, body }) => ({
      approvalId: await proposeRecovery(context, staff, params.id, body),
    })),
    route('POST /ops/v1/cases/:id/payout', async (context, { staff, params, body }) => ({
      approvalId: await proposePayout(context, staff, params.id, body.reason),
    })),
    route('POST /ops/v1/cases/:id/dismissal', (context, { staff, params, body: { reason } }) =>
      transact(context, async (work) => {
        const item = await readOpenCase(work.db, params.id, DISMISSIBLE);
        await closeCase(work, item, reason, staff.id);
        logStaffAction(work, staff, {
          action: 'Closed a case',
          userId: item.userId,
          subject: item.subject,
          reason,
        });
        return DONE;
      }),
    ),
  ],
};

function caseRows(db: Db): SelectQueryBuilder<Tables, 'cases', Row> {
  return db
    .selectFrom('cases')
    .select(['id', 'kind', 'subject', 'summary', 'transactionId', 'resolution', 'createdAt', 'resolvedAt'])
    .select((select) => [
      namedCustomer('cases.userId').as('customer'),
      namedStaff('cases.resolvedBy').as('resolvedBy'),
      select
        .selectFrom('approvals')
        .select('approvals.id')
        .whereRef('approvals.kind', '=', 'cases.kind')
        .whereRef('approvals.subject', '=', 'cases.subject')
        .where('approvals.status', '=', 'waiting')
        .as('approvalId'),
    ]);
}

function present(row: Row): Case {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
  };
}
