import { formatNaira } from '@naira/rules';
import { sql } from 'kysely';
import type { SharedAccount } from '../../ledger/accounts.ts';
import { type AuditCheck, signedEntries } from '../../ledger/audit.ts';
import type { Books } from '../../ledger/books.ts';
import { openCase } from '../../operations/cases.ts';
import { newId } from '../../platform/ids.ts';
import type { SuspenseDepositRow } from './schema.ts';

/** Money from another bank, confirmed by the provider. */
export type Deposit = Omit<SuspenseDepositRow, 'id' | 'createdAt' | 'releasedAt'>;

export async function holdInSuspense(
  books: Books,
  deposit: Deposit,
  from: SharedAccount = 'provider_float',
): Promise<void> {
  const id = newId(books.now);
  // A second copy fails on the unique reference, and is seen as a repeat when it is tried again alone.
  books.atCommit.insert('suspenseDeposits', { ...deposit, id, createdAt: books.now });
  books.post({ id, userId: null }, { from, to: 'suspense', amountKobo: deposit.amountKobo });
  const summary = `${formatNaira(deposit.amountKobo)} arrived for ${deposit.accountNumber}, which is not an open account.`;
  await openCase(books, { kind: 'suspense', subject: id, summary });
}

export const suspenseCheck: AuditCheck = sql`
  select format('Suspense holds %s kobo but its unreleased deposits sum to %s', held, listed) problem
  from (select coalesce(sum(change_kobo), 0) held from ${signedEntries} e where account = 'suspense') ledger,
    (select coalesce(sum(amount_kobo), 0) listed from suspense_deposits where released_at is null) deposits
  where held <> listed`;
