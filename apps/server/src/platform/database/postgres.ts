import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup-error.ts';
import { type Broadcast, type Database, PARSERS } from './database.ts';
import { queryBuilderOn } from './query-builder.ts';
import { transactionsOn } from './transaction.ts';
import { watchQueue } from './watch-queue.ts';

const POOL_SIZE = 16;
const CHANNEL = 'naira_wallet';
const RELISTEN_MS = 500;

const types = new pg.TypeOverrides();
for (const [typeId, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(typeId), parse);

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const connection: pg.ClientConfig = {
    connectionString: url,
    types,
    // A server that fails over closes nothing, and the usual first probe comes after two hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // The defaults assume spinning disks and long queries, and scan a whole table for a batch of keys.
    options: '-c random_page_cost=1.1 -c jit=off',
    connectionTimeoutMillis: 10_000,
    // A paused node must not hold its wallet locks for ever.
    idle_in_transaction_session_timeout: 15_000,
  };
  const pool = new pg.Pool({ ...connection, max: POOL_SIZE, pipeline: true });
  // Without listeners, a dropped connection would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'A database connection was lost')),
  );

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot reach the database in DATABASE_URL: ${error.message || error.code}`);
  });

  const { watched, isBackedUp } = watchQueue(pool);
  const { broadcast, stopListening } = notifyBroadcast(pool, connection);
  return {
    db: queryBuilderOn(watched),
    runTransaction: transactionsOn(watched),
    isBackedUp,
    broadcast,
    async close() {
      await stopListening();
      await pool.end();
    },
  };
}

function notifyBroadcast(
  pool: pg.Pool,
  connection: pg.ClientConfig,
): { broadcast: Broadcast; stopListening: () => Promise<void> } {
  let client: pg.Client | undefined;
  let isStopped = false;

  const listen: Broadcast['listen'] = async (listener) => {
    if (isStopped) return;
    const listenAgain = (): void => {
      // A failed attempt ends its client too, which brings on the next attempt.
      listen(listener).then(
        () => listener.onResumed(),
        () => client?.end(),
      );
    };
    client = new pg.Client(connection);
    client.on('notification', ({ payload }) => payload && listener.onPayload(payload));
    client.on('error', () => undefined);
    client.once('end', () => isStopped || setTimeout(listenAgain, RELISTEN_MS).unref());
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  };

  return {
    broadcast: {
      listen,
      async send(payloads) {
        await pool.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
          CHANNEL,
          payloads,
        ]);
      },
    },
    async stopListening() {
      isStopped = true;
      await client?.end();
    },
  };
}
