import { lagosDay } from '@naira/rules';
import type { ProviderSettings } from '../../platform/provider-settings.ts';
import type { LiveTools } from '../live-tools.ts';
import { wholeKobo } from '../micro-naira.ts';
import type { PaymentsProvider } from '../payments-provider.ts';
import type { DepositSource, ProviderAccount } from '../provider-account.ts';
import { type ProviderHttp, providerHttp } from '../provider-http.ts';
import { microNairaAt, textAt } from '../read-json.ts';
import { dataOf, pagesAround } from './api.ts';
import { bankDirectory } from './banks.ts';
import {
  chargeRecord,
  createVirtualAccount,
  depositSource,
  findCharge,
  isDepositReference,
} from './deposits.ts';
import { findTransfer, requeryTransfer, sendTransfer, transferRecord } from './transfers.ts';

export interface Flutterwave {
  banking: Pick<
    PaymentsProvider,
    'createVirtualAccount' | 'listBanks' | 'resolveAccount' | 'transfer' | 'requery'
  >;
  deposits: DepositSource;
  account: ProviderAccount;
}

export function flutterwave(
  { url, secretKey }: ProviderSettings['flutterwave'],
  tools: LiveTools,
): Flutterwave {
  const http = providerHttp({ name: 'Flutterwave', url, headers: { authorization: `Bearer ${secretKey}` } });
  const { theirCode, listBanks, resolveAccount } = bankDirectory(http);
  return {
    banking: {
      listBanks,
      resolveAccount,
      createVirtualAccount: (holder) => createVirtualAccount(http, holder),
      transfer: async (order) => sendTransfer(http, tools, order, await theirCode(order.bankCode)),
      requery: (order) => requeryTransfer(http, tools, order),
    },
    deposits: depositSource(http),
    account: account(http),
  };
}

function account(http: ProviderHttp): ProviderAccount {
  return {
    name: 'Flutterwave',
    carries: ({ kind, providerReference }) =>
      kind === 'transfer' || (kind === 'deposit' && isDepositReference(providerReference)),
    async balance() {
      const reply = await http.get('/balances/NGN');
      const available = microNairaAt(dataOf(reply), 'available_balance');
      if (available === undefined) throw reply.unusable();
      return wholeKobo(available);
    },
    async *listRecords(day) {
      const isOnDay = (row: unknown): boolean => lagosDay(textAt(row, 'created_at') ?? day) === day;
      for await (const rows of pagesAround(http, '/transfers', day, day))
        yield* rows.filter(isOnDay).map(transferRecord);
      for await (const rows of pagesAround(http, '/transactions', day, day))
        yield* rows.filter(isOnDay).map(chargeRecord);
    },
    async findRecord({ kind, providerReference }) {
      const [find, read] = kind === 'deposit' ? [findCharge, chargeRecord] : [findTransfer, transferRecord];
      const row = await find(http, providerReference);
      return row ? read(row) : undefined;
    },
  };
}
