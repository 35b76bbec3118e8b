import { Anchor, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client.ts';
import { usePages } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Panel } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { ShowMore } from '../../ui/table.tsx';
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
      {pages.data?.length === 0 && <Empty title="No checks on file" />}
      <Loaded query={pages}>
        {(checks) =>
          checks.map((check) => (
            <Group key={check.id} gap="sm">
              <Anchor component={Link} to={`/kyc/${check.id}`}>
                <Moment at={check.createdAt} />
              </Anchor>
              <StatusBadge status={check.step} />
              <Text c="dimmed">{check.note}</Text>
            </Group>
          ))
        }
      </Loaded>
      <ShowMore pages={pages} />
    </Panel>
  );
}
