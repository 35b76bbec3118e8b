import type { AppNotification } from '@naira/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { NIL } from 'uuid';
import type { OutboxRow } from '../../operations/schema.ts';
import type { Feature } from '../../platform/context.ts';
import { countUpTo } from '../../platform/database/count-up-to.ts';
import { everyItem, pageOf } from '../../platform/database/paging.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { transact } from '../../platform/work.ts';
import { notificationsSchema } from './schema.ts';

type Listed = Pick<OutboxRow, 'id' | 'title' | 'text' | 'link' | 'createdAt'> & { isUnread: boolean };

export const notifications: Feature = {
  migrations: { '200-notifications': notificationsSchema },
  badge: {
    name: 'notifications',
    count: ({ db }, userId) => countUpTo(db, noticesOf(db, userId).where(isUnreadBy(userId))),
  },
  routes: [
    route('GET /v1/notifications', ({ db }, { userId, query }) =>
      pageOf(noticesOf(db, userId), query, present),
    ),
    route('POST /v1/notifications/read', (context, { userId, body }) =>
      transact(context, async (work) => {
        const { id: readId } = await noticesOf(work.db, userId)
          .where('id', '=', body.upToId)
          .executeTakeFirstOrThrow(notFound('notification'));
        await work.db
          .insertInto('notificationReads')
          .values({ userId, readId })
          .onConflict((conflict) =>
            conflict.column('userId').doUpdateSet({ readId }).where('notificationReads.readId', '<', readId),
          )
          .execute();
        work.changed(userId, ['home', 'notifications']);
        return DONE;
      }),
    ),
  ],
  async erase({ db }, userId) {
    await db.deleteFrom('notificationReads').where('userId', '=', userId).execute();
  },
  exportData: ({ db }, userId) =>
    Promise.resolve({ notifications: everyItem(noticesOf(db, userId), present) }),
};

function isUnreadBy(userId: string): RawBuilder<boolean> {
  return sql`outbox.id > coalesce((select read_id from notification_reads where user_id = ${userId}), ${NIL})`;
}

function noticesOf(db: Db, userId: string): SelectQueryBuilder<Tables, 'outbox', Listed> {
  return db
    .selectFrom('outbox')
    .select(['id', 'title', 'text', 'link', 'createdAt', isUnreadBy(userId).as('isUnread')])
    .where((where) => where.and({ userId, isSecret: false }));
}

function present(row: Listed): AppNotification {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
