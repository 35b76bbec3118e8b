import { MINUTE_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { withBooks } from '../../ledger/locking.ts';
import { creditWallet } from '../../ledger/movements.ts';
import { rollUpEverything, stepRollUp } from '../../testing/roll-up.ts';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

test('a write that commits long after its time is still counted', { timeout: 60_000 }, async () => {
  const [staff, { id: userId }] = [await server.staff(), await server.customer()];
  await rollUpEverything(server);

  await withBooks(server.context, [userId], async (books) => {
    creditWallet(books, 'provider_float', {
      userId,
      type: 'credit',
      amountKobo: naira(700),
      counterparty: { name: 'Slow' },
    });
    for (let step = 0; step < 4; step++) await stepRollUp(server, MINUTE_MS);
  });
  await rollUpEverything(server);
  expect((await staff.api('GET /ops/v1/dashboard')).owed.walletsKobo).toBe(naira(700));
});
