import { DAY_MS, MINUTE_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { createContext } from '../../app.ts';
import { testLog } from '../../testing/test-database.ts';
import { startTestSchedule } from '../../testing/test-schedules.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { runSchedules } from './run-schedules.ts';

let duringLookUp: (() => Promise<unknown>) | undefined;
const server = useTestServer({
  adaptProviders: ({ payments, ...others }) => ({
    ...others,
    payments: {
      ...payments,
      async resolveAccount(...account) {
        const interrupt = duringLookUp;
        duringLookUp = undefined;
        await interrupt?.();
        return payments.resolveAccount(...account);
      },
    },
  }),
});

const newCustomer = () => server.customer({ balanceKobo: naira(10_000) });
const otherNode = (aheadMs = 0) =>
  createContext({ settings: server.context.settings, log: testLog, database: server.database }).then(
    (context) => ({
      ...context,
      clock: { ...context.clock, now: () => new Date(server.context.clock.now().getTime() + aheadMs) },
    }),
  );

test('two nodes pay each due date once', async () => {
  const customers = await Promise.all(Array.from({ length: 40 }, newCustomer));
  await Promise.all(customers.map((customer) => startTestSchedule(customer, { frequency: 'once' })));
  const nodes = [server.context, await otherNode()];
  await server.context.clock.advance(DAY_MS);
  await Promise.all([...nodes, ...nodes].map((node) => runSchedules.run(node)));
  await server.advance(0);
  for (const customer of customers) expect(await customer.balance()).toBe(naira(6990));
});

test('a node that stalls past its lease does not pay again when it wakes', async () => {
  const customer = await newCustomer();
  const schedule = await startTestSchedule(customer, { frequency: 'once' });
  const laterNode = await otherNode(6 * MINUTE_MS);
  duringLookUp = async () => expect(await runSchedules.run(laterNode)).toBe(1);
  await server.advance(DAY_MS);
  expect(await schedule.runs()).toMatchObject([{ status: 'successful' }]);
  expect(await customer.balance()).toBe(naira(6990));
});

test('a pause that is answered while the payment is being prepared stops it', async () => {
  const customer = await newCustomer();
  const schedule = await startTestSchedule(customer);
  duringLookUp = () => schedule.pause();
  await server.advance(DAY_MS);
  expect(await schedule.read()).toMatchObject({ status: 'paused', note: null });
  expect(await customer.balance()).toBe(naira(10_000));
});
