import type { Day, Kobo } from '@naira/rules';
import type { Order } from './payments-provider.ts';

interface DepositEntry {
  kind: 'deposit';
  providerReference: string;
  amountKobo: Kobo;
}

/** Something in our books that should be in a provider's too. */
export type Movement = Order | DepositEntry;

/** The provider's own record of one movement. */
export interface ProviderRecord {
  providerReference: string;
  status: 'successful' | 'failed' | 'pending';
  /** Absent where the provider states only what it charged us. */
  amountKobo: Kobo | undefined;
  /** What entered or left our balance there, after fees and commission. Absent if it does not say. */
  settledMicroNaira: bigint | undefined;
}

/** Our prefunded account at one provider, as reconciliation reads it. Each call throws when it cannot tell. */
export interface ProviderAccount {
  name: string;
  carries(movement: Movement): boolean;
  balance(): Promise<Kobo>;
  /** Absent where the provider has no list, and can only be asked about one movement at a time. */
  listRecords?(day: Day): AsyncIterable<ProviderRecord>;
  findRecord(movement: Movement): Promise<ProviderRecord | undefined>;
}

interface ConfirmedDeposit {
  providerReference: string;
  /** Undefined if it is not a plain amount of naira. */
  amountKobo: Kobo | undefined;
  /** Whose account was paid, if the provider's name for that account is one that we gave it. */
  userId: string | undefined;
  accountLabel: string;
  senderName: string | undefined;
  senderBank: string | undefined;
  narration: string | undefined;
}

/** The provider of account numbers, which alone can say that money has arrived. */
export interface DepositSource {
  /** Undefined unless the provider holds a successful bank transfer under this reference. */
  confirm(providerReference: string): Promise<ConfirmedDeposit | undefined>;
  /** The references of successful deposits on these days, and perhaps on the days beside them. */
  list(from: Day, to: Day): AsyncIterable<string[]>;
}
