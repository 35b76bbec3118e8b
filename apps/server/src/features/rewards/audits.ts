import { sql } from 'kysely';
import type { AuditCheck } from '../../ledger/audit.ts';

export const withdrawalsCheck: AuditCheck = sql`
  select format('Commission withdrawal %s paid %s kobo but its referrals sum to %s', id, coalesce(amount_kobo, 0), coalesce(total, 0)) problem
  from (select id, user_id, amount_kobo from transactions where type = 'commission') paid full join (
    select withdrawal_id id, referrer_id user_id, sum(commission_kobo) total from referrals where status = 'withdrawn' group by 1, 2
  ) marked using (id, user_id)
  where amount_kobo is distinct from total`;
