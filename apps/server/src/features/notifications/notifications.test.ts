import { naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { notify } from '../../operations/notify.ts';
import { transact } from '../../platform/work.ts';
import type { TestCustomer } from '../../testing/sandbox-driver.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

const badgeOf = async (customer: TestCustomer) =>
  (await customer.api('GET /v1/home')).badges.find(({ name }) => name === 'notifications')?.count;

test('lists notices with their links, never secrets, and counts the unread', async () => {
  const ada = await server.customer({ balanceKobo: naira(10_000) });
  const sent = await ada.transfer();
  await transact(server.context, (work) =>
    notify(work, { userId: ada.id, title: 'Code', text: '123456', isSecret: true }),
  );

  const { items } = await ada.api('GET /v1/notifications');
  expect(items.slice(0, 2)).toMatchObject([
    { title: '₦3,000.00 paid', link: `/transactions/${sent.id}`, isUnread: true },
    { title: '₦10,000.00 received', isUnread: true },
  ]);
  expect(await badgeOf(ada)).toBe(items.length);

  for (const { id } of items) await ada.api('POST /v1/notifications/read', { body: { upToId: id } });
  expect(await badgeOf(ada)).toBe(0);
  await ada.transfer();
  expect(await badgeOf(ada)).toBe(1);

  const stranger = await server.customer();
  const marking = stranger.api('POST /v1/notifications/read', { body: { upToId: items[0]!.id } });
  expect(await refusalOf(marking)).toMatchObject({ code: 'not_found' });
});

test('the count stops at 99', async () => {
  const ada = await server.customer();
  await transact(server.context, (work) => {
    for (let count = 0; count < 150; count++) notify(work, { userId: ada.id, title: 'News', text: 'News' });
  });
  expect(await badgeOf(ada)).toBe(99);
});
