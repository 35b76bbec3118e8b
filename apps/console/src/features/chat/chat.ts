import { MessagesSquare } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { Conversation } from './conversation.tsx';
import { InboxPage } from './inbox-page.tsx';

export const chat: ConsoleFeature = {
  pages: [
    {
      path: 'chats/:id?',
      title: 'Chats',
      Component: InboxPage,
      nav: { section: 'Queues', icon: MessagesSquare, queue: 'chats' },
    },
  ],
  customerPanels: [{ title: 'Chat', Component: Conversation }],
};
