import type { NamedPerson, StaffCacFiling } from '@naira/contract';
import { OPEN_CAC_STATUSES } from '@naira/rules';
import type { SelectQueryBuilder } from 'kysely';
import { namedCustomer } from '../../identity/named-people.ts';
import { logStaffActionAlone } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { readFile } from '../../platform/files/file-store.ts';
import { type Route, type StaffMember, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { certificateOf, checkCertificate } from './certificate.ts';
import { documentIdsOf } from './check-details.ts';
import { actOnFiling, approve, decide } from './decide.ts';
import { presentFiling, readFiling } from './filing-rows.ts';
import type { FilingRow } from './schema.ts';

export const staffRoutes: Route[] = [
  route('GET /ops/v1/cac/filings', ({ db }, { query }) => {
    let filings = ownedFilings(db);
    if (query.status) filings = filings.where('status', '=', query.status);
    if (query.userId) filings = filings.where('userId', '=', query.userId);
    const oldestFirst = OPEN_CAC_STATUSES.some((status) => status === query.status);
    return pageOf(filings, query, (row) => presentFiling(row), { oldestFirst });
  }),
  route('GET /ops/v1/cac/filings/:id', ({ db }, { params }) => showFiling(db, params.id)),

  route('GET /ops/v1/cac/filings/:id/documents/:fileId', async (context, { staff, params }) => {
    const filing = await readFiling(context.db, { id: params.id });
    if (!documentIdsOf(filing.persons).includes(params.fileId)) throw notFound('document')();
    const { purpose, contentType, bytes } = await readFile(context, { id: params.fileId });
    await logLook(context, staff, filing, purpose === 'signature' ? 'a signature' : 'an ID photo');
    return { contentType, body: bytes };
  }),
  route('GET /ops/v1/cac/filings/:id/certificate', async (context, { staff, params }) => {
    const filing = await readFiling(context.db, params);
    const certificate = await certificateOf(context, filing);
    await logLook(context, staff, filing, 'the certificate');
    return certificate;
  }),

  route('POST /ops/v1/cac/filings/:id/decision', async (context, { staff, params: { id }, body }) => {
    await actOnFiling(context, { staff, id, reason: body.note }, (books, filing) =>
      decide(books, filing, body),
    );
    return showFiling(context.db, id);
  }),
  route('POST /ops/v1/cac/filings/:id/approval', async (context, { staff, params: { id }, query, file }) => {
    const certificate = await checkCertificate(file.bytes);
    await actOnFiling(context, { staff, id, reason: query.reason }, (books, filing) =>
      approve(books, filing, { ...query, certificate }),
    );
    return showFiling(context.db, id);
  }),
];

function ownedFilings(db: Db): SelectQueryBuilder<Tables, 'cacFilings', FilingRow & { owner: NamedPerson }> {
  return db
    .selectFrom('cacFilings')
    .selectAll()
    .select(namedCustomer<NamedPerson>('cacFilings.userId').as('owner'));
}

async function showFiling(db: Db, id: string): Promise<StaffCacFiling> {
  return presentFiling(
    await ownedFilings(db).where('id', '=', id).executeTakeFirstOrThrow(notFound('filing')),
  );
}

function logLook(context: Context, staff: StaffMember, filing: FilingRow, what: string): Promise<void> {
  const entry = { action: `Looked at ${what} in a CAC filing`, userId: filing.userId, subject: filing.id };
  return logStaffActionAlone(context, staff, entry);
}
