import { tmpdir } from 'node:os';
import { pino } from 'pino';
import { type App, createApp } from '../apps/server/src/app.ts';
import type { Database } from '../apps/server/src/platform/database/database.ts';
import { readSettings } from '../apps/server/src/platform/settings.ts';
import { TEST_SECRETS } from '../apps/server/src/testing/sandbox-driver.ts';
import { dayOf } from './model/calendar.ts';
import type { Bank, Customer } from './model/customer.ts';
import { type UnreliableProvider, unreliableProvider } from './provider/unreliable-provider.ts';
import type { Random } from './random.ts';
import { type Caller, type Wire, wireTo } from './wire.ts';

/** Late in January, so that the first loans fall due at the end of a shorter month. */
const START_MS = Date.parse('2027-01-27T08:00:00Z');

export interface World {
  app: App;
  wire: Wire;
  bank: Bank;
  provider: UnreliableProvider;
  /** Everyone who has ever joined. */
  customers: Customer[];
  /** The provider references that belong to a payment which a customer made. */
  claimed: Set<string>;
  /** How often each thing happened, which shows what a run has covered. */
  tally: Map<string, number>;
  /** What the server logged as errors. */
  errors: string[];
}

/**
 * Customers who deal only with each other. Households run at once and share the server's batches, but each
 * has its own random stream, so a seed gives the same history however their requests interleave.
 */
export interface Household {
  world: World;
  bank: Bank;
  random: Random;
  /** They save, borrow, trade and refer, and never leave. */
  residents: [Customer, Customer];
  /** Joins by referral, only spends, and leaves, to be replaced. */
  lodger: Customer;
  /** Deleted lodgers, about whose payments the provider has more to say. */
  former: Customer[];
  staff: Caller;
  approver: Caller;
  /** Sends an earlier request again, as a client that lost the reply would. */
  repeat?: () => Promise<void>;
}

export type Action = (home: Household, customer: Customer) => Promise<void>;

/** The server's clock stands still between jumps, and its due work runs only on a jump. */
export async function openWorld(seed: number, database: Database): Promise<World> {
  const bank: Bank = { nowMs: START_MS, today: dayOf(START_MS), leviesOn: false, accounts: new Map() };
  const errors: string[] = [];
  const wire = wireTo(() => app.server);
  const provider = unreliableProvider(seed, bank, wire.postEvent);
  const app = await createApp({
    settings: readSettings(TEST_SECRETS, tmpdir()),
    log: pino({ level: 'error' }, { write: (line) => errors.push(line) }),
    database,
    realNowMs: () => START_MS,
    adaptProviders: (sandbox) => ({ ...sandbox, payments: provider.replace(sandbox.payments), accounts: [] }),
  });
  return { app, wire, bank, provider, customers: [], claimed: new Set(), tally: new Map(), errors };
}

export function note({ tally }: World, event: string): void {
  tally.set(event, (tally.get(event) ?? 0) + 1);
}

export function membersOf({ residents, lodger }: Household): Customer[] {
  return [...residents, lodger];
}

export function everyoneOf(home: Household): Customer[] {
  return [...membersOf(home), ...home.former];
}

export function canAct({ bank }: Household, { standing, lockedUntilMs }: Customer): boolean {
  return standing === 'open' && lockedUntilMs <= bank.nowMs;
}
