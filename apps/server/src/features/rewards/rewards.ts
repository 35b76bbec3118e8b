import type { Referral } from '@naira/contract';
import { formatNaira } from '@naira/rules';
import { sql } from 'kysely';
import { paymentRoute } from '../../checkout/pay.ts';
import type { AuditCheck } from '../../ledger/audit.ts';
import type { Feature } from '../../platform/context.ts';
import { acrossPages } from '../../platform/database/paging.ts';
import { route } from '../../platform/http/route.ts';
import { holdOffEarning, noteQualifyingPayments, rehashIdentity, reviewReferral } from './earning.ts';
import { readReferrals, readRewards } from './read-rewards.ts';
import { rewardsSchema } from './schema.ts';
import { commissionWithdrawal } from './withdrawal-payment.ts';

const withdrawalsCheck: AuditCheck = sql`
  select format('Commission withdrawal %s paid %s kobo but its referrals sum to %s', id, coalesce(amount_kobo, 0), coalesce(total, 0)) problem
  from (select id, user_id, amount_kobo from transactions where type = 'commission') paid full join (
    select withdrawal_id id, referrer_id user_id, sum(commission_kobo) total from referrals where status = 'withdrawn' group by 1, 2
  ) marked using (id, user_id)
  where amount_kobo is distinct from total`;

export const rewards: Feature = {
  migrations: { '210-rewards': rewardsSchema },
  payments: [commissionWithdrawal],
  react: noteQualifyingPayments,
  onIdentityGiven: rehashIdentity,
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
  async deletionBlockers({ db }, userId) {
    await holdOffEarning(db, userId);
    const { availableKobo } = await readRewards(db, userId);
    const message = `You have ${formatNaira(availableKobo)} of commission. Withdraw it in Rewards, where no minimum applies if you are leaving.`;
    return availableKobo > 0 ? [{ code: 'commission', message }] : [];
  },
  async erase({ db }, userId) {
    await db
      .deleteFrom('referrals')
      .where('refereeId', '=', userId)
      .where('status', '=', 'pending')
      .execute();
  },
  async exportData({ db }, userId) {
    const referrals: Referral[] = [];
    for await (const referral of acrossPages((paging) => readReferrals(db, userId, paging)))
      referrals.push(referral);
    return { rewards: { ...(await readRewards(db, userId)), referrals } };
  },
};
