import { randomUUID } from 'node:crypto';
import { naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { askToDelete, decideDeletion, payOutAndClose, waitingDeletion } from '../../testing/deletions.ts';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

test('money racing a request for deletion either blocks it or is turned away', async () => {
  const payer = await server.customer({ balanceKobo: naira(50_000) });
  for (let round = 0; round < 8; round++) {
    const tunde = await server.customer({ firstName: 'Tunde', lastName: 'Bakare', balanceKobo: naira(500) });
    await Promise.allSettled([
      payOutAndClose(tunde, '8031234567'),
      payOutAndClose(tunde, '8031234567'),
      payer.transfer({ bankCode: 'WALLET', accountNumber: tunde.phone, amountKobo: naira(100) }),
      server.deposit(tunde, naira(200)),
    ]);
    const isFrozen = (await tunde.api('GET /v1/me')).frozenBy === 'deletion';
    const payouts = (await tunde.api('GET /v1/transactions', { query: { type: 'transfer' } })).items;
    expect([await tunde.balance(), payouts.length]).toEqual(isFrozen ? [0, 1] : [naira(800), 0]);
  }
});

test('no chat message slips in behind the erasure', async () => {
  const [ada, staff] = [await server.customer(), await server.staff()];
  await askToDelete(ada);
  const { id } = await waitingDeletion(staff, ada);
  const chatter = async () => {
    for (;;) await ada.api('POST /v1/chat/messages', { body: { clientId: randomUUID(), text: 'Hello' } });
  };
  const chatting = Promise.allSettled([chatter(), chatter(), chatter()]);
  await decideDeletion(staff, id);
  await chatting;
  expect(
    await server.context.db.selectFrom('chatThreads').selectAll().where('userId', '=', ada.id).execute(),
  ).toEqual([]);
});
