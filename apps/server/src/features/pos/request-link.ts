import { type BodyOf, Refusal } from '@naira/contract';
import { MOST_TERMINALS, parseSerial, parseTerminalId, plainText } from '@naira/rules';
import { requireStaying } from '../../identity/customers.ts';
import type { Books } from '../../ledger/books.ts';
import { newId } from '../../platform/ids.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { type Codes, lockLinks, openLinksTo, requireFree } from './links.ts';
import type { TerminalRow } from './schema.ts';
import { posChanged } from './terminal-rows.ts';

/** Anyone can read a serial number, so a request neither grants anything nor keeps the real owner out. */
export async function requestLink(
  books: Books,
  userId: string,
  typed: BodyOf<'POST /v1/pos/terminals'>,
): Promise<TerminalRow> {
  const codes = parseCodes(typed);
  await lockLinks(books);
  await requireStaying(books.db, userId, 'link a terminal');
  const rivals = await openLinksTo(books, codes);
  const own = rivals.find((link) => link.userId === userId);
  if (own?.serial === codes.serial && own.terminalId === codes.terminalId) return own;
  if (own) throw new Refusal('conflict', `You already added this as "${own.label}". Unlink that first.`);
  requireFree(rivals);

  const held = await books.db
    .selectFrom('posTerminals')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '!=', 'unlinked')
    .execute();
  if (held.length >= MOST_TERMINALS) {
    throw new Refusal('limit_exceeded', `You can have at most ${MOST_TERMINALS} terminals.`);
  }
  posChanged(books, [userId]);
  const label = plainText(typed.label ?? '') || `POS ${codes.terminalId}`;
  return books.db
    .insertInto('posTerminals')
    .values({ ...codes, id: newId(books.now), userId, label, status: 'pending_link', createdAt: books.now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

function parseCodes(typed: Codes): Codes {
  const [serial, terminalId] = [parseSerial(typed.serial), parseTerminalId(typed.terminalId)];
  if (!serial) refuseField('serial', 'Enter the letters and digits of the serial number.');
  if (!terminalId) refuseField('terminalId', 'A terminal ID is letters and digits, usually 8.');
  return { serial, terminalId };
}
