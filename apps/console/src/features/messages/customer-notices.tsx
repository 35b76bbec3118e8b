import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { Panel } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Delivery, MESSAGE } from './notice-columns.tsx';

export function CustomerNotices({ customerId }: { customerId: string }): ReactNode {
  return (
    <Panel title="Notifications">
      <PagedTable
        pages={usePages('GET /ops/v1/customers/:id/notices', { params: { id: customerId } })}
        empty="Nothing has been sent"
        columns={[
          { title: 'When', moment: ({ createdAt }) => createdAt },
          MESSAGE,
          { title: 'Delivery', cell: (notice) => <Delivery {...notice} /> },
        ]}
      />
    </Panel>
  );
}
