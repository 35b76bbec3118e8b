import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { useFilter } from '../../ui/filters.tsx';
import { QueuePage } from '../../ui/queue-page.tsx';
import { Age } from '../../ui/values.tsx';
import { CaseDetail } from './case-detail.tsx';
import { CaseStatus, useKindOf } from './case-values.tsx';

export function CasesPage(): ReactNode {
  const [status, filter] = useFilter('status', ['open', 'resolved']);
  const kindOf = useKindOf();
  return (
    <QueuePage
      title="Cases"
      hint="Payments and accounts that need a decision by a person."
      filters={filter}
      path="/cases"
      pages={usePages('GET /ops/v1/cases', { query: { status } })}
      row={(item) => ({
        title: kindOf(item).title,
        aside:
          item.approvalId && !item.resolvedAt ? <CaseStatus {...item} /> : <Age since={item.createdAt} />,
        text: [item.customer?.name, item.summary].filter(Boolean).join(' · '),
      })}
      detail={(id) => <CaseDetail id={id} />}
      empty={`No ${status} cases`}
    />
  );
}
