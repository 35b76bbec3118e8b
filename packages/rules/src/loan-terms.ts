import { countOf } from './counts.ts';
import { type Day, addMonths } from './lagos-time.ts';
import {
  BASIS_POINTS,
  type Kobo,
  addKobo,
  kobo,
  minKobo,
  remainingKobo,
  shareRoundedDown,
  subtractKobo,
} from './money.ts';

export const LONGEST_TENOR_MONTHS = 6;

/** Fixed when the customer applies. */
export interface LoanTerms {
  amountKobo: Kobo;
  tenorMonths: number;
  monthlyInterestBps: number;
}

export interface Instalment {
  dueDate: Day;
  amountKobo: Kobo;
  unpaidKobo: Kobo;
  paid: boolean;
}

const MONTHS_A_YEAR = 12;
const APR_HALVINGS = 40;

/** Interest is flat: the same share of the whole amount for every month, however early it is repaid. */
export function loanTotal({ amountKobo, tenorMonths, monthlyInterestBps }: LoanTerms): Kobo {
  return addKobo(amountKobo, shareRoundedDown(amountKobo, monthlyInterestBps * tenorMonths));
}

/** Even shares rounded down, with the remainder in the last. */
function instalmentAmounts(terms: LoanTerms): Kobo[] {
  const totalKobo = loanTotal(terms);
  const shareKobo = kobo(BigInt(totalKobo) / BigInt(terms.tenorMonths));
  const shares = Array.from({ length: terms.tenorMonths - 1 }, () => shareKobo);
  return [...shares, subtractKobo(totalKobo, kobo(shareKobo * shares.length))];
}

/** What has been repaid goes to the oldest instalment first. */
export function loanSchedule(terms: LoanTerms, disbursedOn: Day, repaidKobo: Kobo): Instalment[] {
  let owedSoFarKobo = kobo(0);
  return instalmentAmounts(terms).map((amountKobo, index) => {
    owedSoFarKobo = addKobo(owedSoFarKobo, amountKobo);
    const unpaidKobo = minKobo(amountKobo, remainingKobo(owedSoFarKobo, repaidKobo));
    return { dueDate: addMonths(disbursedOn, index + 1), amountKobo, unpaidKobo, paid: unpaidKobo === 0 };
  });
}

/** Each repayment is principal and interest in the proportion of the whole loan. */
export function outstandingPrincipal(terms: LoanTerms, repaidKobo: Kobo): Kobo {
  const repaidPrincipal = (BigInt(repaidKobo) * BigInt(terms.amountKobo)) / BigInt(loanTotal(terms));
  return subtractKobo(terms.amountKobo, kobo(repaidPrincipal));
}

/** Twelve times the monthly rate at which the instalments are worth the amount lent, found by halving. */
export function nominalAprBps(terms: LoanTerms): number {
  const instalments = instalmentAmounts(terms);
  // A flat rate is never less than half of the true one.
  let [low, high] = [0, (2 * terms.monthlyInterestBps) / BASIS_POINTS];
  for (let step = 0; step < APR_HALVINGS; step++) {
    const rate = (low + high) / 2;
    const worth = instalments.reduce((sum, amount, index) => sum + amount / (1 + rate) ** (index + 1), 0);
    if (worth > terms.amountKobo) low = rate;
    else high = rate;
  }
  return Math.round(low * MONTHS_A_YEAR * BASIS_POINTS);
}

/** `70.7%` */
export function formatApr(aprBps: number): string {
  return `${(Math.round(aprBps / 10) / 10).toFixed(1)}%`;
}

/** `1 month`, `3 months` */
export function formatTenor(tenorMonths: number): string {
  return countOf(tenorMonths, 'month');
}
