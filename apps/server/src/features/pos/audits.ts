import { sql } from 'kysely';
import { type AuditCheck, signedEntries } from '../../ledger/audit.ts';

export const POS_CHECKS: AuditCheck[] = [
  sql`
    select format('POS settlement %s should have credited %s kobo but credited %s', id, coalesce(owed, 0), coalesce(paid, 0)) problem
    from (select id, user_id, net_kobo owed from pos_settlements where transaction_id is not null) settlements
    full join (
      select subject_id id, user_id, sum(amount_kobo) paid from transactions where type = 'pos_settlement' group by 1, 2
    ) credits using (id, user_id)
    where owed is distinct from paid`,
  sql`
    select format('The POS acquirer was charged %s kobo but paid settlements sum to %s', charged, settled) problem
    from (select coalesce(-sum(change_kobo), 0) charged from ${signedEntries} e where account = 'pos_acquirer') ledger,
      (select coalesce(sum(net_kobo), 0) settled from pos_settlements where status = 'settled') settlements
    where charged <> settled`,
  sql`
    select format('POS settlement %s is not tied to the one holder of terminal %s on %s', s.id, s.terminal_id, s.date) problem
    from pos_settlements s left join pos_terminals link
      on link.terminal_id = s.terminal_id and s.date between link.first_day and link.last_day
    group by s.id having count(link.id) <> 1 or bool_or(link.user_id <> s.user_id)`,
  sql`
    select format('POS deposit %s of %s kobo backs settlements of %s', deposit_reference, min(deposit_kobo), sum(net_kobo)) problem
    from pos_imports file join pos_settlements on import_id = file.id
    where deposit_reference is not null group by deposit_reference having sum(net_kobo) > min(deposit_kobo)`,
];
