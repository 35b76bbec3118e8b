import type { Wallet } from '@naira/contract';
import { ZERO_KOBO, lagosDay } from '@naira/rules';
import type { Db } from '../platform/database/tables.ts';
import { notFound } from '../platform/not-found.ts';
import type { VirtualAccount } from '../providers/payments-provider.ts';
import { sentOnDay } from './books.ts';

export async function openWallet(db: Db, owner: { userId: string; isReferred: boolean }): Promise<void> {
  await db
    .insertInto('wallets')
    .values({ ...owner, balanceKobo: ZERO_KOBO, sentKobo: ZERO_KOBO })
    .execute();
}

export async function openPocket(db: Db, userId: string, id: string): Promise<void> {
  await db.insertInto('pockets').values({ id, userId, balanceKobo: ZERO_KOBO }).execute();
}

/** A wallet keeps its first account number for ever, since senders save it. */
export async function attachVirtualAccount(db: Db, userId: string, account: VirtualAccount): Promise<void> {
  await db
    .updateTable('wallets')
    .set(account)
    .where('userId', '=', userId)
    .where('accountNumber', 'is', null)
    .execute();
}

export async function readWallet(db: Db, userId: string, now: Date): Promise<Wallet> {
  const { sentKobo, sentOn, ...wallet } = await db
    .selectFrom('wallets')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound('customer'));
  const today = lagosDay(now);
  return { ...wallet, today, sentTodayKobo: sentOnDay({ sentKobo, sentOn }, today) };
}
