import { once } from 'node:events';
import { type IncomingHttpHeaders, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type Fields = Record<string, unknown>;
export type Answer = [status: number, body: unknown] | 'hang up' | 'silence';

export interface Call {
  route: string;
  headers: IncomingHttpHeaders;
  /** The query and the JSON body together. */
  fields: Fields;
  /** Any numbers in the path, which the route writes as `:id`. */
  id: string;
}

export interface FakeHttp {
  url: string;
  callsTo(route: string): Call[];
  /** The next call gets this answer, and has no effect. */
  refuseNext(route: string, answer: Answer): void;
  /** The next call has its usual effect, and then gets this answer in place of its own. */
  garbleNext(route: string, answer: Answer): void;
  close(): Promise<void>;
}

export const HTML_PAGE: Answer = [200, '<html><body>Just a moment…</body></html>'];
export const THROTTLED: Answer = [429, { message: 'Too many requests' }];

/** A provider on a loopback port. `admit` answers a call whose credentials are wrong. */
export async function serveFake(
  routes: Record<string, (call: Call) => Answer>,
  admit: (call: Call) => Answer | undefined,
): Promise<FakeHttp> {
  const calls: Call[] = [];
  const faults: { route: string; answer: Answer; hasEffect: boolean }[] = [];

  function answerTo(call: Call): Answer {
    calls.push(call);
    const usual = (): Answer => admit(call) ?? routes[call.route]?.(call) ?? [404, 'Not found'];
    const index = faults.findIndex(({ route }) => route === call.route);
    const [fault] = index < 0 ? [] : faults.splice(index, 1);
    if (fault?.hasEffect) usual();
    return fault?.answer ?? usual();
  }

  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const { pathname, searchParams } = new URL(request.url ?? '', 'http://fake');
      const answer = answerTo({
        route: `${request.method} ${pathname.replace(/\/\d+/, '/:id')}`,
        id: /\/(\d+)/.exec(pathname)?.[1] ?? '',
        headers: request.headers,
        fields: { ...Object.fromEntries(searchParams), ...(JSON.parse(body || '{}') as Fields) },
      });
      if (answer === 'hang up') response.destroy();
      if (typeof answer === 'string') return;
      const [status, reply] = answer;
      response.writeHead(status).end(typeof reply === 'string' ? reply : JSON.stringify(reply));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    callsTo: (wanted) => calls.filter(({ route }) => route === wanted),
    refuseNext: (route, answer) => void faults.push({ route, answer, hasEffect: false }),
    garbleNext: (route, answer) => void faults.push({ route, answer, hasEffect: true }),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
