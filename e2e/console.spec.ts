import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MINUTE_MS, formatPhone, naira } from '@naira/rules';
import { type Page, expect } from '@playwright/test';
import { TOTP } from 'otpauth';
import { createScratchDatabase } from '../apps/server/src/testing/scratch-database.ts';
import { BUILT_CLI } from '../apps/server/src/testing/server-process.ts';
import { DESKTOP, decide, openConsole } from './support/console.ts';
import { test } from './support/fixtures.ts';

test.use({ viewport: DESKTOP });
test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

async function typePassword(page: Page, email: string, password: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

async function typeCode(page: Page, code: string) {
  await page.getByLabel('Authenticator code').fill(code);
  await page.keyboard.press('Enter');
}

test("a newcomer signs in with the sandbox's printed password, and sets up an authenticator", async ({
  page,
  server,
}) => {
  const [, password = ''] = /admin1@example.com +(\S+)/.exec(server.output()) ?? [];
  expect(readFileSync(/These are kept in (.+)/.exec(server.output())![1]!, 'utf8')).toContain(password);

  await page.goto('/console/ledger');
  await typePassword(page, 'admin1@example.com', password);
  await page.getByLabel('Set up an authenticator app').check();
  await page.getByRole('button', { name: 'Sign in' }).click();
  const totp = new TOTP({
    secret: (await page.getByTestId('authenticator-key').innerText()).replaceAll(' ', ''),
  });
  const firstCode = totp.generate();
  await typeCode(page, firstCode);
  await page.getByRole('button', { name: 'Run the audit' }).click();
  await expect(page.getByText('The books are sound.')).toBeVisible();

  await page.getByRole('button', { name: 'First Administrator' }).click();
  await page.getByRole('menuitem', { name: 'Log out' }).click();
  await typePassword(page, 'admin1@example.com', password);
  await page.keyboard.press('Enter');
  await typeCode(page, firstCode);
  await expect(page.getByRole('alert')).toContainText('already used');
  await typeCode(page, totp.generate({ timestamp: Date.now() + 30_000 }));
  await expect(page.getByRole('heading', { name: 'Trial balance' })).toBeVisible();
});

test('the command creates the first two administrators, and no more', async () => {
  const postgres = process.env.TEST_DATABASE_URL;
  const database = postgres ? await createScratchDatabase(postgres) : undefined;
  const dataDir = mkdtempSync(join(tmpdir(), 'naira-wallet-'));
  const run = (...words: string[]) =>
    promisify(execFile)(process.execPath, [BUILT_CLI, ...words, '--data-dir', dataDir], {
      env: { ...process.env, DATABASE_URL: database?.url ?? '' },
    });
  const people = ['Ada Obi <Ada@example.com>', 'Tunde Bello <tunde@example.com>'];
  expect((await run('create-admins', ...people)).stdout).toMatch(
    /ada@example.com {2}\w{10}-\w{10}\n {2}tunde@/,
  );
  await expect(run('create-admins', ...people)).rejects.toThrow('There are administrators already');
  expect((await run('reset-staff', 'ada@example.com')).stdout).toMatch(/ada@example.com {2}\w{10}-\w{10}/);
  rmSync(dataDir, { recursive: true });
  await database?.drop();
});

test('two people refund a stuck payment, each seeing the other act', async ({ browser, server }) => {
  const customer = await server.customer({ balanceKobo: naira(10_000) });
  const [asker, approver] = [await openConsole(browser, server), await openConsole(browser, server)];
  await customer.transfer({ accountNumber: '1000000004' });
  await server.advance(10 * MINUTE_MS);

  await asker.getByRole('link', { name: /^Cases \d/ }).click();
  await asker
    .getByRole('link', { name: /Stuck payment/ })
    .last()
    .click();
  await decide(asker, 'Settle as unpaid', 'The bank has no record of it');
  await expect(asker.getByText('Sent for second approval')).toBeVisible();
  expect(await customer.balance()).toBe(naira(6990));

  await approver.getByRole('link', { name: /^Approvals \d/ }).click();
  await approver
    .getByRole('link', { name: /Settle a transfer of ₦3,000.00/ })
    .last()
    .click();
  await decide(approver, 'Approve', "Read the bank's email");
  await expect(
    asker.getByText('Settled as unpaid, with a full refund. The bank has no record of it'),
  ).toBeVisible();
  await expect(asker.getByText('Returned to the wallet')).toBeVisible();
  expect(await customer.balance()).toBe(naira(10_000));
});

test('support finds a customer by keyboard and freezes them; operations lift it', async ({
  browser,
  server,
}) => {
  const customer = await server.customer({ balanceKobo: naira(10_000) });
  const support = await openConsole(browser, server, 'support');
  await support.getByRole('heading', { name: 'Dashboard' }).waitFor();
  await support.keyboard.press('/');
  await support.keyboard.type(`${formatPhone(customer.phone)}\n`);
  await decide(support, 'Freeze', '<b>Phone stolen</b>');
  await expect(support.getByText('Staff have frozen this account')).toBeVisible();
  await expect(support.getByRole('button', { name: 'Unfreeze' })).toBeHidden();
  await expect(customer.transfer()).rejects.toMatchObject({ code: 'account_frozen' });

  const operations = await openConsole(browser, server);
  await operations.goto(`/console/customers/${customer.id}/staff-actions`);
  await expect(operations.getByRole('cell', { name: '<b>Phone stolen</b>' })).toBeVisible();
  await decide(operations, 'Unfreeze', 'New SIM confirmed');
  await expect(support.getByText('Staff have frozen this account')).toBeHidden();
  expect((await customer.transfer()).status).toBe('successful');
});

test('a limit is checked as it is typed and waits for approval; maintenance does not wait', async ({
  browser,
  server,
}) => {
  const [asker, approver] = [await openConsole(browser, server), await openConsole(browser, server)];
  await asker.goto('/console/settings');
  await asker.getByLabel('Largest loan').fill('500');
  await expect(asker.getByText('“Smallest loan” cannot be above “Largest loan”')).toBeVisible();
  await expect(asker.getByRole('button', { name: 'Send for approval' })).toBeDisabled();
  await asker.getByLabel('Largest loan').fill('750k');
  await decide(asker, 'Send for approval', 'Board decision');

  await approver.goto('/console/approvals');
  await approver.getByRole('link', { name: /Largest loan: ₦500,000 → ₦750,000/ }).click();
  await decide(approver, 'Approve', 'Saw the minutes');
  await expect(asker.getByLabel('Largest loan')).toHaveValue('750,000');

  await asker.getByRole('tab', { name: 'Switches' }).click();
  await decide(asker, 'Pause payments', 'Provider outage');
  await expect(approver.getByText('Payments are paused', { exact: true })).toBeVisible();
  await decide(asker, 'Resume payments', 'Provider is back');
  await asker.getByRole('switch', { name: /DStv/i }).uncheck({ force: true });
  await decide(asker, 'Apply switches', 'Biller outage');
  expect(await server.api('GET /v1/config')).toMatchObject({
    maintenance: { on: false },
    bills: { disabledBillers: ['dstv'] },
    loans: { maxKobo: naira(750_000) },
  });
  await asker.getByRole('switch', { name: /DStv/i }).check({ force: true });
  await decide(asker, 'Apply switches', 'Biller is back');
});

test('two administrators add a colleague, who is signed out the moment they are removed', async ({
  browser,
  page,
  server,
}) => {
  const admins = [
    await openConsole(browser, server, 'admin'),
    await openConsole(browser, server, 'admin'),
  ] as const;
  await admins[0].goto('/console/staff');
  await decide(admins[0], 'Add someone', 'Starts today', { Name: 'Chika Obi', Email: 'chika@example.com' });
  await admins[1].goto('/console/approvals');
  await admins[1].getByRole('link', { name: /Add Chika Obi/ }).click();
  await decide(admins[1], 'Approve', 'Confirmed with her manager');
  await admins[1].goto('/console/staff');
  const rows = admins.map((admin) => admin.getByRole('row', { name: /Chika Obi/ }));
  const halves = await Promise.all(rows.map((row) => row.getByRole('code').innerText()));

  await page.goto('/console/staff');
  await page.getByRole('button', { name: 'I have a setup code' }).click();
  await page.getByLabel('Email').fill('chika@example.com');
  await page.getByLabel('Setup code').fill(halves.join(' '));
  for (const label of ['New password', 'Type it again'])
    await page.getByLabel(label).fill('a long enough password');
  await page.getByRole('button', { name: 'Set my password' }).click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  await typePassword(page, 'chika@example.com', 'a long enough password');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Your role cannot open this page')).toBeVisible();

  await decide(rows[0]!, 'Remove', 'Left the company');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('a credit to an unknown account is released from suspense to the customer it was meant for', async ({
  browser,
  server,
}) => {
  const customer = await server.customer({ firstName: 'Bisi', lastName: 'Adé' });
  const [asker, approver] = [await openConsole(browser, server, 'admin'), await openConsole(browser, server)];
  await asker.goto('/console/sandbox');
  await asker.getByLabel('Account number').fill('999 999 9999');
  await asker.getByLabel('Amount').fill('2.5k');
  await asker.getByRole('button', { name: 'Send' }).click();
  await asker.getByRole('link', { name: /^Cases \d/ }).click();
  await asker.getByRole('link', { name: /₦2,500.00 arrived for 9999999999/ }).click();

  await asker.getByRole('button', { name: 'Release to a customer' }).click();
  await asker.getByLabel('Their account or phone number').fill(customer.accountNumber!);
  await expect(asker.getByText('Bisi Adé')).toBeVisible();
  await asker.getByLabel('Reason').fill('She showed the debit alert');
  await asker.getByRole('dialog').getByRole('button', { name: 'Release to a customer' }).click();
  await approver.goto('/console/approvals');
  await approver.getByRole('link', { name: /Release ₦2,500.00/ }).click();
  await decide(approver, 'Approve', 'The sender matches');
  expect(await customer.balance()).toBe(naira(2500));
});
