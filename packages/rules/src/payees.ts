export const LONGEST_NICKNAME = 30;
export const MOST_SAVED_PAYEES = 100;

/** A bank account, or a biller's customer. */
export interface PayeeAddress {
  kind: 'bank' | 'biller';
  /** The bank's or biller's. */
  code: string;
  /** An account, phone, meter, smartcard or betting ID. Empty where a biller asks for none. */
  number: string;
}

interface Paid {
  type: string;
  counterparty: { bankCode?: string; accountNumber?: string };
  billerCode: string | null;
  customerId: string | null;
}

/** Where a transfer or bill went. Undefined for any other transaction. */
export function addressOf({ type, counterparty, billerCode, customerId }: Paid): PayeeAddress | undefined {
  if (type === 'bill' && billerCode) return { kind: 'biller', code: billerCode, number: customerId ?? '' };
  const { bankCode, accountNumber } = counterparty;
  if (type !== 'transfer' || !bankCode || !accountNumber) return undefined;
  return { kind: 'bank', code: bankCode, number: accountNumber };
}

export function addressKey({ kind, code, number }: PayeeAddress): string {
  return `${kind} ${code} ${number}`;
}
