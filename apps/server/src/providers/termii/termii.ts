import { SECOND_MS, foldText, plainText } from '@naira/rules';
import type { ProviderSettings } from '../../platform/provider-settings.ts';
import type { Notifier } from '../notifier.ts';
import { providerHttp } from '../provider-http.ts';
import { firstText } from '../read-json.ts';

const PLAIN_FORMS: Record<string, string> = {
  '₦': 'NGN ',
  '×': 'x',
  '•': '*',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
};

export function termii({ url, apiKey, senderId }: ProviderSettings['termii']): Notifier {
  const http = providerHttp({ name: 'Termii', url, timeoutMs: 10 * SECOND_MS });
  return {
    async send({ to, text }) {
      const reply = await http.post('/api/sms/send', {
        api_key: apiKey,
        to: to.replace('+', ''),
        from: senderId,
        sms: inAscii(text),
        type: 'plain',
        // The generic route skips numbers on Do-Not-Disturb, and MTN at night.
        channel: 'dnd',
      });
      if (reply.status >= 300 || !firstText(reply.body, ['message_id_str', 'message_id']))
        throw reply.unusable();
    },
  };
}

/** One character outside the GSM alphabet, such as ₦, cuts a segment from 160 characters to 70. */
function inAscii(text: string): string {
  return plainText(text).replace(/[^ -~\n]/gu, (character) => {
    const letter = foldText(character).replace(/[^a-z]/g, '');
    return PLAIN_FORMS[character] ?? (character === character.toLowerCase() ? letter : letter.toUpperCase());
  });
}
