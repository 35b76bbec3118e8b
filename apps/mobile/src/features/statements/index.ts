import type { StatementPeriod } from '@naira/rules';
import FileText from 'lucide-react-native/icons/file-text';
import type { Feature } from '../../navigation';
import { StatementScreen } from './statement-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Statement: Partial<StatementPeriod> | undefined;
  }
}

export const statements: Feature = {
  screens: { Statement: { component: StatementScreen, path: 'statement' } },
  shortcuts: {
    meRows: [{ group: 'Money', label: 'Statements', icon: FileText, to: ['Statement'], order: 12 }],
  },
};
