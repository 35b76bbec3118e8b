import type { ConsoleFeature } from '../../feature.ts';
import { RewardsPanel } from './rewards-panel.tsx';

export const rewards: ConsoleFeature = { customerPanels: [{ title: 'Rewards', Component: RewardsPanel }] };
