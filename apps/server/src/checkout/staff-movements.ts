import { Refusal } from '@naira/contract';
import { type Kobo, formatNaira } from '@naira/rules';
import { requireStaying } from '../identity/customers.ts';
import { readWallet } from '../ledger/wallets.ts';
import type { Db } from '../platform/database/tables.ts';

/** Staff move money only in open accounts, and never below zero. Check when asking, and again under the lock. */
export async function requireMovable(db: Db, now: Date, userId: string, debitKobo?: Kobo): Promise<void> {
  await requireStaying(db, userId, 'take or pay money');
  const { balanceKobo } = await readWallet(db, userId, now);
  if (debitKobo && debitKobo > balanceKobo) {
    throw new Refusal(
      'insufficient_funds',
      `The wallet holds only ${formatNaira(balanceKobo)}, and cannot go below zero.`,
    );
  }
}
