import type { Home, RouteName, Transaction, User } from '@naira/contract';
import { DEFAULT_CONFIG, lagosDay, naira } from '@naira/rules';

type Handler = (request: { body: Record<string, unknown>; token: string | undefined }) => unknown;

export const PIN = '2580';

export const USER: User = {
  id: 'user-1',
  phone: '+2348031234567',
  email: 'ada@example.com',
  firstName: 'Adaeze',
  lastName: 'Okafor',
  kycStatus: 'verified',
  kycSubmittedAt: '2027-01-01T09:00:00Z',
  kycNote: null,
  bvnLast4: '1234',
  hasPin: true,
  pinFailCount: 0,
  pinLockedUntil: null,
  biometricsEnabled: false,
  referralCode: 'ADA123',
  referredBy: null,
  frozenBy: null,
  deletionRequestedAt: null,
  createdAt: '2027-01-01T09:00:00Z',
};

export const TOKEN_PURCHASE: Transaction = {
  id: 'transaction-1',
  userId: USER.id,
  type: 'bill',
  category: 'electricity',
  direction: 'out',
  amountKobo: naira(2000),
  feeKobo: naira(0),
  charges: [],
  status: 'successful',
  failureReason: null,
  reference: 'reference-1',
  providerReference: 'tx_1',
  verificationCode: 'K7QM2XHD9P4T',
  counterparty: { name: 'Ikeja Electric' },
  billerCode: 'ikeja-electric',
  productCode: 'prepaid',
  customerId: '45000000000',
  quantity: null,
  token: '48210937551620847733',
  units: '9.5 kWh',
  extraTokens: null,
  pins: null,
  subjectId: null,
  narration: '',
  timeline: [],
  nextCheckAt: null,
  createdAt: '2027-01-05T17:42:00Z',
};

export function homeOf(user: User): Home {
  const account = { accountNumber: '9021447813', bankName: 'Sandbox Bank', accountName: 'ADAEZE OKAFOR' };
  const limits = { today: lagosDay(new Date()), sentTodayKobo: naira(0), ownDailyLimitKobo: null };
  const wallet = { userId: user.id, balanceKobo: naira(10_000), ...account, ...limits };
  return { user, wallet, recent: [TOKEN_PURCHASE], badges: [] };
}

export function refuse(code: string, details: object = {}): Response {
  return new Response(JSON.stringify({ error: { code, message: code, ...details } }), { status: 400 });
}

/** Answers the app's requests in this process. A handler that throws is a lost connection. */
export function fakeServer(user: User, handlers: Partial<Record<RouteName, Handler>> = {}) {
  const routes: Partial<Record<string, Handler>> = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /v1/config': () => ({ ...DEFAULT_CONFIG, mode: 'live', wholeNairaOnly: false }),
    'GET /v1/home': () => homeOf(user),
    'GET /v1/transactions/:id': () => TOKEN_PURCHASE,
    'POST /v1/pin/check': ({ body }) =>
      body.pin === PIN ? { done: true } : refuse('wrong_pin', { attemptsLeft: 4 }),
    ...handlers,
  };
  globalThis.fetch = async (url, { method, body, headers } = {}) => {
    const asked = `${method} ${new URL(String(url)).pathname}`;
    const name = Object.keys(routes).find((route) =>
      new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(asked),
    );
    const token = new Headers(headers).get('authorization')?.replace('Bearer ', '');
    const handle = routes[name ?? ''] ?? (() => refuse('not_found'));
    const answer = await handle({ body: typeof body === 'string' ? JSON.parse(body) : {}, token });
    return answer instanceof Response ? answer : new Response(JSON.stringify(answer));
  };
  globalThis.WebSocket = class {
    close = () => undefined;
  } as never;
}
