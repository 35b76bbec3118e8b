import type { Feature } from '../../navigation';
import { FilingScreen } from './filing-screen';
import { FilingsScreen, FilingsSection } from './filings';
import { AnswerQueryScreen, RegisterScreen } from './form-screens';
import { FilingLink } from './receipt-section';

declare module '../../navigation/screens' {
  interface Screens {
    RegisterBusiness: undefined;
    Filings: undefined;
    Filing: { id: string };
    AnswerQuery: { id: string };
  }
}

export const cac: Feature = {
  screens: {
    RegisterBusiness: { component: RegisterScreen, path: 'register-business' },
    Filings: { component: FilingsScreen },
    Filing: { component: FilingScreen, path: 'cac/:id' },
    AnswerQuery: { component: AnswerQueryScreen, path: 'cac/:id/answer' },
  },
  slots: { businessSections: [FilingsSection], receiptSections: [FilingLink] },
};
