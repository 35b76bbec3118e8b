import type { ChatMessage } from '@naira/contract';
import { summariseTransaction } from '../../ledger/present-transaction.ts';
import { type Page, type Paging, pageOf } from '../../platform/database/paging.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/not-found.ts';
import type { MessageRow } from './schema.ts';
import type { Side } from './threads.ts';

type Selection = Paging & { id?: string };

/** A thread as one side sees it, newest first. */
export async function readMessages(
  db: Db,
  userId: string,
  reader: Side,
  { id, ...paging }: Selection,
): Promise<Page<ChatMessage>> {
  let query = db
    .selectFrom('chatMessages as message')
    .innerJoin('chatThreads as thread', 'thread.userId', 'message.userId')
    .leftJoin('staff', 'staff.id', 'message.staffId')
    .selectAll('message')
    .select(['staff.name as agentName', 'readByUserId', 'readByAgentId'])
    .where('message.userId', '=', userId);
  if (reader === 'user') query = query.where('isNote', '=', false);
  if (id) query = query.where('message.id', '=', id);
  const { items, nextCursor } = await pageOf(query, paging, (row) => row, { idColumn: 'message.id' });

  const attachedIds = anyOf(items.flatMap((row) => row.transactionId ?? []));
  const attached = await db.selectFrom('transactions').selectAll().where('id', '=', attachedIds).execute();
  return {
    nextCursor,
    items: items.map((row) => {
      const transaction = attached.find((candidate) => candidate.id === row.transactionId);
      const readId = row.senderRole === 'user' ? row.readByAgentId : row.readByUserId;
      return {
        id: row.id,
        threadId: userId,
        clientId: row.clientId,
        senderRole: row.senderRole,
        agentName: (reader === 'user' ? row.agentName?.split(' ')[0] : row.agentName) ?? null,
        isNote: row.isNote,
        text: row.text,
        photoId: row.photoId,
        imageUrl: imageUrlOf(row, reader),
        transaction: transaction ? summariseTransaction(transaction) : null,
        sentAt: row.sentAt.toISOString(),
        state: row.id <= (readId ?? '') ? 'read' : 'sent',
      };
    }),
  };
}

export async function readMessage(db: Db, userId: string, reader: Side, id: string): Promise<ChatMessage> {
  const [message] = (await readMessages(db, userId, reader, { id })).items;
  if (!message) throw notFound('message')();
  return message;
}

function imageUrlOf({ userId, photoId }: MessageRow, reader: Side): string | null {
  if (!photoId) return null;
  return reader === 'user' ? `/v1/uploads/${photoId}` : `/ops/v1/chats/${userId}/photos/${photoId}`;
}
