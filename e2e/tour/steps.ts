import type { Page } from '@playwright/test';
import type { SandboxDriver } from '../../apps/server/src/testing/sandbox-driver.ts';
import { press } from '../support/app.ts';
import { field } from '../support/identity.ts';

/** Words tap the button whose name starts with them. */
export type Step = string | RegExp | ((page: Page, server: SandboxDriver) => Promise<unknown>);

/** Each named stop, with the steps that lead to it from the one before. */
export type Journey = Record<string, Step[]>;

/** Closes whatever is open, as a customer would. */
export async function backOut(page: Page): Promise<void> {
  for (;;) {
    const exits = ['Leave', 'Close', 'Back'].map((name) => page.getByRole('button', { name, exact: true }));
    const counts = await Promise.all(exits.map((exit) => exit.count()));
    const exit = exits[counts.findIndex(Boolean)];
    if (!exit) return;
    await exit.last().click();
  }
}

export function tab(name: string): Step {
  return async (page) => {
    await backOut(page);
    await page.getByRole('tab', { name }).filter({ hasText: name }).last().click();
  };
}

export function type(label: string, text: string): Step {
  return (page) => field(page, label).fill(text);
}

export function exactly(name: string): Step {
  return (page) => press(page, name);
}

export function see(text: string | RegExp): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function arriveAt(page: Page, server: SandboxDriver, steps: Step[]): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'function') await step(page, server);
    else {
      const name = typeof step === 'string' ? new RegExp(`^${step}`) : step;
      await page.getByRole('button', { name }).first().click();
    }
  }
}

/** Waits until nothing is loading or sliding. */
export async function settle(page: Page): Promise<void> {
  await page.waitForTimeout(300);
  await page.getByLabel('Loading').filter({ visible: true }).first().waitFor({ state: 'hidden' });
}
