import type { Logger } from 'pino';
import type { StorageSettings } from '../settings.ts';
import type { Database } from './database.ts';
import { openPostgres } from './postgres.ts';

export async function openDatabase(
  { databaseUrl, dataDir }: StorageSettings,
  log: Logger,
): Promise<Database> {
  if (databaseUrl) return openPostgres(databaseUrl, log);
  // Loaded only when used, as it is a whole PostgreSQL.
  const { openEmbedded } = await import('./embedded.ts');
  return openEmbedded(dataDir);
}
