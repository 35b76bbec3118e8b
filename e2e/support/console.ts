import type { StaffRole } from '@naira/contract';
import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { SandboxDriver, TestStaff } from '../../apps/server/src/testing/sandbox-driver.ts';

export const DESKTOP = { width: 1440, height: 900 };

/** The console in a browser of its own, signed in as a new member of staff. Go to a page with `page.goto('/console/…')`. */
export async function openConsole(
  browser: Browser,
  server: SandboxDriver,
  role: StaffRole = 'operations',
  options: BrowserContextOptions = {},
): Promise<Page & { staff: TestStaff }> {
  const staff = await server.staff(role);
  const localStorage = [{ name: 'naira-console-token', value: staff.accessToken }];
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: DESKTOP,
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  await page.goto('/console/');
  return Object.assign(page, { staff });
}

export function sideBar(page: Page): Locator {
  return page.getByRole('navigation', { name: 'Pages' });
}

/** Opens a decision's dialog, fills in its fields by label and its reason, confirms, and waits for it to close. */
export async function decide(
  within: Page | Locator,
  label: string,
  reason: string,
  fields: Record<string, string> = {},
): Promise<void> {
  const opener = within.getByRole('button', { name: label, exact: true });
  await opener.click();
  const dialog = opener.page().getByRole('dialog');
  for (const [name, value] of Object.entries(fields))
    await dialog.getByLabel(name, { exact: true }).fill(value);
  await dialog.getByRole('textbox').last().fill(reason);
  await dialog.getByRole('button', { name: label, exact: true }).click();
  await dialog.waitFor({ state: 'hidden' });
}
