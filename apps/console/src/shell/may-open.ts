import type { StaffSelf } from '@naira/contract';
import { hasRole } from '@naira/contract/client';
import type { ConsolePage } from '../feature.ts';

export function mayOpen(staff: StaffSelf, { role = 'support', sandboxOnly }: ConsolePage): boolean {
  return hasRole(staff.role, role) && (!sandboxOnly || staff.mode === 'sandbox');
}
