import { newId } from '../platform/ids.ts';
import type { Work } from '../platform/work.ts';
import { type StaffQueue, queueChanged } from './queues.ts';
import type { CaseRow } from './schema.ts';

export const casesQueue: StaffQueue = {
  name: 'cases',
  waiting: (db) => db.selectFrom('cases').select('id').where('resolvedAt', 'is', null),
};

export type NewCase = Pick<CaseRow, 'kind' | 'subject' | 'summary'> &
  Partial<Pick<CaseRow, 'userId' | 'transactionId'>>;

/** Asks staff to look at something. Asking again changes nothing. */
export async function openCase(work: Work, details: NewCase): Promise<void> {
  await work.db
    .insertInto('cases')
    .values({ ...details, id: newId(work.now), createdAt: work.now })
    .onConflict((conflict) => conflict.columns(['subject', 'kind']).doNothing())
    .execute();
  queueChanged(work, casesQueue.name);
}

export async function closeCase(
  work: Work,
  { kind, subject }: Pick<CaseRow, 'kind' | 'subject'>,
  resolution: string,
  resolvedBy: string | null = null,
): Promise<void> {
  await work.db
    .updateTable('cases')
    .set({ resolvedAt: work.now, resolution, resolvedBy })
    .where((where) => where.and({ kind, subject }))
    .where('resolvedAt', 'is', null)
    .execute();
  queueChanged(work, casesQueue.name);
}

/** For evidence that outweighs one person's word. A case that two people decided stays closed. */
export async function reopenIfDismissed(
  work: Work,
  { kind, subject }: Pick<CaseRow, 'kind' | 'subject'>,
): Promise<void> {
  const decision = work.db
    .selectFrom('approvals')
    .select('id')
    .where((where) => where.and({ kind, subject, status: 'approved' }));
  await work.db
    .updateTable('cases')
    .set({ resolvedAt: null, resolution: null, resolvedBy: null })
    .where((where) => where.and({ kind, subject }))
    .where((where) => where.not(where.exists(decision)))
    .execute();
  queueChanged(work, casesQueue.name);
}
