import type { InflowEvidence, LoanReview } from '@naira/contract';
import { INFLOW_DAYS, formatDay, formatNaira, formatShortDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { Notice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { DataTable } from '../../ui/table.tsx';
import { Money, Noted } from '../../ui/values.tsx';
import { MoneyBars } from './money-bars.tsx';

export function People({ loan }: { loan: LoanReview }): ReactNode {
  const rows = loan.records.map((record) => ({
    ...record,
    guarantor: loan.guarantors.find(({ guarantorId }) => guarantorId === record.userId),
  }));
  return (
    <Panel title="Borrower and guarantors">
      <DataTable
        rows={rows}

        columns={[
          {
            title: 'Customer',
            cell: ({ userId, guarantor, joinedOn }) => (
              <Noted note={`Joined ${formatDay(joinedOn)}`}>
                <CustomerLink id={userId} name={guarantor?.guarantorName ?? loan.borrowerName} />
              </Noted>
            ),
          },
          {
            title: 'Answer',
            cell: ({ guarantor }) => (guarantor ? <StatusBadge status={guarantor.status} /> : 'Borrower'),
          },
          { title: 'Loans repaid', count: (row) => row.loansRepaid },
          { title: 'Running', count: (row) => row.loansRunning },
          { title: 'Times late', count: (row) => row.instalmentsMissed },
          { title: 'Other guarantees', count: (row) => row.otherGuarantees },
          { title: 'Overdue', money: (row) => row.arrearsKobo },
        ]}
      />
    </Panel>
  );
}

export function Inflows({ inflows }: { inflows: InflowEvidence }): ReactNode {
  const { totalKobo, fromOwnAccountsKobo, toOwnAccountsKobo } = inflows;
  return (
    <Panel
      title={`Inflows, last ${INFLOW_DAYS} days`}
      hint="Credits from other banks and net POS settlements set the limit."
    >
      {fromOwnAccountsKobo > 0 && toOwnAccountsKobo > 0 && (
        <Notice>
          The same money may have been counted more than once: {formatNaira(toOwnAccountsKobo)} went to
          accounts in the borrower's name, and {formatNaira(fromOwnAccountsKobo)} came from such accounts.
        </Notice>
      )}
      <Facts
        of={{
          Total: <Money kobo={totalKobo} />,
          'From own accounts': <Money kobo={fromOwnAccountsKobo} />,
          'To own accounts': <Money kobo={toOwnAccountsKobo} />,
        }}
      />
      <MoneyBars
        title="Inflows by day"
        data={inflows.days.map(({ day, ...amounts }) => ({
          label: formatShortDay(day),
          ...amounts,
        }))}
        series={[
          { name: 'bankKobo', label: 'Bank credits', color: 'var(--good)' },
          { name: 'posKobo', label: 'POS', color: 'var(--gold)' },
        ]}
      />
      <DataTable
        rows={inflows.largestSenders}
        empty="No bank credits"
        columns={[
          { title: 'Largest senders', cell: ({ name }) => name },
          { title: 'Credits', count: ({ count }) => count },
          { title: 'Amount', money: ({ amountKobo }) => amountKobo },
        ]}
      />
    </Panel>
  );
}
