import { randomUUID } from 'node:crypto';
import { naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { notify } from '../../operations/notify.ts';
import { transact } from '../../platform/work.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

test("holds all of the customer's data, however long, and no secret", async () => {
  const ada = await server.customer({ balanceKobo: naira(10_000), password: 'a long enough password' });
  const other = await server.customer({ firstName: 'Hauwa' });
  const meter = { billerCode: 'ikeja-electric', productCode: 'prepaid', customerId: '45000000000' };
  const { token } = await ada.api('POST /v1/bills', {
    body: { ...ada.pay(), ...meter, amountKobo: naira(2000) },
  });
  await ada.api('POST /v1/chat/messages', { body: { clientId: randomUUID(), text: 'Ẹ káàárọ̀ "support"' } });
  await transact(server.context, (work) => {
    notify(work, { userId: ada.id, title: 'Code', text: 'a one-time code', isSecret: true });
    for (let count = 0; count < 1200; count++)
      notify(work, { userId: ada.id, title: 'News', text: `${count}` });
  });

  const text = await (await ada.api('POST /v1/data-copy', { body: { pin: ada.pin } })).text();
  const copy = JSON.parse(text) as { notifications: { title: string }[] };
  expect(copy).toMatchObject({
    profile: { phone: ada.phone },
    wallet: { balanceKobo: 800_000 },
    transactions: [{ type: 'bill', amountKobo: 200_000 }, { type: 'credit' }],
    devices: [{}],
    chat: [{ text: 'Ẹ káàárọ̀ "support"' }],
  });
  expect(copy.notifications.filter(({ title }) => title === 'News')).toHaveLength(1200);
  for (const secret of [token, 'one-time code', ada.refreshToken, other.id])
    expect(text).not.toContain(secret);
  expect(text).not.toMatch(/"\w*(hash|sealed|fingerprint)\w*":/i);
});

test('needs the PIN', async () => {
  const ada = await server.customer();
  expect(await refusalOf(ada.api('POST /v1/data-copy', { body: { pin: ada.wrongPin } }))).toMatchObject({
    code: 'wrong_pin',
  });
});
