import { formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { useFilter } from '../../ui/filters.tsx';
import { QueuePage } from '../../ui/queue-page.tsx';
import { Age } from '../../ui/values.tsx';
import { DeletionDetail } from './deletion-detail.tsx';

export function DeletionsPage(): ReactNode {
  const [status, filter] = useFilter('status', ['waiting', 'completed', 'withdrawn']);
  return (
    <QueuePage
      title="Deletions"
      hint="Each account is frozen until its request is completed or withdrawn."
      filters={filter}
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
  );
}
