import { Briefcase } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { CustomerFilings } from './customer-filings.tsx';
import { FilingsPage } from './filings-page.tsx';

export const cac: ConsoleFeature = {
  pages: [
    {
      path: 'cac/:id?',
      title: 'CAC filings',
      Component: FilingsPage,
      nav: { section: 'Queues', icon: Briefcase, queue: 'cac' },
    },
  ],
  customerPanels: [{ title: 'CAC', Component: CustomerFilings }],
  subjects: { cac_fee: { title: 'The filing', pathOf: (id) => `/cac/${id}` } },
};
