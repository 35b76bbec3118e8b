import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { ListDetail, useFilter } from '../../ui/list-detail.tsx';
import { Page } from '../../ui/page.tsx';
import { Age } from '../../ui/values.tsx';
import { LoanDetail } from './loan-detail.tsx';
import { describeLoan } from './loan-values.tsx';

const LISTS = ['under_review', 'awaiting_guarantors', 'disbursed', 'overdue', 'repaid', 'declined'] as const;

export function LoansPage(): ReactNode {
  const [status, filter] = useFilter('status', LISTS);
  const pages = usePages('GET /ops/v1/loans', { query: { status } });
  return (
    <Page
      title="Loans"
      hint="An application comes up for review once all its guarantors accept."
      actions={filter}
    >
      <ListDetail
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
    </Page>
  );
}
