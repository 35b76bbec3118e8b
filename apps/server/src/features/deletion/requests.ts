import { customerChanged } from '../../identity/customers.ts';
import type { Books } from '../../ledger/books.ts';
import { notify } from '../../operations/notify.ts';
import { type StaffQueue, queueChanged } from '../../operations/queues.ts';
import { newId } from '../../platform/ids.ts';
import type { DeletionRow } from './schema.ts';

export const deletionsQueue: StaffQueue = {
  name: 'deletions',
  waiting: (db) => db.selectFrom('deletions').select('id').where('status', '=', 'waiting'),
};

/** Freezes the account and queues it for staff. The caller has checked the blockers. */
export async function openRequest(
  books: Books,
  userId: string,
  payoutId: string | null = null,
): Promise<void> {
  await books.db
    .insertInto('deletions')
    .values({ id: newId(books.now), userId, status: 'waiting', payoutId, requestedAt: books.now })
    .execute();
  await setRequestedAt(books, userId, books.now);
  notify(books, {
    userId,
    title: 'Deletion requested',
    text: 'You asked us to delete your Naira Wallet account, so it is now frozen. If that was not you, tell support at once.',
    link: '/delete-account',
    channels: ['sms', 'email'],
  });
}

/** Unfreezes the account, and tells the customer `why`. */
export async function withdrawRequest(books: Books, { id, userId }: DeletionRow, why: string): Promise<void> {
  await books.db
    .updateTable('deletions')
    .set({ status: 'withdrawn', decidedAt: books.now })
    .where('id', '=', id)
    .execute();
  await setRequestedAt(books, userId, null);
  notify(books, {
    userId,
    title: 'Your account was not deleted',
    text: `Your Naira Wallet account stays open. ${why}`,
    link: '/delete-account',
    channels: ['sms', 'email'],
  });
}

async function setRequestedAt(books: Books, userId: string, deletionRequestedAt: Date | null): Promise<void> {
  await books.db.updateTable('users').set({ deletionRequestedAt }).where('id', '=', userId).execute();
  customerChanged(books, userId);
  books.changed(userId, ['deletion-request']);
  queueChanged(books, deletionsQueue.name);
}
