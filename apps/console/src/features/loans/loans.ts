import { CalendarX, HandCoins } from 'lucide-react';
import { lazy } from 'react';
import type { ConsoleFeature } from '../../feature.ts';
import { CustomerLoans } from './customer-loans.tsx';

// These pages draw charts, whose library is large.
const LoansPage = lazy(async () => ({ default: (await import('./loans-page.tsx')).LoansPage }));
const ArrearsPage = lazy(async () => ({ default: (await import('./arrears-page.tsx')).ArrearsPage }));

const LOAN = { title: 'The loan', pathOf: (id: string): string => `/loans/${id}` };

export const loans: ConsoleFeature = {
  pages: [
    {
      path: 'loans/:id?',
      title: 'Loans',
      Component: LoansPage,
      nav: { section: 'Queues', icon: HandCoins, queue: 'loans' },
    },
    { path: 'arrears', title: 'Arrears', Component: ArrearsPage, nav: { section: 'Money', icon: CalendarX } },
  ],
  customerPanels: [{ title: 'Loans', Component: CustomerLoans }],
  subjects: { loan_disbursal: LOAN, loan_repay: LOAN },
};
