import { once } from 'node:events';
import { type Access, LIVE_PATH, LIVE_UNAUTHENTICATED, STAFF_ROLES, hasRole } from '@naira/contract';
import { DAY_MS } from '@naira/rules';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { signAccessToken } from '../identity/access-tokens.ts';
import { deriveKeys } from '../platform/keys.ts';
import { askToDelete, decideDeletion, waitingDeletion } from '../testing/deletions.ts';
import { exampleRequest } from '../testing/probing/examples.ts';
import { ROUTE_NAMES, type Probe, sendProbe, specOf } from '../testing/probing/probe.ts';
import { secondApproval } from '../testing/second-approval.ts';
import { useTestServer } from '../testing/test-server.ts';

/** Adding to either list lets in anyone on the internet. Do it on purpose. */
const PUBLIC_ROUTES = [
  'GET /health',
  'GET /r',
  'GET /r/:verificationCode',
  'GET /v1/config',
  'GET /v1/receipts/:verificationCode',
  'POST /ops/v1/auth/set-up',
  'POST /ops/v1/auth/sign-in',
  'POST /v1/auth/codes/check',
  'POST /v1/auth/codes/resend',
  'POST /v1/auth/identity-review',
  'POST /v1/auth/identity-review/:challengeId/selfie',
  'POST /v1/auth/passkey-options',
  'POST /v1/auth/password-reset',
  'POST /v1/auth/password-reset/finish',
  'POST /v1/auth/refresh',
  'POST /v1/auth/sign-in',
  'POST /v1/auth/sign-in/finish',
  'POST /v1/auth/sign-up',
  'POST /v1/auth/sign-up/finish',
  'POST /v1/auth/sign-up/passkey-options',
  'POST /webhooks/flutterwave',
  'POST /webhooks/pairgate',
  'POST /webhooks/payments',
  'POST /webhooks/pos',
  'POST /webhooks/vtpass',
];
const OUTSIDE_THE_CONTRACT = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /openapi.json',
  'GET /ready',
  'GET /v1/live',
];

const server = useTestServer();
const routesWith = (...accesses: Access[]) =>
  ROUTE_NAMES.filter((name) => accesses.includes(specOf(name).access));
const CUSTOMER_ROUTES = routesWith('customer');
const STAFF_ROUTES = routesWith(...STAFF_ROLES, 'sandbox');

/** The routes that did not answer with `status`. Each is sent a valid request, so that nothing else stops it. */
async function exceptions(names: typeof ROUTE_NAMES, caller: Probe, status: number) {
  const found: string[] = [];
  for (const name of names) {
    const answer = await sendProbe(server.url, name, { ...exampleRequest(name), ...caller });
    if (answer.status !== status) found.push(`${name}: ${answer.status} ${answer.text.slice(0, 120)}`);
  }
  return found;
}

async function socketCloseCode(accessToken: string | undefined) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + LIVE_PATH);
  socket.on('open', () => socket.send(JSON.stringify({ accessToken })));
  socket.on('message', () => socket.close());
  return ((await once(socket, 'close')) as [number])[0];
}

test('only the listed routes need no sign-in', () => {
  expect(routesWith('public', 'webhook').sort()).toEqual(PUBLIC_ROUTES);
});

test('nothing else is served outside the contract', () => {
  const parents: string[] = [];
  const served = server.server
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent = '', part = '', methods = ''] = /^(.*)[├└]── (\S+)(?: \((.*)\))?/.exec(line) ?? [];
      parents.splice(indent.length / 4, Infinity, part);
      return methods.split(', ').map((method) => `${method} ${parents.join('')}`);
    });
  const shapeOf = (name: string) => name.replace(/:[\w|:]+/g, ':');
  const declared = new Set(ROUTE_NAMES.map(shapeOf));
  const others = served.filter((name) => /^(?!HEAD)\w/.test(name) && !declared.has(shapeOf(name)));
  expect(others.sort()).toEqual(OUTSIDE_THE_CONTRACT);
});

