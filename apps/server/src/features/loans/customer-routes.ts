import type { GuarantorRequest } from '@naira/contract';
import { fullName } from '@naira/rules';
import { paymentRoute } from '../../checkout/pay.ts';
import { readCustomer } from '../../identity/customers.ts';
import type { UserRow } from '../../identity/schema.ts';
import { historyOf } from '../../ledger/read-transactions.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { answerRequest } from './answer-request.ts';
import { applyForLoan } from './apply.ts';
import { borrowingPowerOf } from './eligibility.ts';
import { cancelApplication } from './end-application.ts';
import { findGuarantors } from './find-guarantors.ts';
import { readLoan } from './loan-rows.ts';
import { presentLoan, presentLoans, presentRequests } from './present.ts';
import { loanRepayment } from './repayments.ts';
import { OPEN } from './schema.ts';

export const customerRoutes: Route[] = [
  route('GET /v1/loans/eligibility', async (context, { userId }) => {
    const { db, clock } = context;
    return borrowingPowerOf({ context, db, now: clock.now() }, await readCustomer(db, userId));
  }),
  route('POST /v1/loans/guarantor-look-ups', async (context, { userId, body }) => {
    const [guarantor] = (await findGuarantors(context, userId, [body.phone], 'phone')) as [UserRow];
    return { phone: guarantor.phone, name: fullName(guarantor) };
  }),
  route('POST /v1/loans', async (context, request) =>
    presentLoan(context, await applyForLoan(context, request)),
  ),
  route('GET /v1/loans', async (context, { userId, query }) => {
    let loans = context.db.selectFrom('loans').selectAll().where('userId', '=', userId);
    if (query.reference) loans = loans.where('reference', '=', query.reference);
    if (query.stage) loans = loans.where('status', query.stage === 'open' ? 'in' : 'not in', OPEN);
    const page = await pageOf(loans, query, (row) => row);
    return { ...page, items: await presentLoans(context, page.items) };
  }),
  route('GET /v1/loans/:id', async (context, { userId, params }) =>
    presentLoan(context, await readLoan(context.db, { id: params.id, userId })),
  ),
  route('POST /v1/loans/:id/cancellation', async (context, { userId, params }) =>
    presentLoan(context, await cancelApplication(context, userId, params.id)),
  ),
  paymentRoute('POST /v1/loans/:id/repayments', loanRepayment),
  route('GET /v1/loans/:id/transactions', async ({ db }, { userId, params, query }) => {
    const { id } = await readLoan(db, { id: params.id, userId });
    return historyOf(db, id, query);
  }),
  route('GET /v1/guarantor-requests', async (context, { userId, query }) => {
    const requests = context.db.selectFrom('guarantorRequests').selectAll().where('guarantorId', '=', userId);
    const page = await pageOf(requests, query, (row) => row);
    return { ...page, items: await presentRequests(context, page.items) };
  }),
  route('POST /v1/guarantor-requests/:id/response', async (context, request) => {
    const answered = await answerRequest(context, request, request.params.id, request.body);
    return (await presentRequests(context, [answered]))[0] as GuarantorRequest;
  }),
];
