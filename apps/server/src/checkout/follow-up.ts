import type { TimelineStep } from '@naira/contract';
import { STUCK_AFTER_MS, formatNaira, nextCheckAfter } from '@naira/rules';
import type { Books } from '../ledger/books.ts';
import { stepAt } from '../ledger/movements.ts';
import type { TransactionRow } from '../ledger/schema.ts';
import { closeCase, openCase } from '../operations/cases.ts';
import { notify } from '../operations/notify.ts';
import type { CaseKind } from '../operations/schema.ts';

/** Hourly checks could go on for weeks. Past this length the timeline keeps its start and its latest steps. */
const LONGEST_TIMELINE = 30;
const STEPS_KEPT_FROM_START = 12;

export function addStep(books: Books, payment: TransactionRow, step: TimelineStep['step']): void {
  const steps = [...payment.timeline, stepAt(books.now, step)];
  const timeline = steps.length > LONGEST_TIMELINE ? steps.toSpliced(steps.findIndex(isDroppable), 1) : steps;
  books.amend(payment, { timeline });
}

function isDroppable({ step }: TimelineStep, index: number): boolean {
  return index >= STEPS_KEPT_FROM_START && (step === 'checked' || step === 'resent');
}

export async function keepChecking(books: Books, payment: TransactionRow): Promise<void> {
  books.amend(payment, { nextCheckAt: nextCheckAfter(payment.createdAt, books.now) });
  const isOverdue = books.now.getTime() - payment.createdAt.getTime() >= STUCK_AFTER_MS;
  if (payment.status === 'successful') {
    await raise(
      books,
      payment,
      'disputed_success',
      'succeeded and was then reported as failed. The provider has confirmed neither',
    );
  } else if (isOverdue && !hasStep(payment, 'escalated')) {
    addStep(books, payment, 'escalated');
    await raise(books, payment, 'stuck_payment', 'has had no final answer from the provider');
    notify(books, {
      userId: payment.userId,
      title: 'Your payment is taking longer',
      text: `Your ${formatNaira(payment.amountKobo)} to ${payment.counterparty.name} is still pending. Our team is on it and we check every hour. If it fails, all of it comes back to you.`,
      link: `/transactions/${payment.id}`,
      channels: ['sms'],
    });
  }
}

export function reportLateSuccess(books: Books, payment: TransactionRow): Promise<void> {
  return raise(books, payment, 'late_success', 'was refunded, and the provider now says that it was paid');
}

/** Closes any case that was waiting for the answer that has now come. */
export async function closeOpenQuestion(books: Books, payment: TransactionRow): Promise<void> {
  // Only a check opens such a case, so most payments are spared the queries.
  if (!hasStep(payment, 'checked')) return;
  for (const kind of ['stuck_payment', 'disputed_success'] as const) {
    await closeCase(books, { kind, subject: payment.id }, `The payment is now ${payment.status}.`);
  }
}

function hasStep(payment: TransactionRow, wanted: TimelineStep['step']): boolean {
  return payment.timeline.some(({ step }) => step === wanted);
}

function raise(books: Books, payment: TransactionRow, kind: CaseKind, whatHappened: string): Promise<void> {
  const summary = `A ${payment.type} of ${formatNaira(payment.amountKobo)} ${whatHappened}.`;
  return openCase(books, {
    kind,
    subject: payment.id,
    userId: payment.userId,
    transactionId: payment.id,
    summary,
  });
}
