import { Refusal, type User } from '@naira/contract';
import { plainText } from '@naira/rules';
import { openWallet } from '../ledger/wallets.ts';
import type { Db } from '../platform/database/tables.ts';
import { newId, randomCode } from '../platform/ids.ts';
import { notFound } from '../platform/not-found.ts';
import type { Work } from '../platform/work.ts';
import type { UserRow } from './schema.ts';

const REFERRAL_CODE_LENGTH = 8;

export type NewCustomer = Pick<
  UserRow,
  'phone' | 'email' | 'firstName' | 'lastName' | 'referredBy' | 'passwordHash'
> &
  Partial<Pick<UserRow, 'id' | 'createdAt'>>;

export async function createCustomer(work: Work, details: NewCustomer): Promise<UserRow> {
  const id = details.id ?? newId(work.now);
  await openWallet(work.db, { userId: id, isReferred: details.referredBy !== null });
  return work.db
    .insertInto('users')
    .values({
      createdAt: work.now,
      ...details,
      id,
      kycStatus: 'pending',
      pinFailCount: 0,
      recoveryPinFailCount: 0,
      biometricsEnabled: false,
      referralCode: randomCode(REFERRAL_CODE_LENGTH),
    })
    .onConflict((conflict) => conflict.column('phone').where('deletedAt', 'is', null).doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(phoneTaken);
}

export function phoneTaken(): Refusal {
  return new Refusal('conflict', 'This number already has an account. Sign in instead.', { field: 'phone' });
}

export function findByPhone(db: Db, phone: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** Saves the changes, tells the customer's open screens, and answers what they now show. */
export async function updateCustomer(work: Work, userId: string, changes: Partial<UserRow>): Promise<User> {
  const user = await work.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  customerChanged(work, userId);
  return presentUser(user, work.now);
}

export function readCustomer(db: Db, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notFound('customer'));
}

/** Refuses an account that is being deleted. `action` completes "so it cannot …". */
export async function requireStaying(db: Db, userId: string, action: string): Promise<void> {
  if ((await readCustomer(db, userId)).deletionRequestedAt)
    throw new Refusal('account_frozen', `This account is being deleted, so it cannot ${action}.`);
}

/** The id of the customer whose code was typed; null if none was typed. */
export async function findReferrer(db: Db, typedCode = ''): Promise<string | null> {
  const code = plainText(typedCode).replace(/[\s-]/g, '').toUpperCase();
  if (!code) return null;
  const message = "We don't know that referral code. Check it, or leave it empty.";
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where('referralCode', '=', code)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new Refusal('invalid_input', message, { field: 'referralCode' }));
  return id;
}

export function frozenBy(
  user: Pick<UserRow, 'deletionRequestedAt' | 'frozenByStaffAt' | 'frozenByCustomerAt'>,
): User['frozenBy'] {
  if (user.deletionRequestedAt) return 'deletion';
  if (user.frozenByStaffAt) return 'staff';
  return user.frozenByCustomerAt ? 'customer' : null;
}

export function presentUser(user: UserRow, now: Date): User {
  return {
    id: user.id,
    phone: user.phone,
    email: user.email,
    firstName: user.firstName,
    lastName: user.lastName,
    kycStatus: user.kycStatus,
    kycSubmittedAt: user.kycSubmittedAt?.toISOString() ?? null,
    kycNote: user.kycNote,
    bvnLast4: user.bvnLast4,
    hasPin: user.pinHash !== null,
    pinFailCount: user.pinFailCount,
    pinLockedUntil:
      user.pinLockedUntil && user.pinLockedUntil > now ? user.pinLockedUntil.toISOString() : null,
    biometricsEnabled: user.biometricsEnabled,
    referralCode: user.referralCode,
    referredBy: user.referredBy,
    frozenBy: frozenBy(user),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

/** Call after changing anything that `presentUser` shows. */
export function customerChanged(work: Work, userId: string): void {
  work.changed(userId, ['me', 'home']);
}
