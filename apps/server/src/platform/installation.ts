import { type Generated, sql } from 'kysely';
import type { Db } from './database/tables.ts';
import { type Keys, deriveKeys } from './keys.ts';
import type { LevyChoices } from './levy-settings.ts';
import type { Settings } from './settings.ts';
import { StartupError } from './startup-error.ts';

declare module './database/tables.ts' {
  interface Tables {
    /** One row: what this database was set up as. */
    installation: { mode: Settings['mode']; clockOffsetMs: number; levyChoices: Generated<LevyChoices> };
    /** Every key that a node has written under. */
    keyVersions: { version: string; firstUsedAt: Generated<Date>; replacedAt: Date | null };
  }
}

/** Keeps play money apart from real money, and a missing secret from turning right PINs into errors. */
export function openInstallation(db: Db, { mode, walletSecrets }: Settings): Promise<Keys> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('installation')
      .values({ mode, clockOffsetMs: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // Locked, so that of two nodes that start together with different secrets, only one is let in.
    const stored = await transaction
      .selectFrom('installation')
      .select('mode')
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (stored.mode !== mode)
      throw new StartupError(
        `This is a ${stored.mode} database, and cannot be used with WALLET_MODE=${mode}.`,
      );

    const keys = deriveKeys(walletSecrets);
    const missing = await missingKeys(transaction, keys);
    if (missing.length > 0) {
      throw new StartupError(
        `This database holds data under another WALLET_SECRET: ${missing.join(' and ')}. List every earlier secret in WALLET_PREVIOUS_SECRETS.`,
      );
    }
    return deriveKeys(walletSecrets, await recordCurrentKey(transaction, keys));
  });
}

/** Describes each key that the database has been written under and this node lacks. */
export async function missingKeys(db: Db, { versions }: Keys): Promise<string[]> {
  const rows = await db
    .selectFrom('keyVersions')
    .select(['version', 'firstUsedAt'])
    .where('version', 'not in', versions)
    .orderBy('firstUsedAt')
    .execute();
  return rows.map(({ version, firstUsedAt }) => `key ${version} (first used ${firstUsedAt.toISOString()})`);
}

/** Answers when each key was replaced, by version. */
async function recordCurrentKey(
  db: Db,
  { versions: [version = ''] }: Keys,
): Promise<Map<string, Date | null>> {
  await db
    .updateTable('keyVersions')
    .set({ replacedAt: sql`now()` })
    .where('replacedAt', 'is', null)
    .execute();
  await db
    .insertInto('keyVersions')
    .values({ version })
    .onConflict((conflict) => conflict.column('version').doUpdateSet({ replacedAt: null }))
    .execute();
  const rows = await db.selectFrom('keyVersions').select(['version', 'replacedAt']).execute();
  return new Map(rows.map((row) => [row.version, row.replacedAt]));
}
