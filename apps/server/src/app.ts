import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { finishSending } from './checkout/send.ts';
import { FEATURES } from './features.ts';
import { createGate } from './identity/gate.ts';
import { applyLevyChoices } from './platform/apply-levy-choices.ts';
import { loadClock } from './platform/clock.ts';
import { loadConfig } from './platform/config-store.ts';
import type { Context } from './platform/context.ts';
import type { Database } from './platform/database/database.ts';
import { migrate } from './platform/database/migrate.ts';
import { createDueWorkRunner } from './platform/due-work.ts';
import { createHttpServer } from './platform/http/http-server.ts';
import { openInstallation } from './platform/installation.ts';
import { EVERYONE, startLive } from './platform/live.ts';
import { FOLLOW_OTHER_NODES } from './platform/platform.ts';
import type { Settings } from './platform/settings.ts';
import { liveProviders } from './providers/live-providers.ts';
import type { Providers } from './providers/providers.ts';
import { sandboxProviders } from './providers/sandbox/sandbox-providers.ts';

export interface AppOptions {
  settings: Settings;
  log: Logger;
  database: Database;
  /** The built app and console. Without it only the API is served. */
  publicDir?: string;
  /** Replaces or wraps the providers that the settings choose. */
  adaptProviders?: (providers: Providers) => Providers;
  realNowMs?: () => number;
}

export interface App {
  context: Context;
  server: FastifyInstance;
  /** Finishes the work in hand. The database stays open, for whoever opened it to close. */
  stop(): Promise<void>;
}

/** Migrates and wires a node. It neither listens nor runs due work until told to. */
export async function createApp(options: AppOptions): Promise<App> {
  const context = await createContext(options);
  await applyLevyChoices(context);
  const server = await createHttpServer(context, createGate(context), options.publicDir);
  return {
    context,
    server,
    async stop() {
      await server.close();
      await finishSending(context);
      await context.dueWork.stop();
      await context.live.flush();
    },
  };
}

export async function createContext({ settings, log, database, ...options }: AppOptions): Promise<Context> {
  const { db, runTransaction, isBackedUp } = database;
  await migrate(db, FEATURES);
  const keys = await openInstallation(db, settings);

  const clock = await loadClock(db, options.realNowMs);
  const providers = settings.providers
    ? liveProviders(settings.providers, { db, log, clock })
    : sandboxProviders(db, log);
  const jobs = FEATURES.flatMap((feature) => feature.dueWork ?? []);
  const context: Context = {
    settings,
    log,
    db,
    runTransaction,
    isBackedUp,
    keys,
    clock,
    config: await loadConfig(db, clock.now()),
    live: await startLive(database.broadcast, log),
    providers: options.adaptProviders?.(providers) ?? providers,
    dueWork: createDueWorkRunner(jobs, () => context, log),
    features: FEATURES,
  };
  context.live.subscribe(EVERYONE, () => context.dueWork.wake(FOLLOW_OTHER_NODES));
  return context;
}
