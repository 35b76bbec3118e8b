import type { ChatMessage } from '@naira/contract';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    chatThreads: ThreadRow;
    chatMessages: MessageRow;
  }
}

export const CHAT_PHOTO = 'chat_photo';

/** Its row lock puts a thread's messages in order. The ids here are of messages. */
export interface ThreadRow {
  userId: string;
  isClosed: boolean;
  assignedTo: string | null;
  /** The customer's oldest unanswered message. */
  waitingId: string | null;
  /** The newest message that is not a note, and the newest from the customer. */
  lastId: string | null;
  lastFromUserId: string | null;
  readByUserId: string | null;
  readByAgentId: string | null;
  /** Of any message or note. The next one is stamped later, whatever its node's clock says. */
  writtenAt: Date;
}

export interface MessageRow {
  id: string;
  userId: string;
  clientId: string;
  senderRole: ChatMessage['senderRole'];
  staffId: string | null;
  isNote: boolean;
  text: string;
  photoId: string | null;
  transactionId: string | null;
  sentAt: Date;
}

export const chatSchema = `
create table chat_threads (
  user_id uuid primary key references users,
  is_closed boolean not null,
  assigned_to uuid references staff,
  waiting_id uuid,
  last_id uuid,
  last_from_user_id uuid,
  read_by_user_id uuid,
  read_by_agent_id uuid,
  written_at timestamptz not null
);
create index on chat_threads (waiting_id) where waiting_id is not null;
create index on chat_threads (is_closed, last_id);
create index on chat_threads (assigned_to, last_id) where assigned_to is not null;

create table chat_messages (
  id uuid primary key,
  user_id uuid not null references chat_threads on delete cascade,
  client_id uuid not null,
  sender_role text not null check (sender_role in ('user', 'agent')),
  staff_id uuid references staff,
  is_note boolean not null,
  text text not null,
  photo_id uuid,
  transaction_id uuid,
  sent_at timestamptz not null,
  unique (user_id, sender_role, client_id)
);
create index on chat_messages (user_id, id);
`;
