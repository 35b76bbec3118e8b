import { paymentRoute } from '../../checkout/pay.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { readBettingLimit, setBettingLimit, storeBettingLimit } from './betting-limit.ts';
import { BILLER_LOOK_UPS, billPayment } from './bill-payment.ts';
import { findBillPayee, findOnSale, listBillers } from './find-bill.ts';
import { announceTokens, latestTokens, tokensIndex } from './tokens.ts';

export const bills: Feature = {
  migrations: { '061-tokens': tokensIndex },
  payments: [billPayment],
  react: announceTokens,
  routes: [
    route('GET /v1/billers', async (context) => ({ items: [...(await listBillers(context))] })),
    route('POST /v1/bills/resolve', async (context, { userId, body }) => {
      await spendAttempt(context, BILLER_LOOK_UPS, userId);
      const { name, minKobo } = await findBillPayee(
        context,
        await findOnSale(context, body),
        body.customerId,
      );
      return { customerName: name ?? null, minKobo: minKobo ?? null };
    }),
    paymentRoute('POST /v1/bills', billPayment),
    route('GET /v1/tokens', async (context, { userId }) => ({ items: await latestTokens(context, userId) })),
    route('GET /v1/betting-limit', (context, { userId }) => readBettingLimit(context, userId)),
    route('PUT /v1/betting-limit', async (context, { userId, body }) => {
      await setBettingLimit(context, userId, body.limitKobo);
      return readBettingLimit(context, userId);
    }),
  ],
  erase: (books, userId) => storeBettingLimit(books, userId, null),
  exportData: async (context, userId) => ({ bettingLimit: await readBettingLimit(context, userId) }),
};
