import type { Books } from '../ledger/books.ts';
import type { Context } from '../platform/context.ts';

declare module '../platform/context.ts' {
  /** What a feature tells the parts that speak for the whole customer, none of which knows it by name. */
  interface Feature {
    /** A count for Home to show, such as unread messages. One indexed query: it runs on every refresh. */
    badge?: { name: string; count(context: Context, userId: string): Promise<number> };
    /** Runs as a BVN or NIN is submitted: the only time that its hash under every key is known. */
    onIdentityGiven?: (books: Books, currentHash: string, allHashes: string[]) => Promise<void>;
    /** Runs in the transaction that verifies a customer's identity. */
    onVerified?: (books: Books, userId: string) => Promise<void>;
    /** Runs in the transaction of a password reset or an approved identity review, to undo what a thief may have set up. */
    onRecovered?: (books: Books, userId: string) => Promise<void>;
    /** Money held or owed, which stops a deletion. The wallet is locked. */
    deletionBlockers?: (books: Books, userId: string) => Promise<DeletionBlocker[]>;
    /** Removes or anonymises all that the feature holds on the person, except financial and identity records. */
    erase?: (books: Books, userId: string) => Promise<void>;
    /** The feature's part of the customer's copy of their data, as JSON by section name. */
    exportData?: (context: Context, userId: string) => Promise<Record<string, unknown>>;
  }
}

/** What `erase` leaves in a field that cannot be empty. */
export const ERASED = 'Erased';

export interface DeletionBlocker {
  code: string;
  message: string;
}
