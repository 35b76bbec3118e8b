import { readFile } from 'node:fs/promises';
import { naira } from '@naira/rules';
import { confirmPayment, enterPin, openApp, pick, press } from './support/app.ts';
import { openConsole, sideBar } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';

test('a customer takes the closing payout, and staff complete the deletion', async ({
  page,
  browser,
  server,
}) => {
  const tunde = await server.customer({ firstName: 'Tunde', lastName: 'Bakare', balanceKobo: naira(42) });
  const desk = await openConsole(browser, server);
  await sideBar(desk)
    .getByRole('link', { name: /^Deletions/ })
    .click();

  await openApp(page, tunde, '/delete-account');
  await expect(page.getByText('You still have ₦42.00')).toBeVisible();
  await press(page, 'Choose where to send it');
  await pick(page, 'Bank', 'First Bank', 'first');
  await page.getByRole('textbox', { name: 'Account number' }).fill('0000000220');
  await expect(page.getByText('This account is not in your name')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Account number' }).fill('803 123 4567');
  await expect(page.getByText('TUNDE BAKARE', { exact: true })).toBeVisible();
  await press(page, 'Continue');
  await confirmPayment(page, tunde.pin);
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('Deletion requested')).toBeVisible();

  await desk.getByRole('link', { name: /Tunde Bakare/ }).click();
  await press(desk, 'Delete account');
  const dialog = desk.getByRole('dialog');
  await dialog.getByLabel('Reason').fill('Asked for in the app.');
  await dialog.getByRole('button', { name: 'Delete account' }).click();
  await expect(desk.getByLabel('Detail')).toContainText(/Deleted customer.*Sealed until/s);
  await expect(desk.getByText('Tunde')).toHaveCount(0);

  await expect(page.getByText('Deletion requested')).toBeHidden();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('naira.tokens'))).toBeNull();
});

test('deletion lists what blocks it, and freezes a clear account with the PIN', async ({ page, server }) => {
  const ada = await server.customer({ balanceKobo: naira(3010) });
  const { providerReference } = await ada.transfer({ accountNumber: '1000000004' });
  await openApp(page, ada, '/delete-account');
  await expect(page.getByText('A payment of ₦3,000.00 is still being checked.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request deletion' })).toBeDisabled();

  await server.webhook({ reference: providerReference! });
  await press(page, 'Request deletion');
  await enterPin(page, ada.pin);
  await expect(page.getByText('Deletion requested')).toBeVisible();
});

test('a customer saves a copy of their data', async ({ page, server }) => {
  const ada = await server.customer();
  await openApp(page, ada, '/my-data');
  await press(page, 'Get my copy');
  const download = page.waitForEvent('download');
  await enterPin(page, ada.pin);
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { phone: ada.phone },
  });
});
