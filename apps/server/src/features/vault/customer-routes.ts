import type { VaultPlan } from '@naira/contract';
import { sumKobo } from '@naira/rules';
import { paymentRoute } from '../../checkout/pay.ts';
import { withPin } from '../../identity/pin.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { historyOf } from '../../ledger/read-transactions.ts';
import type { Context } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { readGrowth } from './growth.ts';
import { closeEmptyPlan, describePlan, extendPlan, startPlan } from './manage-plans.ts';
import { topUpPayment, withdrawalPayment } from './plan-payments.ts';
import { type Plan, activePlansOf, asOfToday, plansOf, readPlan, readRunningPlan } from './plan-rows.ts';

export const customerRoutes: Route[] = [
  route('GET /v1/vault', async (context, { userId }) => {
    const plans = (await activePlansOf(context.db, userId)).map(asOfToday(context));
    return {
      savedKobo: sumKobo(plans.map((plan) => plan.balanceKobo)),
      interestKobo: sumKobo(plans.map((plan) => plan.interestKobo)),
      plans,
    };
  }),
  route('GET /v1/vault/ended-plans', (context, { userId, query }) =>
    pageOf(plansOf(context.db, userId).where('status', '<>', 'active'), query, asOfToday(context)),
  ),
  route('POST /v1/vault/plans', (context, { userId, body }) =>
    withBooks(context, [userId], (books) => startPlan(books, userId, body)).then(asOfToday(context)),
  ),
  route('GET /v1/vault/plans/:id', (context, { userId, params }) =>
    readPlan(context.db, userId, params.id).then(asOfToday(context)),
  ),
  route('PUT /v1/vault/plans/:id', (context, request) =>
    withRunningPlan(context, request, (books, plan) => describePlan(books, plan, request.body)),
  ),
  // It takes the PIN because it can keep money from its owner for years.
  route('POST /v1/vault/plans/:id/extension', (context, { userId, sessionId, params, body }) =>
    withPin(context, { userId, sessionId, pin: body.pin }, async (books) =>
      extendPlan(books, await readRunningPlan(books, userId, params.id), body.endDate),
    ).then(asOfToday(context)),
  ),
  route('POST /v1/vault/plans/:id/closure', (context, request) =>
    withRunningPlan(context, request, closeEmptyPlan),
  ),
  route('GET /v1/vault/plans/:id/history', async ({ db }, { userId, params, query }) => {
    const { id } = await readPlan(db, userId, params.id);
    return historyOf(db, id, query);
  }),
  route('GET /v1/vault/plans/:id/growth', async ({ db }, { userId, params }) => ({
    items: await readGrowth(db, (await readPlan(db, userId, params.id)).id),
  })),
  paymentRoute('POST /v1/vault/plans/:id/top-ups', topUpPayment),
  paymentRoute('POST /v1/vault/plans/:id/withdrawals', withdrawalPayment),
];

function withRunningPlan(
  context: Context,
  { userId, params }: { userId: string; params: { id: string } },
  change: (books: Books, plan: Plan) => Promise<Plan>,
): Promise<VaultPlan> {
  return withBooks(context, [userId], async (books) =>
    change(books, await readRunningPlan(books, userId, params.id)),
  ).then(asOfToday(context));
}
