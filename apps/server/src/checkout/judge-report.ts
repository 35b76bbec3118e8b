import type { TransactionRow } from '../ledger/schema.ts';
import type { Outcome } from '../providers/payments-provider.ts';

/**
 * Where word of a payment came from. `reply` answers the first sending and `resend` a later one. `requery`
 * asks about a pending payment, and `recheck` about a successful one that was later said to have failed.
 */
export type ReportSource = 'reply' | 'resend' | 'webhook' | 'requery' | 'recheck' | 'staff';

export type Ruling =
  | 'succeed'
  | 'fail'
  | 'reverse'
  /** Still unknown after a scheduled check: set the next, and call staff if it is overdue. */
  | 'keep checking'
  /** A failure was reported after success: ask the provider before believing it. */
  | 'recheck'
  | 'stop rechecking'
  /** The provider paid after we refunded. Only staff may act on that. */
  | 'late success'
  | 'no change';

/** Decides what one report means for a payment, whatever came before it and in whatever order. */
export function judgeReport(payment: TransactionRow, source: ReportSource, outcome: Outcome): Ruling {
  switch (payment.status) {
    case 'pending':
      return judgePending(payment, source, outcome);
    case 'successful':
      return judgeSuccessful(source, outcome);
    case 'failed':
    case 'reversed':
      return outcome.status === 'successful' ? 'late success' : 'no change';
  }
}

function judgePending(payment: TransactionRow, source: ReportSource, outcome: Outcome): Ruling {
  if (outcome.status === 'successful' && (source === 'staff' || isDelivered(payment, outcome)))
    return 'succeed';
  if (outcome.status === 'failed') {
    if (source !== 'reply' && source !== 'resend') return 'reverse';
    // Once an order has gone twice, a refusal may only mean that the other copy got through.
    if (!payment.timeline.some(({ step }) => step === 'resent')) return 'fail';
  }
  return source === 'requery' ? 'keep checking' : 'no change';
}

function judgeSuccessful(source: ReportSource, { status }: Outcome): Ruling {
  const isDecisive = source === 'recheck' || source === 'staff';
  if (!isDecisive) return status === 'failed' && source !== 'resend' ? 'recheck' : 'no change';
  if (status === 'failed') return 'reverse';
  return status === 'successful' ? 'stop rechecking' : 'keep checking';
}

/** A success that lacks the token or PINs that were paid for is not one yet. */
function isDelivered(
  payment: TransactionRow,
  { delivery, undeliveredUnits = 0 }: Outcome & { status: 'successful' },
): boolean {
  if (payment.deliverable === 'token') return Boolean(delivery?.token);
  if (payment.deliverable !== 'pins') return true;
  const delivered = delivery?.pins?.length ?? 0;
  return delivered > 0 && delivered + undeliveredUnits >= (payment.quantity ?? 1);
}
