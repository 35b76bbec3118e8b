import { type Enrolment, Refusal } from '@naira/contract';
import { parseDigits } from '@naira/rules';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../platform/context.ts';
import type { Work } from '../../platform/work.ts';
import type { StaffRow } from './schema.ts';

/** A new key each time, until a code from one is accepted. From then on a password alone cannot replace it. */
export async function beginEnrolment({ db, keys }: Context, member: StaffRow): Promise<Enrolment> {
  const totp = new TOTP({ issuer: 'Naira Wallet', label: member.email, secret: new Secret() });
  await db
    .updateTable('staff')
    .set({ sealedAuthenticatorKey: keys.seal(totp.secret.base32) })
    .where('id', '=', member.id)
    .where('lastCodeStep', 'is', null)
    .execute();
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Codes follow real time, give or take one step, and each works once. */
export async function spendAuthenticatorCode(
  work: Work,
  { id, sealedAuthenticatorKey }: StaffRow,
  typed: string,
): Promise<void> {
  const wrongCode = (): Refusal =>
    new Refusal('wrong_code', 'That code is wrong or already used. Wait for the next one.', {
      field: 'code',
    });
  if (!sealedAuthenticatorKey) throw wrongCode();

  const totp = new TOTP({ secret: work.context.keys.open(sealedAuthenticatorKey) });
  const timestamp = Date.now();
  const drift = totp.validate({ token: parseDigits(typed) ?? '', timestamp, window: 1 });
  if (drift === null) throw wrongCode();

  const step = totp.counter({ timestamp }) + drift;
  await work.db
    .updateTable('staff')
    .set({ lastCodeStep: step })
    .where((where) => where.and({ id, sealedAuthenticatorKey }))
    .where((where) => where('lastCodeStep', 'is', null).or('lastCodeStep', '<', step))
    .returning('id')
    .executeTakeFirstOrThrow(wrongCode);
}
