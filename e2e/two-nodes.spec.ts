import { randomUUID } from 'node:crypto';
import { Unreachable } from '@naira/contract/client';
import { SECOND_MS, naira } from '@naira/rules';
import { expect } from '@playwright/test';
import { photoForm } from '../apps/server/src/testing/photos.ts';
import { type TestCustomer, asTestCustomer } from '../apps/server/src/testing/sandbox-driver.ts';
import type { ServerProcess } from '../apps/server/src/testing/server-process.ts';
import { signIn, signUp } from '../apps/server/src/testing/sign-up.ts';
import { listenAt, runAudit, test } from './support/operations.ts';

const SOUND = 'The books are sound.';
const SUCCEEDS_AT_FIRST_CHECK = '1000000003';

const at = (node: ServerProcess, customer: TestCustomer) =>
  asTestCustomer(customer, node.clientFor(customer.accessToken));
const readiness = async (node: ServerProcess) => (await fetch(`${node.url}/ready`)).status;

test('two nodes start at once, share events, files and limits, and survive the loss of one', async ({
  postgres,
  startNode,
}) => {
  const [one, two] = await Promise.all([startNode(), startNode()]);
  const ada = await one.customer();
  const agent = await two.staff('support');
  const [adaHears, agentHears] = [
    await listenAt(one, ada.accessToken),
    await listenAt(two, agent.accessToken),
  ];

  await two.deposit(ada, naira(100_000));
  await expect.poll(() => adaHears).toContain('wallet');
  expect(await ada.balance()).toBe(naira(100_000));

  const photo = await ada.api('POST /v1/uploads', {
    query: { purpose: 'chat_photo' },
    form: await photoForm(),
  });
  await ada.api('POST /v1/chat/messages', {
    body: { clientId: randomUUID(), text: 'Hello', photoId: photo.id },
  });
  await expect.poll(() => agentHears).toContain('chats');
  const params = { id: (await agent.api('GET /ops/v1/chats')).items[0].id };
  const seen = await agent.api('GET /ops/v1/chats/:id/photos/:photoId', {
    params: { ...params, photoId: photo.id },
  });
  expect(seen.type).toBe('image/jpeg');
  adaHears.length = 0;
  await agent.api('POST /ops/v1/chats/:id/messages', {
    params,
    body: { clientId: randomUUID(), text: 'Welcome' },
  });
  await expect.poll(() => adaHears).toContain('chat');
  expect((await ada.api('GET /v1/chat/messages')).items.map(({ text }) => text)).toEqual([
    'Welcome',
    'Hello',
  ]);

  const { phone } = (await signUp(one)).user;
  for (const node of [one, two, one, two, one])
    await expect(signIn(node, phone, 'a guess')).rejects.toThrow();
  await expect(signIn(two, phone)).rejects.toThrow('Too many');

  const pending = await ada.transfer({ accountNumber: SUCCEEDS_AT_FIRST_CHECK });
  expect(pending.status).toBe('pending');
  const payments = Array.from({ length: 20 }, () => ada.pay());
  const interrupted = payments.map((payment) => ada.transfer(payment).catch(() => undefined));
  await Promise.race(interrupted);
  await one.stop('SIGKILL');

  const moved = at(two, ada);
  for (const payment of payments) await moved.transfer(payment);
  await two.advance(120 * SECOND_MS);
  const { items } = await moved.api('GET /v1/transactions', { query: { limit: 50 } });
  expect(items.filter(({ type }) => type === 'transfer').map(({ status }) => status)).toEqual(
    Array(21).fill('successful'),
  );
  expect(await moved.balance()).toBe(naira(100_000 - 21 * 3_010));

  await listenAt(two, ada.accessToken);
  await two.stop();
  expect(two.process.exitCode).toBe(0);
  expect(runAudit(postgres.url)).toBe(SOUND);
});

test('two nodes ride out a restart of the database', async ({ postgres, startNode }) => {
  const [one, two] = await Promise.all([startNode(), startNode()]);
  const ada = await one.customer({ balanceKobo: naira(10_000) });
  const hears = await listenAt(two, ada.accessToken);
  const payment = ada.pay();

  postgres.stop();
  expect([await readiness(one), await readiness(two)]).toEqual([503, 503]);
  expect((await one.api('GET /health')).status).toBe('ok');
  await expect(ada.transfer(payment)).rejects.toThrow(Unreachable);
  await expect.poll(() => two.output()).toContain('Due work failed');
  postgres.start();

  await expect.poll(() => hears).toContain('ready');
  expect([await readiness(one), await readiness(two)]).toEqual([200, 200]);
  hears.length = 0;
  expect((await ada.transfer(payment)).status).toBe('successful');
  await expect.poll(() => hears).toContain('wallet');
  expect(await at(two, ada).balance()).toBe(naira(6_990));
  expect(runAudit(postgres.url)).toBe(SOUND);
});
