import type { ConsoleFeature } from './feature.ts';
import { chat } from './features/chat/chat.ts';
import { customers } from './features/customers/customers.ts';
import { deletions } from './features/deletions/deletions.ts';
import { kyc } from './features/kyc/kyc.ts';
import { loans } from './features/loans/loans.ts';
import { rewards } from './features/rewards/rewards.ts';
import { vault } from './features/vault/vault.ts';

/** The side bar and the customer page's tabs follow this order. */
export const FEATURES: readonly ConsoleFeature[] = [
  customers,
  chat,
  kyc,
  loans,
  deletions,
  vault,
  rewards,
  // One feature to a line.
];
