import { DAY_MS, HOUR_MS, naira } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import { photoForm } from '../../testing/photos.ts';
import type { TestCustomer } from '../../testing/sandbox-driver.ts';
import { secondApproval } from '../../testing/second-approval.ts';
import { PASSWORD, answerTo, newDevice, newPhone, signIn, signUp } from '../../testing/sign-up.ts';
import { startTestSchedule } from '../../testing/test-schedules.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const NEW_PASSWORD = 'plantain river drum';
const newCustomer = () => server.customer({ password: PASSWORD, balanceKobo: naira(10_000) });

describe('a forgotten PIN', () => {
  const askCode = ({ api }: TestCustomer, password = PASSWORD) =>
    api('POST /v1/codes', { body: { purpose: 'reset_pin', credential: { password } } });

  test('is reset with the password and a code, which signs out other devices and leaves a running lock', async () => {
    const customer = await newCustomer();
    const other = await signIn(server, customer.phone);
    for (let tries = 0; tries < 5; tries++) await refusalOf(customer.transfer({ pin: customer.wrongPin }));
    expect(await refusalOf(askCode(customer, 'wrong'))).toMatchObject({ code: 'wrong_credentials' });
    await customer.api('POST /v1/pin/reset', {
      body: { ...answerTo(await askCode(customer)), newPin: '1470' },
    });

    expect((await server.messagesTo(customer.phone))[0]).toContain('Your PIN was reset');
    expect(await refusalOf(other('GET /v1/me'))).toMatchObject({ code: 'unauthenticated' });
    expect(await refusalOf(customer.transfer({ pin: '1470' }))).toMatchObject({ code: 'pin_locked' });
    await server.advance(HOUR_MS / 2);
    expect((await customer.transfer({ pin: '1470' })).amountKobo).toBe(naira(3000));
  });

  test("is not reset by another customer's code", async () => {
    const body = { ...answerTo(await askCode(await newCustomer())), newPin: '1470' };
    expect(await refusalOf((await newCustomer()).api('POST /v1/pin/reset', { body }))).toMatchObject({
      code: 'code_expired',
    });
  });
});

describe('a forgotten password', () => {
  async function reset(phone: string, pin: string) {
    const challenge = await server.api('POST /v1/auth/password-reset', { body: { phone } });
    return server.api('POST /v1/auth/password-reset/finish', {
      body: { ...answerTo(challenge), pin, newPassword: NEW_PASSWORD, device: newDevice() },
    });
  }

  test('is reset with a code and the PIN, which signs out other devices', async () => {
    const customer = await newCustomer();
    expect((await reset(customer.phone, customer.pin)).user.id).toBe(customer.id);
    expect(await refusalOf(customer.balance())).toMatchObject({ code: 'unauthenticated' });
    expect(await refusalOf(signIn(server, customer.phone))).toMatchObject({ code: 'wrong_credentials' });
    expect(await (await signIn(server, customer.phone, NEW_PASSWORD))('GET /v1/me')).toMatchObject({
      id: customer.id,
    });
  });

  test('pauses their schedules, until the PIN resumes one', async () => {
    const [customer, other] = [await newCustomer(), await newCustomer()];
    const [{ id, amountKobo, frequency, startOn }, untouched] = [
      await startTestSchedule(customer),
      await startTestSchedule(other),
    ];
    const api = server.clientFor((await reset(customer.phone, customer.pin)).accessToken);
    expect(await server.messagesTo(customer.phone)).toContainEqual(
      expect.stringContaining('we paused your scheduled'),
    );
    expect(await untouched.read()).toMatchObject({ status: 'active' });

    await server.advance(2 * DAY_MS);
    expect((await api('GET /v1/wallet')).balanceKobo).toBe(naira(10_000));
    const body = { pin: customer.pin, amountKobo, frequency, startOn };
    expect(await api('PUT /v1/schedules/:id', { params: { id }, body })).toMatchObject({
      status: 'active',
      note: null,
    });
  });

  test('allows five wrong PINs in all, however far apart', async () => {
    const customer = await newCustomer();
    for (const attemptsLeft of [4, 3, 2, 1, undefined]) {
      expect((await refusalOf(reset(customer.phone, customer.wrongPin))).attemptsLeft).toBe(attemptsLeft);
      await server.advance(HOUR_MS);
      await customer.api('POST /v1/pin/check', { body: { pin: customer.pin } });
    }
    expect(await refusalOf(reset(customer.phone, customer.pin))).toMatchObject({ code: 'not_eligible' });
  });

  test('is never reset by the SMS alone, where no PIN was set', async () => {
    const { user } = await signUp(server);
    expect(await refusalOf(reset(user.phone, '0000'))).toMatchObject({ code: 'not_eligible' });
  });
});

