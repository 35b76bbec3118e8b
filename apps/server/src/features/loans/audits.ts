import { sql } from 'kysely';
import { type AuditCheck, signedEntries } from '../../ledger/audit.ts';

export const LOAN_CHECKS: AuditCheck[] = [
  sql`
    with moved as (
      select subject_id id,
        coalesce(sum(amount_kobo) filter (where type = 'loan_disbursal'), 0) lent_kobo,
        coalesce(sum(amount_kobo) filter (where type = 'loan_repay'), 0) repaid_kobo
      from transactions where type in ('loan_disbursal', 'loan_repay') group by subject_id
    ), expected as (
      select id, amount_kobo lent_kobo, repaid_kobo from loans where disbursed_on is not null
    )
    select format('Loan %s says %s kobo was lent and %s repaid, but its transactions give %s and %s',
      id, coalesce(expected.lent_kobo, 0), coalesce(expected.repaid_kobo, 0),
      coalesce(moved.lent_kobo, 0), coalesce(moved.repaid_kobo, 0)) problem
    from expected full join moved using (id)
    where (expected.lent_kobo, expected.repaid_kobo) is distinct from (moved.lent_kobo, moved.repaid_kobo)`,
  sql`
    with booked as (
      select user_id, -sum(change_kobo) principal_kobo from ${signedEntries} e where account = 'loans' group by user_id
    ), expected as (
      select user_id, sum(amount_kobo - div(
        repaid_kobo::numeric * amount_kobo,
        amount_kobo + amount_kobo * monthly_interest_bps * tenor_months / 10000
      )) principal_kobo
      from loans where disbursed_on is not null group by user_id
    )
    select format('Customer %s owes %s kobo of loan principal, but the loans account gives %s',
      user_id, coalesce(expected.principal_kobo, 0), coalesce(booked.principal_kobo, 0)) problem
    from expected full join booked using (user_id)
    where expected.principal_kobo is distinct from booked.principal_kobo`,
  sql`
    select format('The wallet of %s says a debt is due on %L, but their loans give %L', user_id, debt_due_on, due_on) problem
    from wallets left join (select user_id, min(next_due_on) due_on from loans group by user_id) owed using (user_id)
    where debt_due_on is distinct from due_on`,
];
