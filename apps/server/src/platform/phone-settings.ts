import type { SettingsReader } from './settings-reader.ts';

/** The builds of the phone app that may use this server's passkeys. */
export interface PhoneSettings {
  androidPackage: string;
  /** The SHA-256 of each signing certificate. */
  androidCertificates: Buffer[];
  /** Each is a team id, a dot and a bundle id. */
  appleAppIds: string[];
}

export function readPhoneSettings(read: SettingsReader): PhoneSettings {
  const listOf = (name: string, shape: RegExp, expected: string): string[] => {
    const items = read.list(name);
    if (!items.every((item) => shape.test(item))) read.problem(`${name} must list ${expected}.`);
    return items;
  };
  return {
    androidPackage: read.optional('ANDROID_PACKAGE') ?? 'ng.nairawallet.app',
    androidCertificates: listOf(
      'ANDROID_CERTIFICATES',
      /^([\da-f]{2}:?){32}$/i,
      'SHA-256 fingerprints of 32 pairs, such as 14:6D:E9:…',
    ).map((fingerprint) => Buffer.from(fingerprint.replaceAll(':', ''), 'hex')),
    appleAppIds: listOf(
      'APPLE_APP_IDS',
      /^[A-Z\d]{10}\.[\w.-]+$/,
      'team and bundle ids, such as ABCDE12345.ng.nairawallet.app',
    ),
  };
}
