import { resolve } from 'node:path';
import { keptSecret } from './kept-secrets.ts';
import { type LevyChoices, readLevyChoices } from './levy-settings.ts';
import { A_STRONG_SECRET, checkLiveRequirements } from './live-requirements.ts';
import { type PhoneSettings, readPhoneSettings } from './phone-settings.ts';
import { type ProviderSettings, readProviderSettings } from './provider-settings.ts';
import { type Environment, type SettingsReader, settingsReader } from './settings-reader.ts';
import { StartupError } from './startup-error.ts';
import { type TransportSettings, readTransportSettings } from './transport-settings.ts';

type Mode = 'sandbox' | 'live';
export type { Environment };

const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];

export interface StorageSettings {
  /** Unset means the embedded database in `dataDir`. */
  databaseUrl: string | undefined;
  dataDir: string;
}

export interface Settings extends StorageSettings {
  mode: Mode;
  /** The current root secret, then any earlier ones that stored data may still be under. */
  walletSecrets: [string, ...string[]];
  webhookSecret: string;
  posWebhookSecret: string;
  sandboxKey: string | undefined;
  /** Where customers reach the server, without a closing slash. */
  publicUrl: string | undefined;
  /** Other origins that serve the web app, such as Expo's development server. */
  webOrigins: string[];
  phones: PhoneSettings;
  transport: TransportSettings;
  levyChoices: LevyChoices;
  logLevel: string;
  /** Set in live mode, and only there. */
  providers: ProviderSettings | undefined;
}

export function readStorageSettings(env: Environment, dataDir: string): StorageSettings {
  return { databaseUrl: env.DATABASE_URL?.trim() || undefined, dataDir: resolve(dataDir) };
}

export function readSettings(env: Environment, dataDir: string): Settings {
  const read = settingsReader(env);
  const storage = readStorageSettings(env, dataDir);
  const mode = read.optional('WALLET_MODE') ?? 'sandbox';
  if (mode !== 'sandbox' && mode !== 'live')
    throw new StartupError(`WALLET_MODE must be sandbox or live, not "${mode}".`);

  if (mode === 'live') checkLiveRequirements(read);
  const secret = (name: string): string =>
    mode === 'live'
      ? read.required(name, A_STRONG_SECRET)
      : (read.optional(name) ?? keptSecret(storage.dataDir, name));
  const settings: Settings = {
    ...storage,
    mode,
    walletSecrets: [secret('WALLET_SECRET'), ...read.list('WALLET_PREVIOUS_SECRETS')],
    webhookSecret: secret('WEBHOOK_SECRET'),
    posWebhookSecret: secret('POS_WEBHOOK_SECRET'),
    sandboxKey: mode === 'sandbox' ? secret('SANDBOX_KEY') : undefined,
    publicUrl: readPublicUrl(read),
    webOrigins: read.list('WEB_ORIGINS'),
    phones: readPhoneSettings(read),
    transport: readTransportSettings(read),
    levyChoices: readLevyChoices(read, mode === 'live'),
    logLevel: readLogLevel(read),
    providers: mode === 'live' ? readProviderSettings(read) : undefined,
  };
  // The list of earlier secrets is split at commas, so this one could never be rotated.
  if (settings.walletSecrets[0].includes(',')) read.problem('WALLET_SECRET must not hold a comma.');
  read.finish();
  return settings;
}

function readPublicUrl(read: SettingsReader): string | undefined {
  const text = read.optional('PUBLIC_URL');
  if (text === undefined) return undefined;
  const url = URL.parse(text.replace(/\/+$/, ''));
  if (!url?.protocol.startsWith('http') || url.href !== `${url.origin}/`)
    read.problem('PUBLIC_URL must be an address with no path, such as https://wallet.example.com.');
  return url?.origin;
}

function readLogLevel(read: SettingsReader): string {
  const level = read.optional('LOG_LEVEL')?.toLowerCase() ?? 'info';
  if (!LOG_LEVELS.includes(level)) read.problem(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
  return level;
}
