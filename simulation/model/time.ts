import { dayOf } from './calendar.ts';
import { type Bank, type Customer, receive } from './customer.ts';
import { collectArrears } from './loans.ts';
import { hearProvider } from './payments.ts';
import { passNight } from './plans.ts';

/** Does by the calendar what the server's due work should have done by `bank.nowMs`. */
export function catchUp(bank: Bank, customers: Customer[]): void {
  while (bank.today < dayOf(bank.nowMs)) {
    bank.today += 1;
    for (const customer of customers) passNight(bank, customer);
  }
  for (const customer of customers) {
    hearProvider(bank, customer);
    for (const { dueMs, netKobo } of customer.settlements) {
      if (dueMs <= bank.nowMs) receive(bank, customer, 'pos_acquirer', netKobo);
    }
    customer.settlements = customer.settlements.filter(({ dueMs }) => dueMs > bank.nowMs);
    for (const loan of customer.loans) {
      if (loan.stage === 'asking' && loan.expiresMs <= bank.nowMs) loan.stage = 'declined';
    }
    collectArrears(bank, customer);
  }
}
