/** So that staff call a payment what its customer calls it. */
export const TRANSACTION_TYPE_LABELS = {
  credit: 'Credit',
  transfer: 'Transfer',
  bill: 'Bill',
  vault_in: 'Saved to vault',
  vault_out: 'From vault',
  loan_disbursal: 'Loan paid out',
  loan_repay: 'Loan repayment',
  commission: 'Commission',
  pos_settlement: 'POS settlement',
  cac_fee: 'CAC filing fee',
  refund: 'Refund',
  adjustment: 'Adjustment',
};

export const TRANSACTION_STATUS_LABELS = {
  successful: 'Successful',
  pending: 'Pending',
  failed: 'Failed',
  reversed: 'Reversed',
};

export const TIMELINE_STEPS = [
  'debited',
  'credited',
  'sent',
  'checked',
  'resent',
  'escalated',
  'delivered',
  'refunded',
] as const;

/** `carrier` is whoever has the money on its way. Staff read "the wallet" where its owner reads "your wallet". */
export function describeStep(
  step: (typeof TIMELINE_STEPS)[number],
  carrier: string,
  wallet = 'your wallet',
): string {
  return {
    debited: 'Wallet debited',
    credited: 'Wallet credited',
    sent: `Sent to ${carrier}`,
    checked: `Checked with ${carrier}`,
    resent: `Sent to ${carrier} again`,
    escalated: 'Passed to our team',
    delivered: 'Delivered',
    refunded: `Returned to ${wallet}`,
  }[step];
}
