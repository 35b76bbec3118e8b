import type { PosTotals } from '@naira/contract';
import { ZERO_KOBO, formatDay, formatNaira, subtractKobo } from '@naira/rules';
import { sql } from 'kysely';
import type { Db } from '../../../platform/database/tables.ts';
import { newId } from '../../../platform/ids.ts';
import type { Work } from '../../../platform/work.ts';
import type { FileRows } from '../files/read-file.ts';
import { saleDiffers } from '../files/sales-file.ts';

/** How one kind of row meets the database. */
export interface Store<Row> {
  /** For each row that is stored already, by its line: null if it is the same, or how it differs. */
  findStored(db: Db, rows: Row[]): Promise<Map<number, string | null>>;
  insert(work: Work, rows: Row[], importId: string): Promise<void> | void;
  amountsOf(row: Row): Omit<PosTotals, 'count'>;
}

const settlements: Store<FileRows['settlements']> = {
  async findStored(db, rows) {
    const found = await sql<
      Pick<FileRows['settlements'], 'line' | 'date' | 'grossKobo' | 'chargesKobo'> & { isSame: boolean }
    >`
      select line, stored.*, (gross_kobo, charges_kobo) = ("grossKobo", "chargesKobo") is_same
      from json_to_recordset(${JSON.stringify(rows)}::text::json)
        given (line int, "terminalId" text, date date, "grossKobo" bigint, "chargesKobo" bigint),
      lateral (
        select date, gross_kobo, charges_kobo from pos_settlements where terminal_id = "terminalId" and date = given.date limit 1
      ) stored`.execute(db);
    return new Map(
      found.rows.map(({ line, isSame, date, grossKobo, chargesKobo }) => [
        line,
        isSame
          ? null
          : `This terminal already has a settlement for ${formatDay(date)}, of ${formatNaira(grossKobo)} less ${formatNaira(chargesKobo)}.`,
      ]),
    );
  },
  insert(work, rows, importId) {
    for (const { line, ...row } of rows) {
      work.atCommit.insert('posSettlements', { ...row, id: newId(work.now), importId, status: 'pending' });
    }
  },
  amountsOf: (row) => row,
};

const sales: Store<FileRows['sales']> = {
  async findStored(db, rows) {
    const found = await sql<Pick<FileRows['sales'], 'line' | 'amountKobo' | 'chargeKobo'>>`
      select line, stored.*
      from json_to_recordset(${JSON.stringify(rows)}::text::json) given (line int, "terminalId" text, date date, rrn text, status text),
      lateral (
        select amount_kobo, charge_kobo from pos_sales
        where (terminal_id, date, rrn, status) = ("terminalId", given.date, given.rrn, given.status) limit 1
      ) stored`.execute(db);
    const given = new Map(rows.map((row) => [row.line, row]));
    return new Map(
      found.rows.map((stored) => [
        stored.line,
        saleDiffers(stored, given.get(stored.line) ?? stored)
          ? `This sale is already recorded with other amounts: ${formatNaira(stored.amountKobo)}, charged ${formatNaira(stored.chargeKobo ?? ZERO_KOBO)}.`
          : null,
      ]),
    );
  },
  async insert({ db }, rows, importId) {
    const records = rows.map((row) => ({ ...row, id: newId(new Date(row.soldAt)) }));
    // The webhook may have brought a sale since the file was checked.
    await sql`
      insert into pos_sales (id, terminal_id, date, rrn, status, sold_at, amount_kobo, charge_kobo, card_last4, import_id)
      select *, ${importId}::uuid from json_to_recordset(${JSON.stringify(records)}::text::json) given (
        id uuid, "terminalId" text, date date, rrn text, status text, "soldAt" timestamptz,
        "amountKobo" bigint, "chargeKobo" bigint, "cardLast4" text
      )
      on conflict do nothing`.execute(db);
  },
  amountsOf({ status, amountKobo, chargeKobo }) {
    const [grossKobo, chargesKobo] =
      status === 'approved' ? [amountKobo, chargeKobo ?? ZERO_KOBO] : [ZERO_KOBO, ZERO_KOBO];
    return { grossKobo, chargesKobo, netKobo: subtractKobo(grossKobo, chargesKobo) };
  },
};

export const STORES: { [Kind in keyof FileRows]: Store<FileRows[Kind]> } = { settlements, sales };
