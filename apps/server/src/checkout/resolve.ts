import type { Books } from '../ledger/books.ts';
import { batchedOnBooks } from '../ledger/locking.ts';
import type { TransactionRow } from '../ledger/schema.ts';

import { notFound } from '../platform/not-found.ts';
import type { Outcome } from '../providers/payments-provider.ts';
import { concludeAsPaid, concludeAsUnpaid, keepLateDelivery } from './conclude.ts';
import { withUnitsCounted } from './count-units.ts';
import { addStep, closeOpenQuestion, keepChecking, reportLateSuccess } from './follow-up.ts';
import { type ReportSource, judgeReport } from './judge-report.ts';

export interface Report {
  id: string;
  userId: string;
  source: ReportSource;
  outcome: Outcome;
}

/** The one door for news of a payment: the provider's reply, its webhook and a re-query all come this way. */
export const resolvePayment = batchedOnBooks<Report, TransactionRow, TransactionRow[]>({
  walletsOf: (report) => [report.userId],
  load: (work, reports) =>
    work.read('select * from transactions where id = any($1)', [reports.map(({ id }) => id)]),
  async handle(books, reports, rows) {
    const payments = new Map(rows.map((row) => [row.id, row]));
    const results = [];
    for (const { id, source, outcome } of reports) {
      const payment = payments.get(id);
      if (payment) await applyReport(books, payment, source, outcome);
      results.push(payment ?? notFound('payment')());
    }
    return results;
  },
});

/** `payment` must have been read with its wallet locked. */
export async function applyReport(
  books: Books,
  payment: TransactionRow,
  source: ReportSource,
  reported: Outcome,
): Promise<void> {
  const outcome = withUnitsCounted(payment, reported);
  if (payment.status === 'pending' && source === 'reply') addStep(books, payment, 'sent');
  if (source === 'recheck' || (source === 'requery' && payment.status === 'pending'))
    addStep(books, payment, 'checked');
  if (source === 'webhook' && outcome.status === 'successful' && outcome.delivery)
    keepLateDelivery(books, payment, outcome.delivery);

  const ruling = judgeReport(payment, source, outcome);
  switch (ruling) {
    case 'succeed':
      if (outcome.status === 'successful') concludeAsPaid(books, payment, outcome);
      return closeOpenQuestion(books, payment);
    case 'fail':
    case 'reverse':
      if (outcome.status === 'failed')
        concludeAsUnpaid(books, payment, ruling === 'fail' ? 'failed' : 'reversed', outcome.message);
      return closeOpenQuestion(books, payment);
    case 'keep checking':
      if (payment.status === 'pending' && outcome.status === 'not_found') addStep(books, payment, 'resent');
      return keepChecking(books, payment);
    case 'recheck':
      return books.amend(payment, { nextCheckAt: books.now });
    case 'stop rechecking':
      books.amend(payment, { nextCheckAt: null });
      return closeOpenQuestion(books, payment);
    case 'late success':
      return reportLateSuccess(books, payment);
    case 'no change':
      return;
  }
}
