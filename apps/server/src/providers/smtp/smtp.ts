import { SECOND_MS } from '@naira/rules';
import { createTransport } from 'nodemailer';
import { type ProviderSettings, isLoopback } from '../../platform/provider-settings.ts';
import type { Notifier } from '../notifier.ts';
import { textAt } from '../read-json.ts';

const TIMEOUT_MS = 10 * SECOND_MS;

export function smtp({ url, from }: ProviderSettings['smtp']): Notifier {
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = createTransport({
    host: hostname,
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback(url),
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, title, text }) {
      // Given as an object, an address is never read as a list of several.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject: title, text })
        .catch((error: unknown) => {
          // The server's own words can quote the address.
          const codes = [textAt(error, 'code'), textAt(error, 'responseCode')].filter(Boolean);
          throw new Error(`The mail server did not take the message (${codes.join(' ')})`);
        });
    },
  };
}
