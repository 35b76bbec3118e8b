import { kobo } from '@naira/rules';
import { sql } from 'kysely';
import type { Books } from '../../ledger/books.ts';
import type { AuditCheck } from '../../ledger/audit.ts';
import { lockName } from '../../platform/database/named-lock.ts';
import type { Db } from '../../platform/database/tables.ts';

/** Each running total is cut to whole kobo, never a single fee, so fractions add up and none is lost. */
const TOTALS = sql<{ provider_fees: number; provider_commissions: number }>`
  select -div(coalesce(sum(fees_micro_naira), 0), 10000)::bigint provider_fees,
    div(coalesce(sum(commissions_micro_naira), 0), 10000)::bigint provider_commissions
  from reconciliations`;

async function totals(db: Db): Promise<{ providerFees: number; providerCommissions: number }> {
  const { rows } = await sql<{ providerFees: number; providerCommissions: number }>`${TOTALS}`.execute(db);
  return rows[0] ?? { providerFees: 0, providerCommissions: 0 };
}

/** Books whatever `save` changes in the totals, so a day that is run again is corrected and never booked twice. */
export async function bookCosts(books: Books, id: string, save: () => Promise<unknown>): Promise<void> {
  await lockName(books.db, 'provider costs');
  const before = await totals(books.db);
  await save();
  const after = await totals(books.db);
  const changes = [
    ['provider_fees', after.providerFees - before.providerFees],
    ['provider_commissions', after.providerCommissions - before.providerCommissions],
  ] as const;
  for (const [account, changeKobo] of changes) {
    const [from, to] =
      changeKobo > 0 ? (['provider_float', account] as const) : ([account, 'provider_float'] as const);
    books.post({ id, userId: null }, { from, to, amountKobo: kobo(Math.abs(changeKobo)) });
  }
}

export const costsCheck: AuditCheck = sql`
  select format('The account %s holds %s kobo but reconciliations give %s', account, held, due) problem
  from (${TOTALS}) totals,
    lateral (values ('provider_fees', provider_fees), ('provider_commissions', provider_commissions)) wanted (account, due),
    lateral (
      select coalesce(sum(case account when destination then amount_kobo else -amount_kobo end), 0) held
      from entries where user_id is null and account in (source, destination)
    ) ledger
  where held <> due`;
