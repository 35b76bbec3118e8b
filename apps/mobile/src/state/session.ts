import type { Tokens, User } from '@naira/contract';
import { proxy, useSnapshot } from 'valtio';
import { eraseSecret, readSecret, writeSecret } from '../device/secure-storage';
import { unlock } from './lock';
import { storedState } from './stored-state';

export function storedTokens(): Tokens | null {
  return JSON.parse(readSecret('tokens') ?? 'null') as Tokens | null;
}

const profile = storedState<{ user: User | null }>('profile', () => ({ user: null }));

export const session = proxy({
  tokens: storedTokens(),
  profile,
  /** From signing in without a PIN until the last onboarding screen ends it. */
  isOnboarding: profile.user?.hasPin === false,
});

export function keepTokens(tokens: Tokens | null): void {
  if (tokens) writeSecret('tokens', JSON.stringify(tokens));
  else eraseSecret('tokens');
  session.tokens = tokens;
}

export function keepUser(user: User): void {
  if (!profile.user) session.isOnboarding = !user.hasPin;
  profile.user = { ...user };
}

/** Leads to Home, unlocked, as the customer has just set their PIN. */
export function finishOnboarding(): void {
  session.isOnboarding = false;
  unlock();
}

/** Null while signed out, and for the moment in which a screen is on its way out. */
export function useUser(): User | null {
  return useSnapshot(profile).user;
}
