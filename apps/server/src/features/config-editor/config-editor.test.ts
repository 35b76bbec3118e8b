import { type Config, naira } from '@naira/rules';
import { beforeAll, expect, test } from 'vitest';
import type { TestStaff } from '../../testing/sandbox-driver.ts';
import { secondApproval } from '../../testing/second-approval.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
let asker: TestStaff;
let approver: TestStaff;

beforeAll(async () => {
  [asker, approver] = [await server.staff(), await server.staff()];
});

async function edit(change: (config: Config) => unknown) {
  const { version, config } = await asker.api('GET /ops/v1/config');
  change(config);
  return asker.api('POST /ops/v1/config/changes', {
    body: { baseVersion: version, config, reason: 'Pricing review' },
  });
}

test('a fee waits for approval, and then leaves a later switch alone', async () => {
  const customer = await server.customer({ balanceKobo: naira(20_000) });
  const asked = await edit((config) => (config.transfers.feeBands[0]!.feeKobo = naira(12)));
  expect((await customer.transfer()).feeKobo).toBe(naira(10));

  expect(await edit((config) => (config.maintenance.on = true))).toEqual({ approvalId: null });
  await secondApproval(approver, asked);
  expect((await refusalOf(customer.transfer())).code).toBe('maintenance');
  await edit((config) => (config.maintenance.on = false));
  expect((await customer.transfer()).feeKobo).toBe(naira(12));

  expect((await asker.api('GET /ops/v1/config/changes')).items.map(({ changes }) => changes)).toEqual([
    ['Pause new payments: on → off'],
    ['Fee bands: ₦10 up to ₦5,000, ₦25 up to ₦50,000 → ₦12 up to ₦5,000, ₦25 up to ₦50,000'],
    ['Pause new payments: off → on'],
    [],
  ]);
});

test('a fee cannot ride along with a switch', async () => {
  await edit((config) =>
    Object.assign(config.bills, { disabledBillers: ['dstv'], airtimeMinKobo: naira(60) }),
  );
  expect((await server.api('GET /v1/config')).bills).toMatchObject({
    disabledBillers: [],
    airtimeMinKobo: naira(50),
  });
});

test('a stale approval does not undo a later change', async () => {
  const stale = await edit((config) =>
    Object.assign(config.loans, { monthlyInterestBps: 500, inflowShareBps: 4000 }),
  );
  await secondApproval(approver, await edit((config) => (config.loans.monthlyInterestBps = 300)));
  expect((await refusalOf(secondApproval(approver, stale))).message).toContain(
    'has since been changed to 3%',
  );
  expect((await server.api('GET /v1/config')).loans).toMatchObject({
    monthlyInterestBps: 300,
    inflowShareBps: 5000,
  });
});

test('settings may not contradict one another, alone or approved together', async () => {
  expect(await refusalOf(edit((config) => (config.loans.minKobo = naira(600_000))))).toMatchObject({
    code: 'invalid_input',
    field: 'config.loans.minKobo',
  });
  const raise = await edit((config) => (config.loans.minKobo = naira(20_000)));
  const lower = await edit((config) => (config.loans.maxKobo = naira(10_000)));
  const outcomes = await Promise.allSettled([
    secondApproval(approver, raise),
    secondApproval(approver, lower),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
