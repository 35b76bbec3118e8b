import { MINUTE_MS } from '@naira/rules';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server.ts';

let isDown = true;
const delivered: string[] = [];
const server = useTestServer({
  adaptProviders: (providers) => ({
    ...providers,
    notifier: {
      async send({ text }) {
        if (isDown) throw new Error(`Could not send "${text}"`);
        delivered.push(text);
      },
    },
  }),
});

test('a failed code is counted, never shown, and sent when retried', async () => {
  const staff = await server.staff();
  const person = { phone: '08031234567', firstName: 'Ada', lastName: 'Obi', email: 'ada@example.com' };
  const { sandboxCode } = await server.api('POST /v1/auth/sign-up', { body: person });
  for (let attempt = 0; attempt < 4; attempt++) await server.advance(2 * MINUTE_MS);

  const { items } = await staff.api('GET /ops/v1/failed-messages');
  expect(items).toMatchObject([{ phone: '+2348031234567', text: null, unsent: ['sms'] }]);
  expect(items[0]!.failure).not.toContain(sandboxCode);
  expect((await staff.api('GET /ops/v1/queues')).items).toContainEqual({
    name: 'failed-messages',
    count: 1,
    hasMore: false,
  });

  isDown = false;
  await staff.api('POST /ops/v1/failed-messages/decision', {
    body: { ids: [items[0]!.id], retry: true, reason: 'The provider is back' },
  });
  await server.advance(0);
  expect(delivered).toEqual([expect.stringContaining(sandboxCode!)]);
  expect((await staff.api('GET /ops/v1/failed-messages')).items).toEqual([]);
});
