import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@naira/rules';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';
import type { TestStaff } from '../../testing/sandbox-driver.ts';
import { secondApproval } from '../../testing/second-approval.ts';
import { type TestServer, refusalOf, useTestServer } from '../../testing/test-server.ts';

const password = 'correct horse battery';
const reason = 'Agreed with the team lead';

async function viewOf(admin: TestStaff, email: string) {
  const { items } = await admin.api('GET /ops/v1/staff', { query: { limit: 100 } });
  return items.find((member) => member.email === email)!;
}

async function invite(server: TestServer) {
  const [asker, approver] = [await server.staff('admin'), await server.staff('admin')];
  const email = `${randomUUID()}@example.com`;
  await secondApproval(
    approver,
    await asker.api('POST /ops/v1/staff', { body: { name: 'Chika Obi', email, role: 'admin', reason } }),
  );
  const halves = [
    (await viewOf(asker, email)).setupHalf!.code,
    (await viewOf(approver, email)).setupHalf!.code,
  ];
  const setUp = (setupCode: string) =>
    server.api('POST /ops/v1/auth/set-up', { body: { email, setupCode, password } });
  const signIn = (changes = {}) =>
    server.api('POST /ops/v1/auth/sign-in', { body: { email, password, ...changes } });
  return { asker, approver, email, halves, setUp, signIn };
}

async function hire(server: TestServer) {
  const invited = await invite(server);
  await invited.setUp(invited.halves.join(''));
  return invited;
}

describe('signing in', () => {
  const server = useTestServer();

  test('an authenticator, once set up, is always asked for, and no code works twice', async () => {
    const { signIn } = await hire(server);
    const { enrolment } = await signIn({ enrol: true });
    const code = new TOTP({ secret: enrolment!.secret }).generate();
    expect(
      (await signIn({ enrol: true, code: `${code.slice(0, 3)} ${code.slice(3)}` })).accessToken,
    ).toBeTruthy();

    expect(await signIn({ enrol: true })).toEqual({ accessToken: null, enrolment: null });
    for (const wrong of [code, '', 'abcdef'])
      expect((await refusalOf(signIn({ code: wrong }))).code).toBe('wrong_code');
    const next = new TOTP({ secret: enrolment!.secret }).generate({ timestamp: Date.now() + 30_000 });
    const outcomes = await Promise.allSettled([signIn({ code: next }), signIn({ code: next })]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('live mode gives no token for a password alone', async () => {
    const { signIn } = await hire(server);
    server.context.settings.mode = 'live';
    const answer = await signIn().finally(() => (server.context.settings.mode = 'sandbox'));
    expect(answer).toMatchObject({
      accessToken: null,
      enrolment: { uri: expect.stringContaining('otpauth://totp/') },
    });
  });

  test('guessing stops even the right password for a quarter of an hour', async () => {
    const { signIn, email } = await hire(server);
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => refusalOf(signIn({ password: 'a guess' }))),
    );
    expect(guesses.filter(({ code }) => code === 'wrong_credentials')).toHaveLength(10);
    expect((await refusalOf(signIn({ email: ` ${email.toUpperCase()} ` }))).code).toBe('rate_limited');
    await server.advance(15 * MINUTE_MS);
    expect((await signIn({ email: ` ${email.toUpperCase()} ` })).accessToken).toBeTruthy();
  });

  test('a new password ends other sign-ins, and logging out ends this one', async () => {
    const { signIn } = await hire(server);
    const [here, there] = [
      server.clientFor((await signIn()).accessToken!),
      server.clientFor((await signIn()).accessToken!),
    ];
    const change = (currentPassword: string) =>
      here('POST /ops/v1/auth/password', { body: { currentPassword, password: 'another long password' } });
    expect((await refusalOf(change('not it'))).code).toBe('wrong_credentials');
    await change(password);
    expect((await refusalOf(there('GET /ops/v1/me'))).code).toBe('unauthenticated');
    await here('POST /ops/v1/auth/log-out');
    expect((await refusalOf(here('GET /ops/v1/me'))).code).toBe('unauthenticated');
  });
});

describe('managing staff', () => {
  const server = useTestServer();

  test('the last two administrators can be neither removed nor demoted, even at the same moment', async () => {
    const admins = [
      await server.staff('admin'),
      await server.staff('admin'),
      await server.staff('admin'),
    ] as const;
    const remove = ({ id }: TestStaff) =>
      admins[0].api('POST /ops/v1/staff/:id/removal', { params: { id }, body: { reason } });
    const outcomes = await Promise.allSettled([remove(admins[1]), remove(admins[2])]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

    const demotion = admins[0].api('POST /ops/v1/staff/:id/role', {
      params: { id: admins[0].id },
      body: { role: 'support', reason },
    });
    expect((await refusalOf(demotion)).message).toContain('Two administrators must remain');
  });

  test('neither administrator alone can become the new person', async () => {
    const { email, halves, setUp } = await invite(server);
    expect((await viewOf(await server.staff('admin'), email)).setupHalf).toBeNull();
    for (const half of halves) expect((await refusalOf(setUp(half + half))).code).toBe('wrong_code');
    await setUp(halves.join(' ').toLowerCase());
    expect((await refusalOf(setUp(halves.join('')))).code).toBe('wrong_code');
  });

  test('a setup code lasts three days', async () => {
    const { halves, setUp } = await invite(server);
    await server.advance(3 * DAY_MS);
    expect((await refusalOf(setUp(halves.join('')))).code).toBe('wrong_code');
  });

  test('a promotion needs another administrator, and then applies to the open sign-in', async () => {
    const [admin, colleague] = [await server.staff('admin'), await server.staff('operations')];
    const asked = await admin.api('POST /ops/v1/staff/:id/role', {
      params: { id: colleague.id },
      body: { role: 'admin', reason },
    });
    for (const approver of [admin, colleague])
      expect((await refusalOf(secondApproval(approver, asked))).code).toBe('forbidden');
    await secondApproval(await server.staff('admin'), asked);
    expect((await colleague.api('GET /ops/v1/me')).role).toBe('admin');
  });

  test("a request dies with its author's authority", async () => {
    const [leaver, stayer] = [await server.staff('admin'), await server.staff('admin')];
    const asked = await leaver.api('POST /ops/v1/staff', {
      body: { name: 'A Friend', email: 'friend@example.com', role: 'admin', reason },
    });
    await stayer.api('POST /ops/v1/staff/:id/removal', { params: { id: leaver.id }, body: { reason } });
    expect((await refusalOf(leaver.api('GET /ops/v1/me'))).code).toBe('unauthenticated');
    expect((await refusalOf(secondApproval(stayer, asked))).code).toBe('conflict');
  });

  test('a reset ends the password and every sign-in', async () => {
    const { asker, approver, email, signIn } = await hire(server);
    const theirs = server.clientFor((await signIn()).accessToken!);
    const { id } = await viewOf(asker, email);
    await secondApproval(
      approver,
      await asker.api('POST /ops/v1/staff/:id/reset', { params: { id }, body: { reason } }),
    );
    expect((await refusalOf(theirs('GET /ops/v1/me'))).code).toBe('unauthenticated');
    expect((await refusalOf(signIn())).code).toBe('wrong_credentials');
  });
});
