import { CHARGE_KINDS, TIMELINE_STEPS } from '@naira/rules';
import Type, { type Static } from 'typebox';
import { Closed, Id, Instant, LagosDay, Money, Nullable, OneOf, Page, Text, pageFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const TransactionType = OneOf([
  'credit',
  'transfer',
  'bill',
  'vault_in',
  'vault_out',
  'loan_disbursal',
  'loan_repay',
  'commission',
  'pos_settlement',
  'cac_fee',
  'refund',
  'adjustment',
]);
export type TransactionType = Static<typeof TransactionType>;

export const TransactionStatus = OneOf(['pending', 'successful', 'failed', 'reversed']);
export type TransactionStatus = Static<typeof TransactionStatus>;

/** The other side: a payee, a sender, a biller, a savings plan. */
export const Counterparty = Closed({
  name: Type.String(),
  bankCode: Type.Optional(Type.String()),
  bankName: Type.Optional(Type.String()),
  accountNumber: Type.Optional(Type.String()),
  /** Who holds the meter, smartcard or betting account. */
  customerName: Type.Optional(Type.String()),
  productName: Type.Optional(Type.String()),
  /** The contact number that a biller is given. */
  phone: Type.Optional(Type.String()),
});
export type Counterparty = Static<typeof Counterparty>;

export const TimelineStep = Closed({
  step: OneOf(TIMELINE_STEPS),
  at: Instant,
  note: Type.Optional(Type.String()),
});
export type TimelineStep = Static<typeof TimelineStep>;

export const Transaction = Closed({
  id: Id,
  userId: Id,
  type: TransactionType,
  category: Nullable(Type.String()),
  /** As the main balance sees it: saving into the vault is `out`. */
  direction: OneOf(['in', 'out']),
  amountKobo: Money,
  /** The sum of `charges`. */
  feeKobo: Money,
  charges: Type.Array(Closed({ kind: OneOf(CHARGE_KINDS), amountKobo: Money })),
  status: TransactionStatus,
  /** The provider's words, for a failed or reversed payment. */
  failureReason: Nullable(Type.String()),
  reference: Type.String(),
  providerReference: Nullable(Type.String()),
  verificationCode: Type.String(),
  counterparty: Counterparty,
  billerCode: Nullable(Type.String()),
  productCode: Nullable(Type.String()),
  /** The biller's own number for the customer: a phone, meter, smartcard or betting ID. */
  customerId: Nullable(Type.String()),
  quantity: Nullable(Type.Integer()),
  token: Nullable(Type.String()),
  units: Nullable(Type.String()),
  /** Key-change and bonus tokens, in the order in which to enter them. */
  extraTokens: Nullable(Type.Array(Closed({ label: Type.String(), token: Type.String() }))),
  pins: Nullable(Type.Array(Closed({ pin: Type.String(), serial: Type.String() }))),
  /** The plan, loan, filing, settlement or earlier payment that this belongs to. */
  subjectId: Nullable(Id),
  narration: Type.String(),
  timeline: Type.Array(TimelineStep),
  nextCheckAt: Nullable(Instant),
  createdAt: Instant,
});
export type Transaction = Static<typeof Transaction>;

export const transactionRoutes = {
  'GET /v1/transactions': {
    summary: "The customer's transactions, newest first",
    access: 'customer',
    query: Closed({
      type: Type.Optional(TransactionType),
      status: Type.Optional(TransactionStatus),
      from: Type.Optional(LagosDay),
      to: Type.Optional(LagosDay),
      reference: Type.Optional(Text(200)),
      /** Words of a name or narration, a reference, a number or an amount. Follow `nextCursor` even from an empty page. */
      search: Type.Optional(Text(200)),
      ...pageFields,
    }),
    response: Page(Transaction),
  },
  'GET /v1/transactions/:id': { summary: 'One transaction', access: 'customer', response: Transaction },
} satisfies RouteTable;
