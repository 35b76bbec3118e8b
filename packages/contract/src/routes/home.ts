import Type, { type Static } from 'typebox';
import { Closed, Id, LagosDay, Money, Nullable } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { User } from './sessions.ts';
import { Transaction } from './transactions.ts';

export const Wallet = Closed({
  userId: Id,
  balanceKobo: Money,
  /** These three are null until the customer's identity is verified. */
  accountNumber: Nullable(Type.String()),
  bankName: Nullable(Type.String()),
  accountName: Nullable(Type.String()),
  /** The day that `sentTodayKobo` is for, so that a cached figure is not used after midnight. */
  today: LagosDay,
  sentTodayKobo: Money,
  ownDailyLimitKobo: Nullable(Money),
});
export type Wallet = Static<typeof Wallet>;

const { id, type, category, direction, amountKobo, status, counterparty, narration, createdAt } =
  Transaction.properties;

/** As much of a transaction as a list row shows. */
export const TransactionSummary = Closed({
  id,
  type,
  category,
  direction,
  amountKobo,
  status,
  counterparty,
  narration,
  createdAt,
});
export type TransactionSummary = Static<typeof TransactionSummary>;

export const Home = Closed({
  user: User,
  wallet: Wallet,
  recent: Type.Array(TransactionSummary),
  /** What waits for the customer in each feature, such as unread `chat` messages. */
  badges: Type.Array(Closed({ name: Type.String(), count: Type.Integer() })),
});
export type Home = Static<typeof Home>;

export const homeRoutes = {
  'GET /v1/wallet': { summary: 'Balance and account number', access: 'customer', response: Wallet },
  'GET /v1/home': { summary: 'All that Home shows, in one request', access: 'customer', response: Home },
} satisfies RouteTable;
