import { type Counterparty, Refusal } from '@naira/contract';
import { WALLET_BANK, fullName, parseAccountNumber, parsePhone } from '@naira/rules';
import type { Db } from '../../platform/database/tables.ts';
import { refuseField } from '../../platform/refuse-field.ts';

export interface WalletPayee {
  userId: string;
  isVerified: boolean;
  counterparty: Counterparty;
}

/** Another customer, by account or phone number. Ten digits could be either, and the account wins. */
export async function findWalletPayee(db: Db, payerId: string, typed: string): Promise<WalletPayee> {
  const [accountNumber, phone] = [parseAccountNumber(typed), parsePhone(typed)];
  if (!accountNumber && !phone) {
    refuseField('accountNumber', 'Enter their 10-digit account number or their phone number.');
  }

  const customers = db
    .selectFrom('users')
    .innerJoin('wallets', 'wallets.userId', 'users.id')
    .select(['id', 'firstName', 'lastName', 'kycStatus', 'deletionRequestedAt'])
    .where('deletedAt', 'is', null);
  const byAccount = accountNumber
    ? await customers.where('accountNumber', '=', accountNumber).executeTakeFirst()
    : undefined;
  const payee =
    byAccount ?? (phone ? await customers.where('phone', '=', phone).executeTakeFirst() : undefined);

  if (!payee || payee.deletionRequestedAt) throw noSuchCustomer();
  if (payee.id === payerId) refuseField('accountNumber', "That's your own account. Choose someone else.");
  return {
    userId: payee.id,
    isVerified: payee.kycStatus === 'verified',
    // Only the number that the payer already knew is shown back to them.
    counterparty: walletCounterparty(payee, byAccount ? accountNumber : phone),
  };
}

export function walletCounterparty(
  person: { firstName: string; lastName: string },
  accountNumber?: string,
): Counterparty {
  return { name: fullName(person), bankCode: WALLET_BANK.code, bankName: WALLET_BANK.name, accountNumber };
}

export function noSuchCustomer(): Refusal {
  return new Refusal('not_found', 'No Naira Wallet customer has that number.', { field: 'accountNumber' });
}
