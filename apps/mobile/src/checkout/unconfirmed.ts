import { useSnapshot } from 'valtio';
import { deepClone } from 'valtio/utils';
import { storedState } from '../state';
import type { Payment } from './payment';

/** Payments that were sent and whose result this phone has not seen. */
const unconfirmed = storedState<{ payments: Payment[] }>('unconfirmed-payments', () => ({ payments: [] }));

export function unconfirmedPayments(): Payment[] {
  return deepClone(unconfirmed.payments);
}

export function useUnconfirmedPayments(): readonly Payment[] {
  return useSnapshot(unconfirmed).payments as readonly Payment[];
}

export function keepUnconfirmed(payment: Payment): void {
  unconfirmed.payments = [...othersThan(payment), deepClone(payment)];
}

export function dropUnconfirmed(payment: Payment): void {
  unconfirmed.payments = othersThan(payment);
}

export function isUnconfirmed({ reference }: Payment): boolean {
  return unconfirmed.payments.some((payment) => payment.reference === reference);
}

/** Filling in the same payment again, while its first try is in doubt, must not make a second one. */
export function unconfirmedTwinOf(payment: Payment): Payment | undefined {
  const essenceOf = ({ route, params, summary }: Payment): string =>
    JSON.stringify([route, params, summary.amountKobo, summary.name, summary.detail]);
  return unconfirmedPayments().find((earlier) => essenceOf(earlier) === essenceOf(payment));
}

function othersThan({ reference }: Payment): Payment[] {
  return unconfirmedPayments().filter((payment) => payment.reference !== reference);
}
