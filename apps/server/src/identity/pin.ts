import { Refusal } from '@naira/contract';
import { MINUTE_MS, PIN_LOCK_MS, judgePinAttempt } from '@naira/rules';
import type { Books } from '../ledger/books.ts';
import { notify } from '../operations/notify.ts';
import type { Context } from '../platform/context.ts';
import type { SignedInCustomer } from '../platform/http/route.ts';
import type { Keys } from '../platform/keys.ts';
import { customerChanged, readCustomer } from './customers.ts';
import type { UserRow } from './schema.ts';
import { withSession } from './sessions.ts';

export type PinHolder = Pick<UserRow, 'id' | 'pinHash' | 'pinFailCount' | 'pinLockedUntil'>;

const COUNTER_UPDATE = { key: 'id', columns: ['pinFailCount', 'pinLockedUntil'] } as const;

/** No slow hash survives 10,000 guesses, so the protection is the key, which the database never sees. The id is the salt. */
export function hashPin(keys: Keys, userId: string, pin: string): string {
  return keys.digest(pinText(userId, pin));
}

/**
 * Counts one attempt, exactly, because the wallet is locked. The refusal is returned and not thrown, since the
 * count must still be committed.
 */
export function attemptPin(books: Books, user: PinHolder, pin: string): Refusal | undefined {
  if (user.pinHash === null) return new Refusal('pin_not_set', 'Set your PIN first.');

  const isRight = books.context.keys.matches(pinText(user.id, pin), user.pinHash);
  const verdict = judgePinAttempt(user, isRight, books.now);
  const { pinFailCount, pinLockedUntil } = verdict.counter;
  const isNewLock = pinLockedUntil !== null && pinLockedUntil !== user.pinLockedUntil;
  if (pinFailCount !== user.pinFailCount || pinLockedUntil !== user.pinLockedUntil) {
    books.atCommit.update('users', COUNTER_UPDATE, Object.assign(user, { pinFailCount, pinLockedUntil }));
    customerChanged(books, user.id);
  }
  if (isNewLock) announceLock(books, user.id);

  if (verdict.kind === 'right') return undefined;
  if (verdict.kind === 'locked') {
    const minutes = Math.ceil((verdict.lockedUntil.getTime() - books.now.getTime()) / MINUTE_MS);
    return new Refusal('pin_locked', `Too many wrong PINs. Payments are locked for ${minutes} min.`, {
      lockedUntil: verdict.lockedUntil.toISOString(),
    });
  }
  return wrongPin(verdict.attemptsLeft);
}

export function wrongPin(attemptsLeft: number): Refusal {
  return new Refusal(
    'wrong_pin',
    `Wrong PIN. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`,
    { attemptsLeft },
  );
}

/** For an action that needs the PIN but is not a payment. It runs with the wallet locked, and only if the PIN is right. */
export async function withPin<Result>(
  context: Context,
  customer: SignedInCustomer & { pin: string; otherWallets?: string[] },
  act: (books: Books, user: UserRow) => Promise<Result> | Result,
): Promise<Result> {
  const result = await withSession(context, customer, async (books) => {
    const user = await readCustomer(books.db, customer.userId);
    return attemptPin(books, user, customer.pin) ?? act(books, user);
  });
  if (result instanceof Refusal) throw result;
  return result;
}

function pinText(userId: string, pin: string): string {
  return `pin:${userId}:${pin}`;
}

function announceLock(books: Books, userId: string): void {
  notify(books, {
    userId,
    title: 'Payments locked',
    text: `Your Naira Wallet PIN was entered wrongly too many times, so payments are locked for ${PIN_LOCK_MS / MINUTE_MS} minutes. If that was not you, tell support.`,
    channels: ['sms'],
  });
}
