import type { CacFiling } from '@naira/contract';
import { type CacStatus, type Day, formatNairaShort } from '@naira/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import { type StatusLook, type TimelineEntry, formatWhen } from '../../ui';

export const FILING_LOOKS: Record<CacStatus, StatusLook> = {
  submitted: { label: 'Submitted', tone: 'pending' },
  in_review: { label: 'In review', tone: 'pending' },
  query: { label: 'Needs a change', tone: 'pending' },
  approved: { label: 'Registered', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

const STEP_LOOKS: Record<CacStatus, TimelineEntry> = {
  submitted: { title: 'Resubmitted, free' },
  in_review: { title: 'Review started' },
  query: { title: 'Queried', tone: 'pending', icon: Pencil },
  approved: { title: 'Registered with the CAC' },
  rejected: { title: 'Rejected', tone: 'danger' },
};

const STEPS_AHEAD: Partial<Record<CacStatus, string[]>> = {
  submitted: ['Review', 'Certificate'],
  in_review: ['Certificate'],
  query: ['Your answer', 'Certificate'],
};

export function timelineOf({ timeline, status, feeKobo }: CacFiling, today: Day): TimelineEntry[] {
  const done = timeline.map((step, index) => ({
    ...(index === 0
      ? { title: `Submitted, and ${formatNairaShort(feeKobo)} paid` }
      : STEP_LOOKS[step.status]),
    // The latest query or rejection is spelt out above the timeline.
    note: (index < timeline.length - 1 || status === 'in_review' ? step.note : null) ?? undefined,
    time: formatWhen(step.at, today),
  }));
  return [
    ...done,
    ...(STEPS_AHEAD[status] ?? []).map((title): TimelineEntry => ({ title, tone: 'neutral' })),
  ];
}
