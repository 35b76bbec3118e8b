import { Refusal, type StaffRole, hasRole } from '@naira/contract';
import type { Books } from '../ledger/books.ts';
import { withBooks } from '../ledger/locking.ts';
import type { Context } from '../platform/context.ts';
import { toJson } from '../platform/database/tables.ts';
import type { StaffMember } from '../platform/http/route.ts';
import { newId } from '../platform/ids.ts';
import { notFound } from '../platform/not-found.ts';
import { type StaffQueue, queueChanged } from './queues.ts';
import type { ApprovalRow } from './schema.ts';
import { logStaffAction } from './staff-log.ts';

declare module '../platform/context.ts' {
  interface Feature {
    approvals?: GuardedAction<never>[];
  }
}

/** Something that no one member of staff may do alone. Its payload is stored as JSON until a second agrees. */
export interface GuardedAction<Payload> {
  kind: string;
  approverRole: StaffRole;
  /** Done at once in the sandbox. */
  liveModeOnly?: boolean;
  /** Runs with the customer's wallet locked, if there is one. Time has passed, so check again; a Refusal undoes all. */
  apply(
    books: Books,
    payload: Payload,
    decision: { requestedBy: string; approvedBy: string; reason: string },
  ): Promise<void> | void;
  /** Clears away whatever was prepared for it, when it is declined. */
  decline?(books: Books, payload: Payload, note: string): Promise<void>;
}

export interface Proposal<Payload> extends Pick<ApprovalRow, 'subject' | 'summary' | 'reason'> {
  userId?: string;
  payload: Payload;
}

export const approvalsQueue: StaffQueue = {
  name: 'approvals',
  waiting: (db) => db.selectFrom('approvals').select('id').where('status', '=', 'waiting'),
};

/** Answers the id of the approval that now waits, or null if none was needed and the action is done. */
export function propose<Payload>(
  context: Context,
  staff: StaffMember,
  action: GuardedAction<Payload>,
  { userId, payload, ...proposal }: Proposal<Payload>,
): Promise<string | null> {
  const { subject, summary, reason } = proposal;
  return withBooks(context, userId ? [userId] : [], async (books) => {
    if (action.liveModeOnly && context.settings.mode === 'sandbox') {
      await action.apply(books, payload, { requestedBy: staff.id, approvedBy: staff.id, reason });
      logStaffAction(books, staff, { action: summary, userId, subject, reason });
      return null;
    }

    const { kind, approverRole } = action;
    const { id } = await books.db
      .insertInto('approvals')
      .values({
        ...proposal,
        id: newId(books.now),
        kind,
        approverRole,
        userId,
        payload: toJson(payload),
        status: 'waiting',
        requestedBy: staff.id,
        createdAt: books.now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new Refusal('conflict', 'A request for this is already waiting for approval.'),
      );
    logStaffAction(books, staff, { action: `Asked for approval: ${summary}`, userId, subject, reason });
    queueChanged(books, approvalsQueue.name);
    return id;
  });
}

/** The person who asked may decline their own request, which withdraws it, but never approve it. */
export async function decideApproval(
  context: Context,
  staff: StaffMember,
  id: string,
  { approve, note }: { approve: boolean; note: string },
): Promise<void> {
  const approval = await context.db
    .selectFrom('approvals')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound('approval'));
  const { userId, subject, summary } = approval;
  const isOwn = approval.requestedBy === staff.id;
  if (isOwn && approve) throw new Refusal('forbidden', 'A second person must approve your request.');
  if (!isOwn && !hasRole(staff.role, approval.approverRole)) {
    throw new Refusal('forbidden', `This needs the ${approval.approverRole} role.`);
  }

  await withBooks(context, userId ? [userId] : [], async (books) => {
    await books.db
      .updateTable('approvals')
      .set({
        status: approve ? 'approved' : 'declined',
        decidedBy: staff.id,
        decidedAt: books.now,
        decisionNote: note,
      })
      .where((where) => where.and({ id, status: 'waiting' }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('conflict', 'This request has already been decided.'));
    const decision = { ...approval, approvedBy: staff.id };
    const action = actionOf(context, approval.kind);
    if (approve) await action.apply(books, approval.payload as never, decision);
    else await action.decline?.(books, approval.payload as never, note);
    logStaffAction(books, staff, {
      action: `${approve ? 'Approved' : 'Declined'}: ${summary}`,
      userId,
      subject,
      reason: note,
    });
    queueChanged(books, approvalsQueue.name);
  });
}

/** Takes back the request that waits on a subject, if there is one, because events have overtaken it. */
export async function withdrawApproval(
  books: Books,
  { kind, subject }: Pick<ApprovalRow, 'kind' | 'subject'>,
  why: string,
): Promise<void> {
  await books.db
    .updateTable('approvals')
    .set({ status: 'declined', decidedAt: books.now, decisionNote: why })
    .where((where) => where.and({ kind, subject, status: 'waiting' }))
    .execute();
  queueChanged(books, approvalsQueue.name);
}

function actionOf({ features }: Context, kind: string): GuardedAction<never> {
  const action = features.flatMap((feature) => feature.approvals ?? []).find((known) => known.kind === kind);
  if (!action) throw new Error(`No feature describes the approval "${kind}"`);
  return action;
}
