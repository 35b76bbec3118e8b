import { MINUTE_MS, formatAccountNumber, kobo, naira } from '@naira/rules';
import type { Page } from '@playwright/test';
import { enterPin, openApp, press } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

/** Answers the list of what the browser is asked to say, across reloads. */
async function listen(page: Page): Promise<string[]> {
  const spoken: string[] = [];
  await page.exposeFunction('hear', (text: string) => spoken.push(text));
  await page.addInitScript('speechSynthesis.speak = ({ text }) => hear(text)');
  return spoken;
}

async function startCounter(page: Page, pin: string) {
  await page.getByRole('tab', { name: 'Business' }).click();
  await press(page, 'Start counter mode');
  await enterPin(page, pin);
  await expect(page.getByText('Listening')).toBeVisible();
}

test('counter mode announces each credit once, through a dropped connection and a restart', async ({
  page,
  context,
  server,
}) => {
  const shop = await server.customer({ balanceKobo: naira(77_000) });
  const spoken = await listen(page);
  await openApp(page, shop);
  await startCounter(page, shop.pin);
  await expect(page.getByTestId('counter-account')).toHaveText(formatAccountNumber(shop.accountNumber!));

  await server.deposit(shop, kobo(250_050));
  await expect(page.getByTestId('latest-credit')).toContainText('+₦2,500.50');
  await expect.poll(() => spoken).toEqual(['Received 2,500 naira 50 kobo.']);

  await context.setOffline(true);
  await expect(page.getByText('Not connected')).toBeVisible();
  for (let amount = 101; amount <= 160; amount++) await server.deposit(shop, naira(amount));
  await server.advance(2 * MINUTE_MS);
  await context.setOffline(false);
  await expect(page.getByText('Listening')).toBeVisible();
  await expect
    .poll(() => spoken.slice(1).map((text) => /^Earlier, at .*, received (\d+) naira/.exec(text)?.[1]))
    .toEqual(Array.from({ length: 60 }, (_, index) => String(101 + index)));

  await page.reload();
  await expect(page.getByText('Listening')).toBeVisible();
  await server.deposit(shop, naira(900));
  await expect.poll(() => spoken.slice(61)).toEqual(['Received 900 naira.']);
  await expect(page.locator('body')).not.toContainText(/balance|77,000|88,230/i);
});

test('counter mode warns when the server goes silent', async ({ page, server }) => {
  const shop = await server.customer();
  await page.clock.install();
  await openApp(page, shop);
  await startCounter(page, shop.pin);
  await page.route('**/v1/transactions?*', () => undefined);
  await page.clock.runFor(25_000);
  await expect(page.getByText('Not connected')).toBeVisible();
  await expect(page.getByText('Listening')).toBeHidden();
});

test('only the PIN leaves counter mode', async ({ page, server }) => {
  const shop = await server.customer({ balanceKobo: naira(77_000) });
  await openApp(page, shop);
  await startCounter(page, shop.pin);
  const [credit] = (await shop.api('GET /v1/transactions')).items;

  for (const wayOut of [
    () => page.goBack(),
    () => page.reload(),
    () => page.goto(`/transactions/${credit.id}`),
    () => page.goto('/'),
  ]) {
    await wayOut();
    await expect(page.getByText('Listening')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/77,000|Welcome back/);
  }

  await press(page, 'Leave counter mode');
  await enterPin(page, shop.wrongPin);
  await expect(page.getByText('Wrong PIN. 4 attempts left.')).toBeVisible();
  await enterPin(page, shop.pin);
  await expect(page.getByTestId('balance')).toHaveText('₦77,000.00');
});
