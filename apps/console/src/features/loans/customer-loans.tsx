import { formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { Panel } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { CustomerLink, Money } from '../../ui/values.tsx';
import { LoanBadge, LoanLink } from './loan-values.tsx';

export function CustomerLoans({ customerId }: { customerId: string }): ReactNode {
  const own = usePages('GET /ops/v1/loans', { query: { userId: customerId } });
  const guaranteed = usePages('GET /ops/v1/loans', { query: { guarantorId: customerId } });
  return (
    <>
      <Panel title="Their loans">
        <PagedTable
          pages={own}
          empty="They have never applied"
          columns={[
            { title: 'Loan', cell: (loan) => <LoanLink loan={loan} /> },
            { title: 'Applied', cell: (loan) => formatDay(loan.createdAt) },
            { title: 'Status', cell: (loan) => <LoanBadge loan={loan} /> },
            { title: 'Owed', align: 'right', cell: (loan) => <Money kobo={loan.outstandingKobo} /> },
            { title: 'Overdue', align: 'right', cell: (loan) => <Money kobo={loan.arrearsKobo} /> },
          ]}
        />
      </Panel>
      <Panel title="Loans that they guaranteed">
        <PagedTable
          pages={guaranteed}
          empty="They have guaranteed none"
          columns={[
            { title: 'Loan', cell: (loan) => <LoanLink loan={loan} /> },
            { title: 'Borrower', cell: (loan) => <CustomerLink id={loan.userId} name={loan.borrowerName} /> },
            { title: 'Status', cell: (loan) => <LoanBadge loan={loan} /> },
            { title: 'Overdue', align: 'right', cell: (loan) => <Money kobo={loan.arrearsKobo} /> },
          ]}
        />
      </Panel>
    </>
  );
}
