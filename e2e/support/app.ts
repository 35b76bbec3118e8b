import { type Page, expect } from '@playwright/test';

interface SandboxCustomer {
  accessToken: string;
  refreshToken: string;
  pin: string;
}

/** Opens the app as a sandbox customer who signed in earlier, and unlocks it. `path` is a link to open. */
export async function openApp(page: Page, customer: SandboxCustomer, path = '/'): Promise<void> {
  const { accessToken, refreshToken } = customer;
  await page.goto('/health');
  await page.evaluate((tokens) => {
    localStorage.clear();
    localStorage.setItem('naira.tokens', tokens);
  }, JSON.stringify({ accessToken, refreshToken }));
  await page.goto(path);
  await unlockApp(page, customer.pin);
}

/** Gets past the Lock screen, as after a reload. */
export async function unlockApp(page: Page, pin: string): Promise<void> {
  const prompt = page.getByRole('heading', { name: /^Welcome back/ });
  await expect(prompt).toBeVisible();
  await enterPin(page, pin);
  await expect(prompt).toBeHidden();
}

/** Taps a PIN on the pad that is in front. */
export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await press(page, digit);
}

/** Takes an open confirmation sheet through its PIN step. */
export async function confirmPayment(page: Page, pin: string): Promise<void> {
  await press(page, 'Confirm');
  await enterPin(page, pin);
}

/** Taps the button with exactly this name. What a sheet covers is not found. */
export async function press(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Chooses from a `PickerField`. A long list shows only its start, so give `search` to reach further. */
export async function pick(page: Page, label: string, option: string, search?: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  const sheet = page.getByRole('dialog', { name: label });
  if (search) await sheet.getByLabel('Search').fill(search);
  await sheet.getByRole('button', { name: option }).first().click();
}
