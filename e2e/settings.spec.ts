import { naira } from '@naira/rules';
import { signIn } from '../apps/server/src/testing/sign-up.ts';
import { enterPin, openApp, press, unlockApp } from './support/app.ts';
import { decide, openConsole } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';
import {
  PASSWORD,
  choosePin,
  field,
  givePassword,
  logOut,
  newPhone,
  openFromMe,
  openWithAuthenticator,
  signInWithPassword,
  takeSelfie,
} from './support/identity.ts';

const FUNDED = { password: PASSWORD, balanceKobo: naira(50_000) };
const NEW_PASSWORD = 'plantain river drum';

test('one tap freezes outgoing money, and the password with a code lifts it', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await openFromMe(page, 'Freeze my money');
  await press(page, 'Freeze now');
  await expect(page.getByText('Your money is frozen')).toBeVisible();
  await expect(customer.transfer()).rejects.toMatchObject({ code: 'account_frozen' });

  await press(page, 'Unfreeze');
  await givePassword(page, 'not my password');
  await expect(page.getByText('Wrong password.')).toBeVisible();
  await givePassword(page);
  await press(page, 'Use this code');
  await expect(page.getByRole('button', { name: 'Freeze now' })).toBeVisible();
  expect((await customer.transfer()).amountKobo).toBe(naira(3000));
});

test("a daily limit of one's own holds until it is removed", async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await openFromMe(page, 'Daily limit');
  await field(page, 'New limit').fill('2k');
  await press(page, 'Set limit');
  await enterPin(page, customer.pin);
  await expect(page.getByTestId('daily-limit')).toHaveText('₦2,000.00');
  await expect(customer.transfer()).rejects.toMatchObject({ code: 'limit_exceeded' });

  await press(page, 'Remove my limit');
  await enterPin(page, customer.pin);
  await expect(page.getByTestId('daily-limit')).toHaveText('₦1,000,000.00');
});

test('the PIN is changed, then forgotten and reset from the Lock screen', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  await openFromMe(page, 'Change PIN');
  await enterPin(page, customer.pin);
  await choosePin(page, '1470');
  await expect(page.getByText('PIN changed')).toBeVisible();
  await page.reload();
  await unlockApp(page, '1470');

  await page.goto('/');
  await press(page, 'Forgot PIN');
  await givePassword(page);
  await press(page, 'Use this code');
  await choosePin(page, '3690');
  await expect(page.getByText('Main balance')).toBeVisible();
  expect((await customer.transfer({ pin: '3690' })).amountKobo).toBe(naira(3000));
});

test('while the PIN is locked, the password opens the app', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  await openApp(page, customer);
  for (let attempt = 0; attempt < 5; attempt++)
    await customer.transfer({ pin: customer.wrongPin }).catch(() => {});
  await page.reload();
  await expect(page.getByText('Payments are locked')).toBeVisible();
  await press(page, 'Password or passkey');
  await givePassword(page);
  await expect(page.getByTestId('balance')).toHaveText('₦50,000.00');
});

test('a device is signed out from another, at once', async ({ page, server }) => {
  const customer = await server.customer(FUNDED);
  const [first, second] = [await signIn(server, customer.phone), await signIn(server, customer.phone)];
  await openApp(page, customer);
  await openFromMe(page, 'Devices');
  await page.getByRole('button', { name: 'Sign out Tecno Spark' }).first().click();
  await press(page, 'Sign out');
  await expect(page.getByText('Tecno Spark', { exact: true })).toHaveCount(1);
  await expect(second('GET /v1/me')).rejects.toMatchObject({ code: 'unauthenticated' });

  const { id } = (await first('GET /v1/devices')).items.find((device) => !device.isCurrent)!;
  await first('DELETE /v1/devices/:id', { params: { id } });
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});

test('a passkey is added, signs in, and is removed', async ({ page, server }) => {
  const { phone } = await server.customer(FUNDED);
  await openWithAuthenticator(page, server.url);
  await signInWithPassword(page, phone);
  await press(page, 'Use this code');
  await openFromMe(page, 'Sign-in and unlock');
  await press(page, 'Add a passkey');
  await givePassword(page);
  await expect(page.getByText('Passkey added')).toBeVisible();
  await press(page, 'Back');
  await logOut(page);

  await press(page, 'Sign in');
  await press(page, 'Use a passkey');
  await openFromMe(page, 'Sign-in and unlock');
  await press(page, 'Remove Web browser');
  await press(page, 'Remove');
  await expect(page.getByRole('button', { name: 'Remove Web browser' })).toBeHidden();
  await expect(page.getByText('Passkey removed')).toBeVisible();
});

test('a forgotten password is replaced with the code and the PIN', async ({ page, server }) => {
  const { phone, pin } = await server.customer(FUNDED);
  await page.goto('/');
  await signInWithPassword(page, phone, 'not my password');
  await press(page, 'Forgot password?');
  await press(page, 'Send code');
  await press(page, 'Use this code');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Continue');
  await enterPin(page, pin);
  await expect(page.getByTestId('balance')).toHaveText('₦50,000.00');
});

test('with the number lost, staff review a selfie and restore access', async ({ page, browser, server }) => {
  const customer = await server.customer(FUNDED);
  const phone = newPhone();
  await page.goto('/');
  await press(page, 'Sign in');
  await press(page, 'Forgot password?');
  await press(page, 'Ask for an identity review');
  await field(page, 'Phone number on the account').fill(customer.phone);
  await field(page, 'New phone number (optional)').fill(phone);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Send code');
  await press(page, 'Use this code');
  await takeSelfie(page, 'Take a selfie');
  await press(page, 'Send for review');
  await press(page, 'Done');

  const office = await openConsole(browser, server);
  await office.goto('/console/cases');
  await office.getByRole('link', { name: 'Account recovery' }).click();
  await expect(office.getByRole('img', { name: 'Selfie sent now' })).toBeVisible();
  await decide(office, 'Restore access', 'The same person.');

  const colleague = await openConsole(browser, server);
  await colleague.goto(office.url());
  await expect(colleague.getByRole('img', { name: 'Selfie sent now' })).toBeVisible();
  await colleague.getByRole('link', { name: 'Open the request' }).click();
  await decide(colleague, 'Approve', 'Compared both selfies.');
  await expect(office.getByText('Approved: The same person.')).toBeVisible();

  await page.reload();
  await signInWithPassword(page, phone, NEW_PASSWORD);
  await press(page, 'Use this code');
  await choosePin(page, '1470');
  await expect(page.getByTestId('balance')).toHaveText('₦50,000.00');
});
