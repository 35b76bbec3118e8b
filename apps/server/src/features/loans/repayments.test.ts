import { DAY_MS, type Day, HOUR_MS, MINUTE_MS, addDays, kobo, naira, startOfDay } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import { type Lending, awaitingGuarantor, paidOut, repay, reread, spendAll } from '../../testing/lending.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

const msUntil = (day: Day) => startOfDay(day).getTime() - server.context.clock.now().getTime();
const dayAfterDue = ({ loan }: Lending, index = 0) => addDays(loan.schedule[index]!.dueDate, 1);
const textsWith = async (phone: string, words: string) =>
  (await server.messagesTo(phone)).filter((text) => text.includes(words));

async function spent(): Promise<Lending> {
  const lending = await paidOut(server);
  await spendAll(lending.borrower);
  return lending;
}

describe('repaying', () => {
  test('goes to the oldest instalment, and finishing early keeps the flat total', async () => {
    const lending = await paidOut(server);
    const pay = lending.borrower.pay();
    const first = await repay(lending, kobo(4_000_000), pay);
    expect(first).toMatchObject({ type: 'loan_repay', status: 'successful', subjectId: lending.loan.id });
    expect((await repay(lending, kobo(4_000_000), pay)).id).toBe(first.id);
    expect((await reread(lending)).schedule.map(({ unpaidKobo }) => unpaidKobo)).toEqual([
      0, 3_466_666, 3_733_334,
    ]);

    expect((await refusalOf(repay(lending, kobo(7_200_001)))).message).toContain('up to ₦72,000');
    await repay(lending, kobo(7_200_000));
    expect(await reread(lending)).toMatchObject({ status: 'repaid', outstandingKobo: 0 });
    expect(await lending.borrower.balance()).toBe(naira(288_000));
    expect((await refusalOf(repay(lending, kobo(1)))).code).toBe('conflict');
  });

  test("needs the money, a paid-out loan, and one's own", async () => {
    const lending = await spent();
    expect((await refusalOf(repay(lending, kobo(1)))).code).toBe('insufficient_funds');
    expect((await refusalOf(repay({ ...lending, borrower: lending.guarantor }, kobo(1)))).code).toBe(
      'not_found',
    );
    expect((await refusalOf(repay(await awaitingGuarantor(server), kobo(1)))).code).toBe('conflict');
  });
});

