import { type Bank, type Customer, book, credit } from './customer.ts';

export interface Plan {
  id: string;
  isLocked: boolean;
  endsOn: number;
  balanceKobo: number;
  /** The closing balances that have earned interest, added up one night at a time. */
  koboDays: number;
}

export function passNight(bank: Bank, saver: Customer): void {
  for (const plan of saver.plans) {
    plan.koboDays += plan.balanceKobo;
    if (plan.endsOn <= bank.today) mature(bank, saver, plan);
  }
}

export function endPlan(saver: Customer, plan: Plan): void {
  saver.plans = saver.plans.filter((other) => other !== plan);
}

function mature(bank: Bank, saver: Customer, plan: Plan): void {
  const interestKobo = Math.floor(plan.koboDays / 3650);
  const taxKobo = bank.leviesOn ? Math.floor(interestKobo / 10) : 0;
  book(bank, 'savings_interest', -interestKobo);
  book(bank, 'withholding_tax', taxKobo);
  endPlan(saver, plan);
  credit(bank, saver, plan.balanceKobo + interestKobo - taxKobo);
}
