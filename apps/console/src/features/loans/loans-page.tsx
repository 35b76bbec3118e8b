import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { useFilter } from '../../ui/filters.tsx';
import { QueuePage } from '../../ui/queue-page.tsx';
import { Age } from '../../ui/values.tsx';
import { LoanDetail } from './loan-detail.tsx';
import { describeLoan } from './loan-values.tsx';

const LISTS = ['under_review', 'awaiting_guarantors', 'disbursed', 'overdue', 'repaid', 'declined'] as const;

export function LoansPage(): ReactNode {
  const [status, filter] = useFilter('status', LISTS);
  const pages = usePages('GET /ops/v1/loans', { query: { status } });
  return (
    <QueuePage
      title="Loans"
      hint="An application comes up for review once all its guarantors accept."
      filters={filter}

      path="/loans"
      pages={pages}
      empty={status === 'under_review' ? 'No loan is waiting' : 'No loans here'}
      row={(loan) => ({
        title: loan.borrowerName,
        aside: <Age since={loan.createdAt} />,
        text: `${describeLoan(loan)} · ${loan.status === 'approved' ? 'Awaits a second approval' : loan.reason}`,
      })}
      detail={(id) => <LoanDetail id={id} />}
    />
  );
}
