import { BILL_CATEGORIES, type BillCategory } from '@naira/rules';
import Gauge from 'lucide-react-native/icons/gauge';
import type { BillDraft, Feature } from '../../navigation';
import { BILL_LOOKS, TYPE_LOOKS } from '../../ui';
import { BettingLimitScreen } from './betting-limit-screen';
import { BillScreen } from './bill-screen';
import { HubScreen } from './hub-screen';
import { KeepTokens, TokensScreen } from './tokens-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Bills: undefined;
    PayBill: { category: BillCategory } & Partial<BillDraft>;
    Tokens: undefined;
    BettingLimit: undefined;
  }
}

export const bills: Feature = {
  screens: {
    Bills: { component: HubScreen, path: 'bills' },
    PayBill: { component: BillScreen },
    Tokens: { component: TokensScreen, path: 'tokens' },
    BettingLimit: { component: BettingLimitScreen, path: 'betting-limit' },
  },
  shortcuts: {
    quickActions: BILL_CATEGORIES.map((category, index) => ({
      ...BILL_LOOKS[category],
      to: ['PayBill', { category }],
      order: 20 + 10 * index,
    })),
    meRows: [
      { group: 'Money', label: 'Bills and tokens', icon: TYPE_LOOKS.bill.icon, to: ['Bills'], order: 15 },
      { group: 'Security', label: 'Betting limit', icon: Gauge, to: ['BettingLimit'], order: 70 },
    ],
  },
  slots: { background: [KeepTokens] },
};
