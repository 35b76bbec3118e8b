import { SANDBOX_ACCOUNTS } from '@naira/rules';
import type { Settings } from '../platform/settings.ts';

const SIGN_UP_TEXT = `
To try it, open the app and sign up with any Nigerian phone number. The code appears on screen,
any 11 digits pass as a BVN, and Home can add play money. Then send some to ${SANDBOX_ACCOUNTS[0]?.value} at any bank.
`;

export function welcomeText({ mode }: Settings, url: string, howToTry = SIGN_UP_TEXT): string {
  const addresses = `
Naira Wallet is running in ${mode} mode.

  App      ${url}
  Console  ${url}/console
  API      ${url}/openapi.json
`;
  return mode === 'live' ? addresses : addresses + howToTry;
}
