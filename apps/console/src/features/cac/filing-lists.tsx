import { Anchor } from '@mantine/core';
import { CAC_KIND_WORDS, CAC_STATUSES, cacFilingName, formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../api/hooks.ts';
import { ListDetail, useFilter } from '../../ui/list-detail.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Age, Money } from '../../ui/values.tsx';
import { FilingDetail } from './filing-detail.tsx';

export function FilingsPage(): ReactNode {
  const [status, filter] = useFilter('status', CAC_STATUSES);
  const pages = usePages('GET /ops/v1/cac/filings', { query: { status } });
  return (
    <Page
      title="CAC filings"
      hint="Check the documents, file with the CAC, and record its answer."
      actions={filter}
    >
      <ListDetail
        path="/cac"
        pages={pages}
        empty={status === 'submitted' ? 'No new filing is waiting' : 'No filings here'}
        row={(filing) => ({
          title: cacFilingName(filing),
          aside: <Age since={filing.createdAt} />,
          text: `${CAC_KIND_WORDS[filing.kind].label} · ${filing.owner.name}`,
        })}
        detail={(id) => <FilingDetail id={id} />}
      />
    </Page>
  );
}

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
              <Anchor component={Link} to={`/cac/${filing.id}?status=${filing.status}`}>
                {cacFilingName(filing)}
              </Anchor>
            ),
          },
          { title: 'Type', cell: ({ kind }) => CAC_KIND_WORDS[kind].label },
          { title: 'Submitted', cell: ({ createdAt }) => formatDay(createdAt) },
          { title: 'Status', cell: ({ status }) => <StatusBadge status={status} /> },
          { title: 'Number', cell: ({ registrationNumber }) => registrationNumber },
          { title: 'Fee', align: 'right', cell: ({ feeKobo }) => <Money kobo={feeKobo} /> },
        ]}
      />
    </Panel>
  );
}
