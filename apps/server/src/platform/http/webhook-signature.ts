import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '@naira/contract';
import { isSameSecret } from '../keys.ts';

export function signWebhook(secret: string, body: Buffer | string): string {
  return createHmac('sha256', secret).update(body).digest('hex');
}

export function requireSignature(
  secret: string,
  request: { headers: IncomingHttpHeaders; rawBody: Buffer },
): void {
  const given = String(request.headers['x-webhook-signature']).toLowerCase();
  if (!isSameSecret(given, signWebhook(secret, request.rawBody))) {
    throw new Refusal('unauthenticated', 'x-webhook-signature is missing or does not match the body.');
  }
}
