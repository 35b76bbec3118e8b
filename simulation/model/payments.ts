import type { OrderRecord } from '../provider/order-record.ts';
import { type Bank, type Customer, book, credit, naira } from './customer.ts';

export interface Cost {
  amountKobo: number;
  feeKobo: number;
  dutyKobo: number;
  isTransfer: boolean;
}

/** A payment through the provider. It follows what the provider has said, never what the server shows. */
export interface SentPayment extends Cost {
  id: string;
  sentOn: number;
  status: 'pending' | 'paid' | 'refunded';
  order: OrderRecord;
}

export function transferCost(bank: Bank, amountKobo: number): Cost {
  const feeKobo = naira(amountKobo <= naira(5000) ? 10 : amountKobo <= naira(50_000) ? 25 : 50);
  const dutyKobo = bank.leviesOn && amountKobo >= naira(10_000) ? naira(50) : 0;
  return { amountKobo, feeKobo, dutyKobo, isTransfer: true };
}

export function billCost(amountKobo: number): Cost {
  return { amountKobo, feeKobo: 0, dutyKobo: 0, isTransfer: false };
}

export function allowanceLeft(bank: Bank, payer: Customer): number {
  return naira(payer.isVerified ? 1_000_000 : 200_000) - sentToday(bank, payer);
}

export function isOverLimit(bank: Bank, payer: Customer, amountKobo: number): boolean {
  return amountKobo > allowanceLeft(bank, payer) || (!payer.isVerified && amountKobo > naira(50_000));
}

export function refusalFor(bank: Bank, payer: Customer, cost: Cost): string | undefined {
  if (cost.isTransfer && isOverLimit(bank, payer, cost.amountKobo)) return 'limit_exceeded';
  return cost.amountKobo + cost.feeKobo + cost.dutyKobo > payer.balanceKobo
    ? 'insufficient_funds'
    : undefined;
}

export function charge(
  bank: Bank,
  payer: Customer,
  { amountKobo, feeKobo, dutyKobo, isTransfer }: Cost,
): void {
  payer.balanceKobo -= amountKobo + feeKobo + dutyKobo;
  book(bank, 'fee', feeKobo);
  book(bank, 'stamp_duty', dutyKobo);
  if (isTransfer) payer.sent = { on: bank.today, kobo: sentToday(bank, payer) + amountKobo };
}

export function noteSuccess(payer: Customer, amountKobo: number): void {
  if (!payer.referrer || !payer.isVerified || amountKobo < naira(1000)) return;
  payer.referrer.commissionKobo += naira(500);
  payer.referrer = undefined;
}

export function isUnsettled({ status, order }: SentPayment): boolean {
  return status === 'pending' || order.isDoubted;
}

/** Books whatever the provider has told the server since the last call. */
export function hearProvider(bank: Bank, payer: Customer): void {
  for (const payment of payer.payments) {
    if (payment.status === 'pending' && payment.order.saidPaid) succeed(bank, payer, payment);
    if (payment.status !== 'refunded' && payment.order.saidUnpaid) refund(bank, payer, payment);
  }
  payer.payments = payer.payments.filter(
    (payment) => isUnsettled(payment) || payment.order.webhooks.length > 0,
  );
}

function succeed(bank: Bank, payer: Customer, payment: SentPayment): void {
  const { spentKobo } = payment.order;
  payment.status = 'paid';
  book(bank, 'pending', -payment.amountKobo);
  book(bank, 'provider_float', spentKobo);
  credit(bank, payer, payment.amountKobo - spentKobo);
  noteSuccess(payer, spentKobo);
}

function refund(bank: Bank, payer: Customer, payment: SentPayment): void {
  const { status, amountKobo, feeKobo, dutyKobo } = payment;
  const backKobo = status === 'paid' ? payment.order.spentKobo : amountKobo;
  payment.status = 'refunded';
  book(bank, status === 'paid' ? 'provider_float' : 'pending', -backKobo);
  book(bank, 'fee', -feeKobo);
  book(bank, 'stamp_duty', -dutyKobo);
  if (payment.isTransfer && payment.sentOn === bank.today) payer.sent.kobo -= amountKobo;
  if (payer.standing === 'leaving') payer.standing = 'open';
  credit(bank, payer, backKobo + feeKobo + dutyKobo);
}

function sentToday({ today }: Bank, { sent }: Customer): number {
  return sent.on === today ? sent.kobo : 0;
}
