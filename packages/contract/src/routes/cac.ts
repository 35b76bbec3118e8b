import { CAC_KINDS, CAC_LIMITS, CAC_STATUSES, MEGABYTE } from '@naira/rules';
import Type, { type Static } from 'typebox';
import {
  Amount,
  AmountOrZero,
  Closed,
  Id,
  Instant,
  Money,
  Nullable,
  OneOf,
  Page,
  RequiredText,
  pageFields,
  payFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { NamedPerson, StaffReason } from './back-office.ts';
import { Transaction } from './transactions.ts';

/** A proprietor or director. The ids are uploads with the purposes `id_photo` and `signature`. */
const CacPerson = Closed({ name: RequiredText(200), idPhotoId: Id, signatureId: Id });

/** All that a customer can change after a query. */
export const CacDetails = Closed({
  proposedNames: Type.Array(RequiredText(CAC_LIMITS.nameLength), {
    minItems: 2,
    maxItems: 2,
    description: 'two names, the first choice first',
  }),
  natureOfBusiness: RequiredText(CAC_LIMITS.natureLength),
  address: RequiredText(CAC_LIMITS.addressLength),
  persons: Type.Array(CacPerson, {
    minItems: 1,
    maxItems: CAC_LIMITS.persons,
    description: `from 1 to ${CAC_LIMITS.persons} people`,
  }),
});
export type CacDetails = Static<typeof CacDetails>;

export const CacStep = Closed({ status: OneOf(CAC_STATUSES), at: Instant, note: Nullable(Type.String()) });
export type CacStep = Static<typeof CacStep>;

export const CacFiling = Closed({
  id: Id,
  userId: Id,
  kind: OneOf(CAC_KINDS),
  ...CacDetails.properties,
  feeKobo: Money,
  /** What a rejection gives back, fixed when the fee is paid. */
  refundKobo: Money,
  status: OneOf(CAC_STATUSES),
  queryNote: Nullable(Type.String()),
  registeredName: Nullable(Type.String()),
  registrationNumber: Nullable(Type.String()),
  certificateUrl: Nullable(Type.String()),
  timeline: Type.Array(CacStep),
  feeTransactionId: Id,
  refundTransactionId: Nullable(Id),
  createdAt: Instant,
});
export type CacFiling = Static<typeof CacFiling>;

export const StaffCacFiling = Closed({ ...CacFiling.properties, owner: NamedPerson });
export type StaffCacFiling = Static<typeof StaffCacFiling>;

const Certificate = { files: ['application/pdf', 'image/jpeg'] };

export const cacRoutes = {
  'POST /v1/cac/filings': {
    summary: "Pay the fee and submit a filing, whose id is the transaction's subjectId",
    access: 'customer',
    body: Closed({
      ...payFields,
      kind: OneOf(CAC_KINDS),
      ...CacDetails.properties,
      expectedFeeKobo: Type.Optional(Amount),
      expectedRefundKobo: Type.Optional(AmountOrZero),
    }),
    response: Transaction,
  },
  'GET /v1/cac/filings': {
    summary: "The customer's filings, newest first",
    access: 'customer',
    query: Closed(pageFields),
    response: Page(CacFiling),
  },
  'GET /v1/cac/filings/:id': { summary: 'One filing', access: 'customer', response: CacFiling },
  'POST /v1/cac/filings/:id/resubmission': {
    summary: 'Answer a query with corrected details, free of charge',
    access: 'customer',
    body: CacDetails,
    response: CacFiling,
  },
  'GET /v1/cac/filings/:id/certificate': {
    summary: "An approved filing's certificate",
    access: 'customer',
    response: Certificate,
  },

  'GET /ops/v1/cac/filings': {
    summary: 'Filings in one open status, oldest first; otherwise newest first',
    access: 'support',
    query: Closed({ status: Type.Optional(OneOf(CAC_STATUSES)), userId: Type.Optional(Id), ...pageFields }),
    response: Page(StaffCacFiling),
  },
  'GET /ops/v1/cac/filings/:id': { summary: 'One filing', access: 'support', response: StaffCacFiling },
  'GET /ops/v1/cac/filings/:id/documents/:fileId': {
    summary: 'An ID photo or signature; each look is logged',
    access: 'operations',
    response: { files: ['image/jpeg'] },
  },
  'GET /ops/v1/cac/filings/:id/certificate': {
    summary: 'The certificate; each look is logged',
    access: 'operations',
    response: Certificate,
  },
  'POST /ops/v1/cac/filings/:id/decision': {
    summary: 'Start the review, query the filing, or reject and refund it. The customer reads the note',
    access: 'operations',
    body: Closed({ status: OneOf(['in_review', 'query', 'rejected']), note: StaffReason }),
    response: StaffCacFiling,
  },
  'POST /ops/v1/cac/filings/:id/approval': {
    summary: 'Approve with the certificate, a PDF or an image. Sent again, it corrects the approval',
    access: 'operations',
    query: Closed({
      registrationNumber: RequiredText(40),
      /** Which of the proposed names was registered. By default, the first. */
      nameChoice: Type.Optional(Type.Integer({ minimum: 1, maximum: 2, description: '1 or 2' })),
      reason: StaffReason,
    }),
    upload: { maxBytes: CAC_LIMITS.certificateMegabytes * MEGABYTE },
    response: StaffCacFiling,
  },
} satisfies RouteTable;
