import { UserRoundX } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { DeletionsPage } from './deletions-page.tsx';

export const deletions: ConsoleFeature = {
  pages: [
    {
      path: 'deletions/:id?',
      title: 'Deletions',
      Component: DeletionsPage,
      nav: { section: 'Queues', icon: UserRoundX, queue: 'deletions' },
    },
  ],
};
