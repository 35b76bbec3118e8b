import { BILL_CATEGORIES, NETWORKS } from '@naira/rules';
import Type, { type Static } from 'typebox';
import {
  Amount,
  AmountOrZero,
  Closed,
  Instant,
  List,
  Money,
  Nullable,
  OneOf,
  RequiredText,
  payFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { Transaction } from './transactions.ts';

const BillProduct = Closed({
  code: Type.String(),
  name: Type.String(),
  group: Type.Optional(Type.String()),
  priceKobo: Type.Optional(Money),
  minKobo: Type.Optional(Money),
  maxKobo: Type.Optional(Money),
  mostUnits: Type.Optional(Type.Integer()),
  deliverable: Type.Optional(OneOf(['token', 'pins'])),
});

const Biller = Closed({
  code: Type.String(),
  name: Type.String(),
  category: OneOf(BILL_CATEGORIES),
  shortName: Type.Optional(Type.String()),
  network: Type.Optional(OneOf(NETWORKS)),
  customerField: Type.Optional(Closed({ kind: OneOf(['phone', 'digits', 'text']), label: Type.String() })),
  products: Type.Array(BillProduct),
});

const productFields = {
  billerCode: RequiredText(60),
  /** May be left out where the biller has one product. */
  productCode: Type.Optional(RequiredText(100)),
};

/** A phone, meter, smartcard or betting ID, as typed. */
const CustomerId = RequiredText(80);

export const BillDetails = Closed({
  ...productFields,
  customerId: Type.Optional(CustomerId),
  /** What to pay. For a product with a price it is the total that was shown: checked, and never charged in its place. */
  amountKobo: Type.Optional(Amount),
  quantity: Type.Optional(Type.Integer({ minimum: 1, description: 'a whole number from 1' })),
});
export type BillDetails = Static<typeof BillDetails>;

export const BettingLimitStatus = Closed({
  /** Null is no limit. */
  limitKobo: Nullable(Money),
  /** Pending and successful betting payments in the days that the limit covers. */
  usedKobo: Money,
  next: Nullable(Closed({ limitKobo: Nullable(Money), from: Instant })),
});
export type BettingLimitStatus = Static<typeof BettingLimitStatus>;

export const KEPT_TOKEN_PURCHASES = 20;

export const billRoutes = {
  'GET /v1/billers': {
    summary: 'The billers that can be paid, with their products and prices',
    access: 'customer',
    response: List(Biller),
  },
  'POST /v1/bills/resolve': {
    summary: 'The name on a meter, smartcard or betting account',
    access: 'customer',
    body: Closed({ ...productFields, customerId: CustomerId }),
    /** The name is null for a phone. Some meters have a minimum of their own. */
    response: Closed({ customerName: Nullable(Type.String()), minKobo: Nullable(Money) }),
  },
  'POST /v1/bills': {
    summary: 'Pay a bill',
    access: 'customer',
    body: Closed({ ...payFields, ...BillDetails.properties }),
    response: Transaction,
  },
  'GET /v1/tokens': {
    summary: `The latest ${KEPT_TOKEN_PURCHASES} purchases that delivered a token or PINs`,
    access: 'customer',
    response: List(Transaction),
  },
  'GET /v1/betting-limit': {
    summary: "The customer's own limit on betting",
    access: 'customer',
    response: BettingLimitStatus,
  },
  'PUT /v1/betting-limit': {
    summary: 'Lower the betting limit now, or raise or remove it after 24 hours',
    access: 'customer',
    body: Closed({ limitKobo: Nullable(AmountOrZero) }),
    response: BettingLimitStatus,
  },
} satisfies RouteTable;
