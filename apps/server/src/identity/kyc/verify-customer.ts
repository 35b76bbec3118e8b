import { Refusal } from '@naira/contract';
import { sql } from 'kysely';
import type { Books } from '../../ledger/books.ts';
import { attachVirtualAccount, readWallet } from '../../ledger/wallets.ts';
import type { Context } from '../../platform/context.ts';
import { lockName } from '../../platform/database/named-lock.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';
import type { Keys } from '../../platform/keys.ts';
import type { AccountHolder, VirtualAccount } from '../../providers/payments-provider.ts';
import { updateCustomer } from '../customers.ts';
import type { UserRow } from '../schema.ts';
import type { KycCheckRow } from './schema.ts';

const IDENTITY_TAKEN =
  'That number already verifies another Naira Wallet account. Sign in to it, or ask for an identity review.';

/** All that is kept of a BVN or NIN. */
export type Identity = Pick<KycCheckRow, 'identityHash' | 'idLast4'>;

export function identityOf(keys: Keys, idNumber: string): Identity {
  return { identityHash: keys.digest(identityText(idNumber)), idLast4: idNumber.slice(-4) };
}

/** The number's hash under every key that a row may have been written with. */
export function identityHashes(keys: Keys, idNumber: string): string[] {
  return keys.allDigests(identityText(idNumber));
}

export async function isIdentityTaken(db: Db, hashes: string[]): Promise<boolean> {
  const holder = await db
    .selectFrom('users')
    .select('id')
    .where('identityHash', '=', anyOf(hashes))
    .where('kycStatus', '=', sql.lit('verified'))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return holder !== undefined;
}

/** Asks the bank for an account number, unless the customer has one. */
export async function requestAccount(
  context: Context,
  { id: userId, firstName, lastName, email, phone }: UserRow,
  id: Pick<AccountHolder, 'idType' | 'idNumber'>,
): Promise<VirtualAccount | undefined> {
  const { accountNumber } = await readWallet(context.db, userId, context.clock.now());
  if (accountNumber) return undefined;
  return context.providers.payments.createVirtualAccount({
    userId,
    firstName,
    lastName,
    email,
    phone,
    ...id,
  });
}

/** Of two customers who race with one identity, the second waits here for the first, and is refused. */
export async function verifyCustomer(
  books: Books,
  user: UserRow,
  { identityHash, idLast4 }: Identity,
  account: VirtualAccount | undefined,
): Promise<void> {
  await lockName(books.db, `verify ${identityHash}`);
  if (await isIdentityTaken(books.db, [identityHash])) throw new IdentityTaken();

  if (account) await attachVirtualAccount(books.db, user.id, account);
  await updateCustomer(books, user.id, {
    kycStatus: 'verified',
    kycNote: null,
    kycSubmittedAt: user.kycSubmittedAt ?? books.now,
    bvnLast4: idLast4,
    identityHash,
  });
  for (const feature of books.context.features) await feature.onVerified?.(books, user.id);
  books.changed(user.id, ['wallet']);
}

export class IdentityTaken extends Refusal {
  constructor() {
    super('conflict', IDENTITY_TAKEN, { field: 'idNumber' });
  }
}

function identityText(idNumber: string): string {
  return `identity:${idNumber}`;
}
