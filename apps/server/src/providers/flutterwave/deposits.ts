import { fullName, nationalPhone } from '@naira/rules';
import { isId } from '../../platform/ids.ts';
import type { AccountHolder, VirtualAccount } from '../payments-provider.ts';
import type { DepositSource, ProviderRecord } from '../provider-account.ts';
import type { ProviderHttp } from '../provider-http.ts';
import { at, koboAt, microNairaAt, textAt } from '../read-json.ts';
import { complaintOf, dataOf, pagesAround } from './api.ts';

/** Deposits carry no account number, only the `tx_ref` that the account was created with. */
const ACCOUNT_PREFIX = 'wallet-';
const DEPOSIT_PREFIX = 'flw_';

export async function createVirtualAccount(
  http: ProviderHttp,
  holder: AccountHolder,
): Promise<VirtualAccount> {
  const accountName = fullName(holder).toUpperCase();
  const reply = await http.post('/virtual-account-numbers', {
    email: holder.email,
    is_permanent: true,
    currency: 'NGN',
    [holder.idType]: holder.idNumber,
    tx_ref: ACCOUNT_PREFIX + holder.userId,
    firstname: holder.firstName,
    lastname: holder.lastName,
    phonenumber: nationalPhone(holder.phone),
    narration: accountName.slice(0, 100),
  });
  const account = dataOf(reply);
  const [accountNumber = '', bankName] = [textAt(account, 'account_number'), textAt(account, 'bank_name')];
  if (!/^\d{10}$/.test(accountNumber) || !bankName) throw reply.unusable();
  return { accountNumber, bankName, accountName };
}

export function depositSource(http: ProviderHttp): DepositSource {
  return {
    async confirm(providerReference) {
      const charge = await findCharge(http, providerReference);
      if (!isDeposit(charge)) return undefined;
      const accountLabel = textAt(charge, 'tx_ref') ?? 'an unnamed account';
      const userId = accountLabel.startsWith(ACCOUNT_PREFIX) ? accountLabel.slice(ACCOUNT_PREFIX.length) : '';
      const sender = at(charge, 'meta') ?? at(charge, 'meta_data');
      return {
        // Its own id, not the one that was asked for, which could be spelt another way.
        providerReference: depositReference(charge),
        amountKobo: textAt(charge, 'currency') === 'NGN' ? koboAt(charge, 'amount') : undefined,
        userId: isId(userId) ? userId : undefined,
        accountLabel,
        senderName: textAt(sender, 'originatorname'),
        senderBank: textAt(sender, 'bankname'),
        narration: textAt(charge, 'narration'),
      };
    },
    async *list(from, to) {
      for await (const charges of pagesAround(http, '/transactions', from, to))
        yield charges.filter(isDeposit).map(depositReference);
    },
  };
}

export function depositReference(charge: unknown): string {
  return DEPOSIT_PREFIX + (textAt(charge, 'id') ?? '');
}

export function isDepositReference(reference: string): boolean {
  return reference.startsWith(DEPOSIT_PREFIX) && /^\d{1,20}$/.test(reference.slice(DEPOSIT_PREFIX.length));
}

export async function findCharge(http: ProviderHttp, reference: string): Promise<unknown> {
  if (!isDepositReference(reference)) return undefined;
  const reply = await http.get(`/transactions/${reference.slice(DEPOSIT_PREFIX.length)}/verify`);
  if (/no transaction was found/i.test(complaintOf(reply))) return undefined;
  const charge = dataOf(reply);
  if (!isDepositReference(depositReference(charge))) throw reply.unusable();
  return charge;
}

export function chargeRecord(charge: unknown): ProviderRecord {
  const status = textAt(charge, 'status')?.toLowerCase();
  const [amount, fee] = [microNairaAt(charge, 'amount'), microNairaAt(charge, 'app_fee')];
  return {
    providerReference: depositReference(charge),
    status: status === 'successful' || status === 'failed' ? status : 'pending',
    amountKobo: koboAt(charge, 'amount'),
    settledMicroNaira: microNairaAt(charge, 'amount_settled') ?? (amount && amount - (fee ?? 0n)),
  };
}

function isDeposit(charge: unknown): boolean {
  return textAt(charge, 'payment_type') === 'bank_transfer' && chargeRecord(charge).status === 'successful';
}
