import { naira } from '@naira/rules';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { refusalOf, useTestServer } from '../testing/test-server.ts';

const server = useTestServer();

test('payments beyond the queue are refused at once, change nothing and keep their references', async () => {
  const customers = await Promise.all(
    Array.from({ length: 40 }, () => server.customer({ balanceKobo: naira(10_000) })),
  );
  const transfer = { bankCode: '011', accountNumber: '0000014579', amountKobo: naira(100) };
  const send = ({ customer, body }) =>
    server.server.inject({
      method: 'POST',
      url: '/v1/transfers',
      headers: { authorization: `Bearer ${customer.accessToken}` },
      body,
    });
  const payments = customers.flatMap((customer) =>
    Array.from({ length: 55 }, () => ({ customer, body: { ...customer.pay(), ...transfer } })),
  );

  const stall = await server.context.db.startTransaction().execute();
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(stall);
  await sql`lock table wallets in exclusive mode`.execute(stall);
  const replies = payments.map(async (payment) => ({ payment, reply: await send(payment) }));
  const shed = await Promise.race(replies).finally(() => stall.rollback().execute());
  expect([shed.reply.statusCode, shed.reply.json().error]).toEqual([
    429,
    { code: 'busy', message: 'We are too busy to do that right now. Nothing was changed, so try again.' },
  ]);

  const answers = await Promise.all(replies);
  expect(new Set(answers.map(({ reply }) => reply.statusCode))).toEqual(new Set([200, 429]));
  for (const customer of customers) {
    const paid = answers.filter(
      ({ payment, reply }) => payment.customer === customer && reply.statusCode === 200,
    );
    expect(await customer.balance()).toBe(naira(10_000 - paid.length * 110));
  }
  expect((await send(shed.payment)).json().status).toBe('successful');
}, 180_000);

test('while the queue for connections has stalled, new requests are refused before they do anything', async () => {
  const ada = await server.customer({ balanceKobo: naira(10_000) });
  const { db } = server.context;
  const pay = ada.pay();
  const holders = await Promise.all(Array.from({ length: 16 }, () => db.startTransaction().execute()));
  const waiter = sql`select 1`.execute(db);
  await new Promise(setImmediate);
  const realNow = performance.now.bind(performance);
  vi.spyOn(performance, 'now').mockImplementation(() => realNow() + 6000);
  onTestFinished(() => vi.restoreAllMocks());

  const refusal = await refusalOf(ada.transfer(pay)).finally(() =>
    Promise.all(holders.map((holder) => holder.rollback().execute())),
  );
  await waiter;
  expect([refusal.code, await ada.balance()]).toEqual(['busy', naira(10_000)]);
  expect((await ada.transfer(pay)).status).toBe('successful');
});
