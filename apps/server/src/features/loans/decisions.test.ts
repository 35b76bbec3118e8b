import { DAY_MS, naira } from '@naira/rules';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { decideApproval } from '../../operations/approvals.ts';
import { awaitingGuarantor, decide, paidOut, repay, reread, underReview } from '../../testing/lending.ts';
import type { TestCustomer } from '../../testing/sandbox-driver.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer({ startsAt: '2027-01-31T08:00:00Z' });

describe('deciding', () => {
  test('approval pays out once, at the rate of the application', async () => {
    const { borrower, loan } = await underReview(server);
    await server.changeConfig((config) => void (config.loans.monthlyInterestBps = 900));
    const approved = await decide(server, loan);
    await server.changeConfig((config) => void (config.loans.monthlyInterestBps = 400));

    expect(approved).toMatchObject({
      status: 'disbursed',
      schedule: [
        { dueDate: '2027-02-28', amountKobo: 3_733_333, paid: false },
        { dueDate: '2027-03-31', amountKobo: 3_733_333, paid: false },
        { dueDate: '2027-04-30', amountKobo: 3_733_334, paid: false },
      ],
    });
    expect((await refusalOf(decide(server, loan))).code).toBe('conflict');
    expect((await refusalOf(decide(server, loan, false))).code).toBe('conflict');
    expect(await borrower.balance()).toBe(naira(400_000));
  });

  test('needs the operations role and every guarantor, but a decline can come early', async () => {
    const { borrower, loan } = await awaitingGuarantor(server);
    const support = await server.staff('support');
    const request = { params: { id: loan.id }, body: { approve: false, note: 'No' } };
    expect((await refusalOf(support.api('POST /ops/v1/loans/:id/decision', request))).code).toBe('forbidden');
    expect((await refusalOf(decide(server, loan))).message).toContain('Not every guarantor');

    expect(await decide(server, loan, false)).toMatchObject({ status: 'declined', declineNote: 'Checked' });
    expect((await server.messagesTo(borrower.phone))[0]).toContain(
      'declined, and you owe nothing on it. Checked',
    );
  });

  test.each([
    [{ approve: true, note: '' }, 'disbursed'],
    [{ approve: false }, 'declined'],
  ])('%j needs no note', async (body, status) => {
    const params = { id: (await underReview(server)).loan.id };
    const { api } = await server.staff();
    expect(await api('POST /ops/v1/loans/:id/decision', { params, body })).toMatchObject({
      status,
      declineNote: null,
    });
  });

  test('the maximum is checked again at the payout', async () => {
    const { borrower, loan } = await underReview(server);
    await server.advance(30 * DAY_MS);
    await server.deposit(borrower, naira(100_000));
    expect(await refusalOf(decide(server, loan))).toMatchObject({
      code: 'not_eligible',
      message: "The borrower's maximum is now ₦50,000.00.",
    });
  });

  test("the evidence shows money cycled through the borrower's own accounts", async () => {
    const { borrower, guarantor, loan } = await underReview(server);
    await sql`update users set first_name = 'Ibrahim', last_name = 'Danjuma' where id = ${borrower.id}`.execute(
      server.context.db,
    );
    await borrower.transfer({ amountKobo: naira(80_000) });
    await server.webhook({
      account_number: borrower.accountNumber,
      amount: 80_000,
      sender_name: 'DANJUMA IBRAHIM',
    });

    const review = await (
      await server.staff('support')
    ).api('GET /ops/v1/loans/:id', { params: { id: loan.id } });
    expect(review).toMatchObject({
      maxKobo: naira(190_000),
      obstacles: [],
      inflows: {
        totalKobo: naira(380_000),
        fromOwnAccountsKobo: naira(80_000),
        toOwnAccountsKobo: naira(80_000),
      },
      records: [
        { userId: borrower.id, loansRepaid: 0 },
        { userId: guarantor.id, otherGuarantees: 0 },
      ],
    });
    expect(review.inflows.days.at(-1)).toMatchObject({ bankKobo: naira(380_000), posKobo: 0 });
  });
});

