import { LONGEST_TERMINAL_LABEL } from '@naira/rules';
import Type, { type Static } from 'typebox';
import {
  Amount,
  Closed,
  Done,
  Id,
  Instant,
  LagosDay,
  List,
  Money,
  Nullable,
  OneOf,
  Page,
  RequiredText,
  Text,
  pageFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const PosTerminalStatus = OneOf(['pending_link', 'active', 'unlinked']);

export const PosTerminal = Closed({
  id: Id,
  userId: Id,
  serial: Type.String(),
  terminalId: Type.String(),
  label: Type.String(),
  status: PosTerminalStatus,
  /** Why staff declined or ended the link. */
  note: Nullable(Type.String()),
  todayKobo: Money,
  todayCount: Type.Integer(),
  linkedAt: Nullable(Instant),
  unlinkedAt: Nullable(Instant),
  createdAt: Instant,
});
export type PosTerminal = Static<typeof PosTerminal>;

export const PosSettlement = Closed({
  id: Id,
  terminalId: Type.String(),
  date: LagosDay,
  grossKobo: Money,
  chargesKobo: Money,
  netKobo: Money,
  status: OneOf(['pending', 'settled']),
  /** When it was paid, or will be. */
  paysAt: Instant,
  transactionId: Nullable(Id),
});
export type PosSettlement = Static<typeof PosSettlement>;

export const PosSaleStatus = OneOf(['approved', 'declined', 'reversed']);
export type PosSaleStatus = Static<typeof PosSaleStatus>;

export const PosSale = Closed({
  id: Id,
  rrn: Type.String(),
  soldAt: Instant,
  amountKobo: Money,
  chargeKobo: Nullable(Money),
  cardLast4: Nullable(Type.String()),
  status: PosSaleStatus,
});
export type PosSale = Static<typeof PosSale>;

/** One terminal's trading day. Its figures count approved sales alone. */
export const PosDay = Closed({
  day: LagosDay,
  salesKobo: Money,
  salesCount: Type.Integer(),
  salesChargesKobo: Nullable(Money),
  settlement: Nullable(PosSettlement),
});
export type PosDay = Static<typeof PosDay>;

/** Days are paged by the day, not by an id. */
export const PosDaysQuery = Closed({ day: Type.Optional(LagosDay), cursor: Type.Optional(LagosDay) });

const DecimalNaira = Type.Unsafe<number | string>({
  type: ['number', 'string'],
  description: 'decimal naira',
});

/** Not closed, since a sender may add fields at any time. */
export const PosSaleEvent = Type.Object({
  terminal_id: RequiredText(40),
  rrn: RequiredText(40),
  sold_at: Instant,
  amount: DecimalNaira,
  charge: Type.Optional(DecimalNaira),
  currency: OneOf(['NGN']),
  card: Type.Optional(Nullable(Text(40))),
  status: PosSaleStatus,
});
export type PosSaleEvent = Static<typeof PosSaleEvent>;

const SandboxSale = Closed({ amountKobo: Type.Optional(Amount) });

export const posRoutes = {
  'POST /v1/pos/terminals': {
    summary: 'Ask to link a terminal',
    access: 'customer',
    body: Closed({
      serial: Text(80),
      terminalId: Text(40),
      label: Type.Optional(Text(LONGEST_TERMINAL_LABEL)),
    }),
    response: PosTerminal,
  },
  'GET /v1/pos/terminals': {
    summary: "The customer's terminals, with today's volume",
    access: 'customer',
    response: List(PosTerminal),
  },
  'GET /v1/pos/terminals/:id': { summary: 'One terminal', access: 'customer', response: PosTerminal },
  'PATCH /v1/pos/terminals/:id': {
    summary: 'Rename a terminal',
    access: 'customer',
    body: Closed({ label: RequiredText(LONGEST_TERMINAL_LABEL) }),
    response: PosTerminal,
  },
  'POST /v1/pos/terminals/:id/unlink': {
    summary: 'End a link, or withdraw a request for one',
    access: 'customer',
    response: PosTerminal,
  },
  'GET /v1/pos/terminals/:id/days': {
    summary: 'Trading days with their volume and settlement, newest first',
    access: 'customer',
    query: PosDaysQuery,
    response: Page(PosDay),
  },
  'GET /v1/pos/terminals/:id/sales': {
    summary: "A terminal's sales, newest first",
    access: 'customer',
    query: Closed({ day: Type.Optional(LagosDay), ...pageFields }),
    response: Page(PosSale),
  },
  'GET /v1/pos/settlements/:id': {
    summary: 'The terminal and day that a paid settlement belongs to',
    access: 'customer',
    response: Closed({ terminal: PosTerminal, day: LagosDay }),
  },
  'POST /webhooks/pos': {
    summary: 'One card sale, signed in x-webhook-signature',
    access: 'webhook',
    body: PosSaleEvent,
    response: Done,
  },
  'POST /sandbox/pos/terminals/:id/sales': {
    summary: 'Make a card sale on any terminal',
    access: 'sandbox',
    body: SandboxSale,
    response: Done,
  },
  'POST /sandbox/me/pos/terminals/:id/sales': {
    summary: 'Make a card sale on your own terminal',
    access: 'customer',
    body: SandboxSale,
    response: Done,
  },
} satisfies RouteTable;
