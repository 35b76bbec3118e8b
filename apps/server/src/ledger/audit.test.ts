import { naira } from '@naira/rules';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/test-server.ts';

const server = useTestServer();
const run = (statement) => sql.raw(statement).execute(server.context.db);

test.each([
  ['update entries set amount_kobo = 1', 'append-only'],
  ['delete from entries', 'append-only'],
  ['truncate entries', 'append-only'],
  ['delete from transactions', 'append-only'],
  ['update wallets set balance_kobo = -1', 'check constraint'],
])('the database refuses "%s"', async (statement, complaint) => {
  await server.customer({ balanceKobo: naira(100) });
  await expect(run(statement)).rejects.toThrow(complaint);
});

test.each([
  [
    'a balance',
    'update wallets set balance_kobo = balance_kobo + 1',
    'update wallets set balance_kobo = balance_kobo - 1',
  ],
  [
    'an amount',
    'update transactions set amount_kobo = amount_kobo + 1',
    'update transactions set amount_kobo = amount_kobo - 1',
  ],
  [
    'a status',
    "update transactions set status = 'reversed'",
    "update transactions set status = 'successful'",
  ],
])('the audit finds %s changed behind the ledger', async (_what, damage, repair) => {
  const ada = await server.customer({ balanceKobo: naira(10_000) });
  await ada.transfer();
  const { api } = await server.staff();

  await run(`${damage} where user_id = '${ada.id}'`);
  expect(await api('GET /ops/v1/ledger/audit')).toMatchObject({
    ok: false,
    problems: expect.arrayContaining([expect.any(String)]),
  });
  await run(`${repair} where user_id = '${ada.id}'`);
  expect(await api('GET /ops/v1/ledger/audit')).toEqual({ ok: true, problems: [] });
});
