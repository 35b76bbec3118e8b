import { WALLET_BANK } from '@naira/rules';
import { findBankAccount } from '../../checkout/bank-account.ts';
import { ACCOUNT_LOOK_UPS } from '../../checkout/look-ups.ts';
import { paymentRoute } from '../../checkout/pay.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { askProvider } from '../../providers/providers.ts';
import { transferPayment } from './transfer-payment.ts';
import { findWalletPayee } from './wallet-payee.ts';

export const transfers: Feature = {
  payments: [transferPayment],
  routes: [
    route('GET /v1/banks', async (context) => ({
      items: [...(await askProvider(context, 'list the banks', (payments) => payments.listBanks()))],
    })),
    route('POST /v1/accounts/resolve', async (context, { userId, body }) => {
      await spendAttempt(context, ACCOUNT_LOOK_UPS, userId);
      if (body.bankCode === WALLET_BANK.code) {
        const { counterparty, isVerified } = await findWalletPayee(context.db, userId, body.accountNumber);
        return { accountName: counterparty.name, isVerified };
      }
      const { name } = await findBankAccount(context, body.bankCode, body.accountNumber);
      return { accountName: name, isVerified: true };
    }),
    paymentRoute('POST /v1/transfers', transferPayment),
  ],
};
