import Type, { type Static } from 'typebox';
import { Closed, Done, Id, Instant, Nullable, Page, pageFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const AppNotification = Closed({
  id: Id,
  title: Type.String(),
  text: Type.String(),
  /** The app's path for the thing that it is about. */
  link: Nullable(Type.String()),
  isUnread: Type.Boolean(),
  createdAt: Instant,
});
export type AppNotification = Static<typeof AppNotification>;

export const notificationRoutes = {
  'GET /v1/notifications': {
    summary: 'What the customer has been told, newest first',
    access: 'customer',
    query: Closed(pageFields),
    response: Page(AppNotification),
  },
  'POST /v1/notifications/read': {
    summary: 'Mark a notification, and all before it, as read',
    access: 'customer',
    body: Closed({ upToId: Id }),
    response: Done,
  },
  'PUT /v1/push-token': {
    summary: 'Send notifications to this phone for as long as this sign-in lasts',
    access: 'customer',
    body: Closed({
      token: Type.String({
        pattern: '^Expo(nent)?PushToken\\[[^\\s\\]]{1,200}\\]$',
        description: 'an Expo push token',
      }),
    }),
    response: Done,
  },
} satisfies RouteTable;
