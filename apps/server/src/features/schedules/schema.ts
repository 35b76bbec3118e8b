import type { Schedule } from '@naira/contract';
import type { Day } from '@naira/rules';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    schedules: ScheduleRow;
    scheduleRuns: RunRow;
  }
}

/** Change it only with the owner's wallet locked, which is also what its payments wait for. */
export interface ScheduleRow extends Schedule {
  userId: string;
  fingerprint: string;
  holderName: string | null;
  /** Set when the payee is a customer too. */
  payeeId: string | null;
  /** Rises with every change, so that a run can tell that what it read is out of date. */
  revision: number;
  dueAt: Date | null;
}

export interface RunRow {
  scheduleId: string;
  userId: string;
  dueOn: Day;
  transactionId: string | null;
  note: string | null;
}

export const schedulesSchema = `
create table schedules (
  id uuid primary key,
  user_id uuid not null references users,
  reference uuid not null,
  fingerprint text not null,
  "order" jsonb not null,
  payee_id uuid,
  name text not null,
  holder_name text,
  detail text not null,
  amount_kobo bigint not null check (amount_kobo > 0),
  fee_kobo bigint not null check (fee_kobo >= 0),
  frequency text not null,
  start_on date not null,
  end_on date,
  status text not null check (status in ('active', 'paused', 'held', 'finished', 'cancelled')),
  note text,
  next_on date check (next_on > last_due_on),
  last_due_on date,
  revision integer not null,
  due_at timestamptz,
  unique (user_id, reference),
  constraint only_active_is_due check ((status = 'active') = (due_at is not null))
);
create index on schedules (user_id, status, id);
create index on schedules (due_at) where due_at is not null;
create index on schedules (payee_id) where payee_id is not null;

create table schedule_runs (
  schedule_id uuid not null references schedules on delete cascade,
  user_id uuid not null,
  due_on date not null,
  transaction_id uuid,
  note text,
  primary key (schedule_id, due_on)
);
`;
