import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type PosFileReport, type PosTotals, Refusal } from '@naira/contract';
import { MINUTE_MS, countOf, formatNaira, later } from '@naira/rules';
import { withBooks } from '../../../ledger/locking.ts';
import { propose } from '../../../operations/approvals.ts';
import { logStaffAction } from '../../../operations/staff-log.ts';
import type { Context } from '../../../platform/context.ts';
import { toJson } from '../../../platform/database/tables.ts';
import type { StaffMember, UploadedFile } from '../../../platform/http/route.ts';
import { newId } from '../../../platform/ids.ts';
import { type Work, transact } from '../../../platform/work.ts';
import { readApart } from '../files/read-apart.ts';
import type { FileRows } from '../files/read-file.ts';
import type { ImportRow } from '../schema.ts';
import { posChanged } from '../terminal-rows.ts';
import { NO_TOTALS, checkRows } from './check-rows.ts';
import {
  type AcquirerDeposit,
  acceptImport,
  fileApproval,
  requireMatchingDeposit,
  voidImport,
} from './lifecycle.ts';
import { STORES } from './stores.ts';

const STORING_LEASE_MS = 5 * MINUTE_MS;
const LONGEST_FILE_NAME = 120;

export interface Upload<Kind extends keyof FileRows> {
  kind: Kind;
  file: UploadedFile;
  staff: StaffMember;
  dryRun?: boolean;
  listed?: number;
  deposit?: AcquirerDeposit;
}

/** Rows are stored in many short transactions, and no settlement counts until the last one accepts its file. */
export async function importFile<Kind extends keyof FileRows>(
  context: Context,
  upload: Upload<Kind>,
): Promise<PosFileReport & { rows: FileRows[Kind][] }> {
  const store = STORES[upload.kind];
  const contents = await readApart(context, upload.kind, upload.file.bytes);
  const unstored = { importId: null, approvalId: null };
  if (upload.dryRun)
    return { ...(await checkRows(context, store, contents, upload.listed)).report, ...unstored };

  const importId = await beginImport(context, upload);
  try {
    const { report, freshBatches } = await checkRows(context, store, contents, upload.listed);
    if (freshBatches.length === 0) return { ...report, ...unstored };
    if (upload.deposit) await requireMatchingDeposit(context.db, upload.deposit, report);
    for (const rows of freshBatches) {
      await transact(context, async (work) => {
        await renewLease(work, importId, report.fresh);
        await store.insert(work, rows, importId);
      });
      await letOthersRun();
    }
    return { ...report, importId, approvalId: await finishImport(context, upload, importId, report.fresh) };
  } finally {
    await discardIfUnfinished(context, importId);
  }
}

/** One file of a kind is stored at a time, on any node, so that none takes another's half-stored rows for repeats. */
async function beginImport(
  context: Context,
  { kind, file, staff, deposit }: Upload<keyof FileRows>,
): Promise<string> {
  const now = context.clock.now();
  const { id } = await context.db
    .insertInto('posImports')
    .values({
      ...deposit,
      id: newId(now),
      kind,
      fileName: [...file.name.replace(/\p{Cc}|\p{Cs}/gu, '')].slice(0, LONGEST_FILE_NAME).join(''),
      status: 'storing',
      totals: toJson(NO_TOTALS),
      uploadedBy: staff.id,
      nextDueAt: later(now, STORING_LEASE_MS),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Refusal('busy', 'Another file is being imported. Try again in a moment.'),
    );
  return id;
}

async function renewLease(work: Work, id: string, totals: PosTotals): Promise<void> {
  await work.db
    .updateTable('posImports')
    .set({ totals: toJson(totals), nextDueAt: later(work.now, STORING_LEASE_MS) })
    .where((where) => where.and({ id, status: 'storing' }))
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Refusal('conflict', 'The import was interrupted. Upload the file again.'),
    );
}

async function finishImport(
  context: Context,
  { kind, staff, deposit }: Upload<keyof FileRows>,
  importId: string,
  fresh: PosTotals,
): Promise<string | null> {
  if (kind === 'sales') {
    return withBooks(context, [], async (books) => {
      await acceptImport(books, importId, null);
      logStaffAction(books, staff, { action: `Imported ${fresh.count} POS sales`, subject: importId });
      return null;
    });
  }
  const approvalId = await propose(context, staff, fileApproval, {
    subject: importId,
    payload: { importId },
    summary: `Pay ${formatNaira(fresh.netKobo)} of POS settlements, from a file's ${countOf(fresh.count, 'new row')}`,
    reason: deposit
      ? `Check that the acquirer's deposit ${deposit.depositReference} of ${formatNaira(deposit.depositKobo)} has arrived.`
      : 'Settlement file',
  });
  await transact(context, async (work) => {
    const waiting: Partial<ImportRow> = { status: 'awaiting_approval', nextDueAt: null };
    await work.db
      .updateTable('posImports')
      .set(waiting)
      .where((where) => where.and({ id: importId, status: 'storing' }))
      .execute();
    posChanged(work);
  });
  return approvalId;
}

function discardIfUnfinished(context: Context, id: string): Promise<void> {
  return withBooks(context, [], async (books) => {
    if (await voidImport(books, id, '', ['storing']))
      await books.db.deleteFrom('posImports').where('id', '=', id).execute();
  });
}
