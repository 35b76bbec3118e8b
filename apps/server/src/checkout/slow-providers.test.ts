import { SECOND_MS, naira } from '@naira/rules';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { useTestServer } from '../testing/test-server.ts';

const PATIENTLY = { timeout: 30_000 };
const TIMES_OUT_THEN_SUCCEEDS = { accountNumber: '1000000003' };

/** Calls that the slow provider has yet to answer. */
const hanging = [];
const delivered = [];
let slow;
const unlessSlow = (name) =>
  slow === name ? new Promise((answer) => hanging.push(answer)) : Promise.resolve();

const server = useTestServer({
  adaptProviders: ({ payments, ...others }) => ({
    ...others,
    payments: {
      ...payments,
      payBill: (order) => unlessSlow('purchases').then(() => payments.payBill(order)),
      requery: (order) => unlessSlow(`${order.kind} re-queries`).then(() => payments.requery(order)),
    },
    notifier: { send: (message) => unlessSlow(message.channel).then(() => void delivered.push(message)) },
  }),
});

function recover() {
  slow = undefined;
  hanging.splice(0).forEach((answer) => answer());
}
const customer = () => server.customer({ balanceKobo: naira(1_000_000) });
const times = (count, act) => Promise.all(Array.from({ length: count }, act));
const buyAirtime = (buyer, customerId) =>
  buyer.api('POST /v1/bills', {
    body: { ...buyer.pay(), billerCode: 'mtn-airtime', customerId, amountKobo: naira(100) },
  });

beforeAll(() => server.context.dueWork.start());
afterEach(async () => {
  vi.restoreAllMocks();
  recover();
  await server.advance(0);
});

test('purchases that hang delay no transfer, not even their own customer’s', async () => {
  const [ada, bola] = [await customer(), await customer()];
  slow = 'purchases';
  const purchases = times(80, () => buyAirtime(ada, '08031234567'));
  await expect.poll(() => hanging.length, PATIENTLY).toBe(80);

  expect([(await bola.transfer()).status, (await ada.transfer()).status]).toEqual([
    'successful',
    'successful',
  ]);
  recover();
  await purchases;
});

test('re-queries that hang delay no other provider’s, and the sandbox clock still waits for them', async () => {
  const [ada, bola] = [await customer(), await customer()];
  const [purchase] = await times(60, () => buyAirtime(ada, '08030000003'));
  const transfer = await bola.transfer(TIMES_OUT_THEN_SUCCEEDS);
  slow = 'bill re-queries';
  await server.context.clock.advance(30 * SECOND_MS);

  await expect.poll(async () => (await bola.transaction(transfer.id)).status, PATIENTLY).toBe('successful');
  expect((await ada.transaction(purchase.id)).status).toBe('pending');
  const advancing = server.advance(0);
  setTimeout(recover, 200);
  await advancing;
  expect((await ada.transaction(purchase.id)).status).toBe('successful');
});

test('an SMS gateway that hangs delays no email, and each SMS goes once when it recovers', async () => {
  const [ada, bola] = [await customer(), await customer()];
  await server.advance(0);
  delivered.length = 0;
  const sent = (channel) => delivered.filter((message) => message.channel === channel).length;
  slow = 'sms';
  await times(60, () => ada.transfer());
  await expect.poll(() => hanging.length, PATIENTLY).toBe(40);

  await bola.transfer();
  await expect.poll(() => sent('email'), PATIENTLY).toBe(61);

  // Those still queuing have now waited too long for their lease, and are put back for later.
  const queuedUntilMs = performance.now() + 21 * SECOND_MS;
  vi.spyOn(performance, 'now').mockReturnValue(queuedUntilMs);
  recover();
  await server.advance(0);
  expect(sent('sms')).toBe(40);
  vi.restoreAllMocks();
  await server.advance(30 * SECOND_MS);
  expect([sent('sms'), sent('email')]).toEqual([61, 61]);
});
