import { Refusal } from '@naira/contract';
import type { Books } from '../../ledger/books.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import type { GuardedAction } from '../../operations/approvals.ts';
import { closeCase } from '../../operations/cases.ts';
import type { CaseKind, CaseRow } from '../../operations/schema.ts';
import type { Db } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/not-found.ts';

/** Locks the case for the rest of a transaction, so that two decisions on it cannot both go ahead. */
export async function readOpenCase(db: Db, id: string, kinds?: readonly CaseKind[]): Promise<CaseRow> {
  const item = await db
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound('case'));
  if (item.resolvedAt) throw new Refusal('conflict', `This case is already resolved: ${item.resolution}`);
  if (kinds && !kinds.includes(item.kind))
    throw new Refusal('conflict', 'That cannot be done to this kind of case.');
  return item;
}

export function paymentOf(db: Db, { transactionId }: CaseRow): Promise<TransactionRow> {
  return db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', transactionId)
    .executeTakeFirstOrThrow(notFound('payment'));
}

/**
 * Resolves a case once a second person agrees. The approval takes the case's kind and subject, which links the
 * two and lets only one decision wait. `resolve` moves the money.
 */
export function caseDecision<Choice>(
  kind: CaseKind,
  resolve: (books: Books, item: CaseRow, choice: Choice) => Promise<void>,
): GuardedAction<{ caseId: string; outcome: string; choice: Choice }> {
  return {
    kind,
    approverRole: 'operations',
    async apply(books, { caseId, outcome, choice }, { requestedBy, reason }) {
      const item = await readOpenCase(books.db, caseId);
      await closeCase(books, item, `${outcome}. ${reason}`, requestedBy);
      await resolve(books, item, choice);
    },
  };
}
