import { Refusal } from '@naira/contract';
import type { FastifyInstance } from 'fastify';
import type { PhoneSettings } from '../phone-settings.ts';

/** Android and iOS read these files before they let the app use a passkey of this host. */
export function servePasskeyAssociations(server: FastifyInstance, phones: PhoneSettings): void {
  server.get('/.well-known/assetlinks.json', () => {
    if (phones.androidCertificates.length === 0)
      throw new Refusal('not_found', 'ANDROID_CERTIFICATES is not set.');
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: phones.androidPackage,
          sha256_cert_fingerprints: phones.androidCertificates.map(colonHex),
        },
      },
    ];
  });
  server.get('/.well-known/apple-app-site-association', () => {
    if (phones.appleAppIds.length === 0) throw new Refusal('not_found', 'APPLE_APP_IDS is not set.');
    return { webcredentials: { apps: phones.appleAppIds } };
  });
}

function colonHex(bytes: Buffer): string {
  return bytes
    .toString('hex')
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:');
}
