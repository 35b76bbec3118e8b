/** What live mode needs beside secrets and providers, with the test itself as the proxy. */
export const LIVE_SETTINGS = {
  WALLET_MODE: 'live',
  PUBLIC_URL: 'https://wallet.example.com',
  TRUSTED_PROXIES: '127.0.0.1, ::1',
  STAMP_DUTY: 'off',
  WITHHOLDING_TAX: 'off',
  NEW_DEVICE_LIMIT: 'off',
};
