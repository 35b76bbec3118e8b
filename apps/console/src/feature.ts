import type { Case, StaffRole, StaffSelf } from '@naira/contract';
import { hasRole } from '@naira/contract/client';
import type { LucideIcon } from 'lucide-react';
import { type ComponentType, createContext, use } from 'react';

export const SECTIONS = ['Overview', 'Queues', 'Money', 'Manage'] as const;

/** How a feature describes itself to the shell and to other features' pages, none of which knows it by name. */
export interface ConsoleFeature {
  pages?: ConsolePage[];
  /** Each is a tab on the customer page. */
  customerPanels?: { title: string; role?: StaffRole; Component: ComponentType<{ customerId: string }> }[];
  /** By case kind. `Component` adds its facts and decisions to an open or closed case. */
  caseKinds?: Record<string, { title: string; Component?: ComponentType<{ item: Case }> }>;
  /** By a transaction's type or an approval's kind: the page of what it is about. */
  subjects?: Record<string, { title: string; pathOf: (id: string) => string }>;
}

export interface ConsolePage {
  /** Such as `cases/:id?`. */
  path: string;
  title: string;
  Component: ComponentType;
  /** The lowest role that may open it. Without one, all staff may. */
  role?: StaffRole;
  sandboxOnly?: boolean;
  /** Lists it in the side bar, with the count of the named server queue. */
  nav?: { section: (typeof SECTIONS)[number]; icon: LucideIcon; queue?: string };
}

export const FeaturesContext = createContext<readonly ConsoleFeature[]>([]);

export function useFeatures(): readonly ConsoleFeature[] {
  return use(FeaturesContext);
}

export function mayOpen(staff: StaffSelf, { role = 'support', sandboxOnly }: ConsolePage): boolean {
  return hasRole(staff.role, role) && (!sandboxOnly || staff.mode === 'sandbox');
}

/** The part of its path before the first parameter. */
export function addressOf({ path }: ConsolePage): string {
  return `/${path.split('/:')[0]}`;
}
