import { SECOND_MS } from '@naira/rules';

/** Payments are too many to announce to staff, so a customer's money is read again this often. */
export const REFRESH_MS = 10 * SECOND_MS;
