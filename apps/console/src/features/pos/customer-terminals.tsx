import type { OwnedPosTerminal } from '@naira/contract';
import { formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import type { Column } from '../../ui/column.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';

export const TERMINAL_COLUMNS: Column<OwnedPosTerminal>[] = [
  {
    title: 'Terminal ID',
    cell: ({ id, status, terminalId }) => (
      <TextLink to={`/terminals/${id}?status=${status}`}>{terminalId}</TextLink>
    ),
  },
  { title: 'Serial number', cell: ({ serial }) => serial },
  { title: 'Asked', cell: ({ createdAt }) => formatDay(createdAt) },
  { title: 'Status', cell: ({ status }) => <StatusBadge status={status} /> },
];

export function CustomerTerminals({ customerId }: { customerId: string }): ReactNode {
  const pages = usePages('GET /ops/v1/pos/terminals', { query: { userId: customerId } });
  return (
    <Panel title="POS terminals">
      <PagedTable
        pages={pages}
        empty="They have linked no terminal"
        columns={[
          { title: 'Name', cell: ({ label }) => label },
          ...TERMINAL_COLUMNS,
          { title: 'Today', money: ({ todayKobo }) => todayKobo },
        ]}
      />
    </Panel>
  );
}
