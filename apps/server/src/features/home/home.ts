import { presentUser, readCustomer } from '../../identity/customers.ts';
import { summariseTransaction } from '../../ledger/present-transaction.ts';
import { readWallet } from '../../ledger/wallets.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';

const RECENT_TRANSACTIONS = 5;

export const home: Feature = {
  routes: [
    route('GET /v1/wallet', ({ db, clock }, { userId }) => readWallet(db, userId, clock.now())),
    route('GET /v1/home', async (context, { userId }) => {
      const { db, features } = context;
      const now = context.clock.now();
      const [user, wallet, recent, badges] = await Promise.all([
        readCustomer(db, userId),
        readWallet(db, userId, now),
        db
          .selectFrom('transactions')
          .selectAll()
          .where('userId', '=', userId)
          .orderBy('id', 'desc')
          .limit(RECENT_TRANSACTIONS)
          .execute(),
        Promise.all(
          features
            .flatMap((feature) => feature.badge ?? [])
            .map(async (badge) => ({ name: badge.name, count: await badge.count(context, userId) })),
        ),
      ]);
      return { user: presentUser(user, now), wallet, recent: recent.map(summariseTransaction), badges };
    }),
  ],
};
