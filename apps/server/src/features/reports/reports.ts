import { sql } from 'kysely';
import { summariseTransaction } from '../../ledger/present-transaction.ts';
import { IS_PENDING } from '../../ledger/read-transactions.ts';
import type { Feature } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { route } from '../../platform/http/route.ts';
import { readDashboard } from './dashboard.ts';
import { noteLateChanges } from './day-totals.ts';
import { readTotals, rollUpTotals } from './roll-up.ts';
import { reportsSchema } from './schema.ts';
import { trialBalance } from './trial-balance.ts';

/** Gathered first through the index of checks, so that sorting by id never walks the whole table. */
const PENDING_IDS = sql<string>`any(array(
  select id from transactions where ${IS_PENDING}))`;

export const reports: Feature = {
  migrations: { '620-reports': reportsSchema },
  dueWork: [rollUpTotals],
  react: noteLateChanges,
  routes: [
    route('GET /ops/v1/dashboard', readDashboard),
    route('GET /ops/v1/dashboard/pending', ({ db }, { query }) =>
      pageOf(
        db.selectFrom('transactions').selectAll().where('id', '=', PENDING_IDS),
        query,
        summariseTransaction,
        { oldestFirst: true },
      ),
    ),
    route('GET /ops/v1/ledger/trial-balance', (context, { query }) =>
      readTotals(context, (totals) => trialBalance(totals, query.day)),
    ),
  ],
};
