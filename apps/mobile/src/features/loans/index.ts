import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { Feature } from '../../navigation';
import { ApplyScreen } from './apply-screen';
import { LoanNotices } from './home-notices';
import { LoanScreen } from './loan-screen';
import { LoansScreen } from './loans-screen';
import { PastLoansScreen } from './past-loans-screen';
import { RepayScreen } from './repay-screen';
import { RequestsScreen } from './requests-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Loans: undefined;
    ApplyForLoan: undefined;
    Loan: { id: string };
    RepayLoan: { id: string };
    PastLoans: undefined;
    GuarantorRequests: undefined;
  }
}

export const loans: Feature = {
  screens: {
    Loans: {
      component: LoansScreen,
      path: 'loans',
      tab: { label: 'Loans', icon: HandCoins, order: 30, badge: 'guarantor-requests' },
    },
    ApplyForLoan: { component: ApplyScreen },
    Loan: { component: LoanScreen, path: 'loans/:id' },
    RepayLoan: { component: RepayScreen },
    PastLoans: { component: PastLoansScreen },
    GuarantorRequests: { component: RequestsScreen, path: 'guarantor-requests' },
  },
  slots: { homeNotices: [LoanNotices] },
};
