import { once } from 'node:events';
import { LIVE_PATH, LIVE_UNAUTHENTICATED, ROUTES } from '@naira/contract';
import { naira } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import WebSocket from 'ws';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

describe('a body that cannot be used', () => {
  test.each([
    ['cut short', '{"pin": "12', 400, 'could not be read'],
    ['a list', '[]', 400, 'must be object'],
    ['missing a field', '{}', 400, 'pin is required'],
    ['of the wrong type', '{"pin": 1234}', 400, 'pin must be 4 digits'],
    ['poisoned', '{"__proto__": {"pin": "1234"}}', 400, 'could not be read'],
    ['too deep', `{"pin": ${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 413, 'nested more than 12'],
    ['too wide', JSON.stringify({ pin: Array(2001).fill(0) }), 413, 'more than 2000 values'],
    ['too long', JSON.stringify({ pin: 'x'.repeat(70_000) }), 413, 'at most 64 kB'],
  ])('%s is refused with its cause', async (_kind, body, status, cause) => {
    const headers = {
      authorization: `Bearer ${(await server.customer()).accessToken}`,
      'content-type': 'application/json',
    };
    const response = await fetch(`${server.url}/v1/pin/check`, { method: 'POST', headers, body });
    expect([response.status, (await response.json()).error.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  });
});

describe("a script's request", () => {
  async function send({ accessToken }, path, body?, type = 'application/json') {
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': type };
    const method = body ? 'POST' : 'GET';
    return (await fetch(server.url + path, { method, headers, body: body && JSON.stringify(body) })).json();
  }

  test('may write an optional field as null or empty, but not a required or unknown one', async () => {
    const ada = await server.customer({ balanceKobo: naira(6000) });
    const buy = (fields) => send(ada, '/v1/bills', { ...ada.pay(), billerCode: 'waec', ...fields });
    expect((await buy({ pin: null })).error.field).toBe('pin');
    expect((await buy({ quantty: null })).error.field).toBe('quantty');
    expect((await buy({ quantity: 0 })).error.field).toBe('quantity');
    expect(await buy({ productCode: null, customerId: '', quantity: null })).toMatchObject({
      status: 'successful',
      quantity: 1,
    });
  });

  test('gets a full page and a cursor when it asks for more', async () => {
    const ada = await server.customer();
    await Promise.all(Array.from({ length: 101 }, () => server.deposit(ada, naira(1))));
    const { items, nextCursor } = await send(ada, '/v1/transactions?limit=500');
    expect([items.length, nextCursor]).toEqual([100, items.at(-1).id]);
  });

  test('is told which content type to send', async () => {
    const { error } = await send(await server.customer(), '/v1/pin/check', { pin: '1234' }, 'text/plain');
    expect(error.message).toContain('application/json');
  });

  test("links a terminal with no label and its serial number's punctuation", async () => {
    const [ada, staff] = [await server.customer(), await server.staff()];
    const link = await send(ada, '/v1/pos/terminals', { serial: 'S/N: mp_35/07.1', terminalId: '2033AB01' });
    expect(await send(staff, `/ops/v1/pos/terminals/${link.id}/decision`, { approve: true })).toMatchObject({
      serial: 'MP35071',
      label: 'POS 2033AB01',
      status: 'active',
    });
  });

  test('reads the count of wrong PINs, and why identity was rejected', async () => {
    const ada = await server.customer({ kycStatus: 'rejected' });
    await send(ada, '/v1/pin/check', { pin: ada.wrongPin });
    expect(await send(ada, '/v1/me')).toMatchObject({ pinFailCount: 1, kycNote: expect.any(String) });
  });
});

test('every route of the contract is served once and is in the OpenAPI document', async () => {
  const served = server.context.features.flatMap((feature) => feature.routes ?? []).map(({ name }) => name);
  expect(served.sort()).toEqual(Object.keys(ROUTES).sort());

  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(documented.sort()).toEqual(served);
});

describe('the live socket', () => {
  async function listen(accessToken) {
    const socket = new WebSocket(server.url.replace('http', 'ws') + LIVE_PATH);
    const events = [];
    socket.on('message', (message) => events.push(JSON.parse(String(message))));
    const closeCode = once(socket, 'close').then(([code]) => code);
    await once(socket, 'open');
    socket.send(JSON.stringify({ accessToken }));
    await Promise.race([once(socket, 'message'), closeCode]);
    return { socket, events, closeCode };
  }

  test('tells the owner of a credit, and nobody else', async () => {
    const [ada, bola] = [await server.customer(), await server.customer()];
    const [hers, his] = [await listen(ada.accessToken), await listen(bola.accessToken)];
    await server.deposit(ada, naira(100));
    await expect
      .poll(() => hers.events.at(-1), { timeout: 10_000 })
      .toMatchObject({ topics: expect.arrayContaining(['wallet']) });
    expect(his.events).toEqual([{ type: 'ready' }]);
  });

  test('closes on a stranger, on log out, and on an oversized message', async () => {
    expect(await (await listen('nonsense')).closeCode).toBe(LIVE_UNAUTHENTICATED);
    expect(await (await listen('x'.repeat(5000))).closeCode).toBe(1009);

    const ada = await server.customer();
    const { closeCode } = await listen(ada.accessToken);
    await ada.api('POST /v1/auth/log-out');
    expect(await closeCode).toBe(LIVE_UNAUTHENTICATED);
  });
});
