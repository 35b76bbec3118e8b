import type { Feature } from '../../navigation';
import { LockScreen } from './lock-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Lock: undefined;
  }
}

export const lock: Feature = {
  screens: { Lock: { component: LockScreen, stages: ['locked'], isEntry: () => true } },
};
