import assert from 'node:assert/strict';
import type { Case, Proposed } from '@naira/contract';
import { MINUTE_MS } from '../model/calendar.ts';
import { type Customer, book, credit, naira } from '../model/customer.ts';
import { truthOf } from '../provider/order-record.ts';
import { type Action, type Household, note } from '../world.ts';

export const adjust: Action = async (home, customer) => {
  const { bank, random } = home;
  const isCredit = customer.balanceKobo === 0 || random.chance(0.5);
  const amountKobo = random.between(1, isCredit ? naira(5000) : customer.balanceKobo);
  const proposed = await home.staff('POST /ops/v1/customers/:id/adjustments', {
    params: { id: customer.id },
    body: { direction: isCredit ? 'in' : 'out', amountKobo, narration: 'Correction', reason: 'Our mistake' },
  });
  await approve(home, proposed);
  const changeKobo = isCredit ? amountKobo : -amountKobo;
  book(bank, 'adjustments', -changeKobo);
  credit(bank, customer, changeKobo);
  note(home.world, 'adjustment');
};

/** Staff telephone a silent provider, and settle the case that its payment must by now have opened. */
export const settleStuck: Action = async (home, customer) => {
  const { nowMs } = home.bank;
  const payment = customer.payments.find(
    ({ status, order: { fate, order } }) =>
      status === 'pending' && fate === 'goes silent' && nowMs - order.submittedAt.getTime() >= 10 * MINUTE_MS,
  );
  if (!payment) return;
  const item = (await openCases(home, customer)).find(({ transactionId }) => transactionId === payment.id);
  assert(item, `Payment ${payment.id} is stuck and has no case`);

  const { order } = payment;
  const paid = truthOf(order, nowMs) === 'paid';
  // Staff can settle only the whole of an order.
  if (paid && order.undeliveredUnits > 0) return;
  const body = { paid, reason: 'The provider confirmed it' };
  await approve(
    home,
    await home.staff('POST /ops/v1/cases/:id/settlement', { params: { id: item.id }, body }),
  );
  order[paid ? 'saidPaid' : 'saidUnpaid'] = true;
  note(home.world, 'settlement by staff');
};

export async function openCases({ staff }: Household, { id }: Customer): Promise<Case[]> {
  return (await staff('GET /ops/v1/cases', { query: { status: 'open', customerId: id, limit: 100 } })).items;
}

function approve({ approver }: Household, { approvalId }: Proposed): Promise<unknown> {
  return approver('POST /ops/v1/approvals/:id/decision', {
    params: { id: approvalId ?? '' },
    body: { approve: true, note: 'Checked' },
  });
}
