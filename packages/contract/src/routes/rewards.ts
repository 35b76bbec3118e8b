import Type, { type Static } from 'typebox';
import { Closed, Id, Instant, Money, Nullable, OneOf, Page, pageFields, payFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { Transaction } from './transactions.ts';

export const Rewards = Closed({ referralCode: Type.String(), earnedKobo: Money, availableKobo: Money });
export type Rewards = Static<typeof Rewards>;

export const Referral = Closed({
  /** The referee's. */
  id: Id,
  /** First name and initial. */
  name: Type.String(),
  status: OneOf(['pending', 'earned', 'withdrawn']),
  /** Null until it is earned. */
  commissionKobo: Nullable(Money),
  isVerified: Type.Boolean(),
  hasPaid: Type.Boolean(),
  /** True when it can never earn: the referee has left, or their identity has earned before. */
  isLapsed: Type.Boolean(),
  joinedAt: Instant,
});
export type Referral = Static<typeof Referral>;

export const rewardRoutes = {
  'GET /v1/rewards': { summary: 'The referral code and commission', access: 'customer', response: Rewards },
  'GET /v1/rewards/referrals': {
    summary: 'Those who joined with the code, newest first',
    access: 'customer',
    query: Closed(pageFields),
    response: Page(Referral),
  },
  'POST /v1/rewards/withdrawals': {
    summary: 'Move all available commission to the main balance',
    access: 'customer',
    /** `isClosingAccount` lifts the minimum. */
    body: Closed({ ...payFields, isClosingAccount: Type.Optional(Type.Boolean()) }),
    response: Transaction,
  },
  'GET /ops/v1/rewards/customers/:id': {
    summary: "A customer's commission",
    access: 'support',
    response: Rewards,
  },
  'GET /ops/v1/rewards/customers/:id/referrals': {
    summary: 'Those whom a customer referred, newest first',
    access: 'support',
    query: Closed(pageFields),
    response: Page(Referral),
  },
} satisfies RouteTable;
