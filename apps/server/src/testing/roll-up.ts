import { sql } from 'kysely';
import type { TestServer } from './test-server.ts';

/** One step of the totals' roll-up, without the real seconds that it rests between steps. */
export async function stepRollUp(server: TestServer, advanceMs: number): Promise<void> {
  await sql`update roll_up set planned_at = planned_at - interval '1 minute'`.execute(server.context.db);
  await server.advance(advanceMs);
}

/** Steps until all that has happened so far is rolled up. Other tests' transactions on the cluster can delay it. */
export async function rollUpEverything(server: TestServer): Promise<void> {
  const { db, clock } = server.context;
  const end = clock.now();
  while (!(await db.selectFrom('rollUp').select('rolledTo').where('rolledTo', '>', end).executeTakeFirst())) {
    await stepRollUp(server, 1000);
  }
}
