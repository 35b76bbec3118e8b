import type { UserRow } from '../identity/schema.ts';
import type { Account } from '../ledger/accounts.ts';
import type { Books } from '../ledger/books.ts';
import type { NewTransaction } from '../ledger/movements.ts';
import type { TransactionRow } from '../ledger/schema.ts';
import type { Context } from '../platform/context.ts';
import type { LookUp } from './look-ups.ts';

declare module '../platform/context.ts' {
  interface Feature {
    /** Listed so that a schedule can find one by name. */
    payments?: PaymentKind<never>[];
    /** Runs once for a batch, before any of its payments is priced, to take what the payers already owe. */
    collectDebts?: (books: Books, payerIds: readonly string[]) => Promise<void>;
    /** Runs for every payment of every kind, just before the debit. It throws a Refusal to stop it, and writes nothing. */
    guardPayment?: (
      books: Books,
      payer: Payer,
      draft: PaymentDraft,
      payment: Payment,
    ) => Promise<void> | void;
  }
}

/** One way to pay: a transfer, a bill, a top-up. Checkout does all that they have in common. */
export interface PaymentKind<Details> {
  name: string;
  /** The details that make it the same payment when its reference is seen again. */
  fingerprint(details: Details): unknown[];
  /** Given if planning finds out whether a payee exists. */
  lookUp?(details: Details): LookUp;
  /** Runs before any lock is taken, so it may call a provider. It throws a Refusal for bad input. */
  plan(context: Context, userId: string, details: Details): Promise<PaymentPlan> | PaymentPlan;
}

export interface PaymentPlan {
  /** Other customers whose wallets it posts to. */
  payeeIds?: string[];
  /** Runs with the wallets locked and the PIN accepted. It may read and throw a Refusal, but must write nothing. */
  draft(books: Books, payer: Payer): Promise<PaymentDraft> | PaymentDraft;
}

export interface PaymentDraft {
  /** Out through the payments provider, out to one of our accounts at once, or into the wallet from one. */
  flow: 'provider' | { to: Account } | { from: Account };
  transaction: Omit<NewTransaction, 'id' | 'userId' | 'status' | 'reference' | 'fingerprint'>;
  /** The payment's own writes, in the same database transaction. It is too late to refuse. */
  onRecorded?: (transaction: TransactionRow) => Promise<void> | void;
}

/** The PIN on a signed-in device, or a standing order that the customer authorised with it earlier. */
type Authority = { pin: string; sessionId: string } | 'standing order';

export interface Payment {
  userId: string;
  authority: Authority;
  reference: string;
}

export const PAYER_FIELDS = [
  'id',
  'phone',
  'firstName',
  'lastName',
  'kycStatus',
  'pinHash',
  'pinFailCount',
  'pinLockedUntil',
  'frozenByCustomerAt',
  'frozenByStaffAt',
  'deletionRequestedAt',
] as const;

export type Payer = Pick<UserRow, (typeof PAYER_FIELDS)[number]>;
