import AxeBuilder from '@axe-core/playwright';
import { DAY_MS, naira } from '@naira/rules';
import { secondApproval } from '../apps/server/src/testing/second-approval.ts';
import { startTestPlan } from '../apps/server/src/testing/test-plan.ts';
import { startTestSchedule } from '../apps/server/src/testing/test-schedules.ts';
import { confirmPayment, enterPin, openApp, press, unlockApp } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { fillTransfer } from './support/send-money.ts';

const FUNDED = { balanceKobo: naira(20_000) };
/** Past 08:00 tomorrow at any time of day, and short of a weekly schedule's second date. */
const PAST_FIRST_DATE_MS = 2 * DAY_MS;

test('a weekly transfer is authorised once, pays, and can be paused, changed and cancelled', async ({
  page,
  server,
}) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await fillTransfer(page, '3000');
  await press(page, 'Schedule or repeat');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await press(page, 'Continue');
  await expect(page.getByRole('dialog')).toContainText(/IBRAHIM MUSA DANJUMA.*Tomorrow.*₦3,010\.00/);
  await confirmPayment(page, customer.pin);
  const head = page.getByTestId('schedule-head');
  await expect(head).toContainText('Active');
  expect(await customer.balance()).toBe(naira(20_000));

  await server.advance(PAST_FIRST_DATE_MS);
  await expect(page.getByRole('button', { name: /Successful/ })).toBeVisible();
  await press(page, 'Pause');
  await expect(head).toContainText('Paused');
  await server.advance(7 * DAY_MS);
  await press(page, 'Resume');
  await expect(page.getByRole('dialog')).toContainText('₦3,000.00, plus a fee of ₦10.00');
  await enterPin(page, customer.pin);
  await expect(head).toContainText('Active');

  await press(page, 'Change schedule');
  await page.getByRole('textbox', { name: 'Amount' }).fill('6000');
  await press(page, 'Continue');
  await enterPin(page, customer.pin);
  await expect(head).toContainText('₦6,000.00');
  await press(page, 'Cancel it');
  await press(page, 'Yes, cancel it');
  await expect(head).toContainText('Cancelled');
  await press(page, 'Back');
  await expect(page.getByTestId('balance')).toHaveText('₦16,990.00');
});

test('a scheduled bill that cannot be paid says why', async ({ page, server }) => {
  const customer = await server.customer();
  await openApp(page, customer);
  await press(page, 'Cable TV');
  await page.getByRole('radio', { name: 'GOtv' }).click();
  await page.getByRole('textbox', { name: 'Smartcard number' }).fill('45000000000');
  await page.getByRole('radio', { name: /^Jinja/ }).click();
  await expect(page.getByText('ADAEZE OKAFOR')).toBeVisible();
  await press(page, 'Schedule or repeat');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveCount(0);
  await press(page, 'Continue');
  await confirmPayment(page, customer.pin);
  await expect(page.getByTestId('schedule-head')).toContainText('Active');
  await server.advance(PAST_FIRST_DATE_MS);
  await expect(page.getByText(/your balance is ₦0\.00/)).toBeVisible();
});

test('a plan saves automatically, and its card says so', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  const plan = await startTestPlan(customer, 90);
  await openApp(page, customer, `/vault/${plan.id}`);
  await page.getByRole('button', { name: /Save automatically/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('5000');
  await press(page, 'Continue');
  await confirmPayment(page, customer.pin);
  await expect(page.getByRole('button', { name: /Automatic saving.*₦5,000/ })).toBeVisible();

  await server.advance(PAST_FIRST_DATE_MS);
  await page.goto('/vault');
  await unlockApp(page, customer.pin);
  await expect(page.getByRole('button', { name: /Target · saves ₦5,000 weekly.*₦5,000/ })).toBeVisible();
  expect(await customer.balance()).toBe(naira(15_000));
});

test('a fee rise waits for approval, which makes the payment', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await startTestSchedule(customer, { frequency: 'weekly' });
  const setFee = async (feeKobo) => {
    const [maker, checker] = [await server.staff('admin'), await server.staff('admin')];
    const { version, config } = await maker.api('GET /ops/v1/config');
    config.transfers.feeBands[0].feeKobo = feeKobo;
    const body = { baseVersion: version, config, reason: 'New tariff' };
    await secondApproval(checker, await maker.api('POST /ops/v1/config/changes', { body }));
  };
  await setFee(naira(15));
  await server.advance(PAST_FIRST_DATE_MS);
  await startTestSchedule(customer, {
    order: { bill: { billerCode: 'mtn-airtime', customerId: '08031234567' } },
    frequency: 'monthly',
  });
  await openApp(page, customer, '/schedules');
  await page.getByRole('button', { name: /Needs approval/ }).click();
  await expect(page.getByText('The fee has risen to ₦15.00.')).toBeVisible();
  await press(page, 'Review');
  await expect(page.getByRole('dialog')).toContainText(/a fee of ₦15\.00.*Next payment: Today/);
  await enterPin(page, customer.pin);
  await expect(page.getByRole('button', { name: /Successful/ })).toBeVisible();
  expect(await customer.balance()).toBe(naira(16_985));
  await setFee(naira(10));
});

test('a lost reply still makes one schedule, and shows it', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await fillTransfer(page, '3000');
  await press(page, 'Schedule or repeat');
  await press(page, 'Continue');
  await page.route('**/v1/schedules', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await confirmPayment(page, customer.pin);
  await expect(page.getByTestId('schedule-head')).toContainText('Active');
  expect((await customer.api('GET /v1/schedules')).items).toHaveLength(1);
});
