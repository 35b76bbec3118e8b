import { notify } from '../operations/notify.ts';
import type { Work } from '../platform/work.ts';

/** Goes by email too, since whoever made the change may hold the SIM. */
export function securityAlert(
  work: Work,
  userId: string,
  title: string,
  whatHappened: string,
  mentionedId?: string | null,
): void {
  const text = `${whatHappened} If that was not you, freeze your Naira Wallet and tell support.`;
  notify(work, { userId, title, text, mentionedId, channels: ['sms', 'email'] });
}
