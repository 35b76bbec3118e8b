import Type, { type Static } from 'typebox';
import {
  Amount,
  AmountOrZero,
  Closed,
  Done,
  Id,
  Instant,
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
import { StaffReason, Verdict } from './back-office.ts';
import { Transaction } from './transactions.ts';

const Blockers = Type.Array(Closed({ code: Type.String(), message: Type.String() }));

export const DeletionOutlook = Closed({
  requestedAt: Nullable(Instant),
  blockers: Blockers,
  /** Offered when the balance is all that stands in the way. */
  payout: Nullable(
    Closed({
      balanceKobo: Money,
      amountKobo: Money,
      waivedKobo: Money,
      charges: Transaction.properties.charges,
    }),
  ),
});
export type DeletionOutlook = Static<typeof DeletionOutlook>;

export const ClosingPayoutDetails = Closed({
  /** In the customer's own name. Not needed when the whole balance is waived. */
  account: Type.Optional(Closed({ bankCode: RequiredText(20), accountNumber: RequiredText(40) })),
  /** What the customer was shown. If either differs now, the payout is refused. */
  balanceKobo: Amount,
  waivedKobo: Type.Optional(AmountOrZero),
});
export type ClosingPayoutDetails = Static<typeof ClosingPayoutDetails>;

export const DeletionStatus = OneOf(['waiting', 'completed', 'withdrawn']);
export type DeletionStatus = Static<typeof DeletionStatus>;

export const Deletion = Closed({
  id: Id,
  userId: Id,
  customerName: Type.String(),
  phone: Type.String(),
  status: DeletionStatus,
  payoutId: Nullable(Id),
  requestedAt: Instant,
  decidedAt: Nullable(Instant),
  /** When the sealed record is destroyed. Null when there is none. */
  sealedUntil: Nullable(Instant),
});
export type Deletion = Static<typeof Deletion>;

export const deletionRoutes = {
  'GET /v1/deletion-request': {
    summary: 'What blocks deletion, and the closing payout on offer',
    access: 'customer',
    response: DeletionOutlook,
  },
  'POST /v1/deletion-request': {
    summary: 'Freeze the account and ask staff to delete it',
    access: 'customer',
    body: Closed({ pin: Pin }),
    response: Done,
  },
  'POST /v1/deletion-request/payout': {
    summary: 'Send out the whole balance with no fee, and request deletion in the same write',
    access: 'customer',
    body: Closed({ ...payFields, ...ClosingPayoutDetails.properties }),
    response: Transaction,
  },
  'GET /ops/v1/deletions': {
    summary: 'Deletion requests: waiting ones oldest first, others newest first',
    access: 'support',
    query: Closed({ status: Type.Optional(DeletionStatus), ...pageFields }),
    response: Page(Deletion),
  },
  'GET /ops/v1/deletions/:id': {
    summary: 'One request, with what blocks it now',
    access: 'support',
    response: Closed({ ...Deletion.properties, blockers: Blockers }),
  },
  'POST /ops/v1/deletions/:id/decision': {
    summary: 'Erase the customer, or withdraw the request and unfreeze the account',
    access: 'operations',
    body: Verdict,
    response: Done,
  },
  'POST /ops/v1/deletions/:id/sealed-record': {
    summary: "Open a deleted customer's sealed identity record; the reason is logged",
    access: 'admin',
    body: Closed({ note: StaffReason }),
    response: { files: ['application/json'] },
  },
} satisfies RouteTable;
