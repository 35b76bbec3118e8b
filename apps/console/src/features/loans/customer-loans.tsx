import { formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { Panel } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { BORROWER_COLUMN, LOAN_COLUMN, LoanBadge } from './loan-values.tsx';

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
            LOAN_COLUMN,
            { title: 'Applied', cell: (loan) => formatDay(loan.createdAt) },
            { title: 'Status', cell: (loan) => <LoanBadge loan={loan} /> },
            { title: 'Owed', money: (loan) => loan.outstandingKobo },
            { title: 'Overdue', money: (loan) => loan.arrearsKobo },
          ]}
        />
      </Panel>
      <Panel title="Loans that they guaranteed">
        <PagedTable
          pages={guaranteed}
          empty="They have guaranteed none"
          columns={[
            LOAN_COLUMN,
            BORROWER_COLUMN,
            { title: 'Status', cell: (loan) => <LoanBadge loan={loan} /> },
            { title: 'Overdue', money: (loan) => loan.arrearsKobo },
          ]}
        />
      </Panel>
    </>
  );
}
