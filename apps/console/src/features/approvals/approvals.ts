import { UserRoundCheck } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { ApprovalsPage } from './approvals-page.tsx';

export const approvals: ConsoleFeature = {
  pages: [
    {
      path: 'approvals/:id?',
      title: 'Approvals',
      role: 'operations',
      Component: ApprovalsPage,
      nav: { section: 'Queues', icon: UserRoundCheck, queue: 'approvals' },
    },
  ],
};
