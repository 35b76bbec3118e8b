/**
 * Accounts that all customers post to. None has a balance row, which every payment would have to lock;
 * a balance is the sum of its entries.
 */
export const SHARED_ACCOUNTS = {
  provider_float: 'Money held at the payment providers',
  provider_fees: 'Fees paid to the payment providers',
  provider_commissions: 'Commission earned on bills',
  pending: 'Debited, and awaiting the provider',
  internal_clearing: 'Passing between two customers',
  suspense: 'Received for an unknown or closed account',
  fee: 'Fees earned',
  stamp_duty: 'Stamp duty owed to the tax authority',
  withholding_tax: 'Withholding tax owed to the tax authority',
  savings_interest: 'Interest paid on savings',
  loans: 'Loan principal outstanding',
  loan_interest: 'Interest earned on loans',
  referral_rewards: 'Referral commissions paid',
  cac_fees: 'CAC filing fees received',
  pos_acquirer: 'Due from the POS acquirer',
  waived: 'Kobo given up by customers who closed their accounts',
  adjustments: 'Corrections approved by staff',
} as const;

export type SharedAccount = keyof typeof SHARED_ACCOUNTS;

/** Money that one customer has set apart from their wallet, such as a savings plan. */
export type Pocket = `pocket:${string}`;

/** `wallet` is the main balance of the customer whom the entry belongs to. */
export type Account = 'wallet' | Pocket | SharedAccount;

const POCKET_PREFIX = 'pocket:';

export function pocket(id: string): Pocket {
  return `${POCKET_PREFIX}${id}`;
}

export function pocketIdOf(account: Account): string | undefined {
  return account.startsWith(POCKET_PREFIX) ? account.slice(POCKET_PREFIX.length) : undefined;
}
