import { type BodyOf, Refusal } from '@naira/contract';
import { parseTypedCode } from '@naira/rules';
import { logStaffAction } from '../../operations/staff-log.ts';
import { forgetAttempts, spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { isSameSecret } from '../../platform/keys.ts';
import { STAFF } from '../../platform/live.ts';
import { transact } from '../../platform/work.ts';
import { hashPassword, passwordMatches } from '../passwords.ts';
import { findMember, readMember, staffEmail, statusOf } from './members.ts';
import { SIGN_INS } from './sign-in.ts';
import { endStaffSessions } from './staff-sessions.ts';

export async function setUpMember(context: Context, body: BodyOf<'POST /ops/v1/auth/set-up'>): Promise<void> {
  const wrongCode = (): Refusal =>
    new Refusal('wrong_code', 'That email or setup code is wrong, used or more than three days old.', {
      field: 'setupCode',
    });
  await spendAttempt(context, SIGN_INS, staffEmail(body.email));
  const member = await findMember(context.db, body.email);
  if (!member?.sealedSetupCode || statusOf(member, context.clock.now()) !== 'awaiting_setup')
    throw wrongCode();
  const { id, sealedSetupCode } = member;
  if (!isSameSecret(parseTypedCode(body.setupCode), parseTypedCode(context.keys.open(sealedSetupCode))))
    throw wrongCode();

  const passwordHash = await hashPassword(body.password);
  await transact(context, async (work) => {
    await work.db
      .updateTable('staff')
      .set({ passwordHash, sealedSetupCode: null, setupHolders: null, setupExpiresAt: null })
      .where((where) => where.and({ id, sealedSetupCode }))
      .returning('id')
      .executeTakeFirstOrThrow(wrongCode);
    await forgetAttempts(context, SIGN_INS, member.email, work.db);
    logStaffAction(work, member, { action: 'Chose a password with their setup code' });
    work.changed(STAFF, ['staff']);
  });
}

export async function changeStaffPassword(
  context: Context,
  staff: StaffMember,
  body: BodyOf<'POST /ops/v1/auth/password'>,
): Promise<void> {
  const wrongPassword = (): Refusal =>
    new Refusal('wrong_credentials', 'That is not your current password.', { field: 'currentPassword' });
  const member = await readMember(context.db, staff.id);
  await spendAttempt(context, SIGN_INS, member.email);
  if (!(await passwordMatches(member.passwordHash, body.currentPassword))) throw wrongPassword();

  const passwordHash = await hashPassword(body.password);
  await transact(context, async (work) => {
    await work.db
      .updateTable('staff')
      .set({ passwordHash })
      .where((where) => where.and({ id: staff.id, passwordHash: member.passwordHash }))
      .returning('id')
      .executeTakeFirstOrThrow(wrongPassword);
    await endStaffSessions(work, staff.id, staff.sessionId);
    logStaffAction(work, staff, { action: 'Changed their password' });
  });
}
