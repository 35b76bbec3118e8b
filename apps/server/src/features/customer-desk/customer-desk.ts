import type { ResponseOf } from '@naira/contract';
import { sumKobo } from '@naira/rules';
import { presentUser } from '../../identity/customers.ts';
import { namedCustomer } from '../../identity/named-people.ts';
import { summariseTransaction } from '../../ledger/present-transaction.ts';
import { IS_PENDING } from '../../ledger/read-transactions.ts';
import { readWallet } from '../../ledger/wallets.ts';
import type { Context, Feature } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { firstIdAfter } from '../../platform/ids.ts';
import { notFound } from '../../platform/not-found.ts';
import { adjustment, proposeAdjustment } from './adjustments.ts';
import { changeFreeze } from './freeze.ts';
import { nameSearchSchema } from './name-search.ts';
import { search, searchSchema } from './search.ts';

/** Where staff find a customer, read their story and act on their account. */
export const customerDesk: Feature = {
  migrations: { '610-search': searchSchema + nameSearchSchema },
  approvals: [adjustment],
  routes: [
    route('GET /ops/v1/search', ({ db }, { query }) => search(db, query.q)),
    route('GET /ops/v1/customers/:id', (context, { params }) => describeCustomer(context, params.id)),
    route('GET /ops/v1/customers/:id/transactions', ({ db }, { params, query }) => {
      let rows = db.selectFrom('transactions').selectAll().where('userId', '=', params.id);
      if (query.type) rows = rows.where('type', '=', query.type);
      if (query.to) rows = rows.where('id', '<', firstIdAfter(query.to));
      return pageOf(rows, query, summariseTransaction);
    }),
    route('POST /ops/v1/customers/:id/freeze', (context, { staff, params, body }) =>
      changeFreeze(context, staff, { ...body, userId: params.id, change: 'freeze' }).then(() => DONE),
    ),
    route('POST /ops/v1/customers/:id/unfreeze', (context, { staff, params, body }) =>
      changeFreeze(context, staff, { ...body, userId: params.id, change: 'unfreeze' }).then(() => DONE),
    ),
    route('POST /ops/v1/customers/:id/adjustments', async (context, { staff, params, body }) => ({
      approvalId: await proposeAdjustment(context, staff, params.id, body),
    })),
  ],
};

async function describeCustomer(
  { db, clock }: Context,
  userId: string,
): Promise<ResponseOf<'GET /ops/v1/customers/:id'>> {
  const [user, wallet, pockets, pending] = await Promise.all([
    db
      .selectFrom('users')
      .selectAll()
      .select(namedCustomer('users.referredBy').as('referrer'))
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(notFound('customer')),
    readWallet(db, userId, clock.now()),
    db.selectFrom('pockets').select('balanceKobo').where('userId', '=', userId).execute(),
    db
      .selectFrom('transactions')
      .select('amountKobo')
      .where('userId', '=', userId)
      .where(IS_PENDING)
      .execute(),
  ]);
  return {
    user: presentUser(user, clock.now()),
    wallet,
    savedKobo: sumKobo(pockets.map(({ balanceKobo }) => balanceKobo)),
    pendingKobo: sumKobo(pending.map(({ amountKobo }) => amountKobo)),
    isFrozenByStaff: user.frozenByStaffAt !== null,
    isDeleted: user.deletedAt !== null,
    referrer: user.referrer,
  };
}
