import type { ConsoleFeature } from '../../feature.ts';
import { CustomerPlans } from './customer-plans.tsx';

export const vault: ConsoleFeature = { customerPanels: [{ title: 'Vault', Component: CustomerPlans }] };
