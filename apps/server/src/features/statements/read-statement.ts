import {
  type Kobo,
  type StatementPeriod,
  addDays,
  addKobo,
  fullName,
  lagosDay,
  objectToStatementPeriod,
  startOfDay,
  subtractKobo,
} from '@naira/rules';
import { sql } from 'kysely';
import { readCustomer } from '../../identity/customers.ts';
import type { WalletRow } from '../../ledger/schema.ts';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/database/tables.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { type Span, type StatementLine, readLines } from './read-lines.ts';

export interface Statement extends StatementPeriod, Pick<WalletRow, 'accountNumber' | 'bankName'> {
  holder: string;
  madeAt: Date;
  isSandbox: boolean;
  openingKobo: Kobo;
  inKobo: Kobo;
  outKobo: Kobo;
  closingKobo: Kobo;
  /** Oldest first, a batch at a time. */
  batches: AsyncIterable<StatementLine[]>;
}

type Totals = Pick<Statement, 'accountNumber' | 'bankName' | 'openingKobo' | 'inKobo' | 'outKobo'> &
  Pick<Span, 'lastEntryId'>;

export async function readStatement(
  { db, clock, settings }: Context,
  userId: string,
  asked: Partial<StatementPeriod>,
): Promise<Statement> {
  const user = await readCustomer(db, userId);
  const madeAt = clock.now();
  const period = periodFor(asked, { from: lagosDay(user.createdAt), to: lagosDay(madeAt) });
  const span = { userId, start: startOfDay(period.from), end: startOfDay(addDays(period.to, 1)) };
  const { lastEntryId, ...totals } = await readTotals(db, span);
  return {
    ...period,
    ...totals,
    holder: fullName(user),
    madeAt,
    isSandbox: settings.mode === 'sandbox',
    closingKobo: subtractKobo(addKobo(totals.openingKobo, totals.inKobo), totals.outKobo),
    batches: readLines(db, { ...span, lastEntryId }, totals.openingKobo),
  };
}

/** A period that runs past today ends today, so that no statement vouches for days to come. */
function periodFor(asked: Partial<StatementPeriod>, lifetime: StatementPeriod): StatementPeriod {
  const to = asked.to && asked.to < lifetime.to ? asked.to : lifetime.to;
  const from = asked.from ?? (lifetime.from < to ? lifetime.from : to);
  if (from > lifetime.to) refuseField('from', 'Choose a first day that is not in the future.');
  const objection = objectToStatementPeriod({ from, to });
  if (objection) refuseField('to', objection);
  return { from, to };
}

/**
 * One query, so one snapshot. It works back from today's balance, so that a recent statement costs the same
 * however long the history before it.
 */
async function readTotals(db: Db, { userId, start, end }: Omit<Span, 'lastEntryId'>): Promise<Totals> {
  const { rows } = await sql<Totals>`
    select account_number, bank_name, balance_kobo - since_kobo opening_kobo, in_kobo, out_kobo, last_entry_id
    from wallets, (
      select
        coalesce(sum(case destination when 'wallet' then amount_kobo else -amount_kobo end), 0)::bigint since_kobo,
        coalesce(sum(amount_kobo) filter (where destination = 'wallet' and created_at < ${end}), 0)::bigint in_kobo,
        coalesce(sum(amount_kobo) filter (where source = 'wallet' and created_at < ${end}), 0)::bigint out_kobo,
        coalesce(max(id), 0) last_entry_id
      from entries
      where user_id = ${userId} and created_at >= ${start} and 'wallet' in (source, destination)
    ) sums
    where user_id = ${userId}`.execute(db);
  return rows[0] as Totals;
}
