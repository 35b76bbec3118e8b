import type { ConsoleFeature } from './feature.ts';
import { customers } from './features/customers/customers.ts';

/** The side bar and the customer page's tabs follow this order. */
export const FEATURES: readonly ConsoleFeature[] = [
  customers,
  // One feature to a line.
];
