import { type Config, DEFAULT_CONFIG } from '@naira/rules';
import type { Generated } from 'kysely';
import { type Db, toJson } from './database/tables.ts';

declare module './database/tables.ts' {
  interface Tables {
    /** Every config there has been. The highest version is in force. */
    configVersions: {
      version: Generated<number>;
      config: Config;
      reason: string;
      changedBy: string | null;
      createdAt: Date;
    };
  }
}

/** Holds the config in memory, since every payment reads it. */
export interface ConfigStore {
  current(): Config;
  reload(): Promise<void>;
}

export async function loadConfig(db: Db, now: Date): Promise<ConfigStore> {
  await db
    .insertInto('configVersions')
    .values({ version: 0, config: toJson(DEFAULT_CONFIG), reason: 'Defaults', createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  let held = await latestConfig(db);
  return {
    current: () => held.config,
    async reload() {
      const latest = await latestConfig(db);
      if (latest.version > held.version) held = latest;
    },
  };
}

export function latestConfig(db: Db): Promise<{ version: number; config: Config }> {
  return db
    .selectFrom('configVersions')
    .select(['version', 'config'])
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}
