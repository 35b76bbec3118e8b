import Type, { type Static } from 'typebox';
import {
  AmountOrZero,
  Closed,
  Done,
  Id,
  Instant,
  Money,
  Nullable,
  OneOf,
  Page,
  pageFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { NamedPerson, Proposed, ReasonOnly, StaffReason } from './back-office.ts';
import { TransactionStatus } from './transactions.ts';

export const Case = Closed({
  id: Id,
  kind: Type.String(),
  subject: Type.String(),
  summary: Type.String(),
  customer: Nullable(NamedPerson),
  transactionId: Nullable(Id),
  /** A decision on it that waits for a second person. */
  approvalId: Nullable(Id),
  createdAt: Instant,
  resolvedAt: Nullable(Instant),
  /** Null on a resolved case means that it resolved itself. */
  resolvedBy: Nullable(NamedPerson),
  resolution: Nullable(Type.String()),
});
export type Case = Static<typeof Case>;

export const caseRoutes = {
  'GET /ops/v1/cases': {
    summary: 'Cases: open ones oldest first, otherwise newest first',
    access: 'support',
    query: Closed({
      status: Type.Optional(OneOf(['open', 'resolved'])),
      customerId: Type.Optional(Id),
      ...pageFields,
    }),
    response: Page(Case),
  },
  'GET /ops/v1/cases/:id': { summary: 'One case', access: 'support', response: Case },
  'GET /ops/v1/cases/:id/deposit': {
    summary: 'The deposit that a suspense case holds',
    access: 'support',
    response: Closed({
      amountKobo: Money,
      accountNumber: Type.String(),
      senderName: Type.String(),
      senderBank: Nullable(Type.String()),
      narration: Type.String(),
      providerReference: Type.String(),
    }),
  },
  'POST /ops/v1/cases/:id/check': {
    summary: 'Ask the provider about a stuck or disputed payment now, and act on its answer',
    access: 'operations',
    response: Closed({ status: TransactionStatus, isSettled: Type.Boolean() }),
  },
  'POST /ops/v1/cases/:id/settlement': {
    summary: 'Ask to settle a stuck or disputed payment as paid, or as unpaid and refunded',
    access: 'operations',
    body: Closed({ paid: Type.Boolean(), reason: StaffReason }),
    response: Proposed,
  },
  'POST /ops/v1/cases/:id/release': {
    summary: 'Ask to release money in suspense to a customer',
    access: 'operations',
    body: Closed({ customerId: Id, reason: StaffReason }),
    response: Proposed,
  },
  'POST /ops/v1/cases/:id/return': {
    summary: 'Ask to record that money in suspense has been sent back through the provider',
    access: 'operations',
    body: ReasonOnly,
    response: Proposed,
  },
  'POST /ops/v1/cases/:id/recovery': {
    summary: 'Ask to take back some or all of a refund whose payment went through, and write off the rest',
    access: 'operations',
    body: Closed({ recoverKobo: AmountOrZero, reason: StaffReason }),
    response: Proposed,
  },
  'POST /ops/v1/cases/:id/payout': {
    summary: 'Ask to record that money which came back to a deleted account has been paid to its holder',
    access: 'operations',
    body: ReasonOnly,
    response: Proposed,
  },
  'POST /ops/v1/cases/:id/dismissal': {
    summary: 'Close a case that holds no money, with what was found',
    access: 'operations',
    body: ReasonOnly,
    response: Done,
  },
} satisfies RouteTable;
