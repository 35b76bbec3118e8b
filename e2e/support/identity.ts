import { type Locator, type Page, expect } from '@playwright/test';
import { samplePhoto } from '../../apps/server/src/testing/photos.ts';
import { PASSWORD } from '../../apps/server/src/testing/sign-up.ts';
import { enterPin, press } from './app.ts';

export { PASSWORD, newPhone } from '../../apps/server/src/testing/sign-up.ts';

/** The field of the screen or sheet in front. */
export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true }).last();
}

/** From Welcome to the screen that asks for the code. */
export async function startSignUp(page: Page, phone: string): Promise<void> {
  await press(page, 'Create account');
  await field(page, 'Phone number').fill(phone);
  await field(page, 'First name').fill('Adéṣọ̀lá');
  await field(page, 'Last name').fill('Bello');
  await field(page, 'Email').fill('Sola@example.com ');
  await press(page, 'Continue');
}

/** From the start to the identity form. */
export async function signUpWithPassword(page: Page, phone: string): Promise<void> {
  await page.goto('/');
  await startSignUp(page, phone);
  await press(page, 'Use this code');
  await givePassword(page);
}

export async function givePassword(page: Page, password = PASSWORD): Promise<void> {
  await field(page, 'Password').fill(password);
  await press(page, 'Continue');
}

export async function signInWithPassword(page: Page, phone: string, password = PASSWORD): Promise<void> {
  await press(page, 'Sign in');
  await field(page, 'Phone number').fill(phone);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

export async function takeSelfie(page: Page, button: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name: 'selfie.png', mimeType: 'image/png', buffer: await samplePhoto() });
}

/** Sends the sandbox identity with this outcome. */
export async function verifyAs(page: Page, outcome: string): Promise<void> {
  await press(page, outcome);
  await takeSelfie(page, 'Add Selfie');
  await expect(page.getByRole('button', { name: 'Change Selfie' })).toBeVisible();
  await press(page, 'Verify');
}

export async function choosePin(page: Page, pin: string): Promise<void> {
  await expect(page.getByText('Choose 4 digits')).toBeVisible();
  await enterPin(page, pin + pin);
}

export async function openFromMe(page: Page, row: string): Promise<void> {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: row }).click();
}

export async function logOut(page: Page): Promise<void> {
  await openFromMe(page, 'Log out');
  await press(page, 'Log out');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
}

/** Opens the app by the name that passkeys are bound to, with an authenticator that always says yes. */
export async function openWithAuthenticator(page: Page, serverUrl: string): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto(serverUrl.replace('127.0.0.1', 'localhost'));
}
