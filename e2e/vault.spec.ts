import { DAY_MS, addMonths, formatDay, naira } from '@naira/rules';
import { startTestPlan } from '../apps/server/src/testing/test-plan.ts';
import { confirmPayment, enterPin, openApp, press } from './support/app.ts';
import { openConsole } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';

test('Check 8: locked vault', async ({ page, server }) => {
  const ada = await server.customer({ balanceKobo: naira(100_000) });
  const endDate = addMonths((await ada.api('GET /v1/wallet')).today, 1);
  await openApp(page, ada, '/vault');

  await press(page, 'New plan');
  await page.getByLabel('Name').fill('Shop rent');
  await page.getByRole('radio', { name: 'Rent' }).click();
  await page.getByLabel('Target amount').fill('120k');
  await page.getByRole('radio', { name: 'Locked' }).click();
  await page.getByRole('radio', { name: '1 month' }).click();
  await expect(page.getByText('If you save it all today, at 10% a year')).toBeVisible();
  await press(page, 'Create plan');

  await press(page, 'Top up');
  await page.getByLabel('Amount').fill('72000');
  await press(page, 'Continue');
  await expect(page.getByText(`You cannot take this money out before ${formatDay(endDate)}.`)).toBeVisible();
  await confirmPayment(page, ada.pin);
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await press(page, 'Back');

  await expect(page.getByText('60% saved')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Withdraw', exact: true })).toBeDisabled();
  await expect(page.getByText(`Unlocks on ${formatDay(endDate)}`)).toBeVisible();
  expect(await ada.balance()).toBe(naira(28_000));
});

test('a target plan shows its forfeit before an early withdrawal, then matures by itself', async ({
  page,
  server,
}) => {
  const ada = await server.customer({ balanceKobo: naira(100_000) });
  const plan = await startTestPlan(ada, 90);
  await plan.topUp(naira(100_000));
  await server.advance(30 * DAY_MS);
  await openApp(page, ada, `/vault/${plan.id}`);

  await expect(page.getByRole('img', { name: /^The balance from/ })).toBeVisible();
  await press(page, 'Withdraw');
  await expect(page.getByText('You will give up ₦821.91 of interest')).toBeVisible();
  await page.getByLabel('Amount').fill('40000');
  await press(page, 'Continue');
  await confirmPayment(page, ada.pin);
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByTestId('detail-Interest given up')).toContainText('₦821.91');

  await server.advance(60 * DAY_MS);
  await expect(page.getByRole('button', { name: /^Paid out/ })).toContainText('₦60,986.30');
  await expect(page.getByRole('button', { name: 'Top up' })).toBeHidden();
});

test('a plan is renamed and extended, never shortened', async ({ page, server }) => {
  const ada = await server.customer();
  const plan = await startTestPlan(ada, 30, { kind: 'locked' });
  const laterDate = addMonths(plan.endDate, 2);
  await openApp(page, ada, `/vault/${plan.id}`);

  await press(page, 'Edit plan');
  await page.getByLabel('Name').fill('School fees');
  await page.getByLabel('End date').fill(plan.startDate);
  await press(page, 'Save');
  await expect(page.getByText(/^Choose an end date from/)).toBeVisible();
  await page.getByLabel('End date').fill(laterDate);
  await press(page, 'Save');
  await enterPin(page, ada.pin);

  await expect(page.getByRole('heading', { name: 'School fees' })).toBeVisible();
  await expect(page.getByText(`Unlocks on ${formatDay(laterDate)}`)).toBeVisible();
});

test("staff see a customer's plans and referrals", async ({ browser, server }) => {
  const ada = await server.customer({ balanceKobo: naira(100_000) });
  await (await startTestPlan(ada, 30, { kind: 'locked' })).topUp(naira(72_000));
  const { referralCode } = await ada.api('GET /v1/rewards');
  await (await server.customer({ referralCode, firstName: 'Tunde', balanceKobo: naira(5_000) })).transfer();
  const page = await openConsole(browser, server, 'support');
  await page.goto(`/console/customers/${ada.id}`);

  await page.getByRole('tab', { name: 'Vault' }).click();
  await expect(page.getByRole('row', { name: /Shop rent.*Locked/ })).toContainText('₦72,000.00');
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await expect(page.getByRole('row', { name: /Tunde O\./ })).toContainText('₦500.00');
  await page.close();
});
