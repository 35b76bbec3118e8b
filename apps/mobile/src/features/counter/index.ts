import type { Feature } from '../../navigation';
import { CounterScreen } from './counter-screen';
import { CounterSection } from './counter-section';

declare module '../../navigation/screens' {
  interface Screens {
    Counter: undefined;
  }
}

export const counter: Feature = {
  screens: { Counter: { component: CounterScreen, stages: ['counter'], isEntry: () => true } },
  slots: { businessSections: [CounterSection] },
};
