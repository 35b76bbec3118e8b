import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_CONFIG, naira } from '@naira/rules';
import type { Page, Route } from '@playwright/test';
import { confirmPayment, enterPin, openApp, press, unlockApp } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { fillTransfer } from './support/send-money.ts';

const FUNDED = { balanceKobo: naira(10_000) };
const TRANSFERS = '**/v1/transfers';

async function sendTransfer(page: Page, pin: string) {
  await fillTransfer(page, '3000');
  await press(page, 'Continue');
  await confirmPayment(page, pin);
}

function watchReferences(page: Page) {
  const references: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/v1/transfers')) references.push(request.postDataJSON().reference);
  });
  return references;
}

test('a lost reply ends in the true Receipt', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await page.route(TRANSFERS, (route) => route.fetch().then(() => route.abort()));
  await page.route('**/v1/transactions?reference=*', (route) => route.abort(), { times: 1 });
  await sendTransfer(page, customer.pin);
  await expect(page.getByRole('dialog')).toContainText('it may have gone through');
  await expect(page.getByTestId('receipt-head')).toContainText('Successful');
  expect(await customer.balance()).toBe(naira(6990));
});

test('a lost request is submitted again under its reference, even if the form is sent afresh', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  const references = watchReferences(page);
  await openApp(page, customer);
  await page.route(TRANSFERS, (route) => route.abort(), { times: 1 });
  await sendTransfer(page, customer.pin);
  await expect(page.getByText('We have no record of this payment yet')).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Continue');
  await press(page, 'Submit again');
  await enterPin(page, customer.wrongPin);
  await expect(page.getByText('Wrong PIN. 4 attempts left.')).toBeVisible();
  await enterPin(page, customer.pin);

  await expect(page.getByTestId('receipt-head')).toContainText('Successful');
  expect(references).toEqual(Array(3).fill(references[0]));
  expect(await customer.balance()).toBe(naira(6990));
});

test('an app killed after its payment arrived opens on the Receipt', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  const arrived = new Promise(
    (resolve) => void page.route(TRANSFERS, (route) => route.fetch().then(resolve)),
  );
  await sendTransfer(page, customer.pin);
  await arrived;
  await page.reload();
  await unlockApp(page, customer.pin);
  await expect(page.getByTestId('receipt-head')).toContainText('Successful');
  expect(await customer.balance()).toBe(naira(6990));
});

test('an app killed before its payment left keeps it until the customer decides', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  const held = new Promise((resolve) => void page.route(TRANSFERS, resolve));
  await sendTransfer(page, customer.pin);
  await held;
  await page.reload();
  await unlockApp(page, customer.pin);
  await expect(page.getByText('We have no record of this payment yet')).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Check it');
  await press(page, "Don't submit again");
  await expect(page.getByText('A payment is not confirmed yet')).toBeHidden();
  expect(await customer.balance()).toBe(naira(10_000));
});

test('a fee that has changed is shown and confirmed again', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  const transfers = { ...DEFAULT_CONFIG.transfers, feeBands: [], topFeeKobo: naira(5) };
  const json = { ...(await server.api('GET /v1/config')), transfers };
  await page.route('**/v1/config', (route) => route.fulfill({ json }));
  await openApp(page, customer);
  await fillTransfer(page, '3000');
  await press(page, 'Continue');
  await expect(page.getByTestId('detail-Fee')).toContainText('₦5.00');
  await page.unroute('**/v1/config');
  await confirmPayment(page, customer.pin);

  await expect(page.getByText('The fee has changed')).toBeVisible();
  await expect(page.getByTestId('detail-Fee')).toContainText('₦10.00');
  await confirmPayment(page, customer.pin);
  await expect(page.getByTestId('receipt-head')).toContainText('Successful');
  expect(await customer.balance()).toBe(naira(6990));
});

