import { DEFAULT_CONFIG, MINUTE_MS, kobo, naira } from '@naira/rules';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { TEST_SECRETS, type TestCustomer } from '../../testing/sandbox-driver.ts';
import { signUp } from '../../testing/sign-up.ts';
import { startTestPlan } from '../../testing/test-plan.ts';
import { refusalOf, startTestServer, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
afterEach(() => server.changeConfig((config) => Object.assign(config, DEFAULT_CONFIG)));

async function referrer() {
  const customer = await server.customer();
  const { referralCode } = await customer.api('GET /v1/rewards');
  return {
    ...customer,
    referralCode,
    invite: () =>
      server.customer({ referralCode, balanceKobo: naira(20_000), firstName: 'Tunde', lastName: 'Bakare' }),
    available: async () => (await customer.api('GET /v1/rewards')).availableKobo,
    referrals: async () => (await customer.api('GET /v1/rewards/referrals')).items,
    withdraw: (isClosingAccount?: boolean) =>
      customer.api('POST /v1/rewards/withdrawals', { body: { ...customer.pay(), isClosingAccount } }),
  };
}

/** Signs up with the code and spends ₦1,000 on airtime, all before any identity check. */
async function joinAndPay(referralCode: string, node = server) {
  const newcomer = await signUp(node, { referralCode });
  const { api } = newcomer;
  const pin = '4827';
  await api('POST /v1/pin', { body: { pin } });
  await api('POST /sandbox/me/credits', { body: { amountKobo: naira(1_000) } });
  const airtime = { billerCode: 'mtn-airtime', customerId: '08031234567', amountKobo: naira(1_000) };
  await api('POST /v1/bills', { body: { reference: randomUUID(), pin, ...airtime } });
  return { ...newcomer, pin };
}

const askToLeave = ({ api, pin }: Pick<TestCustomer, 'api' | 'pin'>) =>
  api('POST /v1/deletion-request', { body: { pin } });

async function completeDeletions() {
  const { api } = await server.staff();
  for (const { id } of (await api('GET /ops/v1/deletions', { query: { status: 'waiting' } })).items) {
    await api('POST /ops/v1/deletions/:id/decision', {
      params: { id },
      body: { approve: true, note: 'As asked' },
    });
  }
}

test('only a successful transfer or bill of ₦1,000, fee excluded, earns, and only once', async () => {
  const ada = await referrer();
  const tunde = await ada.invite();
  await tunde.transfer({ amountKobo: kobo(99_999) });
  await tunde.transfer({ accountNumber: '1000000001' });
  await tunde.transfer({ accountNumber: '1000000002' });
  await (await startTestPlan(tunde, 30)).topUp(naira(2_000));
  await server.advance(MINUTE_MS);
  expect(await ada.referrals()).toMatchObject([
    { name: 'Tunde B.', status: 'pending', isVerified: true, hasPaid: false },
  ]);

  await Promise.all([1, 2, 3].map(() => tunde.transfer({ amountKobo: naira(1_000) })));
  await tunde.transfer();
  await server.advance(0);
  expect(await ada.available()).toBe(50_000);
  expect(await ada.balance()).toBe(0);
  expect(
    (await server.messagesTo(ada.phone)).filter((text) =>
      text.includes('You earned ₦500 for inviting Tunde B. '),
    ),
  ).toHaveLength(1);
});

test('a pending payment earns when it succeeds', async () => {
  const ada = await referrer();
  await (await ada.invite()).transfer({ accountNumber: '1000000003' });
  expect(await ada.available()).toBe(0);
  await server.advance(MINUTE_MS);
  expect(await ada.available()).toBe(50_000);
});

test('withdrawals that arrive together pay all that is available, once', async () => {
  const ada = await referrer();
  for (const referee of [await ada.invite(), await ada.invite()]) await referee.transfer();
  const results = await Promise.allSettled([1, 2, 3, 4].map(() => ada.withdraw()));

  expect(results.filter(({ status }) => status === 'fulfilled')).toMatchObject([
    { value: { type: 'commission', amountKobo: 100_000 } },
  ]);
  expect(await ada.balance()).toBe(100_000);
  expect(await ada.api('GET /v1/rewards')).toMatchObject({ earnedKobo: 100_000, availableKobo: 0 });
  expect(await refusalOf(ada.withdraw(true))).toMatchObject({ code: 'insufficient_funds' });
});

test('the payment may come before verification, and an identity that rejoins earns nothing again', async () => {
  const ada = await referrer();
  const idNumber = '22345678901';
  const first = await joinAndPay(ada.referralCode);
  expect(await ada.referrals()).toMatchObject([{ status: 'pending', isVerified: false, hasPaid: true }]);
  await first.verify({ idNumber });
  expect(await ada.available()).toBe(50_000);

  await askToLeave(first);
  await completeDeletions();
  expect(await (await joinAndPay(ada.referralCode)).verify({ idNumber })).toMatchObject({
    kycStatus: 'verified',
  });
  expect(await ada.available()).toBe(50_000);
  expect(await ada.referrals()).toMatchObject([
    { status: 'pending', isLapsed: true },
    { status: 'earned', name: 'Former customer' },
  ]);
});

test('commission below the minimum blocks a deletion but does not trap it', async () => {
  await server.changeConfig((config) => void (config.referrals.commissionKobo = naira(200)));
  const ada = await referrer();
  await (await ada.invite()).transfer();

  expect((await refusalOf(ada.withdraw())).message).toBe('You can withdraw from ₦500, and you have ₦200.');
  expect((await refusalOf(askToLeave(ada))).blockers).toMatchObject([{ code: 'commission' }]);
  await ada.withdraw(true);
  expect(await ada.api('GET /v1/deletion-request')).toMatchObject({ payout: { balanceKobo: naira(200) } });
});

test('a referrer who has asked to leave is owed nothing new', async () => {
  const ada = await referrer();
  const tunde = await ada.invite();
  await askToLeave(ada);
  await tunde.transfer();

  const { api } = await server.staff('support');
  expect(await api('GET /ops/v1/rewards/customers/:id', { params: { id: ada.id } })).toMatchObject({
    earnedKobo: 0,
  });
});

test("the data copy lists referrals without the referee's surname", async () => {
  const ada = await referrer();
  await ada.invite();
  const copy = await (await ada.api('POST /v1/data-copy', { body: { pin: ada.pin } })).text();
  expect(copy).toContain('Tunde B.');
  expect(copy).not.toContain('Bakare');
});

test('the audit finds a withdrawal that disagrees with its referrals', async () => {
  const ada = await referrer();
  await (await ada.invite()).transfer();
  const { id } = await ada.withdraw();
  const setCommission = (amount: number) =>
    server.context.db
      .updateTable('referrals')
      .set({ commissionKobo: kobo(amount) })
      .where('withdrawalId', '=', id)
      .execute();

  await setCommission(1);
  const { problems } = await (await server.staff()).api('GET /ops/v1/ledger/audit');
  await setCommission(50_000);
  expect(problems).toEqual([`Commission withdrawal ${id} paid 50000 kobo but its referrals sum to 1`]);
});

test('an identity earns nothing again after the keys have changed', async () => {
  const ada = await referrer();
  const idNumber = '22345678902';
  const first = await joinAndPay(ada.referralCode);
  await first.verify({ idNumber });
  await askToLeave(first);
  await completeDeletions();

  const env = {
    WALLET_SECRET: 'a-newer-wallet-secret-for-tests-0123456789',
    WALLET_PREVIOUS_SECRETS: TEST_SECRETS.WALLET_SECRET,
  };
  const rekeyed = await startTestServer(server.database, { env });
  const second = await joinAndPay(ada.referralCode, rekeyed);
  expect(await second.verify({ idNumber })).toMatchObject({ kycStatus: 'verified' });
  await rekeyed.stop();
  expect(await ada.available()).toBe(50_000);
});
