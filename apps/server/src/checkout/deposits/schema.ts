import type { Kobo } from '@naira/rules';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    suspenseDeposits: SuspenseDepositRow;
  }
}

/** Money that arrived for an unknown or closed account. Its id is its ledger entry's transaction id and its case's subject. */
export interface SuspenseDepositRow {
  id: string;
  providerReference: string;
  amountKobo: Kobo;
  accountNumber: string;
  senderName: string;
  senderBank: string | null;
  narration: string;
  createdAt: Date;
  releasedAt: Date | null;
}

export const depositsSchema = `
create table suspense_deposits (
  id uuid primary key,
  provider_reference text not null unique,
  amount_kobo bigint not null check (amount_kobo > 0),
  account_number text not null,
  sender_name text not null,
  sender_bank text,
  narration text not null,
  created_at timestamptz not null,
  released_at timestamptz
);
`;
