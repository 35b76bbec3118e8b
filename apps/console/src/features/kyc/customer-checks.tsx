import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { usePages } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Moment } from '../../ui/values.tsx';

export function CustomerChecks({ customerId: id }: { customerId: string }): ReactNode {
  const pages = usePages('GET /ops/v1/customers/:id/kyc', { params: { id } });
  const returnToReview = (
    <Decision
      label="Return to review"
      role="operations"
      explanation="A verified customer keeps their account number, and has the lower limits until staff approve them again."
      done="Returned to review"
      decide={(reason) => api('POST /ops/v1/customers/:id/kyc-review', { params: { id }, body: { reason } })}
    />
  );
  return (
    <Panel title="Identity checks" actions={returnToReview}>
      <PagedTable
        pages={pages}
        empty="No checks on file"
        columns={[
          {
            title: 'Sent',
            cell: (check) => (
              <TextLink to={`/kyc/${check.id}`}>
                <Moment at={check.createdAt} />
              </TextLink>
            ),
          },
          { title: 'Status', cell: ({ step }) => <StatusBadge status={step} /> },
          { title: 'Note', cell: ({ note }) => note },
        ]}
      />
    </Panel>
  );
}
