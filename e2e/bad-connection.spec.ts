import { DEFAULT_CONFIG, naira } from '@naira/rules';
import type { Page } from '@playwright/test';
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
