import type { Counterparty, TimelineStep, TransactionStatus, TransactionType } from '@naira/contract';
import type { BettingLimit, Charge, ChargeKind, Day, Kobo } from '@naira/rules';
import type { Generated } from 'kysely';
import type { Deliverable } from '../providers/payments-provider.ts';
import type { Account } from './accounts.ts';

declare module '../platform/database/tables.ts' {
  interface Tables {
    wallets: WalletRow;
    pockets: { id: string; userId: string; balanceKobo: Kobo };
    transactions: TransactionRow;
    entries: Entry & { id: Generated<number> };
  }
}

/** Its row lock guards all of one customer's money: wallet, pockets, loans, PIN counter and limits. */
export interface WalletRow {
  userId: string;
  balanceKobo: Kobo;
  accountNumber: string | null;
  bankName: string | null;
  accountName: string | null;
  /** The pending and successful transfers of the day `sentOn`, kept here so that a limit costs no query. */
  sentKobo: Kobo;
  sentOn: Day | null;
  ownDailyLimitKobo: Kobo | null;
  bettingLimit: BettingLimit | null;
  /** The earliest due date that is unpaid, kept here so that finding no arrears costs no query. */
  debtDueOn: Day | null;
  /** Spares other customers' payments the query for a referral. */
  isReferred: boolean;
}

export interface TransactionRow {
  id: string;
  userId: string;
  type: TransactionType;
  category: string | null;
  direction: 'in' | 'out';
  amountKobo: Kobo;
  charges: Charge[];
  status: TransactionStatus;
  failureReason: string | null;
  /** The client's, with a hash of the details that it was first sent with. */
  reference: string | null;
  fingerprint: string | null;
  providerReference: string | null;
  verificationCode: string;
  counterparty: Counterparty;
  /** Set when the other side is a customer too. */
  counterpartyId: string | null;
  billerCode: string | null;
  productCode: string | null;
  customerId: string | null;
  quantity: number | null;
  deliverable: Deliverable | null;
  sealedDelivery: string | null;
  /** Already given back, by a `refund` transaction, for units that were not delivered. */
  refundedKobo: Kobo | null;
  subjectId: string | null;
  narration: string;
  timeline: TimelineStep[];
  nextCheckAt: Date | null;
  createdAt: Date;
}

/** One amount moved from one account to another, so the books cannot fail to balance. */
export interface Entry {
  /** Null only for money that belongs to no customer. */
  userId: string | null;
  transactionId: string;
  kind: 'amount' | 'interest' | 'refund' | ChargeKind;
  source: Account;
  destination: Account;
  amountKobo: Kobo;
  createdAt: Date;
}

// Transactions and entries have no foreign keys, which cost a look-up and a lock a row. The audit checks their links.
export const ledgerSchema = `
create table wallets (
  user_id uuid primary key,
  balance_kobo bigint not null default 0 check (balance_kobo between 0 and 9007199254740991),
  account_number text unique,
  bank_name text,
  account_name text,
  sent_kobo bigint not null default 0 check (sent_kobo >= 0),
  sent_on date,
  betting_limit jsonb,
  debt_due_on date,
  is_referred boolean not null default false,
  own_daily_limit_kobo bigint check (own_daily_limit_kobo >= 0)
) with (fillfactor = 70);

create table pockets (
  id uuid primary key,
  user_id uuid not null references wallets,
  balance_kobo bigint not null default 0 check (balance_kobo >= 0)
);
create index on pockets (user_id);

create table transactions (
  id uuid primary key,
  user_id uuid not null,
  type text not null,
  category text,
  direction text not null,
  amount_kobo bigint not null check (amount_kobo > 0),
  charges jsonb not null,
  status text not null,
  failure_reason text,
  reference uuid,
  fingerprint text,
  provider_reference text collate "C",
  verification_code text collate "C" not null unique,
  counterparty jsonb not null,
  counterparty_id uuid,
  biller_code text,
  product_code text,
  customer_id text,
  quantity integer,
  deliverable text,
  sealed_delivery text,
  refunded_kobo bigint,
  subject_id uuid,
  narration text not null,
  timeline jsonb not null,
  next_check_at timestamptz,
  created_at timestamptz not null,
  constraint pending_has_next_check check (status <> 'pending' or next_check_at is not null)
);
create index on transactions (user_id, id);
create unique index on transactions (reference, user_id) where reference is not null;
create unique index on transactions (provider_reference) where provider_reference is not null;
create index on transactions (next_check_at) where next_check_at is not null;
create index on transactions (subject_id, id) where subject_id is not null;
create trigger never_deleted before delete or truncate on transactions execute function refuse_change();

create table entries (
  id bigint generated always as identity,
  user_id uuid,
  transaction_id uuid not null,
  kind text not null,
  source text not null,
  destination text not null check (destination <> source),
  amount_kobo bigint not null check (amount_kobo > 0),
  created_at timestamptz not null
);
create unique index on entries (user_id, created_at, id);
create trigger append_only before update or delete or truncate on entries execute function refuse_change();
`;
