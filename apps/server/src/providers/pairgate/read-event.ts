import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '@naira/contract';
import type { Db } from '../../platform/database/tables.ts';
import { signWebhook } from '../../platform/http/webhook-signature.ts';
import { isSameSecret } from '../../platform/keys.ts';
import type { Outcome } from '../payments-provider.ts';
import { at, textAt } from '../read-json.ts';
import { findOrder, keepCode } from './order-codes.ts';
import { pairgateOutcome } from './pairgate.ts';

interface SignedRequest {
  headers: IncomingHttpHeaders;
  rawBody: Buffer;
  body: unknown;
}

/** A replay needs no guard of its own, since hearing a result twice changes nothing. */
export async function readPairgateEvent(
  db: Db,
  secret: string,
  { headers, rawBody, body }: SignedRequest,
): Promise<{ providerReference: string | undefined; outcome: Outcome }> {
  const signed = Buffer.concat([Buffer.from(`${String(headers['x-pairgate-timestamp'])}.`), rawBody]);
  if (!isSameSecret(headers['x-pairgate-signature'], signWebhook(secret, signed)))
    throw new Refusal('unauthenticated', 'x-pairgate-signature is missing or does not match the body.');

  const event = at(body, 'data') ?? body;
  const [ours, code] = [textAt(event, 'reference'), textAt(event, 'reference_code')];
  // This is how a purchase whose reply was lost becomes one that we can ask about.
  if (ours && code) await keepCode(db, ours, code);
  const known = code ? await findOrder(db, 'code', code) : undefined;
  return { providerReference: known?.providerReference ?? ours, outcome: pairgateOutcome(event) };
}
