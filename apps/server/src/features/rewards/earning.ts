import { type Kobo, formatNairaShort, nameWithInitial } from '@naira/rules';
import { readCustomer } from '../../identity/customers.ts';
import type { UserRow } from '../../identity/schema.ts';
import type { Books } from '../../ledger/books.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import { notify } from '../../operations/notify.ts';
import { lockName, shareName } from '../../platform/database/named-lock.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';

/** Runs on every batch of payments, so it costs one statement, and none if no payment could qualify. */
export async function noteQualifyingPayments(books: Books): Promise<void> {
  const { qualifyingKobo } = books.context.config.current().referrals;
  const payerIds = [...books.concluded]
    .filter((payment) => books.wallet(payment.userId).isReferred && qualifies(payment, qualifyingKobo))
    .map(({ userId }) => userId);
  if (payerIds.length === 0) return;

  const firsts = await books.db
    .selectFrom('users')
    .leftJoin('referrals', 'refereeId', 'id')
    .select(['id as refereeId', 'referredBy as referrerId'])
    .where('id', '=', anyOf(payerIds))
    .where('referredBy', 'is not', null)
    .where('refereeId', 'is', null)
    .$narrowType<{ referrerId: string }>()
    .execute();
  for (const first of firsts) {
    await books.db
      .insertInto('referrals')
      .values({ ...first, status: 'pending', isLapsed: false })
      .execute();
    await reviewReferral(books, first.refereeId);
  }
}

/** Earns the commission if the referee has now both paid and been verified. It marks the row and posts nothing. */
export async function reviewReferral(books: Books, refereeId: string): Promise<void> {
  const { db } = books;
  const referee = await readCustomer(db, refereeId);
  if (!referee.referredBy) return;
  books.changed(referee.referredBy, ['rewards']);
  if (referee.kycStatus !== 'verified') return;

  const waiting = db
    .updateTable('referrals')
    .where('refereeId', '=', refereeId)
    .where('status', '=', 'pending')
    .where('isLapsed', '=', false);
  if (!(await mayEarn(db, referee.referredBy, referee)))
    return void (await waiting.set({ isLapsed: true }).execute());

  const { commissionKobo } = books.context.config.current().referrals;
  const earned = await waiting
    .set({ status: 'earned', commissionKobo, identityHash: referee.identityHash })
    .returning('referrerId')
    .executeTakeFirst();
  if (!earned) return;
  notify(books, {
    userId: earned.referrerId,
    title: `You earned ${formatNairaShort(commissionKobo)}`,
    text: `You earned ${formatNairaShort(commissionKobo)} for inviting ${nameWithInitial(referee)} to Naira Wallet. Find it in Rewards.`,
    mentionedId: refereeId,
    link: '/rewards',
    channels: ['sms'],
  });
}

/** Brings a hash made under an earlier key up to date, so that changing the key lets nobody earn again. */
export async function rehashReferrals(
  { db }: Books,
  currentHash: string,
  allHashes: string[],
): Promise<void> {
  await db
    .updateTable('referrals')
    .set({ identityHash: currentHash })
    .where('identityHash', '=', anyOf(allHashes))
    .execute();
}

/** Earning does not hold the referrer's wallet, so this keeps a commission from landing while their deletion is decided. */
export async function holdOffEarning(db: Db, referrerId: string): Promise<void> {
  await lockName(db, `earn ${referrerId}`);
}

async function mayEarn(db: Db, referrerId: string, { identityHash }: UserRow): Promise<boolean> {
  await shareName(db, `earn ${referrerId}`);
  const referrer = await readCustomer(db, referrerId);
  if (referrer.deletionRequestedAt || referrer.identityHash === identityHash) return false;
  return !(await db
    .selectFrom('referrals')
    .select('status')
    .where('identityHash', '=', identityHash)
    .executeTakeFirst());
}

function qualifies(
  { type, status, amountKobo, refundedKobo }: TransactionRow,
  qualifyingKobo: Kobo,
): boolean {
  return (
    (type === 'transfer' || type === 'bill') &&
    status === 'successful' &&
    amountKobo - (refundedKobo ?? 0) >= qualifyingKobo
  );
}
