import { type Notice, notify } from '../operations/notify.ts';
import type { Work } from '../platform/work.ts';

/** Goes by email too, since whoever made the change may hold the SIM. */
export function securityAlert(
  work: Work,
  userId: string,
  title: string,
  whatHappened: string,
  more?: Pick<Notice, 'mentionedId' | 'email'>,
): void {
  const text = `${whatHappened} If that was not you, freeze your Naira Wallet and tell support.`;
  notify(work, { userId, title, text, channels: ['sms', 'email'], ...more });
}
