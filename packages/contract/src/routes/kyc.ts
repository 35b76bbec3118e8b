import Type, { type Static } from 'typebox';
import { Closed, Done, Id, Instant, LagosDay, Nullable, OneOf, Page, Text, pageFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { Proposed, ReasonOnly, Verdict } from './back-office.ts';
import { User } from './sessions.ts';

export const IdType = OneOf(['bvn', 'nin']);
export type IdType = Static<typeof IdType>;

/** `checking` waits for the identity provider, `in_review` for staff, and `approved` for the account number. */
const KycStep = OneOf(['checking', 'in_review', 'approved', 'verified', 'rejected']);

const reviewFields = {
  id: Id,
  userId: Id,
  name: Type.String(),
  phone: Type.String(),
  createdAt: Instant,
};

export const KycReview = Closed({
  ...reviewFields,
  step: KycStep,
  idType: Nullable(IdType),
  idLast4: Type.String(),
  birthDate: Nullable(LagosDay),
  selfieId: Nullable(Id),
  /** Why a person must decide, and afterwards why they rejected it. */
  note: Nullable(Type.String()),
});
export type KycReview = Static<typeof KycReview>;

/** A request to restore access to an account, made while signed out. */
export const IdentityReview = Closed({
  ...reviewFields,
  isWaiting: Type.Boolean(),
  newPhone: Nullable(Type.String()),
  /** Whether the BVN or NIN given is the account's. Null if either is missing. */
  idNumberMatches: Nullable(Type.Boolean()),
  selfieId: Id,
  /** The selfie with which the account's identity was verified. */
  verifiedSelfieId: Nullable(Id),
});
export type IdentityReview = Static<typeof IdentityReview>;

export const kycRoutes = {
  'POST /v1/kyc': {
    summary:
      'Verify identity; the answer is verified, rejected, or pending while staff or the provider decide',
    access: 'customer',
    body: Closed({
      idType: IdType,
      idNumber: Text(40),
      birthDate: LagosDay,
      selfieId: Id,
      /** Corrections, which are taken until the customer has an account number. */
      firstName: Type.Optional(Text(100)),
      lastName: Type.Optional(Text(100)),
    }),
    response: User,
  },
  'GET /ops/v1/kyc': {
    summary: 'Identity checks that wait for staff, oldest first',
    access: 'support',
    query: Closed(pageFields),
    response: Page(KycReview),
  },
  'GET /ops/v1/kyc/:id': { summary: 'One identity check', access: 'support', response: KycReview },
  'POST /ops/v1/kyc/:id/decision': {
    summary: 'Verify the customer, or reject with a note that they will read',
    access: 'operations',
    body: Verdict,
    response: Done,
  },
  'GET /ops/v1/customers/:id/kyc': {
    summary: "A customer's identity checks, newest first",
    access: 'support',
    query: Closed(pageFields),
    response: Page(KycReview),
  },
  'POST /ops/v1/customers/:id/kyc-review': {
    summary: 'Return a verified customer to pending, for review',
    access: 'operations',
    body: ReasonOnly,
    response: Done,
  },
  'GET /ops/v1/selfies/:id': {
    summary: 'A selfie; each look is logged',
    access: 'operations',
    response: { files: ['image/jpeg'] },
  },
  'GET /ops/v1/identity-reviews/:id': {
    summary: 'One request to restore access',
    access: 'support',
    response: IdentityReview,
  },
  'POST /ops/v1/identity-reviews/:id/decision': {
    summary: 'Decline, or ask a second person to hand the account to the person who asked',
    access: 'operations',
    body: Verdict,
    response: Proposed,
  },
} satisfies RouteTable;
