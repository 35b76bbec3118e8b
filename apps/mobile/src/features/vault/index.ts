import type { VaultPlan } from '@naira/contract';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { Feature } from '../../navigation';
import { EditPlanScreen } from './edit-plan-screen';
import { NewPlanScreen } from './new-plan-screen';
import { PlanScreen } from './plan-screen';
import { TopUpScreen } from './top-up-screen';
import { VaultScreen } from './vault-screen';
import { WithdrawScreen } from './withdraw-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Vault: undefined;
    NewPlan: undefined;
    Plan: { id: string };
    EditPlan: { plan: VaultPlan };
    TopUpPlan: { id: string };
    WithdrawFromPlan: { id: string };
  }
}

export const vault: Feature = {
  screens: {
    Vault: { component: VaultScreen, path: 'vault', tab: { label: 'Vault', icon: PiggyBank, order: 20 } },
    NewPlan: { component: NewPlanScreen },
    Plan: { component: PlanScreen, path: 'vault/:id' },
    EditPlan: { component: EditPlanScreen },
    TopUpPlan: { component: TopUpScreen },
    WithdrawFromPlan: { component: WithdrawScreen },
  },
};
