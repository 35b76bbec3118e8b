import { Anchor, Group, Text } from '@mantine/core';
import type { ResponseOf } from '@naira/contract';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client.ts';
import { usePages, useRead } from '../../api/hooks.ts';
import { useHasRole, useStaff } from '../../api/session.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { ListDetail, useFilter } from '../../ui/list-detail.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { Loaded, Notice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { Timeline, type TimelineEvent } from '../../ui/timeline.tsx';
import { Age, CustomerLink, inWords } from '../../ui/values.tsx';

type Approval = ResponseOf<'GET /ops/v1/approvals/:id'>;

export function ApprovalsPage(): ReactNode {
  const [status, filter] = useFilter('status', ['waiting', 'decided']);
  return (
    <Page title="Approvals" actions={filter}>
      <ListDetail
        path="/approvals"
        pages={usePages('GET /ops/v1/approvals', { query: { status } })}
        row={(item) => ({
          title: inWords(item.kind),
          aside:
            item.status === 'waiting' ? <Age since={item.createdAt} /> : <StatusBadge status={item.status} />,
          text: item.summary,
        })}
        detail={(id) => <ApprovalDetail id={id} />}
        empty={status === 'waiting' ? 'Nothing waits for approval' : 'Nothing has been decided yet'}
      />
    </Page>
  );
}

function ApprovalDetail({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useRead('GET /ops/v1/approvals/:id', { params: { id } })}>
      {(item) => (
        <Panel title={inWords(item.kind)} actions={<StatusBadge status={item.status} />}>
          <Text size="lg" style={{ whiteSpace: 'pre-line' }}>
            {item.summary}
          </Text>
          {(item.customer ?? item.caseId) && (
            <Facts
              of={{
                Customer: item.customer && <CustomerLink {...item.customer} />,
                Case: item.caseId && (
                  <Anchor component={Link} to={`/cases/${item.caseId}`}>
                    Open the case
                  </Anchor>
                ),
              }}
            />
          )}
          <Timeline events={historyOf(item)} />
          {item.status === 'waiting' && <Choices {...item} />}
        </Panel>
      )}
    </Loaded>
  );
}

function historyOf({ decidedAt, decidedBy, requestedBy, status, ...item }: Approval): TimelineEvent[] {
  const asked: TimelineEvent = {
    title: `${requestedBy.name} asked`,
    note: item.reason,
    at: item.createdAt,
    tone: 'neutral',
  };
  if (!decidedAt) return [asked];
  const title = decidedBy
    ? `${decidedBy.name} ${decidedBy.id === requestedBy.id ? 'withdrew it' : status}`
    : 'Withdrawn automatically';
  return [
    asked,
    { title, note: item.decisionNote, at: decidedAt, tone: status === 'approved' ? 'good' : 'bad' },
  ];
}

function Choices({ id, summary, requestedBy, approverRole }: Approval): ReactNode {
  const isOwn = useStaff().id === requestedBy.id;
  const mayDecide = useHasRole(approverRole);
  const decideAs = (approve: boolean) => (note: string) =>
    api('POST /ops/v1/approvals/:id/decision', { params: { id }, body: { approve, note } });
  if (isOwn) {
    return (
      <>
        <Notice tone="neutral">This is your request, so a colleague must approve it.</Notice>
        <Group>
          <Decision label="Withdraw" done="Your request is withdrawn." decide={decideAs(false)} />
        </Group>
      </>
    );
  }
  if (!mayDecide) return <Notice tone="neutral">This needs the {approverRole} role.</Notice>;
  return (
    <Group gap="xs">
      <Decision
        label="Approve"
        look="main"
        explanation={
          <span style={{ whiteSpace: 'pre-line' }}>{`This takes effect at once:\n${summary}`}</span>
        }
        reasonLabel="What you checked"
        done="Approved and carried out."
        decide={decideAs(true)}
      />
      <Decision
        label="Decline"
        look="danger"
        done="Declined. Nothing was changed."
        decide={decideAs(false)}
      />
    </Group>
  );
}
