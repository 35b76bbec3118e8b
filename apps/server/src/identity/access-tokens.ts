import { webcrypto } from 'node:crypto';
import { Refusal } from '@naira/contract';
import { SignJWT, decodeProtectedHeader, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { type Context, oncePerContext } from '../platform/context.ts';
import type { Keys } from '../platform/keys.ts';

export interface AccessClaims {
  audience: 'customer' | 'staff';
  /** The customer's or staff member's id. */
  subject: string;
  sessionId: string;
}

type CheckedClaims = AccessClaims & { expiresAtMs: number };

/** Checking a signature costs as much as the rest of a payment, and a token is shown many times. */
const checkedTokens = oncePerContext(() => new LRUCache<string, CheckedClaims>({ max: 20_000 }));

/** Its life runs in real time, whatever the sandbox clock says. */
export function signAccessToken(
  { keys }: Context,
  claims: AccessClaims,
  lifetimeMs: number,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256', kid: keys.versions[0] })
    .setAudience(claims.audience)
    .setSubject(claims.subject)
    .setExpirationTime(new Date(Date.now() + lifetimeMs))
    .sign(keys.signingKey);
}

/** Proves that we issued the token. Whether its sign-in still stands is the database's to say. */
export async function readAccessToken(context: Context, token: string): Promise<AccessClaims> {
  const known = checkedTokens(context).get(token);
  if (known && known.expiresAtMs > Date.now()) return known;

  const claims = await verify(context.keys, token).catch(() => undefined);
  if (!claims || claims.expiresAtMs <= Date.now()) throw signedOut();
  checkedTokens(context).set(token, claims);
  return claims;
}

async function verify(keys: Keys, token: string): Promise<CheckedClaims> {
  const { key, untilMs } = keys.verifier(decodeProtectedHeader(token).kid);
  const { payload } = await jwtVerify<{
    sid: string;
    aud: AccessClaims['audience'];
    sub: string;
    exp: number;
  }>(token, await imported(key), { algorithms: ['HS256'] });
  return {
    audience: payload.aud,
    subject: payload.sub,
    sessionId: payload.sid,
    expiresAtMs: Math.min(payload.exp * 1000, untilMs),
  };
}

const importedKeys = new WeakMap<Uint8Array, Promise<webcrypto.CryptoKey>>();

/** Given bytes, jose imports them again for every token. */
function imported(key: Uint8Array): Promise<webcrypto.CryptoKey> {
  const importing =
    importedKeys.get(key) ??
    webcrypto.subtle.importKey('raw', key, { name: 'HMAC', hash: 'SHA-256' }, false, ['verify']);
  importedKeys.set(key, importing);
  return importing;
}

export function signedOut(): Refusal {
  return new Refusal('unauthenticated', 'Please sign in again.');
}
