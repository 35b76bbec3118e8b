import Bell from 'lucide-react-native/icons/bell';
import type { Feature } from '../../navigation';
import { NotificationsScreen } from './notifications-screen';
import { PushListener, PushOffer } from './push';

declare module '../../navigation/screens' {
  interface Screens {
    Notifications: undefined;
  }
}

export const notifications: Feature = {
  screens: { Notifications: { component: NotificationsScreen, path: 'notifications' } },
  slots: { background: [PushListener], homeSections: [PushOffer] },
  shortcuts: {
    headerButtons: [
      { label: 'Notifications', icon: Bell, to: ['Notifications'], order: 20, badge: 'notifications' },
    ],
  },
};
