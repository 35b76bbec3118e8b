import { ROUTES, type RouteName, type RouteSpec } from '@naira/contract';
import { addressOf } from '@naira/contract/client';
import { signWebhook } from '../../platform/http/webhook-signature.ts';
import { TEST_SECRETS } from '../sandbox-driver.ts';

/** A request that need not be right. */
export interface Probe {
  token?: string;
  headers?: Record<string, string>;
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean>;
  body?: unknown;
  file?: Uint8Array;
}

export interface Answer {
  status: number;
  contentType: string;
  text: string;
  json?: { error?: { code: string; message: string; field?: string } };
}

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export function specOf(name: RouteName): RouteSpec {
  return ROUTES[name];
}

export function paramsOf(name: RouteName): string[] {
  return name.match(/(?<=:)\w+/g) ?? [];
}

export async function sendProbe(url: string, name: RouteName, probe: Probe): Promise<Answer> {
  const { method, path } = addressOf(name, probe);
  const json = probe.body === undefined ? undefined : JSON.stringify(probe.body);
  const form = probe.file && new FormData();
  form?.set('file', new Blob([new Uint8Array(probe.file ?? [])]), 'upload');
  const secret = name.endsWith('/pos') ? TEST_SECRETS.POS_WEBHOOK_SECRET : TEST_SECRETS.WEBHOOK_SECRET;

  const response = await fetch(url + path, {
    method,
    redirect: 'manual',
    body: form ?? json,
    headers: {
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...(probe.token && { authorization: `Bearer ${probe.token}` }),
      ...(specOf(name).access === 'webhook' && { 'x-webhook-signature': signWebhook(secret, json ?? '') }),
      ...probe.headers,
    },
  });
  const [contentType = ''] = (response.headers.get('content-type') ?? '').split(';');
  const text = await response.text();
  const answer = { status: response.status, contentType, text };
  return contentType === 'application/json' ? { ...answer, json: JSON.parse(text) as object } : answer;
}

/** An answer without its data, for telling whether two requests were treated alike. */
export function verdictOf({ status, json }: Answer): string {
  return json?.error ? `${status} ${json.error.code}: ${json.error.message}` : String(status);
}
