import { resolve } from 'node:path';
import { keptSecret } from './kept-secrets.ts';
import { type ProviderSettings, readProviderSettings } from './provider-settings.ts';
import { type Environment, settingsReader } from './settings-reader.ts';
import { StartupError } from './startup-error.ts';

export type Mode = 'sandbox' | 'live';
export type { Environment };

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
  /** The Android builds that may use passkeys, each `android:apk-key-hash:…`. */
  androidOrigins: string[];
  logLevel: string;
  /** Set in live mode, and only there. */
  providers: ProviderSettings | undefined;
}

export function readStorageSettings(env: Environment, dataDir: string): StorageSettings {
  return { databaseUrl: env.DATABASE_URL || undefined, dataDir: resolve(dataDir) };
}

export function readSettings(env: Environment, dataDir: string): Settings {
  const read = settingsReader(env);
  const storage = readStorageSettings(env, dataDir);
  const mode = read.optional('WALLET_MODE') ?? 'sandbox';
  if (mode !== 'sandbox' && mode !== 'live')
    throw new StartupError(`WALLET_MODE must be sandbox or live, not "${mode}".`);

  const secret = (name: string): string =>
    mode === 'live'
      ? read.required(name, 'a long random value, such as `openssl rand -hex 32` prints')
      : (read.optional(name) ?? keptSecret(storage.dataDir, name));
  const settings: Settings = {
    ...storage,
    mode,
    walletSecrets: [secret('WALLET_SECRET'), ...read.list('WALLET_PREVIOUS_SECRETS')],
    webhookSecret: secret('WEBHOOK_SECRET'),
    posWebhookSecret: secret('POS_WEBHOOK_SECRET'),
    sandboxKey: mode === 'sandbox' ? secret('SANDBOX_KEY') : undefined,
    publicUrl: read.optional('PUBLIC_URL')?.replace(/\/+$/, ''),
    webOrigins: read.list('WEB_ORIGINS'),
    androidOrigins: read.list('ANDROID_ORIGINS'),
    logLevel: read.optional('LOG_LEVEL') ?? 'info',
    providers: mode === 'live' ? readProviderSettings(read) : undefined,
  };
  read.finish();
  return settings;
}
