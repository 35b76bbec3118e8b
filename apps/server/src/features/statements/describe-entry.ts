import type { TransactionType } from '@naira/contract';
import { CHARGE_KINDS, CHARGE_LABELS } from '@naira/rules';
import type { Entry, TransactionRow } from '../../ledger/schema.ts';

export type DescribedEntry = Pick<Entry, 'kind' | 'source' | 'destination'> &
  Pick<TransactionRow, 'type' | 'status' | 'counterparty'>;

/** Each is followed by the other party's name. */
const LEADS: Record<TransactionType, string> = {
  credit: 'Credit from',
  transfer: 'Transfer to',
  bill: 'Payment to',
  vault_in: 'Saved to',
  vault_out: 'From savings:',
  loan_disbursal: 'Paid out:',
  loan_repay: 'Repayment:',
  commission: 'Commission:',
  pos_settlement: 'POS settlement:',
  cac_fee: 'Fee for',
  refund: 'Refund from',
  adjustment: 'Adjustment by',
};

export function describeEntry(entry: DescribedEntry): string {
  const { kind, counterparty } = entry;
  const payment = `${LEADS[entry.type]} ${counterparty.name}`;
  const charge = CHARGE_KINDS.find((name) => name === entry.source || name === entry.destination);
  if (kind === 'refund')
    return oneLine(`${charge ? `${CHARGE_LABELS[charge]} refund` : 'Refund'} · ${payment}`);
  if (kind !== 'amount')
    return oneLine(`${kind === 'interest' ? 'Interest' : CHARGE_LABELS[kind]} · ${payment}`);

  const account = [counterparty.bankName, counterparty.accountNumber].filter(Boolean).join(' ');
  return oneLine([payment, account, entry.status === 'pending' && 'Pending'].filter(Boolean).join(' · '));
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
