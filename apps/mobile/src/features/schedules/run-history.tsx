import { formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { useNavigator } from '../../navigation';
import { Card, ListRow, QueryView, STATUS_LOOKS, Section, SkeletonRows, StatusBadge } from '../../ui';

export function RunHistory({ id }: { id: string }): ReactNode {
  const navigator = useNavigator();
  const query = useApi('GET /v1/schedules/:id/runs', { params: { id } });
  return (
    <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
      {({ items }) =>
        items.length > 0 && (
          <Section title="History">
            <Card isList>
              {items.map(({ dueOn, transactionId, status, note }) => (
                <ListRow
                  key={dueOn}
                  title={formatDay(dueOn)}
                  subtitle={note ?? undefined}
                  trailing={
                    status ? (
                      <StatusBadge {...STATUS_LOOKS[status]} />
                    ) : (
                      <StatusBadge label="Not paid" tone="danger" />
                    )
                  }
                  onPress={transactionId ? () => navigator.open('Receipt', { id: transactionId }) : undefined}
                />
              ))}
            </Card>
          </Section>
        )
      }
    </QueryView>
  );
}
