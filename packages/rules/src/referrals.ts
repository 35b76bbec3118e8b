import type { Config } from './config.ts';
import { formatNairaShort } from './format-money.ts';
import type { Kobo } from './money.ts';
import type { Objection } from './transfer-limits.ts';

/** A customer who is closing their account may take less than the minimum, which would otherwise hold them here. */
export function objectToCommissionWithdrawal(
  availableKobo: Kobo,
  { referrals }: Config,
  isClosingAccount = false,
): Objection | undefined {
  if (availableKobo > 0 && (isClosingAccount || availableKobo >= referrals.minWithdrawalKobo))
    return undefined;
  const [least, available] = [referrals.minWithdrawalKobo, availableKobo].map(formatNairaShort);
  return {
    code: 'insufficient_funds',
    message: `You can withdraw from ${least}, and you have ${available}.`,
  };
}

/** `Adaeze O.`: all that a referrer learns of a name. The initial keeps its tone marks. */
export function nameWithInitial({ firstName, lastName }: { firstName: string; lastName: string }): string {
  const initial = /\p{L}\p{M}*/u.exec(lastName)?.[0];
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}
