import type { DeclinedBy, GuarantorRequest, LoanStatus } from '@naira/contract';
import type { Day, Kobo, LoanTerms } from '@naira/rules';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    loans: LoanRow;
    guarantorRequests: GuarantorRequestRow;
  }
}

/** The borrower's wallet lock guards a loan and its guarantor requests. */
export interface LoanRow extends LoanTerms {
  id: string;
  userId: string;
  reference: string;
  fingerprint: string;
  reason: string;
  /** Never `approved`: that is a loan under review with an approval waiting, so a refused approval undoes it. */
  status: Exclude<LoanStatus, 'approved'>;
  declinedBy: DeclinedBy | null;
  declineNote: string | null;
  disbursedOn: Day | null;
  repaidKobo: Kobo;
  /** Of the oldest unpaid instalment. It shows arrears from midnight on, before any job has run. */
  nextDueOn: Day | null;
  /** As of `checkedAt`, for adding up. */
  arrearsKobo: Kobo;
  instalmentsMissed: number;
  /** Reminders and notices up to this moment have been sent. */
  checkedAt: Date;
  nextCheckAt: Date | null;
  createdAt: Date;
}

export interface GuarantorRequestRow {
  id: string;
  loanId: string;
  borrowerId: string;
  guarantorId: string;
  guarantorPhone: string;
  status: GuarantorRequest['status'];
  expiresAt: Date;
  respondedAt: Date | null;
}

export const APPLYING = ['awaiting_guarantors', 'under_review'] as const;
const RUNNING = ['disbursed', 'overdue'] as const;
export const OPEN = [...APPLYING, ...RUNNING] as const;

export const loansSchema = `
create table loans (
  id uuid primary key,
  user_id uuid not null references users,
  reference uuid not null,
  fingerprint text not null,
  amount_kobo bigint not null check (amount_kobo > 0),
  tenor_months integer not null check (tenor_months > 0),
  monthly_interest_bps integer not null check (monthly_interest_bps >= 0),
  reason text not null,
  status text not null,
  declined_by text,
  decline_note text,
  disbursed_on date,
  repaid_kobo bigint not null,
  next_due_on date,
  arrears_kobo bigint not null,
  instalments_missed integer not null,
  checked_at timestamptz not null,
  next_check_at timestamptz,
  created_at timestamptz not null,
  unique (user_id, reference),
  constraint never_overpaid check (
    repaid_kobo between 0 and amount_kobo + amount_kobo * monthly_interest_bps * tenor_months / 10000
  )
);
create index on loans (user_id, id);
create index on loans (status, id);
create index on loans (user_id, next_due_on) where next_due_on is not null;
create index on loans (next_check_at) where next_check_at is not null;

create table guarantor_requests (
  id uuid primary key,
  loan_id uuid not null references loans,
  borrower_id uuid not null references users,
  guarantor_id uuid not null references users check (guarantor_id <> borrower_id),
  guarantor_phone text not null,
  status text not null,
  expires_at timestamptz not null,
  responded_at timestamptz,
  unique (loan_id, guarantor_id)
);
create index on guarantor_requests (guarantor_id, id);
create index on guarantor_requests (guarantor_id, expires_at) where status = 'pending';
`;
