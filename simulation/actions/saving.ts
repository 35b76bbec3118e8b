import { dateOf } from '../model/calendar.ts';
import { type Customer, credit, naira } from '../model/customer.ts';
import { type Plan, endPlan } from '../model/plans.ts';
import { type Action, type Household, note } from '../world.ts';
import { type Attempt, type Spending, amountUpTo, make } from './attempt.ts';

const MOST_PLANS = 3;

export const startPlan: Action = async ({ world, bank, random }, saver) => {
  if (saver.plans.length >= MOST_PLANS) return;
  const [isLocked, endsOn] = [random.chance(0.4), bank.today + random.between(1, 60)];
  const { id } = await saver.api('POST /v1/vault/plans', {
    body: {
      name: 'Rent',
      purpose: 'rent',
      kind: isLocked ? 'locked' : 'target',
      targetKobo: naira(90_000),
      endDate: dateOf(endsOn),
    },
  });
  saver.plans.push({ id, isLocked, endsOn, balanceKobo: 0, koboDays: 0 });
  note(world, 'savings plan');
};

export const extendPlan: Action = async ({ random }, saver) => {
  const plan = random.pick(saver.plans);
  if (!plan) return;
  plan.endsOn += random.between(1, 20);
  await saver.api('POST /v1/vault/plans/:id/extension', {
    params: { id: plan.id },
    body: { pin: saver.pin, endDate: dateOf(plan.endsOn) },
  });
};

export const topUp: Spending = (home, payer, mostKobo) => {
  const plan = home.random.pick(payer.plans);
  if (!plan) return undefined;
  const amountKobo = amountUpTo(home, 1, mostKobo);
  return {
    name: 'top-up',
    payer,
    send: (pay) =>
      payer.api('POST /v1/vault/plans/:id/top-ups', {
        params: { id: plan.id },
        body: { ...pay, amountKobo },
      }),
    refusal: () => (amountKobo > payer.balanceKobo ? 'insufficient_funds' : undefined),
    book() {
      payer.balanceKobo -= amountKobo;
      plan.balanceKobo += amountKobo;
    },
  };
};

export const withdraw: Action = async (home, saver) => {
  const plan = home.random.pick(saver.plans.filter(({ balanceKobo }) => balanceKobo > 0));
  if (!plan) return;
  const amountKobo =
    plan.balanceKobo +
    (home.random.chance(0.3) ? home.random.between(0, 1) : -home.random.between(0, plan.balanceKobo - 1));
  await make(home, withdrawal(home, saver, plan, amountKobo));
};

export function withdrawal({ bank }: Household, payer: Customer, plan: Plan, amountKobo: number): Attempt {
  return {
    name: 'early withdrawal',
    payer,
    send: (pay) =>
      payer.api('POST /v1/vault/plans/:id/withdrawals', {
        params: { id: plan.id },
        body: { ...pay, amountKobo },
      }),
    refusal() {
      if (plan.isLocked) return 'plan_locked';
      return amountKobo > plan.balanceKobo ? 'insufficient_funds' : undefined;
    },
    book() {
      plan.balanceKobo -= amountKobo;
      plan.koboDays = 0;
      if (plan.balanceKobo === 0) endPlan(payer, plan);
      credit(bank, payer, amountKobo);
    },
  };
}