test('maintenance stops a payment before the PIN', async ({ page, server }) => {
  const json = {
    ...(await server.api('GET /v1/config')),
    maintenance: { on: true, message: 'Back at noon.' },
  };
  await page.route('**/v1/config', (route) => route.fulfill({ json }));
  await openApp(page, await server.customer(FUNDED));
  await fillTransfer(page, '3000');
  await press(page, 'Continue');
  await expect(page.getByRole('dialog')).toContainText('Back at noon.');
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('without the config, the bundled fees are used', async ({ page, server }) => {
  await page.route('**/v1/config', (route) => route.abort());
  await openApp(page, await server.customer(FUNDED));
  await fillTransfer(page, '6000');
  await expect(page.getByText('Fee ₦25.00')).toBeVisible();
});

test('with the server down, the app unlocks to what it last knew, and logging out wipes it', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  const storedNames = () =>
    page.evaluate(() => [...Object.keys(localStorage), ...Object.keys(sessionStorage)]);
  await openApp(page, customer);
  await expect.poll(storedNames).toContain('naira.file.cache.reads-1');
  await page.route(/\/(v1\/|health)/, (route) => route.abort());
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.reload();
  await unlockApp(page, customer.pin);
  await expect(page.getByText('Last known balance')).toBeVisible();
  await expect(page.getByTestId('recent')).toContainText('+₦10,000.00');

  await page.unrouteAll();
  await expect(page.getByText('Main balance')).toBeVisible();
  await page.reload();
  await press(page, 'Log out');
  await page.getByRole('dialog').getByRole('button', { name: 'Log out' }).click();
  await expect.poll(storedNames).toEqual([]);
  await expect(customer.balance()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a launch draws Home from the cache, and reads it and the config once each', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toContain('naira.file.cache.reads-1');
  await page.goto('/health');
  await server.deposit(customer, naira(500));

  const paths: string[] = [];
  page.on('request', (request) => void paths.push(new URL(request.url()).pathname));
  const held = new Promise<Route>((hold) => void page.route('**/v1/home', hold, { times: 1 }));
  await page.goto('/');
  await unlockApp(page, customer.pin);
  await expect(page.getByTestId('balance')).toHaveText('₦10,000.00');
  await (await held).continue();
  await expect(page.getByTestId('balance')).toHaveText('₦10,500.00');
  expect(paths.filter((path) => path.startsWith('/v1/')).sort()).toEqual([
    '/v1/config',
    '/v1/home',
    '/v1/pin/check',
  ]);
});

test('a tab out of sight reads nothing, and catches up when opened', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer, '/loans');
  await expect(page.getByText('₦10,000 received')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  const urls: string[] = [];
  page.on('request', (request) => void urls.push(request.url()));
  await page.context().setOffline(true);
  await expect(page.getByText('Last known balance')).toBeVisible();
  await server.deposit(customer, naira(500));
  await page.context().setOffline(false);
  await expect(page.getByTestId('balance')).toHaveText('₦10,500.00');
  expect(urls.filter((url) => url.includes('/loans'))).toEqual([]);
  await page.getByRole('tab', { name: 'Loans' }).click();
  await expect(page.getByText('₦10,500 received')).toBeVisible();
});

test('offline, a Receipt that was never opened shows what Home knew', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await customer.transfer();
  await openApp(page, customer);
  const row = page.getByRole('button', { name: /^IBRAHIM/ });
  await expect(row).toBeVisible();
  await page.context().setOffline(true);
  await row.click();
  await expect(page.getByTestId('receipt-head')).toContainText('₦3,000.00');
  await expect(page.getByTestId('detail-Bank')).toContainText('First Bank');
  await page.context().setOffline(false);
  await expect(page.getByTestId('detail-Fee')).toContainText('₦10.00');
});

test('over a slow connection that drops every third request, a transfer is paid once', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  let count = 0;
  await page.route('**/v1/**', async (route) => {
    const response = await route.fetch();
    await sleep(800);
    await (++count % 3 === 1 ? route.abort() : route.fulfill({ response }));
  });
  await sendTransfer(page, customer.pin);
  await expect(page.getByTestId('receipt-head')).toContainText('Successful');
  await press(page, 'Back');
  await expect(page.getByTestId('balance')).toHaveText('₦6,990.00');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test("the browser's Back asks before it leaves a half-filled form", async ({ page, server }) => {
  await openApp(page, await server.customer(FUNDED));
  await fillTransfer(page, '3000');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('3,000');
  await page.goBack();
  await press(page, 'Leave');
  await expect(page.getByTestId('balance')).toBeVisible();
});

test("a change that arrives during a screen's first read is not missed", async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  const held = new Promise((hold) => void page.route('**/v1/transactions*', hold, { times: 1 }));
  await press(page, 'See all');
  await held;
  await server.deposit(customer, naira(500));
  await expect(page.getByRole('button', { name: /\+₦500\.00/ })).toBeVisible({ timeout: 5000 });
});
