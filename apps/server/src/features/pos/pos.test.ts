import type { PosTerminal, QueryOf } from '@naira/contract';
import {
  DAY_MS,
  SECOND_MS,
  addDays,
  lagosDay,
  naira,
  openTradingDay,
  reconcile,
  settlementTimeFor,
} from '@naira/rules';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { fileForm } from '../../testing/file-form.ts';
import { linkTerminal, requestTerminal, sendSale, workbookOf } from '../../testing/pos-driver.ts';
import { TEST_SECRETS, type TestCustomer, type TestStaff } from '../../testing/sandbox-driver.ts';
import { secondApproval } from '../../testing/second-approval.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
let staff: TestStaff;
beforeAll(async () => void (staff = await server.staff()));

const now = () => server.context.clock.now();
const day = (offset = 0) => addDays(lagosDay(now()), offset);
const untilRunMs = () => settlementTimeFor(openTradingDay(now())).getTime() - now().getTime();
const runDailyJob = () => server.advance(untilRunMs() + SECOND_MS);
const upload = (lines: string[], query: QueryOf<'POST /ops/v1/pos/settlement-files'> = {}) =>
  staff.api('POST /ops/v1/pos/settlement-files', {
    query,
    form: fileForm(['Terminal ID,Date,Gross,Charges', ...lines].join('\n')),
  });
const daysOf = async (owner: TestCustomer, { id }: PosTerminal) =>
  (await owner.api('GET /v1/pos/terminals/:id/days', { params: { id } })).items;
const unlink = (owner: TestCustomer, { id }: PosTerminal) =>
  owner.api('POST /v1/pos/terminals/:id/unlink', { params: { id } });
const voidFile = (id: string | null) =>
  staff.api('POST /ops/v1/pos/imports/:id/void', { params: { id: id! }, body: { reason: 'Wrong file' } });

async function merchant() {
  const owner = await server.customer();
  const terminal = await linkTerminal(owner, staff);
  return { owner, terminal, tid: terminal.terminalId };
}

describe('links', () => {
  test('a claim keeps nobody out, and confirming the owner ends the others', async () => {
    const [stranger, owner] = [await server.customer(), await server.customer()];
    const claim = await requestTerminal(stranger, '2033 zz-01');
    expect(claim).toMatchObject({ terminalId: '2033ZZ01', status: 'pending_link' });
    expect((await requestTerminal(stranger, '2033ZZ01')).id).toBe(claim.id);

    const { id } = await linkTerminal(owner, staff, '2033ZZ01');
    expect((await stranger.api('GET /v1/pos/terminals')).items).toMatchObject([{ status: 'unlinked' }]);
    expect(await refusalOf(requestTerminal(stranger, '2033ZZ01'))).toMatchObject({ code: 'conflict' });
    expect(
      await refusalOf(stranger.api('GET /v1/pos/terminals/:id/sales', { params: { id } })),
    ).toMatchObject({ code: 'not_found' });
    expect(await server.messagesTo(owner.phone)).toContainEqual(
      expect.stringContaining('2033ZZ01 is linked'),
    );
    expect(await refusalOf(linkTerminal(owner, await server.staff('support')))).toMatchObject({
      code: 'forbidden',
    });
  });

  test('in live mode the owner is confirmed by two people', async () => {
    const [owner, second] = [await server.customer(), await server.staff()];
    const params = { id: (await requestTerminal(owner)).id };
    server.context.settings.mode = 'live';
    onTestFinished(() => void (server.context.settings.mode = 'sandbox'));

    const asked = await staff.api('POST /ops/v1/pos/terminals/:id/decision', {
      params,
      body: { approve: true },
    });
    expect(asked.status).toBe('pending_link');
    expect(await refusalOf(secondApproval(staff, asked))).toMatchObject({ code: 'forbidden' });
    await secondApproval(second, asked);
    expect((await owner.api('GET /v1/pos/terminals/:id', { params })).status).toBe('active');
  });

  test('a day goes to its last holder, earlier days to the first, and a gap to nobody', async () => {
    const { owner: first, terminal, tid } = await merchant();
    await upload([`${tid},${day(-9)},1000,0`, `${tid},${day()},200,0`]);
    await unlink(first, terminal);
    const second = await server.customer();
    await unlink(second, await linkTerminal(second, staff, tid));
    await runDailyJob();
    expect([await first.balance(), await second.balance()]).toEqual([100_000, 20_000]);
    expect((await daysOf(first, terminal)).map((each) => each.settlement?.netKobo)).toEqual([100_000]);
    expect((await upload([`${tid},${day()},50,0`])).problems[0]?.message).toContain('Nobody held');
  });
});

