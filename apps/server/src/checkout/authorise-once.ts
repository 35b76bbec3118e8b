import { Refusal } from '@naira/contract';
import { withPin } from '../identity/pin.ts';
import type { UserRow } from '../identity/schema.ts';
import type { Books } from '../ledger/books.ts';
import type { Context } from '../platform/context.ts';
import type { Db } from '../platform/database/tables.ts';
import type { SignedInCustomer } from '../platform/http/route.ts';

interface Agreement<Row, Prepared> {
  /** Completes "already used for a different …". */
  what: string;
  fingerprint: string;
  /** The customer's row under the request's reference, if there is one. */
  find(db: Db): Promise<Row | undefined>;
  /** Runs before any lock is taken, so it may call a provider. */
  prepare(): Promise<Prepared>;
  record(books: Books, user: UserRow, prepared: Prepared): Promise<Row>;
}

/**
 * For what takes a reference and the PIN but moves no money yet, such as a loan application. As with a payment,
 * the same reference and details answer the first row, and cost no PIN attempt.
 */
export async function authoriseOnce<Row extends { fingerprint: string }, Prepared>(
  context: Context,
  customer: SignedInCustomer & { pin: string },
  agreement: Agreement<Row, Prepared>,
): Promise<Row> {
  async function findEarlier(db: Db): Promise<Row | undefined> {
    const row = await agreement.find(db);
    if (!row || row.fingerprint === agreement.fingerprint) return row;
    throw new Refusal(
      'reference_conflict',
      `This reference was already used for a different ${agreement.what}.`,
    );
  }

  const earlier = await findEarlier(context.db);
  if (earlier) return earlier;
  const prepared = await agreement.prepare();
  // A double tap gets past the first look together with its twin.
  return withPin(
    context,
    customer,
    async (books, user) => (await findEarlier(books.db)) ?? agreement.record(books, user, prepared),
  );
}
