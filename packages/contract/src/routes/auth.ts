import { LONGEST_EMAIL } from '@naira/rules';
import Type from 'typebox';
import { Closed, Done, Id, Pin, Text } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import {
  Challenge,
  CodeAnswer,
  Credential,
  Device,
  NewPasskey,
  PasskeyCreation,
  PasskeyRequest,
  Password,
  TypedPhone,
} from './credentials.ts';
import { SignedIn } from './sessions.ts';
import { PHOTO_UPLOAD } from './uploads.ts';

export const authRoutes = {
  'POST /v1/auth/sign-up': {
    summary: 'Start signing up, which sends a code to the phone',
    access: 'public',
    body: Closed({
      phone: TypedPhone,
      firstName: Text(100),
      lastName: Text(100),
      email: Text(LONGEST_EMAIL),
      referralCode: Type.Optional(Text(40)),
    }),
    response: Challenge,
  },
  'POST /v1/auth/sign-up/passkey-options': {
    summary: 'What the phone needs to make the first passkey',
    access: 'public',
    body: CodeAnswer,
    response: PasskeyCreation,
  },
  'POST /v1/auth/sign-up/finish': {
    summary: 'Open the account, with a password or a passkey',
    access: 'public',
    body: Closed({
      ...CodeAnswer.properties,
      device: Device,
      password: Type.Optional(Password),
      passkey: Type.Optional(NewPasskey),
    }),
    response: SignedIn,
  },
  'POST /v1/auth/codes/check': {
    summary: 'Check a code without using it up; a wrong one counts as an attempt',
    access: 'public',
    body: CodeAnswer,
    response: Done,
  },
  'POST /v1/auth/codes/resend': {
    summary: 'Send a new code in place of the last',
    access: 'public',
    body: Closed({ challengeId: Id }),
    response: Challenge,
  },
  'POST /v1/auth/passkey-options': {
    summary: 'What the phone needs to use a passkey once',
    access: 'public',
    response: PasskeyRequest,
  },
  'POST /v1/auth/sign-in': {
    summary: 'Sign in with a passkey, or phone and password; a new device gets a challenge instead',
    access: 'public',
    body: Closed({ phone: Type.Optional(TypedPhone), credential: Credential, device: Device }),
    response: Closed({ signedIn: Type.Optional(SignedIn), challenge: Type.Optional(Challenge) }),
  },
  'POST /v1/auth/sign-in/finish': {
    summary: 'Sign in on a new device with its code',
    access: 'public',
    body: Closed({ ...CodeAnswer.properties, device: Device }),
    response: SignedIn,
  },
  'POST /v1/auth/password-reset': {
    summary: 'Start replacing a forgotten password',
    access: 'public',
    body: Closed({ phone: TypedPhone }),
    response: Challenge,
  },
  'POST /v1/auth/password-reset/finish': {
    summary: 'Replace the password, with the code and the PIN',
    access: 'public',
    body: Closed({ ...CodeAnswer.properties, pin: Pin, newPassword: Password, device: Device }),
    response: SignedIn,
  },
  'POST /v1/auth/identity-review': {
    summary: 'Start asking staff to restore access; the code goes to the new number, if there is one',
    access: 'public',
    body: Closed({
      phone: TypedPhone,
      newPhone: Type.Optional(TypedPhone),
      idNumber: Type.Optional(Text(40)),
      /** Takes effect only if staff approve. */
      newPassword: Password,
    }),
    response: Challenge,
  },
  'POST /v1/auth/identity-review/:challengeId/selfie': {
    summary: 'Send the selfie, once the code has been checked, which puts the request before staff',
    access: 'public',
    upload: PHOTO_UPLOAD,
    response: Done,
  },
} satisfies RouteTable;
