import { sql } from 'kysely';
import type { AuditCheck } from '../../ledger/audit.ts';

export const VAULT_CHECKS: AuditCheck[] = [
  sql`
    select format('Plan %s is %s but still holds %s kobo', id, status, balance_kobo) problem
    from vault_plans join pockets using (id) where status <> 'active' and balance_kobo <> 0`,
  sql`
    select format('Plan %s should have been paid %s kobo of interest but its entries give %s',
      coalesce(id::text, destination), coalesce(paid_interest_kobo, 0), coalesce(total, 0)) problem
    from vault_plans full join (
      select destination, sum(amount_kobo) total from entries where source = 'savings_interest' group by destination
    ) paid on destination = 'pocket:' || id
    where coalesce(paid_interest_kobo, 0) <> coalesce(total, 0)`,
];
