import type { TransactionSummary } from '@naira/contract';
import { sql } from 'kysely';
import { type Page, type Paging, pageOf } from '../platform/database/paging.ts';
import type { Db } from '../platform/database/tables.ts';
import { notFound } from '../platform/not-found.ts';
import { summariseTransaction } from './present-transaction.ts';
import type { TransactionRow } from './schema.ts';

/** Every pending payment has a next check, and saying so lets the query use that small index. */
export const IS_PENDING = sql<boolean>`(next_check_at is not null and status = 'pending')`;

/** With `userId`, only that customer's. */
export function readTransaction(db: Db, key: { id: string; userId?: string }): Promise<TransactionRow> {
  return db
    .selectFrom('transactions')
    .selectAll()
    .where((where) => where.and(key))
    .executeTakeFirstOrThrow(notFound('transaction'));
}

/** The money that has moved for one plan or loan, newest first. The caller has checked whose it is. */
export function historyOf(db: Db, subjectId: string, paging: Paging): Promise<Page<TransactionSummary>> {
  return pageOf(
    db.selectFrom('transactions').selectAll().where('subjectId', '=', subjectId),
    paging,
    summariseTransaction,
  );
}
