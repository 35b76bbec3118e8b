import { objectToOwnLimit } from '@naira/rules';
import { heed } from '../../checkout/may-pay.ts';
import { confirmCode, useUpCode } from '../../identity/access/confirm-code.ts';
import { presentUser, readCustomer, updateCustomer } from '../../identity/customers.ts';
import { withPin } from '../../identity/pin.ts';
import { securityAlert } from '../../identity/security-alert.ts';
import { withSession } from '../../identity/sessions.ts';
import { readWallet } from '../../ledger/wallets.ts';
import { notify } from '../../operations/notify.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { limitNewDevice } from './new-device-limit.ts';

/** What keeps a thief from emptying a wallet. Checkout enforces the freeze and the daily limit. */
export const safeguards: Feature = {
  guardPayment: limitNewDevice,
  routes: [
    route('POST /v1/freeze', (context, { userId, sessionId }) =>
      withSession(context, { userId, sessionId }, async (books) => {
        const user = await readCustomer(books.db, userId);
        if (user.frozenByCustomerAt) return presentUser(user, books.now);
        // A code from before the freeze must not lift it.
        await books.db
          .deleteFrom('challenges')
          .where((where) => where.and({ userId, purpose: 'unfreeze' }))
          .execute();
        const text = 'Outgoing money is frozen on your Naira Wallet. You can still receive money.';
        notify(books, { userId, title: 'Money frozen', text, link: '/me/freeze', channels: ['sms'] });
        return updateCustomer(books, userId, { frozenByCustomerAt: books.now });
      }),
    ),

    route('POST /v1/freeze/lift', async (context, { userId, sessionId, body }) => {
      const challenge = await confirmCode(context, body, { purpose: 'unfreeze', userId });
      return withSession(context, { userId, sessionId }, async (books) => {
        await useUpCode(books, challenge);
        securityAlert(books, userId, 'Freeze lifted', 'The freeze on your outgoing money was lifted.');
        return updateCustomer(books, userId, { frozenByCustomerAt: null });
      });
    }),

    route('PUT /v1/wallet/daily-limit', (context, { userId, sessionId, body: { limitKobo, pin } }) =>
      withPin(context, { userId, sessionId, pin }, async (books, user) => {
        const isVerified = user.kycStatus === 'verified';
        if (limitKobo !== null)
          heed(objectToOwnLimit(limitKobo, isVerified, context.config.current()), 'limitKobo');
        if ((limitKobo ?? Infinity) > (books.wallet(userId).ownDailyLimitKobo ?? Infinity)) {
          securityAlert(books, userId, 'Daily limit raised', 'Your daily transfer limit was raised.');
        }
        await books.db
          .updateTable('wallets')
          .set({ ownDailyLimitKobo: limitKobo })
          .where('userId', '=', userId)
          .execute();
        books.changed(userId, ['wallet', 'home']);
        return readWallet(books.db, userId, books.now);
      }),
    ),
  ],
};
