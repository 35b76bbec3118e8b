import type { ResponseOf } from '@naira/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

/** Every open console counts on every change, so a flood must not make counting slow. */
const MOST_COUNTED = 999;

export async function queueSizes({ db, features }: Context): Promise<ResponseOf<'GET /ops/v1/queues'>> {
  const counts = features
    .flatMap((feature) => feature.queues ?? [])
    .map(
      (queue) => sql`
        select ${queue.name}::text as name, count(*)::integer as count
        from (select from (${queue.waiting(db)}) waiting limit ${MOST_COUNTED + 1}) counted`,
    );
  const { rows } = await sql<{ name: string; count: number }>`${sql.join(counts, sql` union all `)}`.execute(
    db,
  );
  return {
    items: rows.map(({ name, count }) => ({
      name,
      count: Math.min(count, MOST_COUNTED),
      hasMore: count > MOST_COUNTED,
    })),
  };
}
