// `npm run simulate -- --seed 7 --operations 1000000`, on a PostgreSQL server of its own.
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { openPostgres } from '../apps/server/src/platform/database/postgres.ts';
import { startThrowawayPostgres } from '../scripts/throwaway-postgres.ts';
import { countIn } from './options.ts';
import { simulate } from './simulate.ts';

const PROGRESS_EVERY_MS = 20_000;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(1, 2 ** 31)) },
    operations: { type: 'string', default: '50000' },
  },
});
const run = { seed: countIn(values, 'seed'), operations: countIn(values, 'operations') };
console.log(`Seed ${run.seed}, ${run.operations} operations`);

const postgres = await startThrowawayPostgres({ fsync: 'off', shared_buffers: '512MB', max_wal_size: '2GB' });
process.once('exit', () => postgres.remove());
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
const database = await openPostgres(postgres.url, pino({ level: 'error' }));

const seconds = (): string => (performance.now() / 1000).toFixed(0);
let shownAtMs = 0;
function onProgress(operations: number, days: number): void {
  if (performance.now() - shownAtMs < PROGRESS_EVERY_MS) return;
  shownAtMs = performance.now();
  console.log(`${seconds()} s: ${operations} operations, ${days} days`);
}

try {
  const { operations, days, customers, tally, digest } = await simulate(database, { ...run, onProgress });
  for (const [event, count] of Object.entries(tally)) console.log(`${String(count).padStart(9)}  ${event}`);
  console.log(
    `No difference in ${operations} operations by ${customers} customers over ${days} days (${seconds()} s, digest ${digest})`,
  );
} catch (error) {
  console.error(error);
  process.exitCode = 1;
} finally {
  await database.close();
}
