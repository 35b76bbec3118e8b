import { HOUR_MS, formatPhone, parsePhone } from '@naira/rules';
import { frozenBy } from '../../identity/customers.ts';
import type { UserRow } from '../../identity/schema.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import { refuseField } from '../../platform/refuse-field.ts';

/** Stops the directory of names being read out number by number. */
const LOOK_UPS = { what: 'guarantor look-ups', most: 100, windowMs: HOUR_MS };

export function canGuarantee(user: UserRow): boolean {
  return user.kycStatus === 'verified' && !frozenBy({ ...user, frozenByCustomerAt: null });
}

/** Distinct, verified customers other than the borrower. Refusals point at `field`. */
export async function findGuarantors(
  context: Context,
  borrowerId: string,
  typedPhones: string[],
  field: string,
): Promise<UserRow[]> {
  const phones = typedPhones.map(
    (typed) => parsePhone(typed) ?? refuseField(field, 'Enter a Nigerian mobile number, like 0803 123 4567.'),
  );
  if (new Set(phones).size < phones.length) refuseField(field, 'Your guarantors must be different people.');

  await spendAttempt(context, LOOK_UPS, borrowerId);
  const customers = await context.db
    .selectFrom('users')
    .selectAll()
    .where('phone', 'in', phones)
    .where('deletedAt', 'is', null)
    .execute();

  return phones.map((phone) => {
    const customer = customers.find((user) => user.phone === phone);
    if (customer?.id === borrowerId)
      return refuseField(field, 'You cannot guarantee your own loan. Choose someone else.');
    // One answer for unknown, unverified and frozen, so that nobody's standing is given away.
    return customer && canGuarantee(customer)
      ? customer
      : refuseField(
          field,
          `${formatPhone(phone)} is not a verified Naira Wallet customer. Check it, or ask someone else.`,
        );
  });
}
