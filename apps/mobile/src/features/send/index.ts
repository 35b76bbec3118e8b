import Send from 'lucide-react-native/icons/send';
import type { Feature, TransferDraft } from '../../navigation';
import { SendScreen } from './send-screen';

declare module '../../navigation/screens' {
  interface Screens {
    SendMoney: Partial<TransferDraft> | undefined;
  }
}

export const send: Feature = {
  screens: { SendMoney: { component: SendScreen } },
  shortcuts: { quickActions: [{ label: 'Send', icon: Send, to: ['SendMoney'], order: 10 }] },
};
