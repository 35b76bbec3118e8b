import { CAC_KIND_WORDS, cacFilingName, formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { TextLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';

export function CustomerFilings({ customerId }: { customerId: string }): ReactNode {
  return (
    <Panel title="CAC filings">
      <PagedTable
        pages={usePages('GET /ops/v1/cac/filings', { query: { userId: customerId } })}
        empty="They have filed nothing"
        columns={[
          {
            title: 'Name',
            cell: (filing) => (
              <TextLink to={`/cac/${filing.id}?status=${filing.status}`}>{cacFilingName(filing)}</TextLink>
            ),
          },
          { title: 'Type', cell: ({ kind }) => CAC_KIND_WORDS[kind].label },
          { title: 'Submitted', cell: ({ createdAt }) => formatDay(createdAt) },
          { title: 'Status', cell: ({ status }) => <StatusBadge status={status} /> },
          { title: 'Number', cell: ({ registrationNumber }) => registrationNumber },
          { title: 'Fee', money: ({ feeKobo }) => feeKobo },
        ]}
      />
    </Panel>
  );
}
