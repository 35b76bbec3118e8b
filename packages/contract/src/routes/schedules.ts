import { CHARGE_KINDS, FREQUENCIES } from '@naira/rules';
import Type, { type Static } from 'typebox';
import {
  Amount,
  AmountOrZero,
  Closed,
  Id,
  LagosDay,
  List,
  Money,
  Nullable,
  OneOf,
  Pin,
  Text,
  payFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { BillDetails } from './bills.ts';
import { TransactionStatus } from './transactions.ts';
import { TransferDetails } from './transfers.ts';

const { bankCode, accountNumber, narration } = TransferDetails.properties;
const { billerCode, productCode, customerId, quantity } = BillDetails.properties;

/** What is paid. Exactly one is given. */
export const StandingOrder = Closed({
  transfer: Type.Optional(Closed({ bankCode, accountNumber, narration })),
  bill: Type.Optional(Closed({ billerCode, productCode, customerId, quantity })),
  /** A savings plan. */
  saving: Type.Optional(Closed({ id: Id })),
});
export type StandingOrder = Static<typeof StandingOrder>;

const timingFields = { frequency: OneOf(FREQUENCIES), startOn: LagosDay, endOn: Nullable(LagosDay) };

/** The expected fee and holder's name are those that the customer was shown. */
export const ScheduleRequest = Closed({
  amountKobo: Amount,
  ...timingFields,
  endOn: Type.Optional(timingFields.endOn),
  expectedFeeKobo: Type.Optional(AmountOrZero),
  expectedName: Type.Optional(Nullable(Text(200))),
});
export type ScheduleRequest = Static<typeof ScheduleRequest>;

const termFields = { name: Type.String(), detail: Type.String(), amountKobo: Money, feeKobo: Money };

export const ScheduleTerms = Closed({
  ...termFields,
  /** The name on the account, meter or smartcard. Null for a phone or a plan. */
  holderName: Nullable(Type.String()),
  charges: Type.Array(Closed({ kind: OneOf(CHARGE_KINDS), amountKobo: Money })),
});
export type ScheduleTerms = Static<typeof ScheduleTerms>;

export const Schedule = Closed({
  id: Id,
  reference: Id,
  order: StandingOrder,
  ...termFields,
  ...timingFields,
  /** `held` waits for the customer to approve a change. */
  status: OneOf(['active', 'paused', 'held', 'finished', 'cancelled']),
  /** Why it is held, is late, or ended early. */
  note: Nullable(Type.String()),
  nextOn: Nullable(LagosDay),
  lastDueOn: Nullable(LagosDay),
});
export type Schedule = Static<typeof Schedule>;

/** A due date that has been dealt with: it has a transaction, or a note on why it has none. */
export const ScheduleRun = Closed({
  dueOn: LagosDay,
  transactionId: Nullable(Id),
  status: Nullable(TransactionStatus),
  note: Nullable(Type.String()),
});
export type ScheduleRun = Static<typeof ScheduleRun>;

export const scheduleRoutes = {
  'GET /v1/schedules': {
    summary: 'Every open schedule, then the latest that have ended',
    access: 'customer',
    query: Closed({ reference: Type.Optional(Id) }),
    response: List(Schedule),
  },
  'POST /v1/schedules/preview': {
    summary: 'The name, price and fee that a schedule would be authorised for',
    access: 'customer',
    body: Closed({ order: StandingOrder, amountKobo: Amount, dueOn: LagosDay }),
    response: ScheduleTerms,
  },
  'POST /v1/schedules': {
    summary: 'Authorise a scheduled or repeating transfer, bill or saving',
    access: 'customer',
    body: Closed({ ...payFields, order: StandingOrder, ...ScheduleRequest.properties }),
    response: Schedule,
  },
  'GET /v1/schedules/:id': { summary: 'One schedule', access: 'customer', response: Schedule },
  'PUT /v1/schedules/:id': {
    summary: 'Authorise a schedule again: to change its amount or dates, resume it, or approve new terms',
    access: 'customer',
    body: Closed({ pin: Pin, ...ScheduleRequest.properties }),
    response: Schedule,
  },
  'POST /v1/schedules/:id/pause': { summary: 'Pause a schedule', access: 'customer', response: Schedule },
  'POST /v1/schedules/:id/cancellation': {
    summary: 'Cancel a schedule for good',
    access: 'customer',
    response: Schedule,
  },
  'GET /v1/schedules/:id/runs': {
    summary: "A schedule's latest due dates, newest first",
    access: 'customer',
    response: List(ScheduleRun),
  },
  'GET /ops/v1/schedules/customers/:id': {
    summary: "A customer's open schedules, then the latest that have ended",
    access: 'support',
    response: List(Closed({ ...Schedule.properties, lastRun: Nullable(ScheduleRun) })),
  },
} satisfies RouteTable;
