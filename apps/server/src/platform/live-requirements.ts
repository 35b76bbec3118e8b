import type { SettingsReader } from './settings-reader.ts';

export const A_STRONG_SECRET = 'a long random value, such as `openssl rand -hex 32` prints';

/** The secrets that the operator makes up. */
const OWN_SECRETS = ['WALLET_SECRET', 'WEBHOOK_SECRET', 'POS_WEBHOOK_SECRET', 'FLUTTERWAVE_WEBHOOK_HASH'];
const SHORTEST_SECRET = 32;
const FEWEST_DISTINCT_CHARACTERS = 8;

const TEST_ENVIRONMENTS = {
  FLUTTERWAVE_SECRET_KEY: /^FLWSECK_TEST/,
  VTPASS_URL: /\/\/sandbox\./,
  DOJAH_URL: /\/\/sandbox\./,
};

/** What real money needs, beyond the settings that have no default. */
export function checkLiveRequirements(read: SettingsReader): void {
  read.required('DATABASE_URL', 'a PostgreSQL database, as the embedded one is not safe against power loss');
  checkSecrets(read);
  checkAddresses(read);
  if (read.onOrOff('REHEARSAL')) return;
  for (const [name, pattern] of Object.entries(TEST_ENVIRONMENTS)) {
    if (pattern.test(read.optional(name) ?? ''))
      read.problem(`${name} is for the provider's test environment. Use the real one, or set REHEARSAL=on.`);
  }
}

function checkSecrets(read: SettingsReader): void {
  for (const name of OWN_SECRETS) {
    const secret = read.optional(name);
    if (secret === undefined) continue;
    const first = OWN_SECRETS.find((other) => read.optional(other) === secret);
    if (secret.length < SHORTEST_SECRET || new Set(secret).size < FEWEST_DISTINCT_CHARACTERS)
      read.problem(`${name} is too easy to guess. Set it to ${A_STRONG_SECRET}.`);
    else if (first !== name) read.problem(`${name} is the same as ${first}. Give each its own value.`);
  }
}

function checkAddresses(read: SettingsReader): void {
  const publicUrl = read.required('PUBLIC_URL', 'the https:// address that customers use');
  if (/^http:/i.test(publicUrl)) read.problem('PUBLIC_URL must be an https:// address.');
  if (!read.list('WEB_ORIGINS').every((origin) => origin.startsWith('https://')))
    read.problem('WEB_ORIGINS must list only https:// addresses.');
  if (!['TLS_CERT_FILE', 'TLS_KEY_FILE', 'TRUSTED_PROXIES'].some((name) => read.optional(name))) {
    read.problem(
      'Nothing provides TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUSTED_PROXIES to the proxies that do.',
    );
  }
}
