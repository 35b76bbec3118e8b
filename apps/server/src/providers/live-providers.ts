import type { ProviderSettings } from '../platform/provider-settings.ts';
import type { Providers } from './providers.ts';

export function liveProviders({ flutterwave }: ProviderSettings): Providers {
  const unreachable = (): Promise<never> => Promise.reject(new Error(`No adapter for ${flutterwave.url}`));
  return {
    payments: {
      wholeNairaOnly: true,
      newReference: (_kind, transactionId) => `tx_${transactionId.replaceAll('-', '')}`,
      createVirtualAccount: unreachable,
      listBanks: unreachable,
      resolveAccount: unreachable,
      transfer: unreachable,
      listBillers: unreachable,
      validateCustomer: unreachable,
      payBill: unreachable,
      requery: unreachable,
    },
    identity: { verify: unreachable },
    notifier: { send: unreachable },
  };
}
