import { setTimeout as sleep } from 'node:timers/promises';
import type { Order, Outcome, PaymentsProvider } from '../../apps/server/src/providers/payments-provider.ts';
import type { Bank } from '../model/customer.ts';
import { randomFor } from '../random.ts';
import type { PostEvent } from '../wire.ts';
import { type OrderRecord, type Webhook, openRecord, truthOf } from './order-record.ts';

/** The sandbox's customers all have this name, so any account can take a closing payout. */
const HOLDER = 'ADAEZE OKAFOR';
const PENDING: Outcome = { status: 'pending' };

export interface UnreliableProvider {
  /** By provider reference. */
  books: Map<string, OrderRecord>;
  paidTwice: string[];
  /** Once set, every re-query is answered truthfully. */
  hasRecovered: boolean;
  replace(sandbox: PaymentsProvider): PaymentsProvider;
  announce(record: OrderRecord, status: Webhook['status']): Promise<unknown>;
}

export function unreliableProvider(seed: number, bank: Bank, postEvent: PostEvent): UnreliableProvider {
  const provider: UnreliableProvider = {
    books: new Map(),
    paidTwice: [],
    hasRecovered: false,
    announce,
    replace: (sandbox) => ({
      ...sandbox,
      resolveAccount: () => Promise.resolve(HOLDER),
      validateCustomer: () => Promise.resolve({ name: HOLDER }),
      transfer: take,
      payBill: take,
      requery,
    }),
  };

  function recordOf(order: Order): OrderRecord {
    const record = provider.books.get(order.providerReference) ?? openRecord(seed, order);
    provider.books.set(order.providerReference, record);
    return record;
  }

  async function take(order: Order): Promise<Outcome> {
    const record = recordOf(order);
    const { fate, isInvited } = record;
    if (record.turnsMs % 8 === 0) await sleep(record.turnsMs % 7);
    if (!isInvited && (fate === 'is lost' || fate === 'arrives with its resend')) return timeOut();
    record.accepted += 1;
    record.isInvited = false;
    if (record.accepted > 1) {
      provider.paidTwice.push(order.providerReference);
      return PENDING;
    }

    switch (fate) {
      case 'arrives with its resend':
        return { status: 'failed', message: 'Duplicate reference' };
      case 'pays, and times out':
      case 'refuses, and times out':
      case 'goes silent':
        return timeOut();
      case 'pays, and its webhook overtakes the reply':
        await announce(record, 'SUCCESSFUL');
        return PENDING;
      case 'pays, and withholds the token':
        return needsDelivery(record) ? { status: 'successful' } : tellTruth(record);
      default:
        return tellTruth(record);
    }
  }

  async function requery(order: Order): Promise<Outcome> {
    const record = recordOf(order);
    if (provider.hasRecovered) return tellTruth(record);
    if (record.fate === 'goes silent') return PENDING;
    return randomFor(record.label, bank.nowMs).chance(0.25) ? timeOut() : tellTruth(record);
  }

  function tellTruth(record: OrderRecord): Outcome {
    const truth = truthOf(record, bank.nowMs);
    if (truth === 'working') return PENDING;
    if (truth === 'absent') {
      record.isInvited = true;
      return { status: 'not_found' };
    }
    record.isDoubted = false;
    record[truth === 'paid' ? 'saidPaid' : 'saidUnpaid'] = true;
    return truth === 'paid' ? success(record) : { status: 'failed', message: 'Declined' };
  }

  function announce(record: OrderRecord, status: Webhook['status']): Promise<unknown> {
    // A webhook carries no token, and cannot by itself undo a success.
    if (status === 'SUCCESSFUL') record.saidPaid ||= !record.saidUnpaid && !needsDelivery(record);
    else if (record.saidPaid) record.isDoubted = !record.saidUnpaid;
    else record.saidUnpaid = true;
    return postEvent(record.order.providerReference, record.order.amountKobo, { status });
  }

  return provider;
}

function timeOut(): Promise<never> {
  return Promise.reject(new Error('Timed out'));
}

function needsDelivery({ order }: OrderRecord): boolean {
  return order.kind === 'bill' && order.deliverable !== null;
}

function success({ order, undeliveredUnits }: OrderRecord): Outcome {
  if (order.kind !== 'bill' || !order.deliverable) return { status: 'successful' };
  if (order.deliverable === 'token') return { status: 'successful', delivery: { token: '1'.repeat(20) } };
  const pins = Array.from({ length: order.quantity - undeliveredUnits }, () => ({
    pin: '1234',
    serial: 'S1',
  }));
  return { status: 'successful', delivery: { pins }, undeliveredUnits };
}
