import { formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { ListDetail, useFilter } from '../../ui/list-detail.tsx';
import { Page } from '../../ui/page.tsx';
import { Age } from '../../ui/values.tsx';
import { DeletionDetail } from './deletion-detail.tsx';

export function DeletionsPage(): ReactNode {
  const [status, filter] = useFilter('status', ['waiting', 'completed', 'withdrawn']);
  return (
    <Page title="Deletions" actions={filter}>
      <ListDetail
        path="/deletions"
        pages={usePages('GET /ops/v1/deletions', { query: { status } })}
        empty={`No request is ${status}`}
        row={({ customerName, phone, requestedAt }) => ({
          title: customerName,
          aside: <Age since={requestedAt} />,
          text: formatPhone(phone),
        })}
        detail={(id) => <DeletionDetail id={id} />}
      />
    </Page>
  );
}
