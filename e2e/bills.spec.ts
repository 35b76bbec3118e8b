import { BUNDLED_BILLERS, SECOND_MS, formatPhone, naira } from '@naira/rules';
import type { Page } from '@playwright/test';
import type { SandboxDriver, TestCustomer } from '../apps/server/src/testing/sandbox-driver.ts';
import { confirmPayment, openApp, pick, press, unlockApp } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();
const type = (page: Page, label: string, text: string) =>
  page.getByRole('textbox', { name: label }).fill(text);
const continueButton = (page: Page) => page.getByRole('button', { name: 'Continue' });

async function openBill(
  page: Page,
  server: SandboxDriver,
  category: string,
  balance = 5_000,
): Promise<TestCustomer> {
  const ada = await server.customer({ balanceKobo: naira(balance) });
  await openApp(page, ada);
  await press(page, category);
  return ada;
}

async function payAndExpect(page: Page, { pin }: TestCustomer, head: RegExp): Promise<void> {
  await press(page, 'Continue');
  await confirmPayment(page, pin);
  await expect(page.getByTestId('receipt-head').last()).toHaveText(head);
}

async function fillMeter(page: Page, meter: string, amount = '2000'): Promise<void> {
  await pick(page, 'Distribution company', 'Ikeja Electric', 'ikedc');
  await type(page, 'Meter number', meter);
  await type(page, 'Amount', amount);
}

test('Check 6: electricity token', async ({ page, server }) => {
  const ada = await openBill(page, server, 'Electricity');
  await fillMeter(page, '4500 0000 000');
  await expect(page.getByText('ADAEZE OKAFOR')).toBeVisible();
  await payAndExpect(page, ada, /₦2,000.00.*Successful/);

  await expect(page.getByTestId('token')).toHaveText(/^\d{4}( \d{4}){4}$/);
  await press(page, 'Back');
  await expect(page.getByText('₦3,000.00', { exact: true })).toBeVisible();
});

test('Check 7: bill reversal', async ({ page, server }) => {
  const ada = await openBill(page, server, 'Electricity');
  await fillMeter(page, '45000000002');
  await payAndExpect(page, ada, /Pending/);
  await expect(page.getByText('Next check')).toBeVisible();
  await expect(page.getByRole('button', { name: / again$/ })).toBeHidden();
  expect(await ada.balance()).toBe(300_000);

  await server.advance(30 * SECOND_MS);
  await expect(page.getByTestId('receipt-head')).toHaveText(/Reversed/);
  await expect(page.getByText('₦2,000.00 is back in your wallet')).toBeVisible();
  expect(await ada.balance()).toBe(500_000);
});

test('airtime: my number in one tap, the network from the prefix, and pay again', async ({
  page,
  server,
}) => {
  const ada = await openBill(page, server, 'Airtime');
  await press(page, 'My number');
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue(formatPhone(ada.phone));
  await type(page, 'Phone number', '+234 805 123 4567');
  await expect(page.getByRole('radio', { name: 'Glo' })).toBeChecked();
  await choose(page, 'Airtel');
  await press(page, '₦500');
  await payAndExpect(page, ada, /₦500.00Airtel Airtime · Successful/);

  await press(page, 'Pay again');
  await payAndExpect(page, ada, /₦500.00Airtel Airtime · Successful/);
  await expect.poll(() => ada.balance()).toBe(400_000);
});

test('data: plans are grouped by validity', async ({ page, server }) => {
  const ada = await openBill(page, server, 'Data');
  await type(page, 'Phone number', '08031234567');
  await choose(page, 'Monthly');
  await choose(page, /^7GB for 30 days/);
  await payAndExpect(page, ada, /₦3,500.00MTN Data · Successful/);
});

test('cable: the smartcard is named before a bouquet is chosen', async ({ page, server }) => {
  const ada = await openBill(page, server, 'Cable TV');
  await choose(page, 'GOtv');
  await type(page, 'Smartcard number', '45000000000');
  await expect(page.getByText('ADAEZE OKAFOR')).toBeVisible();
  await choose(page, /^Jinja/);
  await payAndExpect(page, ada, /₦3,900.00GOtv · Successful/);
});

test('exam: each card has a PIN and a serial', async ({ page, server }) => {
  const ada = await openBill(page, server, 'Exam PINs', 20_000);
  await choose(page, 'WAEC');
  await choose(page, /^3$/);
  await payAndExpect(page, ada, /₦15,000.00WAEC · Successful/);
  await expect(page.getByTestId('exam-pin')).toHaveCount(3);
  await expect(page.getByText(/^Serial SBX/)).toHaveCount(3);
});

