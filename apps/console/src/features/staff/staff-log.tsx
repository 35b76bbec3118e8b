import type { StaffLogEntry } from '@naira/contract';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { usePages } from '../../api/hooks.ts';
import type { Column } from '../../ui/column.tsx';
import { useDayFilter } from '../../ui/filters.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/table.tsx';

const COLUMNS: Column<StaffLogEntry>[] = [
  { title: 'When', moment: ({ createdAt }) => createdAt },
  {
    title: 'Who',
    cell: ({ staff }) => <TextLink to={`/staff-log/${staff.id}`}>{staff.name}</TextLink>,
  },
  { title: 'What', cell: ({ action }) => <span style={{ whiteSpace: 'pre-line' }}>{action}</span> },
  { title: 'Reason', cell: ({ reason }) => reason },
];

export function StaffLogPage(): ReactNode {
  const { staffId } = useParams();
  const [to, dayFilter] = useDayFilter('Up to');
  const hint = staffId ? (
    <>
      One person's actions. <TextLink to="/staff-log">Show everyone's</TextLink>
    </>
  ) : (
    'Every action, and every look at an identity document. Nobody can change or delete an entry.'
  );
  return (
    <Page title="Staff log" hint={hint} actions={dayFilter}>
      <Panel>
        <PagedTable
          pages={usePages('GET /ops/v1/staff-log', { query: { staffId, to } })}
          empty="Nothing has been done yet"
          columns={[...COLUMNS, { title: 'Customer', customer: ({ customer }) => customer }]}
        />
      </Panel>
    </Page>
  );
}

export function CustomerStaffLog({ customerId }: { customerId: string }): ReactNode {
  return (
    <Panel title="Staff actions">
      <PagedTable
        pages={usePages('GET /ops/v1/staff-log', { query: { customerId } })}
        empty="Staff have done nothing to this account"
        columns={COLUMNS}
      />
    </Panel>
  );
}
