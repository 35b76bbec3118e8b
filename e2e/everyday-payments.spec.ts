import { MINUTE_MS, naira } from '@naira/rules';
import { confirmPayment, openApp, press } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { fillTransfer } from './support/send-money.ts';

const FUNDED = { balanceKobo: naira(50_000) };
const field = (page, name) => page.getByRole('textbox', { name });
const buyAirtime = (customer, customerId, billerCode = 'mtn-airtime') =>
  customer.api('POST /v1/bills', {
    body: { ...customer.pay(), billerCode, customerId, amountKobo: naira(500) },
  });

test('paste to pay fills the form, and says what to do with a message that it cannot read', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const paste = async (text) => {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await page.getByRole('button', { name: /^Paste account details/ }).click();
  };
  await openApp(page, await server.customer(FUNDED));
  await press(page, 'Send');
  await paste('[06/01, 10:15] Ada: abeg send 5k to 0000014579 firstbank');
  await expect(field(page, 'Account number')).toHaveValue('000 001 4579');
  await expect(field(page, 'Amount')).toHaveValue('5,000');
  await expect(page.getByText('IBRAHIM MUSA DANJUMA')).toBeVisible();

  await paste('Use 0000000220 or 8031234567');
  await expect(page.getByRole('dialog')).toContainText("We couldn't find one clear account number");
  await field(page, 'Message').fill('Use 0000000220');
  await press(page, 'Fill in the form');
  await expect(field(page, 'Account number')).toHaveValue('000 000 0220');
  await expect(page.getByRole('button', { name: /^Bank:/ })).toContainText('Choose a bank');
});

test('the account number suggests its banks first', async ({ page, server }) => {
  await openApp(page, await server.customer());
  await press(page, 'Send');
  await field(page, 'Account number').fill('0000014579');
  await page.getByRole('button', { name: /^Bank:/ }).click();
  const banks = page.getByRole('dialog').getByRole('button');
  await expect(banks.first()).toContainText('Suggested for this number');
  await expect(banks.filter({ hasText: 'First Bank' })).toContainText('Suggested');
  await expect(banks.filter({ hasText: 'Naira Wallet' })).not.toContainText('Suggested');
  await press(page, 'Close');

  await field(page, 'Account number').fill('0803 123 4567');
  await page.getByRole('button', { name: /^Bank:/ }).click();
  await expect(banks.filter({ hasText: 'Suggested' })).toHaveText([/OPay/, /PalmPay/]);
});

test('a payee is saved from the receipt, fills the form with a tap, and can be removed', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  await buyAirtime(customer, '08031234567');
  for (const accountNumber of ['0000000220', '8031234567']) await customer.transfer({ accountNumber });
  await openApp(page, customer);
  await fillTransfer(page, '3000');
  await press(page, 'Continue');
  await confirmPayment(page, customer.pin);
  await press(page, 'Save for next time');
  await field(page, 'Nickname').fill('Landlord');
  await press(page, 'Save');
  await expect(page.getByText('Saved as Landlord')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Send');
  await press(page, 'Landlord, First Bank · 000 001 4579');
  await expect(page.getByRole('status').filter({ hasText: 'IBRAHIM MUSA DANJUMA' })).toBeVisible();

  await openApp(page, customer);
  await press(page, 'Airtime');
  await page.getByRole('button', { name: /^0803 123 4567, MTN/ }).click();
  await expect(field(page, 'Phone number')).toHaveValue('0803 123 4567');

  await openApp(page, customer, '/payees');
  await press(page, 'Edit Landlord');
  await press(page, 'Remove from my payees');
  await expect(page.getByRole('button', { name: /000 001 4579/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /000 000 0220/ })).toBeVisible();
});

test('paying the same payee the same amount again brings a warning, for transfers and bills', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  await customer.transfer();
  await openApp(page, customer);
  const sheet = page.getByRole('dialog');
  await fillTransfer(page, '3000');
  await press(page, 'Continue');
  await expect(sheet).toContainText('You paid ₦3,000 to IBRAHIM MUSA DANJUMA');
  await press(page, 'Close');
  await field(page, 'Amount').fill('3001');
  await press(page, 'Continue');
  await expect(sheet).toContainText('₦3,001.00');
  await expect(sheet).not.toContainText('You just made');

  await openApp(page, customer);
  await press(page, 'Airtime');
  await field(page, 'Phone number').fill('0803 000 0004');
  await field(page, 'Amount').fill('500');
  await buyAirtime(customer, '08030000004');
  await press(page, 'Continue');
  await expect(sheet).toContainText(/You paid ₦500 to MTN Airtime.*still pending/);
});

test('a bank or biller whose payments are failing brings a warning', async ({ page, server }) => {
  const fail = ({ providerReference, amountKobo }) =>
    server.webhook({ reference: providerReference, amount: amountKobo / 100, status: 'FAILED' });
  for (const ending of ['3', '4', '4']) {
    const other = await server.customer(FUNDED);
    await fail(await other.transfer({ bankCode: '057', accountNumber: `100000000${ending}` }));
    await fail(await buyAirtime(other, `0803000000${ending}`, 'glo-airtime'));
  }
  await server.advance(MINUTE_MS);

  const customer = await server.customer(FUNDED);
  await customer.transfer({ bankCode: '057', amountKobo: naira(100) });
  await openApp(page, customer);
  await press(page, 'Send');
  await page.getByRole('button', { name: /Zenith Bank · / }).click();
  await expect(page.getByText('Payments to Zenith Bank are failing')).toBeVisible();

  await openApp(page, customer);
  await press(page, 'Airtime');
  await page.getByRole('radio', { name: 'Glo' }).click();
  await expect(page.getByText('Payments to Glo Airtime are failing')).toBeVisible();
});
