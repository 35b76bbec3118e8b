import type { Feature } from '../platform/context.ts';
import { DONE, route } from '../platform/http/route.ts';
import { transact } from '../platform/work.ts';
import { presentUser, readCustomer } from './customers.ts';
import { withPin } from './pin.ts';
import { identitySchema } from './schema.ts';
import { endSessions, refreshSession } from './sessions.ts';

export const identity: Feature = {
  migrations: { '040-identity': identitySchema },
  routes: [
    route('GET /v1/me', async ({ db, clock }, { userId }) =>
      presentUser(await readCustomer(db, userId), clock.now()),
    ),
    route('POST /v1/auth/refresh', (context, { body }) => refreshSession(context, body.refreshToken)),
    route('POST /v1/auth/log-out', async (context, { userId, sessionId }) => {
      await transact(context, (work) => endSessions(work, userId, { only: sessionId }));
      return DONE;
    }),
    route('POST /v1/pin/check', (context, { userId, sessionId, body }) =>
      withPin(context, { userId, sessionId, pin: body.pin }, () => DONE),
    ),
  ],
};
