import type { SignedIn } from '@naira/contract';
import { Refusal, createClient } from '@naira/contract/client';
import { SERVER_URL } from '../device/server-address';
import { unlock } from '../state/lock';
import { forgetPin } from '../state/offline-pin';
import { keepTokens, keepUser, session, storedTokens } from '../state/session';
import { eraseStoredState } from '../state/stored-state';
import { queryClient } from './query-client';

const anonymous = createClient({ baseUrl: SERVER_URL });
let renewal: Promise<boolean> | undefined;

/** Leads to onboarding if the customer has no PIN yet, and otherwise to Home. It also unlocks the app. */
export function signIn({ user, ...tokens }: SignedIn): void {
  if (session.profile.user && session.profile.user.id !== user.id) forgetSignIn();
  keepUser(user);
  keepTokens({ accessToken: tokens.accessToken, refreshToken: tokens.refreshToken });
  unlock();
}

/** Removes everything that this phone knows about the customer. */
export function forgetSignIn(): void {
  keepTokens(null);
  forgetPin();
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== 'config' });
  eraseStoredState();
}

/** However many requests are refused at once, the refresh token is spent once. */
export function renewSignIn(refusedToken: string): Promise<boolean> {
  renewal ??= renew(refusedToken).finally(() => (renewal = undefined));
  return renewal;
}

async function renew(refusedToken: string): Promise<boolean> {
  // Storage has the newest tokens, even if another browser tab renewed them.
  const tokens = storedTokens();
  if (!tokens) {
    if (session.tokens) forgetSignIn();
    return false;
  }
  session.tokens = tokens;
  if (tokens.accessToken !== refusedToken) return true;

  const isStillCurrent = (): boolean => session.tokens?.refreshToken === tokens.refreshToken;
  try {
    const renewed = await anonymous('POST /v1/auth/refresh', { body: { refreshToken: tokens.refreshToken } });
    if (!isStillCurrent()) return false;
    keepTokens(renewed);
    return true;
  } catch (error) {
    // Only the server's own word signs a customer out, never a bad connection.
    if (!(error instanceof Refusal && error.code === 'unauthenticated')) throw error;
    if (isStillCurrent()) forgetSignIn();
    return false;
  }
}
