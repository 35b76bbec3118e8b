import { paymentRoute } from '../../checkout/pay.ts';
import { readCustomer } from '../../identity/customers.ts';
import { withPin } from '../../identity/pin.ts';
import { withBooks } from '../../ledger/locking.ts';
import type { Feature } from '../../platform/context.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { balanceBlockers, featureBlockers, moneyBlockers, refuseIfBlocked } from './blockers.ts';
import { closingPayment, payoutOf } from './closing-payment.ts';
import { deletionsQueue, openRequest } from './requests.ts';
import { followReturnedMoney } from './returned-money.ts';
import { deletionSchema } from './schema.ts';
import { destroySealedRecords } from './sealed-record.ts';
import { staffRoutes } from './staff-routes.ts';

export const deletion: Feature = {
  migrations: { '200-deletion': deletionSchema },
  queues: [deletionsQueue],
  dueWork: [destroySealedRecords],
  react: followReturnedMoney,
  routes: [
    route('GET /v1/deletion-request', (context, { userId }) =>
      withBooks(context, [userId], async (books) => {
        const { deletionRequestedAt } = await readCustomer(books.db, userId);
        const { balanceKobo } = books.wallet(userId);
        const others = await featureBlockers(books, userId);
        const isOffered = balanceKobo > 0 && others.length === 0 && !deletionRequestedAt;
        return {
          requestedAt: deletionRequestedAt?.toISOString() ?? null,
          blockers: [...balanceBlockers(books, userId), ...others],
          payout: isOffered ? { balanceKobo, ...payoutOf(books, userId) } : null,
        };
      }),
    ),
    route('POST /v1/deletion-request', (context, { userId, sessionId, body }) =>
      withPin(context, { userId, sessionId, pin: body.pin }, async (books, user) => {
        if (user.deletionRequestedAt) return DONE;
        refuseIfBlocked(await moneyBlockers(books, userId));
        await openRequest(books, userId);
        return DONE;
      }),
    ),
    paymentRoute('POST /v1/deletion-request/payout', closingPayment),
    ...staffRoutes,
  ],
};
