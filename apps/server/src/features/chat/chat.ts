import { MINUTE_MS } from '@naira/rules';
import { NIL } from 'uuid';
import { queueChanged } from '../../operations/queues.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Context, Feature } from '../../platform/context.ts';
import { countUpTo } from '../../platform/database/count-up-to.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { transact } from '../../platform/work.ts';
import { postMessage } from './post-message.ts';
import { readMessage, readMessages } from './read-messages.ts';
import { chatSchema } from './schema.ts';
import { staffRoutes } from './staff-routes.ts';
import { chatsQueue, markRead } from './threads.ts';

const MESSAGES = { what: 'messages', most: 200, windowMs: 10 * MINUTE_MS };

export const chat: Feature = {
  migrations: { '200-chat': chatSchema },
  queues: [chatsQueue],
  badge: { name: 'chat', count: countUnread },
  routes: [
    route('GET /v1/chat/messages', ({ db }, { userId, query }) => readMessages(db, userId, 'user', query)),
    route('POST /v1/chat/messages', async (context, { userId, body }) => {
      await spendAttempt(context, MESSAGES, userId);
      return transact(context, async (work) =>
        readMessage(work.db, userId, 'user', await postMessage(work, userId, body)),
      );
    }),
    route('POST /v1/chat/read', async (context, { userId, body }) => {
      await transact(context, (work) => markRead(work, userId, 'user', body.upToId));
      return DONE;
    }),
    ...staffRoutes,
  ],
  async erase(books, userId) {
    await books.db.deleteFrom('chatThreads').where('userId', '=', userId).execute();
    queueChanged(books, chatsQueue.name);
  },
  exportData: async ({ db }, userId) => ({
    chat: await db
      .selectFrom('chatMessages')
      .select(['senderRole', 'text', 'photoId', 'transactionId', 'sentAt'])
      .where((where) => where.and({ userId, isNote: false }))
      .orderBy('id')
      .execute(),
  }),
};

function countUnread({ db }: Context, userId: string): Promise<number> {
  const marker = db.selectFrom('chatThreads').select('readByUserId').where('userId', '=', userId);
  return countUpTo(
    db,
    db
      .selectFrom('chatMessages')
      .select('id')
      .where((where) => where.and({ userId, senderRole: 'agent', isNote: false }))
      .where((where) => where('id', '>', where.fn.coalesce(marker, where.val(NIL)))),
  );
}
