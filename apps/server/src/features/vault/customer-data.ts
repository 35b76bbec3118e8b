import { formatDay, formatNaira } from '@naira/rules';
import type { DeletionBlocker } from '../../identity/customer-hooks.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import { activePlansOf, asOfToday, plansOf } from './plan-rows.ts';

export async function planBlockers({ db }: Books, userId: string): Promise<DeletionBlocker[]> {
  const funded = (await activePlansOf(db, userId)).filter((plan) => plan.balanceKobo > 0);
  return funded.map(({ name, kind, balanceKobo, endDate }) => ({
    code: 'vault',
    message: `${name} holds ${formatNaira(balanceKobo)}. ${kind === 'locked' ? `It unlocks on ${formatDay(endDate)}` : 'Withdraw it first'}.`,
  }));
}

export async function erasePlans({ db }: Books, userId: string): Promise<void> {
  const theirs = db.updateTable('vaultPlans').where('userId', '=', userId);
  await theirs.set({ name: 'Savings plan', purpose: 'other' }).execute();
  await theirs.set({ status: 'closed' }).where('status', '=', 'active').execute();
}

export async function exportPlans(context: Context, userId: string): Promise<Record<string, unknown>> {
  return {
    vaultPlans: (await plansOf(context.db, userId).orderBy('id').execute()).map(asOfToday(context)),
  };
}
