import type { Referral } from '@naira/contract';
import type { Kobo } from '@naira/rules';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    referrals: ReferralRow;
  }
}

/** Written at the referee's first qualifying payment. Before that, `users.referredBy` is all there is. */
interface ReferralRow {
  refereeId: string;
  referrerId: string;
  status: Referral['status'];
  isLapsed: boolean;
  /** These two are set when it is earned. The hash outlives the referee's account, so rejoining earns nothing. */
  commissionKobo: Kobo | null;
  identityHash: string | null;
  withdrawalId: string | null;
}

export const rewardsSchema = `
create table referrals (
  referee_id uuid primary key references users,
  referrer_id uuid not null references users,
  status text not null check (status in ('pending', 'earned', 'withdrawn')),
  is_lapsed boolean not null,
  commission_kobo bigint check ((commission_kobo is null) = (status = 'pending')),
  identity_hash text unique,
  withdrawal_id uuid check ((withdrawal_id is not null) = (status = 'withdrawn'))
);
create index on referrals (referrer_id, status) include (commission_kobo);
`;
