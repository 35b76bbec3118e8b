import type { PosImport, PosSale, PosSettlement, PosTerminal, PosTotals } from '@naira/contract';
import type { Day, Kobo } from '@naira/rules';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    posTerminals: TerminalRow;
    posSales: SaleRow;
    posSettlements: SettlementRow;
    posImports: ImportRow;
  }
}

/** One customer's link to a terminal. A terminal's links never share a day, so each day's takings have one owner. */
export interface TerminalRow extends Pick<
  PosTerminal,
  'id' | 'userId' | 'serial' | 'terminalId' | 'label' | 'status' | 'note'
> {
  /** The trading days that the link owns. Both are null until staff confirm it. */
  firstDay: Day | null;
  lastDay: Day | null;
  linkedAt: Date | null;
  unlinkedAt: Date | null;
  createdAt: Date;
}

/** A reversal is a row of its own beside the approved one, so the order in which they arrive cannot matter. */
interface SaleRow extends Omit<PosSale, 'soldAt'> {
  terminalId: string;
  date: Day;
  soldAt: Date;
  importId: string | null;
}

/** It has a customer only once it is paid, since today's takings can still change hands. */
export interface SettlementRow extends Omit<PosSettlement, 'paysAt'> {
  importId: string;
  userId: string | null;
  settledAt: Date | null;
}

export interface ImportRow extends Pick<
  PosImport,
  'id' | 'kind' | 'fileName' | 'status' | 'depositReference' | 'voidReason'
> {
  totals: PosTotals;
  depositKobo: Kobo | null;
  uploadedBy: string;
  /** While it is being stored, when to give up on it. Once accepted, when its next rows are paid. */
  nextDueAt: Date | null;
  createdAt: Date;
}

export const posSchema = `
create table pos_terminals (
  id uuid primary key,
  user_id uuid not null references wallets,
  serial text not null,
  terminal_id text collate "C" not null,
  label text not null,
  status text not null,
  note text,
  first_day date,
  last_day date,
  linked_at timestamptz,
  unlinked_at timestamptz,
  created_at timestamptz not null
);
create index on pos_terminals (user_id, id);
create index on pos_terminals (status, id);
create index on pos_terminals (terminal_id);
create index on pos_terminals (serial);
create unique index on pos_terminals (terminal_id) where status = 'active';
create unique index on pos_terminals (serial) where status = 'active';

create table pos_imports (
  id uuid primary key,
  kind text not null,
  file_name text not null,
  status text not null,
  totals jsonb not null,
  deposit_reference text,
  deposit_kobo bigint,
  uploaded_by uuid not null,
  void_reason text,
  next_due_at timestamptz,
  created_at timestamptz not null
);
create unique index on pos_imports (kind) where status = 'storing';
create index on pos_imports (next_due_at) where next_due_at is not null;
create index on pos_imports (deposit_reference) where deposit_reference is not null;

create table pos_sales (
  id uuid not null,
  terminal_id text collate "C" not null,
  date date not null,
  rrn text collate "C" not null,
  status text not null,
  sold_at timestamptz not null,
  amount_kobo bigint not null check (amount_kobo >= 0),
  charge_kobo bigint check (charge_kobo >= 0),
  card_last4 text,
  import_id uuid,
  primary key (terminal_id, date, rrn, status)
);
create index on pos_sales (terminal_id, id);
create index on pos_sales (import_id) where import_id is not null;

create table pos_settlements (
  id uuid primary key,
  import_id uuid not null,
  terminal_id text collate "C" not null,
  date date not null,
  gross_kobo bigint not null,
  charges_kobo bigint not null check (charges_kobo >= 0),
  net_kobo bigint not null check (net_kobo >= 0 and net_kobo = gross_kobo - charges_kobo),
  status text not null,
  user_id uuid,
  transaction_id uuid,
  settled_at timestamptz,
  unique (terminal_id, date)
);
create index on pos_settlements (import_id, status, date);
`;
