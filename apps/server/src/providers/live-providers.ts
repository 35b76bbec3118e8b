import type { Biller } from '@naira/rules';
import type { ProviderSettings } from '../platform/provider-settings.ts';
import { dojah } from './dojah/dojah.ts';
import { expoPush } from './expo-push/expo-push.ts';
import { flutterwave } from './flutterwave/flutterwave.ts';
import type { BillsProvider, LiveTools } from './live-tools.ts';
import { pairgate } from './pairgate/pairgate.ts';
import type { Providers } from './providers.ts';
import { smtp } from './smtp/smtp.ts';
import { termii } from './termii/termii.ts';
import { billReference, vtpass } from './vtpass/vtpass.ts';

export function liveProviders(settings: ProviderSettings, tools: LiveTools): Providers {
  const { banking, deposits, account } = flutterwave(settings.flutterwave, tools);
  const sellers = [
    settings.vtpass && vtpass(settings.vtpass, tools),
    settings.pairgate && pairgate(settings.pairgate, tools),
  ].filter((seller) => seller !== undefined);
  const channels = {
    sms: termii(settings.termii),
    email: smtp(settings.smtp),
    push: expoPush(settings.expoPush, tools),
  };

  function sellerOf({ billerCode }: { billerCode: string }): BillsProvider {
    const seller = sellers.find((candidate) => candidate.serves(billerCode));
    if (!seller) throw new Error(`No provider is configured for ${billerCode}`);
    return seller;
  }

  return {
    payments: {
      ...banking,
      wholeNairaOnly: true,
      newReference: (kind, transactionId, now) =>
        kind === 'bill' ? billReference(transactionId, now) : `tx_${transactionId.replaceAll('-', '')}`,
      listBillers: () => listBillers(sellers, tools),
      validateCustomer: async (query) => sellerOf(query).validateCustomer(query),
      payBill: async (order) => sellerOf(order).payBill(order),
      requery: async (order) => (order.kind === 'bill' ? sellerOf(order) : banking).requery(order),
    },
    deposits,
    accounts: [account, ...sellers.map((seller) => seller.account)],
    identity: dojah(settings.dojah),
    notifier: {
      send: (message) => channels[message.channel].send(message),
      takeDeadPushTokens: channels.push.takeDeadPushTokens,
    },
  };
}

/** One provider's outage hides only its own billers. */
async function listBillers(sellers: BillsProvider[], { log }: LiveTools): Promise<Biller[]> {
  const lists = await Promise.allSettled(sellers.map((seller) => seller.listBillers()));
  const billers = lists.flatMap((list) => (list.status === 'fulfilled' ? list.value : []));
  const failure = lists.find((list) => list.status === 'rejected');
  if (failure && billers.length === 0) throw failure.reason;
  if (failure) log.warn({ err: failure.reason }, 'Some billers are hidden until their provider answers');
  return billers;
}
