import type { Reconciliation } from '@naira/contract';
import { formatDay, lagosDay } from '@naira/rules';
import type { Selectable } from 'kysely';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Feature } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { transact } from '../../platform/work.ts';
import { wholeKobo } from '../../providers/micro-naira.ts';
import { costsCheck } from './book-costs.ts';
import { checkFloat, latestFloat, watchProviders } from './float.ts';
import { askForRun, reconcile, reopenReversedDays } from './runs.ts';
import { type ReconciliationRow, reconciliationSchema } from './schema.ts';

export const reconciliation: Feature = {
  migrations: { '630-reconciliation': reconciliationSchema },
  audits: [costsCheck],
  dueWork: [watchProviders, reconcile],
  react: reopenReversedDays,
  routes: [
    route('GET /ops/v1/reconciliation/runs', ({ db }, { query }) =>
      pageOf(db.selectFrom('reconciliations').selectAll(), query, present),
    ),
    route('POST /ops/v1/reconciliation/runs', (context, { staff, body: { day } }) =>
      transact(context, async (work) => {
        if (day > lagosDay(work.now)) refuseField('day', 'Choose today or an earlier day.');
        await askForRun(work, day);
        logStaffAction(work, staff, { action: `Asked to reconcile ${formatDay(day)}` });
        return DONE;
      }),
    ),
    route(
      'GET /ops/v1/reconciliation/float',
      async (context) => (await latestFloat(context.db)).result ?? checkFloat(context),
    ),
    route('POST /ops/v1/reconciliation/float', async (context, { staff }) => {
      await transact(context, (work) =>
        logStaffAction(work, staff, { action: "Checked the providers' balances" }),
      );
      return checkFloat(context);
    }),
  ],
};

function present(row: Selectable<ReconciliationRow>): Reconciliation {
  const { id, day, provider, failure, matched, pending, differences } = row;
  return {
    id,
    day,
    provider,
    status: statusOf(row),
    failure,
    matched,
    pending,
    differences,
    feesKobo: wholeKobo(BigInt(row.feesMicroNaira)),
    commissionsKobo: wholeKobo(BigInt(row.commissionsMicroNaira)),
    ranAt: row.ranAt?.toISOString() ?? null,
  };
}

function statusOf({
  askedAt,
  failure,
  ranAt,
  differences,
}: Selectable<ReconciliationRow>): Reconciliation['status'] {
  if (askedAt) return 'running';
  if (failure) return 'failed';
  if (!ranAt) return 'scheduled';
  return differences > 0 ? 'differs' : 'clean';
}
