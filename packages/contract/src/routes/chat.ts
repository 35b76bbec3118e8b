import { LONGEST_CHAT_MESSAGE } from '@naira/rules';
import Type, { type Static } from 'typebox';
import { Closed, Done, Id, Instant, List, Nullable, OneOf, Page, Text, pageFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { TransactionSummary } from './home.ts';
import { PHOTO_UPLOAD } from './uploads.ts';

export const ChatMessage = Closed({
  id: Id,
  /** A customer has one thread, whose id is their own. */
  threadId: Id,
  clientId: Id,
  senderRole: OneOf(['user', 'agent']),
  /** Customers are given the first name only. */
  agentName: Nullable(Type.String()),
  /** Between agents. The customer never gets one. */
  isNote: Type.Boolean(),
  text: Type.String(),
  photoId: Nullable(Id),
  /** Needs the reader's sign-in. */
  imageUrl: Nullable(Type.String()),
  transaction: Nullable(TransactionSummary),
  sentAt: Instant,
  /** Whether the other side has seen it. A message is `queued` only on the phone. */
  state: OneOf(['sent', 'read']),
});
export type ChatMessage = Static<typeof ChatMessage>;

const messageFields = {
  /** Made by the sender. Posting it again answers the first message. */
  clientId: Id,
  text: Text(LONGEST_CHAT_MESSAGE),
  photoId: Type.Optional(Id),
};

export const ChatThread = Closed({
  id: Id,
  customerName: Type.String(),
  phone: Type.String(),
  isClosed: Type.Boolean(),
  assignee: Nullable(Closed({ id: Id, name: Type.String() })),
  /** When the oldest unanswered message came. */
  waitingSince: Nullable(Instant),
  hasUnread: Type.Boolean(),
  lastText: Type.String(),
  lastSentAt: Instant,
});
export type ChatThread = Static<typeof ChatThread>;

export const InboxView = OneOf(['waiting', 'mine', 'open', 'closed']);
export type InboxView = Static<typeof InboxView>;

const readMarker = { body: Closed({ upToId: Id }), response: Done };
const messagePage = { query: Closed(pageFields), response: Page(ChatMessage) };

export const chatRoutes = {
  'GET /v1/chat/messages': {
    summary: 'The thread with support, newest first',
    access: 'customer',
    ...messagePage,
  },
  'POST /v1/chat/messages': {
    summary: 'Write to support, with a photo or a transaction if wanted',
    access: 'customer',
    body: Closed({ ...messageFields, transactionId: Type.Optional(Id) }),
    response: ChatMessage,
  },
  'POST /v1/chat/read': { summary: "Mark support's messages as read", access: 'customer', ...readMarker },
  'GET /ops/v1/chats': {
    summary: 'The inbox: waiting threads oldest first, others newest first',
    access: 'support',
    query: Closed({ view: Type.Optional(InboxView), ...pageFields }),
    response: Page(ChatThread),
  },
  'GET /ops/v1/chat-agents': {
    summary: 'The staff whom a thread can be assigned to',
    access: 'support',
    response: List(Closed({ id: Id, name: Type.String() })),
  },
  'GET /ops/v1/chats/:id': { summary: "A customer's thread", access: 'support', response: ChatThread },
  'GET /ops/v1/chats/:id/messages': {
    summary: "A thread's messages and private notes, newest first",
    access: 'support',
    ...messagePage,
  },
  'POST /ops/v1/chats/:id/messages': {
    summary: 'Reply, or leave a private note',
    access: 'support',
    body: Closed({ ...messageFields, isNote: Type.Optional(Type.Boolean()) }),
    response: ChatMessage,
  },
  'POST /ops/v1/chats/:id/read': {
    summary: "Mark the customer's messages as read",
    access: 'support',
    ...readMarker,
  },
  'POST /ops/v1/chats/:id/assignment': {
    summary: 'Give a thread to an agent, or to nobody',
    access: 'support',
    body: Closed({ staffId: Nullable(Id) }),
    response: Done,
  },
  'POST /ops/v1/chats/:id/close': {
    summary: 'Close a thread, unless the customer wrote after `upToId`; a new message reopens it',
    access: 'support',
    ...readMarker,
  },
  'POST /ops/v1/chats/:id/photos': {
    summary: 'Store a photo for a reply to name',
    access: 'support',
    upload: PHOTO_UPLOAD,
    response: Closed({ id: Id }),
  },
  'GET /ops/v1/chats/:id/photos/:photoId': {
    summary: 'A photo in a thread',
    access: 'support',
    response: { files: ['image/jpeg'] },
  },
} satisfies RouteTable;
