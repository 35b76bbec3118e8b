import type { Float } from '@naira/contract';
import type { Day } from '@naira/rules';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    reconciliations: ReconciliationRow;
    /** One row: the latest look at the providers' balances. */
    floatCheck: { id: boolean; dueAt: Date; result: Float | null };
  }
}

/** What one comparison found. Fees and commissions are in millionths of a naira, as providers charge parts of a kobo. */
export interface Tally {
  matched: number;
  pending: number;
  differences: number;
  feesMicroNaira: number;
  commissionsMicroNaira: number;
}

/** One day at one provider, as its latest run found it. Its id sorts by the day, and is its entries' transaction id. */
export type ReconciliationRow = { [Figure in keyof Tally]: Generated<Tally[Figure]> } & {
  id: string;
  day: Day;
  provider: string;
  dueAt: Date | null;
  /** When staff asked for a run that has not yet ended. */
  askedAt: Date | null;
  ranAt: Date | null;
  failure: string | null;
};

export const reconciliationSchema = `
create table reconciliations (
  id uuid primary key,
  day date not null,
  provider text not null,
  due_at timestamptz,
  asked_at timestamptz,
  ran_at timestamptz,
  failure text,
  matched integer not null default 0,
  pending integer not null default 0,
  differences integer not null default 0,
  fees_micro_naira bigint not null default 0,
  commissions_micro_naira bigint not null default 0,
  unique (day, provider)
);
create index on reconciliations (due_at) where due_at is not null;

create table float_check (
  id boolean primary key default true check (id),
  due_at timestamptz not null default 'epoch',
  result jsonb
);
insert into float_check default values;
`;
