import type { Db } from './tables.ts';

/** Every query of `read` sees the same moment, and none holds up a payment. */
export function inSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
