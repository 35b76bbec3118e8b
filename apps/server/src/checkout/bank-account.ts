import { type Counterparty, Refusal } from '@naira/contract';
import { parseAccountNumber } from '@naira/rules';
import type { Context } from '../platform/context.ts';
import { refuseField } from '../platform/refuse-field.ts';
import { askProvider } from '../providers/providers.ts';

/** The holder of an account at another bank, as that bank names them. */
export async function findBankAccount(
  context: Context,
  bankCode: string,
  typedNumber: string,
): Promise<Counterparty> {
  const banks = await askProvider(context, 'list the banks', (payments) => payments.listBanks());
  const bank = banks.find(({ code }) => code === bankCode);
  if (!bank) refuseField('bankCode', 'Choose a bank from the list.');

  const accountNumber = parseAccountNumber(typedNumber, bankCode);
  const field = 'accountNumber';
  if (!accountNumber) refuseField(field, 'An account number has 10 digits.');

  const name = await askProvider(context, `reach ${bank.name}`, (payments) =>
    payments.resolveAccount(bankCode, accountNumber),
  );
  if (!name)
    throw new Refusal('not_found', `${bank.name} has no account with that number. Check both.`, { field });
  return { name, bankCode, bankName: bank.name, accountNumber };
}
