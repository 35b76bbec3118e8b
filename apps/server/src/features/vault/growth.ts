import type { Day, Kobo } from '@naira/rules';
import { sql } from 'kysely';
import { type Db, lagosDayOf } from '../../platform/database/tables.ts';

/** At most one row for each day of the plan. The payout is left out, so a matured plan still shows what it reached. */
export async function readGrowth(db: Db, planId: string): Promise<{ day: Day; balanceKobo: Kobo }[]> {
  const { rows } = await sql<{ day: Day; balanceKobo: Kobo }>`
    select day, (sum(sum(change_kobo)) over (order by day))::bigint balance_kobo
    from (
      select ${lagosDayOf('createdAt')} as day,
        case type when 'vault_in' then amount_kobo else -amount_kobo end change_kobo
      from transactions where subject_id = ${planId} and category <> 'maturity'
    ) changes
    group by day order by day`.execute(db);
  return rows;
}
