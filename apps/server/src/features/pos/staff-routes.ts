import type { OwnedPosTerminal, PosTerminal } from '@naira/contract';
import { parseSerial } from '@naira/rules';
import { readNames } from '../../identity/named-people.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { propose } from '../../operations/approvals.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import { type Route, type StaffMember, route } from '../../platform/http/route.ts';
import { declineLink, endLink, linkApproval, requireWaiting } from './links.ts';
import type { TerminalRow } from './schema.ts';
import { listDays } from './takings.ts';
import { presentTerminal, presentTerminals, readTerminal } from './terminal-rows.ts';

const MOST_OTHER_LINKS = 20;

export const staffRoutes: Route[] = [
  route('GET /ops/v1/pos/terminals', async (context, { query }) => {
    let links = context.db.selectFrom('posTerminals').selectAll();
    if (query.status) links = links.where('status', '=', query.status);
    if (query.userId) links = links.where('userId', '=', query.userId);
    if (query.code) {
      const code = parseSerial(query.code) ?? '';
      links = links.where((where) => where.or({ serial: code, terminalId: code }));
    }
    const page = await pageOf(links, query, (row) => row, { oldestFirst: query.status === 'pending_link' });
    return { ...page, items: await withOwners(context, page.items) };
  }),
  route('GET /ops/v1/pos/terminals/:id', async (context, { params }) => {
    const link = await readTerminal(context.db, params);
    const rivals = await context.db
      .selectFrom('posTerminals')
      .selectAll()
      .where((where) => where.or({ serial: link.serial, terminalId: link.terminalId }))
      .where('id', '!=', link.id)
      .orderBy('id', 'desc')
      .limit(MOST_OTHER_LINKS)
      .execute();
    const [terminal, ...others] = await withOwners(context, [link, ...rivals]);
    return { terminal: terminal as OwnedPosTerminal, others };
  }),
  route('GET /ops/v1/pos/terminals/:id/days', async ({ db }, { params, query }) =>
    listDays(db, await readTerminal(db, params), query),
  ),
  route('POST /ops/v1/pos/terminals/:id/decision', async (context, { staff, params: { id }, body }) => {
    const { approve, note: reason = '' } = body;
    if (!approve) {
      const entry = { id, action: 'Declined a POS terminal', reason };
      const declined = await actOnLink(context, staff, entry, (books) => declineLink(books, id, reason));
      return { ...declined, approvalId: null };
    }
    const { userId, terminalId } = requireWaiting(await readTerminal(context.db, { id }));
    const summary = `Link POS terminal ${terminalId} to the customer, who is then paid its takings`;
    const proposal = { userId, subject: id, summary, reason, payload: { id } };
    const approvalId = await propose(context, staff, linkApproval, proposal);
    return { ...(await presentTerminal(context, await readTerminal(context.db, { id }))), approvalId };
  }),
  route('POST /ops/v1/pos/terminals/:id/unlink', (context, { staff, params: { id }, body: { reason } }) =>
    actOnLink(context, staff, { id, action: 'Unlinked a POS terminal', reason }, (books) =>
      endLink(books, id, reason),
    ),
  ),
];

async function actOnLink(
  context: Context,
  staff: StaffMember,
  { id, ...entry }: { id: string; action: string; reason: string },
  act: (books: Books) => Promise<TerminalRow>,
): Promise<PosTerminal> {
  const { userId } = await readTerminal(context.db, { id });
  const link = await withBooks(context, [userId], (books) => {
    logStaffAction(books, staff, { ...entry, userId, subject: id });
    return act(books);
  });
  return presentTerminal(context, link);
}

async function withOwners(context: Context, links: TerminalRow[]): Promise<OwnedPosTerminal[]> {
  const nameOf = await readNames(
    context.db,
    links.map((link) => link.userId),
  );
  return (await presentTerminals(context, links)).map((terminal) => ({
    ...terminal,
    customer: { id: terminal.userId, name: nameOf(terminal.userId) },
  }));
}
