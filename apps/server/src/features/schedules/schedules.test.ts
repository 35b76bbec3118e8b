import { DAY_MS, HOUR_MS, addDays, kobo, naira } from '@naira/rules';
import { afterEach, describe, expect, test } from 'vitest';
import { askToDelete, decideDeletion, waitingDeletion } from '../../testing/deletions.ts';
import { startTestPlan } from '../../testing/test-plan.ts';
import { startTestSchedule } from '../../testing/test-schedules.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const provider = { name: undefined as string | undefined, priceKobo: naira(5000), isDown: false };
const server = useTestServer({
  adaptProviders: ({ payments, ...others }) => ({
    ...others,
    payments: {
      ...payments,
      async resolveAccount(...account) {
        if (provider.isDown) throw new Error('Timed out');
        return provider.name ?? payments.resolveAccount(...account);
      },
      listBillers: async () =>
        (await payments.listBillers()).map((biller) =>
          biller.code === 'dstv'
            ? { ...biller, products: [{ code: 'basic', name: 'Basic', priceKobo: provider.priceKobo }] }
            : biller,
        ),
    },
  }),
});
afterEach(() => void Object.assign(provider, { name: undefined, priceKobo: naira(5000), isDown: false }));

const newCustomer = () => server.customer({ balanceKobo: naira(100_000) });
const nextDay = () => server.advance(DAY_MS);
const statusesOf = async (schedule) => (await schedule.runs()).map(({ status }) => status);
const lastText = async ({ phone }) => (await server.messagesTo(phone))[0];

test('it pays once on each due date, at 08:00, and finishes on its last', async () => {
  const customer = await newCustomer();
  const endOn = addDays((await customer.api('GET /v1/wallet')).today, 2);
  const schedule = await startTestSchedule(customer, { endOn });
  expect(schedule).toMatchObject({ name: 'IBRAHIM MUSA DANJUMA', feeKobo: naira(10), status: 'active' });
  await server.advance(22 * HOUR_MS);
  expect(await customer.balance()).toBe(naira(100_000));
  await server.advance(2 * HOUR_MS);
  await schedule.renew();
  await server.advance(0);
  expect(await customer.balance()).toBe(naira(96_990));

  await nextDay();
  await nextDay();
  expect(await statusesOf(schedule)).toEqual(['successful', 'successful']);
  expect(await schedule.read()).toMatchObject({ status: 'finished', nextOn: null });
  expect(await customer.balance()).toBe(naira(93_980));
});

test('making one needs the PIN and sound details, and is safe to repeat', async () => {
  const customer = await newCustomer();
  const refused = (changes) => refusalOf(startTestSchedule(customer, changes));
  expect(await refused({ pin: customer.wrongPin })).toMatchObject({ code: 'wrong_pin' });
  expect(await refused({ startOn: '2020-01-01' })).toMatchObject({ field: 'startOn' });
  expect(await refused({ endOn: '2020-01-01' })).toMatchObject({ field: 'endOn' });
  expect(await refused({ order: {} })).toMatchObject({ field: 'order' });
  expect(await refused({ amountKobo: naira(99) })).toMatchObject({ field: 'amountKobo' });
  expect(await refused({ expectedFeeKobo: 0 })).toMatchObject({ code: 'fee_changed' });
  expect(await refused({ expectedName: 'NGOZI EZE' })).toMatchObject({ code: 'conflict' });

  const { reference } = customer.pay();
  const [first, twin] = await Promise.all([1, 2].map(() => startTestSchedule(customer, { reference })));
  expect(twin.id).toBe(first.id);
  expect(await refused({ reference, frequency: 'weekly' })).toMatchObject({ code: 'reference_conflict' });
  expect((await customer.api('GET /v1/schedules', { query: { reference } })).items).toHaveLength(1);
  const stranger = await server.customer();
  const pausing = stranger.api('POST /v1/schedules/:id/pause', { params: { id: first.id } });
  expect(await refusalOf(pausing)).toMatchObject({ code: 'not_found' });
});

