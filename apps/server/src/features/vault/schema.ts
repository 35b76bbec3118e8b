import type { VaultPlan } from '@naira/contract';
import type { Accrual, Day, Kobo, PlanKind, PlanPurpose } from '@naira/rules';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    vaultPlans: PlanRow;
  }
}

/** Its money is the ledger pocket with the same id. Change it only with the owner's wallet locked. */
export interface PlanRow extends Accrual {
  id: string;
  userId: string;
  name: string;
  purpose: PlanPurpose;
  kind: PlanKind;
  targetKobo: Kobo;
  startDate: Day;
  endDate: Day;
  status: VaultPlan['status'];
  yearlyInterestBps: number;
  forfeitedKobo: Kobo;
  /** These two are set at maturity. */
  paidInterestKobo: Kobo | null;
  paidOutKobo: Kobo | null;
}

export const vaultSchema = `
create table vault_plans (
  id uuid primary key references pockets,
  user_id uuid not null references users,
  name text not null,
  purpose text not null,
  kind text not null check (kind in ('locked', 'target')),
  target_kobo bigint not null check (target_kobo > 0),
  start_date date not null,
  end_date date not null check (end_date > start_date),
  status text not null check (status in ('active', 'matured', 'closed')),
  yearly_interest_bps integer not null,
  kobo_days bigint not null check (kobo_days >= 0),
  accrued_until date not null,
  forfeited_kobo bigint not null,
  paid_interest_kobo bigint,
  paid_out_kobo bigint
);
create index on vault_plans (user_id, id);
create index on vault_plans (end_date, id) where status = 'active';
`;
