import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../../navigation';
import { BankPayees, BillPayees } from './payee-strip';
import { PayeesScreen } from './payees-screen';
import { SavePayeeRow } from './save-payee-row';

declare module '../../navigation/screens' {
  interface Screens {
    Payees: undefined;
  }
}

export const payees: Feature = {
  screens: { Payees: { component: PayeesScreen, path: 'payees' } },
  shortcuts: { meRows: [{ group: 'Money', label: 'Saved payees', icon: Users, to: ['Payees'], order: 17 }] },
  slots: { sendFormTop: [BankPayees], billFormTop: [BillPayees], receiptSections: [SavePayeeRow] },
};
