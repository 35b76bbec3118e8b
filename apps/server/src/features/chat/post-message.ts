import { readTransaction } from '../../ledger/read-transactions.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import { requireFile } from '../../platform/files/file-store.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import type { Work } from '../../platform/work.ts';
import { CHAT_PHOTO, type MessageRow, type ThreadRow } from './schema.ts';
import { changeThread, lockThread } from './threads.ts';

export interface NewMessage {
  clientId: string;
  text: string;
  photoId?: string;
  transactionId?: string;
  isNote?: boolean;
}

/** From the customer, unless `staff` is given. Answers the message's id; for a repeat, the first one's. */
export async function postMessage(
  work: Work,
  userId: string,
  given: NewMessage,
  staff?: StaffMember,
): Promise<string> {
  const thread = await lockThread(work, userId);
  const identity = { userId, clientId: given.clientId, senderRole: staff ? 'agent' : 'user' } as const;
  const earlier = await work.db
    .selectFrom('chatMessages')
    .select('id')
    .where((where) => where.and(identity))
    .executeTakeFirst();
  if (earlier) return earlier.id;

  await checkContent(work, userId, given);
  const sentAt = new Date(Math.max(work.now.getTime(), thread.writtenAt.getTime() + 1));
  const message: MessageRow = {
    ...identity,
    id: newId(sentAt),
    staffId: staff?.id ?? null,
    isNote: given.isNote ?? false,
    text: given.text.trim(),
    photoId: given.photoId ?? null,
    transactionId: given.transactionId ?? null,
    sentAt,
  };
  await work.db.insertInto('chatMessages').values(message).execute();
  await changeThread(work, userId, { writtenAt: sentAt, ...effectOn(thread, message) });
  if (!message.isNote) work.changed(userId, ['chat']);
  if (staff) {
    const action = message.isNote ? 'Left a note in the chat' : 'Replied in the chat';
    logStaffAction(work, staff, { action, userId, subject: message.id });
  }
  return message.id;
}

async function checkContent({ db }: Work, userId: string, given: NewMessage): Promise<void> {
  const { text, photoId, transactionId, isNote } = given;
  if (!text.trim() && !photoId && !transactionId) refuseField('text', 'Write a message or attach a photo.');
  // A customer can fetch any file that is theirs, so a photo could not stay private.
  if (isNote && photoId) refuseField('photoId', 'A private note takes no photo.');
  if (photoId) await requireFile(db, { id: photoId, userId, purpose: CHAT_PHOTO });
  if (transactionId) await readTransaction(db, { id: transactionId, userId });
}

function effectOn(thread: ThreadRow, { id, isNote, staffId }: MessageRow): Partial<ThreadRow> {
  if (isNote) return {};
  const reopened = { lastId: id, isClosed: false };
  return staffId
    ? { ...reopened, waitingId: null, assignedTo: thread.assignedTo ?? staffId }
    : { ...reopened, waitingId: thread.waitingId ?? id, lastFromUserId: id };
}
