import { Refusal, type User } from '@naira/contract';
import type { Objection } from '@naira/rules';
import { frozenBy } from '../identity/customers.ts';
import type { Context } from '../platform/context.ts';
import type { Payer } from './payment.ts';

const FROZEN_MESSAGES: Record<NonNullable<User['frozenBy']>, string> = {
  customer: 'You have frozen outgoing money. Unfreeze it to pay.',
  staff: 'Your account is frozen. Chat with support to find out why.',
  deletion: 'Your account is being deleted, so it cannot pay.',
};

/** Refuses while no new payment may start: during maintenance, or from a frozen account. */
export function requireMayPay(context: Context, payer: Payer): void {
  const { maintenance } = context.config.current();
  if (maintenance.on) throw new Refusal('maintenance', maintenance.message);
  const freezer = frozenBy(payer);
  if (freezer) throw new Refusal('account_frozen', FROZEN_MESSAGES[freezer]);
}

/** Turns a rule's objection, if it has one, into a refusal. */
export function heed(objection: Objection | undefined, field = 'amountKobo'): void {
  if (objection) throw new Refusal(objection.code, objection.message, { field });
}
