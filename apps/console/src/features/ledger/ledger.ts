import { Scale } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { LedgerPage } from './ledger-page.tsx';

export const ledger: ConsoleFeature = {
  pages: [
    {
      path: 'ledger',
      title: 'Ledger',
      role: 'operations',
      Component: LedgerPage,
      nav: { section: 'Money', icon: Scale },
    },
  ],
};
