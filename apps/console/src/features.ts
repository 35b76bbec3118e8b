import type { ConsoleFeature } from './feature.ts';
import { customers } from './features/customers/customers.ts';
import { kyc } from './features/kyc/kyc.ts';
import { loans } from './features/loans/loans.ts';

/** The side bar and the customer page's tabs follow this order. */
export const FEATURES: readonly ConsoleFeature[] = [
  customers,
  kyc,
  loans,
  // One feature to a line.
];
