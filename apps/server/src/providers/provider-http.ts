import { SECOND_MS } from '@naira/rules';

export interface Reply {
  status: number;
  /** Undefined unless the reply was JSON. */
  body: unknown;
  /** For a reply that the adapter cannot use. It names the call and the status, and quotes nothing. */
  unusable(): Error;
}

export interface ProviderHttp {
  get(path: string, query?: Record<string, string>): Promise<Reply>;
  post(path: string, body: unknown): Promise<Reply>;
}

interface Provider {
  name: string;
  url: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Shorter than the wait for a payment's first re-query, so that the two never overlap. */
const USUAL_TIMEOUT_MS = 20 * SECOND_MS;
const LONGEST_REPLY_BYTES = 4_000_000;

/** Never retries. It throws when there is no whole reply, and its errors hold no header, query or body. */
export function providerHttp({ name, url, headers, timeoutMs = USUAL_TIMEOUT_MS }: Provider): ProviderHttp {
  async function call(method: string, path: string, search: string, body?: string): Promise<Reply> {
    const failure = (what: string): Error => new Error(`${name} ${what} (${method} ${path})`);
    const signal = AbortSignal.timeout(timeoutMs);
    const exchange = async (): Promise<[number, string | undefined]> => {
      const response = await fetch(url + path + search, {
        method,
        body,
        signal,
        // A redirect would carry the keys to another host.
        redirect: 'error',
        headers: { accept: 'application/json', 'content-type': 'application/json', ...headers },
      });
      return [response.status, await boundedText(response)];
    };

    const [status, text] = await exchange().catch(() => {
      throw failure(signal.aborted ? 'timed out' : 'could not be reached');
    });
    if (text === undefined) throw failure('sent too long a reply');
    return { status, body: parsed(text), unusable: () => failure(`gave an unusable HTTP ${status} reply`) };
  }

  return {
    get: (path, query) => call('GET', path, query ? `?${new URLSearchParams(query)}` : ''),
    post: (path, body) => call('POST', path, '', JSON.stringify(body)),
  };
}

async function boundedText(response: Response): Promise<string | undefined> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    bytes += chunk.length;
    if (bytes > LONGEST_REPLY_BYTES) return undefined;
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

export function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
