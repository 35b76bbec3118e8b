import type { Referral } from '@naira/contract';
import { formatNaira } from '@naira/rules';
import type { DeletionBlocker } from '../../identity/customer-hooks.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import { acrossPages } from '../../platform/database/paging.ts';
import { holdOffEarning } from './earning.ts';
import { readReferrals, readRewards } from './read-rewards.ts';

export async function commissionBlockers({ db }: Books, userId: string): Promise<DeletionBlocker[]> {
  await holdOffEarning(db, userId);
  const { availableKobo } = await readRewards(db, userId);
  const message = `You have ${formatNaira(availableKobo)} of commission. Withdraw it in Rewards, where no minimum applies if you are leaving.`;
  return availableKobo > 0 ? [{ code: 'commission', message }] : [];
}

export async function erasePendingReferral({ db }: Books, userId: string): Promise<void> {
  await db.deleteFrom('referrals').where('refereeId', '=', userId).where('status', '=', 'pending').execute();
}

export async function exportRewards({ db }: Context, userId: string): Promise<Record<string, unknown>> {
  const referrals: Referral[] = [];
  for await (const referral of acrossPages((paging) => readReferrals(db, userId, paging)))
    referrals.push(referral);
  return { rewards: { ...(await readRewards(db, userId)), referrals } };
}
