import type { VaultPlan } from '@naira/contract';
import { type Day, type PlanPurpose, countOf, daysBetween, formatDay } from '@naira/rules';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Store from 'lucide-react-native/icons/store';
import type { IconType } from '../../ui';

export const PURPOSE_LOOKS: Record<PlanPurpose, { label: string; icon: IconType }> = {
  rent: { label: 'Rent', icon: House },
  education: { label: 'Education', icon: GraduationCap },
  business: { label: 'Business', icon: Store },
  emergency: { label: 'Emergency', icon: LifeBuoy },
  other: { label: 'Other', icon: PiggyBank },
};

/** False from 00:00 on the end date, even before the payout has arrived. */
export function isRunning(plan: VaultPlan, today: Day): boolean {
  return plan.status === 'active' && today < plan.endDate;
}

export function standingOf(plan: VaultPlan, today: Day): string {
  if (plan.status === 'closed') return 'Closed';
  if (plan.status === 'matured') return `Matured ${formatDay(plan.endDate)}`;
  if (!isRunning(plan, today)) return 'Paying out now';
  if (plan.kind === 'locked') return `Locked until ${formatDay(plan.endDate)}`;
  const days = daysBetween(today, plan.endDate);
  return `Target · ${countOf(days, 'day')} to go`;
}

export function yearlyRate(basisPoints: number): string {
  return `${basisPoints / 100}% a year`;
}
