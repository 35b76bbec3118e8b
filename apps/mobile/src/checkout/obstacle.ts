import { type Kobo, addKobo, objectToSpending, totalCharges } from '@naira/rules';
import { useConfig } from '../api';
import { useIsOnline, useUser, useWallet } from '../state';
import type { Summary } from './payment';

const FROZEN_MESSAGES = {
  customer: 'You have frozen your account. Unfreeze it under Me to make payments.',
  staff: 'Your account is frozen. Chat with support to sort it out.',
  deletion: 'Your account is being deleted, so it cannot make payments.',
};

export function totalOf({ amountKobo, charges = [] }: Summary): Kobo {
  return addKobo(amountKobo, totalCharges(charges));
}

/** What the phone already knows will stop this payment, so that no PIN is asked for in vain. */
export function useObstacle(summary: Summary, isRetry: boolean): string | undefined {
  const isOnline = useIsOnline();
  const { maintenance } = useConfig();
  const frozenBy = useUser()?.frozenBy;
  const wallet = useWallet();
  if (!isOnline) return "You're offline. Reconnect to make this payment.";
  if (maintenance.on) return maintenance.message;
  if (frozenBy) return FROZEN_MESSAGES[frozenBy];
  // A retry's first try may be what lowered the balance.
  if (!wallet || isRetry || (summary.direction ?? 'out') !== 'out') return undefined;
  return objectToSpending(totalOf(summary), wallet.balanceKobo)?.message;
}
