import { pageOf } from '../../platform/database/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { decideLoan } from './decide.ts';
import { arrearsByAge, reviewLoan } from './evidence.ts';
import { readLoan } from './loan-rows.ts';
import { presentLoan, presentLoans } from './present.ts';

export const staffRoutes: Route[] = [
  route('GET /ops/v1/loans', async (context, { query }) => {
    let loans = context.db.selectFrom('loans').selectAll();
    if (query.status) loans = loans.where('status', '=', query.status);
    if (query.userId) loans = loans.where('userId', '=', query.userId);
    if (query.guarantorId) {
      const guaranteed = context.db
        .selectFrom('guarantorRequests')
        .select('loanId')
        .where('guarantorId', '=', query.guarantorId)
        .where('status', '=', 'accepted');
      loans = loans.where('id', 'in', guaranteed);
    }
    const page = await pageOf(loans, query, (row) => row, { oldestFirst: query.status !== undefined });
    return { ...page, items: await presentLoans(context, page.items) };
  }),
  route('GET /ops/v1/loans/arrears', async (context) => ({ bands: await arrearsByAge(context) })),
  route('GET /ops/v1/loans/:id', (context, { params }) => reviewLoan(context, params.id)),
  route('POST /ops/v1/loans/:id/decision', async (context, { staff, params, body }) => {
    const approvalId = await decideLoan(context, staff, params.id, body);
    return { ...(await presentLoan(context, await readLoan(context.db, { id: params.id }))), approvalId };
  }),
];
