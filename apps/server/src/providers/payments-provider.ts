import type { Bank, Biller, Kobo } from '@naira/rules';

export interface TransferOrder {
  kind: 'transfer';
  providerReference: string;
  submittedAt: Date;
  amountKobo: Kobo;
  bankCode: string;
  accountNumber: string;
  narration: string;
}

export interface BillOrder {
  kind: 'bill';
  providerReference: string;
  submittedAt: Date;
  amountKobo: Kobo;
  billerCode: string;
  productCode: string | null;
  customerId: string | null;
  quantity: number;
  /** The buyer's own number, which billers ask for. */
  phone: string;
  /** What a success must bring back. */
  deliverable: Deliverable | null;
}

export type Order = TransferOrder | BillOrder;
export type Deliverable = 'token' | 'pins';

/** What a purchase bought. It is worth money, so it is encrypted at rest and never logged. */
export interface Delivery {
  token?: string;
  units?: string;
  extraTokens?: { label: string; token: string }[];
  pins?: { pin: string; serial: string }[];
}

/** An adapter that is unsure answers `pending`, or throws, which is taken the same way. */
export type Outcome =
  | {
      status: 'successful';
      delivery?: Delivery;
      /** How many of the units ordered the provider confirms that it will not deliver. */
      undeliveredUnits?: number;
    }
  | { status: 'failed'; message: string }
  | { status: 'pending' }
  /** From a re-query only: the provider confirms that it has no record, so it is safe to send again. */
  | { status: 'not_found' };

export interface AccountHolder {
  userId: string;
  firstName: string;
  lastName: string;
  email: string;
  phone: string;
  idType: 'bvn' | 'nin';
  idNumber: string;
}

export interface VirtualAccount {
  accountNumber: string;
  bankName: string;
  accountName: string;
}

export interface BillCustomer {
  name: string;
  /** Some meters have a minimum of their own. */
  minKobo?: Kobo;
}

/** A look-up answers undefined for "no such account", and throws when it cannot tell. */
export interface PaymentsProvider {
  wholeNairaOnly: boolean;
  /** Made before the debit commits and never changed, so that the provider can spot a repeat. */
  newReference(kind: Order['kind'], transactionId: string, now: Date): string;
  createVirtualAccount(holder: AccountHolder): Promise<VirtualAccount>;
  listBanks(): Promise<readonly Bank[]>;
  resolveAccount(bankCode: string, accountNumber: string): Promise<string | undefined>;
  transfer(order: TransferOrder): Promise<Outcome>;
  /** Only the billers that it serves, at its prices. Asked on every bill payment, so an adapter caches it. */
  listBillers(): Promise<readonly Biller[]>;
  validateCustomer(query: {
    billerCode: string;
    productCode: string | null;
    customerId: string;
  }): Promise<BillCustomer | undefined>;
  payBill(order: BillOrder): Promise<Outcome>;
  requery(order: Order): Promise<Outcome>;
}
