import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { missingKeys } from '../installation.ts';

const PATIENCE_MS = 2000;
const UNREACHABLE = 'database_unreachable';

/** Tells a load balancer whether this node can take payments. `/health` says only that it is running. */
export function serveReadiness(server: FastifyInstance, context: Context): void {
  server.get('/ready', async (_request, reply) => {
    const status = await readinessOf(context);
    return reply.code(status === 'ready' ? 200 : 503).send({ status });
  });
}

export function readinessOf({ db, keys }: Context): Promise<string> {
  async function ask(): Promise<string> {
    const { rows } = await sql<{ isReadOnly: boolean }>`
      select current_setting('transaction_read_only')::boolean as is_read_only`.execute(db);
    if (rows[0]?.isReadOnly) return 'database_read_only';
    // Another node has begun to write under a key that this one was not given.
    return (await missingKeys(db, keys)).length > 0 ? 'key_missing' : 'ready';
  }
  return Promise.race([ask().catch(() => UNREACHABLE), sleep(PATIENCE_MS, UNREACHABLE, { ref: false })]);
}
