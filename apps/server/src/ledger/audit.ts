import { type RawBuilder, sql } from 'kysely';
import type { Feature } from '../platform/context.ts';
import { inSnapshot } from '../platform/database/snapshot.ts';
import type { Db } from '../platform/database/tables.ts';

declare module '../platform/context.ts' {
  interface Feature {
    /** Queries that select one `problem` sentence for each row that disagrees with the ledger. */
    audits?: AuditCheck[];
  }
}

export type AuditCheck = RawBuilder<{ problem: string }>;

const MOST_PROBLEMS_PER_CHECK = 50;

/** Every entry as two signed rows, one for each account. Balances are sums of `change_kobo`. */
export const signedEntries = sql`(
  select user_id, transaction_id, side.account, side.change_kobo
  from entries, lateral (values (destination, amount_kobo), (source, -amount_kobo)) side (account, change_kobo)
)`;

export const LEDGER_CHECKS: AuditCheck[] = [
  sql`
    select format('Wallet %s holds %s kobo but its entries sum to %s', user_id, balance_kobo, coalesce(total, 0)) problem
    from wallets full join (
      select user_id, sum(change_kobo) total from ${signedEntries} e where account = 'wallet' group by user_id
    ) sums using (user_id)
    where balance_kobo is distinct from coalesce(total, 0)`,
  sql`
    select format('Pocket %s holds %s kobo but its entries sum to %s', coalesce(id::text, account), balance_kobo, coalesce(total, 0)) problem
    from pockets full join (
      select account, sum(change_kobo) total from ${signedEntries} e where account like 'pocket:%' group by account
    ) sums on account = 'pocket:' || id
    where balance_kobo is distinct from coalesce(total, 0)`,
  sql`
    with moved as (
      select transaction_id id, user_id,
        coalesce(sum(change_kobo) filter (where account = 'wallet'), 0) wallet_kobo,
        coalesce(sum(change_kobo) filter (where account = 'pending'), 0) pending_kobo
      from ${signedEntries} e where user_id is not null group by transaction_id, user_id
    ), expected as (
      select id, user_id, status,
        case when status in ('failed', 'reversed') then -coalesce(refunded_kobo, 0)
          else case direction when 'in' then amount_kobo else -amount_kobo end
            - (select coalesce(sum((charge ->> 'amountKobo')::bigint), 0) from jsonb_array_elements(charges) charge)
        end wallet_kobo,
        case status when 'pending' then amount_kobo else 0 end pending_kobo
      from transactions
    )
    select format('Transaction %s (%s) should change its wallet by %s kobo and hold %s, but its entries give %s and %s',
      id, coalesce(status, 'missing'), expected.wallet_kobo, expected.pending_kobo, moved.wallet_kobo, moved.pending_kobo) problem
    from expected full join moved using (id, user_id)
    where (expected.wallet_kobo, expected.pending_kobo) is distinct from (moved.wallet_kobo, moved.pending_kobo)`,
  sql`
    select format('%s kobo is stranded between customers', sum(change_kobo)) problem
    from ${signedEntries} e where account = 'internal_clearing' having sum(change_kobo) <> 0`,
];

/** Reads one snapshot, so it can run beside live payments. */
export function auditBooks(db: Db, features: readonly Feature[]): Promise<string[]> {
  return inSnapshot(db, async (snapshot) => {
    const problems: string[] = [];
    for (const check of features.flatMap((feature) => feature.audits ?? [])) {
      const limited = sql<{
        problem: string;
      }>`select problem from (${check}) found limit ${MOST_PROBLEMS_PER_CHECK}`;
      problems.push(...(await limited.execute(snapshot)).rows.map((row) => row.problem));
    }
    return problems;
  });
}
