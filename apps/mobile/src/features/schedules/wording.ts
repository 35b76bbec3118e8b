import type { Schedule, StandingOrder } from '@naira/contract';
import { type Day, type Frequency, SCHEDULE_HOUR, addDays, formatDay } from '@naira/rules';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { type IconType, type StatusLook, TYPE_LOOKS } from '../../ui';

export const PAYING_TIME = `${String(SCHEDULE_HOUR).padStart(2, '0')}:00`;

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  once: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const SCHEDULE_LOOKS: Record<Schedule['status'], StatusLook> = {
  active: { label: 'Active', tone: 'success' },
  paused: { label: 'Paused', tone: 'neutral', icon: Pause },
  held: { label: 'Needs approval', tone: 'pending' },
  finished: { label: 'Finished', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: X },
};

export function hasEnded({ status }: Schedule): boolean {
  return status === 'finished' || status === 'cancelled';
}

export function iconOf({ transfer, bill }: StandingOrder): IconType {
  return TYPE_LOOKS[transfer ? 'transfer' : bill ? 'bill' : 'vault_in'].icon;
}

export function describeDueDay(day: Day, today: Day): string {
  if (day <= today) return 'Today';
  return day === addDays(today, 1) ? 'Tomorrow' : formatDay(day);
}
