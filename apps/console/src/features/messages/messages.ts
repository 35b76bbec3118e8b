import { MailWarning } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { CustomerNotices } from './customer-notices.tsx';
import { FailedMessagesPage } from './failed-messages-page.tsx';

export const messages: ConsoleFeature = {
  pages: [
    {
      path: 'failed-messages',
      title: 'Failed messages',
      role: 'operations',
      Component: FailedMessagesPage,
      nav: { section: 'Queues', icon: MailWarning, queue: 'failed-messages' },
    },
  ],
  customerPanels: [{ title: 'Notifications', Component: CustomerNotices }],
};
