import type { ConsoleFeature } from '../../feature.ts';
import { CustomerReferrals } from './customer-referrals.tsx';

export const rewards: ConsoleFeature = {
  customerPanels: [{ title: 'Rewards', Component: CustomerReferrals }],
};
