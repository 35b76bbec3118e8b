import type { StaffRole, StaffSelf } from '@naira/contract';
import { hasRole } from '@naira/contract/client';
import { createContext, use } from 'react';

/** In local storage, so that a link opened in a new tab is signed in, and logging out ends every tab. */
const TOKEN_KEY = 'naira-console-token';

export function readToken(): string | undefined {
  return localStorage.getItem(TOKEN_KEY) ?? undefined;
}

export function keepToken(token: string | undefined): void {
  if (token) localStorage.setItem(TOKEN_KEY, token);
  else localStorage.removeItem(TOKEN_KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new Event('storage'));
}

export function watchToken(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

export const StaffContext = createContext<StaffSelf | undefined>(undefined);

/** Who is signed in, and the server's mode. */
export function useStaff(): StaffSelf {
  const staff = use(StaffContext);
  if (!staff) throw new Error('Nobody is signed in');
  return staff;
}

/** Only for hiding what cannot be used: the server enforces roles. */
export function useHasRole(role: StaffRole = 'support'): boolean {
  return hasRole(useStaff().role, role);
}
