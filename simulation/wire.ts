import { type PaymentEvent, Refusal, type ResponseOf, type RouteName } from '@naira/contract';
import { type AnyRequest, type RequestOf, addressOf } from '@naira/contract/client';
import type { FastifyInstance } from 'fastify';
import { signWebhook } from '../apps/server/src/platform/http/webhook-signature.ts';
import { TEST_SECRETS } from '../apps/server/src/testing/sandbox-driver.ts';

/** The model's amounts are plain numbers. */
type Plain<Value> = Value extends number
  ? number
  : Value extends FormData
    ? Value
    : { [Key in keyof Value]: Plain<Value[Key]> };

export type Caller = <Name extends RouteName>(
  name: Name,
  request?: Plain<Omit<RequestOf<Name>, 'signal'>>,
) => Promise<ResponseOf<Name>>;

export type PostEvent = (
  reference: string,
  amountKobo: number,
  data: Partial<PaymentEvent['data']>,
) => Promise<unknown>;

export interface Wire {
  /** How many requests have been made. */
  operations: number;
  sandbox: Caller;
  signedIn(accessToken: string): Caller;
  postEvent: PostEvent;
}

/** Whole requests, through every hook and schema, but without a socket. */
export function wireTo(server: () => FastifyInstance): Wire {
  async function call(
    headers: Record<string, string>,
    name: RouteName,
    request: AnyRequest = {},
  ): Promise<unknown> {
    const { method, path } = addressOf(name, request);
    const payload = (request.form ?? request.body) as object | undefined;
    const reply = await server().inject({ method: method as 'POST', url: path, headers, payload });
    if (reply.statusCode === 200) return reply.json();
    if (reply.statusCode >= 500) throw new Error(`${name} answered ${reply.statusCode}`);
    const { code, message } = reply.json<{ error: Refusal }>().error;
    // It says that nothing was changed. If that is untrue, the model will find the second change.
    if (code === 'busy') return call(headers, name, request);
    throw new Refusal(code, `${name}: ${message}`);
  }

  const callerWith = (headers: Record<string, string>): Caller =>
    ((name: RouteName, request?: AnyRequest) => {
      wire.operations += 1;
      return call(headers, name, request);
    }) as Caller;

  const wire: Wire = {
    operations: 0,
    sandbox: callerWith({ 'x-sandbox-key': TEST_SECRETS.SANDBOX_KEY }),
    signedIn: (accessToken) => callerWith({ authorization: `Bearer ${accessToken}` }),
    postEvent(reference, amountKobo, details) {
      const data = { reference, amount: amountKobo / 100, currency: 'NGN', status: 'SUCCESSFUL' as const };
      const body = { event: 'transfer.completed', data: { ...data, ...details } };
      const signature = signWebhook(TEST_SECRETS.WEBHOOK_SECRET, JSON.stringify(body));
      return callerWith({ 'x-webhook-signature': signature })('POST /webhooks/payments', { body });
    },
  };
  return wire;
}

/** The answer, or the code of the refusal. */
export function orRefusal<Answer>(request: Promise<Answer>): Promise<Answer | string> {
  return request.catch((error: unknown) => {
    if (error instanceof Refusal) return error.code;
    throw error;
  });
}

export function refusalIn(result: unknown): string | undefined {
  return typeof result === 'string' ? result : undefined;
}
