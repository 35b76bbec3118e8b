import { existsSync } from 'node:fs';
import { FEATURES } from '../features.ts';
import { auditBooks } from '../ledger/audit.ts';
import { databaseFolder } from '../platform/database/embedded.ts';
import { migrate } from '../platform/database/migrate.ts';
import { openDatabase } from '../platform/database/open-database.ts';
import { createLog } from '../platform/log.ts';
import { readStorageSettings } from '../platform/settings.ts';
import { StartupError } from '../platform/startup-error.ts';

export async function audit(dataDir: string): Promise<void> {
  const storage = readStorageSettings(process.env, dataDir);
  // A mistyped folder would otherwise become a new, empty and therefore sound set of books.
  if (!storage.databaseUrl && !existsSync(databaseFolder(storage.dataDir))) {
    throw new StartupError(
      `There is no database in ${storage.dataDir}. Give --data-dir, or set DATABASE_URL.`,
    );
  }

  const database = await openDatabase(storage, createLog('warn'));
  try {
    await migrate(database.db, FEATURES);
    const problems = await auditBooks(database.db, FEATURES);
    console.log(
      problems.length === 0 ? 'The books are sound.' : ['The books are not sound:', ...problems].join('\n  '),
    );
    process.exitCode = problems.length === 0 ? 0 : 1;
  } finally {
    await database.close();
  }
}
