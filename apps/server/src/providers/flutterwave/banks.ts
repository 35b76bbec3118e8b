import { BANKS, type Bank, HOUR_MS, MINUTE_MS } from '@naira/rules';
import { LRUCache } from 'lru-cache';
import type { PaymentsProvider } from '../payments-provider.ts';
import type { ProviderHttp } from '../provider-http.ts';
import { textAt } from '../read-json.ts';
import { remembered } from '../remember.ts';
import { complaintOf, dataOf, rowsOf } from './api.ts';

export interface BankDirectory extends Pick<PaymentsProvider, 'listBanks' | 'resolveAccount'> {
  theirCode: (bankCode: string) => Promise<string>;
}

/** Flutterwave's code, and the bank that our rules know by another. It applies only if the name agrees too. */
const SAME_BANKS: Record<string, { code: string; name: RegExp }> = {
  '100004': { code: '999992', name: /opay|paycom/i },
  '100033': { code: '999991', name: /palm ?pay/i },
  '090267': { code: '50211', name: /kuda/i },
  '090405': { code: '50515', name: /moniepoint/i },
  '090551': { code: '51318', name: /fair ?money/i },
};

const NO_SUCH_ACCOUNT = /invalid account|could not (be )?(resolve|validate)|account number is invalid/i;

export function bankDirectory(http: ProviderHttp): BankDirectory {
  const directory = remembered(() => loadDirectory(http), { lifeMs: 6 * HOUR_MS, outlivesOutage: true });
  // A transfer asks again for the name that its form has just shown.
  const names = new LRUCache<string, string>({ max: 20_000, ttl: 15 * MINUTE_MS });
  const theirCode = async (code: string): Promise<string> => (await directory()).theirCodes.get(code) ?? code;

  return {
    theirCode,
    listBanks: async () => (await directory()).banks,
    async resolveAccount(bankCode, accountNumber) {
      const key = `${bankCode} ${accountNumber}`;
      const known = names.get(key);
      if (known) return known;

      const reply = await http.post('/accounts/resolve', {
        account_number: accountNumber,
        account_bank: await theirCode(bankCode),
      });
      if (NO_SUCH_ACCOUNT.test(complaintOf(reply))) return undefined;
      const name = textAt(dataOf(reply), 'account_name');
      if (!name) throw reply.unusable();
      names.set(key, name);
      return name;
    },
  };
}

async function loadDirectory(
  http: ProviderHttp,
): Promise<{ banks: Bank[]; theirCodes: Map<string, string> }> {
  const reply = await http.get('/banks/NG');
  const listed = new Map<string, string>();
  for (const row of rowsOf(reply)) {
    const [code, name] = [textAt(row, 'code'), textAt(row, 'name')];
    if (code && name) listed.set(code, name);
  }
  if (listed.size === 0) throw reply.unusable();

  const theirCodes = new Map<string, string>();
  const banks = Array.from(listed, ([code, name]): Bank => {
    const same = SAME_BANKS[code];
    const ours =
      same?.name.test(name) && !listed.has(same.code) && BANKS.find((bank) => bank.code === same.code);
    if (!ours) return { code, name };
    theirCodes.set(ours.code, code);
    return ours;
  });
  return { theirCodes, banks: banks.sort((one, other) => one.name.localeCompare(other.name)) };
}
