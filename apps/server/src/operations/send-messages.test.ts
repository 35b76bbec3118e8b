import { MINUTE_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/test-server.ts';

const attempts = [];
let isSmsDown = false;
const notifier = {
  async send(message) {
    attempts.push(message);
    if (isSmsDown && message.channel === 'sms') throw new Error('gateway down');
  },
};
const server = useTestServer({ adaptProviders: (providers) => ({ ...providers, notifier }) });
const debitAlerts = (channel) =>
  attempts.filter((message) => message.channel === channel && message.text.startsWith('Debit'));

test('a dead gateway blocks no payment; the SMS is retried three times and the email sent once', async () => {
  isSmsDown = true;
  const ada = await server.customer({ balanceKobo: naira(10_000) });
  expect(await ada.transfer()).toMatchObject({ status: 'successful' });

  await server.advance(0);
  await server.advance(0);
  expect(debitAlerts('sms')).toHaveLength(1);
  for (let wait = 0; wait < 6; wait += 1) await server.advance(3 * MINUTE_MS);
  expect([debitAlerts('sms').length, debitAlerts('email').length]).toEqual([4, 1]);
  const failed = await server.context.db
    .selectFrom('outbox')
    .select('failure')
    .where('text', 'like', 'Debit%')
    .execute();
  expect(failed).toEqual([{ failure: 'gateway down' }]);
});

test('a notice that its node did not send in time is sent once, from the table', async () => {
  isSmsDown = false;
  attempts.length = 0;
  await (await server.customer({ balanceKobo: naira(10_000) })).transfer();
  await server.advance(2 * MINUTE_MS);
  expect(debitAlerts('sms')).toHaveLength(1);
});
