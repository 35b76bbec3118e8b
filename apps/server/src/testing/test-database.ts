import { openAsBlob } from 'node:fs';
import { pino } from 'pino';
import { inject } from 'vitest';
import { type Database, PARSERS } from '../platform/database/database.ts';
import { openPostgres } from '../platform/database/postgres.ts';
import { createScratchDatabase } from './scratch-database.ts';

/** With TEST_DATABASE_URL, tests run on that PostgreSQL server. Without it, on PGlite, which has no races to test. */
const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const testLog = pino({ level: process.env.LOG_LEVEL ?? 'error' });

export interface TestDatabase extends Database {
  /** For opening a second node on it. Undefined on PGlite. */
  url?: string;
}

/** A new, empty database, which closing drops. */
export async function createTestDatabase(): Promise<TestDatabase> {
  if (!POSTGRES_URL) {
    const { PGlite } = await import('@electric-sql/pglite');
    const { databaseOn } = await import('../platform/database/embedded.ts');
    return databaseOn(
      await PGlite.create({ parsers: PARSERS, loadDataDir: await openAsBlob(inject('emptyPglite')) }),
    );
  }

  const { url, drop } = await createScratchDatabase(POSTGRES_URL);
  const database = await openPostgres(url, testLog);
  return { ...database, url, close: () => database.close().then(drop) };
}
