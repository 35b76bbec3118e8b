import type { GuarantorRequest, Loan, LoanStatus } from '@naira/contract';
import { type Day, HOUR_MS, type Instalment, MINUTE_MS, countOf, daysBetween, formatDay } from '@naira/rules';
import X from 'lucide-react-native/icons/x';
import type { StatusLook } from '../../ui';

const LOAN_LOOKS: Record<LoanStatus, StatusLook> = {
  awaiting_guarantors: { label: 'Awaiting guarantors', tone: 'pending' },
  under_review: { label: 'Under review', tone: 'pending' },
  approved: { label: 'Final checks', tone: 'pending' },
  disbursed: { label: 'Up to date', tone: 'success' },
  overdue: { label: 'Overdue', tone: 'danger' },
  repaid: { label: 'Repaid', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger', icon: X },
};

export const ANSWER_LOOKS: Record<GuarantorRequest['status'], StatusLook> = {
  pending: { label: 'Waiting', tone: 'pending' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger', icon: X },
  expired: { label: 'Expired', tone: 'neutral', icon: X },
};

export const AUTO_DEBIT_TERMS =
  'What is unpaid after its due date is taken from your main balance, and from money that arrives later. There is no penalty, and your Vault is never touched.';

export function lookOfLoan({ status, declinedBy }: Pick<Loan, 'status' | 'declinedBy'>): StatusLook {
  return declinedBy === 'borrower' ? { label: 'Cancelled', tone: 'neutral', icon: X } : LOAN_LOOKS[status];
}

export function nextInstalment(loan: Loan): Instalment | undefined {
  return loan.disbursedOn ? loan.schedule.find(({ paid }) => !paid) : undefined;
}

/** `Due tomorrow`, `Due 6 Feb 2027`, `3 days late` */
export function describeDue(dueDate: Day, today: Day): string {
  const days = daysBetween(today, dueDate);
  if (days < 0) return `${countOf(-days, 'day')} late`;
  return `Due ${['today', 'tomorrow'][days] ?? formatDay(dueDate)}`;
}

/** `71 hours left` */
export function timeLeft(until: string, now: Date): string {
  const leftMs = Date.parse(until) - now.getTime();
  return leftMs >= 2 * HOUR_MS
    ? `${Math.floor(leftMs / HOUR_MS)} hours left`
    : `${Math.max(1, Math.floor(leftMs / MINUTE_MS))} min left`;
}

/** `4% a month` */
export function describeRate(monthlyInterestBps: number): string {
  return `${Math.round(monthlyInterestBps) / 100}% a month`;
}
