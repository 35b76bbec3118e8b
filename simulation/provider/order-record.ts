import type { Order } from '../../apps/server/src/providers/payments-provider.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../model/calendar.ts';
import { type Random, randomFor } from '../random.ts';

/** Transfers to it are paid at once, for races whose result must not depend on who wins. */
export const RELIABLE_ACCOUNT = '0000000220';

const FATES = [
  [50, 'pays'],
  [5, 'refuses'],
  [6, 'pays, and times out'],
  [3, 'refuses, and times out'],
  [5, 'is lost'],
  [3, 'arrives with its resend'],
  [7, 'pays later'],
  [6, 'fails later'],
  [4, 'pays, then returns the money'],
  [3, 'pays, then wrongly reports failure'],
  [3, 'pays, and its webhook overtakes the reply'],
  [3, 'pays, and withholds the token'],
  [2, 'goes silent'],
] as const;
type Fate = (typeof FATES)[number][1];

export interface Webhook {
  dueMs: number;
  status: 'SUCCESSFUL' | 'FAILED';
}

/** One line of the provider's own books. */
export interface OrderRecord {
  order: Order;
  /** Names the order without its reference, which differs from run to run. */
  label: string;
  fate: Fate;
  /** When a slow order settles, or a paid one is returned. */
  turnsMs: number;
  /** Copies that were acted on. The provider is unforgiving: it pays a repeat that it did not invite. */
  accepted: number;
  /** It has said that it has no such order, so a resend is proper. */
  isInvited: boolean;
  undeliveredUnits: number;
  spentKobo: number;
  webhooks: Webhook[];
  saidPaid: boolean;
  saidUnpaid: boolean;
  /** It reported a failure after a success, and has not been asked since. */
  isDoubted: boolean;
}

export function openRecord(seed: number, order: Order): OrderRecord {
  const isBill = order.kind === 'bill';
  const sentMs = order.submittedAt.getTime();
  const label = [seed, sentMs, order.amountKobo, isBill ? order.customerId : order.accountNumber].join();
  const random = randomFor(label);
  const fate = !isBill && order.accountNumber === RELIABLE_ACCOUNT ? 'pays' : random.weighted(FATES);
  const turnsMs = sentMs + random.between(1, random.pick([MINUTE_MS, HOUR_MS, 4 * DAY_MS]) ?? 1);
  const quantity = isBill ? order.quantity : 1;
  const undeliveredUnits = random.chance(0.3) ? random.between(0, quantity - 1) : 0;
  return {
    order,
    label,
    fate,
    turnsMs,
    accepted: 0,
    isInvited: false,
    undeliveredUnits,
    spentKobo: (order.amountKobo / quantity) * (quantity - undeliveredUnits),
    webhooks: planWebhooks(random, fate, turnsMs),
    saidPaid: false,
    saidUnpaid: false,
    isDoubted: false,
  };
}

/** What has really happened to the money. */
export function truthOf(
  { fate, turnsMs, accepted }: OrderRecord,
  nowMs: number,
): 'absent' | 'working' | 'paid' | 'unpaid' {
  if (accepted === 0) return 'absent';
  const hasTurned = nowMs >= turnsMs;
  switch (fate) {
    case 'refuses':
    case 'refuses, and times out':
      return 'unpaid';
    case 'pays later':
      return hasTurned ? 'paid' : 'working';
    case 'fails later':
      return hasTurned ? 'unpaid' : 'working';
    case 'pays, then returns the money':
      return hasTurned ? 'unpaid' : 'paid';
    case 'goes silent':
      return turnsMs % 2 === 0 ? 'paid' : 'unpaid';
    default:
      return 'paid';
  }
}

/** Each comes late by its own delay, so they cross. Only a return is sure to be announced. */
function planWebhooks(random: Random, fate: Fate, turnsMs: number): Webhook[] {
  const copies = (status: Webhook['status'], least: number): Webhook[] =>
    Array.from({ length: random.between(least, 2) }, () => ({
      status,
      dueMs: turnsMs + (random.chance(0.5) ? 0 : random.between(0, 2 * DAY_MS)),
    }));
  switch (fate) {
    case 'pays, and times out':
    case 'pays later':
    case 'pays, and withholds the token':
      return copies('SUCCESSFUL', 0);
    case 'refuses, and times out':
    case 'fails later':
      return copies('FAILED', 0);
    case 'pays, then returns the money':
    case 'pays, then wrongly reports failure':
      return [...copies('SUCCESSFUL', 0), ...copies('FAILED', 1)];
    default:
      return [];
  }
}
