import { logStaffAction } from '../../operations/staff-log.ts';
import type { Feature } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { SIGN_INS_TOPIC } from '../../platform/http/live-socket.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { STAFF } from '../../platform/live.ts';
import { transact } from '../../platform/work.ts';
import { presentColleague, readMember } from './members.ts';
import { staffSchema } from './schema.ts';
import { signInStaff } from './sign-in.ts';
import { STAFF_CHANGES, proposeHire, proposeReset, proposeRole, removeMember } from './staff-changes.ts';
import { changeStaffPassword, setUpMember } from './staff-passwords.ts';

export const staff: Feature = {
  migrations: { '045-staff': staffSchema },
  approvals: STAFF_CHANGES,
  routes: [
    route('POST /ops/v1/auth/sign-in', (context, { body }) => signInStaff(context, body)),
    route('POST /ops/v1/auth/log-out', (context, request) =>
      transact(context, async (work) => {
        await work.db.deleteFrom('staffSessions').where('id', '=', request.staff.sessionId).execute();
        logStaffAction(work, request.staff, { action: 'Signed out' });
        work.changed(STAFF, [SIGN_INS_TOPIC]);
        return DONE;
      }),
    ),
    route('POST /ops/v1/auth/set-up', (context, { body }) => setUpMember(context, body).then(() => DONE)),
    route('POST /ops/v1/auth/password', (context, { staff, body }) =>
      changeStaffPassword(context, staff, body).then(() => DONE),
    ),
    route('GET /ops/v1/me', async ({ db, settings }, { staff }) => {
      const { id, name, email, role } = await readMember(db, staff.id);
      return { id, name, email, role, mode: settings.mode };
    }),
    route('GET /ops/v1/staff', (context, { staff, query }) =>
      pageOf(context.db.selectFrom('staff').selectAll(), query, (row) =>
        presentColleague(context, row, staff.id),
      ),
    ),
    route('POST /ops/v1/staff', async (context, { staff, body }) => ({
      approvalId: await proposeHire(context, staff, body, body.reason),
    })),
    route('POST /ops/v1/staff/:id/role', async (context, { staff, params, body }) => ({
      approvalId: await proposeRole(context, staff, { id: params.id, role: body.role }, body.reason),
    })),
    route('POST /ops/v1/staff/:id/reset', async (context, { staff, params, body }) => ({
      approvalId: await proposeReset(context, staff, params.id, body.reason),
    })),
    route('POST /ops/v1/staff/:id/removal', (context, { staff, params, body }) =>
      removeMember(context, staff, params.id, body.reason).then(() => DONE),
    ),
  ],
};
