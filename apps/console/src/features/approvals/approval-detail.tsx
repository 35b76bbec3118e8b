import { Text } from '@mantine/core';
import type { ResponseOf } from '@naira/contract';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { useHasRole, useStaff } from '../../api/session.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink, TextLink, useSubjectLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { Timeline, type TimelineEvent } from '../../ui/timeline.tsx';
import { inWords } from '../../ui/values.tsx';

type Approval = ResponseOf<'GET /ops/v1/approvals/:id'>;

const TITLES: Record<string, string> = {
  recovery: 'Account recovery',
  config: 'Change of settings',
  pos_settlement_file: 'POS settlement file',
};

export function titleOf({ kind }: Approval): string {
  return TITLES[kind] ?? inWords(kind);
}

export function ApprovalDetail({ id }: { id: string }): ReactNode {
  const subjectLink = useSubjectLink();
  return (
    <Loaded query={useRead('GET /ops/v1/approvals/:id', { params: { id } })}>
      {(item) => (
        <>
          <Panel
            title={titleOf(item)}
            status={<StatusBadge status={item.status} />}
            actions={item.status === 'waiting' && <Decisions {...item} />}
          >
            <Facts
              of={{
                Request: item.summary,
                Customer: item.customer && <CustomerLink {...item.customer} />,
                About: item.caseId ? (
                  <TextLink to={`/cases/${item.caseId}`}>The case</TextLink>
                ) : (
                  subjectLink(item.kind, item.subject)
                ),
              }}
            />
          </Panel>
          <Panel title="Timeline">
            <Timeline events={historyOf(item)} />
          </Panel>
        </>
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

function Decisions({ id, summary, requestedBy, approverRole }: Approval): ReactNode {
  const isOwn = useStaff().id === requestedBy.id;
  const mayDecide = useHasRole(approverRole);
  const decideAs = (approve: boolean) => (note: string) =>
    api('POST /ops/v1/approvals/:id/decision', { params: { id }, body: { approve, note } });
  if (isOwn) {
    return (
      <>
        <Text c="dimmed">A colleague must approve your request.</Text>
        <Decision
          label="Withdraw"
          title="Withdraw your request"
          done="Your request is withdrawn."
          decide={decideAs(false)}
        />
      </>
    );
  }
  if (!mayDecide) return <Text c="dimmed">This needs the {approverRole} role.</Text>;
  return (
    <>
      <Decision
        label="Decline"
        title="Decline this request"
        look="danger"
        done="Declined. Nothing was changed."
        decide={decideAs(false)}
      />
      <Decision
        label="Approve"
        title="Approve this request"
        look="main"
        explanation={
          <span style={{ whiteSpace: 'pre-line' }}>{`This takes effect at once:\n${summary}`}</span>
        }
        reasonLabel="What you checked"
        done="Approved and carried out."
        decide={decideAs(true)}
      />
    </>
  );
}
