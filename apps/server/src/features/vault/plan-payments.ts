import { Refusal } from '@naira/contract';
import {
  type Kobo,
  accrueUntil,
  addKobo,
  formatDay,
  formatNaira,
  formatNairaShort,
  interestBy,
  objectToPlanWithdrawal,
  objectToTopUp,
} from '@naira/rules';
import { heed } from '../../checkout/may-pay.ts';
import type { PaymentDraft, PaymentKind } from '../../checkout/payment.ts';
import { pocket } from '../../ledger/accounts.ts';
import type { Books } from '../../ledger/books.ts';
import { notify } from '../../operations/notify.ts';
import { type Plan, changePlan, readRunningPlan } from './plan-rows.ts';

interface PlanPayment {
  /** The plan's. */
  id: string;
  amountKobo: Kobo;
  expectedForfeitKobo?: Kobo;
}

export const topUpPayment = planPaymentKind('vault_top_up', draftTopUp);
export const withdrawalPayment = planPaymentKind('vault_withdrawal', draftWithdrawal);

function planPaymentKind(
  name: string,
  draft: (books: Books, plan: Plan, details: PlanPayment) => PaymentDraft,
): PaymentKind<PlanPayment> {
  return {
    name,
    fingerprint: ({ id, amountKobo }) => [id.toLowerCase(), amountKobo],
    plan: (_context, userId, details) => ({
      draft: async (books) => draft(books, await readRunningPlan(books, userId, details.id), details),
    }),
  };
}

function draftTopUp(books: Books, plan: Plan, { amountKobo }: PlanPayment): PaymentDraft {
  heed(objectToTopUp(amountKobo, plan.balanceKobo));
  return {
    flow: { to: pocket(plan.id) },
    transaction: { ...about(plan), type: 'vault_in', category: 'top_up', amountKobo },
    async onRecorded() {
      await changePlan(books, plan, accrueUntil(plan, books.today));
      const shortKobo = plan.targetKobo - plan.balanceKobo;
      if (shortKobo > 0 && amountKobo >= shortKobo) announceTarget(books, plan);
    },
  };
}

function draftWithdrawal(
  books: Books,
  plan: Plan,
  { amountKobo, expectedForfeitKobo }: PlanPayment,
): PaymentDraft {
  if (plan.kind === 'locked') {
    throw new Refusal(
      'plan_locked',
      `This plan is locked until ${formatDay(plan.endDate)}, when it pays into your main balance.`,
    );
  }
  heed(objectToPlanWithdrawal(amountKobo, plan.balanceKobo));
  const forfeitKobo = interestBy(plan, books.today);
  if (expectedForfeitKobo !== undefined && forfeitKobo > expectedForfeitKobo) {
    throw new Refusal(
      'price_changed',
      `You would now give up ${formatNaira(forfeitKobo)} of interest. Confirm again to withdraw.`,
    );
  }
  const narration =
    forfeitKobo > 0 ? `Early withdrawal; ${formatNaira(forfeitKobo)} interest given up` : 'Early withdrawal';
  return {
    flow: { from: pocket(plan.id) },
    transaction: { ...about(plan), type: 'vault_out', category: 'early_withdrawal', amountKobo, narration },
    async onRecorded() {
      await changePlan(books, plan, {
        ...accrueUntil(plan, books.today),
        koboDays: 0,
        forfeitedKobo: addKobo(plan.forfeitedKobo, forfeitKobo),
        status: amountKobo === plan.balanceKobo ? 'closed' : 'active',
      });
    },
  };
}

function about(plan: Plan): Pick<PaymentDraft['transaction'], 'subjectId' | 'counterparty'> {
  return { subjectId: plan.id, counterparty: { name: plan.name } };
}

function announceTarget(books: Books, plan: Plan): void {
  notify(books, {
    userId: plan.userId,
    title: 'Target reached',
    text: `${plan.name} has reached ${formatNairaShort(plan.targetKobo)}. It keeps earning until ${formatDay(plan.endDate)}.`,
    link: `/vault/${plan.id}`,
  });
}
