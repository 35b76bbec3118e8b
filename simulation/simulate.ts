import { hash } from 'node:crypto';
import pLimit from 'p-limit';
import type { Database } from '../apps/server/src/platform/database/database.ts';
import { saveConfig } from '../apps/server/src/platform/save-config.ts';
import { transact } from '../apps/server/src/platform/work.ts';
import { deliverWebhooks } from './actions/incoming.ts';
import { join } from './actions/membership.ts';
import { bookScheduled, cancelDoubtfulSchedules, cancelSchedules } from './actions/scheduling.ts';
import { takeTurn } from './actions/take-turn.ts';
import { importTakings, linkTerminal } from './actions/trading.ts';
import { checkBalances, checkLedger, checkProvider } from './checks.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, midnightOf } from './model/calendar.ts';
import type { Bank } from './model/customer.ts';
import { catchUp } from './model/time.ts';
import { type Random, randomFor } from './random.ts';
import { type Household, type World, openWorld } from './world.ts';

/** Enough to fill the server's batches. */
const HOUSEHOLDS_AT_ONCE = 128;
/** Joining is not batched, so more at once would only queue for connections. */
const FOUNDED_AT_ONCE = 12;
const ROUNDS_BETWEEN_AUDITS = 60;

export interface Run {
  seed: number;
  /** Requests to the server. The town is sized from it, so a replay needs the same number. */
  operations: number;
  onProgress?(operations: number, days: number): void;
}

export interface Summary {
  operations: number;
  days: number;
  customers: number;
  tally: Record<string, number>;
  /** Of the closing balances. The same seed and number of operations always give the same one. */
  digest: string;
}

/** Throws at the first difference between the server and the model, with the command that replays it. */
export async function simulate(database: Database, run: Run): Promise<Summary> {
  const world = await openWorld(run.seed, database);
  try {
    return await live(world, run);
  } catch (cause) {
    const replay = `npm run simulate -- --seed ${run.seed} --operations ${run.operations}`;
    const when = `${new Date(world.bank.nowMs).toISOString()}, after ${world.wire.operations} operations`;
    throw new Error(`At ${when}: ${(cause as Error).message}\n${world.errors[0] ?? ''}Replay: ${replay}`, {
      cause,
    });
  } finally {
    await world.app.stop();
  }
}

async function live(world: World, run: Run): Promise<Summary> {
  const { wire, bank, customers } = world;
  const random = randomFor(run.seed);
  const firstDay = bank.today;
  const numbers = Array.from({ length: Math.ceil(run.operations ** 0.75 / 50) }, (_, index) => index);
  const homes = await allOf(
    numbers,
    (number) => foundHousehold(world, randomFor(run.seed, number), number),
    FOUNDED_AT_ONCE,
  );

  for (let round = 1; wire.operations < run.operations; round++) {
    await allOf(homes, takeTurn);
    if (random.chance(0.15)) await importTakings(homes);
    if (random.chance(0.05)) await switchLevies(world);
    await jump(world, homes, lengthOfJump(bank, random));
    if (round % ROUNDS_BETWEEN_AUDITS === 0) await checkLedger(world);
    run.onProgress?.(wire.operations, bank.today - firstDay);
  }

  // The provider recovers, its last webhooks arrive, and the checks that they prompt are made.
  world.provider.hasRecovered = true;
  await allOf(homes, (home) => cancelSchedules(home, () => true));
  await jump(world, homes, 7 * DAY_MS);
  await allOf(homes, deliverWebhooks);
  await jump(world, homes, 2 * HOUR_MS);
  await checkLedger(world);
  await checkProvider(world);

  return {
    operations: wire.operations,
    days: bank.today - firstDay,
    customers: customers.length,
    tally: Object.fromEntries([...world.tally].sort()),
    digest: hash(
      'sha256',
      customers
        .map(({ balanceKobo }) => balanceKobo)
        .sort()
        .join(),
    ).slice(0, 12),
  };
}

async function foundHousehold(world: World, random: Random, number: number): Promise<Household> {
  const { wire, bank } = world;
  const hire = async (): Promise<Household['staff']> =>
    wire.signedIn((await wire.sandbox('POST /sandbox/staff', { body: { role: 'operations' } })).accessToken);
  const residents: Household['residents'] = [await join(world, random), await join(world, random)];
  const lodger = await join(world, random, residents[0]);
  const home = {
    world,
    bank,
    random,
    residents,
    lodger,
    former: [],
    staff: await hire(),
    approver: await hire(),
  };
  if (number % 3 === 0) await linkTerminal(home, number);
  return home;
}

/** Seconds to days, and often to the very millisecond at which a day turns or takings are paid. */
function lengthOfJump({ nowMs, today }: Bank, random: Random): number {
  const toMidnightMs = midnightOf(today + 1) - nowMs;
  return random.weighted([
    [2, random.between(0, 3 * MINUTE_MS)],
    [2, random.between(0, 2 * HOUR_MS)],
    [2, toMidnightMs + random.between(-1, 0)],
    [1, toMidnightMs + 30 * MINUTE_MS + random.between(-1, 0)],
    [1, 72 * HOUR_MS],
    [3, random.between(0, 4 * DAY_MS)],
    [1, random.between(0, 20 * DAY_MS)],
  ]);
}

async function jump(world: World, homes: Household[], byMs: number): Promise<void> {
  const { wire, bank, customers } = world;
  await allOf(homes, (home) => cancelDoubtfulSchedules(home, bank.nowMs + byMs));
  bank.nowMs += byMs;
  await wire.sandbox('POST /sandbox/clock', { body: { advanceSeconds: byMs / 1000 } });
  catchUp(bank, customers);
  await allOf(homes, bookScheduled);
  await checkBalances(world);
}

function switchLevies({ app: { context }, bank }: World): Promise<void> {
  const config = structuredClone(context.config.current());
  config.levies.stampDuty.on = config.levies.withholdingTax.on = bank.leviesOn = !bank.leviesOn;
  return transact(context, (work) => saveConfig(work, { config, reason: 'Levies', changedBy: null }));
}

/** Waits for all, even after a failure, so that the failure reported is the same on every replay. */
async function allOf<Item, Result>(
  items: Item[],
  act: (item: Item) => Promise<Result>,
  atOnce = HOUSEHOLDS_AT_ONCE,
): Promise<Result[]> {
  const limit = pLimit(atOnce);
  const results = await Promise.allSettled(items.map((item) => limit(act, item)));
  return results.map((result) => {
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  });
}