test('erasing a customer frees their terminal and forgets its name', async () => {
  const { owner, terminal, tid } = await merchant();
  await owner.api('POST /v1/deletion-request', { body: { pin: owner.pin } });
  const { items } = await staff.api('GET /ops/v1/deletions');
  await staff.api('POST /ops/v1/deletions/:id/decision', {
    params: { id: items[0]!.id },
    body: { approve: true, note: 'Asked' },
  });
  const erased = await staff.api('GET /ops/v1/pos/terminals/:id', { params: { id: terminal.id } });
  expect(erased.terminal).toMatchObject({ status: 'unlinked', label: '' });
  expect(await linkTerminal(await server.customer(), staff, tid)).toMatchObject({ status: 'active' });
});

describe('settlement', () => {
  test('a file whose node stopped while storing it pays nothing, and can be uploaded again', async () => {
    const { owner, tid } = await merchant();
    const lines = [`${tid},${day(-1)},1000,0`];
    const { importId } = await upload(lines);
    await server.context.db
      .updateTable('posImports')
      .set({ status: 'storing', nextDueAt: now() })
      .where('id', '=', importId)
      .execute();
    expect(await refusalOf(upload(lines))).toMatchObject({ code: 'busy' });
    await runDailyJob();
    expect(await owner.balance()).toBe(0);
    expect((await upload(lines)).fresh.count).toBe(1);
  });

  test('Check 12: POS settlement', async () => {
    const { owner, terminal, tid } = await merchant();
    const lines = [`${tid},${day()},100000.00,500.00`];
    expect(await upload(lines, { dryRun: true })).toMatchObject({
      rows: [{ terminalId: tid, netKobo: 9_950_000 }],
      problems: [],
      importId: null,
    });
    expect(await daysOf(owner, terminal)).toEqual([]);

    await upload(lines);
    await server.advance(untilRunMs() - 20 * SECOND_MS);
    expect(await owner.balance()).toBe(0);
    await runDailyJob();
    expect((await owner.api('GET /v1/transactions')).items).toMatchObject([
      { type: 'pos_settlement', amountKobo: 9_950_000, feeKobo: 0 },
    ]);

    expect(await upload(lines)).toMatchObject({ problems: [], repeatedCount: 1, importId: null });
    await server.advance(2 * DAY_MS);
    expect(await owner.balance()).toBe(9_950_000);
  });

  test('reports a changed duplicate, an unknown terminal, a negative net and a future day, and pays the rest', async () => {
    const { owner, tid } = await merchant();
    await upload([`${tid},${day(-1)},1000,10`]);
    const { problems } = await upload([
      `${tid},${day(-1)},2000,10`,
      `2999ZZ99,${day(-1)},10,0`,
      `${tid},${day(-2)},10,11`,
      `${tid},${day(3)},10,0`,
      `${tid},${day(-3)},10,10`,
      `${tid},${day(-4)},10,0`,
    ]);
    expect(problems.map(({ line, message }) => `${line} ${message}`)).toEqual(
      [/^2 .*already has/, /^3 .*unknown/, /^4 .*negative/, /^5 .*future/].map((words) =>
        expect.stringMatching(words),
      ),
    );
    await server.advance(3 * DAY_MS);
    expect(await owner.balance()).toBe(100_000);
  });

  test('pays and pages a long history', async () => {
    const { owner, terminal, tid } = await merchant();
    await upload(Array.from({ length: 230 }, (_, back) => `${tid},${day(-back)},1,0`));
    await runDailyJob();
    expect(await owner.balance()).toBe(23_000);
    const params = { id: terminal.id };
    const { nextCursor } = await owner.api('GET /v1/pos/terminals/:id/days', { params });
    const { items } = await owner.api('GET /v1/pos/terminals/:id/days', {
      params,
      query: { cursor: nextCursor! },
    });
    expect(items[0]?.day).toBe(day(-32));
  });

  test('an unpaid file can be voided and replaced, and a paid one cannot', async () => {
    const { owner, tid } = await merchant();
    await voidFile((await upload([`${tid},${day(-1)},9000,0`])).importId);
    const { importId } = await upload([`${tid},${day(-1)},900,0`]);
    await runDailyJob();
    expect(await owner.balance()).toBe(90_000);
    expect(await refusalOf(voidFile(importId))).toMatchObject({ code: 'conflict' });
  });

  test('in live mode a file needs a matching deposit and a second person', async () => {
    const { owner, tid } = await merchant();
    const second = await server.staff();
    const decide = (by: TestStaff, id: string | null, approve: boolean) =>
      by.api('POST /ops/v1/approvals/:id/decision', {
        params: { id: id! },
        body: { approve, note: 'Checked the statement' },
      });
    server.context.settings.mode = 'live';
    onTestFinished(() => void (server.context.settings.mode = 'sandbox'));

    const lines = [`${tid},${day(-1)},1000,5`];
    const deposit = { depositReference: 'NIP-1', depositKobo: 99_500 };
    expect(await refusalOf(upload(lines))).toMatchObject({ field: 'depositReference' });
    expect(await refusalOf(upload(lines, { ...deposit, depositKobo: 100_000 }))).toMatchObject({
      field: 'depositKobo',
    });
    await decide(second, (await upload(lines, deposit)).approvalId, false);
    const { approvalId } = await upload(lines, deposit);
    expect(await refusalOf(decide(staff, approvalId, true))).toMatchObject({ code: 'forbidden' });
    expect((await refusalOf(upload([`${tid},${day(-2)},1000,5`], deposit))).message).toContain(
      'already backs',
    );

    server.context.settings.mode = 'sandbox';
    await runDailyJob();
    expect(await owner.balance()).toBe(0);
    await decide(second, approvalId, true);
    await runDailyJob();
    expect(await owner.balance()).toBe(99_500);
  });

  test('unsettled takings block a deletion, and later ones go to suspense', async () => {
    const { owner, terminal, tid } = await merchant();
    const requestDeletion = () => owner.api('POST /v1/deletion-request', { body: { pin: owner.pin } });
    await owner.api('POST /sandbox/me/pos/terminals/:id/sales', { params: { id: terminal.id }, body: {} });
    expect(await refusalOf(requestDeletion())).toMatchObject({ blockers: [{ code: 'unsettled_pos' }] });
    await upload([`${tid},${day()},5,5`]);
    expect(await refusalOf(requestDeletion())).toMatchObject({ blockers: [{ code: 'unsettled_pos' }] });
    await runDailyJob();
    const copy = await owner.api('POST /v1/data-copy', { body: { pin: owner.pin } });
    expect(JSON.parse(await copy.text())).toMatchObject({
      posSales: [{ terminalId: tid }],
      posSettlements: [{ netKobo: 0 }],
    });
    await requestDeletion();

    await upload([`${tid},${day(-5)},700,0`]);
    await runDailyJob();
    const { items: cases } = await staff.api('GET /ops/v1/cases');
    expect(cases).toContainEqual(
      expect.objectContaining({ kind: 'suspense', summary: expect.stringContaining(tid) }),
    );
  });
});

