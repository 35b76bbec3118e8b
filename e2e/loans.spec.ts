import { DAY_MS, HOUR_MS, formatPhone, naira } from '@naira/rules';
import {
  awaitingGuarantor,
  makeBorrower,
  makeGuarantor,
  spendAll,
} from '../apps/server/src/testing/lending.ts';
import { confirmPayment, enterPin, openApp, press } from './support/app.ts';
import { openConsole, sideBar } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';

test('Check 9: guarantor expiry', async ({ page, server }) => {
  const { borrower, guarantor, loan } = await awaitingGuarantor(server);
  await openApp(page, borrower, `/loans/${loan.id}`);
  await expect(page.getByTestId('loan-status')).toHaveText('Awaiting guarantors');

  await server.advance(72 * HOUR_MS);
  await expect(page.getByTestId('loan-status')).toHaveText('Declined');
  await expect(page.getByTestId('loan-guarantors')).toContainText('Expired');
  await expect(page.getByText('Not every guarantor accepted within 72 hours')).toBeVisible();

  await openApp(page, guarantor, '/guarantor-requests');
  await expect(page.getByText('Expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeHidden();
});

test('a new customer is told when they can borrow', async ({ page, server }) => {
  const ada = await server.customer();
  await openApp(page, ada, '/loans');
  await expect(page.getByText(/Your account must be 30 days old, which it will be on/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply for a loan' })).toBeHidden();

  await server.deposit(ada, naira(40_000));
  await expect(page.getByText(/^₦40,000 received from banks and POS/)).toBeVisible();
});

test('an application whose reply is lost is found, and can be cancelled', async ({ page, server }) => {
  const [borrower, guarantor] = await Promise.all([makeBorrower(server), makeGuarantor(server)]);
  await openApp(page, borrower, '/loans');
  await press(page, 'Apply for a loan');
  await page.getByLabel('Amount').fill('20k');
  await page.getByLabel('Reason').fill('School fees');
  await page.getByLabel('Guarantor', { exact: true }).fill(guarantor.phone);
  await page.route('**/v1/loans', (route) => route.fetch().then(() => route.abort()));
  await press(page, 'Continue');
  await confirmPayment(page, borrower.pin);
  await expect(page.getByTestId('loan-status')).toHaveText('Awaiting guarantors');

  await press(page, 'Cancel application');
  await press(page, 'Yes, cancel it');
  await expect(page.getByTestId('loan-status')).toHaveText('Cancelled');
  await press(page, 'Back');
  await page.getByRole('button', { name: 'Past loans' }).click();
  await expect(page.getByRole('button', { name: 'School fees' })).toHaveCount(1);
});

test("one loan's whole life, through the app and the console", async ({ page, browser, server }) => {
  const [borrower, guarantor] = await Promise.all([makeBorrower(server), makeGuarantor(server)]);
  const desk = await openConsole(browser, server);
  const status = page.getByTestId('loan-status');

  await test.step('the borrower sees the whole cost, then applies', async () => {
    await openApp(page, borrower, '/loans');
    await expect(page.getByTestId('loan-figure')).toHaveText('₦150,000.00');
    await press(page, 'Apply for a loan');
    await page.getByLabel('Amount').fill('200000');
    await press(page, 'Continue');
    await expect(page.getByText('You can borrow from ₦1,000 to ₦150,000.')).toBeVisible();
    await page.getByLabel('Amount').fill('100000');
    await page.getByLabel('Reason').fill('Stock for the shop');
    await page.getByLabel('Guarantor', { exact: true }).fill(formatPhone(guarantor.phone));
    await expect(page.getByText('Tunde Bakare')).toBeVisible();
    await press(page, 'Continue');
    for (const disclosed of ['₦112,000.00', '70.7%', '₦37,333.34', 'Automatic repayment'])
      await expect(page.getByRole('dialog')).toContainText(disclosed);
    await confirmPayment(page, borrower.pin);
    await expect(status).toHaveText('Awaiting guarantors');
  });

  await test.step('the guarantor accepts with their PIN', async () => {
    const phone = await browser.newPage({ baseURL: server.url, viewport: page.viewportSize() });
    await openApp(phone, guarantor);
    await phone.getByRole('button', { name: 'A guarantor request' }).click();
    await expect(phone.getByText('Stock for the shop')).toBeVisible();
    await press(phone, 'Accept');
    await enterPin(phone, guarantor.pin);
    await expect(status).toHaveText('Under review');
    await phone.close();
  });

  await test.step('staff approve it', async () => {
    await sideBar(desk)
      .getByRole('link', { name: /^Loans/ })
      .click();
    await desk.getByRole('link', { name: 'Stock for the shop' }).click();
    await expect(desk.getByRole('row', { name: 'Tunde Bakare' })).toContainText('Accepted');
    await expect(desk.getByRole('row', { name: 'Play money' })).toContainText('₦300,000.00');
    await press(desk, 'Approve');
    await desk.getByLabel('Reason').fill('Steady inflows');
    await desk.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
    await expect(status).toHaveText('Up to date');
    expect(await borrower.balance()).toBe(naira(400_000));
  });

  await test.step('a missed instalment is collected from the next credit', async () => {
    await spendAll(borrower);
    await server.advance(33 * DAY_MS);
    await expect(page.getByText('₦37,333.33 is overdue')).toBeVisible();
    await desk.getByRole('link', { name: 'Arrears' }).click();
    await expect(desk.getByRole('row', { name: '1 to 7 days' })).toContainText('₦37,333.33');

    await server.deposit(borrower, naira(120_000));
    await expect(status).toHaveText('Up to date');
    await expect(desk.getByText('No loan is overdue')).toBeVisible();
  });

  await test.step('the borrower repays the rest early', async () => {
    await press(page, 'Back');
    await expect(page.getByTestId('loan-figure')).toHaveText('₦74,666.67');
    await page.getByRole('button', { name: 'Stock for the shop' }).click();
    await press(page, 'Repay');
    await page.getByRole('radio', { name: 'Everything' }).click();
    await press(page, 'Continue');
    await confirmPayment(page, borrower.pin);
    await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
    await press(page, 'Back');
    await expect(status).toHaveText('Repaid');
    expect(await borrower.balance()).toBe(naira(8_000));
    expect(await desk.staff.api('GET /ops/v1/ledger/audit')).toEqual({ ok: true, problems: [] });
  });

  await test.step("the guarantor's page in the console lists it", async () => {
    await desk.goto(`/console/customers/${guarantor.id}/loans`);
    await expect(desk.getByRole('row', { name: '₦100,000 over 3 months' })).toContainText('Repaid');
  });
  await desk.context().close();
});
