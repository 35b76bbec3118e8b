import { ScrollArea, Text } from '@mantine/core';
import type { ResponseOf } from '@naira/contract';
import { formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import type { Column } from '../../ui/column.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Columns } from '../../ui/page.tsx';
import { Notice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { DataTable } from '../../ui/table.tsx';
import { Money } from '../../ui/values.tsx';

type Settlements = ResponseOf<'POST /ops/v1/pos/settlement-files'>;
type Sales = ResponseOf<'POST /ops/v1/pos/sales-files'>;
export type Report = Settlements | Sales;

const SETTLEMENT_COLUMNS: Column<Settlements['rows'][number]>[] = [
  { title: 'Terminal ID', cell: (row) => row.terminalId },
  { title: 'Trading day', cell: (row) => formatDay(row.date) },
  { title: 'Gross', money: (row) => row.grossKobo },
  { title: 'Charges', money: (row) => row.chargesKobo },
  { title: 'Net', money: (row) => row.netKobo },
];

const SALE_COLUMNS: Column<Sales['rows'][number]>[] = [
  { title: 'Terminal ID', cell: (row) => row.terminalId },
  { title: 'Time', moment: (row) => row.soldAt },
  { title: 'RRN', cell: (row) => row.rrn },
  { title: 'Status', cell: (row) => <StatusBadge status={row.status} /> },
  { title: 'Amount', money: (row) => row.amountKobo },
  { title: 'Charge', money: (row) => row.chargeKobo },
];

export function FilePreview({ report }: { report: Report }): ReactNode {
  const { read, fresh, problems, problemCount, repeatedCount, rows } = report;
  return (
    <>
      <Columns>
        <Facts
          of={{
            'Rows understood': read.count,
            New: fresh.count,
            'Already known': repeatedCount,
            Problems: problemCount,
          }}
        />
        <Facts
          of={{
            'New gross': <Money kobo={fresh.grossKobo} />,
            'New charges': <Money kobo={fresh.chargesKobo} />,
            'New net': <Money kobo={fresh.netKobo} />,
            'Net of the whole file': read.netKobo !== fresh.netKobo && <Money kobo={read.netKobo} />,
          }}
        />
      </Columns>
      {problemCount > 0 && (
        <Excerpt label="Problems" shown={problems.length} of={problemCount}>
          <Notice tone="bad">
            Correct these lines and upload the file again. Rows that are already stored are never paid twice.
          </Notice>
          <DataTable
            rows={problems}

            columns={[
              { title: 'Line', cell: ({ line }) => line },
              { title: 'Problem', cell: ({ message }) => message },
            ]}
          />
        </Excerpt>
      )}
      <Excerpt label="Rows understood" shown={rows.length} of={read.count}>
        {listsSales(report) ? (
          <DataTable rows={report.rows} columns={SALE_COLUMNS} empty="No row was understood" />
        ) : (
          <DataTable rows={report.rows} columns={SETTLEMENT_COLUMNS} empty="No row was understood" />
        )}
      </Excerpt>
    </>
  );
}

function listsSales(report: Report): report is Sales {
  return report.rows.some((row) => 'rrn' in row);
}

function Excerpt({
  label,
  shown,
  of,
  children,
}: {
  label: string;
  shown: number;
  of: number;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollArea.Autosize
      mah={300}
      type="auto"
      viewportProps={{ tabIndex: 0, role: 'region', 'aria-label': label }}
    >
      {children}
      {shown < of && (
        <Text c="dimmed" ta="center" p="xs">
          These are the first {shown} of {of}.
        </Text>
      )}
    </ScrollArea.Autosize>
  );
}
