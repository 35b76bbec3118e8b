import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type Kobo, addKobo, inLagos, subtractKobo } from '@naira/rules';
import { sql } from 'kysely';
import { shownReference } from '../../ledger/present-transaction.ts';
import type { Db } from '../../platform/database/tables.ts';
import { type DescribedEntry, describeEntry, oneLine } from './describe-entry.ts';

/** One movement of the main balance. A payment, each of its charges and any refund are separate lines. */
export interface StatementLine {
  at: ReturnType<typeof inLagos>;
  description: string;
  narration: string;
  reference: string;
  direction: 'in' | 'out';
  amountKobo: Kobo;
  balanceKobo: Kobo;
}

export interface Span {
  userId: string;
  start: Date;
  end: Date;
  /**
   * A wallet's entries are numbered under its lock and never change, so those up to this one are exactly the ones
   * that were totalled, whatever lands later. That is why no transaction need stay open.
   */
  lastEntryId: number;
}

interface EntryRow extends DescribedEntry, Readonly<Parameters<typeof shownReference>[0]> {
  entryId: number;
  amountKobo: Kobo;
  createdAt: Date;
  narration: string;
}

const ENTRIES_PER_QUERY = 250;
/** Payments share this thread, and get a turn after every batch. */
const LINES_PER_BATCH = 8;

/** Each query is short and stands alone, and is made only when the reader wants more. */
export async function* readLines(db: Db, span: Span, openingKobo: Kobo): AsyncGenerator<StatementLine[]> {
  let balanceKobo = openingKobo;
  function nextLine(entry: EntryRow): StatementLine {
    const direction = entry.destination === 'wallet' ? 'in' : 'out';
    balanceKobo = (direction === 'in' ? addKobo : subtractKobo)(balanceKobo, entry.amountKobo);
    return {
      at: inLagos(entry.createdAt),
      description: describeEntry(entry),
      narration: entry.kind === 'amount' ? oneLine(entry.narration) : '',
      reference: oneLine(shownReference(entry)),
      direction,
      amountKobo: entry.amountKobo,
      balanceKobo,
    };
  }

  let entries = await entriesAfter(db, span, { createdAt: span.start, entryId: 0 });
  for (let last = entries.at(-1); last; last = entries.at(-1)) {
    while (entries.length > 0) {
      yield entries.splice(0, LINES_PER_BATCH).map(nextLine);
      await letOthersRun();
    }
    entries = await entriesAfter(db, span, last);
  }
}

async function entriesAfter(
  db: Db,
  { userId, end, lastEntryId }: Span,
  last: Pick<EntryRow, 'createdAt' | 'entryId'>,
): Promise<EntryRow[]> {
  const { rows } = await sql<EntryRow>`
    select e.id entry_id, e.kind, e.source, e.destination, e.amount_kobo, e.created_at,
      t.id, t.type, t.status, t.counterparty, t.narration, t.reference, t.provider_reference
    from (
      select * from entries
      where user_id = ${userId} and (created_at, id) > (${last.createdAt}, ${last.entryId}) and created_at < ${end}
        and id <= ${lastEntryId} and 'wallet' in (source, destination)
      order by created_at, id limit ${ENTRIES_PER_QUERY}
    ) e
    join transactions t on t.id = e.transaction_id
    order by e.created_at, e.id`.execute(db);
  return rows;
}
