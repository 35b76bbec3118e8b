import type { Config } from './config.ts';
import { formatNairaShort } from './format-money.ts';
import { type Day, addDays, formatDay } from './lagos-time.ts';
import { type Kobo, ZERO_KOBO, minKobo, remainingKobo, shareRoundedDown } from './money.ts';
import type { Objection } from './transfer-limits.ts';

export const MOST_GUARANTORS = 2;
export const GUARANTOR_WINDOW_HOURS = 72;
export const LONGEST_LOAN_REASON = 200;
export const INFLOW_DAYS = 30;
const LEAST_ACCOUNT_AGE_DAYS = 30;

export const LOAN_CONDITIONS = ['verified', 'account_age', 'no_arrears', 'inflows'] as const;

export interface Borrower {
  isVerified: boolean;
  joinedOn: Day;
  arrearsKobo: Kobo;
  /** Credits from other banks and net POS settlements, since `firstInflowDay`. */
  inflowsKobo: Kobo;
  /** Outstanding principal, and the amounts of open applications. */
  committedKobo: Kobo;
}

interface LoanCheck {
  condition: (typeof LOAN_CONDITIONS)[number];
  isMet: boolean;
  message: string;
}

export interface BorrowingPower {
  eligible: boolean;
  /** Zero unless eligible. */
  maxKobo: Kobo;
  reasons: string[];
  checks: LoanCheck[];
}

/** The window ends today, and counts it. */
export function firstInflowDay(today: Day): Day {
  return addDays(today, 1 - INFLOW_DAYS);
}

export function judgeBorrower(borrower: Borrower, today: Day, { loans }: Config): BorrowingPower {
  const limitKobo = minKobo(shareRoundedDown(borrower.inflowsKobo, loans.inflowShareBps), loans.maxKobo);
  const leftKobo = remainingKobo(limitKobo, borrower.committedKobo);
  const oldEnoughOn = addDays(borrower.joinedOn, LEAST_ACCOUNT_AGE_DAYS);
  const received = `${formatNairaShort(borrower.inflowsKobo)} received from banks and POS in the last ${INFLOW_DAYS} days`;

  const checks = [
    check('verified', borrower.isVerified, 'Identity verified', 'Your identity must be verified first.'),
    check(
      'account_age',
      today >= oldEnoughOn,
      `Account at least ${LEAST_ACCOUNT_AGE_DAYS} days old`,
      `Your account must be ${LEAST_ACCOUNT_AGE_DAYS} days old, which it will be on ${formatDay(oldEnoughOn)}.`,
    ),
    check(
      'no_arrears',
      borrower.arrearsKobo === 0,
      'No overdue loan',
      `Repay the ${formatNairaShort(borrower.arrearsKobo)} that is overdue first.`,
    ),
    check(
      'inflows',
      leftKobo >= loans.minKobo,
      received,
      limitKobo >= loans.minKobo
        ? `Your loans and applications already use your ${formatNairaShort(limitKobo)} limit. It frees up as you repay.`
        : `Receive more money first. You can borrow ${loans.inflowShareBps / 100}% of the ${received}, and loans start at ${formatNairaShort(loans.minKobo)}.`,
    ),
  ];
  const reasons = checks.filter(({ isMet }) => !isMet).map(({ message }) => message);
  const eligible = reasons.length === 0;
  return { eligible, maxKobo: eligible ? leftKobo : ZERO_KOBO, reasons, checks };
}

export function objectToLoanAmount(
  amountKobo: Kobo,
  maxKobo: Kobo,
  { loans }: Config,
): Objection | undefined {
  if (amountKobo >= loans.minKobo && amountKobo <= maxKobo) return undefined;
  return {
    code: amountKobo > maxKobo ? 'limit_exceeded' : 'invalid_input',
    message: `You can borrow from ${formatNairaShort(loans.minKobo)} to ${formatNairaShort(maxKobo)}.`,
  };
}

export function objectToRepayment(amountKobo: Kobo, outstandingKobo: Kobo): Objection | undefined {
  if (amountKobo <= outstandingKobo) return undefined;
  return {
    code: 'invalid_input',
    message: `You can repay up to ${formatNairaShort(outstandingKobo)}, which is all that you owe.`,
  };
}

function check(condition: LoanCheck['condition'], isMet: boolean, ifMet: string, ifNot: string): LoanCheck {
  return { condition, isMet, message: isMet ? ifMet : ifNot };
}
