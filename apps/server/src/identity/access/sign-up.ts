import { route } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { transact } from '../../platform/work.ts';
import { type NewCustomer, createCustomer, findByPhone, findReferrer, phoneTaken } from '../customers.ts';
import { hashPassword } from '../passwords.ts';
import { readTyped } from '../read-typed.ts';
import { confirmCode, detailsOf, useUpCode } from './confirm-code.ts';
import { savePasskey } from './credentials.ts';
import { sendCode } from './send-code.ts';
import { signIn } from './sign-in.ts';
import { creationOptions, readNewPasskey } from './webauthn.ts';

type Applicant = Omit<NewCustomer, 'passwordHash' | 'createdAt'> & { id: string };

/** No account exists until the last step, so an abandoned sign-up holds nobody's number. */
export const signUpRoutes = [
  route('POST /v1/auth/sign-up', async (context, { body, address }) => {
    const applicant: Applicant = {
      id: newId(context.clock.now()),
      phone: readTyped('phone', body.phone),
      firstName: readTyped('name', body.firstName, 'firstName'),
      lastName: readTyped('name', body.lastName, 'lastName'),
      email: readTyped('email', body.email),
      referredBy: await findReferrer(context.db, body.referralCode),
    };
    if (await findByPhone(context.db, applicant.phone)) throw phoneTaken();
    return sendCode(
      context,
      address,
      { purpose: 'sign_up', userId: applicant.id, phone: applicant.phone },
      applicant,
    );
  }),

  route('POST /v1/auth/sign-up/passkey-options', async (context, { body }) => {
    const challenge = await confirmCode(context, body, { purpose: 'sign_up' });
    return creationOptions(context, detailsOf<Applicant>(context, challenge));
  }),

  route('POST /v1/auth/sign-up/finish', async (context, { body }) => {
    const challenge = await confirmCode(context, body, { purpose: 'sign_up' });
    const applicant = detailsOf<Applicant>(context, challenge);
    const passkey = body.passkey && (await readNewPasskey(context, applicant.id, body.passkey));
    const passwordHash =
      passkey && body.password === undefined
        ? null
        : await hashPassword(readTyped('password', body.password));

    return transact(context, async (work) => {
      await useUpCode(work, challenge);
      const user = await createCustomer(work, { ...applicant, passwordHash });
      if (passkey) await savePasskey(work, user.id, passkey, body.device.name);
      return signIn(work, user, body.device);
    });
  }),
];
