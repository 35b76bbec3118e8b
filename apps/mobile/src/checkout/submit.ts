import type { RouteName } from '@naira/contract';
import { type AnyRequest, Refusal, topicOf } from '@naira/contract/client';
import { api, refreshTopics } from '../api';
import { rememberPin } from '../state';
import type { Payment, PaymentResponse } from './payment';
import { dropUnconfirmed, isUnconfirmed, keepUnconfirmed } from './unconfirmed';

export type Outcome =
  { kind: 'done'; response: PaymentResponse } | { kind: 'refused'; refusal: Refusal } | { kind: 'unknown' };

const send = api as (name: RouteName, request: AnyRequest) => Promise<PaymentResponse>;

/** Where to find the result of a request that has a reference but makes no transaction. */
const LISTS_BY_ROUTE: Partial<Record<RouteName, 'GET /v1/loans' | 'GET /v1/schedules'>> = {
  'POST /v1/loans': 'GET /v1/loans',
  'POST /v1/schedules': 'GET /v1/schedules',
};

/** Stores the payment, sends it, and forgets it only once the result is certain. */
export async function submitPayment(payment: Payment, pin: string): Promise<Outcome> {
  const { route, params, body, reference } = payment;
  const wasInDoubt = isUnconfirmed(payment);
  keepUnconfirmed(payment);
  try {
    const response = await send(route, { params, body: { ...body, reference, pin } });
    // A repeated reference is answered without a PIN check, so it proves nothing about the PIN.
    if (!wasInDoubt) rememberPin(pin);
    settle(payment);
    return { kind: 'done', response };
  } catch (error) {
    // A conflict means that an earlier try under this reference did go through.
    if (!(error instanceof Refusal) || error.code === 'reference_conflict') return { kind: 'unknown' };
    // Refusing this try says nothing about an earlier one that may still be on its way.
    if (!wasInDoubt) dropUnconfirmed(payment);
    return { kind: 'refused', refusal: error };
  }
}

/** Not found is not failure: the request may yet arrive, so the payment stays unconfirmed. */
export async function lookUpPayment(payment: Payment): Promise<PaymentResponse | 'notFound' | 'unreachable'> {
  const list = LISTS_BY_ROUTE[payment.route] ?? 'GET /v1/transactions';
  const page = await api(list, { query: { reference: payment.reference } }).catch(() => undefined);
  if (!page) return 'unreachable';
  const [result] = page.items;
  if (result) settle(payment);
  return result ?? 'notFound';
}

function settle(payment: Payment): void {
  dropUnconfirmed(payment);
  void refreshTopics([topicOf(payment.route), 'wallet', 'transactions']);
}
