import { readFile } from 'node:fs/promises';
import { naira } from '@naira/rules';
import type { Page, Route } from '@playwright/test';
import { CERTIFICATE_PDF, submitFiling } from '../apps/server/src/testing/cac-driver.ts';
import { confirmPayment, openApp, press, unlockApp } from './support/app.ts';
import { decide, openConsole, sideBar } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';
import { takeSelfie as choosePhoto } from './support/identity.ts';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('a filing survives a restart and a failed upload, and is paid for once', async ({ page, server }) => {
  const owner = await server.customer({ balanceKobo: naira(60_000) });
  await openApp(page, owner, '/business');
  await button(page, /Register a business/).click();
  await page.getByText('Limited company', { exact: true }).click();
  await page.getByLabel('First choice of name').fill('Ọ̀ṣun Foods Ltd');
  await page.getByLabel('Second choice of name').fill('ọ̀ṣun foods limited');
  await press(page, 'Continue');
  await expect(shown(page, 'Choose a name that differs from the first.')).toBeVisible();
  await page.getByLabel('Second choice of name').fill('National Foods');
  await expect(shown(page, /“National” needs the CAC's consent.*ends in Ltd or Limited/)).toBeVisible();
  await press(page, 'Continue');
  await page.getByLabel('Nature of business').fill('Catering for weddings');

  await page.goto('/business');
  await unlockApp(page, owner.pin);
  await button(page, /Continue your draft/).click();
  await expect(page.getByLabel('Nature of business')).toHaveValue('Catering for weddings');
  await page.getByLabel('Business address').fill('14 Allen Avenue, Ikeja, Lagos');
  await press(page, 'Continue');

  await page.route('**/v1/uploads?*', (route) => route.abort(), { times: 1 });
  await choosePhoto(page, 'Add ID photo');
  await expect(shown(page, /Not uploaded/)).toBeVisible();
  await press(page, 'Retry ID photo');
  await expect(button(page, 'Retry ID photo')).toBeHidden();
  await press(page, 'Add a director');
  await press(page, 'Continue');
  await expect(shown(page, 'Enter the name on the ID, in letters only.')).toBeVisible();
  await press(page, 'Remove Director 2');
  await choosePhoto(page, 'Add Signature');
  await expect(button(page, 'Change Signature')).toBeVisible();

  // The second director's upload finishes after the first is removed.
  await press(page, 'Add a director');
  await page.getByLabel('Full name, as on the ID').last().fill('Tunde Bakare');
  await choosePhoto(page, 'Add ID photo');
  await expect(button(page, 'Change ID photo')).toHaveCount(2);
  const held = new Promise<Route>((hold) => void page.route('**/v1/uploads?*', hold, { times: 1 }));
  await choosePhoto(page, 'Add Signature');
  await press(page, 'Remove Director 1');
  await press(page, 'Remove');
  await expect(page.getByLabel('Full name, as on the ID')).toHaveCount(1);
  await expect(page.getByLabel('Full name, as on the ID')).toHaveValue('Tunde Bakare');
  await (await held).continue();
  await expect(button(page, 'Change Signature')).toBeVisible();
  await press(page, 'Continue');

  await press(page, 'Pay ₦50,000');
  await expect(shown(page, '₦45,000.00')).toBeVisible();
  await confirmPayment(page, owner.pin);
  await press(page, 'Follow the filing');
  await expect(shown(page, 'Submitted, and ₦50,000 paid')).toBeVisible();
  expect(await owner.balance()).toBe(naira(10_000));
  await press(page, 'Back');
  await expect(button(page, /Ọ̀ṣun Foods Ltd/)).toHaveCount(1);
  await expect(button(page, /Continue your draft/)).toBeHidden();
});

test('a query is answered for free, and approval brings the certificate', async ({
  page,
  browser,
  server,
}) => {
  const owner = await server.customer({ balanceKobo: naira(20_000) });
  const filing = await submitFiling(owner);
  await openApp(page, owner, `/cac/${filing.id}`);
  const desk = await openConsole(browser, server);
  await sideBar(desk)
    .getByRole('link', { name: /CAC filings/ })
    .click();
  await desk.getByRole('link', { name: /Adéṣọ̀lá Foods/ }).click();
  await press(desk, 'View documents');
  await expect(desk.getByRole('img', { name: /^Signature of/ })).toHaveJSProperty('naturalWidth', 640);
  await decide(desk, 'Start review', 'Sent to the CAC today.');
  await expect(shown(page, 'Sent to the CAC today.')).toBeVisible();
  await decide(desk, 'Query', 'The first name is taken. Choose another.');

  await expect(shown(page, 'The first name is taken. Choose another.')).toBeVisible();
  await press(page, 'Edit and resubmit');
  await press(page, 'Edit names');
  await page.getByLabel('First choice of name').fill('Bello Bites');
  await press(page, 'Continue');
  await press(page, 'Resubmit');
  await expect(shown(page, 'Resubmitted, free')).toBeVisible();
  expect(await owner.balance()).toBe(0);

  await expect(desk.getByRole('heading', { name: 'Bello Bites' })).toBeVisible();
  await press(desk, 'Approve');
  const dialog = desk.getByRole('dialog');
  const approveWith = async (buffer: Buffer) => {
    await desk
      .locator('input[type=file]')
      .setInputFiles({ name: 'cac.pdf', mimeType: 'application/pdf', buffer });
    await dialog.getByRole('button', { name: 'Approve' }).click();
  };
  await dialog.getByLabel('Registration number').fill('bn 7654321');
  await dialog.getByLabel('Reason').fill('From the CAC portal');
  await approveWith(Buffer.from('Not a certificate'));
  await expect(dialog).toContainText('A certificate must be a PDF');
  await approveWith(CERTIFICATE_PDF);

  await expect(shown(page, 'BN 7654321')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download certificate')]);
  expect(download.suggestedFilename()).toBe('CAC-BN-7654321.pdf');
  expect(await readFile(await download.path())).toEqual(CERTIFICATE_PDF);
});

test('a rejection refunds the fee less ₦5,000', async ({ page, browser, server }) => {
  const owner = await server.customer({ balanceKobo: naira(20_000) });
  const filing = await submitFiling(owner, { proposedNames: ['Federal Foods', 'State Foods'] });
  await openApp(page, owner, `/cac/${filing.id}`);
  const desk = await openConsole(browser, server);
  await desk.goto(`/console/customers/${owner.id}`);
  await desk.getByRole('tab', { name: 'CAC' }).click();
  await desk.getByRole('link', { name: 'Federal Foods' }).click();
  await decide(desk, 'Reject', 'The CAC withheld its consent.');
  await expect(button(desk, 'Reject')).toBeHidden();

  await expect(shown(page, 'The CAC withheld its consent.')).toBeVisible();
  await expect(button(page, /Refunded to your balance/)).toContainText('₦15,000.00');
  expect(await owner.balance()).toBe(naira(15_000));
});