describe('in live mode', () => {
  async function proposed() {
    const lending = await underReview(server);
    const [first, second] = await Promise.all([server.staff(), server.staff()]);
    Object.assign(server.context.settings, { mode: 'live' });
    onTestFinished(() => void Object.assign(server.context.settings, { mode: 'sandbox' }));
    const { status, approvalId } = await first.api('POST /ops/v1/loans/:id/decision', {
      params: { id: lending.loan.id },
      body: { approve: true, note: 'Steady takings' },
    });
    expect(status).toBe('approved');
    expect(await lending.borrower.balance()).toBe(naira(300_000));
    const colleague = { id: second.id, name: 'Second', role: 'operations', sessionId: '' } as const;
    const seconded = (approve: boolean) =>
      decideApproval(server.context, colleague, approvalId!, { approve, note: 'Seen' });
    return { ...lending, seconded };
  }

  test('a second person releases the money', async () => {
    const lending = await proposed();
    await lending.seconded(true);
    expect((await reread(lending)).status).toBe('disbursed');
    expect(await lending.borrower.balance()).toBe(naira(400_000));
  });

  test('their refusal returns the loan to review, on the borrower’s open screen too', async () => {
    const lending = await proposed();
    const publish = vi.spyOn(server.context.live, 'publish');
    onTestFinished(() => publish.mockRestore());
    await lending.seconded(false);
    expect(publish).toHaveBeenCalledWith(lending.borrower.id, expect.arrayContaining(['loans']));
    expect((await reread(lending)).status).toBe('under_review');
  });

  test('cancelling withdraws the approval', async () => {
    const { borrower, loan, seconded } = await proposed();
    const cancelled = await borrower.api('POST /v1/loans/:id/cancellation', { params: { id: loan.id } });
    expect(cancelled.status).toBe('declined');
    expect((await refusalOf(seconded(true))).code).toBe('conflict');
  });
});

describe("the customer's data", () => {
  const blockersOf = async ({ api }: TestCustomer) =>
    (await api('GET /v1/deletion-request')).blockers.map(({ code }) => code);

  test('a loan holds back the deletion of its borrower and its guarantor until it is repaid', async () => {
    expect(await blockersOf((await awaitingGuarantor(server)).guarantor)).toEqual([]);
    const lending = await paidOut(server);
    expect(await blockersOf(lending.borrower)).toContain('loan');
    expect(await blockersOf(lending.guarantor)).toEqual(['guarantee']);

    await repay(lending, lending.loan.totalKobo);
    expect(await blockersOf(lending.borrower)).not.toContain('loan');
    expect(await blockersOf(lending.guarantor)).toEqual([]);
  });

  test("a deleted guarantor's name and number leave the loan", async () => {
    const lending = await paidOut(server);
    const { guarantor } = lending;
    await repay(lending, lending.loan.totalKobo);
    await guarantor.api('POST /v1/deletion-request', { body: { pin: guarantor.pin } });
    const staff = await server.staff();
    const [{ id }] = (await staff.api('GET /ops/v1/deletions')).items as unknown as [{ id: string }];
    await staff.api('POST /ops/v1/deletions/:id/decision', {
      params: { id },
      body: { approve: true, note: 'Asked' },
    });

    const shown = JSON.stringify(await reread(lending));
    expect(shown).not.toContain('Tunde');
    expect(shown).not.toContain(guarantor.phone);
  });

  test('the copy holds loans and guarantees', async () => {
    const { borrower, guarantor, loan } = await paidOut(server);
    for (const { api, pin } of [borrower, guarantor])
      expect(await (await api('POST /v1/data-copy', { body: { pin } })).text()).toContain(loan.reason);
  });
});

test('the audit finds a loan that disagrees with the ledger', async () => {
  const { loan } = await paidOut(server);
  const setRepaid = (kobo: number) =>
    sql`update loans set repaid_kobo = ${kobo} where id = ${loan.id}`.execute(server.context.db);
  await setRepaid(112);
  const { problems } = await (await server.staff('admin')).api('GET /ops/v1/ledger/audit');
  await setRepaid(0);
  expect(problems).toEqual([
    expect.stringContaining('112 repaid, but its transactions give 10000000 and 0'),
    expect.stringContaining('owes 9999900 kobo of loan principal, but the loans account gives 10000000'),
  ]);
});
