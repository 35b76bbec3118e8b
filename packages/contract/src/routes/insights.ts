import { BILL_CATEGORIES } from '@naira/rules';
import Type, { type Static } from 'typebox';
import { Closed, LagosDay, List, Money, OneOf } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const InsightCategory = OneOf([
  ...BILL_CATEGORIES,
  'credit',
  'transfer',
  'interest',
  'loan_disbursal',
  'loan_repay',
  'commission',
  'pos_settlement',
  'cac_fee',
  'refund',
  'adjustment',
]);
export type InsightCategory = Static<typeof InsightCategory>;

const Flow = Closed({
  totalKobo: Money,
  /** Largest first. */
  categories: Type.Array(Closed({ category: InsightCategory, amountKobo: Money, count: Type.Integer() })),
});

/** `in` less the four other figures is what this month's transactions did to the main balance. */
export const MonthInsight = Closed({
  startsOn: LagosDay,
  in: Flow,
  out: Flow,
  /** Fees and levies, which `out` leaves out. */
  feesKobo: Money,
  /** What the vault grew by. Negative when more left it. */
  savedKobo: Money,
  /** Debited, charges included, and not yet confirmed. */
  pendingKobo: Money,
});
export type MonthInsight = Static<typeof MonthInsight>;

export const insightRoutes = {
  'GET /v1/wallet/insights': {
    summary: 'Money in and out by category, for six months, oldest first',
    access: 'customer',
    /** `to` is any day of the last month wanted. By default, today. */
    query: Closed({ to: Type.Optional(LagosDay) }),
    response: List(MonthInsight),
  },
} satisfies RouteTable;
