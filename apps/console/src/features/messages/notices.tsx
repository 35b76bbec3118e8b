import { Group, Text } from '@mantine/core';
import type { StaffViewOfNotice } from '@naira/contract';
import { formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { usePages } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { type Column, PagedTable } from '../../ui/table.tsx';
import { CustomerLink, Moment } from '../../ui/values.tsx';

const WHEN: Column<StaffViewOfNotice> = { title: 'When', cell: ({ createdAt }) => <Moment at={createdAt} /> };
const MESSAGE: Column<StaffViewOfNotice> = {
  title: 'Message',
  cell: ({ title, text }) => (
    <>
      <Text fw={600}>{title}</Text>
      <Text c="dimmed" fs={text === null ? 'italic' : undefined}>
        {text ?? 'Hidden, because it holds a code, token or PIN.'}
      </Text>
    </>
  ),
};
const DELIVERY: Column<StaffViewOfNotice> = {
  title: 'Delivery',
  cell: ({ channels, unsent }) => (
    <Group gap={4} wrap="nowrap">
      {channels.map((channel) => {
        const [name, isSent] = [channel === 'sms' ? 'SMS' : channel, !unsent.includes(channel)];
        return (
          <StatusBadge
            key={channel}
            status={`${name} ${isSent ? 'sent' : 'not sent'}`}
            tone={isSent ? 'good' : 'waiting'}
          />
        );
      })}
      {channels.length === 0 && <Text c="dimmed">In the app</Text>}
    </Group>
  ),
};

export function FailedMessagesPage(): ReactNode {
  const pages = usePages('GET /ops/v1/failed-messages', { query: { limit: 100 } });
  const ids = pages.data?.map(({ id }) => id) ?? [];
  return (
    <Page
      title="Failed messages"
      hint="Texts and emails that failed four times. No payment was held up by them."
      actions={ids.length > 1 && <Choices ids={ids} suffix={` all ${ids.length}`} />}
    >
      <Panel>
        <PagedTable
          pages={pages}
          empty="Every message has been sent"
          columns={[
            WHEN,
            {
              title: 'To',
              cell: ({ customer, phone }) =>
                customer ? <CustomerLink {...customer} /> : phone && formatPhone(phone),
            },
            MESSAGE,
            DELIVERY,
            { title: 'Why', cell: ({ failure }) => failure },
            { title: 'Actions', align: 'right', cell: ({ id }) => <Choices ids={[id]} /> },
          ]}
        />
      </Panel>
    </Page>
  );
}

function Choices({ ids, suffix = '' }: { ids: string[]; suffix?: string }): ReactNode {
  const decideAs = (retry: boolean) => (reason: string) =>
    api('POST /ops/v1/failed-messages/decision', { body: { ids, retry, reason } });
  return (
    <Group gap="xs" wrap="nowrap" justify="flex-end">
      <Decision
        label={`Retry${suffix}`}
        explanation="Only the channels that failed are tried again."
        done="Queued to be sent again."
        decide={decideAs(true)}
      />
      <Decision
        label={`Drop${suffix}`}
        explanation="Nothing more is sent. The customer's list in the app is not affected."
        done="Dropped."
        decide={decideAs(false)}
      />
    </Group>
  );
}

export function CustomerNotices({ customerId }: { customerId: string }): ReactNode {
  return (
    <Panel>
      <PagedTable
        pages={usePages('GET /ops/v1/customers/:id/notices', { params: { id: customerId } })}
        empty="Nothing has been sent"
        columns={[WHEN, MESSAGE, DELIVERY]}
      />
    </Panel>
  );
}
