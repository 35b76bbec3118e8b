import Type, { type Static } from 'typebox';
import { Closed, Instant, LagosDay, Money, Nullable, OneOf, Page, pageFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { TransactionSummary } from './home.ts';

/** Transactions count on the day they began, with the status they have now. */
const DayFigures = Closed({
  day: LagosDay,
  /** Successful bank credits and POS settlements. */
  inKobo: Money,
  /** Successful transfers and bills. The counts are of these two types as well. */
  outKobo: Money,
  successful: Type.Integer(),
  unpaid: Type.Integer(),
  pending: Type.Integer(),
  /** At the end of the day. */
  owedKobo: Money,
});

export const Dashboard = Closed({
  days: Type.Array(DayFigures),
  owed: Closed({ walletsKobo: Money, savingsKobo: Money, pendingKobo: Money, suspenseKobo: Money }),
  pendingAges: Type.Array(Closed({ age: Type.String(), count: Type.Integer(), amountKobo: Money })),
  dueWork: Type.Array(Closed({ name: Type.String(), dueSince: Nullable(Instant) })),
});
export type Dashboard = Static<typeof Dashboard>;

export const reportRoutes = {
  'GET /ops/v1/dashboard': {
    summary: 'The last 30 days, and what is waiting now',
    access: 'support',
    response: Dashboard,
  },
  'GET /ops/v1/dashboard/pending': {
    summary: 'Payments that await the provider, oldest first',
    access: 'support',
    query: Closed(pageFields),
    response: Page(TransactionSummary),
  },
  'GET /ops/v1/ledger/trial-balance': {
    summary: "Every account's balance at the end of a day, or now",
    access: 'operations',
    query: Closed({ day: Type.Optional(LagosDay) }),
    response: Closed({
      accounts: Type.Array(
        Closed({
          account: Type.String(),
          description: Type.String(),
          side: OneOf(['debit', 'credit']),
          balanceKobo: Money,
        }),
      ),
      debitKobo: Money,
      creditKobo: Money,
    }),
  },
} satisfies RouteTable;
