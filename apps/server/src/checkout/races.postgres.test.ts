import { naira } from '@naira/rules';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openPostgres } from '../platform/database/postgres.ts';
import { testLog } from '../testing/test-database.ts';
import { startTestServer, useTestServer } from '../testing/test-server.ts';

const first = useTestServer();
let second;
beforeAll(async () => {
  const { url } = first.database;
  second = await startTestServer({ ...(await openPostgres(url, testLog)), url });
});
afterAll(async () => {
  await second.stop();
  await second.database.close();
});

/** Sends `count` transfers at once, alternating between the nodes, and answers each status or refusal code. */
function race(customer, count, changes) {
  const transfer = (index) =>
    (index % 2 ? first : second).clientFor(customer.accessToken)('POST /v1/transfers', {
      body: {
        ...customer.pay(),
        bankCode: '011',
        accountNumber: '0000014579',
        amountKobo: naira(3000),
        ...changes,
      },
    });
  return Promise.all(Array.from({ length: count }, (_, index) => transfer(index).catch((error) => error)));
}

const tally = (results, code) => results.filter((result) => (result.code ?? result.status) === code).length;

test('200 duplicates make one debit', async () => {
  const ada = await first.customer({ balanceKobo: naira(10_000) });
  const results = await race(ada, 200, ada.pay());
  expect(new Set(results.map(({ id }) => id))).toEqual(
    new Set([(await ada.api('GET /v1/home')).recent[0].id]),
  );
  expect(await ada.balance()).toBe(699_000);
});

test('an overdraft race spends only what is there', async () => {
  const ada = await first.customer({ balanceKobo: naira(31_000) });
  const results = await race(ada, 100);
  expect([tally(results, 'successful'), tally(results, 'insufficient_funds')]).toEqual([10, 90]);
  expect(await ada.balance()).toBe(naira(900));
});

test('a race cannot pass the daily limit', async () => {
  const ada = await first.customer({ balanceKobo: naira(5_000_000) });
  const results = await race(ada, 40, { amountKobo: naira(100_000) });
  expect([tally(results, 'successful'), tally(results, 'limit_exceeded')]).toEqual([10, 30]);
});

test('concurrent wrong PINs get exactly five tries', async () => {
  const ada = await first.customer({ balanceKobo: naira(10_000) });
  const results = await race(ada, 60, { pin: ada.wrongPin });
  expect(results.flatMap(({ details }) => details.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
  expect(tally(results, 'pin_locked')).toBe(56);
});

test('two customers paying each other do not deadlock', async () => {
  const [ada, bola] = [
    await first.customer({ balanceKobo: naira(100_000) }),
    await first.customer({ balanceKobo: naira(100_000) }),
  ];
  const to = ({ accountNumber }) => ({ bankCode: 'WALLET', accountNumber, amountKobo: naira(100) });
  const results = await Promise.all([race(ada, 50, to(bola)), race(bola, 50, to(ada))]);
  expect(tally(results.flat(), 'successful')).toBe(100);
  expect([await ada.balance(), await bola.balance()]).toEqual([naira(99_500), naira(99_500)]);
});

test('one deposit told to both nodes many times is credited once', async () => {
  const ada = await first.customer();
  const event = { reference: 'deposit-1', account_number: ada.accountNumber };
  await Promise.all(Array.from({ length: 50 }, (_, index) => (index % 2 ? first : second).webhook(event)));
  expect(await ada.balance()).toBe(naira(3000));
});

test('a wallet held by a long transaction delays nobody else, and a sign-in ended meanwhile cannot pay', async () => {
  const [held, free] = [
    await first.customer({ balanceKobo: naira(10_000) }),
    await first.customer({ balanceKobo: naira(100_000) }),
  ];
  const holder = await first.context.db.startTransaction().execute();
  await holder.selectFrom('wallets').selectAll().where('userId', '=', held.id).forUpdate().execute();

  const waiting = race(held, 40);
  expect(tally(await race(free, 20), 'successful')).toBe(20);
  await held.api('POST /v1/auth/log-out');
  await holder.rollback().execute();
  expect(tally(await waiting, 'unauthenticated')).toBe(40);
});