test('a paused schedule pays nothing, resumes only with the PIN, and never makes up the dates between', async () => {
  const customer = await newCustomer();
  const schedule = await startTestSchedule(customer);
  await schedule.pause();
  await server.advance(3 * DAY_MS);
  expect(await refusalOf(schedule.renew({ pin: customer.wrongPin }))).toMatchObject({ code: 'wrong_pin' });
  await schedule.renew({ amountKobo: naira(1000) });
  await server.advance(0);
  await customer.api('POST /v1/schedules/:id/cancellation', { params: { id: schedule.id } });
  await nextDay();
  expect(await customer.balance()).toBe(naira(98_990));
  expect(await refusalOf(schedule.renew())).toMatchObject({ code: 'conflict' });
});

test('after downtime only the latest date is paid, if it is recent, and the customer is told once', async () => {
  const [daily, monthly] = [await newCustomer(), await newCustomer()];
  await startTestSchedule(daily);
  const rent = await startTestSchedule(monthly, { frequency: 'monthly' });
  await server.advance(6 * DAY_MS);
  expect([await daily.balance(), await monthly.balance()]).toEqual([naira(96_990), naira(100_000)]);
  const told = (await server.messagesTo(daily.phone)).filter((text) => text.includes('could not make'));
  expect(told).toEqual([expect.stringContaining('the 5 payments due')]);
  expect(await lastText(monthly)).toContain('took nothing. The next is due');
  expect(await statusesOf(rent)).toEqual([null]);
});

test('while the bank cannot be reached it keeps trying, and says so once', async () => {
  const customer = await newCustomer();
  const schedule = await startTestSchedule(customer, { frequency: 'once' });
  provider.isDown = true;
  await nextDay();
  await nextDay();
  provider.isDown = false;
  await nextDay();
  expect((await server.messagesTo(customer.phone)).filter((text) => text.includes('is late'))).toHaveLength(
    1,
  );
  expect(await statusesOf(schedule)).toEqual(['successful']);
});

describe('a change of terms', () => {
  test('a higher price asks again, and a lower one is paid', async () => {
    const customer = await newCustomer();
    const order = { bill: { billerCode: 'dstv', productCode: 'basic', customerId: '45000000000' } };
    expect(await refusalOf(startTestSchedule(customer, { order }))).toMatchObject({ code: 'price_changed' });
    const schedule = await startTestSchedule(customer, {
      order,
      amountKobo: naira(5000),
      frequency: 'weekly',
    });
    provider.priceKobo = naira(6000);
    await nextDay();
    expect(await schedule.read()).toMatchObject({
      status: 'held',
      note: 'The price has risen to ₦6,000.00.',
    });
    expect(await lastText(customer)).toContain('was not paid. The price has risen');
    expect(await refusalOf(schedule.renew())).toMatchObject({ code: 'price_changed' });

    await nextDay();
    await schedule.renew({ amountKobo: naira(6000) });
    await server.advance(0);
    expect(await customer.balance()).toBe(naira(94_000));
    provider.priceKobo = naira(4000);
    await server.advance(6 * DAY_MS);
    expect(await customer.balance()).toBe(naira(90_000));
  });

  test('a higher fee or another name asks again', async () => {
    const customer = await newCustomer();
    const schedule = await startTestSchedule(customer);
    const setFee = (feeKobo) =>
      server.changeConfig((config) => void (config.transfers.feeBands[0].feeKobo = feeKobo));
    await setFee(kobo(1001));
    await nextDay();
    await setFee(naira(10));
    expect(await schedule.read()).toMatchObject({ status: 'held', note: 'The fee has risen to ₦10.01.' });

    await schedule.renew();
    provider.name = 'IBRAHIM MUSA DANJUMA VENTURES';
    await server.advance(0);
    expect(await schedule.read()).toMatchObject({
      status: 'held',
      note: 'The name on the account has changed.',
    });
    expect(await customer.balance()).toBe(naira(100_000));
    await schedule.renew();
    provider.name = 'Danjuma Ventures, Ibrahim Musa';
    await server.advance(0);
    expect(await statusesOf(schedule)).toEqual(['successful']);
  });
});