test('a path says who it is for', () => {
  expect(CUSTOMER_ROUTES.filter((name) => !/ \/(v1|sandbox\/me)\//.test(name))).toEqual([]);
  expect(STAFF_ROUTES.filter((name) => !/ \/(ops\/v1|sandbox)\//.test(name))).toEqual([]);
});

test('a webhook with a wrong signature is refused', async () => {
  const signed = routesWith('webhook').filter((name) => /payments|pos/.test(name));
  expect(await exceptions(signed, { headers: { 'x-webhook-signature': '00'.repeat(32) } }, 401)).toEqual([]);
});

describe('every other route, and the socket, refuses', () => {
  const claimsOf = (token: string) => {
    const { sub = '', sid } = decodeJwt(token);
    return { audience: 'customer', subject: sub, sessionId: String(sid) } as const;
  };
  let genuine: string;
  beforeAll(async () => void (genuine = (await server.customer()).accessToken));

  const strangers: Record<string, () => Promise<string | undefined> | string | undefined> = {
    'no token': () => undefined,
    'an unsigned token': () => new UnsecuredJWT(decodeJwt(genuine)).encode(),
    'a token signed with another key': () =>
      signAccessToken({ ...server.context, keys: deriveKeys(['x'.repeat(40)]) }, claimsOf(genuine), DAY_MS),
    'an expired token': () => signAccessToken(server.context, claimsOf(genuine), -DAY_MS),
  };
  test.each(Object.entries(strangers))('%s', async (_, makeToken) => {
    const caller = { token: await makeToken(), headers: { 'x-sandbox-key': 'a guess' } };
    expect(await exceptions([...CUSTOMER_ROUTES, ...STAFF_ROUTES], caller, 401)).toEqual([]);
    expect(await socketCloseCode(caller.token)).toBe(LIVE_UNAUTHENTICATED);
  });

  test('but those tokens are made as a good one is', async () => {
    const token = await signAccessToken(server.context, claimsOf(genuine), DAY_MS);
    expect(await exceptions(['GET /v1/me'], { token }, 200)).toEqual([]);
    expect(await socketCloseCode(token)).not.toBe(LIVE_UNAUTHENTICATED);
  });

  type Ending<Who> = Record<string, (who: Awaited<Who>) => Promise<unknown>>;
  const customerEndings: Ending<ReturnType<typeof server.customer>> = {
    'logged out': ({ api }) => api('POST /v1/auth/log-out'),
    'removed the device': async ({ api }) =>
      api('DELETE /v1/devices/:id', { params: { id: (await api('GET /v1/devices')).items[0]!.id } }),
    'been deleted': async (customer) => {
      const staff = await server.staff();
      await askToDelete(customer);
      await decideDeletion(staff, (await waitingDeletion(staff, customer)).id);
    },
  };
  test.each(Object.entries(customerEndings))('a customer who has %s', async (_, end) => {
    const customer = await server.customer();
    await end(customer);
    expect(await exceptions(CUSTOMER_ROUTES, { token: customer.accessToken }, 401)).toEqual([]);
    expect(await socketCloseCode(customer.accessToken)).toBe(LIVE_UNAUTHENTICATED);
  });

  const staffEndings: Ending<ReturnType<typeof server.staff>> = {
    'logged out': ({ api }) => api('POST /ops/v1/auth/log-out'),
    'been removed': async ({ id }) => {
      const [asker, approver] = [await server.staff('admin'), await server.staff('admin')];
      const asked = await asker.api('POST /ops/v1/staff/:id/removal', {
        params: { id },
        body: { reason: 'Left' },
      });
      if ('approvalId' in asked) await secondApproval(approver, asked);
    },
  };
  test.each(Object.entries(staffEndings))('an administrator who has %s', async (_, end) => {
    const admin = await server.staff('admin');
    await end(admin);
    expect(await exceptions(STAFF_ROUTES, { token: admin.accessToken }, 401)).toEqual([]);
    expect(await socketCloseCode(admin.accessToken)).toBe(LIVE_UNAUTHENTICATED);
  });

  test('a customer on staff routes', async () => {
    expect(await exceptions(STAFF_ROUTES, { token: genuine }, 403)).toEqual([]);
  });

  test.each(STAFF_ROLES)('%s staff on customer routes and those of higher roles', async (role) => {
    const higher = STAFF_ROLES.filter((needed) => !hasRole(role, needed));
    const names = routesWith('customer', ...higher, ...(role === 'admin' ? [] : ['sandbox' as const]));
    expect(await exceptions(names, { token: (await server.staff(role)).accessToken }, 403)).toEqual([]);
  });
});
