import { readFile } from 'node:fs/promises';
import { addDays, lagosDay, naira } from '@naira/rules';
import type { Page } from '@playwright/test';
import { openApp, press } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

async function getStatement(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Get statement')]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

test('a statement for chosen dates downloads as CSV, from Transactions', async ({ page, server }) => {
  const customer = await server.customer({ balanceKobo: naira(10_000) });
  const day = lagosDay((await customer.transfer({ narration: 'Ọ̀ṣun rent' })).createdAt);
  await openApp(page, customer, '/transactions');
  await press(page, 'Statement');
  await page.getByLabel('From', { exact: true }).fill(day);
  await page.getByLabel('To', { exact: true }).fill(addDays(day, -1));
  await press(page, 'Get statement');
  await expect(page.getByText('Choose a last day that is on or after the first.')).toBeVisible();

  await page.getByLabel('To', { exact: true }).fill(day);
  await page.getByText('CSV', { exact: true }).click();
  const { name, text } = await getStatement(page);
  expect(name).toBe(`naira-wallet-statement-${day}-to-${day}.csv`);
  expect(text).toMatch(/Ọ̀ṣun rent,.*,3000\.00,,7000\.00/);
  expect(text).toContain('Closing balance,,,,,6990.00');
});

test('a statement downloads as PDF, from Me', async ({ page, server }) => {
  await openApp(page, await server.customer({ balanceKobo: naira(10_000) }), '/me');
  await press(page, 'Statements');
  await page.getByText('This month').click();
  const { name, text } = await getStatement(page);
  expect(name).toMatch(/-01-to-.*\.pdf$/);
  expect(text).toMatch(/^%PDF-.*Inter-Regular.*%%EOF/s);
});
