import { LifeBuoy } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { CasesPage } from './cases-page.tsx';
import { CustomerCases } from './customer-cases.tsx';
import {
  LateSuccess,
  LowFloat,
  MismatchedEvent,
  OwedToFormerCustomer,
  StuckPayment,
} from './payment-cases.tsx';
import { SuspenseCase } from './suspense-case.tsx';

export const cases: ConsoleFeature = {
  pages: [
    {
      path: 'cases/:id?',
      title: 'Cases',
      Component: CasesPage,
      nav: { section: 'Queues', icon: LifeBuoy, queue: 'cases' },
    },
  ],
  customerPanels: [{ title: 'Cases', Component: CustomerCases }],
  caseKinds: {
    stuck_payment: { title: 'Stuck payment', Component: StuckPayment },
    disputed_success: { title: 'Disputed success', Component: StuckPayment },
    late_success: { title: 'Paid after its refund', Component: LateSuccess },
    mismatched_event: { title: 'Mismatched event', Component: MismatchedEvent },
    reconciliation: { title: 'Reconciliation difference', Component: MismatchedEvent },
    low_float: { title: 'Low balance at a provider', Component: LowFloat },
    suspense: { title: 'Money in suspense', Component: SuspenseCase },
    returned_after_deletion: {
      title: 'Money returned to a deleted account',
      Component: OwedToFormerCustomer,
    },
  },
};
