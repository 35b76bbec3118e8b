import { randomUUID } from 'node:crypto';
import { MINUTE_MS, naira } from '@naira/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import type { TestStaff } from '../../testing/sandbox-driver.ts';
import { secondApproval } from '../../testing/second-approval.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const reason = 'The provider confirmed it by email';
let asker: TestStaff;
let approver: TestStaff;

beforeAll(async () => {
  [asker, approver] = [await server.staff(), await server.staff()];
});

async function newestCase() {
  const [item] = (await asker.api('GET /ops/v1/cases')).items;
  const params = { id: item!.id };
  return { params, read: () => asker.api('GET /ops/v1/cases/:id', { params }) };
}

async function stuckTransfer() {
  const customer = await server.customer({ balanceKobo: naira(10_000) });
  const payment = await customer.transfer({ accountNumber: '1000000004' });
  await server.advance(10 * MINUTE_MS);
  const { params, read } = await newestCase();
  const settle = (paid: boolean) =>
    asker.api('POST /ops/v1/cases/:id/settlement', { params, body: { paid, reason } });
  return { customer, payment, params, read, settle };
}

async function balanceOf(account: string) {
  const { accounts } = await asker.api('GET /ops/v1/ledger/trial-balance');
  return accounts.find((row) => row.account === account)!.balanceKobo;
}

describe('a stuck payment', () => {
  test.each([
    [true, 'successful', naira(6990)],
    [false, 'reversed', naira(10_000)],
  ])('settled with paid = %s is %s, once a second person agrees', async (paid, status, balance) => {
    const { customer, payment, read, settle } = await stuckTransfer();
    const asked = await settle(paid);
    expect((await refusalOf(settle(!paid))).code).toBe('conflict');
    expect((await refusalOf(secondApproval(asker, asked))).code).toBe('forbidden');
    expect((await customer.transaction(payment.id)).status).toBe('pending');

    await Promise.allSettled([secondApproval(approver, asked), secondApproval(approver, asked)]);
    expect((await customer.transaction(payment.id)).status).toBe(status);
    expect(await customer.balance()).toBe(balance);
    expect(await read()).toMatchObject({
      resolvedBy: { id: asker.id },
      resolution: expect.stringContaining(reason),
    });
  });

  test('is not refunded by an approval that the provider has overtaken', async () => {
    const { customer, payment, settle } = await stuckTransfer();
    const asked = await settle(false);
    await server.webhook({ reference: payment.providerReference! });
    expect((await refusalOf(secondApproval(approver, asked))).message).toContain('already resolved');
    expect(await customer.balance()).toBe(naira(6990));
  });

  test('stays open when checked without an answer, and cannot simply be closed', async () => {
    const { params } = await stuckTransfer();
    expect(await asker.api('POST /ops/v1/cases/:id/check', { params })).toEqual({
      status: 'pending',
      isSettled: false,
    });
    expect(
      (await refusalOf(asker.api('POST /ops/v1/cases/:id/dismissal', { params, body: { reason } }))).code,
    ).toBe('conflict');
  });
});

describe('money in suspense', () => {
  async function strayDeposit() {
    const event = { reference: randomUUID(), account_number: '9999999999', amount: 1234.56 };
    await server.webhook(event);
    return { event, ...(await newestCase()) };
  }

  test('is released once, however often its event is repeated', async () => {
    const customer = await server.customer();
    const { event, params } = await strayDeposit();
    const found = await asker.api('GET /ops/v1/search', { query: { q: event.reference } });
    expect(found.cases).toMatchObject([params]);

    const release = () =>
      asker.api('POST /ops/v1/cases/:id/release', { params, body: { customerId: customer.id, reason } });
    await secondApproval(approver, await release());
    await server.webhook(event);
    expect((await refusalOf(release())).code).toBe('conflict');
    expect(await customer.balance()).toBe(123_456);
    expect(await balanceOf('suspense')).toBe(0);
  });

  test('is returned to its sender', async () => {
    const floatKobo = await balanceOf('provider_float');
    const { params, read } = await strayDeposit();
    await secondApproval(
      approver,
      await asker.api('POST /ops/v1/cases/:id/return', { params, body: { reason } }),
    );
    expect((await read()).resolution).toContain('Returned to the sender');
    expect([await balanceOf('suspense'), await balanceOf('provider_float')]).toEqual([0, floatKobo]);
  });
});

test('a success after a refund is recovered as far as the wallet allows, and the rest is written off', async () => {
  const { customer, payment, settle } = await stuckTransfer();
  await secondApproval(approver, await settle(false));
  await server.webhook({ reference: payment.providerReference! });
  const { params } = await newestCase();
  const recover = (amount: number) =>
    asker.api('POST /ops/v1/cases/:id/recovery', { params, body: { recoverKobo: naira(amount), reason } });
  expect((await refusalOf(recover(3001))).code).toBe('invalid_input');

  const inFull = await recover(3000);
  await customer.transfer({ amountKobo: naira(8975) });
  expect((await refusalOf(secondApproval(approver, inFull))).code).toBe('insufficient_funds');
  await secondApproval(approver, inFull, false);
  await secondApproval(approver, await recover(1000));
  expect([await customer.balance(), await balanceOf('adjustments')]).toEqual([0, naira(2000)]);
});

test('a mismatched event is closed with what was found', async () => {
  await server.webhook({ currency: 'USD' });
  const { params, read } = await newestCase();
  await asker.api('POST /ops/v1/cases/:id/dismissal', { params, body: { reason } });
  expect(await read()).toMatchObject({ kind: 'mismatched_event', resolution: reason });
});
