import type { IdType, KycReview } from '@naira/contract';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    kycChecks: KycCheckRow;
  }
}

/** One attempt to verify a customer. */
export interface KycCheckRow {
  id: string;
  userId: string;
  step: KycReview['step'];
  idType: IdType | null;
  idLast4: string;
  identityHash: string;
  /** Only while the check is open, since the bank needs the whole number to open the account. */
  sealedIdNumber: string | null;
  sealedBirthDate: string | null;
  selfieId: string | null;
  note: string | null;
  decidedBy: string | null;
  nextAttemptAt: Date | null;
  createdAt: Date;
}

export const kycSchema = `
create table kyc_checks (
  id uuid primary key,
  user_id uuid not null references users,
  step text not null,
  id_type text,
  id_last4 text not null,
  identity_hash text not null,
  sealed_id_number text,
  sealed_birth_date text,
  selfie_id uuid,
  note text,
  decided_by uuid,
  next_attempt_at timestamptz,
  created_at timestamptz not null,
  constraint closed_check_holds_no_number check (step not in ('verified', 'rejected') or sealed_id_number is null)
);
create index on users (identity_hash) where identity_hash is not null;
create index on kyc_checks (user_id, id);
create unique index one_open_check on kyc_checks (user_id) where step not in ('verified', 'rejected');
create index on kyc_checks (id) where step = 'in_review';
create index on kyc_checks (next_attempt_at) where next_attempt_at is not null;
`;
