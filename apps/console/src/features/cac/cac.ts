import { Briefcase } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { CustomerFilings, FilingsPage } from './filing-lists.tsx';

export const cac: ConsoleFeature = {
  pages: [
    {
      path: 'cac/:id?',
      title: 'CAC filings',
      Component: FilingsPage,
      nav: { section: 'Queues', icon: Briefcase, queues: ['cac'] },
    },
  ],
  customerPanels: [{ title: 'CAC', Component: CustomerFilings }],
};
