import type { Context } from '../platform/context.ts';
import type { Channel, Message } from '../providers/notifier.ts';
import type { OutboxRow } from './schema.ts';

export interface Contact {
  phone: string | null;
  email: string | null;
  pushTokens?: string[];
}

/** A push shows on a locked screen and passes through other companies, so it carries only the title. */
const PUSH_TEXT = 'Open Naira Wallet for the details.';

/** What a notice says on each of `channels`. A channel that the person has no address for is left out. */
export function messagesFor(
  { keys, settings }: Context,
  notice: Pick<OutboxRow, 'phone' | 'email' | 'title' | 'text' | 'isSecret' | 'link' | 'receiptCode'>,
  channels: readonly Channel[],
  contact: Contact | undefined,
): Message[] {
  const text = notice.isSecret ? keys.open(notice.text) : notice.text;
  const addresses = { sms: notice.phone ?? contact?.phone, email: notice.email ?? contact?.email };
  return channels.flatMap((channel): Message[] => {
    if (channel === 'push') {
      const push = { channel, title: notice.title, text: PUSH_TEXT, link: notice.link ?? undefined };
      return (contact?.pushTokens ?? []).map((to) => ({ to, ...push }));
    }
    const to = addresses[channel];
    const check =
      channel === 'email' && notice.receiptCode && settings.publicUrl
        ? `\n\nAnyone can check this receipt at ${settings.publicUrl}/r/${notice.receiptCode}`
        : '';
    return to ? [{ channel, to, title: notice.title, text: text + check }] : [];
  });
}
