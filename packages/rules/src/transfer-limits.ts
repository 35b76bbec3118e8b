import type { Config } from './config.ts';
import { formatNaira, formatNairaShort } from './format-money.ts';
import { type Kobo, isWholeNaira, minKobo, remainingKobo } from './money.ts';

/** Why a rule says no: the code that the server refuses with, and words fit to show a customer. */
export interface Objection {
  code: 'invalid_input' | 'limit_exceeded' | 'insufficient_funds';
  message: string;
}

export interface Sender {
  isVerified: boolean;
  sentTodayKobo: Kobo;
  /** A lower daily limit that the customer chose. */
  ownDailyLimitKobo: Kobo | null;
}

export function dailyTransferLimit(sender: Omit<Sender, 'sentTodayKobo'>, { transfers }: Config): Kobo {
  const ours = sender.isVerified ? transfers.verifiedDailyKobo : transfers.unverifiedDailyKobo;
  return minKobo(ours, sender.ownDailyLimitKobo ?? ours);
}

export function objectToOwnLimit(
  limitKobo: Kobo,
  isVerified: boolean,
  config: Config,
): Objection | undefined {
  const ours = dailyTransferLimit({ isVerified, ownDailyLimitKobo: null }, config);
  if (limitKobo <= ours) return undefined;
  return {
    code: 'invalid_input',
    message: `Your own limit can be at most ours, which is ${formatNairaShort(ours)}.`,
  };
}

export function transferAllowanceLeft(sender: Sender, config: Config): Kobo {
  return remainingKobo(dailyTransferLimit(sender, config), sender.sentTodayKobo);
}

export function objectToTransfer(amountKobo: Kobo, sender: Sender, config: Config): Objection | undefined {
  const { minKobo: leastKobo, unverifiedPerTransferKobo } = config.transfers;
  if (amountKobo < leastKobo) {
    return { code: 'invalid_input', message: `The least you can send is ${formatNairaShort(leastKobo)}.` };
  }
  if (!sender.isVerified && amountKobo > unverifiedPerTransferKobo) {
    const cap = formatNairaShort(unverifiedPerTransferKobo);
    return {
      code: 'limit_exceeded',
      message: `Until your identity is verified, you can send up to ${cap} at a time.`,
    };
  }
  const leftKobo = transferAllowanceLeft(sender, config);
  if (amountKobo > leftKobo) {
    const limit = formatNairaShort(dailyTransferLimit(sender, config));
    return {
      code: 'limit_exceeded',
      message: `You have ${formatNairaShort(leftKobo)} left of today's ${limit} limit. It resets at midnight.`,
    };
  }
  return undefined;
}

/** For providers that take only whole naira. */
export function objectToKobo(amountKobo: Kobo): Objection | undefined {
  if (isWholeNaira(amountKobo)) return undefined;
  return { code: 'invalid_input', message: 'This payment must be in whole naira. Remove the kobo.' };
}

export function objectToSpending(totalKobo: Kobo, balanceKobo: Kobo): Objection | undefined {
  if (totalKobo <= balanceKobo) return undefined;
  return {
    code: 'insufficient_funds',
    message: `This needs ${formatNaira(totalKobo)} and your balance is ${formatNaira(balanceKobo)}.`,
  };
}
