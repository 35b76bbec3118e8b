import { formatNaira } from '@naira/rules';
import type { Feature } from '../platform/context.ts';
import { depositsSchema } from './deposits/schema.ts';
import { suspenseCheck } from './deposits/suspense.ts';
import { requeryPayments } from './requery.ts';

export const checkout: Feature = {
  migrations: { '050-deposits': depositsSchema },
  audits: [suspenseCheck],
  dueWork: [requeryPayments],
  async deletionBlockers({ db }, userId) {
    const pending = await db
      .selectFrom('transactions')
      .select('amountKobo')
      .where('userId', '=', userId)
      .where('nextCheckAt', 'is not', null)
      .execute();
    return pending.map(({ amountKobo }) => ({
      code: 'pending_payment',
      message: `A payment of ${formatNaira(amountKobo)} is still being checked.`,
    }));
  },
};
