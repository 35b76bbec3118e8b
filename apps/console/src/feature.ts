import type { Case, StaffRole } from '@naira/contract';
import type { LucideIcon } from 'lucide-react';
import { type ComponentType, createContext, use } from 'react';

export const SECTIONS = ['Overview', 'Queues', 'Money', 'Manage'] as const;

/** How a feature describes itself to the shell, the customer page and the cases page, none of which knows it by name. */
export interface ConsoleFeature {
  pages?: ConsolePage[];
  /** Each is a tab on the customer page. */
  customerPanels?: { title: string; role?: StaffRole; Component: ComponentType<{ customerId: string }> }[];
  /** By case kind. `Component` adds its facts and decisions to an open or closed case. */
  caseKinds?: Record<string, { title: string; Component?: ComponentType<{ item: Case }> }>;
}

export interface ConsolePage {
  /** Such as `cases/:id?`. The side bar links to the part before the first parameter. */
  path: string;
  title: string;
  Component: ComponentType;
  /** The lowest role that may open it. Without one, all staff may. */
  role?: StaffRole;
  sandboxOnly?: boolean;
  /** Lists it in the side bar, with the sum of the named server queues. */
  nav?: { section: (typeof SECTIONS)[number]; icon: LucideIcon; queues?: string[] };
}

export const FeaturesContext = createContext<readonly ConsoleFeature[]>([]);

export function useFeatures(): readonly ConsoleFeature[] {
  return use(FeaturesContext);
}