describe('an identity review', () => {
  const start = (phone: string, more = {}) =>
    server.api('POST /v1/auth/identity-review', { body: { phone, newPassword: NEW_PASSWORD, ...more } });
  const sendSelfie = async (challengeId: string) =>
    server.api('POST /v1/auth/identity-review/:challengeId/selfie', {
      params: { challengeId },
      form: await photoForm(),
    });

  async function ask({ id: userId, phone }: { id: string; phone: string }, more = {}) {
    const challenge = await start(phone, more);
    await server.api('POST /v1/auth/codes/check', { body: answerTo(challenge) });
    await sendSelfie(challenge.challengeId);
    const { subject: id } = await server.context.db
      .selectFrom('cases')
      .select('subject')
      .where((where) => where.and({ userId, kind: 'recovery' }))
      .orderBy('id', 'desc')
      .executeTakeFirstOrThrow();
    const staff = await server.staff();
    const { api } = staff;
    return {
      staff,
      read: () => api('GET /ops/v1/identity-reviews/:id', { params: { id } }),
      decide: (approve: boolean) =>
        api('POST /ops/v1/identity-reviews/:id/decision', {
          params: { id },
          body: { approve, note: 'Compared' },
        }),
    };
  }

  test('moves the account to a new number, shuts every old way in, and closes rival requests', async () => {
    const { user, api, verify } = await signUp(server);
    await verify({ idNumber: '22233344455' });
    await api('POST /v1/pin', { body: { pin: '2580' } });
    const phone = newPhone();
    const rival = await ask(user, { newPhone: newPhone(), idNumber: '22233344456' });
    const own = await ask(user, { newPhone: phone, idNumber: '222 333 444 55' });
    expect(await rival.read()).toMatchObject({ idNumberMatches: false });
    expect(await own.read()).toMatchObject({ idNumberMatches: true, verifiedSelfieId: expect.any(String) });
    expect((await server.messagesTo(user.phone))[0]).toContain('asked our staff');
    expect(await refusalOf(signIn(server, user.phone, NEW_PASSWORD))).toMatchObject({
      code: 'wrong_credentials',
    });

    const [granted, overtaken] = [await own.decide(true), await rival.decide(true)];
    const colleague = await server.staff();
    await secondApproval(colleague, granted);
    expect(await refusalOf(api('GET /v1/me'))).toMatchObject({ code: 'unauthenticated' });
    expect((await server.messagesTo(user.phone))[0]).toContain('moved to another phone number');
    expect(await (await signIn(server, phone, NEW_PASSWORD))('GET /v1/me')).toMatchObject({
      id: user.id,
      hasPin: false,
    });
    expect(await refusalOf(rival.decide(true))).toMatchObject({ code: 'conflict' });
    expect(
      await colleague.api('GET /ops/v1/approvals/:id', { params: { id: overtaken.approvalId ?? '' } }),
    ).toMatchObject({ status: 'declined' });
  });

  test('cannot be granted by one member of staff, nor after it was declined', async () => {
    const customer = await newCustomer();
    const review = await ask(customer, { newPhone: newPhone() });
    const asked = await review.decide(true);
    expect(await refusalOf(secondApproval(review.staff, asked))).toMatchObject({ code: 'forbidden' });

    await review.decide(false);
    expect(await refusalOf(secondApproval(await server.staff(), asked))).toMatchObject({ code: 'conflict' });
    expect(await customer.api('GET /v1/me')).toMatchObject({ phone: customer.phone, hasPin: true });
  });

  test("pauses their schedules when it is approved, and not on a stranger's asking", async () => {
    const customer = await newCustomer();
    const schedule = await startTestSchedule(customer);
    const review = await ask(customer);
    expect(await schedule.read()).toMatchObject({ status: 'active' });

    await secondApproval(await server.staff(), await review.decide(true));
    const api = await signIn(server, customer.phone, NEW_PASSWORD);
    expect((await api('GET /v1/schedules')).items).toMatchObject([{ status: 'paused', nextOn: null }]);
  });

  test('changes nothing when declined', async () => {
    const customer = await newCustomer();
    await (await ask(customer)).decide(false);
    expect((await customer.transfer()).amountKobo).toBe(naira(3000));
    expect(await refusalOf(signIn(server, customer.phone, NEW_PASSWORD))).toMatchObject({
      code: 'wrong_credentials',
    });
  });

  test("needs its code first, and cannot take another customer's number", async () => {
    const [{ phone }, other] = [await newCustomer(), await newCustomer()];
    expect(await refusalOf(sendSelfie((await start(phone)).challengeId))).toMatchObject({
      code: 'code_expired',
    });
    expect(await refusalOf(start(phone, { newPhone: other.phone }))).toMatchObject({ field: 'newPhone' });
  });
});
