import type { StaffRole } from '@naira/contract';
import type { Channel } from '../providers/notifier.ts';

declare module '../platform/database/tables.ts' {
  interface Tables {
    cases: CaseRow;
    approvals: ApprovalRow;
    staffLog: StaffLogRow;
    outbox: OutboxRow;
  }
}

export type CaseKind =
  | 'stuck_payment'
  | 'late_success'
  | 'disputed_success'
  | 'mismatched_event'
  | 'reconciliation'
  | 'low_float'
  | 'suspense'
  | 'returned_after_deletion'
  | 'recovery';

export interface CaseRow {
  id: string;
  kind: CaseKind;
  /** What the case is about. There is at most one case of a kind for a subject, ever. */
  subject: string;
  userId: string | null;
  transactionId: string | null;
  summary: string;
  createdAt: Date;
  resolvedAt: Date | null;
  /** Null on a resolved case means that it resolved itself. */
  resolvedBy: string | null;
  resolution: string | null;
}

export interface ApprovalRow {
  id: string;
  kind: string;
  /** What it would change. Only one approval of a kind can wait on a subject. */
  subject: string;
  userId: string | null;
  payload: unknown;
  summary: string;
  reason: string;
  approverRole: StaffRole;
  status: 'waiting' | 'approved' | 'declined';
  requestedBy: string;
  decidedBy: string | null;
  decisionNote: string | null;
  createdAt: Date;
  decidedAt: Date | null;
}

interface StaffLogRow {
  id: string;
  staffId: string;
  action: string;
  userId: string | null;
  subject: string | null;
  reason: string | null;
  createdAt: Date;
}

/** One notice: its row is the customer's in-app notification and the queue for its SMS, email and push. */
export interface OutboxRow {
  id: string;
  userId: string | null;
  /** Each is set when it goes to an address other than the customer's own. */
  phone: string | null;
  email: string | null;
  title: string;
  text: string;
  /** The text is encrypted, and is shown neither to staff nor in the app. */
  isSecret: boolean;
  link: string | null;
  mentionedId: string | null;
  receiptCode: string | null;
  channels: Channel[];
  unsent: Channel[];
  attempts: number;
  nextAttemptAt: Date | null;
  failure: string | null;
  createdAt: Date;
}

export const operationsSchema = `
create table cases (
  id uuid primary key,
  kind text not null,
  subject text not null,
  user_id uuid,
  transaction_id uuid,
  summary text not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  resolved_by uuid,
  resolution text,
  unique (subject, kind)
);
create index on cases (id) where resolved_at is null;
create index on cases (user_id, id);

create table approvals (
  id uuid primary key,
  kind text not null,
  subject text not null,
  user_id uuid,
  payload jsonb not null,
  summary text not null,
  reason text not null,
  approver_role text not null,
  status text not null,
  requested_by uuid not null,
  decided_by uuid,
  decision_note text,
  created_at timestamptz not null,
  decided_at timestamptz,
  constraint approved_by_a_second_person check (status <> 'approved' or decided_by <> requested_by)
);
create unique index on approvals (kind, subject) where status = 'waiting';

create table staff_log (
  id uuid primary key,
  staff_id uuid not null,
  action text not null,
  user_id uuid,
  subject text,
  reason text,
  created_at timestamptz not null
);
create index on staff_log (user_id, id);
create index on staff_log (staff_id, id);
create trigger append_only before update or delete or truncate on staff_log execute function refuse_change();

create table outbox (
  id uuid primary key,
  user_id uuid,
  phone text,
  email text,
  title text not null,
  text text not null,
  is_secret boolean not null,
  link text,
  mentioned_id uuid,
  receipt_code text,
  channels text[] not null,
  unsent text[] not null,
  attempts integer not null,
  next_attempt_at timestamptz,
  failure text,
  created_at timestamptz not null
);
create index on outbox (user_id, id);
create index on outbox (mentioned_id) where mentioned_id is not null;
create index on outbox (phone, id) where phone is not null;
create index on outbox (email, id) where email is not null;
create index on outbox (next_attempt_at) where next_attempt_at is not null;
create index on outbox (id) where failure is not null;
`;
