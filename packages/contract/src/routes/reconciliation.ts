import Type, { type Static } from 'typebox';
import { Closed, Done, Id, Instant, LagosDay, Money, Nullable, OneOf, Page, pageFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const Reconciliation = Closed({
  id: Id,
  day: LagosDay,
  provider: Type.String(),
  status: OneOf(['scheduled', 'running', 'clean', 'differs', 'failed']),
  failure: Nullable(Type.String()),
  matched: Type.Integer(),
  /** Payments that had no result yet, and so were not compared. */
  pending: Type.Integer(),
  differences: Type.Integer(),
  feesKobo: Money,
  commissionsKobo: Money,
  ranAt: Nullable(Instant),
});
export type Reconciliation = Static<typeof Reconciliation>;

export const Float = Closed({
  checkedAt: Instant,
  lowKobo: Money,
  /** Null where the provider did not answer. */
  balances: Type.Array(Closed({ provider: Type.String(), balanceKobo: Nullable(Money) })),
  owed: Closed({ walletsKobo: Money, savingsKobo: Money, pendingKobo: Money, suspenseKobo: Money }),
});
export type Float = Static<typeof Float>;

export const reconciliationRoutes = {
  'GET /ops/v1/reconciliation/runs': {
    summary: "Our books against each provider's records, latest day first",
    access: 'operations',
    query: Closed(pageFields),
    response: Page(Reconciliation),
  },
  'POST /ops/v1/reconciliation/runs': {
    summary: 'Start reconciling a day with every provider',
    access: 'operations',
    body: Closed({ day: LagosDay }),
    response: Done,
  },
  'GET /ops/v1/reconciliation/float': {
    summary: 'Our balances at the providers and what customers are owed, as last checked',
    access: 'operations',
    response: Float,
  },
  'POST /ops/v1/reconciliation/float': {
    summary: 'Check the balances now',
    access: 'operations',
    response: Float,
  },
} satisfies RouteTable;
