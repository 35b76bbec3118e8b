import { ERASED } from '../../identity/customer-hooks.ts';
import { readCustomer } from '../../identity/customers.ts';
import type { UserRow } from '../../identity/schema.ts';
import type { Books } from '../../ledger/books.ts';
import { queueChanged } from '../../operations/queues.ts';
import { failedMessagesQueue } from '../../operations/send-messages.ts';
import { toJson } from '../../platform/database/tables.ts';
import { randomCode } from '../../platform/ids.ts';
import { sealRecord } from './sealed-record.ts';
import type { DeletionRow } from './schema.ts';

/** Seals who the customer was, and removes them from everything else. */
export async function eraseCustomer(books: Books, deletion: DeletionRow): Promise<void> {
  const { db, context } = books;
  const user = await readCustomer(db, deletion.userId);
  // First, so that a write which checks for a living customer either is finished or waits and is refused.
  await db.updateTable('users').set({ deletedAt: books.now }).where('id', '=', user.id).execute();

  // Features may depend on those listed before them, and may need the profile to find their rows.
  for (const feature of context.features.toReversed()) await feature.erase?.(books, user.id);
  await sealRecord(books, deletion, user);
  await db
    .deleteFrom('files')
    .where((where) => where.and({ userId: user.id, isWithheld: false }))
    .execute();
  await eraseOperations(books, user);
  await eraseProfile(books, user.id);

  // Not through the outbox, which would keep the number.
  const text = 'Your Naira Wallet account has been deleted. You are welcome back at any time.';
  books.afterCommit(() =>
    context.providers.notifier.send({ channel: 'sms', to: user.phone, title: 'Account deleted', text }),
  );
}

async function eraseOperations(books: Books, { id: userId, phone }: UserRow): Promise<void> {
  const { db } = books;
  await db
    .deleteFrom('outbox')
    .where((where) => where.or({ userId, phone, mentionedId: userId }))
    .execute();
  await db
    .updateTable('cases')
    .set({ summary: ERASED, resolution: ERASED })
    .where('userId', '=', userId)
    .execute();
  await db
    .updateTable('approvals')
    .set({ summary: ERASED, reason: ERASED, decisionNote: ERASED, payload: toJson({}) })
    .where('userId', '=', userId)
    .execute();
  queueChanged(books, failedMessagesQueue.name);
}

/** The account number stays, so that it is never given out again, and so does the keyed hash of the BVN or NIN. */
async function eraseProfile({ db }: Books, userId: string): Promise<void> {
  await db.updateTable('wallets').set({ accountName: null }).where('userId', '=', userId).execute();
  await db
    .updateTable('users')
    .set({
      firstName: 'Deleted',
      lastName: 'customer',
      phone: '',
      email: '',
      kycNote: null,
      bvnLast4: null,
      passwordHash: null,
      pinHash: null,
      biometricsEnabled: false,
      referralCode: randomCode(16),
    })
    .where('id', '=', userId)
    .execute();
}
