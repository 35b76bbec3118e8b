import Type, { type Static } from 'typebox';
import { Closed, Done, Id, Instant, Nullable, OneOf, Pin, Text } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const KycStatus = OneOf(['pending', 'verified', 'rejected']);
export type KycStatus = Static<typeof KycStatus>;

export const User = Closed({
  id: Id,
  phone: Type.String(),
  email: Type.String(),
  firstName: Type.String(),
  lastName: Type.String(),
  kycStatus: KycStatus,
  /** Null until the customer has sent their identity details. */
  kycSubmittedAt: Nullable(Instant),
  /** Why the identity check was rejected. */
  kycNote: Nullable(Type.String()),
  bvnLast4: Nullable(Type.String()),
  hasPin: Type.Boolean(),
  /** Wrong PINs since the last right one, or since the last lock began. */
  pinFailCount: Type.Integer(),
  pinLockedUntil: Nullable(Instant),
  biometricsEnabled: Type.Boolean(),
  referralCode: Type.String(),
  referredBy: Nullable(Id),
  /** Who has stopped outgoing money, if anyone. */
  frozenBy: Nullable(OneOf(['customer', 'staff', 'deletion'])),
  deletionRequestedAt: Nullable(Instant),
  createdAt: Instant,
});
export type User = Static<typeof User>;

export const Tokens = Closed({ accessToken: Type.String(), refreshToken: Type.String() });
export type Tokens = Static<typeof Tokens>;

/** What signing up or in answers. */
export const SignedIn = Closed({ ...Tokens.properties, user: User });
export type SignedIn = Static<typeof SignedIn>;

export const sessionRoutes = {
  'GET /v1/me': { summary: 'The signed-in customer', access: 'customer', response: User },
  'POST /v1/auth/refresh': {
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: Closed({ refreshToken: Text(200) }),
    response: Tokens,
  },
  'POST /v1/auth/log-out': { summary: 'End this sign-in', access: 'customer', response: Done },
  'POST /v1/pin/check': {
    summary: 'Check the PIN, to unlock the app; a wrong one counts as an attempt',
    access: 'customer',
    body: Closed({ pin: Pin }),
    response: Done,
  },
} satisfies RouteTable;
