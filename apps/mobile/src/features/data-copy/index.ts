import Download from 'lucide-react-native/icons/download';
import type { Feature } from '../../navigation';
import { DataCopyScreen } from './data-copy-screen';

declare module '../../navigation/screens' {
  interface Screens {
    DataCopy: undefined;
  }
}

export const dataCopy: Feature = {
  screens: { DataCopy: { component: DataCopyScreen, path: 'my-data' } },
  shortcuts: {
    meRows: [{ group: 'Account', label: 'A copy of my data', icon: Download, to: ['DataCopy'], order: 70 }],
  },
};
