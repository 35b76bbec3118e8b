import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { useFilter } from '../../ui/filters.tsx';
import { QueuePage } from '../../ui/queue-page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { Age } from '../../ui/values.tsx';
import { ApprovalDetail, titleOf } from './approval-detail.tsx';

export function ApprovalsPage(): ReactNode {
  const [status, filter] = useFilter('status', ['waiting', 'decided']);
  return (
    <QueuePage
      title="Approvals"
      hint="Nothing here takes effect until a second person agrees."
      filters={filter}
      path="/approvals"
      pages={usePages('GET /ops/v1/approvals', { query: { status } })}
      row={(item) => ({
        title: titleOf(item),
        aside:
          item.status === 'waiting' ? <Age since={item.createdAt} /> : <StatusBadge status={item.status} />,
        text: [item.customer?.name, item.summary].filter(Boolean).join(' · '),
      })}
      detail={(id) => <ApprovalDetail id={id} />}
      empty={status === 'waiting' ? 'Nothing waits for approval' : 'Nothing has been decided yet'}
    />
  );
}
