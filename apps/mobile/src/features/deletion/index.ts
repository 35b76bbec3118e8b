import Trash from 'lucide-react-native/icons/trash';
import type { Feature } from '../../navigation';
import { ClosingPayoutScreen } from './closing-payout-screen';
import { DeletionScreen } from './deletion-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Deletion: undefined;
    ClosingPayout: undefined;
  }
}

export const deletion: Feature = {
  screens: {
    Deletion: { component: DeletionScreen, path: 'delete-account' },
    ClosingPayout: { component: ClosingPayoutScreen },
  },
  shortcuts: {
    meRows: [{ group: 'Account', label: 'Request data deletion', icon: Trash, to: ['Deletion'], order: 80 }],
  },
};
