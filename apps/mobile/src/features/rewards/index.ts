import Gift from 'lucide-react-native/icons/gift';
import type { Feature, Shortcut } from '../../navigation';
import { RewardsScreen } from './rewards-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Rewards: undefined;
  }
}

const shortcut: Shortcut = { label: 'Rewards', icon: Gift, to: ['Rewards'], order: 80 };

export const rewards: Feature = {
  screens: { Rewards: { component: RewardsScreen, path: 'rewards' } },
  shortcuts: {
    quickActions: [shortcut],
    meRows: [{ ...shortcut, group: 'Money' }],
  },
};
