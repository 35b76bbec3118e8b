import { naira } from '@naira/rules';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/test-server.ts';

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