describe('sales', () => {
  test('the webhook has its own secret, counts a sale once, and takes a reversal in either order', async () => {
    const { owner, terminal, tid } = await merchant();
    const sale = {
      terminal_id: tid,
      sold_at: now().toISOString(),
      rrn: '1',
      amount: 19.99,
      card: '5060990000001123',
    };
    expect(await refusalOf(sendSale(server.url, sale, TEST_SECRETS.WEBHOOK_SECRET))).toMatchObject({
      code: 'unauthenticated',
    });
    for (const change of [
      {},
      {},
      { rrn: '2', status: 'reversed' },
      { rrn: '2' },
      { rrn: '3', status: 'declined' },
    ] as const) {
      await sendSale(server.url, { ...sale, ...change });
    }
    expect(await refusalOf(sendSale(server.url, { ...sale, amount: 20 }))).toMatchObject({
      code: 'conflict',
    });
    expect((await owner.api('GET /v1/pos/terminals')).items).toMatchObject([
      { todayKobo: 1_999, todayCount: 1 },
    ]);
    const { items } = await owner.api('GET /v1/pos/terminals/:id/sales', { params: { id: terminal.id } });
    expect(items.map(({ status, cardLast4 }) => `${status} ${cardLast4}`)).toEqual([
      'declined 1123',
      'reversed 1123',
      'approved 1123',
    ]);
  });

  test('a workbook of sales joins those from the webhook, and is reconciled with the settlement', async () => {
    const { owner, terminal, tid } = await merchant();
    const standing = async () => (await daysOf(owner, terminal)).map((each) => reconcile(each, day()));
    const at = new Date(`${day(-1)}T09:14:02Z`);
    await sendSale(server.url, {
      terminal_id: tid,
      sold_at: at.toISOString(),
      rrn: '000000418823',
      amount: 600,
      charge: 3,
    });
    expect(await standing()).toEqual(['no_settlement']);
    await upload([`${tid},${day(-1)},1000,5`]);
    expect(await standing()).toEqual(['gross_differs']);

    const header = ['TID', 'RRN', 'Date Time', 'Amount', 'Charge', 'Status'];
    const form = fileForm(
      await workbookOf([
        header,
        [tid, 418823, at, 600, 3, 'Approved'],
        [tid, 7, at, 400, 2, 'Approved'],
        [tid, 8, at, 9, 0, 'Declined'],
      ]),
    );
    const report = await staff.api('POST /ops/v1/pos/sales-files', { form });
    expect(report).toMatchObject({
      problems: [],
      repeatedCount: 1,
      fresh: { count: 2, grossKobo: naira(400) },
    });
    expect(await standing()).toEqual(['agrees']);
    await voidFile(report.importId);
    expect(await daysOf(owner, terminal)).toMatchObject([{ salesKobo: naira(600) }]);
  });
});
