import type { Feature } from '../../navigation';
import { DayScreen } from './day-screen';
import { LinkScreen } from './link-screen';
import { SettlementLink } from './receipt-section';
import { SalesScreen } from './sales-screen';
import { TerminalScreen } from './terminal-screen';
import { TerminalsSection } from './terminals-section';

declare module '../../navigation/screens' {
  interface Screens {
    LinkTerminal: undefined;
    Terminal: { id: string };
    TerminalSales: { id: string };
    TradingDay: { id: string; day: string };
  }
}

export const pos: Feature = {
  screens: {
    LinkTerminal: { component: LinkScreen },
    Terminal: { component: TerminalScreen, path: 'pos/:id' },
    TerminalSales: { component: SalesScreen },
    TradingDay: { component: DayScreen, path: 'pos/:id/days/:day' },
  },
  slots: { businessSections: [TerminalsSection], receiptSections: [SettlementLink] },
};
