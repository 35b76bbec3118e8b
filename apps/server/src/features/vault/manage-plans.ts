import { type BodyOf, Refusal } from '@naira/contract';
import {
  type Day,
  LONGEST_PLAN_NAME,
  MOST_ACTIVE_PLANS,
  ZERO_KOBO,
  allowedEndDates,
  formatNaira,
  objectToEndDate,
  objectToTarget,
  plainText,
} from '@naira/rules';
import { heed } from '../../checkout/may-pay.ts';
import { requireStaying } from '../../identity/customers.ts';
import type { Books } from '../../ledger/books.ts';
import { openPocket } from '../../ledger/wallets.ts';
import { newId } from '../../platform/ids.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { type Plan, activePlansOf, changePlan } from './plan-rows.ts';
import type { PlanRow } from './schema.ts';

type Description = BodyOf<'PUT /v1/vault/plans/:id'>;

export async function startPlan(
  books: Books,
  userId: string,
  wanted: BodyOf<'POST /v1/vault/plans'>,
): Promise<Plan> {
  const { db, today } = books;
  const description = checked(wanted);
  heed(objectToEndDate(wanted.endDate, allowedEndDates({ startDate: today })), 'endDate');
  await requireStaying(db, userId, 'start a plan');
  if ((await activePlansOf(db, userId)).length >= MOST_ACTIVE_PLANS) {
    throw new Refusal('limit_exceeded', `You can have up to ${MOST_ACTIVE_PLANS} plans at a time.`);
  }

  const plan: PlanRow = {
    ...description,
    id: newId(books.now),
    userId,
    kind: wanted.kind,
    startDate: today,
    endDate: wanted.endDate,
    status: 'active',
    yearlyInterestBps: books.context.config.current().vault.yearlyInterestBps,
    koboDays: 0,
    accruedUntil: today,
    forfeitedKobo: ZERO_KOBO,
    paidInterestKobo: null,
    paidOutKobo: null,
  };
  await openPocket(db, userId, plan.id);
  books.atCommit.insert('vaultPlans', plan);
  books.changed(userId, ['vault']);
  return { ...plan, balanceKobo: ZERO_KOBO };
}

export function describePlan(books: Books, plan: Plan, description: Description): Promise<Plan> {
  return changePlan(books, plan, checked(description));
}

export function extendPlan(books: Books, plan: Plan, endDate: Day): Promise<Plan> {
  // Asking again after a lost reply is not an error.
  if (endDate !== plan.endDate) heed(objectToEndDate(endDate, allowedEndDates(plan)), 'endDate');
  return changePlan(books, plan, { endDate });
}

export function closeEmptyPlan(books: Books, plan: Plan): Promise<Plan> {
  if (plan.balanceKobo > 0) {
    throw new Refusal(
      'conflict',
      `This plan holds ${formatNaira(plan.balanceKobo)}. Only an empty plan can be closed.`,
    );
  }
  return changePlan(books, plan, { status: 'closed' });
}

function checked({ name: typedName, purpose, targetKobo }: Description): Description {
  const name = plainText(typedName.replace(/\s+/g, ' '));
  if (!name || name.length > LONGEST_PLAN_NAME)
    refuseField('name', `Give the plan a name of 1 to ${LONGEST_PLAN_NAME} characters.`);
  heed(objectToTarget(targetKobo), 'targetKobo');
  return { name, purpose, targetKobo };
}
