import type { BettingLimitStatus } from '@naira/contract';
import {
  BETTING_LIMIT_DAYS,
  type BettingLimit,
  type Kobo,
  addDays,
  bettingLimitAt,
  changeBettingLimit,
  formatMoment,
  formatNairaShort,
  lagosDay,
  objectToBet,
  sumKobo,
} from '@naira/rules';
import { heed } from '../../checkout/may-pay.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { notify } from '../../operations/notify.ts';
import type { Context } from '../../platform/context.ts';
import { type Db, toJson } from '../../platform/database/tables.ts';
import { firstIdOn } from '../../platform/ids.ts';

/** The limit comes with the wallet's lock, so only a customer who has one costs a query. */
export async function requireWithinBettingLimit(
  books: Books,
  userId: string,
  amountKobo: Kobo,
): Promise<void> {
  const { limitKobo } = bettingLimitAt(books.wallet(userId).bettingLimit, books.now);
  if (limitKobo === null) return;
  const inThisBatch = books.recorded.filter((row) => row.userId === userId && row.category === 'betting');
  const usedKobo = sumKobo([
    await recentBetting(books.db, userId, books.now),
    ...inThisBatch.map((row) => row.amountKobo),
  ]);
  heed(objectToBet(amountKobo, { limitKobo, usedKobo }));
}

export async function readBettingLimit({ db, clock }: Context, userId: string): Promise<BettingLimitStatus> {
  const now = clock.now();
  const [{ bettingLimit }, usedKobo] = await Promise.all([
    db.selectFrom('wallets').select('bettingLimit').where('userId', '=', userId).executeTakeFirstOrThrow(),
    recentBetting(db, userId, now),
  ]);
  return { ...bettingLimitAt(bettingLimit, now), usedKobo };
}

export function setBettingLimit(context: Context, userId: string, wantedKobo: Kobo | null): Promise<void> {
  return withBooks(context, [userId], async (books) => {
    const limit = changeBettingLimit(books.wallet(userId).bettingLimit, wantedKobo, books.now);
    await storeBettingLimit(books, userId, limit);
    books.changed(userId, ['betting-limit']);
    notify(books, { userId, title: 'Betting limit', text: describeChange(limit), link: '/betting-limit' });
  });
}

export async function storeBettingLimit(
  { db }: Books,
  userId: string,
  limit: BettingLimit | null,
): Promise<void> {
  await db
    .updateTable('wallets')
    .set({ bettingLimit: limit && toJson(limit) })
    .where('userId', '=', userId)
    .execute();
}

async function recentBetting(db: Db, userId: string, now: Date): Promise<Kobo> {
  const bets = await db
    .selectFrom('transactions')
    .select('amountKobo')
    .where('userId', '=', userId)
    .where('type', '=', 'bill')
    .where('id', '>=', firstIdOn(addDays(lagosDay(now), 1 - BETTING_LIMIT_DAYS)))
    .where('category', '=', 'betting')
    .where('status', 'in', ['pending', 'successful'])
    .execute();
  return sumKobo(bets.map((bet) => bet.amountKobo));
}

function describeChange({ limitKobo, next }: BettingLimit): string {
  const limit = (amountKobo: Kobo | null): string =>
    amountKobo === null ? 'off' : `${formatNairaShort(amountKobo)} in ${BETTING_LIMIT_DAYS} days`;
  if (!next) return `Your betting limit is now ${limit(limitKobo)}.`;
  return `Your betting limit will be ${limit(next.limitKobo)} from ${formatMoment(next.from)}. You can cancel that until then.`;
}
