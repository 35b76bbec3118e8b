import { type Page, expect } from '@playwright/test';
import { pick, press } from './app.ts';

/** From Home, fills in a transfer to a First Bank test account and waits for its name. */
export async function fillTransfer(page: Page, amount: string, accountNumber = '0000014579'): Promise<void> {
  await press(page, 'Send');
  await page.getByRole('textbox', { name: 'Account number' }).fill(accountNumber);
  await pick(page, 'Bank', 'First Bank', 'fbn');
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await expect(page.getByRole('status').filter({ hasText: /^[A-Z ]+$/ })).toBeVisible();
}
