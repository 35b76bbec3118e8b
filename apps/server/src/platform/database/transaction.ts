import type { PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import { CommitUnknown } from './commit-unknown.ts';
import { camelCaseRows, queryBuilderOn } from './query-builder.ts';
import type { Db } from './tables.ts';

export interface Statement {
  text: string;
  parameters: unknown[];
}

export interface OpenTransaction {
  db: Db;
  /**
   * A query for the payment path, sent at once without waiting for those before it. The server still runs them
   * in order, so several cost one round trip, and their fixed text costs no building.
   */
  read: <Row>(text: string, parameters: unknown[]) => Promise<Row[]>;
}

export type RunTransaction = <Result>(
  act: (transaction: OpenTransaction) => Promise<{ result: Result; lastWrite?: Statement }>,
) => Promise<Result>;

/** Kysely's own transactions wait for each statement before sending the next; these pipeline BEGIN and COMMIT. */
export function transactionsOn(pool: PostgresPool): RunTransaction {
  return async (act) => {
    const client = await pool.connect();
    let isOpen = true;
    const send = <Row>(
      text: string,
      parameters: readonly unknown[] = [],
    ): Promise<PostgresQueryResult<Row>> =>
      isOpen ? client.query<Row>(text, parameters) : Promise.reject(new Error('The transaction has ended'));

    const begun = send('begin');
    // Anything that may write waits for BEGIN to succeed, or it could commit by itself.
    const lent = { query: send, release: () => undefined } as PostgresPoolClient;
    const db = queryBuilderOn({ connect: () => begun.then(() => lent), end: () => Promise.resolve() });
    const read: OpenTransaction['read'] = (text, parameters) =>
      send(text, parameters).then(camelCaseRows<never>);

    try {
      const [{ result, lastWrite }] = await Promise.all([act({ db, read }), begun]).catch(
        async (error: unknown) => {
          isOpen = false;
          // If this fails the connection is gone, which ends the transaction too.
          await client.query('rollback', []).catch(() => undefined);
          throw error;
        },
      );
      isOpen = false;
      await commit(client, lastWrite);
      return result;
    } finally {
      client.release();
    }
  };
}

/** After a failed statement, PostgreSQL answers COMMIT by rolling back. */
async function commit(client: PostgresPoolClient, lastWrite: Statement | undefined): Promise<void> {
  const [written, ended] = await Promise.allSettled([
    lastWrite && client.query(lastWrite.text, lastWrite.parameters),
    client.query('commit', []),
  ]);
  if (ended.status === 'rejected') throw new CommitUnknown(ended.reason);
  if (written.status === 'rejected') throw written.reason;
  if ((ended.value.command as string) === 'ROLLBACK')
    throw new Error('A statement failed, so the transaction was rolled back');
}
