import type { Db } from './database/tables.ts';
import type { Keys } from './keys.ts';
import type { Mode } from './settings.ts';
import { StartupError } from './startup-error.ts';

declare module './database/tables.ts' {
  interface Tables {
    /** One row: what this database was set up as. */
    installation: { mode: Mode; keyVersion: string; clockOffsetMs: number };
  }
}

/** Keeps play money apart from real money, and a wrong secret from turning every right PIN into a wrong one. */
export async function checkInstallation(db: Db, mode: Mode, keys: Keys): Promise<void> {
  const [keyVersion = ''] = keys.versions;
  await db
    .insertInto('installation')
    .values({ mode, keyVersion, clockOffsetMs: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const stored = await db.selectFrom('installation').select(['mode', 'keyVersion']).executeTakeFirstOrThrow();
  if (stored.mode !== mode) {
    throw new StartupError(`This is a ${stored.mode} database, and cannot be used with WALLET_MODE=${mode}.`);
  }
  if (!keys.versions.includes(stored.keyVersion)) {
    throw new StartupError(
      'This database was set up with another WALLET_SECRET. Set that one, or list it in WALLET_PREVIOUS_SECRETS.',
    );
  }
}
