import AxeBuilder from '@axe-core/playwright';
import { MINUTE_MS, SECOND_MS, naira } from '@naira/rules';
import { confirmPayment, enterPin, openApp, pick, press } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { fillTransfer } from './support/send-money.ts';

const FUNDED = { balanceKobo: naira(10_000) };

test('check 2: incoming credit', async ({ page, server }) => {
  const customer = await server.customer();
  await openApp(page, customer);
  await expect(page.getByTestId('balance')).toHaveText('₦0.00');
  await expect(page.getByText('Fund your account by transferring to your account number.')).toBeVisible();

  await server.deposit(customer, naira(10_000));
  await expect(page.getByTestId('balance')).toHaveText('₦10,000.00', { timeout: 5 * SECOND_MS });
  await expect(page.getByTestId('recent')).toContainText(/Ngozi Eze.*Credit.*\+₦10,000\.00/i);
});

test('check 3: transfer with fee', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  const expectAccessible = async () =>
    expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await openApp(page, customer);
  await expectAccessible();
  await fillTransfer(page, '3k');
  await expectAccessible();
  await press(page, 'Continue');
  await expect(page.getByRole('dialog')).toContainText('IBRAHIM MUSA DANJUMA');
  await expect(page.getByTestId('detail-Balance after')).toContainText('₦6,990.00');
  await press(page, 'Confirm');
  await expectAccessible();
  await enterPin(page, customer.pin);

  await expect(page.getByTestId('receipt-head')).toContainText(/₦3,000\.00.*Successful/);
  await expect(page.getByTestId('detail-Fee')).toContainText('₦10.00');
  await expectAccessible();
  await press(page, 'Back');
  await expect(page.getByTestId('balance')).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('₦6,990.00');
});

test('check 4: PIN lock', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await fillTransfer(page, '3000');
  await press(page, 'Continue');
  await press(page, 'Confirm');
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterPin(page, customer.wrongPin);
    await expect(page.getByText(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await enterPin(page, customer.wrongPin);
  await expect(page.getByText('Payments are locked')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);
  await expect(customer.transfer()).rejects.toMatchObject({ code: 'pin_locked' });

  await server.advance(30 * MINUTE_MS);
  await server.deposit(customer, naira(100));
  await enterPin(page, customer.pin);
  await expect(page.getByTestId('receipt-head')).toContainText('Successful');
});

test('check 5: duplicate submit', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await fillTransfer(page, '3000');
  // The network repeats the request too.
  await page.route('**/v1/transfers', async (route) => {
    const [response] = await Promise.all([route.fetch(), route.fetch()]);
    await route.fulfill({ response });
  });
  await page.getByRole('button', { name: 'Continue' }).dblclick();
  await page.getByRole('button', { name: 'Confirm' }).dblclick();
  await expect(page.getByRole('img', { name: '0 of 4 digits entered' })).toBeVisible();
  await page.keyboard.type(customer.pin + customer.pin);

  await expect(page.getByTestId('receipt-head')).toContainText('Successful');
  expect(await customer.balance()).toBe(naira(6990));
  expect((await customer.api('GET /v1/transactions', { query: { type: 'transfer' } })).items).toHaveLength(1);
});

test('check 11: offline payments', async ({ page, context, server }) => {
  await openApp(page, await server.customer(FUNDED));
  await expect(page.getByTestId('balance')).toHaveText('₦10,000.00');
  await context.setOffline(true);
  await expect(page.getByText('Last known balance')).toBeVisible();
  await press(page, 'Send');
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('a low balance stops at the form, and Back asks before losing it', async ({ page, server }) => {
  await openApp(page, await server.customer(FUNDED));
  await fillTransfer(page, '10,000');
  await press(page, 'Continue');
  await expect(page.getByText('This needs ₦10,025.00 and your balance is ₦10,000.00.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('10,000');
  await press(page, 'Back');
  await press(page, 'Leave');
  await expect(page.getByTestId('balance')).toBeVisible();
});

test('a name does not outlive a change of bank', async ({ page, server }) => {
  await openApp(page, await server.customer(FUNDED));
  await fillTransfer(page, '3000');
  await pick(page, 'Bank', 'Naira Wallet');
  await expect(page.getByText('IBRAHIM MUSA DANJUMA')).toBeHidden();
  await expect(page.getByText('No Naira Wallet customer has that number.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a late name for an earlier number is never shown', async ({ page, server }) => {
  await openApp(page, await server.customer(FUNDED));
  await fillTransfer(page, '3000');
  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/v1/accounts/resolve', (route) => resolve(() => route.continue()), { times: 1 });
  });
  await page.getByRole('textbox', { name: 'Account number' }).fill('0000000220');
  const release = await held;
  await expect(page.getByText('IBRAHIM MUSA DANJUMA')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Account number' }).fill('8031234567');
  await expect(page.getByText('TUNDE BAKARE')).toBeVisible();
  await Promise.all([page.waitForResponse('**/v1/accounts/resolve'), release()]);
  await press(page, 'Continue');
  await expect(page.getByRole('dialog')).toContainText('TUNDE BAKARE');
});

test('another customer is paid by phone number', async ({ page, server }) => {
  const [payer, payee] = [await server.customer(FUNDED), await server.customer({ kycStatus: 'pending' })];
  await openApp(page, payer);
  await press(page, 'Send');
  await page.getByRole('textbox', { name: 'Account number' }).fill(payee.phone.replace('+234', '0'));
  await pick(page, 'Bank', 'Naira Wallet');
  await expect(page.getByText("We have not verified this customer's name yet.")).toBeVisible();
  await page.getByRole('textbox', { name: 'Amount' }).fill('500');
  await press(page, 'Continue');
  await confirmPayment(page, payer.pin);
  await expect(page.getByTestId('receipt-head')).toContainText('Successful');
  expect(await payee.balance()).toBe(naira(500));
});

test('a newcomer adds play money, pays a test payee and watches the reversal arrive', async ({
  page,
  server,
}) => {
  const customer = await server.customer();
  await openApp(page, customer);
  await press(page, 'Sandbox: add play money');
  await press(page, 'Add to my wallet');
  await expect(page.getByTestId('balance')).toHaveText('₦50,000.00');
  await press(page, 'Send');
  await press(page, 'Pending, then reversed');
  await page.getByRole('textbox', { name: 'Amount' }).fill('3000');
  await press(page, 'Continue');
  await confirmPayment(page, customer.pin);
  await expect(page.getByText('Next check')).toBeVisible();

  await server.advance(30 * SECOND_MS);
  await expect(page.getByTestId('receipt-head')).toContainText('Reversed');
  await expect(page.getByText('₦3,010.00 is back in your wallet')).toBeVisible();
});

test('a link opens its Receipt after unlocking, and the Receipt is shared as a picture', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  const { id, verificationCode } = await customer.transfer();
  await openApp(page, customer, `/transactions/${id}`);
  await press(page, 'Share');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share image')]);
  expect(download.suggestedFilename()).toBe(`receipt-${verificationCode}.png`);
  await press(page, 'Back');
  await expect(page.getByTestId('balance')).toBeVisible();
});
