import type { ChatMessage, TransactionSummary } from '@naira/contract';
import { useEffect, useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { type Pages, useApiPages } from '../../api';
import { keptPhoto } from '../../device/kept-photos';
import type { Photo } from '../../device/photo-types';
import { useMarkRead } from '../../navigation';
import { type Outgoing, outgoing, removeFromQueue } from './queue';

/** A message as it is drawn, whether the server has it yet or not. */
export interface Line extends Pick<ChatMessage, 'clientId' | 'senderRole' | 'agentName' | 'text' | 'sentAt'> {
  state: ChatMessage['state'] | 'queued' | 'failed';
  photo: Photo | string | null;
  transaction: TransactionSummary | null;
  failure?: string;
}

/** Oldest first, with the queue at the end. */
export function useThread(): { lines: Line[]; query: Pages<ChatMessage>['query'] } {
  const { items, query } = useApiPages('GET /v1/chat/messages');
  const queue = useSnapshot(outgoing).queue as readonly Outgoing[];
  const reply = items.find((message) => message.senderRole === 'agent');
  useMarkRead('POST /v1/chat/read', reply?.state === 'sent' ? reply.id : undefined);
  useEffect(() => removeFromQueue((message) => hasArrived(message, items)), [items, queue]);

  const lines = useMemo(
    () => [
      ...items.map((message) => ({ ...message, photo: message.photoId })).reverse(),
      ...queue.filter((message) => !hasArrived(message, items)).map(queuedLine),
    ],
    [items, queue],
  );
  return { lines, query };
}

function hasArrived({ clientId, sent }: Outgoing, thread: ChatMessage[]): boolean {
  return thread.some((message) => message.clientId === clientId || (sent && message.id > sent.id));
}

function queuedLine({ clientId, text, photoName, transaction, queuedAt, sent, failure }: Outgoing): Line {
  return {
    clientId,
    text,
    failure,
    senderRole: 'user',
    agentName: null,
    sentAt: sent?.sentAt ?? queuedAt,
    state: sent ? 'sent' : failure ? 'failed' : 'queued',
    photo: photoName ? (keptPhoto(photoName) ?? null) : null,
    transaction: transaction ?? null,
  };
}
