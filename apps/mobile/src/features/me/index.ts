import CircleUser from 'lucide-react-native/icons/circle-user';
import type { Feature } from '../../navigation';
import { MeScreen } from './me-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Me: undefined;
  }
}

export const me: Feature = {
  screens: { Me: { component: MeScreen, path: 'me', tab: { label: 'Me', icon: CircleUser, order: 50 } } },
};
