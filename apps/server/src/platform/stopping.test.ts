import { once } from 'node:events';
import { connect } from 'node:net';
import { LIVE_PATH } from '@naira/contract';
import { naira } from '@naira/rules';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { createTestDatabase } from '../testing/test-database.ts';
import { startTestServer } from '../testing/test-server.ts';

test('a stopping node finishes its payment and its alert, and waits for no idle or silent connection', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.close());
  let answerPayment: (() => void) | undefined;
  const node = await startTestServer(database, {
    adaptProviders: (providers) => ({
      ...providers,
      payments: {
        ...providers.payments,
        transfer: (order) =>
          new Promise<void>((resolve) => (answerPayment = resolve)).then(() =>
            providers.payments.transfer(order),
          ),
      },
    }),
  });
  node.context.dueWork.start();
  const ada = await node.customer({ balanceKobo: naira(10_000) });

  const silent = connect(Number(new URL(node.url).port), '127.0.0.1');
  const deaf = new WebSocket(node.url.replace('http', 'ws') + LIVE_PATH);
  await Promise.all([once(silent, 'connect'), once(deaf, 'open')]);
  deaf.pause();
  onTestFinished(() => deaf.terminate());
  const paying = ada.transfer();
  await expect.poll(() => answerPayment, { timeout: 10_000 }).toBeDefined();

  const stopping = node.stop();
  await expect.poll(() => node.server.server.listening).toBe(false);
  answerPayment!();
  expect((await paying).status).toBe('successful');
  await Promise.all([stopping, once(silent.resume(), 'close')]);
  const unsent = database.db.selectFrom('outbox').select('id').where('nextAttemptAt', 'is not', null);
  expect(await unsent.execute()).toEqual([]);
});
