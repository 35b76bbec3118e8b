import type { ChatThread, QueryOf } from '@naira/contract';
import { fullName } from '@naira/rules';
import { type Page, pageOf } from '../../platform/database/paging.ts';
import type { Db } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/not-found.ts';

type Selection = QueryOf<'GET /ops/v1/chats'> & { staffId?: string; userId?: string };

/** Pages by the id of a message, which gives each thread its place in time. */
export function readInbox(
  db: Db,
  { view, staffId = '', userId, ...paging }: Selection,
): Promise<Page<ChatThread>> {
  const place = view === 'waiting' ? 'waitingId' : 'lastId';
  let query = db
    .selectFrom('chatThreads as thread')
    .innerJoin('users', 'users.id', 'thread.userId')
    .innerJoin('chatMessages as last', 'last.id', 'thread.lastId')
    .leftJoin('chatMessages as waiting', 'waiting.id', 'thread.waitingId')
    .leftJoin('staff', 'staff.id', 'thread.assignedTo')
    .selectAll('thread')
    .select([
      'firstName',
      'lastName',
      'users.phone',
      'staff.name as assigneeName',
      'waiting.sentAt as waitingSince',
    ])
    .select(['last.text', 'last.photoId', 'last.sentAt'])
    .select((row) => row.ref(place).$notNull().as('id'))
    .where(place, 'is not', null);
  if (userId) query = query.where('thread.userId', '=', userId);
  if (view === 'mine') query = query.where('assignedTo', '=', staffId);
  if (view === 'open' || view === 'closed') query = query.where('isClosed', '=', view === 'closed');

  return pageOf(
    query,
    paging,
    (row) => ({
      id: row.userId,
      customerName: fullName(row),
      phone: row.phone,
      isClosed: row.isClosed,
      assignee: row.assignedTo ? { id: row.assignedTo, name: row.assigneeName ?? '' } : null,
      waitingSince: row.waitingSince?.toISOString() ?? null,
      hasUnread: (row.lastFromUserId ?? '') > (row.readByAgentId ?? ''),
      lastText: row.text || (row.photoId ? 'Photo' : 'Payment attached'),
      lastSentAt: row.sentAt.toISOString(),
    }),
    { idColumn: place, oldestFirst: view === 'waiting' },
  );
}

export async function readThread(db: Db, userId: string): Promise<ChatThread> {
  const [thread] = (await readInbox(db, { userId })).items;
  if (!thread) throw notFound('chat')();
  return thread;
}
