import { Refusal } from '@naira/contract';
import { SignJWT, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { type Context, oncePerContext } from '../platform/context.ts';

export interface AccessClaims {
  audience: 'customer' | 'staff';
  /** The customer's or staff member's id. */
  subject: string;
  sessionId: string;
}

/** Checking a signature costs as much as the rest of a payment, and a token is shown many times. */
const checkedTokens = oncePerContext(
  () => new LRUCache<string, AccessClaims & { expiresAtMs: number }>({ max: 20_000 }),
);

/** Its life runs in real time, whatever the sandbox clock says. */
export function signAccessToken(
  { keys }: Context,
  claims: AccessClaims,
  lifetimeMs: number,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(claims.audience)
    .setSubject(claims.subject)
    .setExpirationTime(new Date(Date.now() + lifetimeMs))
    .sign(keys.signingKey);
}

/** Proves that we issued the token. Whether its sign-in still stands is the database's to say. */
export async function readAccessToken(context: Context, token: string): Promise<AccessClaims> {
  const known = checkedTokens(context).get(token);
  if (known && known.expiresAtMs > Date.now()) return known;

  const { payload } = await jwtVerify<{
    sid: string;
    aud: AccessClaims['audience'];
    sub: string;
    exp: number;
  }>(token, context.keys.signingKey, { algorithms: ['HS256'] }).catch(() => Promise.reject(signedOut()));
  const claims = {
    audience: payload.aud,
    subject: payload.sub,
    sessionId: payload.sid,
    expiresAtMs: payload.exp * 1000,
  };
  checkedTokens(context).set(token, claims);
  return claims;
}

export function signedOut(): Refusal {
  return new Refusal('unauthenticated', 'Please sign in again.');
}
