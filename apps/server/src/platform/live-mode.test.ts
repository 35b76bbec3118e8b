import { ROUTES } from '@naira/contract';
import { pino } from 'pino';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startFakes } from '../testing/fakes/fakes.ts';
import { PASSWORD, newDevice, newPhone } from '../testing/sign-up.ts';
import { refusalOf, startTestServer, useTestServer } from '../testing/test-server.ts';

const fakes = await startFakes();
afterAll(() => fakes.close());

const FINGERPRINT = Array(16).fill('0A:FF').join(':');
const env = { ...fakes.env, WALLET_MODE: 'live', STAMP_DUTY: 'on' };
const logged: string[] = [];
const server = useTestServer({
  env: { ...env, ANDROID_CERTIFICATES: FINGERPRINT.toLowerCase(), APPLE_APP_IDS: 'ABCDE12345.ng.wallet' },
  log: pino({ level: 'trace' }, { write: (line) => void logged.push(line) }),
});

test('no sandbox route exists, even for a caller with the key', async () => {
  const names = Object.keys(ROUTES).filter(
    (name) => /sandbox/.test(name) || ROUTES[name].access === 'sandbox',
  );
  expect(names.length).toBeGreaterThan(5);
  for (const name of names) expect((await refusalOf(server.sandbox(name))).code).toBe('not_found');
  expect(await (await fetch(`${server.url}/openapi.json`)).text()).not.toContain('/sandbox/');
});

test('a one-time code reaches the phone, and no reply, log or table', async () => {
  const phone = newPhone();
  const challenge = await server.api('POST /v1/auth/sign-up', {
    body: { phone, firstName: 'Ada', lastName: 'Obi', email: 'ada@example.com' },
  });
  await server.context.dueWork.drain();
  const [code] = /^\d{6}/.exec(fakes.termii.textsTo(phone)[0]!)!;
  const outbox = await server.context.db.selectFrom('outbox').selectAll().execute();
  await server.api('POST /v1/auth/sign-up/finish', {
    body: { challengeId: challenge.challengeId, code, device: newDevice(), password: PASSWORD },
  });

  expect(logged.join()).toContain('POST /v1/auth/sign-up');
  expect(JSON.stringify([challenge, logged, outbox])).not.toMatch(
    new RegExp(`(?<![\\da-f])${code}(?![\\da-f])`),
  );
});

test('a reply carries HSTS, and an id that its line in the log shares', async () => {
  const { headers } = await fetch(`${server.url}/v1/config`);
  expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
  await expect
    .poll(() => logged.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ reqId: headers.get('x-request-id'), route: 'GET /v1/config' }));
});

test('the passkey association files follow the settings', async () => {
  const read = async (name: string) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['ABCDE12345.ng.wallet'] },
  });
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'ng.nairawallet.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('a live database cannot be opened as a sandbox', async () => {
  await expect(startTestServer(server.database)).rejects.toThrow('This is a live database');
});

describe('a proxy', () => {
  test('that reports plain HTTP is refused, and so is a plain request that went round it', async () => {
    const downgraded = await fetch(`${server.url}/v1/config`, { headers: { 'x-forwarded-proto': 'http' } });
    expect(downgraded.status).toBe(403);

    const node = await startTestServer(server.database, { env: { ...env, TRUSTED_PROXIES: '192.0.2.0/24' } });
    const claimed = await fetch(`${node.url}/v1/config`, { headers: { 'x-forwarded-proto': 'https' } });
    const probe = await fetch(`${node.url}/ready`);
    await node.stop();
    expect([claimed.status, probe.status]).toEqual([403, 200]);
  });

  describe.each([
    [undefined, '127.0.0.1'],
    ['192.0.2.0/24', '127.0.0.1'],
    ['127.0.0.0/8', '198.51.100.7'],
  ])('declared as %s', (TRUSTED_PROXIES, address) => {
    const node = useTestServer({ env: { TRUSTED_PROXIES } });

    test(`gives the client's address as ${address}`, async () => {
      const health = node.context.features
        .flatMap(({ routes = [] }) => routes)
        .find(({ name }) => name === 'GET /health')!;
      const handle = vi.spyOn(health, 'handle');
      await fetch(`${node.url}/health`, { headers: { 'x-forwarded-for': '203.0.113.1, 198.51.100.7' } });
      expect(handle.mock.lastCall?.[1]).toMatchObject({ address });
      handle.mockRestore();
    });
  });
});
