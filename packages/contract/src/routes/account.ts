import { LONGEST_EMAIL } from '@naira/rules';
import Type, { type Static } from 'typebox';
import {
  AmountOrZero,
  Closed,
  Done,
  Id,
  Instant,
  List,
  Nullable,
  OneOf,
  Pin,
  RequiredText,
  Text,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { Challenge, CodeAnswer, Credential, NewPasskey, PasskeyCreation, Password } from './credentials.ts';
import { Wallet } from './home.ts';
import { User } from './sessions.ts';

export const KnownDevice = Closed({
  id: Id,
  name: Type.String(),
  isCurrent: Type.Boolean(),
  /** Null while it is logged out. */
  lastUsedAt: Nullable(Instant),
  createdAt: Instant,
});
export type KnownDevice = Static<typeof KnownDevice>;

export const SignInMethods = Closed({
  hasPassword: Type.Boolean(),
  passkeys: Type.Array(Closed({ id: Id, name: Type.String(), createdAt: Instant })),
});
export type SignInMethods = Static<typeof SignInMethods>;

export const accountRoutes = {
  'PUT /v1/me/biometrics': {
    summary: 'Turn unlocking by fingerprint or face on or off',
    access: 'customer',
    body: Closed({ enabled: Type.Boolean() }),
    response: User,
  },
  'PUT /v1/me/email': {
    summary: 'Change the email address',
    access: 'customer',
    body: Closed({ email: Text(LONGEST_EMAIL), pin: Pin }),
    response: User,
  },
  'POST /v1/pin': {
    summary: 'Set the first PIN',
    access: 'customer',
    body: Closed({ pin: Pin }),
    response: User,
  },
  'PUT /v1/pin': {
    summary: 'Change the PIN',
    access: 'customer',
    body: Closed({ pin: Pin, newPin: Pin }),
    response: User,
  },
  'POST /v1/pin/reset': {
    summary: 'Replace a forgotten PIN, with a `reset_pin` code',
    access: 'customer',
    body: Closed({ ...CodeAnswer.properties, newPin: Pin }),
    response: User,
  },
  'POST /v1/codes': {
    summary: 'Show the password or a passkey, and be sent a code',
    access: 'customer',
    body: Closed({ purpose: OneOf(['reset_pin', 'unfreeze']), credential: Credential }),
    response: Challenge,
  },
  'GET /v1/credentials': { summary: 'The ways of signing in', access: 'customer', response: SignInMethods },
  'POST /v1/credentials/check': {
    summary: 'Check the password or a passkey, to unlock the app',
    access: 'customer',
    body: Closed({ credential: Credential }),
    response: Done,
  },
  'PUT /v1/credentials/password': {
    summary: 'Set or change the password, which signs out other devices',
    access: 'customer',
    body: Closed({ credential: Credential, newPassword: Password }),
    response: Done,
  },
  'POST /v1/credentials/passkey-options': {
    summary: 'What the phone needs to make another passkey',
    access: 'customer',
    body: Closed({ credential: Credential }),
    response: PasskeyCreation,
  },
  'POST /v1/credentials/passkeys': {
    summary: 'Add a passkey',
    access: 'customer',
    body: Closed({ passkey: NewPasskey, name: RequiredText(80) }),
    response: Done,
  },
  'DELETE /v1/credentials/passkeys/:id': {
    summary: 'Remove a passkey, unless it is the last way to sign in',
    access: 'customer',
    response: Done,
  },
  'GET /v1/devices': {
    summary: 'Devices that can sign in without a code',
    access: 'customer',
    response: List(KnownDevice),
  },
  'DELETE /v1/devices/:id': {
    summary: 'Sign a device out and forget it',
    access: 'customer',
    response: Done,
  },
  'POST /v1/freeze': { summary: 'Stop all outgoing money', access: 'customer', response: User },
  'POST /v1/freeze/lift': {
    summary: "Lift one's own freeze, with an `unfreeze` code",
    access: 'customer',
    body: CodeAnswer,
    response: User,
  },
  'PUT /v1/wallet/daily-limit': {
    summary: "Set a daily transfer limit of one's own, or remove it with null",
    access: 'customer',
    body: Closed({ limitKobo: Nullable(AmountOrZero), pin: Pin }),
    response: Wallet,
  },
} satisfies RouteTable;
