import { Refusal } from '@naira/contract';
import type { Context } from '../platform/context.ts';
import type { IdentityProvider } from './identity-provider.ts';
import type { Notifier } from './notifier.ts';
import type { PaymentsProvider } from './payments-provider.ts';
import type { DepositSource, ProviderAccount } from './provider-account.ts';

declare module '../platform/context.ts' {
  interface Context {
    providers: Providers;
  }
}

export interface Providers {
  payments: PaymentsProvider;
  identity: IdentityProvider;
  notifier: Notifier;
  accounts: readonly ProviderAccount[];
  /** Absent in the sandbox, where a signed webhook is the deposit. */
  deposits?: DepositSource;
}

/** For a look-up that a customer is waiting on: a provider's fault becomes a refusal that says so. */
export async function askProvider<Answer>(
  context: Context,
  what: string,
  ask: (payments: PaymentsProvider) => Promise<Answer>,
): Promise<Answer> {
  try {
    return await ask(context.providers.payments);
  } catch (err) {
    context.log.warn({ err, what }, 'A provider look-up failed');
    throw new Refusal('provider_unavailable', `We can't ${what} right now. Try again in a moment.`);
  }
}
