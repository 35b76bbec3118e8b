import Bell from 'lucide-react-native/icons/bell';
import type { Feature } from '../../navigation';
import { NotificationsScreen } from './notifications-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Notifications: undefined;
  }
}

export const notifications: Feature = {
  screens: { Notifications: { component: NotificationsScreen, path: 'notifications' } },
  shortcuts: {
    headerButtons: [
      { label: 'Notifications', icon: Bell, to: ['Notifications'], order: 20, badge: 'notifications' },
    ],
  },
};
