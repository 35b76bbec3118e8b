import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { Feature } from '../../navigation';
import { InsightScreen } from './insight-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Insight: undefined;
  }
}

export const insights: Feature = {
  screens: { Insight: { component: InsightScreen, path: 'insight' } },
  shortcuts: {
    meRows: [
      {
        group: 'Money',
        label: 'Monthly insight',
        icon: ChartColumn,
        to: ['Insight'],
        order: 15,
      },
    ],
  },
};
