import List from 'lucide-react-native/icons/list';
import type { Feature } from '../../navigation';
import { PayAgain } from './pay-again';
import { TransactionsScreen } from './transactions-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Transactions: undefined;
  }
}

export const transactions: Feature = {
  screens: { Transactions: { component: TransactionsScreen, path: 'transactions' } },
  shortcuts: {
    recentLinks: [{ label: 'See all', icon: List, to: ['Transactions'], order: 50 }],
    meRows: [{ group: 'Money', label: 'Transactions', icon: List, to: ['Transactions'], order: 10 }],
  },
  slots: { receiptHeader: [PayAgain] },
};
