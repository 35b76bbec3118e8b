import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIVE_PATH } from '@naira/contract';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { photoForm } from '../apps/server/src/testing/photos.ts';
import type { TestCustomer } from '../apps/server/src/testing/sandbox-driver.ts';
import { type ServerProcess, startServerProcess } from '../apps/server/src/testing/server-process.ts';

const MEGABYTE = 1024 * 1024;
const HEAP_CAP_MB = 200;
/** Files are held outside the heap, where only the operating system sees them. */
const MOST_GROWTH_MB = 400;
const FILE_START = '--b\r\ncontent-disposition: form-data; name="file"; filename="f"\r\n\r\n';
const FILE_END = '\r\n--b--\r\n';
const UPLOADS = '/v1/uploads?purpose=chat_photo';

let server: ServerProcess;
let ada: TestCustomer;
let watch: NodeJS.Timeout;
const memoryMb: number[] = [];
const times = <Item>(count: number, make: () => Item): Item[] => Array.from({ length: count }, make);

test.describe.configure({ mode: 'default', timeout: 120_000 });

test.beforeAll(async () => {
  server = await startServerProcess({ env: { NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` } });
  const measure = () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(server.process.pid)])) / 1024;
  watch = setInterval(() => memoryMb.push(measure()), 200);
});
test.beforeEach(async () => void (ada = await server.customer()));
test.afterEach(async () => {
  expect(await ada.balance(), 'Others are still served').toBe(0);
  expect(Math.max(...memoryMb) - memoryMb[0]!).toBeLessThan(MOST_GROWTH_MB);
  expect(server.output()).not.toContain('A request failed');
});
test.afterAll(() => {
  clearInterval(watch);
  return server.stop();
});

function post(path: string, { accessToken }: TestCustomer, headers: object = {}): ClientRequest {
  const type = path === UPLOADS ? 'multipart/form-data; boundary=b' : 'application/json';
  const authorization = `Bearer ${accessToken}`;
  return request(server.url + path, {
    method: 'POST',
    agent: false,
    headers: { authorization, 'content-type': type, connection: 'keep-alive', ...headers },
  }).on('error', () => undefined);
}

async function codeOf(sent: ClientRequest): Promise<string | undefined> {
  const [response] = (await once(sent, 'response')) as [IncomingMessage];
  const { error } = (await json(response)) as { error?: { code: string } };
  sent.destroy();
  return error?.code;
}

/** Resolves when the bytes have left, with the request still open. */
async function startUpload(sender: TestCustomer, bytes: Buffer): Promise<ClientRequest> {
  const sent = post(UPLOADS, sender);
  sent.write(FILE_START);
  await new Promise((resolve) => sent.write(bytes, resolve));
  return sent;
}

const upload = async (sender: TestCustomer, bytes: Buffer) =>
  codeOf((await startUpload(sender, bytes)).end(FILE_END));

test('an oversized body or file is refused without waiting for its end', async () => {
  const sender = await server.customer();
  for (const path of ['/v1/transfers', UPLOADS]) {
    const promised = post(path, sender, { 'content-length': 2 ** 31 });
    promised.flushHeaders();
    expect(await codeOf(promised)).toBe('too_large');
  }

  const endlessJson = post('/v1/transfers', sender);
  endlessJson.write(`{"narration": "${'x'.repeat(70_000)}`);
  expect(await codeOf(endlessJson)).toBe('too_large');

  const endlessFile = post(UPLOADS, sender);
  endlessFile.write(FILE_START + 'x'.repeat(11 * MEGABYTE));
  expect(await codeOf(endlessFile)).toBe('too_large');
});

test('deep nesting and wide lists are refused', async () => {
  const sender = await server.customer();
  const send = (body: string) => codeOf(post('/v1/loans', sender).end(body));
  const deep = `{"reason": ${'['.repeat(30_000)}${']'.repeat(30_000)}}`;
  const wide = JSON.stringify({ guarantorPhones: times(30_000, () => 0) });
  expect(new Set(await Promise.all(times(50, () => send(deep))))).toEqual(new Set(['too_large']));
  expect(new Set(await Promise.all(times(50, () => send(wide))))).toEqual(new Set(['too_large']));
});

test('600 MB of uploads at once are shed, and abandoned ones give their room back', async () => {
  const senders = await Promise.all(times(6, () => server.customer()));
  const junk = Buffer.alloc(10 * MEGABYTE, 'x');
  const startAll = (some: TestCustomer[]) =>
    Promise.all(some.flatMap((sender) => times(10, () => startUpload(sender, junk))));

  const codes = await Promise.all((await startAll(senders)).map((sent) => codeOf(sent.end(FILE_END))));
  expect(new Set(codes)).toEqual(new Set(['busy', 'invalid_input']));

  for (const sent of await startAll([ada])) sent.destroy();
  await expect.poll(() => upload(ada, junk), { timeout: 30_000 }).toBe('invalid_input');
  await ada.api('POST /v1/uploads', { query: { purpose: 'chat_photo' }, form: await photoForm() });
});

test('small files that would decode to too many pixels are refused', async () => {
  const create = { width: 8100, height: 8100, channels: 3, background: 'white' } as const;
  const bomb = await sharp({ create }).png().toBuffer();
  expect(new Set(await Promise.all(times(20, () => upload(ada, bomb))))).toEqual(new Set(['invalid_input']));
});

test('a flood from one customer is limited', async () => {
  const { api } = await server.customer();
  const codes: unknown[] = [];
  const ask = () =>
    api('GET /v1/banks').then(
      () => 'served',
      ({ code }: { code: string }) => code,
    );
  for (let round = 0; round < 13; round++) codes.push(...(await Promise.all(times(100, ask))));
  expect(codes.filter((code) => code === 'served')).toHaveLength(1200);
  expect(codes.at(-1)).toBe('rate_limited');
});

test.describe('sockets', () => {
  async function open(greeting?: string): Promise<WebSocket> {
    const socket = new WebSocket(server.url.replace('http', 'ws') + LIVE_PATH).on('error', () => undefined);
    await once(socket, 'open');
    if (greeting) socket.send(greeting);
    return socket;
  }
  async function listen({ accessToken }: TestCustomer): Promise<WebSocket> {
    const socket = await open(JSON.stringify({ accessToken }));
    await once(socket, 'message');
    return socket;
  }
  const stillOpen = (sockets: WebSocket[]) =>
    sockets.filter(({ readyState }) => readyState === WebSocket.OPEN);

  test('a long message closes its socket', async () => {
    expect((await once(await open('x'.repeat(5000)), 'close'))[0]).toBe(1009);
  });

  test("one customer keeps their newest 20, and drops nobody else's", async () => {
    const [hers, greedy] = [await listen(ada), await server.customer()];
    const his: WebSocket[] = [];
    while (his.length < 30) his.push(await listen(greedy));
    await expect
      .poll(() => stillOpen(his).map((socket) => his.indexOf(socket)))
      .toEqual([...his.keys()].slice(10));
    expect(stillOpen([hers])).toHaveLength(1);
  });

  test('a crowd that never signs in is cut to 1,000, and keeps nobody out', async () => {
    const hers = await listen(ada);
    const crowd: WebSocket[] = [];
    const closeCodes: number[] = [];
    while (crowd.length < 1200) {
      const joined = await Promise.all(times(100, () => open()));
      crowd.push(...joined.map((socket) => socket.on('close', (code) => closeCodes.push(code))));
    }
    // Dropped without a closing handshake, unlike one that merely took too long to greet.
    await expect.poll(() => closeCodes.filter((code) => code === 1006).length).toBe(200);
    expect(stillOpen([hers, await listen(ada)])).toHaveLength(2);
  });
});
