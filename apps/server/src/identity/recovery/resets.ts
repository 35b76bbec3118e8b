import { Refusal } from '@naira/contract';
import { PIN_ATTEMPTS } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import type { Db } from '../../platform/database/tables.ts';
import { route } from '../../platform/http/route.ts';
import { confirmCode, useUpCode } from '../access/confirm-code.ts';
import { sendCode } from '../access/send-code.ts';
import { requireOpen, signIn } from '../access/sign-in.ts';
import { findByPhone, readCustomer, updateCustomer } from '../customers.ts';
import { signOutElsewhere } from '../devices.ts';
import { hashPassword } from '../passwords.ts';
import { attemptPin, hashPin, wrongPin } from '../pin.ts';
import { readTyped } from '../read-typed.ts';
import type { UserRow } from '../schema.ts';
import { securityAlert } from '../security-alert.ts';
import { withSession } from '../sessions.ts';
import { shutOutEarlierHolder } from './shut-out.ts';

/** Neither rests on the SMS alone, and neither clears a running PIN lock. */
export const resetRoutes = [
  route('POST /v1/pin/reset', async (context, { userId, sessionId, body }) => {
    const challenge = await confirmCode(context, body, { purpose: 'reset_pin', userId });
    return withSession(context, { userId, sessionId }, async (books) => {
      await useUpCode(books, challenge);
      await signOutElsewhere(books, userId, sessionId);
      securityAlert(
        books,
        userId,
        'PIN reset',
        'Your PIN was reset, and your other devices were signed out.',
      );
      return updateCustomer(books, userId, {
        pinHash: hashPin(context.keys, userId, body.newPin),
        pinFailCount: 0,
      });
    });
  }),

  route('POST /v1/auth/password-reset', async (context, { body, address }) => {
    const { id: userId, phone } = await accountToRecover(context.db, body.phone);
    return sendCode(context, address, { purpose: 'reset_password', userId, phone });
  }),

  route('POST /v1/auth/password-reset/finish', async (context, { body }) => {
    const newPassword = readTyped('password', body.newPassword, 'newPassword');
    const challenge = await confirmCode(context, body, { purpose: 'reset_password' });
    const passwordHash = await hashPassword(newPassword);
    const { userId } = challenge;

    const result = await withBooks(context, [userId], async (books) => {
      const user = await readCustomer(books.db, userId);
      const refusal = await attemptRecoveryPin(books, user, body.pin);
      if (refusal) return refusal;
      await useUpCode(books, challenge);
      await updateCustomer(books, userId, { passwordHash, recoveryPinFailCount: 0 });
      await shutOutEarlierHolder(books, userId);
      securityAlert(
        books,
        userId,
        'Password reset',
        'Your password was reset, and your other devices were signed out.',
      );
      return signIn(books, user, body.device);
    });
    if (result instanceof Refusal) throw result;
    return result;
  }),
];

export async function accountToRecover(db: Db, typedPhone: string): Promise<UserRow> {
  const user = await findByPhone(db, readTyped('phone', typedPhone));
  if (!user)
    throw new Refusal('not_found', 'No account has that number. Check it, or sign up.', { field: 'phone' });
  return requireOpen(user);
}

/** The usual counter forgives after half an hour. This one never does, or a stolen SIM could try every PIN. */
async function attemptRecoveryPin(books: Books, user: UserRow, pin: string): Promise<Refusal | undefined> {
  const askStaff = new Refusal(
    'not_eligible',
    'Your PIN cannot reset this password. Ask for an identity review.',
  );
  if (!user.pinHash || user.recoveryPinFailCount >= PIN_ATTEMPTS) return askStaff;

  const wasLocked = user.pinLockedUntil !== null && user.pinLockedUntil > books.now;
  const refusal = attemptPin(books, user, pin);
  if (!refusal || wasLocked) return refusal;

  const recoveryPinFailCount = user.recoveryPinFailCount + 1;
  await updateCustomer(books, user.id, { recoveryPinFailCount });
  if (recoveryPinFailCount === PIN_ATTEMPTS) return askStaff;
  if (refusal.code === 'pin_locked') return refusal;
  return wrongPin(
    Math.min(PIN_ATTEMPTS - recoveryPinFailCount, refusal.details.attemptsLeft ?? PIN_ATTEMPTS),
  );
}
