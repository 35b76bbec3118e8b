import { type PosImport, type QueryOf, Refusal } from '@naira/contract';
import { kobo, plainText } from '@naira/rules';
import { type SelectQueryBuilder, sql } from 'kysely';
import { withBooks } from '../../../ledger/locking.ts';
import { logStaffAction } from '../../../operations/staff-log.ts';
import type { Context } from '../../../platform/context.ts';
import { pageOf } from '../../../platform/database/paging.ts';
import type { Db, Tables } from '../../../platform/database/tables.ts';
import { type Route, route } from '../../../platform/http/route.ts';
import { notFound } from '../../../platform/not-found.ts';
import { refuseField } from '../../../platform/refuse-field.ts';
import type { ImportRow } from '../schema.ts';
import { importFile } from './import-file.ts';
import { type AcquirerDeposit, voidImport } from './lifecycle.ts';

type ShownImport = ImportRow & { unpaidCount: number; uploader: string };

export const importRoutes: Route[] = [
  route('POST /ops/v1/pos/settlement-files', (context, { staff, query, file }) =>
    importFile(context, { ...query, kind: 'settlements', file, staff, deposit: depositIn(context, query) }),
  ),
  route('POST /ops/v1/pos/sales-files', (context, { staff, query, file }) =>
    importFile(context, { ...query, kind: 'sales', file, staff }),
  ),
  route('GET /ops/v1/pos/imports', ({ db }, { query }) => pageOf(selectImports(db), query, presentImport)),
  route('GET /ops/v1/pos/imports/:id', ({ db }, { params }) => readImport(db, params.id)),
  route('POST /ops/v1/pos/imports/:id/void', (context, { staff, params: { id }, body: { reason } }) =>
    withBooks(context, [], async (books) => {
      await books.db.selectFrom('posImports').select('id').where('id', '=', id).forNoKeyUpdate().execute();
      const { kind, unpaidCount } = await readImport(books.db, id);
      const hasRows = kind === 'sales' || unpaidCount > 0;
      if (!hasRows || !(await voidImport(books, id, reason, ['awaiting_approval', 'accepted']))) {
        throw new Refusal(
          'conflict',
          'This file has nothing left to void. Correct a paid settlement with an adjustment.',
        );
      }
      logStaffAction(books, staff, { action: `Voided a file of POS ${kind}`, subject: id, reason });
      return readImport(books.db, id);
    }),
  ),
];

function depositIn(
  { settings }: Context,
  { dryRun, depositReference, depositKobo }: QueryOf<'POST /ops/v1/pos/settlement-files'>,
): AcquirerDeposit | undefined {
  if (depositReference && depositKobo !== undefined) {
    return { depositReference: plainText(depositReference).toUpperCase(), depositKobo: kobo(depositKobo) };
  }
  if (dryRun || settings.mode === 'sandbox') return undefined;
  refuseField(
    depositReference ? 'depositKobo' : 'depositReference',
    "Give the reference and amount of the acquirer's deposit for this file.",
  );
}

function selectImports(db: Db): SelectQueryBuilder<Tables, 'posImports', ShownImport> {
  return db
    .selectFrom('posImports')
    .selectAll()
    .select([
      sql<number>`(select count(*) from pos_settlements where import_id = pos_imports.id and status = 'pending')`.as(
        'unpaidCount',
      ),
      sql<string>`(select name from staff where id = uploaded_by)`.as('uploader'),
    ]);
}

async function readImport(db: Db, id: string): Promise<PosImport> {
  return presentImport(
    await selectImports(db).where('id', '=', id).executeTakeFirstOrThrow(notFound('file')),
  );
}

function presentImport({ uploader, nextDueAt, createdAt, ...file }: ShownImport): PosImport {
  const paysAt = file.status === 'accepted' ? nextDueAt : null;
  return {
    ...file,
    uploadedBy: uploader,
    nextDueAt: paysAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}
