import { HOUR_MS } from '@naira/rules';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

let asked = 0;
async function signUpFrom(remoteAddress: string) {
  const phone = `+234807${String(asked++).padStart(7, '0')}`;
  const payload = { phone, firstName: 'Ada', lastName: 'Obi', email: `ada${asked}@example.com` };
  const reply = await server.server.inject({
    method: 'POST',
    url: '/v1/auth/sign-up',
    remoteAddress,
    payload,
  });
  return { phone, status: reply.statusCode, message: reply.json().error?.message };
}

test('one network gets 200 codes an hour, whatever the numbers', async () => {
  const first = await Promise.all(Array.from({ length: 200 }, (_, host) => signUpFrom(`2001:db8::${host}`)));
  expect(new Set(first.map(({ status }) => status))).toEqual(new Set([200]));
  const refused = await signUpFrom('2001:db8::ffff');
  expect(refused).toMatchObject({ status: 429, message: expect.stringContaining('from your network') });
  expect(await server.messagesTo(refused.phone)).toEqual([]);
  expect((await signUpFrom('192.0.2.7')).status).toBe(200);
  await server.advance(HOUR_MS);
  expect((await signUpFrom('2001:db8::ffff')).status).toBe(200);
});

test('the whole service sends strangers 10,000 an hour', async () => {
  const { db } = server.context;
  await db.deleteFrom('attempts').execute();
  await signUpFrom('192.0.2.8');
  // Only the service's count is met again by another number from another address.
  await db.updateTable('attempts').set({ count: 9_999 }).execute();
  expect((await signUpFrom('192.0.2.9')).status).toBe(200);
  const refused = await signUpFrom('127.0.0.1');
  expect(refused).toMatchObject({ status: 429, message: expect.stringContaining('asking for codes') });
  expect(await server.messagesTo(refused.phone)).toEqual([]);
  await server.advance(HOUR_MS);
  expect((await signUpFrom('192.0.2.10')).status).toBe(200);
});
