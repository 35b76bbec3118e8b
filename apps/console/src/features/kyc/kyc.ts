import { ScanFace } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { CustomerChecks } from './customer-checks.tsx';
import { IdentityReview } from './identity-review.tsx';
import { KycPage } from './kyc-page.tsx';

export const kyc: ConsoleFeature = {
  pages: [
    {
      path: 'kyc/:id?',
      title: 'Identity checks',
      Component: KycPage,
      nav: { section: 'Queues', icon: ScanFace, queue: 'kyc' },
    },
  ],
  customerPanels: [{ title: 'Identity', Component: CustomerChecks }],
  caseKinds: { recovery: { title: 'Account recovery', Component: IdentityReview } },
};
