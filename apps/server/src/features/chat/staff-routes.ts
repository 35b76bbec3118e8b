import { Refusal } from '@naira/contract';
import { readMember } from '../../identity/staff/members.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import { cleanPhoto } from '../../platform/files/clean-photo.ts';
import { readFile, storeFile } from '../../platform/files/file-store.ts';
import { DONE, type Route, route } from '../../platform/http/route.ts';
import { transact } from '../../platform/work.ts';
import { readInbox, readThread } from './inbox.ts';
import { postMessage } from './post-message.ts';
import { readMessage, readMessages } from './read-messages.ts';
import { CHAT_PHOTO } from './schema.ts';
import { changeThread, lockThread, markRead } from './threads.ts';

export const staffRoutes: Route[] = [
  route('GET /ops/v1/chats', ({ db }, { staff, query }) =>
    readInbox(db, { view: 'waiting', ...query, staffId: staff.id }),
  ),
  route('GET /ops/v1/chat-agents', async ({ db }) => ({
    items: await db
      .selectFrom('staff')
      .select(['id', 'name'])
      .where('disabledAt', 'is', null)
      .orderBy('name')
      .execute(),
  })),
  route('GET /ops/v1/chats/:id', ({ db }, { params }) => readThread(db, params.id)),
  route('GET /ops/v1/chats/:id/messages', ({ db }, { params, query }) =>
    readMessages(db, params.id, 'agent', query),
  ),
  route('POST /ops/v1/chats/:id/messages', (context, { staff, params, body }) =>
    transact(context, async (work) =>
      readMessage(work.db, params.id, 'agent', await postMessage(work, params.id, body, staff)),
    ),
  ),
  route('POST /ops/v1/chats/:id/read', async (context, { params, body }) => {
    await transact(context, (work) => markRead(work, params.id, 'agent', body.upToId));
    return DONE;
  }),
  route('POST /ops/v1/chats/:id/assignment', (context, { staff, params, body }) =>
    transact(context, async (work) => {
      const name = body.staffId ? (await readMember(work.db, body.staffId)).name : 'nobody';
      await lockThread(work, params.id);
      await changeThread(work, params.id, { assignedTo: body.staffId });
      logStaffAction(work, staff, { action: `Assigned the chat to ${name}`, userId: params.id });
      return DONE;
    }),
  ),
  route('POST /ops/v1/chats/:id/close', (context, { staff, params, body }) =>
    transact(context, async (work) => {
      const { lastFromUserId } = await lockThread(work, params.id);
      if ((lastFromUserId ?? '') > body.upToId.toLowerCase()) {
        throw new Refusal('conflict', 'The customer has just written again. Read that first.');
      }
      await markRead(work, params.id, 'agent', body.upToId);
      await changeThread(work, params.id, { isClosed: true, waitingId: null, assignedTo: null });
      logStaffAction(work, staff, { action: 'Closed the chat', userId: params.id });
      return DONE;
    }),
  ),
  route('POST /ops/v1/chats/:id/photos', async (context, { params, file }) => {
    const photo = { purpose: CHAT_PHOTO, contentType: 'image/jpeg', bytes: await cleanPhoto(file.bytes) };
    return transact(context, async (work) => {
      const { userId } = await lockThread(work, params.id);
      return { id: await storeFile(context, { ...photo, userId }, work.db) };
    });
  }),
  route('GET /ops/v1/chats/:id/photos/:photoId', async (context, { params }) => {
    const photo = await readFile(context, { id: params.photoId, userId: params.id, purpose: CHAT_PHOTO });
    return { contentType: photo.contentType, body: photo.bytes };
  }),
];
