import { SECOND_MS } from '@naira/rules';
import Fastify, { type FastifyInstance } from 'fastify';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import type { App } from '../app.ts';
import { queueSizes } from '../features/back-office/queue-sizes.ts';
import { IS_PENDING } from '../ledger/read-transactions.ts';
import type { Context } from '../platform/context.ts';
import { dueWorkLag } from '../platform/due-work-lag.ts';
import { readinessOf } from '../platform/http/readiness.ts';

const BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

/** A server of its own, so that no proxy in front of the app can expose it. Call before the app listens. */
export function createMetricsServer({ context, server }: App): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(server, registry);
  return Fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) => {
    const all = Registry.merge([registry, await readDatabase(context)]);
    return reply.type(all.contentType).send(await all.metrics());
  });
}

/** The only work that metrics add to a payment. */
function timeRequests(server: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'wallet_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    buckets: BUCKETS_SECONDS,
    registers: [registry],
  });
  server.addHook('onResponse', ({ method, routeOptions: { url } }, reply, done) => {
    const route = url ? `${method} ${url}` : 'other';
    durations.observe({ route, status: reply.statusCode }, reply.elapsedTime / SECOND_MS);
    done();
  });
}

/** Read at each scrape. While the database is away these are left out, and the rest still answers. */
async function readDatabase(context: Context): Promise<Registry> {
  const registry = new Registry();
  const gauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });

  const isReady = (await readinessOf(context)) === 'ready';
  gauge('wallet_ready', 'Whether this node can take payments').set(Number(isReady));
  if (!isReady) return registry;

  const secondsSince = (instant: Date | null | undefined): number =>
    instant ? (context.clock.now().getTime() - instant.getTime()) / SECOND_MS : 0;

  const behind = gauge(
    'wallet_due_work_behind_seconds',
    "How long a job's oldest due row has waited",
    'work',
  );
  for (const { name, dueSince } of await dueWorkLag(context))
    behind.set({ work: name }, secondsSince(dueSince));

  const queues = gauge('wallet_staff_queue_size', 'Items that wait for staff, counted up to 999', 'queue');
  for (const { name, count } of (await queueSizes(context)).items) queues.set({ queue: name }, count);

  const pending = await context.db
    .selectFrom('transactions')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('createdAt').as('oldest')])
    .where(IS_PENDING)
    .executeTakeFirstOrThrow();
  gauge('wallet_pending_payments', "Payments that wait for a provider's answer").set(pending.count);
  gauge('wallet_oldest_pending_payment_seconds', 'The age of the oldest').set(secondsSince(pending.oldest));
  return registry;
}
