import { LONGEST_NICKNAME } from '@naira/rules';
import Type, { type Static } from 'typebox';
import { Closed, Done, Id, Instant, List, Money, Nullable, OneOf, RequiredText } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

const providerFields = { kind: OneOf(['bank', 'biller']), code: Type.String() };
const addressFields = { ...providerFields, number: Type.String() };

export const Payee = Closed({
  /** That of a successful payment to them. */
  id: Id,
  ...addressFields,
  category: Nullable(Type.String()),
  productCode: Nullable(Type.String()),
  /** The holder's. Null for a phone. */
  name: Nullable(Type.String()),
  providerName: Type.String(),
  /** Null for a recent payee who has not been saved. */
  nickname: Nullable(Type.String()),
});
export type Payee = Static<typeof Payee>;

export const JustPaid = Closed({
  ...addressFields,
  name: Type.String(),
  amountKobo: Money,
  isPending: Type.Boolean(),
  createdAt: Instant,
});
export type JustPaid = Static<typeof JustPaid>;

export const Outage = Closed({ ...providerFields, name: Type.String() });
export type Outage = Static<typeof Outage>;

export const payeeRoutes = {
  'GET /v1/payees': {
    summary: 'Saved payees, meters, smartcards and phones, then recent ones',
    access: 'customer',
    response: List(Payee),
  },
  'PUT /v1/payees/:id': {
    summary: 'Save or rename the payee of a successful payment, named by its id',
    access: 'customer',
    body: Closed({ nickname: RequiredText(LONGEST_NICKNAME) }),
    response: Done,
  },
  'DELETE /v1/payees/:id': {
    summary: 'Remove a payee until they are paid again',
    access: 'customer',
    response: Done,
  },
  'GET /v1/payees/just-paid': {
    summary: 'Pending and successful transfers and bills of the last few minutes, newest first',
    access: 'customer',
    response: List(JustPaid),
  },
  'GET /v1/outages': {
    summary: 'Banks and billers whose recent payments are failing',
    access: 'customer',
    response: List(Outage),
  },
} satisfies RouteTable;
