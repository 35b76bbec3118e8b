import { monthsAfter } from './calendar.ts';
import type { Bank, Customer } from './customer.ts';

export interface Loan {
  id: string;
  amountKobo: number;
  months: number;
  stage: 'asking' | 'review' | 'running' | 'repaid' | 'declined';
  expiresMs: number;
  unanswered: { guarantor: Customer; requestId: string }[];
  instalments: { dueOn: number; unpaidKobo: number }[];
  repaidKobo: number;
}

export function isOpen({ stage }: Loan): boolean {
  return stage !== 'repaid' && stage !== 'declined';
}

export function totalOf({ amountKobo, months }: Loan): number {
  return amountKobo + Math.floor((amountKobo * 4 * months) / 100);
}

export function principalLeft(loan: Loan): number {
  return (
    loan.amountKobo - Number((BigInt(loan.repaidKobo) * BigInt(loan.amountKobo)) / BigInt(totalOf(loan)))
  );
}

export function isOverdue({ today }: Bank, { instalments }: Loan): boolean {
  return instalments.some(({ dueOn, unpaidKobo }) => unpaidKobo > 0 && dueOn < today);
}

export function disburse(bank: Bank, borrower: Customer, loan: Loan): void {
  const eachKobo = Math.floor(totalOf(loan) / loan.months);
  loan.stage = 'running';
  loan.instalments = Array.from({ length: loan.months }, (_, index) => ({
    dueOn: monthsAfter(bank.today, index + 1),
    unpaidKobo: index < loan.months - 1 ? eachKobo : totalOf(loan) - eachKobo * index,
  }));
  borrower.balanceKobo += loan.amountKobo;
}

export function repay(borrower: Customer, loan: Loan, amountKobo: number): void {
  borrower.balanceKobo -= amountKobo;
  loan.repaidKobo += amountKobo;
  let leftKobo = amountKobo;
  for (const instalment of loan.instalments) {
    const partKobo = Math.min(leftKobo, instalment.unpaidKobo);
    instalment.unpaidKobo -= partKobo;
    leftKobo -= partKobo;
  }
  if (loan.repaidKobo === totalOf(loan)) loan.stage = 'repaid';
}

export function collectArrears({ today }: Bank, borrower: Customer): void {
  const missed = borrower.loans
    .flatMap((loan) => loan.instalments.map((instalment) => ({ loan, ...instalment })))
    .filter(({ dueOn, unpaidKobo }) => unpaidKobo > 0 && dueOn < today)
    .sort((one, other) => one.dueOn - other.dueOn);
  for (const { loan, unpaidKobo } of missed)
    repay(borrower, loan, Math.min(unpaidKobo, borrower.balanceKobo));
}
