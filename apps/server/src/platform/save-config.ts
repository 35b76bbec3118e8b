import type { Config } from '@naira/rules';
import { sql } from 'kysely';
import { latestConfig } from './config-store.ts';
import { toJson } from './database/tables.ts';
import { EVERYONE } from './live.ts';
import type { Work } from './work.ts';

/** The config to build a change on. Other changes wait until `work` ends; readers do not. */
export async function lockConfig({ db }: Work): Promise<Config> {
  await sql`lock table config_versions in share row exclusive mode`.execute(db);
  return (await latestConfig(db)).config;
}

/** Puts a config in force on every node and in every open app, once `work` commits. */
export async function saveConfig(
  work: Work,
  change: { config: Config; reason: string; changedBy: string | null },
): Promise<void> {
  await work.db
    .insertInto('configVersions')
    .values({ ...change, config: toJson(change.config), createdAt: work.now })
    .execute();
  work.afterCommit(() => work.context.config.reload());
  work.changed(EVERYONE, ['config']);
}
