import type { Transaction, User, VaultPlan } from '@naira/contract';
import type { Kobo } from '@naira/rules';
import type { ComponentType } from 'react';
import type { IconType } from '../ui';
import type { Destination, ScreenName, ScreenProps } from './screens';

export type Stage = 'signedOut' | 'onboarding' | 'locked' | 'counter' | 'main';

export interface ScreenSpec<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Where it can be opened. By default, in `main` alone. */
  stages?: Stage[];
  /** Whether a stage other than `main` starts here. The first that says yes wins. */
  isEntry?: (user: User | null, stage: Stage) => boolean;
  /** Lets a link open it: `transactions/:id`. */
  path?: string;
  /** Makes it a tab: Home 10, Vault 20, Loans 30, Business 40, Me 50. `badge` names a count in `GET /v1/home`. */
  tab?: { label: string; icon: IconType; order: number; badge?: string };
}

/** A way into a screen, drawn by the screen that lists it. Lower orders come first. */
export interface Shortcut {
  label: string;
  icon: IconType;
  to: Destination;
  order: number;
  /** Names a count in `GET /v1/home`. */
  badge?: string;
}

export interface Shortcuts {
  /** Home's grid: Send 10, Airtime 20, Data 30, Electricity 40, Cable TV 50, Betting 60, Exam PINs 70, Rewards 80. */
  quickActions: Shortcut;
  /** Home's header. */
  headerButtons: Shortcut;
  /** Beside Home's "Recent" heading. */
  recentLinks: Shortcut;
  meRows: Shortcut & { group: 'Money' | 'Security' | 'Help' | 'Account' };
}

export interface TransferDraft {
  bankCode: string;
  accountNumber: string;
  amountKobo: Kobo;
  narration: string;
}

export interface BillDraft {
  billerCode: string;
  productCode: string;
  customerId: string;
  amountKobo: Kobo;
  quantity: number;
}

/** A payment form, as a section from another feature sees it. */
export interface FormSlot<Draft> {
  /** The fields that can be read so far. */
  draft: Partial<Draft>;
  /** The name on the account, once it is resolved. */
  resolvedName?: string;
  fill: (values: Partial<Draft>) => void;
}

/** The places where a feature can draw inside another's screen, with the props that it is given. */
export interface Slots {
  /** Home, under the balance. */
  homeNotices: object;
  /** Home, under the recent transactions. */
  homeSections: object;
  businessSections: object;
  meSections: object;
  /** Under the Lock screen's PIN pad. */
  lockActions: object;
  sendFormTop: FormSlot<TransferDraft>;
  sendFormBottom: FormSlot<TransferDraft>;
  /** On a transfer's confirmation sheet. */
  transferWarnings: { transfer: TransferDraft; accountName: string };
  billFormTop: FormSlot<BillDraft> & { category: string };
  billFormBottom: FormSlot<BillDraft> & { category: string };
  /** On a bill's confirmation sheet. */
  billWarnings: { bill: Pick<BillDraft, 'billerCode' | 'amountKobo'> & Partial<BillDraft> };
  /** Under a running savings plan's balance. */
  planSections: { plan: VaultPlan };
  /** At the right of the Receipt's header. */
  receiptHeader: { transaction: Transaction };
  receiptSections: { transaction: Transaction };
  /** Beside Share in the Receipt's footer: a `<Button grow variant="secondary">`. */
  receiptActions: { transaction: Transaction };
  /** Mounted for as long as the main stage is, locked or not: for work that belongs to no screen. */
  background: object;
}

/** All that the app knows of a feature. Each exports one from its `index.ts`, listed in `src/registry.ts`. */
export interface Feature {
  screens?: { [Name in ScreenName]?: ScreenSpec<Name> };
  shortcuts?: { [Place in keyof Shortcuts]?: Shortcuts[Place][] };
  /** Drawn in the registry's order. */
  slots?: { [Name in keyof Slots]?: ComponentType<Slots[Name]>[] };
}
