import type { Keys } from '../platform/keys.ts';
import type { Channel, Message } from '../providers/notifier.ts';
import type { OutboxRow } from './schema.ts';

export interface Contact {
  phone: string;
  email: string;
}

/** What a notice says on each of `channels`. A channel that the person has no address for is left out. */
export function messagesFor(
  keys: Keys,
  notice: Pick<OutboxRow, 'phone' | 'title' | 'text' | 'isSecret'>,
  channels: readonly Channel[],
  contact: Partial<Record<keyof Contact, string | null>> | undefined,
): Message[] {
  const text = notice.isSecret ? keys.open(notice.text) : notice.text;
  const addresses = { sms: notice.phone ?? contact?.phone, email: contact?.email, push: undefined };
  return channels.flatMap((channel) => {
    const to = addresses[channel];
    return to ? [{ channel, to, title: notice.title, text }] : [];
  });
}
