import { SECOND_MS } from '@naira/rules';
import { sweepAttempts } from './attempts.ts';
import type { Context, Feature } from './context.ts';
import type { Job } from './due-work.ts';
import { route } from './http/route.ts';
import { platformSchema } from './schema.ts';

export const FOLLOW_OTHER_NODES = 'follow other nodes';

/** A live event wakes this at once; the pause only bounds the harm of a missed one. */
const followOtherNodes: Job<Context> = {
  name: FOLLOW_OTHER_NODES,
  idleMs: 5 * SECOND_MS,
  async run({ clock, config }) {
    await Promise.all([clock.reload(), config.reload()]);
    return 0;
  },
};

export const platform: Feature = {
  migrations: { '010-platform': platformSchema },
  dueWork: [followOtherNodes, sweepAttempts],
  routes: [route('GET /health', ({ clock }) => ({ status: 'ok' as const, now: clock.now().toISOString() }))],
};
