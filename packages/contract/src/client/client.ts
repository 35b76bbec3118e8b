import { REFUSAL_STATUSES, Refusal, type RefusalCode, type RefusalDetails } from '../refusal.ts';
import type { ResponseOf, RouteName } from '../route-types.ts';
import { type AnyRequest, type RequestArguments, addressOf } from './request.ts';

export const SERVER_TIME_HEADER = 'x-server-time';
const TIMEOUT_MS = 45_000;
const FILE_TIMEOUT_MS = 180_000;

/** No usable answer came. Unlike a Refusal, this says nothing about whether the request took effect. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor(cause: unknown) {
    super("We can't reach Naira Wallet. Check your connection and try again.", { cause });
  }
}

export interface ClientOptions {
  baseUrl: string;
  headers?: Record<string, string>;
  accessToken?: () => string | undefined;
  /** Called when `refusedToken` is turned down. Answer true to try once more with the current token. */
  renewSignIn?: (refusedToken: string) => Promise<boolean>;
  onServerTime?: (now: Date) => void;
}

/** Answers the route's response, or throws a Refusal or Unreachable. */
export type Client = <Name extends RouteName>(
  name: Name,
  ...request: RequestArguments<Name>
) => Promise<ResponseOf<Name>>;

export function createClient(options: ClientOptions): Client {
  async function call(name: RouteName, request: AnyRequest = {}): Promise<unknown> {
    const token = options.accessToken?.();
    try {
      return await send(options, name, request, token);
    } catch (error) {
      const isSignedOut = error instanceof Refusal && error.code === 'unauthenticated';
      if (!isSignedOut || !token || !(await options.renewSignIn?.(token))) throw error;
      return send(options, name, request, options.accessToken?.());
    }
  }
  return call as Client;
}

async function send(
  options: ClientOptions,
  name: RouteName,
  request: AnyRequest,
  token: string | undefined,
): Promise<unknown> {
  const { method, path } = addressOf(name, request);
  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, request.form || request.isLarge ? FILE_TIMEOUT_MS : TIMEOUT_MS);
  request.signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(options.baseUrl + path, {
      method,
      headers: {
        ...options.headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(request.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: request.form ?? JSON.stringify(request.body),
      signal: controller.signal,
    });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime) options.onServerTime?.(new Date(serverTime));
    return await read(response);
  } catch (error) {
    throw error instanceof Refusal ? error : new Unreachable(error);
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
}

async function read(response: Response): Promise<unknown> {
  if (response.ok) return response.headers.has('content-disposition') ? response.blob() : response.json();

  const { error } = (await response.json()) as {
    error: { code: RefusalCode; message: string } & RefusalDetails;
  };
  const { code, message, ...details } = error;
  if (response.status < 500 && code in REFUSAL_STATUSES) throw new Refusal(code, message, details);
  throw new Error(`The server answered ${response.status}`);
}
