import { type Kobo, isWholeNaira, naira, parseNaira } from '@naira/rules';
import type { SettingsReader } from './settings-reader.ts';

export interface ProviderSettings {
  flutterwave: { url: string; secretKey: string; webhookHash: string };
  /** Without a biller's provider, that biller is hidden. */
  vtpass: { url: string; apiKey: string; publicKey: string; secretKey: string } | undefined;
  pairgate:
    { url: string; apiKey: string; webhookSecret: string; necoPriceKobo: Kobo | undefined } | undefined;
  dojah: { url: string; appId: string; secretKey: string };
  termii: { url: string; apiKey: string; senderId: string };
  smtp: { url: string; from: string };
  expoPush: { url: string; accessToken: string | undefined };
  /** A balance below this at any provider raises an alert. */
  lowFloatKobo: Kobo;
}

export const USUAL_LOW_FLOAT: Kobo = naira(100_000);

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopback(url: string): boolean {
  return LOOPBACK_HOSTS.includes(URL.parse(url)?.hostname ?? '');
}

export function readProviderSettings(read: SettingsReader): ProviderSettings {
  const anySet = (...names: string[]): boolean => names.some((name) => read.optional(name));
  return {
    flutterwave: {
      url: baseUrl(read, 'FLUTTERWAVE_URL', 'https://api.flutterwave.com/v3'),
      secretKey: read.required('FLUTTERWAVE_SECRET_KEY', 'your Flutterwave v3 secret key'),
      webhookHash: read.required(
        'FLUTTERWAVE_WEBHOOK_HASH',
        "the secret hash in Flutterwave's webhook settings",
      ),
    },
    vtpass: anySet('VTPASS_API_KEY', 'VTPASS_PUBLIC_KEY', 'VTPASS_SECRET_KEY')
      ? {
          url: baseUrl(read, 'VTPASS_URL', 'https://vtpass.com/api'),
          apiKey: read.required('VTPASS_API_KEY', 'your VTpass API key'),
          publicKey: read.required('VTPASS_PUBLIC_KEY', 'your VTpass public key'),
          secretKey: read.required('VTPASS_SECRET_KEY', 'your VTpass secret key'),
        }
      : undefined,
    pairgate: anySet('PAIRGATE_API_KEY', 'PAIRGATE_WEBHOOK_SECRET')
      ? {
          url: baseUrl(read, 'PAIRGATE_URL', 'https://pairgate.com/api/v1'),
          apiKey: read.required('PAIRGATE_API_KEY', 'your Pairgate API key'),
          webhookSecret: read.required('PAIRGATE_WEBHOOK_SECRET', "the signing secret of Pairgate's webhook"),
          necoPriceKobo: wholeNaira(read, 'NECO_PRICE_NAIRA'),
        }
      : undefined,
    dojah: {
      url: baseUrl(read, 'DOJAH_URL', 'https://api.dojah.io'),
      appId: read.required('DOJAH_APP_ID', 'your Dojah app id'),
      secretKey: read.required('DOJAH_SECRET_KEY', 'your Dojah secret key'),
    },
    termii: {
      url: baseUrl(read, 'TERMII_URL'),
      apiKey: read.required('TERMII_API_KEY', 'your Termii API key'),
      senderId: read.required('TERMII_SENDER_ID', 'a sender ID that Termii has approved for its DND route'),
    },
    smtp: { url: smtpUrl(read), from: read.required('EMAIL_FROM', 'the address that email is sent from') },
    expoPush: {
      url: baseUrl(read, 'EXPO_PUSH_URL', 'https://exp.host/--/api/v2'),
      accessToken: read.optional('EXPO_ACCESS_TOKEN'),
    },
    lowFloatKobo: wholeNaira(read, 'LOW_FLOAT_NAIRA') ?? USUAL_LOW_FLOAT,
  };
}

/** Keys travel with every call, so plain HTTP is for this machine alone. */
function baseUrl(read: SettingsReader, name: string, usual?: string): string {
  const url = read.optional(name) ?? usual ?? read.required(name, "the base URL in the provider's dashboard");
  const protocol = URL.parse(url)?.protocol;
  if (url && protocol !== 'https:' && !(protocol === 'http:' && isLoopback(url)))
    read.problem(`${name} must be an https:// address.`);
  return url.replace(/\/+$/, '');
}

function wholeNaira(read: SettingsReader, name: string): Kobo | undefined {
  const text = read.optional(name);
  if (text === undefined) return undefined;
  const amountKobo = parseNaira(text);
  if (amountKobo === undefined || !isWholeNaira(amountKobo))
    read.problem(`${name} must be a whole number of naira.`);
  return amountKobo;
}

function smtpUrl(read: SettingsReader): string {
  const example = 'smtps://user:password@host:465';
  const url = read.required('SMTP_URL', `your mail server, as in ${example}`);
  if (url && !['smtp:', 'smtps:'].includes(URL.parse(url)?.protocol ?? ''))
    read.problem(`SMTP_URL must look like ${example}.`);
  return url;
}
