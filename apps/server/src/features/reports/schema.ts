declare module '../../platform/database/tables.ts' {
  interface Tables {
    rollUp: RollUpRow;
    /** Old transactions that changed, which a range of recent ids would miss. Deleted once rolled up. */
    lateChanges: { transactionId: string; userId: string; changedAt: Date };
  }
}

/** One row: how far the day totals reach, and the next stretch, which waits for transactions still under way. */
interface RollUpRow {
  /** Null until the first roll-up. */
  rolledTo: Date | null;
  nextTo: Date | null;
  /** Every database transaction that could still write before `nextTo` has a lower id than this. */
  horizon: string | null;
  /** These two are the database's own time, which the sandbox clock does not move. */
  plannedAt: Date | null;
  recountedAt: Date | null;
}

export const reportsSchema = `
create table roll_up (
  is_only_row boolean primary key default true check (is_only_row),
  rolled_to timestamptz,
  next_to timestamptz,
  horizon xid8,
  planned_at timestamptz,
  recounted_at timestamptz
);
insert into roll_up default values;

create table late_changes (
  transaction_id uuid not null,
  user_id uuid not null,
  changed_at timestamptz not null
);

create table account_days (
  day date,
  account text,
  change_kobo bigint not null,
  primary key (day, account)
);

create table transaction_days (
  day date,
  type text,
  started bigint not null,
  successful bigint not null,
  unpaid bigint not null,
  successful_kobo bigint not null,
  primary key (day, type)
);
`;
