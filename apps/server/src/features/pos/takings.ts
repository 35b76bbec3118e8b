import type { PosDay, PosSale, PosSettlement, QueryOf } from '@naira/contract';
import { type Day, ZERO_KOBO, addDays, settlementTimeFor } from '@naira/rules';
import { sql } from 'kysely';
import { type Page, pageOf } from '../../platform/database/paging.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAfter, firstIdOn } from '../../platform/ids.ts';
import type { TerminalRow } from './schema.ts';
import { saleCounts, saleIsReversed } from './terminal-rows.ts';

const DAYS_A_PAGE = 31;

/** The link's own days, or just `day` if it is one of them. */
function daysOf({ firstDay, lastDay }: TerminalRow, day?: Day): [Day, Day] | undefined {
  if (!firstDay || !lastDay) return undefined;
  if (!day) return [firstDay, lastDay];
  return firstDay <= day && day <= lastDay ? [day, day] : undefined;
}

export async function listDays(
  db: Db,
  link: TerminalRow,
  query: QueryOf<'GET /v1/pos/terminals/:id/days'>,
): Promise<Page<PosDay>> {
  const owned = daysOf(link, query.day);
  if (!owned) return { items: [], nextCursor: null };
  const [from, to] = [
    owned[0],
    query.cursor && query.cursor <= owned[1] ? addDays(query.cursor, -1) : owned[1],
  ];
  const [sales, settlements] = await Promise.all([
    sumSales(db, link.terminalId, from, to),
    readSettlements(db, link.terminalId, from, to),
  ]);

  const days = [...new Set([...sales.map(({ day }) => day), ...settlements.map(({ date }) => date)])]
    .sort()
    .reverse();
  const items = days.slice(0, DAYS_A_PAGE).map((day) => ({
    day,
    salesKobo: ZERO_KOBO,
    salesCount: 0,
    salesChargesKobo: null,
    ...sales.find((sum) => sum.day === day),
    settlement: settlements.find(({ date }) => date === day) ?? null,
  }));
  return { items, nextCursor: days.length > DAYS_A_PAGE ? (items.at(-1)?.day ?? null) : null };
}

/** Steps back through the index a day at a time, so a page costs the same however long the history is. */
async function sumSales(
  db: Db,
  terminalId: string,
  from: Day,
  to: Day,
): Promise<Omit<PosDay, 'settlement'>[]> {
  const latest = sql`select max(date) from pos_sales where terminal_id = ${terminalId} and date >= ${from}`;
  const { rows } = await sql<Omit<PosDay, 'settlement'>>`
    with recursive days (day) as (
      (${latest} and date <= ${to}) union all select (${latest} and date < day) from days where day is not null
    )
    select * from (select day from days where day is not null limit ${DAYS_A_PAGE + 1}) page, lateral (
      select coalesce(sum(amount_kobo), 0) sales_kobo, count(*) sales_count,
        case when count(charge_kobo) = count(*) then sum(charge_kobo) end sales_charges_kobo
      from pos_sales sale where terminal_id = ${terminalId} and date = day and ${saleCounts}
    ) sums`.execute(db);
  return rows;
}

/** A row whose file still awaits approval is not yet a promise to the customer. */
async function readSettlements(db: Db, terminalId: string, from: Day, to: Day): Promise<PosSettlement[]> {
  const rows = await db
    .selectFrom('posSettlements as settlement')
    .innerJoin('posImports as file', 'file.id', 'settlement.importId')
    .selectAll('settlement')
    .select('file.nextDueAt')
    .where('terminalId', '=', terminalId)
    .where((where) => where.between('date', from, to))
    .where('file.status', 'in', ['accepted', 'voided'])
    .orderBy('date', 'desc')
    .limit(DAYS_A_PAGE + 1)
    .execute();
  return rows.map(({ importId, userId, settledAt, nextDueAt, ...settlement }) => {
    const dueMs = Math.max(settlementTimeFor(settlement.date).getTime(), nextDueAt?.getTime() ?? 0);
    return { ...settlement, paysAt: (settledAt ?? new Date(dueMs)).toISOString() };
  });
}

export async function listSales(
  db: Db,
  link: TerminalRow,
  query: QueryOf<'GET /v1/pos/terminals/:id/sales'>,
): Promise<Page<PosSale>> {
  const owned = daysOf(link, query.day);
  if (!owned) return { items: [], nextCursor: null };
  const sales = db
    .selectFrom('posSales as sale')
    .select(['id', 'rrn', 'soldAt', 'amountKobo', 'chargeKobo', 'cardLast4', 'status'])
    .where('terminalId', '=', link.terminalId)
    .where('id', '>=', firstIdOn(owned[0]))
    .where('id', '<', firstIdAfter(owned[1]))
    // A reversal stands in for the sale that it undid.
    .where(sql<boolean>`not (status = 'approved' and ${saleIsReversed})`);
  return pageOf(sales, query, (sale) => ({ ...sale, soldAt: sale.soldAt.toISOString() }));
}
