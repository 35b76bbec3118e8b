import type { Feature } from '../navigation';
import { ReceiptScreen } from './receipt/receipt-screen';
import { ResumeAtLaunch, UnconfirmedNotices } from './recovery';

export type { Quote } from './payment';
export { PinEntry } from './pin-entry';
export { useCheckout } from './use-checkout';
export { usePinPrompt } from './use-pin-prompt';

declare module '../navigation/screens' {
  interface Screens {
    Receipt: { id: string };
  }
}

export const checkout: Feature = {
  screens: { Receipt: { component: ReceiptScreen, path: 'transactions/:id' } },
  slots: { background: [ResumeAtLaunch], homeNotices: [UnconfirmedNotices] },
};
