import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { PosFileReport, PosTotals } from '@naira/contract';
import { type Day, ZERO_KOBO, addKobo, formatDay, lagosDay } from '@naira/rules';
import type { Context } from '../../../platform/context.ts';
import { anyOf } from '../../../platform/database/tables.ts';
import type { FileContents } from '../files/read-apart.ts';
import type { FileRow } from '../files/read-table.ts';
import type { TerminalRow } from '../schema.ts';
import type { Store } from './stores.ts';

export const NO_TOTALS: PosTotals = {
  count: 0,
  grossKobo: ZERO_KOBO,
  chargesKobo: ZERO_KOBO,
  netKobo: ZERO_KOBO,
};

export interface CheckedFile<Row> {
  report: Omit<PosFileReport, 'importId' | 'approvalId'> & { rows: Row[] };
  freshBatches: Row[][];
}

/** Sorts a file's rows into new ones, repeats and problems, a batch at a time so that payments go on between. */
export async function checkRows<Row extends FileRow>(
  { db, clock }: Context,
  store: Store<Row>,
  contents: FileContents<Row>,
  listed = Infinity,
): Promise<CheckedFile<Row>> {
  const today = lagosDay(clock.now());
  const [read, fresh] = [{ ...NO_TOTALS }, { ...NO_TOTALS }];
  const { problems } = contents;
  const shown: Row[] = [];
  const freshBatches: Row[][] = [];
  let { repeatedCount } = contents;

  for (const rows of contents.batches) {
    const stored = await store.findStored(db, rows);
    const links = await db
      .selectFrom('posTerminals')
      .select(['terminalId', 'firstDay', 'lastDay'])
      .where('terminalId', '=', anyOf([...new Set(rows.map((row) => row.terminalId))]))
      .execute();
    const linksOf = new Map<string, Days[]>();
    for (const link of links) linksOf.set(link.terminalId, [...(linksOf.get(link.terminalId) ?? []), link]);

    const freshRows = rows.filter((row) => {
      addTo(read, store.amountsOf(row));
      const message = stored.has(row.line)
        ? stored.get(row.line)
        : objectTo(row, linksOf.get(row.terminalId) ?? [], today);
      if (message) problems.push({ line: row.line, message });
      else if (stored.has(row.line)) repeatedCount += 1;
      else addTo(fresh, store.amountsOf(row));
      return !message && !stored.has(row.line);
    });
    if (freshRows.length > 0) freshBatches.push(freshRows);
    shown.push(...rows.slice(0, listed - shown.length));
    await letOthersRun();
  }

  problems.sort((one, other) => one.line - other.line);
  const report = {
    rows: shown,
    problems: problems.slice(0, listed),
    problemCount: problems.length,
    read,
    fresh,
    repeatedCount,
  };
  return { report, freshBatches };
}

type Days = Pick<TerminalRow, 'firstDay' | 'lastDay'>;

function objectTo({ terminalId, date }: FileRow, links: Days[], today: Day): string | undefined {
  if (date > today) return `${formatDay(date)} is in the future. Dates are read day first.`;
  if (links.some(({ firstDay, lastDay }) => firstDay && lastDay && firstDay <= date && date <= lastDay))
    return undefined;
  return links.some(({ firstDay }) => firstDay)
    ? `Nobody held terminal ${terminalId} on ${formatDay(date)}.`
    : `Terminal ${terminalId} is unknown or not yet confirmed. Upload the file again once it is linked.`;
}

function addTo(totals: PosTotals, amounts: Omit<PosTotals, 'count'>): void {
  totals.count += 1;
  totals.grossKobo = addKobo(totals.grossKobo, amounts.grossKobo);
  totals.chargesKobo = addKobo(totals.chargesKobo, amounts.chargesKobo);
  totals.netKobo = addKobo(totals.netKobo, amounts.netKobo);
}
