import { type BodyOf, type Device, Refusal, type SignedIn } from '@naira/contract';
import { withBooks } from '../../ledger/locking.ts';
import type { Context } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import type { Work } from '../../platform/work.ts';
import { findByPhone, presentUser, readCustomer } from '../customers.ts';
import { findDevice, startOnDevice } from '../devices.ts';
import { readTyped } from '../read-typed.ts';
import type { UserRow } from '../schema.ts';
import { securityAlert } from '../security-alert.ts';
import { confirmCode, useUpCode } from './confirm-code.ts';
import { ownerOfPasskey, requirePassword } from './credentials.ts';
import { sendCode } from './send-code.ts';

export const signInRoutes = [
  route('POST /v1/auth/sign-in', async (context, { body, address }) => {
    const { id: userId, phone } = requireOpen(await identify(context, body));
    const signedIn = await withBooks(context, [userId], async (books) => {
      const isKnown = await findDevice(books.db, userId, body.device);
      return isKnown && signIn(books, await readCustomer(books.db, userId), body.device);
    });
    return signedIn
      ? { signedIn }
      : { challenge: await sendCode(context, address, { purpose: 'sign_in', userId, phone }) };
  }),

  route('POST /v1/auth/sign-in/finish', async (context, { body }) => {
    const challenge = await confirmCode(context, body, { purpose: 'sign_in' });
    const { userId } = challenge;
    return withBooks(context, [userId], async (books) => {
      await useUpCode(books, challenge);
      securityAlert(books, userId, 'New device', 'Your account was signed in to on a new device.');
      return signIn(books, await readCustomer(books.db, userId), body.device);
    });
  }),
];

export async function signIn(work: Work, user: UserRow, device: Device): Promise<SignedIn> {
  const tokens = await startOnDevice(work, requireOpen(user).id, device);
  return { ...tokens, user: presentUser(user, work.now) };
}

export function requireOpen(user: UserRow): UserRow {
  if (user.deletionRequestedAt)
    throw new Refusal('account_frozen', 'This account is being deleted, as you asked.');
  return user;
}

async function identify(
  context: Context,
  { phone: typedPhone, credential }: BodyOf<'POST /v1/auth/sign-in'>,
): Promise<UserRow> {
  if (credential.passkey) return readCustomer(context.db, await ownerOfPasskey(context, credential.passkey));
  const phone = readTyped('phone', typedPhone);
  return requirePassword(context, await findByPhone(context.db, phone), credential.password, {
    triesOf: phone,
    message: 'Wrong phone number or password.',
  });
}
