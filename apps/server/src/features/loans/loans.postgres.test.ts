import { DAY_MS, kobo, naira } from '@naira/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openPostgres } from '../../platform/database/postgres.ts';
import {
  answer,
  apply,
  awaitingGuarantor,
  decide,
  makeBorrower,
  makeGuarantor,
  paidOut,
  repay,
  reread,
  spendAll,
  underReview,
} from '../../testing/lending.ts';
import type { TestCustomer } from '../../testing/sandbox-driver.ts';
import { testLog } from '../../testing/test-database.ts';
import { type TestServer, startTestServer, useTestServer } from '../../testing/test-server.ts';

const one = useTestServer();
const times = <Result>(count: number, act: (index: number) => Promise<Result>) =>
  Array.from({ length: count }, (_, index) => act(index));
const successes = async (attempts: Promise<unknown>[]) =>
  (await Promise.allSettled(attempts)).filter(({ status }) => status === 'fulfilled').length;

describe('on two nodes', () => {
  let other: TestServer;
  beforeAll(async () => {
    const { url } = one.database;
    other = await startTestServer({ ...(await openPostgres(url!, testLog)), url });
  });
  afterAll(() => other.stop().then(() => other.database.close()));

  const nodeFor = (index: number) => (index % 2 === 0 ? one : other);
  const via = (index: number, customer: TestCustomer) => ({
    ...customer,
    api: nodeFor(index).clientFor(customer.accessToken),
  });

  test('applications made together share one maximum, and a repeated one is made once', async () => {
    const [ada, bisi, tunde] = await Promise.all([makeBorrower(one), makeBorrower(one), makeGuarantor(one)]);
    expect(await successes(times(6, (index) => apply(via(index, ada), [tunde])))).toBe(1);

    const pay = bisi.pay();
    const loans = await Promise.all(times(6, (index) => apply(via(index, bisi), [tunde], pay)));
    expect(new Set(loans.map(({ id }) => id)).size).toBe(1);
  });

  test('two guarantors who accept together bring the loan to review', async () => {
    const [borrower, ...guarantors] = await Promise.all([
      makeBorrower(one),
      makeGuarantor(one),
      makeGuarantor(one),
    ]);
    const loan = await apply(borrower, guarantors);
    await Promise.all(guarantors.map((guarantor, index) => answer(via(index, guarantor), loan)));
    expect((await reread({ borrower, loan })).status).toBe('under_review');
  });

  test('a loan is paid out once, and never overpaid', async () => {
    const lending = await underReview(one);
    expect(await successes(times(6, (index) => decide(nodeFor(index), lending.loan)))).toBe(1);
    const repayments = times(8, (index) =>
      repay({ ...lending, borrower: via(index, lending.borrower) }, naira(28_000)),
    );
    expect(await successes(repayments)).toBe(4);
    expect(await lending.borrower.balance()).toBe(naira(288_000));
  });

  test('due work and credits together expire, collect and tell exactly once', async () => {
    const lendings = await Promise.all(times(12, () => paidOut(one)));
    await Promise.all(lendings.map(({ borrower }) => spendAll(borrower)));
    const lapsing = await awaitingGuarantor(one);
    await one.context.clock.advance(33 * DAY_MS);
    await other.context.clock.reload();

    await Promise.all([
      one.context.dueWork.drain(),
      other.context.dueWork.drain(),
      ...lendings.flatMap(({ borrower }) =>
        times(2, (index) => nodeFor(index).deposit(borrower, kobo(2_000_000))),
      ),
    ]);

    for (const { borrower, guarantor } of lendings) {
      expect(await borrower.balance()).toBe(266_667);
      const warnings = (await one.messagesTo(guarantor.phone)).filter((text) =>
        text.includes('Please remind'),
      );
      expect(warnings).toHaveLength(1);
    }
    expect(
      (await one.messagesTo(lapsing.borrower.phone)).filter((text) => text.includes('declined')),
    ).toHaveLength(1);
  });
});
