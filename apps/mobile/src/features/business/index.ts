import Store from 'lucide-react-native/icons/store';
import type { Feature } from '../../navigation';
import { BusinessScreen } from './business-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Business: undefined;
  }
}

export const business: Feature = {
  screens: {
    Business: {
      component: BusinessScreen,
      path: 'business',
      tab: { label: 'Business', icon: Store, order: 40, badge: 'cac-queries' },
    },
  },
};
