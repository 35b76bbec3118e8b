import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Unreachable } from '@naira/contract/client';
import { SECOND_MS, naira } from '@naira/rules';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../platform/database/postgres.ts';
import { asTestCustomer } from '../testing/sandbox-driver.ts';
import { refusalOf, startTestServer, useTestServer } from '../testing/test-server.ts';

const server = useTestServer();

/** Hangs up on whoever commits a write, and passes the commit on only later. */
async function commitsCutOff(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const [host, port] = [url.hostname, Number(url.port)];
  const held: (() => void)[] = [];
  let isCutting = false;
  const relay = createServer((node) => {
    const postgres = connect(port, host).on('error', () => undefined);
    postgres.on('data', (bytes) => node.destroyed || node.write(bytes));
    node.on('error', () => undefined).on('end', () => postgres.end());
    let hasWritten = false;
    node.on('data', (bytes) => {
      hasWritten ||= isCutting && bytes.includes('json_populate_recordset');
      if (!hasWritten || !bytes.includes('commit\0')) return void postgres.write(bytes);
      node.destroy();
      held.push(() => postgres.end(bytes));
    });
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  return { url: url.href, begin: () => (isCutting = true), deliver: () => held.forEach((send) => send()) };
}

test('a payment whose commit goes unanswered is never refused, and is then made once', async () => {
  const commits = await commitsCutOff(server.database.url!);
  const log = pino({ level: 'silent' });
  const database = await openPostgres(commits.url, log);
  const node = await startTestServer(database, { log });
  const payers = await Promise.all(
    Array.from({ length: 6 }, () => server.customer({ balanceKobo: naira(10_000) })),
  );
  const payments = payers.map((payer) => payer.pay());
  payments[0].pin = payers[0].wrongPin;

  commits.begin();
  const answers = await Promise.allSettled(
    payers.map((payer, index) =>
      asTestCustomer(payer, node.clientFor(payer.accessToken)).transfer(payments[index]),
    ),
  );
  commits.deliver();
  await node.stop();
  await database.close();
  expect(answers).toEqual(payers.map(() => ({ status: 'rejected', reason: expect.any(Unreachable) })));

  expect((await refusalOf(payers[0].transfer(payments[0]))).attemptsLeft).toBe(3);
  for (const payer of payers.slice(1)) await expect.poll(() => payer.balance()).toBe(naira(6_990));
  await server.advance(31 * SECOND_MS);
  for (const [index, payer] of [...payers.entries()].slice(1)) {
    expect((await payer.transfer(payments[index])).status).toBe('successful');
    expect(await payer.balance()).toBe(naira(6_990));
  }
});
