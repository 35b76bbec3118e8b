import { Calculator, FileSpreadsheet } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { CustomerTerminals } from './customer-terminals.tsx';
import { FilesPage } from './files-page.tsx';
import { TerminalsPage } from './terminals-page.tsx';

export const pos: ConsoleFeature = {
  pages: [
    {
      path: 'terminals/:id?',
      title: 'POS terminals',
      Component: TerminalsPage,
      nav: { section: 'Queues', icon: Calculator, queue: 'pos' },
    },
    {
      path: 'pos-files',
      title: 'POS files',
      role: 'operations',
      Component: FilesPage,
      nav: { section: 'Money', icon: FileSpreadsheet },
    },
  ],
  customerPanels: [{ title: 'POS', Component: CustomerTerminals }],
  subjects: {
    terminal_link: { title: 'The terminal', pathOf: (id) => `/terminals/${id}` },
    pos_settlement_file: { title: 'The imported files', pathOf: () => '/pos-files' },
  },
};
