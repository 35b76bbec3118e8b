import type { Referral, Rewards } from '@naira/contract';
import { type Kobo, nameWithInitial } from '@naira/rules';
import { sql } from 'kysely';
import { readCustomer } from '../../identity/customers.ts';
import { type Page, type Paging, pageOf } from '../../platform/database/paging.ts';
import type { Db } from '../../platform/database/tables.ts';

export async function readRewards(db: Db, userId: string): Promise<Rewards> {
  const { referralCode } = await readCustomer(db, userId);
  const totals = await db
    .selectFrom('referrals')
    .select([
      sql<Kobo>`coalesce(sum(commission_kobo), 0)::bigint`.as('earnedKobo'),
      sql<Kobo>`coalesce(sum(commission_kobo) filter (where status = 'earned'), 0)::bigint`.as(
        'availableKobo',
      ),
    ])
    .where('referrerId', '=', userId)
    .executeTakeFirstOrThrow();
  return { referralCode, ...totals };
}

export function readReferrals(db: Db, referrerId: string, page: Paging): Promise<Page<Referral>> {
  const referees = db
    .selectFrom('users')
    .leftJoin('referrals', 'refereeId', 'id')
    .select(['id', 'firstName', 'lastName', 'kycStatus', 'deletionRequestedAt', 'createdAt'])
    .select(['status', 'commissionKobo', 'isLapsed'])
    .where('referredBy', '=', referrerId);

  return pageOf(referees, page, (row) => {
    const status = row.status ?? 'pending';
    const hasLeft = row.deletionRequestedAt !== null;
    return {
      id: row.id,
      name: hasLeft ? 'Former customer' : nameWithInitial(row),
      status,
      commissionKobo: row.commissionKobo,
      isVerified: status !== 'pending' || row.kycStatus === 'verified',
      hasPaid: row.status !== null,
      isLapsed: status === 'pending' && (hasLeft || row.isLapsed === true),
      joinedAt: row.createdAt.toISOString(),
    };
  });
}
