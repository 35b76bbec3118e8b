import { enterPin, press } from './support/app.ts';
import { openConsole, sideBar } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';
import {
  PASSWORD,
  choosePin,
  field,
  givePassword,
  logOut,
  newPhone,
  openWithAuthenticator,
  signInWithPassword,
  signUpWithPassword,
  startSignUp,
  takeSelfie,
  verifyAs,
} from './support/identity.ts';

const ACCOUNT_NUMBER = /^\d{3} \d{3} \d{4}$/;

test('Check 1: sign up to account number', async ({ page, server }) => {
  const phone = newPhone();
  await page.goto('/');
  await startSignUp(page, phone.replace('+234', '0'));
  await expect(page.getByText('Enter your code')).toBeVisible();
  const code = (await server.messagesTo(phone))[0]!.slice(0, 6);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Wrong code. 4 tries left.')).toBeVisible();
  await field(page, 'Code').fill(code);
  await givePassword(page);

  await field(page, 'BVN number').fill('2234 567 8912');
  await field(page, 'Date of birth').pressSequentially('25031994');
  await expect(field(page, 'Date of birth')).toHaveValue('25/03/1994');
  await takeSelfie(page, 'Add Selfie');
  await expect(page.getByRole('button', { name: 'Change Selfie' })).toBeVisible();
  await press(page, 'Verify');
  await choosePin(page, '2580');

  await expect(page.getByTestId('account-number')).toHaveText(ACCOUNT_NUMBER);
  await expect(page.getByTestId('balance')).toHaveText('₦0.00');
});

test('a passkey signs up, signs in again, and needs the code on a new device', async ({ page, server }) => {
  await openWithAuthenticator(page, server.url);
  await startSignUp(page, newPhone());
  await press(page, 'Use this code');
  await press(page, 'Create a passkey');
  await verifyAs(page, 'Verifies');
  await choosePin(page, '2580');
  await logOut(page);

  const proof = page.waitForRequest('**/v1/auth/sign-in');
  await press(page, 'Sign in');
  await press(page, 'Use a passkey');
  await expect(page.getByTestId('account-number')).toHaveText(ACCOUNT_NUMBER);
  const repeat = server.api('POST /v1/auth/sign-in', { body: (await proof).postDataJSON() });
  await expect(repeat).rejects.toMatchObject({ code: 'wrong_credentials' });

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await press(page, 'Sign in');
  await press(page, 'Use a passkey');
  await press(page, 'Use this code');
  await expect(page.getByTestId('account-number')).toHaveText(ACCOUNT_NUMBER);
});

test('an unreachable server is explained at sign-in, and trying again works', async ({ page, server }) => {
  const { phone } = await server.customer({ password: PASSWORD });
  await page.goto('/');
  await page.route('**/v1/auth/sign-in', (route) => route.abort(), { times: 1 });
  await signInWithPassword(page, phone);
  await expect(page.getByText("Can't sign in right now, retry")).toBeVisible();
  await press(page, 'Sign in');
  await press(page, 'Use this code');
  await expect(page.getByText('Main balance')).toBeVisible();
});

test('a rejected customer sees why, tries again, and staff approve while they watch', async ({
  page,
  browser,
  server,
}) => {
  await signUpWithPassword(page, newPhone());
  await verifyAs(page, 'Is rejected');
  await expect(page.getByText('Your details do not match the records for that number.')).toBeVisible();
  await press(page, 'Waits for staff');
  await press(page, 'Verify');
  await expect(page.getByText('We are checking your details')).toBeVisible();
  await press(page, 'Continue');
  await choosePin(page, '2580');
  await expect(page.getByText('We are checking your identity')).toBeVisible();
  await expect(page.getByTestId('account-number')).toBeHidden();

  const office = await openConsole(browser, server);
  await sideBar(office).getByRole('link', { name: 'Identity checks' }).click();
  await office.getByRole('link', { name: 'Adéṣọ̀lá Bello' }).click();
  await expect(office.getByRole('img', { name: 'Selfie' })).toBeVisible();
  await press(office, 'Approve');
  await office.getByLabel('Reason').fill('The selfie is clear enough.');
  await office.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByTestId('account-number')).toHaveText(ACCOUNT_NUMBER);
  await expect(page.getByText('We are checking your identity')).toBeHidden();
});

test('sign-up resumes after a restart, and two different PINs are not saved', async ({ page }) => {
  await signUpWithPassword(page, newPhone());
  await expect(page.getByText('Verify your identity')).toBeVisible();
  await page.reload();
  await press(page, 'Do this later');
  await enterPin(page, '25802581');
  await expect(page.getByText("The two PINs didn't match. Start again.")).toBeVisible();
  await enterPin(page, '25802580');

  await press(page, 'Verify now');
  await verifyAs(page, 'Verifies');
  await press(page, 'Continue');
  await expect(page.getByTestId('account-number')).toHaveText(ACCOUNT_NUMBER);
});
