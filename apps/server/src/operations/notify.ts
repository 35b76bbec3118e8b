import { later } from '@naira/rules';
import { newId } from '../platform/ids.ts';
import type { Work } from '../platform/work.ts';
import type { Channel } from '../providers/notifier.ts';
import type { OutboxRow } from './schema.ts';
import { FIRST_ATTEMPT_LEASE_MS, sendSoon } from './send-messages.ts';

export interface Notice {
  /** The customer to tell. Someone who is not one yet has only a `phone`. */
  userId?: string;
  phone?: string;
  /** In place of the customer's own. */
  email?: string;
  title: string;
  /** Stands alone, since an SMS has no title. */
  text: string;
  /** The app's path for the thing that it is about, such as `/transactions/<id>`. */
  link?: string;
  /** Another customer whom the text names. The notice is erased when they are. */
  mentionedId?: string | null;
  /** Makes the email a receipt, which ends with the link that checks it. */
  receiptCode?: string;
  /** Besides the app's own list and a push, which every notice gets unless it is secret. */
  channels?: Exclude<Channel, 'push'>[];
  isSecret?: boolean;
}

/** Queues a notice with the change that causes it. It is sent after the commit, so it can never block a payment. */
export function notify(
  work: Work,
  { userId, channels: chosen = [], isSecret = false, ...notice }: Notice,
): void {
  const channels: Channel[] = userId && !isSecret ? [...chosen, 'push'] : chosen;
  const row: OutboxRow = {
    id: newId(work.now),
    userId: userId ?? null,
    phone: notice.phone ?? null,
    email: notice.email ?? null,
    title: notice.title,
    text: isSecret ? work.context.keys.seal(notice.text) : notice.text,
    isSecret,
    link: notice.link ?? null,
    mentionedId: notice.mentionedId ?? null,
    receiptCode: notice.receiptCode ?? null,
    channels,
    unsent: channels,
    attempts: 0,
    nextAttemptAt: channels.length > 0 ? later(work.now, FIRST_ATTEMPT_LEASE_MS) : null,
    failure: null,
    createdAt: work.now,
  };
  work.atCommit.insert('outbox', row);
  if (channels.length > 0) work.afterCommit(() => sendSoon(work.context, row));
  if (userId && !isSecret) work.changed(userId, ['home', 'notifications']);
}
