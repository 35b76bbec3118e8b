import { LONGEST_PLAN_NAME, PLAN_KINDS, PLAN_PURPOSES } from '@naira/rules';
import Type, { type Static } from 'typebox';
import {
  Amount,
  AmountOrZero,
  Closed,
  Id,
  LagosDay,
  List,
  Money,
  Nullable,
  OneOf,
  Page,
  Pin,
  RequiredText,
  pageFields,
  payFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { TransactionSummary } from './home.ts';
import { Transaction } from './transactions.ts';

export const VaultPlan = Closed({
  id: Id,
  userId: Id,
  name: Type.String(),
  purpose: OneOf(PLAN_PURPOSES),
  kind: OneOf(PLAN_KINDS),
  targetKobo: Money,
  balanceKobo: Money,
  startDate: LagosDay,
  endDate: LagosDay,
  status: OneOf(['active', 'matured', 'closed']),
  yearlyInterestBps: Type.Integer(),
  /** Earned so far or, once matured, paid. Before any tax. */
  interestKobo: Money,
  /** What the interest comes to on the end date if the balance stays as it is. */
  interestAtEndKobo: Money,
  /** Given up by early withdrawals. */
  forfeitedKobo: Money,
  /** What reached the main balance at maturity. */
  paidOutKobo: Nullable(Money),
});
export type VaultPlan = Static<typeof VaultPlan>;

const planDescription = {
  name: RequiredText(LONGEST_PLAN_NAME),
  purpose: OneOf(PLAN_PURPOSES),
  targetKobo: Amount,
};

const Vault = Closed({ savedKobo: Money, interestKobo: Money, plans: Type.Array(VaultPlan) });

export const vaultRoutes = {
  'GET /v1/vault': {
    summary: 'The active plans, soonest end first, and their totals',
    access: 'customer',
    response: Vault,
  },
  'GET /v1/vault/ended-plans': {
    summary: 'Matured and closed plans, newest first',
    access: 'customer',
    query: Closed(pageFields),
    response: Page(VaultPlan),
  },
  'POST /v1/vault/plans': {
    summary: 'Start an empty plan at the present rate',
    access: 'customer',
    body: Closed({ ...planDescription, kind: OneOf(PLAN_KINDS), endDate: LagosDay }),
    response: VaultPlan,
  },
  'GET /v1/vault/plans/:id': { summary: 'One plan', access: 'customer', response: VaultPlan },
  'PUT /v1/vault/plans/:id': {
    summary: "Change a plan's name, purpose and target",
    access: 'customer',
    body: Closed(planDescription),
    response: VaultPlan,
  },
  'POST /v1/vault/plans/:id/extension': {
    summary: 'Move the end date later',
    access: 'customer',
    body: Closed({ pin: Pin, endDate: LagosDay }),
    response: VaultPlan,
  },
  'POST /v1/vault/plans/:id/closure': {
    summary: 'Close a plan that holds nothing',
    access: 'customer',
    response: VaultPlan,
  },
  'GET /v1/vault/plans/:id/history': {
    summary: "A plan's top-ups, withdrawals and payout, newest first",
    access: 'customer',
    query: Closed(pageFields),
    response: Page(TransactionSummary),
  },
  'GET /v1/vault/plans/:id/growth': {
    summary: 'The closing balance of each day with a top-up or withdrawal, oldest first',
    access: 'customer',
    response: List(Closed({ day: LagosDay, balanceKobo: Money })),
  },
  'POST /v1/vault/plans/:id/top-ups': {
    summary: 'Save from the main balance',
    access: 'customer',
    body: Closed({ ...payFields, amountKobo: Amount }),
    response: Transaction,
  },
  'POST /v1/vault/plans/:id/withdrawals': {
    summary: 'Withdraw early from a target plan, forfeiting its interest so far',
    access: 'customer',
    /** `expectedForfeitKobo` is the interest that the customer was warned of. */
    body: Closed({ ...payFields, amountKobo: Amount, expectedForfeitKobo: Type.Optional(AmountOrZero) }),
    response: Transaction,
  },
  'GET /ops/v1/vault/customers/:id/plans': {
    summary: "A customer's plans, newest first",
    access: 'support',
    query: Closed(pageFields),
    response: Page(VaultPlan),
  },
} satisfies RouteTable;
