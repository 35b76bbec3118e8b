import { type CacFiling, Refusal } from '@naira/contract';
import { type CacStatus, OPEN_CAC_STATUSES, canMoveFiling } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { queueChanged } from '../../operations/queues.ts';
import { type Db, toJson } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/not-found.ts';
import type { FilingRow } from './schema.ts';

/** Also the topic of the customer's routes. */
export const CAC_QUEUE = 'cac';
export const CAC_COUNTERPARTY = { name: 'CAC registration' };

const STANDINGS: Record<CacStatus, string> = {
  submitted: 'is waiting for review',
  in_review: 'is already in review',
  query: "is waiting for the customer's answer to a query",
  approved: 'was already approved',
  rejected: 'was already rejected',
};

export function readFiling(db: Db, key: { id: string; userId?: string }): Promise<FilingRow> {
  return db
    .selectFrom('cacFilings')
    .selectAll()
    .where((where) => where.and(key))
    .executeTakeFirstOrThrow(notFound('filing'));
}

export function readOpenFilings(db: Db, userId: string): Promise<FilingRow[]> {
  return db
    .selectFrom('cacFilings')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_CAC_STATUSES)
    .execute();
}

/** The filing with its next status and a step on its timeline, not yet saved. */
export function moved(books: Books, filing: FilingRow, status: CacStatus, note: string | null): FilingRow {
  if (!canMoveFiling(filing.status, status))
    throw new Refusal('conflict', `This filing ${STANDINGS[filing.status]}.`);
  return { ...filing, status, timeline: [...filing.timeline, { status, note, at: books.now.toISOString() }] };
}

export async function saveFiling(books: Books, filing: FilingRow): Promise<void> {
  const row = {
    ...filing,
    proposedNames: toJson(filing.proposedNames),
    persons: toJson(filing.persons),
    timeline: toJson(filing.timeline),
  };
  await books.db
    .insertInto('cacFilings')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  books.changed(filing.userId, [CAC_QUEUE, 'home']);
  queueChanged(books, CAC_QUEUE);
}

export function presentFiling<Row extends FilingRow>({
  certificateId,
  createdAt,
  ...filing
}: Row): CacFiling & Omit<Row, 'certificateId' | 'createdAt'> {
  const { id, status, timeline } = filing;
  return {
    ...filing,
    queryNote: status === 'query' ? (timeline.at(-1)?.note ?? null) : null,
    certificateUrl: certificateId && `/v1/cac/filings/${id}/certificate`,
    createdAt: createdAt.toISOString(),
  };
}
