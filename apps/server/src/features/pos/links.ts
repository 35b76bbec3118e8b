import { Refusal } from '@naira/contract';
import { addDays } from '@naira/rules';
import { sql } from 'kysely';
import { requireStaying } from '../../identity/customers.ts';
import type { Books } from '../../ledger/books.ts';
import type { GuardedAction } from '../../operations/approvals.ts';
import { notify } from '../../operations/notify.ts';
import { lockName } from '../../platform/database/named-lock.ts';
import type { TerminalRow } from './schema.ts';
import { EARLIEST_DAY, LATEST_DAY, posChanged, readTerminal } from './terminal-rows.ts';

export type Codes = Pick<TerminalRow, 'serial' | 'terminalId'>;

/** Links change seldom, and one change reads several rows, so they take turns. */
export async function lockLinks(books: Books): Promise<void> {
  await lockName(books.db, 'pos links');
}

/** A link decides whose balance the takings reach, so one person alone could send them to a friend. */
export const linkApproval: GuardedAction<{ id: string }> = {
  kind: 'terminal_link',
  approverRole: 'operations',
  liveModeOnly: true,
  apply: (books, { id }) => confirmLink(books, id),
};

export function requireWaiting(link: TerminalRow): TerminalRow {
  if (link.status !== 'pending_link') throw new Refusal('conflict', 'This request is no longer waiting.');
  return link;
}

export async function declineLink(books: Books, id: string, note: string): Promise<TerminalRow> {
  await lockLinks(books);
  requireWaiting(await readTerminal(books.db, { id }));
  return endLink(books, id, note.trim() || 'We could not confirm that this terminal is yours.');
}

async function confirmLink(books: Books, id: string): Promise<void> {
  await lockLinks(books);
  const link = requireWaiting(await readTerminal(books.db, { id }));
  await requireStaying(books.db, link.userId, 'link a terminal');
  const rivals = (await openLinksTo(books, link)).filter((rival) => rival.id !== id);
  requireFree(rivals);
  for (const rival of rivals)
    await endLink(books, rival.id, 'The terminal was confirmed as belonging to someone else.');

  // Today's takings go to whoever holds the link last today.
  const earlier = await books.db
    .updateTable('posTerminals')
    .set({ lastDay: sql`least(last_day, ${addDays(books.today, -1)})` })
    .where('terminalId', '=', link.terminalId)
    .where('lastDay', 'is not', null)
    .returning('userId')
    .execute();
  posChanged(
    books,
    earlier.map((holder) => holder.userId),
  );
  tell(books, link, 'Terminal linked', 'is linked. Its takings are paid into your balance at 00:30.');
  await saveLink(books, link, {
    status: 'active',
    linkedAt: books.now,
    firstDay: earlier.length === 0 ? EARLIEST_DAY : books.today,
    lastDay: LATEST_DAY,
  });
}

/** A `note` is staff's reason. Days already traded stay with the link, and are still paid. */
export async function endLink(books: Books, id: string, note: string | null = null): Promise<TerminalRow> {
  await lockLinks(books);
  const link = await readTerminal(books.db, { id });
  if (link.status === 'unlinked') return link;
  const wasActive = link.status === 'active';
  if (wasActive)
    tell(
      books,
      link,
      'Terminal unlinked',
      `is unlinked. ${note ?? 'Takings after today will not be paid to you.'}`,
    );
  else if (note) tell(books, link, 'Terminal not linked', `was not linked. ${note}`);
  return saveLink(books, link, {
    status: 'unlinked',
    note,
    unlinkedAt: books.now,
    lastDay: wasActive ? books.today : null,
  });
}

export function saveLink(
  books: Books,
  { id, userId }: TerminalRow,
  changes: Partial<TerminalRow>,
): Promise<TerminalRow> {
  posChanged(books, [userId]);
  return books.db
    .updateTable('posTerminals')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function openLinksTo(books: Books, { serial, terminalId }: Codes): Promise<TerminalRow[]> {
  return books.db
    .selectFrom('posTerminals')
    .selectAll()
    .where((where) => where.or({ serial, terminalId }))
    .where('status', '!=', 'unlinked')
    .execute();
}

export function requireFree(links: TerminalRow[]): void {
  if (links.some((link) => link.status === 'active')) {
    throw new Refusal(
      'conflict',
      'This terminal is linked to another account. If it is yours, chat with support.',
    );
  }
}

function tell(books: Books, { id, userId, terminalId }: TerminalRow, title: string, news: string): void {
  notify(books, {
    userId,
    title,
    text: `POS terminal ${terminalId} ${news}`,
    link: `/pos/${id}`,
    channels: ['sms'],
  });
}
