import { MINUTE_MS, naira } from '@naira/rules';
import { beforeEach, expect, test } from 'vitest';
import { randomDigits } from '../../platform/ids.ts';
import { photoForm } from '../../testing/photos.ts';
import { signUp } from '../../testing/sign-up.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

let outage: 'identity' | 'bank' | undefined;
const down = () => Promise.reject(new Error('Timed out'));
const server = useTestServer({
  adaptProviders: (real) => ({
    ...real,
    identity: { verify: (claim) => (outage === 'identity' ? down() : real.identity.verify(claim)) },
    payments: {
      ...real.payments,
      createVirtualAccount: (holder) =>
        outage === 'bank' ? down() : real.payments.createVirtualAccount(holder),
    },
  }),
});
beforeEach(() => void (outage = undefined));

const ending = (digits: string) => ({ idNumber: randomDigits(7) + digits });
const checksOf = (userId: string) =>
  server.context.db.selectFrom('kycChecks').selectAll().where('userId', '=', userId).execute();

async function reviewOf(userId: string) {
  const { api } = await server.staff();
  const review = (await api('GET /ops/v1/kyc')).items.find((item) => item.userId === userId)!;
  const decide = (approve: boolean, note = 'Looked closely') =>
    api('POST /ops/v1/kyc/:id/decision', { params: { id: review.id }, body: { approve, note } });
  return { ...review, api, decide };
}

test('a verified customer gets an account number, and only the last four digits stay readable', async () => {
  const customer = await signUp(server);
  expect(await customer.verify({ idNumber: '2234 567 8912' })).toMatchObject({
    kycStatus: 'verified',
    bvnLast4: '8912',
  });
  expect((await customer.api('GET /v1/wallet')).accountNumber).toMatch(/^\d{10}$/);
  expect(await checksOf(customer.user.id)).toMatchObject([{ step: 'verified', sealedIdNumber: null }]);
  expect(await refusalOf(customer.verify())).toMatchObject({ message: 'You are already verified.' });
});

test('a rejected customer sees why, and may try again with a corrected name', async () => {
  const customer = await signUp(server);
  expect(await customer.verify(ending('0001'))).toMatchObject({
    kycStatus: 'rejected',
    kycNote: expect.stringContaining('do not match'),
  });
  expect(await customer.verify({ lastName: 'Bella' })).toMatchObject({
    kycStatus: 'verified',
    kycNote: null,
  });
  expect((await customer.api('GET /v1/wallet')).accountName).toContain('BELLA');
});

test("refuses a minor by the day, a short number and someone else's selfie", async () => {
  const [customer, other] = [await signUp(server), await signUp(server)];
  const { id: selfieId } = await other.api('POST /v1/uploads', {
    query: { purpose: 'selfie' },
    form: await photoForm(),
  });
  expect(await refusalOf(customer.verify({ selfieId }))).toMatchObject({ code: 'not_found' });
  expect(await refusalOf(customer.verify({ idNumber: '1234567890' }))).toMatchObject({ field: 'idNumber' });
  expect(await refusalOf(customer.verify({ birthDate: '2009-01-07' }))).toMatchObject({
    code: 'not_eligible',
  });
  expect((await customer.verify({ birthDate: '2009-01-06' })).kycStatus).toBe('verified');
});

test.each(['identity', 'bank'] as const)(
  'an outage at the %s provider leaves it pending, then it finishes by itself',
  async (who) => {
    const customer = await signUp(server);
    const identity = ending('7777');
    outage = who;
    expect((await customer.verify(identity)).kycStatus).toBe('pending');
    expect(JSON.stringify(await checksOf(customer.user.id))).not.toContain(identity.idNumber);
    await server.advance(5 * MINUTE_MS);
    expect(await refusalOf(customer.verify())).toMatchObject({
      message: expect.stringContaining('still checking'),
    });

    outage = undefined;
    await server.advance(5 * MINUTE_MS);
    expect((await customer.api('GET /v1/wallet')).accountNumber).toMatch(/^\d{10}$/);
    expect(await checksOf(customer.user.id)).toMatchObject([{ sealedIdNumber: null, nextAttemptAt: null }]);
  },
);

test('one identity verifies one account, even when several are checked at once', async () => {
  const identity = ending('7777');
  const rivals = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
  outage = 'identity';
  for (const rival of rivals) await rival.verify(identity);
  outage = undefined;
  await server.advance(5 * MINUTE_MS);

  const outcomes = await Promise.all(rivals.map(({ api }) => api('GET /v1/home')));
  expect(outcomes.map(({ user }) => user.kycStatus).sort()).toEqual([
    'rejected',
    'rejected',
    'rejected',
    'verified',
  ]);
  expect(outcomes.filter(({ wallet }) => wallet.accountNumber)).toHaveLength(1);
  expect(await refusalOf((await signUp(server)).verify(identity))).toMatchObject({
    code: 'conflict',
    field: 'idNumber',
  });
});

test('staff approve once, and their look at the selfie is logged', async () => {
  const customer = await signUp(server);
  expect((await customer.verify(ending('0002'))).kycStatus).toBe('pending');
  const review = await reviewOf(customer.user.id);
  expect(review).toMatchObject({ idLast4: '0002', birthDate: '1994-03-25', step: 'in_review' });
  expect((await review.api('GET /ops/v1/selfies/:id', { params: { id: review.selfieId! } })).type).toBe(
    'image/jpeg',
  );
  await review.decide(true);

  expect((await customer.api('GET /v1/wallet')).accountNumber).toMatch(/^\d{10}$/);
  expect(await refusalOf(review.decide(false))).toMatchObject({ code: 'conflict' });
  const log = await server.context.db
    .selectFrom('staffLog')
    .select('action')
    .where('userId', '=', customer.user.id)
    .orderBy('id')
    .execute();
  expect(log.map(({ action }) => action)).toEqual(['Looked at a selfie', 'Approved an identity check']);
});

test('after staff reject, a match at the provider goes back to staff', async () => {
  const customer = await signUp(server);
  await customer.verify(ending('0002'));
  await (await reviewOf(customer.user.id)).decide(false, 'That is a photo of a photo.');
  expect(await customer.api('GET /v1/me')).toMatchObject({
    kycStatus: 'rejected',
    kycNote: 'That is a photo of a photo.',
  });
  expect((await customer.verify()).kycStatus).toBe('pending');
  expect((await reviewOf(customer.user.id)).note).toContain('photo of a photo');
});

test('a customer returned to review has the lower limits, and keeps their account number', async () => {
  const customer = await server.customer({ balanceKobo: naira(100_000) });
  const { api } = await server.staff();
  await api('POST /ops/v1/customers/:id/kyc-review', {
    params: { id: customer.id },
    body: { reason: 'Reported' },
  });
  const large = { amountKobo: naira(60_000) };
  expect(await refusalOf(customer.transfer(large))).toMatchObject({ code: 'limit_exceeded' });

  await (await reviewOf(customer.id)).decide(true);
  expect((await customer.transfer(large)).amountKobo).toBe(large.amountKobo);
  expect((await customer.api('GET /v1/wallet')).accountNumber).toBe(customer.accountNumber);
});
