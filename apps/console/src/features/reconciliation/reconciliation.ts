import { GitCompareArrows } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { ReconciliationPage } from './reconciliation-page.tsx';

export const reconciliation: ConsoleFeature = {
  pages: [
    {
      path: 'reconciliation',
      title: 'Reconciliation',
      role: 'operations',
      Component: ReconciliationPage,
      nav: { section: 'Money', icon: GitCompareArrows },
    },
  ],
};
