import type { Context } from '../platform/context.ts';
import type { StaffMember } from '../platform/http/route.ts';
import { newId } from '../platform/ids.ts';
import { type Work, transact } from '../platform/work.ts';

export interface StaffAction {
  /** What was done, as staff will read it: "Froze the account". The log outlives deletion, so name no customer. */
  action: string;
  userId?: string | null;
  subject?: string;
  reason?: string;
}

/** Commits with the action that it records, or not at all. */
export function logStaffAction(work: Work, staff: Pick<StaffMember, 'id'>, entry: StaffAction): void {
  work.atCommit.insert('staffLog', {
    id: newId(work.now),
    staffId: staff.id,
    action: entry.action,
    userId: entry.userId ?? null,
    subject: entry.subject ?? null,
    reason: entry.reason ?? null,
    createdAt: work.now,
  });
}

/** For an action that writes nothing else, such as a look at a document. */
export function logStaffActionAlone(
  context: Context,
  staff: Pick<StaffMember, 'id'>,
  entry: StaffAction,
): Promise<void> {
  return transact(context, (work) => logStaffAction(work, staff, entry));
}
