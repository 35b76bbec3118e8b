import { Refusal } from '@naira/contract';
import { customerChanged } from '../../identity/customers.ts';
import { withBooks } from '../../ledger/locking.ts';
import { notify } from '../../operations/notify.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { STAFF } from '../../platform/live.ts';

const WORDS = {
  freeze: {
    action: 'Froze the account',
    already: 'This account is already frozen, or has been deleted.',
    title: 'Your account is frozen',
    text: 'We have paused payments from your Naira Wallet. Your money is safe and can still come in. Chat with us in the app.',
  },
  unfreeze: {
    action: 'Unfroze the account',
    already: 'Staff have not frozen this account.',
    title: 'We have lifted our freeze',
    text: 'We have lifted our freeze on your Naira Wallet.',
  },
};

/** Under the wallet's lock, so that no payment can start once it has answered. */
export function changeFreeze(
  context: Context,
  staff: StaffMember,
  { userId, change, reason }: { userId: string; change: keyof typeof WORDS; reason: string },
): Promise<void> {
  const { action, already, ...notice } = WORDS[change];
  const isFreezing = change === 'freeze';
  return withBooks(context, [userId], async (books) => {
    await books.db
      .updateTable('users')
      .set({ frozenByStaffAt: isFreezing ? books.now : null })
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .where('frozenByStaffAt', isFreezing ? 'is' : 'is not', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('conflict', already));
    notify(books, { userId, ...notice, channels: ['sms', 'email'] });
    logStaffAction(books, staff, { action, userId, reason });
    customerChanged(books, userId);
    books.changed(STAFF, ['customers']);
  });
}
