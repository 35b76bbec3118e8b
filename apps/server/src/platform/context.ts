import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { ConfigStore } from './config-store.ts';
import type { Db } from './database/tables.ts';
import type { RunTransaction } from './database/transaction.ts';
import type { DueWorkRunner, Job } from './due-work.ts';
import type { Keys } from './keys.ts';
import type { Live } from './live.ts';
import type { Settings } from './settings.ts';

/** What functions are handed instead of reaching for globals. Higher layers add their own members. */
export interface Context {
  settings: Settings;
  log: Logger;
  db: Db;
  /** Use `transact`, which wraps this. */
  runTransaction: RunTransaction;
  isBackedUp: () => boolean;
  clock: Clock;
  keys: Keys;
  live: Live;
  config: ConfigStore;
  dueWork: DueWorkRunner;
  features: readonly Feature[];
}

/** How a part of the server describes itself. Each layer adds the members that it calls. */
export interface Feature {
  /** SQL by name, run in the order of all features' names. A released one never changes. */
  migrations?: Record<string, string>;
  dueWork?: Job<Context>[];
}

/** For state that lives as long as one server does, such as a queue or a cache. */
export function oncePerContext<Value>(create: (context: Context) => Value): (context: Context) => Value {
  const values = new WeakMap<Context, Value>();
  return (context) => {
    const value = values.get(context) ?? create(context);
    values.set(context, value);
    return value;
  };
}
