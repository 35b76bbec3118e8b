import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import { transact } from '../../platform/work.ts';
import { PASSWORD, answerTo, newDevice, newPhone, signIn, signUp } from '../../testing/sign-up.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';
import { savePasskey } from './credentials.ts';

const server = useTestServer();

const applicant = () => ({ phone: newPhone(), firstName: 'Ada', lastName: 'Obi', email: 'ada@example.com' });
const start = (changes = {}) => server.api('POST /v1/auth/sign-up', { body: { ...applicant(), ...changes } });
const check = (body: { challengeId: string; code: string }) =>
  server.api('POST /v1/auth/codes/check', { body });
const resend = ({ challengeId }: { challengeId: string }) =>
  server.api('POST /v1/auth/codes/resend', { body: { challengeId } });
const finish = (answer: { challengeId: string; code: string }, password = PASSWORD) =>
  server.api('POST /v1/auth/sign-up/finish', { body: { ...answer, password, device: newDevice() } });

describe('sign-up', () => {
  test('takes details as people type them, and records the referrer', async () => {
    const referrer = await signUp(server);
    const { user } = await signUp(server, {
      phone: '+234 (0) 913 555-0101',
      firstName: ' Adéṣọ̀lá ',
      email: 'Sola@Example.com ',
      referralCode: referrer.user.referralCode.toLowerCase(),
    });
    expect(user).toMatchObject({
      phone: '+2349135550101',
      firstName: 'Adéṣọ̀lá',
      email: 'sola@example.com',
      referredBy: referrer.user.id,
      kycStatus: 'pending',
      hasPin: false,
    });
  });

  test.each([
    { phone: '0803123456' },
    { firstName: '<b>Ada' },
    { lastName: '' },
    { email: 'ada@' },
    { referralCode: 'NOSUCH' },
  ])('names the field at fault in %o', async (changes) => {
    expect(await refusalOf(start(changes))).toMatchObject({
      code: 'invalid_input',
      field: Object.keys(changes)[0],
    });
  });

  test('a number gets one account, even from two sign-ups that overlap', async () => {
    const phone = newPhone();
    const [first, second] = [await start({ phone }), await start({ phone })];
    await finish(answerTo(second));
    expect(await refusalOf(finish(answerTo(first)))).toMatchObject({ code: 'conflict' });
    expect(await refusalOf(start({ phone }))).toMatchObject({ code: 'conflict', field: 'phone' });
  });

  test('a weak password is refused without spending the code, which then works once', async () => {
    const answer = answerTo(await start());
    expect(await refusalOf(finish(answer, 'short'))).toMatchObject({ field: 'password' });
    await finish(answer);
    expect(await refusalOf(finish(answer))).toMatchObject({ code: 'code_expired' });
  });
});

