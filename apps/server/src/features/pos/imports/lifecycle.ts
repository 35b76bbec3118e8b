import { type PosTotals, Refusal } from '@naira/contract';
import { type Kobo, formatNaira, openTradingDay, settlementTimeFor } from '@naira/rules';
import type { Books } from '../../../ledger/books.ts';
import { type GuardedAction, withdrawApproval } from '../../../operations/approvals.ts';
import type { Db } from '../../../platform/database/tables.ts';
import { refuseField } from '../../../platform/refuse-field.ts';
import type { ImportRow } from '../schema.ts';
import { posChanged } from '../terminal-rows.ts';

export interface AcquirerDeposit {
  depositReference: string;
  depositKobo: Kobo;
}

const UNDECIDED: ImportRow['status'][] = ['storing', 'awaiting_approval'];

/** A settlement file creates money, so in live mode a second person checks it against the acquirer's deposit. */
export const fileApproval: GuardedAction<{ importId: string }> = {
  kind: 'pos_settlement_file',
  approverRole: 'operations',
  liveModeOnly: true,
  apply: (books, { importId }) => acceptImport(books, importId, settlementTimeFor(openTradingDay(books.now))),
  decline: async (books, { importId }, note) =>
    void (await voidImport(books, importId, `Declined. ${note}`, UNDECIDED)),
};

export async function acceptImport(books: Books, id: string, nextDueAt: Date | null): Promise<void> {
  const { kind } = await books.db
    .updateTable('posImports')
    .set({ status: 'accepted', nextDueAt })
    .where('id', '=', id)
    .where('status', 'in', UNDECIDED)
    .returning('kind')
    .executeTakeFirstOrThrow(() => new Refusal('conflict', 'This file has been voided.'));
  await tellHolders(books, id, kind);
}

/** Removes a file's sales, or those of its settlements that are unpaid. False if the file was in no state for it. */
export async function voidImport(
  books: Books,
  id: string,
  voidReason: string,
  from: ImportRow['status'][],
): Promise<boolean> {
  const file = await books.db
    .updateTable('posImports')
    .set({ status: 'voided', voidReason, nextDueAt: null })
    .where('id', '=', id)
    .where('status', 'in', from)
    .returning('kind')
    .executeTakeFirst();
  if (!file) return false;
  await tellHolders(books, id, file.kind);
  await books.db.deleteFrom('posSales').where('importId', '=', id).execute();
  await books.db
    .deleteFrom('posSettlements')
    .where('importId', '=', id)
    .where('status', '=', 'pending')
    .execute();
  await withdrawApproval(books, { kind: fileApproval.kind, subject: id }, 'The file was voided.');
  return true;
}

async function tellHolders(books: Books, importId: string, kind: ImportRow['kind']): Promise<void> {
  const named = books.db
    .selectFrom(kind === 'sales' ? 'posSales' : 'posSettlements')
    .select('terminalId')
    .distinct()
    .where('importId', '=', importId);
  const holders = await books.db
    .selectFrom('posTerminals')
    .select('userId')
    .where('terminalId', 'in', named)
    .where('linkedAt', 'is not', null)
    .execute();
  posChanged(
    books,
    holders.map(({ userId }) => userId),
  );
}

/** A deposit may back a corrected copy of its file too, but never more than its own amount in all. */
export async function requireMatchingDeposit(
  db: Db,
  { depositReference, depositKobo }: AcquirerDeposit,
  { read, fresh }: Record<'read' | 'fresh', PosTotals>,
): Promise<void> {
  const used = await db
    .selectFrom('posImports')
    .innerJoin('posSettlements', 'importId', 'posImports.id')
    .select(({ fn }) => ['depositKobo', fn.sum<Kobo>('netKobo').as('netKobo')])
    .where('depositReference', '=', depositReference)
    .groupBy('depositKobo')
    .executeTakeFirst();

  if (used && (used.depositKobo !== depositKobo || used.netKobo + fresh.netKobo > depositKobo))
    refuseField(
      'depositKobo',
      `Deposit ${depositReference} already backs ${formatNaira(used.netKobo)} of settlements, and cannot cover these too.`,
    );
  if (!used && depositKobo !== read.netKobo && depositKobo !== fresh.netKobo)
    refuseField(
      'depositKobo',
      `The deposit is ${formatNaira(depositKobo)}, but the file's net is ${formatNaira(read.netKobo)}.`,
    );
}
