import { MailWarning } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { CustomerNotices, FailedMessagesPage } from './notices.tsx';

export const messages: ConsoleFeature = {
  pages: [
    {
      path: 'failed-messages',
      title: 'Failed messages',
      role: 'operations',
      Component: FailedMessagesPage,
      nav: { section: 'Queues', icon: MailWarning, queues: ['failed-messages'] },
    },
  ],
  customerPanels: [{ title: 'Notifications', Component: CustomerNotices }],
};
