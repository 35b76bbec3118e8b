import { Group, Stack, Text } from '@mantine/core';
import type { Dashboard, ResponseOf } from '@naira/contract';
import { MINUTE_MS, SECOND_MS } from '@naira/rules';
import type { ReactNode } from 'react';
import { serverNow } from '../../api/client.ts';
import { usePages, useRead } from '../../api/hooks.ts';
import { useStaff } from '../../api/session.ts';
import { addressOf, mayOpen, useFeatures } from '../../feature.ts';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { TRANSACTION_COLUMNS } from '../../ui/transaction-columns.tsx';
import { Age, Money } from '../../ui/values.tsx';
import { type Bar, Bars } from './bars.tsx';

export function PendingAges({ pendingAges }: Dashboard): ReactNode {
  const bars = pendingAges.map(({ age, count, amountKobo }) => ({
    label: age,
    count,
    note: count > 0 && <Money kobo={amountKobo} />,
  }));
  return (
    <Panel title="Age of pending payments" hint="After 10 minutes each becomes a case">
      <Bars bars={bars} colour="var(--gold)" />
    </Panel>
  );
}

export function QueueSizes(): ReactNode {
  const staff = useStaff();
  const pages = useFeatures().flatMap((feature) => feature.pages ?? []);
  const barsOf = ({ items }: ResponseOf<'GET /ops/v1/queues'>): Bar[] =>
    pages.flatMap((page) =>
      items
        .filter(({ name }) => page.nav?.queue === name)
        .map((queue) => ({
          ...queue,
          label: page.title,
          to: mayOpen(staff, page) ? addressOf(page) : undefined,
        })),
    );
  return (
    <Panel title="Queues" hint="Waiting for staff">
      <Loaded query={useRead('GET /ops/v1/queues')}>
        {(queues) => <Bars bars={barsOf(queues)} colour="var(--good)" />}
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