describe('a code', () => {
  test('is sent by SMS and stored nowhere in the clear', async () => {
    const { sentTo, sandboxCode } = await start();
    expect((await server.messagesTo(sentTo))[0]).toContain(`${sandboxCode} is your Naira Wallet code`);
    const stored = await server.context.db
      .selectFrom('outbox')
      .select('text')
      .where('phone', '=', sentTo)
      .execute();
    expect(stored).toEqual([{ text: expect.not.stringContaining(sandboxCode!) }]);
  });

  test('gets exactly five tries, however many arrive at once', async () => {
    const answer = answerTo(await start());
    const wrong = { ...answer, code: answer.code === '000000' ? '111111' : '000000' };
    const refusals = await Promise.all(Array.from({ length: 12 }, () => refusalOf(check(wrong))));
    expect(refusals.flatMap(({ attemptsLeft }) => attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect(await refusalOf(check(answer))).toMatchObject({ code: 'code_expired' });
  });

  test('expires after ten minutes, and a new one takes its place', async () => {
    const challenge = await start();
    await server.advance(10 * MINUTE_MS);
    expect(await refusalOf(check(answerTo(challenge)))).toMatchObject({ code: 'code_expired' });
    expect(await check(answerTo(await resend(challenge)))).toEqual({ done: true });
  });

  test('is sent no faster than every 30 seconds, and five times an hour', async () => {
    const challenge = await start();
    expect(await refusalOf(resend(challenge))).toMatchObject({
      code: 'rate_limited',
      retryAt: challenge.resendAt,
    });
    for (let sent = 1; sent < 5; sent++) await server.advance(30 * SECOND_MS).then(() => resend(challenge));
    expect(await refusalOf(start({ phone: challenge.sentTo }))).toMatchObject({ code: 'rate_limited' });
    await server.advance(HOUR_MS);
    expect((await start({ phone: challenge.sentTo })).sentTo).toBe(challenge.sentTo);
  });

  test('does only what it was sent for', async () => {
    const { user } = await signUp(server);
    const reset = await server.api('POST /v1/auth/password-reset', { body: { phone: user.phone } });
    const body = { ...answerTo(reset), device: newDevice() };
    expect(await refusalOf(server.api('POST /v1/auth/sign-in/finish', { body }))).toMatchObject({
      code: 'code_expired',
    });
  });
});

describe('sign-in', () => {
  const attempt = (phone: string, password: string, device = newDevice()) =>
    server.api('POST /v1/auth/sign-in', { body: { phone, credential: { password }, device } });

  test('a known device needs no code; a new or removed one does, and the customer is told', async () => {
    const { user, device } = await signUp(server);
    expect(Object.keys(await attempt(user.phone, PASSWORD, device))).toEqual(['signedIn']);
    expect(Object.keys(await attempt(user.phone, PASSWORD))).toEqual(['challenge']);

    const other = await signIn(server, user.phone);
    expect((await server.messagesTo(user.phone))[0]).toContain('on a new device');
    const { id } = (await other('GET /v1/devices')).items.find(({ isCurrent }) => !isCurrent)!;
    const stranger = await server.customer();
    expect(await refusalOf(stranger.api('DELETE /v1/devices/:id', { params: { id } }))).toMatchObject({
      code: 'not_found',
    });
    await other('DELETE /v1/devices/:id', { params: { id } });
    expect(Object.keys(await attempt(user.phone, PASSWORD, device))).toEqual(['challenge']);
  });

  test('five wrong passwords pause it for 15 minutes, but not for a customer who is signed in', async () => {
    const { user, api } = await signUp(server);
    const unknown = await refusalOf(attempt(newPhone(), PASSWORD));
    for (let tries = 0; tries < 5; tries++)
      expect(await refusalOf(attempt(user.phone, 'wrong'))).toEqual(unknown);
    expect(await refusalOf(attempt(user.phone, PASSWORD))).toMatchObject({ code: 'rate_limited' });
    await api('POST /v1/credentials/check', { body: { credential: { password: PASSWORD } } });
    await server.advance(15 * MINUTE_MS);
    expect(await attempt(user.phone, PASSWORD)).toHaveProperty('challenge');
  });

  test('a malformed passkey is refused, and opens no account', async () => {
    const passkey = { id: 'AA', clientDataJSON: 'AA', attestationObject: 'AA' };
    const body = { ...answerTo(await start()), passkey, device: newDevice() };
    expect(await refusalOf(server.api('POST /v1/auth/sign-up/finish', { body }))).toMatchObject({
      code: 'wrong_credentials',
    });
  });

  test('a new password ends other sign-ins, and those half made with the old one', async () => {
    const { user, api } = await signUp(server);
    const other = await signIn(server, user.phone);
    const { challenge } = await attempt(user.phone, PASSWORD);
    await api('PUT /v1/credentials/password', {
      body: { credential: { password: PASSWORD }, newPassword: 'plantain river drum' },
    });
    expect(await refusalOf(other('GET /v1/me'))).toMatchObject({ code: 'unauthenticated' });
    expect(await refusalOf(check(answerTo(challenge!)))).toMatchObject({ code: 'code_expired' });
    expect((await api('GET /v1/me')).id).toBe(user.id);
  });
});

test('the first PIN is set once, and changing it needs the old one', async () => {
  const { api } = await signUp(server);
  await api('POST /v1/pin', { body: { pin: '2580' } });
  expect(await refusalOf(api('POST /v1/pin', { body: { pin: '1470' } }))).toMatchObject({ code: 'conflict' });
  expect(await refusalOf(api('PUT /v1/pin', { body: { pin: '0000', newPin: '1470' } }))).toMatchObject({
    attemptsLeft: 4,
  });
  await api('PUT /v1/pin', { body: { pin: '2580', newPin: '1470' } });
  expect(await api('POST /v1/pin/check', { body: { pin: '1470' } })).toEqual({ done: true });
});

test('changing the email needs the PIN, and alerts the old address', async () => {
  const { api, pin, wrongPin, phone } = await server.customer();
  const before = (await api('GET /v1/me')).email;
  const change = (body) => api('PUT /v1/me/email', { body: { pin, email: ' Ada@Example.org', ...body } });
  expect(await refusalOf(change({ pin: wrongPin }))).toMatchObject({ code: 'wrong_pin' });
  expect(await refusalOf(change({ email: 'ada@' }))).toMatchObject({ field: 'email' });
  expect((await api('GET /v1/me')).email).toBe(before);

  expect((await change({})).email).toBe('ada@example.org');
  for (const address of [phone, before])
    expect((await server.messagesTo(address))[0]).toContain('Your email address was changed');
});

test('the last passkey can be removed only while there is a password', async () => {
  // Making a real passkey takes an authenticator, which only the browser tests have.
  async function withPasskeys(names: string[], password?: string) {
    const { id, api } = await server.customer({ password });
    await transact(server.context, async (work) => {
      for (const name of names)
        await savePasskey(work, id, { credentialId: id + name, publicKey: 'AA', counter: 0 }, name);
    });
    const list = async () => (await api('GET /v1/credentials')).passkeys;
    const removeFirst = async () =>
      api('DELETE /v1/credentials/passkeys/:id', { params: { id: (await list())[0].id } });
    return { list, removeFirst };
  }

  const passwordless = await withPasskeys(['Tecno', 'iPad']);
  await passwordless.removeFirst();
  expect(await refusalOf(passwordless.removeFirst())).toMatchObject({ code: 'conflict' });
  expect(await passwordless.list()).toMatchObject([{ name: 'iPad' }]);

  const withPassword = await withPasskeys(['Tecno'], PASSWORD);
  await withPassword.removeFirst();
  expect(await withPassword.list()).toEqual([]);
});
