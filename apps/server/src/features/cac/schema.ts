import type { CacDetails, CacStep } from '@naira/contract';
import type { CacKind, CacStatus, CacTerms } from '@naira/rules';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    cacFilings: FilingRow;
  }
}

/** Changed only under its owner's wallet lock. */
export interface FilingRow extends CacDetails, CacTerms {
  id: string;
  userId: string;
  kind: CacKind;
  status: CacStatus;
  registeredName: string | null;
  registrationNumber: string | null;
  certificateId: string | null;
  timeline: CacStep[];
  feeTransactionId: string;
  refundTransactionId: string | null;
  createdAt: Date;
}

export const cacSchema = `
create table cac_filings (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null check (kind in ('business_name', 'limited')),
  proposed_names jsonb not null,
  nature_of_business text not null,
  address text not null,
  persons jsonb not null,
  fee_kobo bigint not null check (fee_kobo > 0),
  refund_kobo bigint not null check (refund_kobo between 0 and fee_kobo),
  status text not null check (status in ('submitted', 'in_review', 'query', 'approved', 'rejected')),
  registered_name text,
  registration_number text check ((registration_number is not null) = (status = 'approved')),
  certificate_id uuid,
  timeline jsonb not null,
  fee_transaction_id uuid not null,
  refund_transaction_id uuid,
  created_at timestamptz not null
);
create index on cac_filings (user_id, id);
create index on cac_filings (status, id);
`;
