import {
  type NewPasskey,
  type PasskeyCreation,
  type PasskeyProof,
  type PasskeyRequest,
  Refusal,
} from '@naira/contract';
import { MINUTE_MS, formatPhone, fullName } from '@naira/rules';

import { spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import type { Settings } from '../../platform/settings.ts';
import type { UserRow } from '../schema.ts';
import type { PasskeyRow } from './schema.ts';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
const ONE_USE = { what: 'uses of one passkey prompt', most: 1, windowMs: 2 * CHALLENGE_LIFETIME_MS };
/** By COSE number. */
const ALGORITHMS = { ES256: -7, RS256: -257 };
const USE = 'use a passkey';

export type PasskeyKey = Pick<PasskeyRow, 'credentialId' | 'publicKey' | 'counter'>;

export function creationOptions(
  context: Context,
  user: Pick<UserRow, 'id' | 'phone' | 'firstName' | 'lastName'>,
  existing: Pick<PasskeyRow, 'credentialId'>[] = [],
): PasskeyCreation {
  return {
    challenge: newChallenge(context, `add a passkey for ${user.id}`),
    rp: { id: relyingPartyId(context.settings), name: 'Naira Wallet' },
    user: {
      id: Buffer.from(user.id).toString('base64url'),
      name: formatPhone(user.phone),
      displayName: fullName(user),
    },
    pubKeyCredParams: Object.values(ALGORITHMS).map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: existing.map(({ credentialId }) => ({ type: 'public-key', id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  };
}

export function requestOptions(context: Context): PasskeyRequest {
  return {
    challenge: newChallenge(context, USE),
    rpId: relyingPartyId(context.settings),
    userVerification: 'required',
  };
}

export function readNewPasskey(
  context: Context,
  userId: string,
  { id, ...response }: NewPasskey,
): Promise<PasskeyKey> {
  return check(context, `add a passkey for ${userId}`, response.clientDataJSON, async (expected) => {
    // Loaded on first use, here and below, as the library takes over 20 MB.
    const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
    const { registrationInfo } = await verifyRegistrationResponse({
      ...expected,
      response: { ...envelope(id), response },
    });
    const made = registrationInfo?.credential;
    return (
      made && {
        credentialId: made.id,
        publicKey: Buffer.from(made.publicKey).toString('base64url'),
        counter: made.counter,
      }
    );
  });
}

/** Answers the passkey's new signature count. */
export function checkProof(
  context: Context,
  key: PasskeyKey,
  { id, ...response }: PasskeyProof,
): Promise<number> {
  return check(context, USE, response.clientDataJSON, async (expected) => {
    const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expected,
      response: { ...envelope(id), response },
      credential: {
        id: key.credentialId,
        publicKey: new Uint8Array(Buffer.from(key.publicKey, 'base64url')),
        counter: key.counter,
      },
    });
    return verified ? authenticationInfo.newCounter : undefined;
  });
}

export function passkeyRefused(): Refusal {
  return new Refusal('wrong_credentials', 'That passkey was not accepted. Try again, or use your password.');
}

/** A challenge is sealed rather than stored, so that asking for one writes nothing. Only its use is recorded. */
function newChallenge({ keys, clock }: Context, purpose: string): string {
  const expiresAtMs = clock.now().getTime() + CHALLENGE_LIFETIME_MS;
  return keys.sealBytes(Buffer.from(`${purpose}|${expiresAtMs}`)).toString('base64url');
}

async function check<Result>(
  context: Context,
  purpose: string,
  clientDataJSON: string,
  verify: (expected: {
    expectedChallenge: string;
    expectedOrigin: string[];
    expectedRPID: string;
  }) => Promise<Result | undefined>,
): Promise<Result> {
  const { keys, clock, settings, log } = context;
  async function judge(): Promise<{ result: Result; challenge: string } | undefined> {
    const { decodeClientDataJSON } = await import('@simplewebauthn/server/helpers');
    const { challenge, origin } = decodeClientDataJSON(clientDataJSON);
    const [sealedPurpose, expiresAtMs] = keys
      .openBytes(Buffer.from(challenge, 'base64url'))
      .toString()
      .split('|');
    if (sealedPurpose !== purpose || Number(expiresAtMs) <= clock.now().getTime()) return undefined;
    const result = await verify({
      expectedChallenge: challenge,
      expectedOrigin: allowedOrigins(settings, origin),
      expectedRPID: relyingPartyId(settings),
    });
    return result === undefined ? undefined : { result, challenge };
  }

  // The library throws for everything that it finds wrong, a misconfigured origin included.
  const accepted = await judge().catch((err: unknown) => log.warn({ err }, 'A passkey was refused'));
  if (!accepted) throw passkeyRefused();
  await spendAttempt(context, ONE_USE, accepted.challenge);
  return accepted.result;
}

function envelope(id: string): {
  id: string;
  rawId: string;
  type: 'public-key';
  clientExtensionResults: object;
} {
  return { id, rawId: id, type: 'public-key', clientExtensionResults: {} };
}

function relyingPartyId({ publicUrl }: Settings): string {
  return publicUrl ? new URL(publicUrl).hostname : 'localhost';
}

function allowedOrigins({ publicUrl, webOrigins, phones }: Settings, claimed: string): string[] {
  const local = /^http:\/\/localhost(:\d+)?$/.test(claimed) ? [claimed] : [];
  const android = phones.androidCertificates.map(
    (hash) => `android:apk-key-hash:${hash.toString('base64url')}`,
  );
  return [...(publicUrl ? [publicUrl] : local), ...webOrigins, ...android];
}
