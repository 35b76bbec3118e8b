import type { ChatMessage, TransactionSummary } from '@naira/contract';
import { Refusal, Unreachable } from '@naira/contract/client';
import { v4 as newId } from 'uuid';
import { change, messageOf, uploadPhoto } from '../../api';
import { dropPhoto, keepPhoto, keptPhoto } from '../../device/kept-photos';
import type { Photo } from '../../device/photo-types';
import { serverNow, storedState } from '../../state';

export interface Draft {
  text: string;
  /** Of a photo kept on the phone. */
  photoName?: string;
  transaction?: TransactionSummary;
}

export interface Outgoing extends Draft {
  clientId: string;
  queuedAt: string;
  photoId?: string;
  /** The server's acknowledgement. It stands in for the message until the thread has been read again. */
  sent?: ChatMessage;
  /** Why it can never be sent. */
  failure?: string;
}

const PASSING_REFUSALS = ['rate_limited', 'busy', 'unauthenticated'];

/** One store, so that a message moves from the draft to the queue in a way that no restart can lose. */
export const outgoing = storedState<{ draft: Draft; queue: Outgoing[] }>('chat', () => ({
  draft: { text: '' },
  queue: [],
}));

export function attachPayment(payment?: TransactionSummary): void {
  if (!payment) return void delete outgoing.draft.transaction;
  // A whole transaction may hold a token, which has no place here.
  const { id, type, category, direction, amountKobo, status, counterparty, narration, createdAt } = payment;
  outgoing.draft.transaction = {
    id,
    type,
    category,
    direction,
    amountKobo,
    status,
    counterparty: { ...counterparty },
    narration,
    createdAt,
  };
}

export async function attachPhoto(photo?: Photo): Promise<void> {
  const photoName = photo && newId();
  if (photo && photoName) await keepPhoto(photoName, photo);
  if (outgoing.draft.photoName) dropPhoto(outgoing.draft.photoName);
  outgoing.draft.photoName = photoName;
}

export function queueDraft(text: string): void {
  outgoing.queue.push({
    ...outgoing.draft,
    text: text.trim(),
    clientId: newId(),
    queuedAt: serverNow().toISOString(),
  });
  outgoing.draft = { text: '' };
}

export function removeFromQueue(isRemoved: (message: Outgoing) => boolean): void {
  const removed = outgoing.queue.filter(isRemoved);
  if (removed.length === 0) return;
  outgoing.queue = outgoing.queue.filter((message) => !isRemoved(message));
  for (const { photoName } of removed) if (photoName) dropPhoto(photoName);
}

export function isWaiting({ sent, failure }: Pick<Outgoing, 'sent' | 'failure'>): boolean {
  return !sent && !failure;
}

let isSending = false;

/** Sends one message at a time, and the next only when that is acknowledged, so they arrive in order. */
export async function sendQueue(): Promise<void> {
  if (isSending) return;
  isSending = true;
  for (let next = outgoing.queue.find(isWaiting); next; next = outgoing.queue.find(isWaiting)) {
    try {
      await advance(next);
    } catch (error) {
      if (mayPass(error)) break;
      next.failure = messageOf(error);
    }
  }
  isSending = false;
}

async function advance(message: Outgoing): Promise<void> {
  const { clientId, text, photoName, photoId, transaction } = message;
  if (photoName && !photoId) {
    const photo = keptPhoto(photoName);
    if (!photo) throw new Refusal('not_found', 'The photo is no longer on this phone.');
    message.photoId = await uploadPhoto(photo, 'chat_photo');
    return;
  }
  message.sent = await change('POST /v1/chat/messages', {
    body: { clientId, text, photoId, transactionId: transaction?.id },
  });
}

function mayPass(error: unknown): boolean {
  return error instanceof Unreachable || (error instanceof Refusal && PASSING_REFUSALS.includes(error.code));
}
