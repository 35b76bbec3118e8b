import { type Credential, type PasskeyProof, Refusal } from '@naira/contract';
import { MINUTE_MS } from '@naira/rules';
import { forgetAttempts, spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import type { Work } from '../../platform/work.ts';
import { readCustomer } from '../customers.ts';
import { passwordMatches } from '../passwords.ts';
import type { UserRow } from '../schema.ts';
import { type PasskeyKey, checkProof, passkeyRefused } from './webauthn.ts';

const PASSWORD_TRIES = { what: 'wrong passwords', most: 5, windowMs: 15 * MINUTE_MS };

/** For a customer who is signed in. Their tries are counted apart, so that no stranger can use them up. */
export async function requireCredential(
  context: Context,
  userId: string,
  { password, passkey }: Credential,
): Promise<UserRow> {
  const user = await readCustomer(context.db, userId);
  if (!passkey)
    return requirePassword(context, user, password, { triesOf: userId, message: 'Wrong password.' });
  if ((await ownerOfPasskey(context, passkey)) !== userId) throw passkeyRefused();
  return user;
}

export async function requirePassword(
  context: Context,
  user: UserRow | undefined,
  password: string | undefined,
  { triesOf, message }: { triesOf: string; message: string },
): Promise<UserRow> {
  if (!password) refuseField('password', 'Enter your password, or use a passkey.');
  await spendAttempt(context, PASSWORD_TRIES, triesOf);
  const isRight = await passwordMatches(user?.passwordHash, password);
  if (!user || !isRight) throw new Refusal('wrong_credentials', message, { field: 'password' });
  await forgetAttempts(context, PASSWORD_TRIES, triesOf);
  return user;
}

/** The id of the customer whose passkey made this proof. */
export async function ownerOfPasskey(context: Context, proof: PasskeyProof): Promise<string> {
  const { db } = context;
  const passkey = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', proof.id)
    .executeTakeFirstOrThrow(passkeyRefused);
  const counter = await checkProof(context, passkey, proof);
  await db.updateTable('passkeys').set({ counter }).where('id', '=', passkey.id).execute();
  return passkey.userId;
}

export async function savePasskey(work: Work, userId: string, key: PasskeyKey, name: string): Promise<void> {
  await work.db
    .insertInto('passkeys')
    .values({ ...key, id: newId(work.now), userId, name, createdAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict', 'That passkey is already in use.'));
  work.changed(userId, ['credentials']);
}
