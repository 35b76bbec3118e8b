import type { DeclinedBy, Loan } from '@naira/contract';
import { GUARANTOR_WINDOW_HOURS, formatMoment, formatNaira } from '@naira/rules';
import type { ReactNode } from 'react';
import { Card, Notice, Timeline, type TimelineEntry } from '../../ui';

const ENDINGS: Record<DeclinedBy, string> = {
  guarantor: 'A guarantor declined',
  expiry: `Not every guarantor accepted within ${GUARANTOR_WINDOW_HOURS} hours`,
  staff: 'We could not approve this loan',
  borrower: 'You cancelled this application',
};

/** Where a loan stands, and what happens next. */
export function LoanStanding({ loan }: { loan: Loan }): ReactNode {
  if (loan.declinedBy) {
    return (
      <Notice
        tone={loan.declinedBy === 'borrower' ? 'neutral' : 'danger'}
        title={ENDINGS[loan.declinedBy]}
        message={[loan.declineNote, 'You owe nothing on it, and can apply again.'].filter(Boolean).join('\n')}
      />
    );
  }
  switch (loan.status) {
    case 'overdue':
      return (
        <Notice
          tone="danger"
          title={`${formatNaira(loan.arrearsKobo)} is overdue`}
          message="There is no penalty. We will take it from money that reaches your main balance."
        />
      );
    case 'repaid':
      return <Notice tone="success" title="Repaid in full" message="Your guarantors have been released." />;
    case 'disbursed':
      return null;
    default:
      return (
        <Card>
          <Timeline entries={applicationSteps(loan)} />
        </Card>
      );
  }
}

function applicationSteps({ status, guarantors }: Loan): TimelineEntry[] {
  const waiting = guarantors.find((guarantor) => guarantor.status === 'pending');
  const review: TimelineEntry =
    status === 'approved'
      ? { title: 'Reviewed' }
      : { title: 'We review it', tone: waiting ? 'neutral' : 'pending' };
  return [
    { title: 'Application sent' },
    waiting
      ? { title: 'Guarantors accept', note: `By ${formatMoment(waiting.expiresAt)}`, tone: 'pending' }
      : { title: 'Guarantors accepted' },
    review,
    { title: 'Paid into your main balance', tone: status === 'approved' ? 'pending' : 'neutral' },
  ];
}
