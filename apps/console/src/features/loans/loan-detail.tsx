import type { DeclinedBy, LoanReview } from '@naira/contract';
import { formatApr, formatDay, formatNaira, lagosDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { api, serverNow } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded, Notice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { DataTable } from '../../ui/table.tsx';
import { Moment, Money } from '../../ui/values.tsx';
import { Inflows, People } from './evidence.tsx';
import { LoanBadge, describeLoan } from './loan-values.tsx';

const ENDINGS: Record<DeclinedBy, string> = {
  guarantor: 'A guarantor declined',
  expiry: 'The guarantor requests expired',
  staff: 'Staff declined it',
  borrower: 'The borrower cancelled it',
};

export function LoanDetail({ id }: { id: string }): ReactNode {
  const query = useRead('GET /ops/v1/loans/:id', { params: { id } });
  return (
    <Loaded query={query}>
      {(loan) => (
        <>
          <Terms loan={loan} />
          {loan.disbursedOn && <Schedule loan={loan} />}
          <People loan={loan} />
          <Inflows inflows={loan.inflows} />
        </>
      )}
    </Loaded>
  );
}

function Terms({ loan }: { loan: LoanReview }): ReactNode {
  const isApplication = !loan.disbursedOn && !loan.declinedBy;
  return (
    <Panel
      title={describeLoan(loan)}
      status={<LoanBadge loan={loan} />}
      actions={isApplication && <Decisions loan={loan} />}
    >
      {loan.obstacles.length > 0 && (
        <Notice tone="bad">It cannot be paid out now. {loan.obstacles.join(' ')}</Notice>
      )}
      <Facts
        of={{
          Borrower: <CustomerLink id={loan.userId} name={loan.borrowerName} />,
          Reason: loan.reason,
          Applied: <Moment at={loan.createdAt} />,
          'Paid out': loan.disbursedOn && formatDay(loan.disbursedOn),
          'Total to repay': `${formatNaira(loan.totalKobo)}, an APR of ${formatApr(loan.aprBps)}`,
          'Maximum today': isApplication && <Money kobo={loan.maxKobo} />,
          'Still owed': loan.disbursedOn && <Money kobo={loan.outstandingKobo} />,
          Overdue: loan.arrearsKobo > 0 && <Money kobo={loan.arrearsKobo} />,
          Ended: loan.declinedBy && ENDINGS[loan.declinedBy],
          'Borrower was told': loan.declineNote,
        }}
      />
    </Panel>
  );
}

function Decisions({ loan }: { loan: LoanReview }): ReactNode {
  const decide = (approve: boolean) => (note: string) =>
    api('POST /ops/v1/loans/:id/decision', { params: { id: loan.id }, body: { approve, note } });
  return (
    <>
      <Decision
        label="Decline"
        title="Decline this loan"
        look="danger"
        role="operations"
        reasonLabel="Reason, which the borrower will read"
        done="Loan declined"
        decide={decide(false)}
      />
      <Decision
        label="Approve"
        title="Approve this loan"
        look="main"
        role="operations"
        disabled={loan.status !== 'under_review' || loan.obstacles.length > 0}
        explanation={`This pays ${formatNaira(loan.amountKobo)} into ${loan.borrowerName}'s main balance, and cannot be undone.`}
        done="Loan paid out"
        decide={decide(true)}
      />
    </>
  );
}

function Schedule({ loan }: { loan: LoanReview }): ReactNode {
  const today = lagosDay(serverNow());
  return (
    <Panel title="Schedule">
      <DataTable
        rows={loan.schedule}
        empty="No instalments"
        columns={[
          { title: 'Due', cell: ({ dueDate }) => formatDay(dueDate) },
          {
            title: 'Status',
            cell: (row) => (
              <StatusBadge status={row.paid ? 'paid' : row.dueDate < today ? 'overdue' : 'upcoming'} />
            ),
          },
          { title: 'Amount', money: ({ amountKobo }) => amountKobo },
          { title: 'Unpaid', money: ({ unpaidKobo }) => unpaidKobo },
        ]}
      />
    </Panel>
  );
}
