import { type NamedPerson, Refusal, type StaffViewOfNotice } from '@naira/contract';
import type { SelectQueryBuilder } from 'kysely';
import { namedCustomer } from '../../identity/named-people.ts';
import { queueChanged } from '../../operations/queues.ts';
import type { OutboxRow } from '../../operations/schema.ts';
import { failedMessagesQueue } from '../../operations/send-messages.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { type Db, type Tables, anyOf } from '../../platform/database/tables.ts';
import { DONE, type Route, route } from '../../platform/http/route.ts';
import { transact } from '../../platform/work.ts';

type Row = OutboxRow & { customer: NamedPerson | null };

export const noticeRoutes: Route[] = [
  route('GET /ops/v1/customers/:id/notices', ({ db }, { params, query }) =>
    pageOf(notices(db).where('userId', '=', params.id), query, present),
  ),
  route('GET /ops/v1/failed-messages', ({ db }, { query }) =>
    pageOf(notices(db).where('failure', 'is not', null), query, present, { oldestFirst: true }),
  ),
  route('POST /ops/v1/failed-messages/decision', (context, { staff, body: { ids, retry, reason } }) =>
    transact(context, async (work) => {
      const { length } = await work.db
        .updateTable('outbox')
        .set({ failure: null, ...(retry && { attempts: 0, nextAttemptAt: work.now }) })
        .where('id', '=', anyOf(ids))
        .where('failure', 'is not', null)
        .returning('id')
        .execute();
      if (length === 0) throw new Refusal('conflict', 'That has already been dealt with.');
      const messages = length === 1 ? 'a failed message' : `${length} failed messages`;
      logStaffAction(work, staff, { action: `${retry ? 'Retried' : 'Gave up on'} ${messages}`, reason });
      queueChanged(work, failedMessagesQueue.name);
      return DONE;
    }),
  ),
];

function notices(db: Db): SelectQueryBuilder<Tables, 'outbox', Row> {
  return db.selectFrom('outbox').selectAll().select(namedCustomer('outbox.userId').as('customer'));
}

function present({ id, customer, phone, title, channels, unsent, isSecret, ...row }: Row): StaffViewOfNotice {
  return {
    id,
    customer,
    phone,
    title,
    channels,
    unsent,
    text: isSecret ? null : row.text,
    failure: row.failure,
    createdAt: row.createdAt.toISOString(),
  };
}
