import Type, { type Static } from 'typebox';
import {
  Closed,
  Done,
  Id,
  Instant,
  LagosDay,
  List,
  Nullable,
  OneOf,
  Page,
  RequiredText,
  pageFields,
} from '../fields.ts';
import { type RouteTable, STAFF_ROLES } from '../route-spec.ts';
import { Transaction } from './transactions.ts';

/** Why a member of staff decided something. The staff log keeps it. */
export const StaffReason = RequiredText(500);

/** The answer to a change that may need a second person. Null means that it is done. */
export const Proposed = Closed({ approvalId: Nullable(Id) });
export type Proposed = Static<typeof Proposed>;

/** A customer or a member of staff, as a link shows them. */
export const NamedPerson = Closed({ id: Id, name: Type.String() });
export type NamedPerson = Static<typeof NamedPerson>;

export const ReasonOnly = Closed({ reason: StaffReason });
export const Verdict = Closed({ approve: Type.Boolean(), note: StaffReason });

const Approval = Closed({
  id: Id,
  kind: Type.String(),
  /** What it is about, such as a loan's id. */
  subject: Type.String(),
  summary: Type.String(),
  reason: Type.String(),
  status: OneOf(['waiting', 'approved', 'declined']),
  approverRole: OneOf(STAFF_ROLES),
  customer: Nullable(NamedPerson),
  /** The case that it would resolve. */
  caseId: Nullable(Id),
  requestedBy: NamedPerson,
  createdAt: Instant,
  decidedBy: Nullable(NamedPerson),
  decisionNote: Nullable(Type.String()),
  decidedAt: Nullable(Instant),
});

export const StaffLogEntry = Closed({
  id: Id,
  staff: NamedPerson,
  action: Type.String(),
  customer: Nullable(NamedPerson),
  reason: Nullable(Type.String()),
  createdAt: Instant,
});
export type StaffLogEntry = Static<typeof StaffLogEntry>;

export const StaffViewOfNotice = Closed({
  id: Id,
  customer: Nullable(NamedPerson),
  /** Set when it goes to a number other than the customer's own. */
  phone: Nullable(Type.String()),
  title: Type.String(),
  /** Null where it holds a code, token or PIN. */
  text: Nullable(Type.String()),
  channels: Type.Array(Type.String()),
  unsent: Type.Array(Type.String()),
  failure: Nullable(Type.String()),
  createdAt: Instant,
});
export type StaffViewOfNotice = Static<typeof StaffViewOfNotice>;

export const backOfficeRoutes = {
  'GET /ops/v1/queues': {
    summary: 'How much waits in each queue. Counting stops at 999',
    access: 'support',
    response: List(Closed({ name: Type.String(), count: Type.Integer(), hasMore: Type.Boolean() })),
  },
  'GET /ops/v1/transactions/:id': {
    summary: "Any customer's transaction, without its tokens or PINs",
    access: 'support',
    response: Closed({ transaction: Transaction, customer: NamedPerson }),
  },
  'GET /ops/v1/approvals': {
    summary: 'Requests for a second approval: waiting ones oldest first, decided ones newest first',
    access: 'operations',
    query: Closed({ status: Type.Optional(OneOf(['waiting', 'decided'])), ...pageFields }),
    response: Page(Approval),
  },
  'GET /ops/v1/approvals/:id': {
    summary: 'One request for approval',
    access: 'operations',
    response: Approval,
  },
  'POST /ops/v1/approvals/:id/decision': {
    summary: "Approve a colleague's request, which carries it out, or decline any",
    access: 'operations',
    body: Verdict,
    response: Done,
  },
  'GET /ops/v1/staff-log': {
    summary: 'What staff have done, newest first',
    access: 'operations',
    query: Closed({
      customerId: Type.Optional(Id),
      staffId: Type.Optional(Id),
      to: Type.Optional(LagosDay),
      ...pageFields,
    }),
    response: Page(StaffLogEntry),
  },
  'GET /ops/v1/failed-messages': {
    summary: 'Texts and emails that failed every attempt, oldest first',
    access: 'operations',
    query: Closed(pageFields),
    response: Page(StaffViewOfNotice),
  },
  'POST /ops/v1/failed-messages/decision': {
    summary: 'Send failed messages again, or give up on them',
    access: 'operations',
    body: Closed({
      ids: Type.Array(Id, { minItems: 1, maxItems: 1000 }),
      retry: Type.Boolean(),
      reason: StaffReason,
    }),
    response: Done,
  },
} satisfies RouteTable;
