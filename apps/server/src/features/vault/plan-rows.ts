import { Refusal, type VaultPlan } from '@naira/contract';
import { type Day, type Kobo, formatDay, interestBy, lagosDay } from '@naira/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/not-found.ts';
import type { PlanRow } from './schema.ts';

export type Plan = PlanRow & { balanceKobo: Kobo };

export function plansOf(db: Db, userId: string): SelectQueryBuilder<Tables, 'vaultPlans', Plan> {
  return db
    .selectFrom('vaultPlans')
    .selectAll()
    .select((select) =>
      select
        .selectFrom('pockets')
        .select('balanceKobo')
        .whereRef('pockets.id', '=', 'vaultPlans.id')
        .$asScalar()
        .$notNull()
        .as('balanceKobo'),
    )
    .where('userId', '=', userId);
}

export function activePlansOf(db: Db, userId: string): Promise<Plan[]> {
  return plansOf(db, userId).where('status', '=', 'active').orderBy('endDate').orderBy('id').execute();
}

export function readPlan(db: Db, userId: string, id: string): Promise<Plan> {
  return plansOf(db, userId).where('id', '=', id).executeTakeFirstOrThrow(notFound('plan'));
}

/** A plan that may still be changed. One whose end date has come may not, whether or not it has been paid out yet. */
export async function readRunningPlan(books: Books, userId: string, id: string): Promise<Plan> {
  const plan = await readPlan(books.db, userId, id);
  if (plan.status === 'closed')
    throw new Refusal('conflict', 'This plan is closed. Start a new one to save again.');
  if (plan.status === 'matured' || plan.endDate <= books.today) {
    const ending = plan.status === 'matured' ? 'has been paid' : 'is being paid';
    throw new Refusal(
      'conflict',
      `This plan ended on ${formatDay(plan.endDate)} and ${ending} into your main balance.`,
    );
  }
  // The stored balance lacks what earlier payments in the same batch have moved.
  await books.loadPockets([plan.id]);
  return { ...plan, balanceKobo: books.pocketBalance(plan.id) };
}

/** Written at once rather than at the commit, so that the batch's next payment reads it. */
export async function changePlan(books: Books, plan: Plan, changes: Partial<PlanRow>): Promise<Plan> {
  await books.db.updateTable('vaultPlans').set(changes).where('id', '=', plan.id).execute();
  books.changed(plan.userId, ['vault']);
  return { ...plan, ...changes };
}

function presentPlan(plan: Plan, today: Day): VaultPlan {
  return {
    id: plan.id,
    userId: plan.userId,
    name: plan.name,
    purpose: plan.purpose,
    kind: plan.kind,
    targetKobo: plan.targetKobo,
    balanceKobo: plan.balanceKobo,
    startDate: plan.startDate,
    endDate: plan.endDate,
    status: plan.status,
    yearlyInterestBps: plan.yearlyInterestBps,
    interestKobo: plan.paidInterestKobo ?? interestBy(plan, today),
    interestAtEndKobo: plan.paidInterestKobo ?? interestBy(plan, plan.endDate),
    forfeitedKobo: plan.forfeitedKobo,
    paidOutKobo: plan.paidOutKobo,
  };
}

export function asOfToday({ clock }: Context): (plan: Plan) => VaultPlan {
  return (plan) => presentPlan(plan, lagosDay(clock.now()));
}
