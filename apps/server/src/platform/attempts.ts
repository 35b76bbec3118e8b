import { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '@naira/contract';
import { HOUR_MS, MINUTE_MS, later } from '@naira/rules';
import { sql } from 'kysely';
import type { Context } from './context.ts';
import { type Db, anyOf } from './database/tables.ts';
import type { Job } from './due-work.ts';

declare module './database/tables.ts' {
  interface Tables {
    attempts: { key: string; count: number; resetsAt: Date };
  }
}

/** A limit that all nodes share, because it is counted in the database. */
export interface AttemptLimit {
  /** Completes "Too many …". */
  what: string;
  most: number;
  windowMs: number;
}

/** Counts one attempt by `subject` (a customer's id, a phone number), and refuses once there are too many. */
export async function spendAttempt(context: Context, limit: AttemptLimit, subject: string): Promise<void> {
  const now = context.clock.now();
  const keys = keysOf(context, limit, subject);
  // A count begun under an earlier key carries on.
  const key = sql<string>`coalesce((select min(key) from attempts where key = ${anyOf(keys)}), ${keys[0]})`;
  const { count, resetsAt } = await context.db
    .insertInto('attempts')
    .values({ key, count: 1, resetsAt: later(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when attempts.resets_at <= ${now} then 1 else attempts.count + 1 end`,
        resetsAt: sql`case when attempts.resets_at <= ${now} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count <= limit.most) return;

  const minutes = Math.ceil((resetsAt.getTime() - now.getTime()) / MINUTE_MS);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  throw new Refusal('rate_limited', `Too many ${limit.what}. Try again in ${wait}.`, {
    retryAt: resetsAt.toISOString(),
  });
}

/** Counts by the caller's network address. An IPv6 subscriber has a whole /64, so that counts as one. */
export async function spendAddressAttempt(
  context: Context,
  limit: AttemptLimit,
  address: string,
): Promise<void> {
  if (!isLoopbackAddress(address)) await spendAttempt(context, limit, normalizeIP(address));
}

export function isLoopbackAddress(address: string): boolean {
  return /^(127\.|::1$|::ffff:127\.)/.test(address);
}

export async function forgetAttempts(
  context: Context,
  limit: AttemptLimit,
  subject: string,
  db: Db = context.db,
): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('key', '=', anyOf(keysOf(context, limit, subject)))
    .execute();
}

/** Hashed, so that the table holds no phone numbers. */
function keysOf({ keys }: Context, limit: AttemptLimit, subject: string): string[] {
  return keys.allDigests(`attempt:${limit.what}:${subject}`);
}

export const sweepAttempts: Job<Context> = {
  name: 'sweep attempts',
  idleMs: HOUR_MS,
  async run({ db, clock }) {
    await db.deleteFrom('attempts').where('resetsAt', '<=', clock.now()).execute();
    return 0;
  },
};
