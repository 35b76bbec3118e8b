import type { DeletionStatus } from '@naira/contract';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    deletions: DeletionRow;
  }
}

/** Changed only with the customer's wallet locked. */
export interface DeletionRow {
  id: string;
  userId: string;
  status: DeletionStatus;
  /** The closing payout that made the request. */
  payoutId: string | null;
  requestedAt: Date;
  decidedAt: Date | null;
  /** Who the customer was, encrypted, from completion until `sealedUntil`. */
  sealedRecord: string | null;
  sealedUntil: Date | null;
}

export const deletionSchema = `
create table deletions (
  id uuid primary key,
  user_id uuid not null references users,
  status text not null check (status in ('waiting', 'completed', 'withdrawn')),
  payout_id uuid,
  requested_at timestamptz not null,
  decided_at timestamptz,
  sealed_record text,
  sealed_until timestamptz
);
create unique index on deletions (user_id) where status <> 'withdrawn';
create index on deletions (status, id);
create index on deletions (sealed_until) where sealed_until is not null;
`;
