import { ScanFace } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { IdentityReview } from './identity-review.tsx';
import { KycPage } from './kyc-page.tsx';

export const kyc: ConsoleFeature = {
  pages: [
    {
      path: 'kyc/:id?',
      title: 'Identity checks',
      Component: KycPage,
      nav: { section: 'Queues', icon: ScanFace, queues: ['kyc'] },
    },
  ],
  caseKinds: { recovery: { title: 'Account recovery', Component: IdentityReview } },
};