describe('a due date', () => {
  test('is announced three days before and on the day, and collected at the midnight after', async () => {
    const lending = await paidOut(server);
    const { borrower, guarantor } = lending;
    await server.advance(msUntil(addDays(dayAfterDue(lending), -4)) + 9 * HOUR_MS);
    await server.advance(DAY_MS);
    expect(await textsWith(borrower.phone, '₦37,333.33 of your loan is due on')).toHaveLength(1);
    await server.advance(msUntil(dayAfterDue(lending)) - MINUTE_MS);
    expect(await textsWith(borrower.phone, 'is due today')).toHaveLength(1);
    expect(await borrower.balance()).toBe(40_000_000);

    await server.advance(MINUTE_MS);
    expect(await borrower.balance()).toBe(36_266_667);
    expect((await reread(lending)).status).toBe('disbursed');
    expect(await textsWith(guarantor.phone, 'overdue')).toEqual([]);
  });

  test('once missed, is collected from each later credit, and never from the guarantor', async () => {
    const lending = await spent();
    const { borrower, guarantor } = lending;
    await server.deposit(guarantor, naira(90_000));
    await server.advance(msUntil(dayAfterDue(lending)));
    expect(await reread(lending)).toMatchObject({ status: 'overdue', arrearsKobo: 3_733_333 });
    expect((await borrower.api('GET /v1/loans/eligibility')).reasons[0]).toContain('overdue');

    await server.deposit(borrower, kobo(1_000_000));
    expect(await borrower.balance()).toBe(0);
    expect(await reread(lending)).toMatchObject({ status: 'overdue', arrearsKobo: 2_733_333 });
    await server.deposit(borrower, kobo(9_950_000));
    expect(await borrower.balance()).toBe(7_216_667);
    expect(await reread(lending)).toMatchObject({ status: 'disbursed', arrearsKobo: 0 });

    expect(await textsWith(guarantor.phone, '₦37,333.33 overdue')).toHaveLength(1);
    expect(await guarantor.balance()).toBe(naira(90_000));
  });

  test('is collected from a credit before any job has run, while frozen and in maintenance', async () => {
    const lending = await spent();
    const { borrower } = lending;
    const { db, clock } = server.context;
    await db
      .updateTable('users')
      .set({ frozenByStaffAt: clock.now() })
      .where('id', '=', borrower.id)
      .execute();
    await server.changeConfig((config) => void (config.maintenance.on = true));
    await clock.advance(msUntil(dayAfterDue(lending)));
    expect((await reread(lending)).status).toBe('overdue');

    await server.deposit(borrower, naira(50_000));
    await server.changeConfig((config) => void (config.maintenance.on = false));
    await server.advance(0);
    expect(await borrower.balance()).toBe(1_266_667);
  });

  test('is collected from a balance already held before it can be spent, though no job has run', async () => {
    const [greedy, modest, repaying] = [await paidOut(server), await paidOut(server), await paidOut(server)];
    const { clock } = server.context;
    await clock.advance(msUntil(dayAfterDue(greedy)) - MINUTE_MS);
    await modest.borrower.transfer();
    expect(await modest.borrower.balance()).toBe(39_699_000);

    await clock.advance(MINUTE_MS);
    expect((await refusalOf(spendAll(greedy.borrower))).code).toBe('insufficient_funds');
    await Promise.all([modest.borrower.transfer(), modest.borrower.transfer()]);
    await repay(repaying, naira(1_000));
    const balances = () => Promise.all([greedy, modest, repaying].map(({ borrower }) => borrower.balance()));
    expect(await balances()).toEqual([36_266_667, 35_363_667, 36_166_667]);

    await server.advance(0);
    expect(await balances()).toEqual([36_266_667, 35_363_667, 36_166_667]);
    expect(await reread(repaying)).toMatchObject({ status: 'disbursed', repaidKobo: 3_833_333 });
  });

  test('is collected from money that another customer sends', async () => {
    const lending = await spent();
    await server.advance(msUntil(dayAfterDue(lending)));
    const friend = await server.customer({ balanceKobo: naira(10_000) });
    await friend.transfer({ bankCode: 'WALLET', accountNumber: lending.borrower.phone });
    expect(await lending.borrower.balance()).toBe(0);
    expect((await reread(lending)).repaidKobo).toBe(naira(3_000));
  });
});

describe('after months of downtime', () => {
  test('all that fell due is taken once, with no stale reminders', async () => {
    const [funded, broke] = [await paidOut(server), await spent()];
    await server.advance(msUntil(dayAfterDue(funded, 2)) + 100 * DAY_MS);
    await server.advance(DAY_MS);

    expect((await reread(funded)).status).toBe('repaid');
    expect(await funded.borrower.balance()).toBe(naira(288_000));
    expect(await reread(broke)).toMatchObject({ status: 'overdue', arrearsKobo: 11_200_000 });
    expect(await textsWith(broke.borrower.phone, 'of your loan is')).toEqual([
      expect.stringContaining('₦112,000.00 of your loan is overdue'),
    ]);

    const { api } = await server.staff('support');
    const { records } = await api('GET /ops/v1/loans/:id', { params: { id: broke.loan.id } });
    expect(records[0]).toMatchObject({ instalmentsMissed: 3, arrearsKobo: 11_200_000 });
    const guaranteed = await api('GET /ops/v1/loans', { query: { guarantorId: broke.guarantor.id } });
    expect(guaranteed.items).toMatchObject([{ id: broke.loan.id }]);
  });
});

test('arrears move up the bands as they age', async () => {
  const { api } = await server.staff('support');
  const youngBands = async () =>
    (await api('GET /ops/v1/loans/arrears')).bands.slice(0, 2).map(({ arrearsKobo }) => arrearsKobo);
  const lending = await spent();
  await server.advance(msUntil(dayAfterDue(lending)) + 6 * DAY_MS);
  expect(await youngBands()).toEqual([3_733_333, 0]);
  await server.advance(DAY_MS);
  expect(await youngBands()).toEqual([0, 3_733_333]);
});
