import type { Charge } from './charges.ts';
import type { Config } from './config.ts';
import { type Day, daysBetween } from './lagos-time.ts';
import { BASIS_POINTS, type Kobo, kobo, shareRoundedDown } from './money.ts';

const DAYS_A_YEAR = 365;

/**
 * Interest is kept as the exact sum of daily closing balances, brought up to date only when the balance changes.
 * Nothing runs daily, so no missed or repeated run can alter it.
 */
export interface Accrual {
  /** The sum of the closing balances of the days before `accruedUntil`. */
  koboDays: number;
  accruedUntil: Day;
}

export interface Savings extends Accrual {
  balanceKobo: Kobo;
  endDate: Day;
  yearlyInterestBps: number;
}

/** Counts the present balance for each day before `day`. The end date and later days earn nothing. */
export function accrueUntil(savings: Savings, day: Day): Accrual {
  const { koboDays, accruedUntil, balanceKobo, endDate } = savings;
  const until = day < endDate ? day : endDate;
  if (until <= accruedUntil) return { koboDays, accruedUntil };
  return { koboDays: koboDays + balanceKobo * daysBetween(accruedUntil, until), accruedUntil: until };
}

/** Simple interest on the days before `day`, rounded down once. */
export function interestBy(savings: Savings, day: Day): Kobo {
  const earning = BigInt(accrueUntil(savings, day).koboDays) * BigInt(savings.yearlyInterestBps);
  return kobo(earning / BigInt(BASIS_POINTS * DAYS_A_YEAR));
}

/** What `amountKobo` earns if it is saved on `startDate` and left until `endDate`. */
export function forecastInterest(
  amountKobo: Kobo,
  terms: { startDate: Day; endDate: Day; yearlyInterestBps: number },
): Kobo {
  const savings = { ...terms, balanceKobo: amountKobo, koboDays: 0, accruedUntil: terms.startDate };
  return interestBy(savings, terms.endDate);
}

/** What is taken out of interest when it is paid. */
export function interestCharges(interestKobo: Kobo, { levies: { withholdingTax } }: Config): Charge[] {
  const amountKobo = shareRoundedDown(interestKobo, withholdingTax.rateBps);
  return withholdingTax.on && amountKobo > 0 ? [{ kind: 'withholding_tax', amountKobo }] : [];
}
