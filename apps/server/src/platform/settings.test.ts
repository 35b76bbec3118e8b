import { tmpdir } from 'node:os';
import { describe, expect, test } from 'vitest';
import { LIVE_SETTINGS } from '../testing/live-settings.ts';
import { TEST_SECRETS } from '../testing/sandbox-driver.ts';
import { type Environment, readSettings } from './settings.ts';

const PROVIDERS = {
  FLUTTERWAVE_SECRET_KEY: 'FLWSECK-key',
  FLUTTERWAVE_WEBHOOK_HASH: 'flutterwave-hash-for-tests-only-0123456789',
  DOJAH_APP_ID: 'app',
  DOJAH_SECRET_KEY: 'key',
  TERMII_URL: 'https://termii.example.com',
  TERMII_API_KEY: 'key',
  TERMII_SENDER_ID: 'Wallet',
  SMTP_URL: 'smtps://mail.example.com',
  EMAIL_FROM: 'alerts@example.com',
};
const COMPLETE = { ...TEST_SECRETS, ...LIVE_SETTINGS, ...PROVIDERS, DATABASE_URL: 'postgres://db/wallet' };

function problemsWith(env: Environment): string[] {
  try {
    readSettings(env, tmpdir());
    return [];
  } catch (error) {
    return error.message.split('\n  - ').slice(1);
  }
}

describe('live mode', () => {
  test('names everything that is missing at once', () => {
    const problems = problemsWith({ WALLET_MODE: 'live' }).join('\n');
    const needed = Object.keys(COMPLETE).filter((name) => !['WALLET_MODE', 'SANDBOX_KEY'].includes(name));
    for (const name of [...needed, 'TLS_CERT_FILE']) expect(problems).toContain(name);
  });

  test('takes values as people type them, and has no sandbox key', () => {
    const typed = { STAMP_DUTY: ' ON ', PUBLIC_URL: 'HTTPS://Wallet.Example.com/' };
    expect(readSettings({ ...COMPLETE, ...typed }, tmpdir())).toMatchObject({
      publicUrl: 'https://wallet.example.com',
      levyChoices: { stampDuty: true, withholdingTax: false, newDeviceLimit: false },
      sandboxKey: undefined,
    });
  });

  test.each([
    ['DATABASE_URL', ' ', 'is not set'],
    ['WALLET_SECRET', 'hunter2', 'too easy to guess'],
    ['WALLET_SECRET', `${TEST_SECRETS.WALLET_SECRET},x`, 'comma'],
    ['POS_WEBHOOK_SECRET', 'ab'.repeat(32), 'too easy to guess'],
    ['POS_WEBHOOK_SECRET', TEST_SECRETS.WALLET_SECRET, 'same as WALLET_SECRET'],
    ['FLUTTERWAVE_WEBHOOK_HASH', 'secret-hash', 'too easy to guess'],
    ['FLUTTERWAVE_SECRET_KEY', 'FLWSECK_TEST-key', 'test environment'],
    ['DOJAH_URL', 'https://sandbox.dojah.io', 'test environment'],
    ['PUBLIC_URL', 'http://wallet.example.com', 'https://'],
    ['PUBLIC_URL', 'wallet.example.com', 'https://'],
    ['PUBLIC_URL', 'https://example.com/wallet', 'no path'],
    ['WEB_ORIGINS', 'http://localhost:8081', 'https://'],
    ['TRUSTED_PROXIES', '0.0.0.0/0', 'addresses or ranges'],
    ['TRUSTED_PROXIES', 'true', 'addresses or ranges'],
    ['STAMP_DUTY', 'maybe', 'on or off'],
    ['ANDROID_CERTIFICATES', '14:6D:E9', 'SHA-256'],
    ['LOG_LEVEL', 'loud', 'one of'],
  ])('refuses %s=%s', (name, value, cause) => {
    expect(problemsWith({ ...COMPLETE, [name]: value })).toEqual([
      expect.stringMatching(new RegExp(`^${name} .*${cause}`)),
    ]);
  });

  test("a rehearsal may use the providers' test environments", () => {
    expect(problemsWith({ ...COMPLETE, DOJAH_URL: 'https://sandbox.dojah.io', REHEARSAL: 'on' })).toEqual([]);
  });

  test('refuses a certificate that cannot be used', () => {
    const files = { TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' };
    expect(problemsWith({ ...COMPLETE, ...files })).toEqual([expect.stringContaining('cannot be used')]);
  });
});
