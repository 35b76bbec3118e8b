import { Anchor } from '@mantine/core';
import type { StaffLogEntry } from '@naira/contract';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { usePages } from '../../api/hooks.ts';
import { useDayFilter } from '../../ui/day-filter.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { type Column, PagedTable } from '../../ui/table.tsx';
import { CustomerLink, Moment } from '../../ui/values.tsx';

const COLUMNS: Column<StaffLogEntry>[] = [
  { title: 'When', cell: ({ createdAt }) => <Moment at={createdAt} /> },
  {
    title: 'Who',
    cell: ({ staff }) => (
      <Anchor component={Link} to={`/staff-log/${staff.id}`}>
        {staff.name}
      </Anchor>
    ),
  },
  { title: 'What', cell: ({ action }) => <span style={{ whiteSpace: 'pre-line' }}>{action}</span> },
  { title: 'Reason', cell: ({ reason }) => reason },
];

export function StaffLogPage(): ReactNode {
  const { staffId } = useParams();
  const [to, dayFilter] = useDayFilter('Up to');
  const hint = staffId ? (
    <>
      One person's actions.{' '}
      <Anchor component={Link} to="/staff-log">
        Show everyone's
      </Anchor>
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
          columns={[
            ...COLUMNS,
            { title: 'Customer', cell: ({ customer }) => customer && <CustomerLink {...customer} /> },
          ]}
        />
      </Panel>
    </Page>
  );
}

export function CustomerStaffLog({ customerId }: { customerId: string }): ReactNode {
  return (
    <Panel>
      <PagedTable
        pages={usePages('GET /ops/v1/staff-log', { query: { customerId } })}
        empty="Staff have done nothing to this account"
        columns={COLUMNS}
      />
    </Panel>
  );
}