test('betting: a limit works at once, and a raise after 24 hours', async ({ page, server }) => {
  const ada = await openBill(page, server, 'Betting');
  async function setLimit(amount: string, shown: RegExp): Promise<void> {
    await page.getByRole('button', { name: /^Betting limit/ }).click();
    await type(page, 'Most to spend', amount);
    await press(page, 'Set limit');
    await press(page, 'Confirm');
    await expect(page.getByText(shown).last()).toBeVisible();
    await press(page, 'Back');
  }
  await pick(page, 'Platform', 'SportyBet');
  await type(page, 'Customer ID', '45000000000');
  await type(page, 'Amount', '2k');
  await setLimit('1000', /₦1,000 left of ₦1,000/);
  await setLimit('3000', /will rise to ₦3,000/);
  await press(page, 'Continue');
  await expect(page.getByText('You have ₦1,000 left of your ₦1,000 betting limit')).toBeVisible();

  await server.advance(24 * 3600 * SECOND_MS);
  await expect(page.getByText('₦3,000 left of ₦3,000')).toBeVisible();
  await payAndExpect(page, ada, /₦2,000.00SportyBet · Successful/);
});

test('an unknown meter and an amount out of range stop before the PIN', async ({ page, server }) => {
  await openBill(page, server, 'Electricity');
  await fillMeter(page, '45000000000', '999');
  await press(page, 'Continue');
  await expect(page.getByText('The least you can pay is ₦1,000.')).toBeVisible();

  await type(page, 'Meter number', '45000000009');
  await expect(page.getByText('ADAEZE OKAFOR')).toBeHidden();
  await expect(page.getByText('Ikeja Electric has no record of 45000000009')).toBeVisible();
  await expect(continueButton(page)).toBeDisabled();
});

test('a stale price and a biller that is switched off stop before the PIN', async ({ page, server }) => {
  const config = await server.api('GET /v1/config');
  await page.route('**/v1/config', (route) =>
    route.fulfill({ json: { ...config, bills: { ...config.bills, disabledBillers: ['neco'] } } }),
  );
  await page.route('**/v1/billers', (route) =>
    route.fulfill({ status: 424, json: { error: { code: 'provider_unavailable', message: 'Down' } } }),
  );
  await openBill(page, server, 'Exam PINs', 20_000);
  await choose(page, 'NECO');
  await expect(page.getByText('NECO is unavailable for now')).toBeVisible();
  await expect(continueButton(page)).toBeDisabled();

  await choose(page, 'WAEC');
  await expect(page.getByTestId('bill-total')).toHaveText('₦5,000.00');
  const items = BUNDLED_BILLERS.map((biller) => ({
    ...biller,
    products: biller.products.map((product) => ({ ...product, priceKobo: naira(5_350) })),
  }));
  await page.route('**/v1/billers', (route) => route.fulfill({ json: { items } }));
  await press(page, 'Continue');
  await expect(page.getByText('The price is now ₦5,350.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a token that came after its receipt was closed opens offline, after a restart', async ({
  page,
  server,
}) => {
  const ada = await openBill(page, server, 'Electricity');
  await fillMeter(page, '45000000003');
  await payAndExpect(page, ada, /Pending/);
  await press(page, 'Back');
  const savedBefore = await page.evaluate(() => JSON.stringify(localStorage));
  const fetched = page.waitForResponse(
    async (response) => response.url().endsWith('/v1/tokens') && (await response.text()).includes('kWh'),
  );
  await server.advance(30 * SECOND_MS);
  await fetched;
  // The cache is written a second after an answer.
  await page.waitForTimeout(2 * SECOND_MS);
  const token = (await ada.api('GET /v1/tokens')).items[0]?.token ?? 'none';
  const saved = await page.evaluate(() => JSON.stringify(localStorage));
  expect(saved).not.toBe(savedBefore);
  expect(saved).not.toContain(token);

  await page.route(/\/(v1\/|health)/, (route) => route.abort());
  await page.routeWebSocket(/\/v1\/live/, (socket) => socket.close());
  await page.goto('/tokens');
  await unlockApp(page, ada.pin);
  await page.getByRole('button', { name: /^Ikeja Electric/ }).click();
  await expect(page.getByText("You're offline").last()).toBeVisible();
  expect((await page.getByTestId('token').innerText()).replaceAll(' ', '')).toBe(token);
});
