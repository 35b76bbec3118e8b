import { paymentRoute } from '../../checkout/pay.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { withdrawalsCheck } from './audits.ts';
import { commissionBlockers, erasePendingReferral, exportRewards } from './customer-data.ts';
import { noteQualifyingPayments, rehashReferrals, reviewReferral } from './earning.ts';
import { readReferrals, readRewards } from './read-rewards.ts';
import { rewardsSchema } from './schema.ts';
import { commissionWithdrawal } from './withdrawal-payment.ts';

export const rewards: Feature = {
  migrations: { '210-rewards': rewardsSchema },
  payments: [commissionWithdrawal],
  react: noteQualifyingPayments,
  onIdentityGiven: rehashReferrals,
  onVerified: reviewReferral,
  audits: [withdrawalsCheck],
  routes: [
    route('GET /v1/rewards', ({ db }, { userId }) => readRewards(db, userId)),
    route('GET /v1/rewards/referrals', ({ db }, { userId, query }) => readReferrals(db, userId, query)),
    paymentRoute('POST /v1/rewards/withdrawals', commissionWithdrawal),
    route('GET /ops/v1/rewards/customers/:id', ({ db }, { params }) => readRewards(db, params.id)),
    route('GET /ops/v1/rewards/customers/:id/referrals', ({ db }, { params, query }) =>
      readReferrals(db, params.id, query),
    ),
  ],
  deletionBlockers: commissionBlockers,
  erase: erasePendingReferral,
  exportData: exportRewards,
};
