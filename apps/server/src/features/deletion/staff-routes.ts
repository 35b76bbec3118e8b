import { type Deletion, Refusal } from '@naira/contract';
import { fullName } from '@naira/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { UserRow } from '../../identity/schema.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { queueChanged } from '../../operations/queues.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { DONE, type Route, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { completionBlockers, moneyBlockers, refuseIfBlocked } from './blockers.ts';
import { eraseCustomer } from './erase-customer.ts';
import { deletionsQueue, withdrawRequest } from './requests.ts';
import type { DeletionRow } from './schema.ts';
import { openRecord } from './sealed-record.ts';

type NamedDeletion = DeletionRow & Pick<UserRow, 'firstName' | 'lastName' | 'phone'>;

export const staffRoutes: Route[] = [
  route('GET /ops/v1/deletions', ({ db }, { query: { status = 'waiting', ...paging } }) =>
    pageOf(namedDeletions(db).where('deletions.status', '=', status), paging, present, {
      idColumn: 'deletions.id',
      oldestFirst: status === 'waiting',
    }),
  ),
  route('GET /ops/v1/deletions/:id', (context, { params }) =>
    withDeletion(context, params.id, async (books, deletion) => ({
      ...present(deletion),
      blockers: deletion.status === 'waiting' ? await completionBlockers(books, deletion.userId) : [],
    })),
  ),
  route('POST /ops/v1/deletions/:id/decision', (context, { staff, params, body: { approve, note } }) =>
    withDeletion(context, params.id, async (books, deletion) => {
      const { id, userId, status } = deletion;
      if (status !== 'waiting') throw new Refusal('conflict', `This request is already ${status}.`);
      if (approve) {
        refuseIfBlocked(await completionBlockers(books, userId));
        await eraseCustomer(books, deletion);
      } else {
        await requireMayStay(books, deletion);
        await withdrawRequest(books, deletion, note.trim());
      }
      const action = approve ? 'Deleted the account' : 'Withdrew the deletion request';
      logStaffAction(books, staff, { action, userId, subject: id, reason: note });
      queueChanged(books, deletionsQueue.name);
      return DONE;
    }),
  ),
  route('POST /ops/v1/deletions/:id/sealed-record', (context, { staff, params, body }) =>
    withDeletion(context, params.id, async (books, deletion) => {
      const { id, userId } = deletion;
      const record = await openRecord(books, deletion);
      logStaffAction(books, staff, {
        action: 'Opened the sealed record',
        userId,
        subject: id,
        reason: body.note,
      });
      return {
        contentType: 'application/json',
        fileName: `sealed-record-${id}.json`,
        body: JSON.stringify(record, null, 2),
      };
    }),
  ),
];

/** The price of a fee-free payout is leaving. Only money that has turned up since can reopen the account. */
async function requireMayStay(books: Books, { userId, payoutId }: DeletionRow): Promise<void> {
  if (!payoutId) return;
  const blockers = await moneyBlockers(books, userId);
  if (blockers.some(({ code }) => code !== 'pending_payment')) return;
  throw new Refusal(
    'conflict',
    'This customer took the closing payout, so the account must close. They can sign up again.',
  );
}

async function withDeletion<Result>(
  context: Context,
  id: string,
  act: (books: Books, deletion: NamedDeletion) => Promise<Result>,
): Promise<Result> {
  const read = (db: Db): Promise<NamedDeletion> =>
    namedDeletions(db).where('deletions.id', '=', id).executeTakeFirstOrThrow(notFound('request'));
  const { userId } = await read(context.db);
  return withBooks(context, [userId], async (books) => act(books, await read(books.db)));
}

function namedDeletions(db: Db): SelectQueryBuilder<Tables, 'deletions' | 'users', NamedDeletion> {
  return db
    .selectFrom('deletions')
    .innerJoin('users', 'users.id', 'deletions.userId')
    .selectAll('deletions')
    .select(['firstName', 'lastName', 'phone']);
}

function present(row: NamedDeletion): Deletion {
  const { id, userId, phone, status, payoutId } = row;
  return {
    id,
    userId,
    customerName: fullName(row),
    phone,
    status,
    payoutId,
    requestedAt: row.requestedAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
    sealedUntil: row.sealedUntil?.toISOString() ?? null,
  };
}