describe('every limit and freeze holds, and the customer is told why', () => {
  const bet = { order: { bill: { billerCode: 'sportybet', customerId: '45000000000' } } };
  const setDeviceLimit = (on) =>
    server.changeConfig((config) =>
      Object.assign(config.levies.newDeviceLimit, { on, hours: 48, limitKobo: naira(1000) }),
    );
  afterEach(() => setDeviceLimit(false));

  test.each([
    ['own freeze', 'You have frozen', {}, ({ api }) => api('POST /v1/freeze')],
    [
      "staff's freeze",
      'Your account is frozen',
      {},
      async ({ id }) =>
        (await server.staff()).api('POST /ops/v1/customers/:id/freeze', {
          params: { id },
          body: { reason: 'Reported stolen' },
        }),
    ],
    [
      'own daily limit',
      "today's ₦2,000 limit",
      {},
      ({ api, pin }) => api('PUT /v1/wallet/daily-limit', { body: { pin, limitKobo: naira(2000) } }),
    ],
    [
      'betting limit',
      'betting',
      bet,
      ({ api }) => api('PUT /v1/betting-limit', { body: { limitKobo: naira(500) } }),
    ],
    ['new device', 'A new device can pay', {}, () => setDeviceLimit(true)],
    ['balance', 'your balance is', {}, (customer) => customer.transfer({ amountKobo: naira(99_000) })],
  ])('%s', async (_name, reason, changes, impose) => {
    const customer = await newCustomer();
    const schedule = await startTestSchedule(customer, changes);
    await impose(customer);
    const balanceKobo = await customer.balance();
    await nextDay();
    expect(await customer.balance()).toBe(balanceKobo);
    expect(await schedule.runs()).toMatchObject([
      { transactionId: null, note: expect.stringContaining(reason) },
    ]);
    expect(await lastText(customer)).toContain(reason);
    expect(await schedule.read()).toMatchObject({ status: 'active', nextOn: addDays(schedule.startOn, 1) });
  });

  test("but today's spending does not stop one from being made for tomorrow", async () => {
    const customer = await newCustomer();
    await customer.api('PUT /v1/wallet/daily-limit', { body: { pin: customer.pin, limitKobo: naira(3000) } });
    await customer.transfer();
    const schedules = [await startTestSchedule(customer), await startTestSchedule(customer)];
    await nextDay();
    expect((await Promise.all(schedules.map(statusesOf))).flat().sort()).toEqual([null, 'successful']);
  });
});

test('automatic saving follows a renamed plan, and ends with it', async () => {
  const saver = await newCustomer();
  const plan = await startTestPlan(saver, 2);
  const order = { saving: { id: plan.id } };
  expect(await refusalOf(startTestSchedule(await newCustomer(), { order }))).toMatchObject({
    code: 'not_found',
  });
  const schedule = await startTestSchedule(saver, { order });
  const body = { name: 'New shop', purpose: plan.purpose, targetKobo: plan.targetKobo };
  await saver.api('PUT /v1/vault/plans/:id', { params: { id: plan.id }, body });
  await nextDay();
  expect((await plan.read()).balanceKobo).toBe(naira(3000));
  await nextDay();
  expect(await schedule.read()).toMatchObject({ status: 'finished', name: 'New shop' });
});

test("deletion stops and erases a customer's schedules, and those that pay them", async () => {
  const [leaver, friend, staff] = [await server.customer(), await newCustomer(), await server.staff()];
  const own = await startTestSchedule(leaver);
  await startTestSchedule(friend, {
    order: { transfer: { bankCode: 'WALLET', accountNumber: leaver.phone } },
  });
  const feature = server.context.features.find(({ migrations = {} }) => '260-schedules' in migrations);
  const copy = () => feature.exportData(server.context, leaver.id);
  expect(await copy()).toMatchObject({ schedules: [{ id: own.id, runs: [] }] });

  await askToDelete(leaver);
  await nextDay();
  expect(await friend.balance()).toBe(naira(100_000));
  await decideDeletion(staff, (await waitingDeletion(staff, leaver)).id);
  await server.advance(0);
  expect(await copy()).toEqual({ schedules: [] });
  expect((await friend.api('GET /v1/schedules')).items).toEqual([]);
  expect(await lastText(friend)).toContain('its payee closed');
});
