import type { ArrearsBand, Loan } from '@naira/contract';
import { daysBetween, formatNaira, lagosDay, sumKobo } from '@naira/rules';
import type { ReactNode } from 'react';
import { serverNow } from '../../api/client.ts';
import { usePages, useRead } from '../../api/hooks.ts';
import { Columns, Page, Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { DataTable, PagedTable } from '../../ui/table.tsx';
import { BORROWER_COLUMN, LOAN_COLUMN } from './loan-values.tsx';
import { MoneyBars } from './money-bars.tsx';

export function ArrearsPage(): ReactNode {
  const arrears = useRead('GET /ops/v1/loans/arrears');
  const overdue = usePages('GET /ops/v1/loans', { query: { status: 'overdue' } });
  return (
    <Page title="Arrears" hint="A loan's arrears are as old as its oldest missed instalment.">
      <Loaded query={arrears}>
        {({ bands }) => bands.some(({ loans }) => loans > 0) && <ByAge bands={bands} />}
      </Loaded>
      <Panel title="Overdue loans">
        <PagedTable
          pages={overdue}
          empty="No loan is overdue"
          columns={[
            BORROWER_COLUMN,
            LOAN_COLUMN,
            { title: 'Days late', count: daysLate },
            { title: 'Overdue', money: (loan) => loan.arrearsKobo },
            { title: 'Still owed', money: (loan) => loan.outstandingKobo },
          ]}
        />
      </Panel>
    </Page>
  );
}

function ByAge({ bands }: { bands: ArrearsBand[] }): ReactNode {
  const rows = bands.map((band) => ({
    ...band,
    label: band.toDays === null ? `${band.fromDays} days or more` : `${band.fromDays} to ${band.toDays} days`,
  }));
  return (
    <Columns>
      <Panel title={`${formatNaira(sumKobo(bands.map(({ arrearsKobo }) => arrearsKobo)))} overdue`}>
        <MoneyBars
          title="Arrears by age"
          data={rows}
          series={[{ name: 'arrearsKobo', label: 'Overdue', color: 'var(--gold)' }]}
        />
      </Panel>
      <Panel title="By age">
        <DataTable
          rows={rows}

          columns={[
            { title: 'Late by', cell: ({ label }) => label },
            { title: 'Loans', count: ({ loans }) => loans },
            { title: 'Overdue', money: ({ arrearsKobo }) => arrearsKobo },
          ]}
        />
      </Panel>
    </Columns>
  );
}

function daysLate({ schedule }: Loan): number | undefined {
  const oldest = schedule.find(({ paid }) => !paid);
  return oldest && daysBetween(oldest.dueDate, lagosDay(serverNow()));
}
