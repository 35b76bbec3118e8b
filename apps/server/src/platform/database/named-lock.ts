import { sql } from 'kysely';
import type { Db } from './tables.ts';

/** For a rule that no one row guards. Transactions that give the same name take turns, on every node. */
export async function lockName(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** Waits only for `lockName`, and not for others who share the name. */
export async function shareName(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`.execute(db);
}
