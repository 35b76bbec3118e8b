// `npm run crash -- --kills 50`: kills nodes, then PostgreSQL, under load, and checks every payment afterwards.
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { countIn } from '../options.ts';
import { checkOutcome } from './check-outcome.ts';
import { type Load, startLoad } from './clients.ts';
import { startCluster } from './cluster.ts';

/** Each node acknowledges this many between kills, which shows that it has recovered and is under load. */
const PAYMENTS_BETWEEN_KILLS = 20;
const LONGEST_RECOVERY_MS = 120_000;

const { values } = parseArgs({ options: { kills: { type: 'string', default: '50' } } });
const kills = countIn(values, 'kills');

const cluster = await startCluster();
process.once('exit', () => cluster.remove());
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

const load = await startLoad(cluster);
await killRepeatedly('a node', () => cluster.crashNode());
await killRepeatedly('PostgreSQL', () => cluster.crashPostgres());
await load.finish();
await checkOutcome(cluster, load);
console.log(
  `Of ${load.payments.length} payments, none was lost, doubled or left pending. The books are sound.`,
);
process.exit(0);

async function killRepeatedly(victim: string, crash: () => Promise<void>): Promise<void> {
  const retriedBefore = load.retried;
  for (let kill = 1; kill <= kills; kill++) {
    await untilUnderLoad(load);
    await sleep(randomInt(300));
    await crash();
    if (kill % 10 === 0 && kill < kills) console.log(`Killed ${victim} ${kill} times so far`);
  }
  await untilUnderLoad(load);
  console.log(
    `Killed ${victim} ${kills} times, and ${load.retried - retriedBefore} payments had to be sent again`,
  );
}

async function untilUnderLoad({ payments }: Load): Promise<void> {
  const [from, deadline] = [payments.length, performance.now() + LONGEST_RECOVERY_MS];
  const isServing = (url: string): boolean =>
    payments.slice(from).filter(({ nodeUrl }) => nodeUrl === url).length >= PAYMENTS_BETWEEN_KILLS;
  while (!cluster.nodes.every(({ url }) => isServing(url))) {
    if (performance.now() > deadline) throw new Error('A node did not take payments again');
    await sleep(20);
  }
}
