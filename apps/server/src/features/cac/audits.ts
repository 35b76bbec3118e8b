import { sql } from 'kysely';
import { type AuditCheck, signedEntries } from '../../ledger/audit.ts';

export const filingFeesCheck: AuditCheck = sql`
  with held as (
    select subject_id id, sum(change_kobo) held_kobo
    from ${signedEntries} e join transactions on transactions.id = transaction_id
    where account = 'cac_fees' group by subject_id
  ), due as (
    select id, fee_kobo - case status when 'rejected' then refund_kobo else 0 end due_kobo from cac_filings
  )
  select format('CAC filing %s should have cost %s kobo, but its entries give %s', id, due_kobo, held_kobo) problem
  from due full join held using (id)
  where due_kobo is distinct from held_kobo`;
