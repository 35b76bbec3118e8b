import { HOUR_MS } from '@naira/rules';
import { spendAddressAttempt, spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import type { ChallengeRow, CodePurpose } from './schema.ts';

const PER_NUMBER = { what: 'codes for this number', most: 5, windowMs: HOUR_MS };
/** Generous, because a Nigerian carrier puts many customers behind one address. */
const PER_ADDRESS = { what: 'codes from your network', most: 200, windowMs: HOUR_MS };
/** Caps the SMS bill that a script with many addresses can run up. */
const PER_SERVICE = { what: 'people are asking for codes', most: 10_000, windowMs: HOUR_MS };

/** These take a password or passkey and go to the owner's number. Strangers must not be able to use them up. */
const PROVEN_PURPOSES: CodePurpose[] = ['sign_in', 'reset_pin', 'unfreeze'];

/** The widest limit comes last, so that only codes that will be sent count against it. */
export async function spendCode(
  context: Context,
  { purpose, phone }: Pick<ChallengeRow, 'purpose' | 'phone'>,
  address: string,
): Promise<void> {
  const askers = PROVEN_PURPOSES.includes(purpose) ? 'customers' : 'anyone';
  if (askers === 'anyone') await spendAddressAttempt(context, PER_ADDRESS, address);
  // By purpose, so that a stranger asking for resets cannot stop the owner from signing in.
  await spendAttempt(context, PER_NUMBER, `${purpose} ${phone}`);
  await spendAttempt(context, PER_SERVICE, askers).catch((error: unknown) => {
    context.log.warn({ err: error, askers }, "A one-time code was not sent, at the service's hourly limit");
    throw error;
  });
}
