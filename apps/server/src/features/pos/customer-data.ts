import { type Day, formatDay } from '@naira/rules';
import { sql } from 'kysely';
import type { DeletionBlocker } from '../../identity/customer-hooks.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import { posChanged, presentTerminals, saleCounts } from './terminal-rows.ts';

/** A settlement not yet paid, or a day of sales that has no settlement at all. */
export async function posBlockers(books: Books, userId: string): Promise<DeletionBlocker[]> {
  const owned = sql`terminal_id = link.terminal_id and date between link.first_day and link.last_day`;
  const { rows } = await sql<{ terminalId: string; since: Day | null }>`
    select terminal_id, least(
      (select min(date) from pos_settlements where ${owned} and status = 'pending'),
      (select min(date) from pos_sales sale where ${owned} and ${saleCounts} and not exists (
        select from pos_settlements paid where (paid.terminal_id, paid.date) = (sale.terminal_id, sale.date)
      ))
    ) since
    from pos_terminals link where user_id = ${userId}`.execute(books.db);
  return rows.flatMap(({ terminalId, since }) =>
    since
      ? {
          code: 'unsettled_pos',
          message: `POS terminal ${terminalId} has takings from ${formatDay(since)} that are not paid yet.`,
        }
      : [],
  );
}

/** Frees the terminals for their next owners. Sales and settlements are financial records, and stay. */
export async function eraseTerminals(books: Books, userId: string): Promise<void> {
  await books.db
    .updateTable('posTerminals')
    .set({
      label: '',
      note: null,
      status: 'unlinked',
      unlinkedAt: sql`coalesce(unlinked_at, ${books.now})`,
      lastDay: sql`case when status = 'active' then ${books.today}::date else last_day end`,
    })
    .where('userId', '=', userId)
    .execute();
  posChanged(books);
}

export async function exportPos(context: Context, userId: string): Promise<Record<string, unknown>> {
  const links = context.db.selectFrom('posTerminals as link').where('link.userId', '=', userId);
  const isOwned = sql<boolean>`date between link.first_day and link.last_day`;
  return {
    posTerminals: await presentTerminals(context, await links.selectAll().orderBy('id').execute()),
    posSettlements: await links
      .innerJoin('posSettlements as settlement', 'settlement.terminalId', 'link.terminalId')
      .select(['link.terminalId', 'date', 'grossKobo', 'chargesKobo', 'netKobo', 'settlement.status'])
      .where(isOwned)
      .orderBy('date')
      .execute(),
    posSales: await links
      .innerJoin('posSales as sale', 'sale.terminalId', 'link.terminalId')
      .select(['link.terminalId', 'rrn', 'soldAt', 'amountKobo', 'chargeKobo', 'sale.status'])
      .where(isOwned)
      .orderBy('soldAt')
      .execute(),
  };
}
