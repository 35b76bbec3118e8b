import type { ConsoleFeature } from '../../feature.ts';
import { CustomerSchedules } from './customer-schedules.tsx';

export const schedules: ConsoleFeature = {
  customerPanels: [{ title: 'Schedules', Component: CustomerSchedules }],
};
