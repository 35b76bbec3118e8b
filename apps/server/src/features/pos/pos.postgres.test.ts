import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@naira/rules';
import { expect, test } from 'vitest';
import { withBooks } from '../../ledger/locking.ts';
import { fileForm } from '../../testing/file-form.ts';
import { linkTerminal, requestTerminal } from '../../testing/pos-driver.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { settleTerminals } from './settle.ts';

const server = useTestServer();

test('of rival claims confirmed at once, one holds', async () => {
  const staff = await server.staff();
  const claims = await Promise.all(
    [1, 2, 3, 4].map(async () => requestTerminal(await server.customer(), '2044AA01')),
  );
  const outcomes = await Promise.allSettled(
    claims.map(({ id }) =>
      staff.api('POST /ops/v1/pos/terminals/:id/decision', {
        params: { id },
        body: { approve: true, note: '' },
      }),
    ),
  );
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a file uploaded and settled several times at once pays once', async () => {
  const [staff, owner] = [await server.staff(), await server.customer()];
  const { terminalId } = await linkTerminal(owner, staff);
  const file = `TID,Date,Gross,Charges\n${terminalId},2027-01-05,1000,5`;
  await Promise.allSettled(
    [1, 2, 3].map(() => staff.api('POST /ops/v1/pos/settlement-files', { form: fileForm(file) })),
  );
  await server.context.clock.advance(DAY_MS);
  await Promise.all([1, 2, 3, 4, 5, 6].map(() => settleTerminals.run(server.context)));
  await server.advance(0);
  expect(await owner.balance()).toBe(99_500);
});

test('the clock waits for a settlement whose wallet is held', async () => {
  const [staff, owner] = [await server.staff(), await server.customer()];
  const { terminalId } = await linkTerminal(owner, staff);
  const form = fileForm(`TID,Date,Gross,Charges\n${terminalId},2027-01-05,1000,5`);
  await staff.api('POST /ops/v1/pos/settlement-files', { form });

  const { advancing } = await withBooks(server.context, [owner.id], async () => {
    const advancing = server.advance(DAY_MS);
    await Promise.race([advancing, sleep(2000)]);
    return { advancing };
  });
  await advancing;
  expect(await owner.balance()).toBe(99_500);
});
