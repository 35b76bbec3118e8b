// The model restates the money rules in the plainest way, and takes no figure from packages/rules.
import type { Caller } from '../wire.ts';
import { type Loan, collectArrears } from './loans.ts';
import type { SentPayment } from './payments.ts';
import type { Plan } from './plans.ts';

export interface Customer {
  id: string;
  phone: string;
  accountNumber: string;
  pin: string;
  api: Caller;
  isVerified: boolean;
  joinedOn: number;
  standing: 'open' | 'leaving' | 'deleted';
  lockedUntilMs: number;
  balanceKobo: number;
  sent: { on: number; kobo: number };
  inflows: { on: number; kobo: number }[];
  /** Those that the provider may still change its mind about. */
  payments: SentPayment[];
  plans: Plan[];
  loans: Loan[];
  /** Until the first payment that qualifies. */
  referrer?: Customer;
  commissionKobo: number;
  terminal?: { id: string; reportedUntil: number };
  settlements: { dueMs: number; netKobo: number }[];
  filing?: { id: string; feeKobo: number };
  documents?: { idPhotoId: string; signatureId: string };
  schedule?: Schedule;
}

export interface Schedule {
  id: string;
  /** Absent for a transfer to another bank. */
  payee?: Customer;
  amountKobo: number;
  everyDays: number;
  nextOn: number;
}

/** What the model expects the ledger's shared accounts to hold, and the state that all customers share. */
export interface Bank {
  nowMs: number;
  today: number;
  leviesOn: boolean;
  accounts: Map<string, number>;
}

export function naira(amount: number): number {
  return amount * 100;
}

export function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export function book(bank: Bank, account: string, changeKobo: number): void {
  bank.accounts.set(account, (bank.accounts.get(account) ?? 0) + changeKobo);
}

/** Arrears come out of all new money before it can be spent. */
export function credit(bank: Bank, customer: Customer, amountKobo: number): void {
  customer.balanceKobo += amountKobo;
  collectArrears(bank, customer);
}

/** A credit that counts toward what the customer may borrow. */
export function receive(bank: Bank, customer: Customer, from: string, amountKobo: number): void {
  book(bank, from, -amountKobo);
  customer.inflows = [...recentInflows(bank, customer), { on: bank.today, kobo: amountKobo }];
  credit(bank, customer, amountKobo);
}

export function recentInflows(bank: Bank, { inflows }: Customer): Customer['inflows'] {
  return inflows.filter(({ on }) => on > bank.today - 30);
}
