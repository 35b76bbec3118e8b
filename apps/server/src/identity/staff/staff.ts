import type { Feature } from '../../platform/context.ts';
import { SIGN_INS_TOPIC } from '../../platform/http/live-socket.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { STAFF } from '../../platform/live.ts';
import { staffSchema } from './schema.ts';
import { signInStaff } from './sign-in.ts';

export const staff: Feature = {
  migrations: { '045-staff': staffSchema },
  routes: [
    route('POST /ops/v1/auth/sign-in', (context, { body }) => signInStaff(context, body)),
    route('POST /ops/v1/auth/log-out', async ({ db, live }, request) => {
      await db.deleteFrom('staffSessions').where('id', '=', request.staff.sessionId).execute();
      live.publish(STAFF, [SIGN_INS_TOPIC]);
      return DONE;
    }),
    route('GET /ops/v1/me', async ({ db, settings }, request) => ({
      ...(await db
        .selectFrom('staff')
        .select(['id', 'name', 'email', 'role'])
        .where('id', '=', request.staff.id)
        .executeTakeFirstOrThrow()),
      mode: settings.mode,
    })),
  ],
};
