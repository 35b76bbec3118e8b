import { sql } from 'kysely';
import { lockName } from '../../platform/database/named-lock.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';

/** Puts every hash of one BVN or NIN under the current key, so that a change of key cannot verify it twice. */
export async function rehashIdentity(db: Db, identityHash: string, allHashes: string[]): Promise<void> {
  const earlier = allHashes.filter((hash) => hash !== identityHash);
  if (earlier.length === 0) return;

  // The same lock on every node, whichever key is current there.
  await lockName(db, `rehash ${allHashes.toSorted()[0]}`);
  // Checks first: this waits for one that is being verified, whose customer the next statement then sees.
  await db
    .updateTable('kycChecks')
    .set({ identityHash })
    .where('step', 'not in', [sql.lit('verified' as const), sql.lit('rejected' as const)])
    .where('identityHash', '=', anyOf(earlier))
    .execute();
  await db.updateTable('users').set({ identityHash }).where('identityHash', '=', anyOf(earlier)).execute();
}
