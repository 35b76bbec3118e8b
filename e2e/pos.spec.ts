import { DAY_MS, addDays, lagosDay } from '@naira/rules';
import type { Page } from '@playwright/test';
import { linkTerminal, sendSale, workbookOf } from '../apps/server/src/testing/pos-driver.ts';
import { openApp, press } from './support/app.ts';
import { openConsole, sideBar } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

function chooseFile(desk: Page, name: string, content: string | Buffer): Promise<void> {
  return desk
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('Check 12: POS settlement', async ({ page, browser, server }) => {
  const owner = await server.customer();
  await openApp(page, owner, '/business');
  await press(page, 'Link a terminal');
  await page.getByLabel('Serial number').fill('9822 0417 3321');
  await page.getByLabel('Terminal ID').fill('2058la07');
  await page.getByLabel('Name (optional)').fill('Front till');
  await press(page, 'Link terminal');
  await expect(shown(page, 'We are confirming that it is yours')).toBeVisible();

  const desk = await openConsole(browser, server);
  await sideBar(desk)
    .getByRole('link', { name: /POS terminals/ })
    .click();
  await desk.getByRole('link', { name: /2058LA07/ }).click();
  await press(desk, 'Confirm owner');
  await desk.getByLabel('How you confirmed it').fill("On the acquirer's merchant list");
  await desk.getByRole('dialog').getByRole('button', { name: 'Confirm owner' }).click();
  await expect(shown(page, /No sales · settles/)).toBeVisible();

  const now = await server.advance(0);
  const sale = { terminal_id: '2058LA07', sold_at: now.toISOString(), card: '506099******1123' };
  await sendSale(server.url, { ...sale, amount: 70_000, charge: 350 });
  await sendSale(server.url, { ...sale, amount: 8_000, status: 'declined' });
  await sendSale(server.url, { ...sale, amount: 30_000, charge: 150 });
  await expect(shown(page, /2 sales · settles/)).toBeVisible();

  await desk.getByRole('link', { name: 'POS files' }).click();
  const day = lagosDay(now);
  await chooseFile(
    desk,
    'settlement.csv',
    `TID;Date;Gross;MSC\n2058LA07;${day};₦100,000.00;500\n2999ZZ99;${day};10;0`,
  );
  await expect(desk.getByRole('row', { name: /^3 Terminal 2999ZZ99 is unknown/ })).toBeVisible();
  await press(desk, 'Import 1 row');
  await expect(shown(page, 'To be paid')).toBeVisible();
  expect(await owner.balance()).toBe(0);

  await server.advance(DAY_MS + DAY_MS / 24);
  await expect(desk.getByRole('row', { name: /settlement.csv.*Paid/ })).toBeVisible();
  await page.getByRole('button', { name: /99,500.*Paid/ }).click();
  await expect(shown(page, 'It adds up')).toBeVisible();
  await expect(shown(page, '−₦500.00')).toBeVisible();
  await press(page, 'View receipt');
  await expect(shown(page, 'See the sales behind it')).toBeVisible();
  expect(await owner.balance()).toBe(9_950_000);
});

test('a sales workbook shows a day with no settlement; the owner renames and unlinks', async ({
  page,
  browser,
  server,
}) => {
  const owner = await server.customer();
  const desk = await openConsole(browser, server);
  const { terminalId } = await linkTerminal(owner, desk.staff);
  const today = lagosDay(await server.advance(0));
  const sales = [1, 2, 4, 5, 8, 9].map((back) => [
    terminalId,
    back,
    new Date(`${addDays(today, -back)}T10:15:00Z`),
    9_000 * (1 + (back % 4)),
    'Approved',
  ]);
  await desk.goto('/console/pos-files?kind=sales');
  await chooseFile(
    desk,
    'sales.xlsx',
    await workbookOf([['TID', 'RRN', 'Date Time', 'Amount', 'Status'], ...sales]),
  );
  await press(desk, 'Import 6 rows');

  await openApp(page, owner, '/business');
  await page.getByRole('button', { name: /Front till/ }).click();
  await expect(shown(page, 'No settlement yet')).toBeVisible();
  await press(page, 'Make a sandbox sale');
  await expect(shown(page, /1 sale · settles/)).toBeVisible();

  await press(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Ikeja shop');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ikeja shop' })).toBeVisible();
  await press(page, 'Unlink');
  await press(page, 'Yes, unlink');
  await expect(shown(page, /^Unlinked on/)).toBeVisible();
});
