import { Group, Stack, Text } from '@mantine/core';
import type { Dashboard } from '@naira/contract';
import { MINUTE_MS, SECOND_MS } from '@naira/rules';
import type { ReactNode } from 'react';
import { serverNow } from '../../api/client.ts';
import { usePages, useRead } from '../../api/hooks.ts';
import { useFeatures } from '../../feature.ts';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { TRANSACTION_COLUMNS } from '../../ui/transaction-columns.tsx';
import { Age, inWords } from '../../ui/values.tsx';

export function QueueSizes(): ReactNode {
  const pages = useFeatures().flatMap((feature) => feature.pages ?? []);
  const titleOf = (name: string): string =>
    pages.find(({ nav }) => nav?.queues?.join() === name)?.title ?? inWords(name);
  return (
    <Panel title="Queues" hint="Waiting for staff">
      <Loaded query={useRead('GET /ops/v1/queues')}>
        {({ items }) => (
          <Stack gap={4}>
            {items.map(({ name, count, hasMore }) => (
              <Group key={name} gap="xs" wrap="nowrap">
                <Text w={140} truncate>
                  {titleOf(name)}
                </Text>
                <div style={{ flex: 1 }}>
                  <div
                    style={{
                      height: 8,
                      borderRadius: 4,
                      background: 'var(--good)',
                      width: `${(100 * count) / Math.max(5, ...items.map((queue) => queue.count))}%`,
                    }}
                  />
                </div>
                <Text w={36} ta="right" className="digits" c={count ? undefined : 'dimmed'}>
                  {count}
                  {hasMore && '+'}
                </Text>
              </Group>
            ))}
          </Stack>
        )}
      </Loaded>
    </Panel>
  );
}

export function DueWork({ dueWork }: Dashboard): ReactNode {
  return (
    <Panel title="Due work" hint="Behind once it has waited a minute">
      <Stack gap={4}>
        {dueWork.map(({ name, dueSince }) => (
          <Group key={name} justify="space-between" gap="xs" wrap="nowrap">
            <Text truncate>{name.replace(/^./, (letter) => letter.toUpperCase())}</Text>
            {dueSince && serverNow().getTime() - Date.parse(dueSince) > MINUTE_MS ? (
              <Group gap={6} wrap="nowrap">
                <Age since={dueSince} />
                <StatusBadge status="behind" tone="bad" />
              </Group>
            ) : (
              <StatusBadge status="on time" tone="good" />
            )}
          </Group>
        ))}
      </Stack>
    </Panel>
  );
}

export function PendingPayments(): ReactNode {
  return (
    <Panel title="Pending payments" hint="Oldest first">
      <PagedTable
        pages={usePages(
          'GET /ops/v1/dashboard/pending',
          { query: { limit: 10 } },
          { pollMs: 15 * SECOND_MS },
        )}
        columns={TRANSACTION_COLUMNS}
        empty="No payment is waiting for the provider"
      />
    </Panel>
  );
}
