import { randomUUID } from 'node:crypto';
import { naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { photoForm } from '../../testing/photos.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';
import type { TestCustomer, TestStaff } from '../../testing/sandbox-driver.ts';

const server = useTestServer();

const say = (customer: TestCustomer, text: string, more = {}) =>
  customer.api('POST /v1/chat/messages', { body: { clientId: randomUUID(), text, ...more } });
const reply = (agent: TestStaff, { id }: TestCustomer, text: string, more = {}) =>
  agent.api('POST /ops/v1/chats/:id/messages', {
    params: { id },
    body: { clientId: randomUUID(), text, ...more },
  });
const threadOf = async (customer: TestCustomer) =>
  (await customer.api('GET /v1/chat/messages')).items.reverse();
const badgeOf = async (customer: TestCustomer) =>
  (await customer.api('GET /v1/home')).badges.find(({ name }) => name === 'chat')?.count;
const inbox = async (agent: TestStaff, view: 'waiting' | 'mine' | 'open' | 'closed') =>
  (await agent.api('GET /ops/v1/chats', { query: { view } })).items.map(({ id }) => id);

test('each side sees when the other has read, and the badge follows', async () => {
  const [ada, agent] = [await server.customer(), await server.staff('support')];
  const question = await say(ada, ' Where is my money? ');
  expect(question).toMatchObject({ text: 'Where is my money?', senderRole: 'user', state: 'sent' });

  await agent.api('POST /ops/v1/chats/:id/read', { params: { id: ada.id }, body: { upToId: question.id } });
  const first = await reply(agent, ada, 'Looking now');
  const second = await reply(agent, ada, 'Found it');
  expect(await badgeOf(ada)).toBe(2);

  await ada.api('POST /v1/chat/read', { body: { upToId: first.id } });
  expect((await threadOf(ada)).map(({ state }) => state)).toEqual(['read', 'read', 'sent']);
  await ada.api('POST /v1/chat/read', { body: { upToId: second.id } });
  await ada.api('POST /v1/chat/read', { body: { upToId: first.id } });
  expect(await badgeOf(ada)).toBe(0);
});

test('a message posted many times at once arrives once', async () => {
  const ada = await server.customer();
  const clientId = randomUUID();
  const answers = await Promise.all(
    [clientId, clientId, clientId.toUpperCase(), clientId].map((id) => say(ada, 'Hello', { clientId: id })),
  );
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(await threadOf(ada)).toHaveLength(1);
});

test('a private note never reaches the customer', async () => {
  const [ada, agent] = [await server.customer(), await server.staff('support')];
  await say(ada, 'Hello');
  const note = await reply(agent, ada, 'Looks like fraud', { isNote: true });

  expect((await threadOf(ada)).map(({ text }) => text)).toEqual(['Hello']);
  expect(await badgeOf(ada)).toBe(0);
  expect(await say(ada, 'Again', { clientId: note.clientId })).toMatchObject({ text: 'Again' });
  expect(await (await ada.api('POST /v1/data-copy', { body: { pin: ada.pin } })).text()).not.toContain(
    'fraud',
  );
  expect(await inbox(agent, 'waiting')).toContain(ada.id);
  const { items } = await agent.api('GET /ops/v1/chats/:id/messages', { params: { id: ada.id } });
  expect(items[1]).toMatchObject({ text: 'Looks like fraud', isNote: true });
});

test('the inbox follows waiting, assignment, closing and reopening', async () => {
  const [ada, bisi] = [await server.customer(), await server.customer()];
  const [agent, colleague] = [await server.staff('support'), await server.staff('support')];
  const params = { id: ada.id };
  await say(ada, 'First');
  await say(bisi, 'Second');
  await say(ada, 'Still here');
  expect((await inbox(agent, 'waiting')).slice(-2)).toEqual([ada.id, bisi.id]);

  const answer = await reply(agent, ada, 'Hello');
  expect(await inbox(agent, 'waiting')).not.toContain(ada.id);
  expect(await inbox(agent, 'mine')).toEqual([ada.id]);
  await agent.api('POST /ops/v1/chats/:id/assignment', { params, body: { staffId: colleague.id } });
  expect([await inbox(agent, 'mine'), await inbox(colleague, 'mine')]).toEqual([[], [ada.id]]);

  const unseen = await say(ada, 'One more thing');
  const close = (upToId: string) => agent.api('POST /ops/v1/chats/:id/close', { params, body: { upToId } });
  expect(await refusalOf(close(answer.id))).toMatchObject({ code: 'conflict' });
  await close(unseen.id);
  expect(await inbox(agent, 'closed')).toEqual([ada.id]);
  await say(ada, 'It happened again');
  expect(await inbox(agent, 'closed')).toEqual([]);
  expect(await inbox(agent, 'waiting')).toContain(ada.id);
});

test("only the customer's own payment or chat photo can be attached", async () => {
  const [ada, bisi] = [await server.customer({ balanceKobo: naira(5000) }), await server.customer()];
  const agent = await server.staff('support');
  const upload = async (purpose: 'chat_photo' | 'selfie') =>
    (await ada.api('POST /v1/uploads', { query: { purpose }, form: await photoForm() })).id;
  const [{ id: transactionId }, photoId, selfieId] = [
    await ada.transfer(),
    await upload('chat_photo'),
    await upload('selfie'),
  ];

  expect(await say(ada, '', { transactionId, photoId })).toMatchObject({
    transaction: { amountKobo: 300_000 },
    photoId,
  });
  for (const refused of [
    () => say(bisi, 'Hi', { transactionId }),
    () => say(bisi, 'Hi', { photoId }),
    () => say(ada, 'Hi', { photoId: selfieId }),
  ]) {
    expect(await refusalOf(refused())).toMatchObject({ code: 'not_found' });
  }
  const look = (id: string) =>
    agent.api('GET /ops/v1/chats/:id/photos/:photoId', { params: { id: ada.id, photoId: id } });
  expect((await look(photoId)).type).toBe('image/jpeg');
  expect(await refusalOf(look(selfieId))).toMatchObject({ code: 'not_found' });

  const sent = await agent.api('POST /ops/v1/chats/:id/photos', {
    params: { id: ada.id },
    form: await photoForm(),
  });
  await reply(agent, ada, 'Tap here', { photoId: sent.id });
  expect((await ada.api('GET /v1/uploads/:id', { params: sent })).type).toBe('image/jpeg');
});

test('empty and overlong messages are refused', async () => {
  const ada = await server.customer();
  for (const text of [' \n', 'x'.repeat(2001), 'nul\0']) {
    expect(await refusalOf(say(ada, text))).toMatchObject({ code: 'invalid_input', field: 'text' });
  }
});

test('a customer who is frozen and locked out of their PIN can still chat', async () => {
  const ada = await server.customer();
  await ada.api('POST /v1/deletion-request', { body: { pin: ada.pin } });
  for (let tries = 0; tries < 5; tries++)
    await refusalOf(ada.api('POST /v1/pin/check', { body: { pin: ada.wrongPin } }));
  expect(await ada.api('GET /v1/me')).toMatchObject({
    frozenBy: 'deletion',
    pinLockedUntil: expect.any(String) as string,
  });
  expect(await say(ada, 'Help')).toMatchObject({ state: 'sent' });
});
