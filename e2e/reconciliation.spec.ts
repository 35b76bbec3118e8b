import { naira } from '@naira/rules';
import { openConsole } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';

test('staff reconcile today, and follow a difference to its case', async ({ browser, server }) => {
  const ada = await server.customer({ balanceKobo: naira(10_000) });
  await ada.transfer();
  const stuck = await ada.transfer({ accountNumber: '1000000004' });
  await server.webhook({ reference: stuck.providerReference ?? '' });

  const page = await openConsole(browser, server);
  await page.getByRole('link', { name: 'Reconciliation' }).click();
  await expect(page.getByRole('heading', { name: 'Held at providers' })).toBeVisible();
  await page.getByRole('button', { name: 'Reconcile today' }).click();
  await expect(page.getByText('Differs')).toBeVisible();
  await page.getByRole('link', { name: /\d+ in Cases/ }).click();
  await page.getByText('Reconciliation difference').last().click();
  await expect(page.getByText(`${stuck.providerReference} of ₦3,000.00 as pending`).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Close the case' })).toBeVisible();
});
