import Type, { type Static } from 'typebox';
import { Closed, Instant, Money, Nullable } from '../fields.ts';
import type { RouteSpec, RouteTable } from '../route-spec.ts';
import { TransactionStatus, TransactionType } from './transactions.ts';

/** Enough for someone to recognise themselves, and too little to find anyone else. */
export const MaskedParty = Closed({
  name: Type.String(),
  bankName: Nullable(Type.String()),
  /** The last four characters of the account, phone, meter or smartcard number. */
  numberEnding: Nullable(Type.String()),
});
export type MaskedParty = Static<typeof MaskedParty>;

export const PublicReceipt = Closed({
  verificationCode: Type.String(),
  type: TransactionType,
  status: TransactionStatus,
  amountKobo: Money,
  /** Given back for units that were not delivered. */
  refundedKobo: Money,
  from: MaskedParty,
  to: MaskedParty,
  createdAt: Instant,
});
export type PublicReceipt = Static<typeof PublicReceipt>;

const PAGE = {
  access: 'public',
  isUnlisted: true,
  response: { files: ['text/html'] },
} satisfies Partial<RouteSpec>;

export const receiptRoutes = {
  'GET /v1/receipts/:verificationCode': {
    summary: "A payment's status now, for anyone who holds its receipt",
    access: 'public',
    isUnlisted: true,
    response: PublicReceipt,
  },
  'GET /r/:verificationCode': { summary: "The page that a receipt's QR code opens", ...PAGE },
  'GET /r': {
    summary: "A form for typing a receipt's code",
    // Open, because chat apps add fields of their own to a link.
    query: Type.Object({ code: Type.Optional(Type.String()) }),
    ...PAGE,
  },
} satisfies RouteTable;
