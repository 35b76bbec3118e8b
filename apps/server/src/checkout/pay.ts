import { hash } from 'node:crypto';
import {
  type BodyOf,
  type PaymentRouteName,
  Refusal,
  type RefusalCode,
  type Transaction,
} from '@naira/contract';
import { presentTransaction } from '../ledger/present-transaction.ts';
import type { TransactionRow } from '../ledger/schema.ts';
import type { Context } from '../platform/context.ts';
import type { Route, RouteRequest, SignedInCustomer } from '../platform/http/route.ts';
import { authorise } from './authorise.ts';
import { countLookUp } from './look-ups.ts';
import type { Payment, PaymentKind, PaymentPlan } from './payment.ts';
import { awaitFirstAnswer, sendToProvider } from './send.ts';

const FINGERPRINT_LENGTH = 22;
/** These are decided without regard to the payee. */
const UNTELLING: RefusalCode[] = ['unauthenticated', 'reference_conflict'];

/** The one way that a customer's money moves: plan, authorise and debit, then send. Repeating it is safe. */
export async function pay<Details>(
  context: Context,
  kind: PaymentKind<Details>,
  payment: Payment,
  details: Details,
): Promise<TransactionRow> {
  const { transaction, isRepeat } = await authorise(context, {
    userId: payment.userId,
    authority: payment.authority,
    reference: payment.reference.toLowerCase(),
    fingerprint: fingerprintOf([kind.name, ...kind.fingerprint(details)]),
    plan: await planOrRefusal(context, kind, payment.userId, details),
  }).catch(async (error: unknown) => {
    const isTelling = error instanceof Refusal && !UNTELLING.includes(error.code);
    if (isTelling && kind.lookUp && payment.authority !== 'standing order')
      await countLookUp(context, payment.userId, kind.lookUp(details));
    throw error;
  });
  if (transaction.status !== 'pending') return transaction;
  if (!isRepeat) sendToProvider(context, transaction);
  return awaitFirstAnswer(context, transaction);
}

/** The payment that a request with a reference and a PIN asks for. */
function paymentIn({
  userId,
  sessionId,
  body,
}: SignedInCustomer & { body: { reference: string; pin: string } }): Payment {
  return { userId, reference: body.reference, authority: { pin: body.pin, sessionId } };
}

/** Serves a route that pays and answers the Transaction. The details are its body and path parameters. */
export function paymentRoute<Name extends PaymentRouteName>(
  name: Name,
  kind: PaymentKind<NoInfer<BodyOf<Name> & RouteRequest<Name>['params']>>,
): Route {
  async function handle(
    context: Context,
    request: Parameters<typeof paymentIn>[0] & { params: object },
  ): Promise<Transaction> {
    const details = { ...request.body, ...request.params } as never;
    return presentTransaction(context.keys, await pay(context, kind, paymentIn(request), details));
  }
  return { name, handle, confirmsSignInItself: true };
}

export function fingerprintOf(details: unknown[]): string {
  return hash('sha256', JSON.stringify(details), 'base64url').slice(0, FINGERPRINT_LENGTH);
}

async function planOrRefusal<Details>(
  context: Context,
  kind: PaymentKind<Details>,
  userId: string,
  details: Details,
): Promise<PaymentPlan | Refusal> {
  try {
    return await kind.plan(context, userId, details);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
