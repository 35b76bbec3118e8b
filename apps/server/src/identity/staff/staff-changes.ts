import { Refusal, type StaffRole } from '@naira/contract';
import { type GuardedAction, propose } from '../../operations/approvals.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { type Work, transact } from '../../platform/work.ts';
import {
  type NewMember,
  addMember,
  alreadyStaff,
  findMember,
  issueSetupCode,
  lockStaff,
  parseMember,
  readMember,
  requireAdminsRemain,
} from './members.ts';
import { endStaffSessions } from './staff-sessions.ts';

/** Both must be administrators when it takes effect, or a request could outlive its author's authority. */
function staffChange<Payload>(
  kind: string,
  change: (work: Work, payload: Payload, deciderIds: string[]) => Promise<unknown>,
): GuardedAction<Payload> {
  return {
    kind,
    approverRole: 'admin',
    async apply(books, payload, { requestedBy, approvedBy }) {
      await lockStaff(books);
      const deciderIds = [requestedBy, approvedBy];
      const admins = await books.db
        .selectFrom('staff')
        .select('id')
        .where('id', 'in', deciderIds)
        .where('role', '=', 'admin')
        .where('disabledAt', 'is', null)
        .execute();
      if (admins.length < deciderIds.length) {
        throw new Refusal(
          'conflict',
          'Whoever asked is no longer an administrator. Decline this and ask again.',
        );
      }
      await change(books, payload, deciderIds);
    },
  };
}

const hire = staffChange<NewMember>('new_staff', async (work, member, deciderIds) =>
  issueSetupCode(work, await addMember(work, member), deciderIds),
);

const changeRole = staffChange<{ id: string; role: StaffRole }>(
  'staff_role',
  async ({ db }, { id, role }) => {
    const member = await readMember(db, id);
    if (role !== 'admin') await requireAdminsRemain(db, member);
    await db.updateTable('staff').set({ role }).where('id', '=', id).execute();
  },
);

const resetSignIn = staffChange<{ id: string }>('staff_reset', async (work, { id }, deciderIds) => {
  if (deciderIds.includes(id)) throw ownReset();
  await issueSetupCode(work, (await readMember(work.db, id)).id, deciderIds);
});

export const STAFF_CHANGES = [hire, changeRole, resetSignIn];

function ownReset(): Refusal {
  return new Refusal('forbidden', 'Two other administrators must reset your sign-in.');
}

export async function proposeHire(
  context: Context,
  staff: StaffMember,
  typed: NewMember,
  reason: string,
): Promise<string | null> {
  const member = parseMember(typed);
  if (await findMember(context.db, member.email)) throw alreadyStaff();
  const summary = `Add ${member.name} (${member.email}) to the staff as ${member.role}`;
  return propose(context, staff, hire, { subject: member.email, summary, reason, payload: member });
}

export async function proposeRole(
  context: Context,
  staff: StaffMember,
  payload: { id: string; role: StaffRole },
  reason: string,
): Promise<string | null> {
  const member = await readMember(context.db, payload.id);
  if (member.role === payload.role)
    throw new Refusal('conflict', `${member.name} already has that role.`, { field: 'role' });
  await requireAdminsRemain(context.db, member);
  const summary = `Change the role of ${member.name} (${member.email}) from ${member.role} to ${payload.role}`;
  return propose(context, staff, changeRole, { subject: member.id, summary, reason, payload });
}

export async function proposeReset(
  context: Context,
  staff: StaffMember,
  id: string,
  reason: string,
): Promise<string | null> {
  if (id === staff.id) throw ownReset();
  const member = await readMember(context.db, id);
  const summary = `Reset the password and authenticator of ${member.name} (${member.email})`;
  return propose(context, staff, resetSignIn, { subject: id, summary, reason, payload: { id } });
}

/** Needs no second person: taking access away must not wait. */
export function removeMember(
  context: Context,
  staff: StaffMember,
  id: string,
  reason: string,
): Promise<void> {
  return transact(context, async (work) => {
    await lockStaff(work);
    const member = await readMember(work.db, id);
    await requireAdminsRemain(work.db, member);
    await work.db.updateTable('staff').set({ disabledAt: work.now }).where('id', '=', id).execute();
    await endStaffSessions(work, id);
    logStaffAction(work, staff, {
      action: `Removed ${member.name} (${member.email}) from the staff`,
      subject: id,
      reason,
    });
  });
}
