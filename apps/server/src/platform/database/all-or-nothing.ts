import { CompiledQuery } from 'kysely';
import { type Database, NO_BROADCAST } from './database.ts';
import { oneClientPool } from './one-client-pool.ts';
import { queryBuilderOn } from './query-builder.ts';
import { transactionsOn } from './transaction.ts';

const AS_SAVEPOINTS: [RegExp, string][] = [
  [/^(begin$|start transaction)/, 'savepoint inner_work'],
  [/^commit$/, 'release savepoint inner_work'],
  [/^rollback$/, 'rollback to savepoint inner_work; release savepoint inner_work'],
];

/** Lends a database on which a whole server can run, and commits all that it did, or none, when `use` ends. */
export function allOrNothing<Result>(
  { db }: Database,
  use: (database: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const plain = transaction.withoutPlugins();
    const pool = oneClientPool({
      async run(text, parameters) {
        const statement = AS_SAVEPOINTS.find(([pattern]) => pattern.test(text))?.[1] ?? text;
        const { rows, numAffectedRows } = await plain.executeQuery(CompiledQuery.raw(statement, parameters));
        return { rows, rowCount: Number(numAffectedRows ?? 0) };
      },
      close: () => Promise.resolve(),
    });
    try {
      return await use({
        db: queryBuilderOn(pool),
        runTransaction: transactionsOn(pool),
        isBackedUp: () => false,
        broadcast: NO_BROADCAST,
        close: () => pool.end(),
      });
    } finally {
      await pool.end();
    }
  });
}
