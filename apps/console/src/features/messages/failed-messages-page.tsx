import { Group } from '@mantine/core';
import { formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { usePages } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { CustomerLink } from '../../ui/links.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Moment, Noted } from '../../ui/values.tsx';
import { Delivery, MESSAGE } from './notice-columns.tsx';

export function FailedMessagesPage(): ReactNode {
  const pages = usePages('GET /ops/v1/failed-messages', { query: { limit: 100 } });
  const ids = pages.data?.map(({ id }) => id) ?? [];
  return (
    <Page
      title="Failed messages"
      hint="Texts and emails that failed four times. No payment was held up by them."
      actions={ids.length > 1 && <Decisions ids={ids} suffix={` all ${ids.length}`} />}
    >
      <Panel>
        <PagedTable
          pages={pages}
          empty="Every message has been sent"
          columns={[
            {
              title: 'To',
              cell: ({ customer, phone, createdAt }) => (
                <Noted note={<Moment at={createdAt} />}>
                  {customer ? <CustomerLink {...customer} /> : phone && formatPhone(phone)}
                </Noted>
              ),
            },
            MESSAGE,
            {
              title: 'Delivery',
              cell: (notice) => (
                <Noted note={notice.failure}>
                  <Delivery {...notice} />
                </Noted>
              ),
            },
            { title: 'Actions', align: 'right', cell: ({ id }) => <Decisions ids={[id]} /> },
          ]}
        />
      </Panel>
    </Page>
  );
}

function Decisions({ ids, suffix = '' }: { ids: string[]; suffix?: string }): ReactNode {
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
