import type { ChatMessage } from '@naira/contract';
import { type StaffQueue, queueChanged } from '../../operations/queues.ts';
import { notFound } from '../../platform/not-found.ts';
import type { Work } from '../../platform/work.ts';
import type { ThreadRow } from './schema.ts';

export type Side = ChatMessage['senderRole'];

const READ_MARKERS = { user: 'readByUserId', agent: 'readByAgentId' } as const;

export const chatsQueue: StaffQueue = {
  name: 'chats',
  waiting: (db) => db.selectFrom('chatThreads').select('userId').where('waitingId', 'is not', null),
};

/** Locks a customer's thread, and starts it if there is none. */
export async function lockThread({ db, now }: Work, userId: string): Promise<ThreadRow> {
  // The share lock keeps a message from slipping in behind the customer's erasure.
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(notFound('customer'));
  return db
    .insertInto('chatThreads')
    .values({ userId, isClosed: false, writtenAt: now })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changeThread(work: Work, userId: string, changes: Partial<ThreadRow>): Promise<void> {
  await work.db.updateTable('chatThreads').set(changes).where('userId', '=', userId).execute();
  queueChanged(work, chatsQueue.name);
}

/** A marker only moves forward, and only to a message that the reader can have seen. */
export async function markRead(work: Work, userId: string, reader: Side, upToId: string): Promise<void> {
  const { id } = await work.db
    .selectFrom('chatMessages')
    .select('id')
    .where((where) => where.and({ userId, id: upToId, ...(reader === 'user' && { isNote: false }) }))
    .executeTakeFirstOrThrow(notFound('message'));
  const marker = READ_MARKERS[reader];
  const thread = await lockThread(work, userId);
  if (id <= (thread[marker] ?? '')) return;
  await changeThread(work, userId, { [marker]: id });
  work.changed(userId, ['chat']);
}
