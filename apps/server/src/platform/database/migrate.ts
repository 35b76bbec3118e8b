import { type Migration, Migrator, sql } from 'kysely';
import type { Feature } from '../context.ts';
import type { Db } from './tables.ts';

/** Safe for several nodes at once: the migrator holds a lock, and applies all or nothing. */
export async function migrate(db: Db, features: readonly Feature[]): Promise<void> {
  const migrations = features
    .flatMap((feature) => Object.entries(feature.migrations ?? {}))
    .map(([name, statements]): [string, Migration] => [
      name,
      { up: async (transaction) => void (await sql.raw(statements).execute(transaction)) },
    ]);

  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) },
    // A new feature's migration may sort before one that has already run.
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
