import { Refusal, type SignInMethods } from '@naira/contract';
import { withBooks } from '../../ledger/locking.ts';
import type { Db } from '../../platform/database/tables.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { readCustomer, updateCustomer } from '../customers.ts';
import { signOutElsewhere } from '../devices.ts';
import { hashPassword } from '../passwords.ts';
import { readTyped } from '../read-typed.ts';
import { securityAlert } from '../security-alert.ts';
import { withSession } from '../sessions.ts';
import { confirmCode } from './confirm-code.ts';
import { requireCredential, savePasskey } from './credentials.ts';
import { resendCode, sendCode } from './send-code.ts';
import { creationOptions, readNewPasskey, requestOptions } from './webauthn.ts';

const MOST_PASSKEYS = 20;

export const credentialRoutes = [
  route('POST /v1/auth/passkey-options', requestOptions),
  route('POST /v1/auth/codes/check', (context, { body }) => confirmCode(context, body).then(() => DONE)),
  route('POST /v1/auth/codes/resend', (context, { body, address }) =>
    resendCode(context, address, body.challengeId),
  ),
  route('POST /v1/codes', async (context, { userId, body, address }) => {
    const { phone } = await requireCredential(context, userId, body.credential);
    return sendCode(context, address, { purpose: body.purpose, userId, phone });
  }),

  route('GET /v1/credentials', ({ db }, { userId }) => readSignInMethods(db, userId)),
  route('POST /v1/credentials/check', (context, { userId, body }) =>
    requireCredential(context, userId, body.credential).then(() => DONE),
  ),
  route('PUT /v1/credentials/password', async (context, { userId, sessionId, body }) => {
    const newPassword = readTyped('password', body.newPassword, 'newPassword');
    await requireCredential(context, userId, body.credential);
    const passwordHash = await hashPassword(newPassword);
    return withSession(context, { userId, sessionId }, async (books) => {
      await updateCustomer(books, userId, { passwordHash });
      await signOutElsewhere(books, userId, sessionId);
      securityAlert(books, userId, 'Password changed', 'Your password was changed.');
      books.changed(userId, ['credentials']);
      return DONE;
    });
  }),

  route('POST /v1/credentials/passkey-options', async (context, { userId, body }) => {
    const user = await requireCredential(context, userId, body.credential);
    const existing = await context.db
      .selectFrom('passkeys')
      .select('credentialId')
      .where('userId', '=', userId)
      .execute();
    if (existing.length >= MOST_PASSKEYS) {
      throw new Refusal('limit_exceeded', `You can keep ${MOST_PASSKEYS} passkeys. Remove one first.`);
    }
    return creationOptions(context, user, existing);
  }),
  route('POST /v1/credentials/passkeys', async (context, { userId, sessionId, body }) => {
    const key = await readNewPasskey(context, userId, body.passkey);
    return withSession(context, { userId, sessionId }, async (books) => {
      await savePasskey(books, userId, key, body.name);
      securityAlert(books, userId, 'Passkey added', 'A passkey was added to your account.');
      return DONE;
    });
  }),
  route('DELETE /v1/credentials/passkeys/:id', (context, { userId, params }) =>
    withBooks(context, [userId], async (books) => {
      await books.db
        .deleteFrom('passkeys')
        .where((where) => where.and({ id: params.id, userId }))
        .returning('id')
        .executeTakeFirstOrThrow(notFound('passkey'));
      const { hasPassword, passkeys } = await readSignInMethods(books.db, userId);
      if (!hasPassword && passkeys.length === 0) {
        throw new Refusal(
          'conflict',
          'This is your only way to sign in. Set a password or add a passkey first.',
        );
      }
      securityAlert(books, userId, 'Passkey removed', 'A passkey was removed from your account.');
      books.changed(userId, ['credentials']);
      return DONE;
    }),
  ),
];

export async function readSignInMethods(db: Db, userId: string): Promise<SignInMethods> {
  const { passwordHash } = await readCustomer(db, userId);
  const passkeys = await db
    .selectFrom('passkeys')
    .select(['id', 'name', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return {
    hasPassword: passwordHash !== null,
    passkeys: passkeys.map((passkey) => ({ ...passkey, createdAt: passkey.createdAt.toISOString() })),
  };
}
