import { MINUTE_MS } from '@naira/rules';
import type { Logger } from 'pino';
import type { Clock } from '../platform/clock.ts';
import type { Db } from '../platform/database/tables.ts';
import type { Order, Outcome, PaymentsProvider } from './payments-provider.ts';
import type { ProviderAccount } from './provider-account.ts';

export interface LiveTools {
  db: Db;
  log: Logger;
  clock: Pick<Clock, 'now'>;
}

/** A provider of some of the billers. Which ones never depends on the network, so a re-query always finds it. */
export interface BillsProvider extends Pick<
  PaymentsProvider,
  'listBillers' | 'validateCustomer' | 'payBill'
> {
  serves(billerCode: string): boolean;
  requery(order: Order): Promise<Outcome>;
  account: ProviderAccount;
}

export const PENDING: Outcome = { status: 'pending' };

/** Well past the longest that a provider goes on working after we stop waiting. */
const ABSENCE_IS_SURE_AFTER_MS = 2 * MINUTE_MS;

/** What "no such payment" means: soon after sending, the order may only be in the provider's queue. */
export function outcomeOfAbsence({ clock }: LiveTools, order: Order): Outcome {
  const ageMs = clock.now().getTime() - order.submittedAt.getTime();
  return ageMs >= ABSENCE_IS_SURE_AFTER_MS ? { status: 'not_found' } : PENDING;
}

/** A refusal that is about our account, not the customer's payment. Operators hear why, and the customer does not. */
export function refusedOurAccount({ log }: LiveTools, provider: string, cause: string): Outcome {
  log.error({ provider, cause }, 'A provider refuses our payments');
  return { status: 'failed', message: 'This service is unavailable for now. Try again later.' };
}
