import { MINUTE_MS } from '@naira/rules';
import type { Context, Feature } from '../../platform/context.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/due-work.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { transact } from '../../platform/work.ts';

const dropDeadTokens: Job<Context> = {
  name: 'drop dead push tokens',
  idleMs: MINUTE_MS,
  async run({ providers, db }) {
    const tokens = (await providers.notifier.takeDeadPushTokens?.()) ?? [];
    if (tokens.length > 0) await forget(db, tokens);
    return tokens.length;
  },
};

/** A token belongs to a sign-in, so pushes stop with log out, device removal and deletion. */
export const push: Feature = {
  dueWork: [dropDeadTokens],
  routes: [
    route('PUT /v1/push-token', (context, { sessionId, body: { token } }) =>
      transact(context, async ({ db }) => {
        // Whoever used this phone before, and logged out while offline, must not be heard on it.
        await forget(db, [token]);
        await db.updateTable('sessions').set({ pushToken: token }).where('id', '=', sessionId).execute();
        return DONE;
      }),
    ),
  ],
};

async function forget(db: Db, tokens: string[]): Promise<void> {
  await db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', anyOf(tokens)).execute();
}
