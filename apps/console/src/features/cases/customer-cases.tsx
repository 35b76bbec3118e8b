import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { TextLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { CaseStatus, useKindOf } from './case-values.tsx';

export function CustomerCases({ customerId }: { customerId: string }): ReactNode {
  const kindOf = useKindOf();
  return (
    <Panel title="Cases">
      <PagedTable
        pages={usePages('GET /ops/v1/cases', { query: { customerId } })}
        empty="No cases"
        columns={[
          { title: 'Opened', moment: ({ createdAt }) => createdAt },
          {
            title: 'Case',
            cell: (item) => <TextLink to={`/cases/${item.id}`}>{kindOf(item).title}</TextLink>,
          },
          { title: 'What happened', cell: ({ summary }) => summary },
          { title: 'Status', cell: (item) => <CaseStatus {...item} /> },
        ]}
      />
    </Panel>
  );
}
