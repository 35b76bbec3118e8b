import { type BodyOf, Refusal, type ResponseOf } from '@naira/contract';
import { MINUTE_MS } from '@naira/rules';
import { logStaffAction } from '../../operations/staff-log.ts';
import { forgetAttempts, spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import { transact } from '../../platform/work.ts';
import { passwordMatches } from '../passwords.ts';
import { beginEnrolment, spendAuthenticatorCode } from './authenticator.ts';
import { findMember, staffEmail } from './members.ts';
import { startStaffSession } from './staff-sessions.ts';

/** Passwords and codes share it, and only a complete sign-in clears it. */
export const SIGN_INS = { what: 'staff sign-in attempts', most: 10, windowMs: 15 * MINUTE_MS };

export async function signInStaff(
  context: Context,
  { password, code, enrol, ...typed }: BodyOf<'POST /ops/v1/auth/sign-in'>,
): Promise<ResponseOf<'POST /ops/v1/auth/sign-in'>> {
  const email = staffEmail(typed.email);
  await spendAttempt(context, SIGN_INS, email);
  const member = await findMember(context.db, email);
  if (!(await passwordMatches(member?.passwordHash, password)) || !member) {
    throw new Refusal('wrong_credentials', 'That email or password is wrong.');
  }

  const isEnrolled = member.lastCodeStep !== null;
  const needsCode = isEnrolled || enrol || context.settings.mode === 'live';
  if (needsCode && code === undefined) {
    return { accessToken: null, enrolment: isEnrolled ? null : await beginEnrolment(context, member) };
  }

  return transact(context, async (work) => {
    if (needsCode) await spendAuthenticatorCode(work, member, code ?? '');
    await forgetAttempts(context, SIGN_INS, email, work.db);
    logStaffAction(work, member, {
      action: needsCode && !isEnrolled ? 'Set up an authenticator and signed in' : 'Signed in',
    });
    return { accessToken: await startStaffSession(work, member.id), enrolment: null };
  });
}
