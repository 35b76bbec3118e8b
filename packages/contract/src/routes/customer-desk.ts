import Type, { type Static } from 'typebox';
import {
  Amount,
  Closed,
  Done,
  Id,
  LagosDay,
  Money,
  Nullable,
  OneOf,
  Page,
  RequiredText,
  pageFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { NamedPerson, Proposed, ReasonOnly, StaffReason, StaffViewOfNotice } from './back-office.ts';
import { TransactionSummary, Wallet } from './home.ts';
import { KycStatus, User } from './sessions.ts';
import { TransactionType } from './transactions.ts';

export const FoundCustomer = Closed({
  id: Id,
  name: Type.String(),
  phone: Type.String(),
  accountNumber: Nullable(Type.String()),
  kycStatus: KycStatus,
  balanceKobo: Money,
});
export type FoundCustomer = Static<typeof FoundCustomer>;

export const customerDeskRoutes = {
  'GET /ops/v1/search': {
    summary: 'Find customers by phone, name, email or account, and transactions by any reference',
    access: 'support',
    query: Closed({ q: RequiredText(200) }),
    response: Closed({
      customers: Type.Array(FoundCustomer),
      hasMoreCustomers: Type.Boolean(),
      transactions: Type.Array(TransactionSummary),
      /** Deposits in suspense, which have a case and no transaction. */
      cases: Type.Array(Closed({ id: Id, summary: Type.String() })),
    }),
  },
  'GET /ops/v1/customers/:id': {
    summary: "A customer's profile and money",
    access: 'support',
    response: Closed({
      user: User,
      wallet: Wallet,
      savedKobo: Money,
      pendingKobo: Money,
      isFrozenByStaff: Type.Boolean(),
      isDeleted: Type.Boolean(),
      referrer: Nullable(NamedPerson),
    }),
  },
  'GET /ops/v1/customers/:id/transactions': {
    summary: "A customer's transactions, newest first",
    access: 'support',
    query: Closed({ type: Type.Optional(TransactionType), to: Type.Optional(LagosDay), ...pageFields }),
    response: Page(TransactionSummary),
  },
  'GET /ops/v1/customers/:id/notices': {
    summary: 'What a customer has been told, newest first',
    access: 'support',
    query: Closed(pageFields),
    response: Page(StaffViewOfNotice),
  },
  'POST /ops/v1/customers/:id/freeze': {
    summary: "Stop a customer's payments. Money can still come in",
    access: 'support',
    body: ReasonOnly,
    response: Done,
  },
  'POST /ops/v1/customers/:id/unfreeze': {
    summary: 'Lift a freeze that staff made',
    access: 'operations',
    body: ReasonOnly,
    response: Done,
  },
  'POST /ops/v1/customers/:id/adjustments': {
    summary: "Ask to correct a customer's balance",
    access: 'operations',
    body: Closed({
      direction: OneOf(['in', 'out']),
      amountKobo: Amount,
      /** What the customer reads on the receipt. */
      narration: RequiredText(100),
      reason: StaffReason,
    }),
    response: Proposed,
  },
} satisfies RouteTable;
