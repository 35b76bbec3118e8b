import type { PosTerminal } from '@naira/contract';
import { type Day, type Kobo, ZERO_KOBO, lagosDay } from '@naira/rules';
import { sql } from 'kysely';
import { queueChanged } from '../../operations/queues.ts';
import type { Context } from '../../platform/context.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/not-found.ts';
import type { Work } from '../../platform/work.ts';
import type { TerminalRow } from './schema.ts';

/** The topic of every POS route, and the name of the queue of links to confirm. */
export const POS = 'pos';

/** The open ends of a link's days. */
export const EARLIEST_DAY: Day = '1970-01-02';
export const LATEST_DAY: Day = '2999-12-31';

/** Whether the row of `pos_sales` called `sale` has a reversal beside it. `offset 0` keeps this one index look-up. */
export const saleIsReversed = sql<boolean>`exists (
    select from pos_sales twin
    where (twin.terminal_id, twin.date, twin.rrn, twin.status) = (sale.terminal_id, sale.date, sale.rrn, 'reversed')
    offset 0
  )`;

export const saleCounts = sql<boolean>`sale.status = 'approved' and not ${saleIsReversed}`;

export function readTerminal(db: Db, which: { id: string; userId?: string }): Promise<TerminalRow> {
  return db
    .selectFrom('posTerminals')
    .selectAll()
    .where((where) => where.and(which))
    .executeTakeFirstOrThrow(notFound('terminal'));
}

export function posChanged(work: Work, userIds: Iterable<string> = []): void {
  for (const userId of userIds) work.changed(userId, [POS]);
  queueChanged(work, POS);
}

export async function presentTerminals(
  { db, clock }: Context,
  rows: readonly TerminalRow[],
): Promise<PosTerminal[]> {
  const today = lagosDay(clock.now());
  const ownsToday = ({ lastDay }: TerminalRow): boolean => lastDay !== null && lastDay >= today;
  const volumes = await db
    .selectFrom('posSales as sale')
    .select(({ fn }) => [
      'terminalId',
      fn.sum<Kobo>('amountKobo').as('todayKobo'),
      fn.countAll<number>().as('todayCount'),
    ])
    .where('terminalId', '=', anyOf(rows.filter(ownsToday).map((row) => row.terminalId)))
    .where('date', '=', today)
    .where(saleCounts)
    .groupBy('terminalId')
    .execute();

  return rows.map((row) => {
    const { firstDay, lastDay, linkedAt, unlinkedAt, createdAt, ...terminal } = row;
    return {
      ...terminal,
      todayKobo: ZERO_KOBO,
      todayCount: 0,
      ...(ownsToday(row) && volumes.find(({ terminalId }) => terminalId === row.terminalId)),
      linkedAt: linkedAt?.toISOString() ?? null,
      unlinkedAt: unlinkedAt?.toISOString() ?? null,
      createdAt: createdAt.toISOString(),
    };
  });
}

export async function presentTerminal(context: Context, row: TerminalRow): Promise<PosTerminal> {
  return (await presentTerminals(context, [row]))[0] as PosTerminal;
}
