import { Anchor, Text } from '@mantine/core';
import type { Case } from '@naira/contract';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages, useRead } from '../../api/hooks.ts';
import { type ConsoleFeature, useFeatures } from '../../feature.ts';
import { Facts } from '../../ui/facts.tsx';
import { ListDetail, useFilter } from '../../ui/list-detail.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { TransactionPanel } from '../../ui/transaction-panel.tsx';
import { Age, CustomerLink, Moment, inWords } from '../../ui/values.tsx';
import { WaitingApproval } from '../../ui/waiting-approval.tsx';

function useKindOf(): (item: Case) => NonNullable<ConsoleFeature['caseKinds']>[string] {
  const features = useFeatures();
  return ({ kind }) =>
    features.flatMap(({ caseKinds }) => caseKinds?.[kind] ?? [])[0] ?? { title: inWords(kind) };
}

function CaseStatus({ resolvedAt, approvalId }: Case): ReactNode {
  return <StatusBadge status={resolvedAt ? 'resolved' : approvalId ? 'awaiting_approval' : 'open'} />;
}

export function CasesPage(): ReactNode {
  const [status, filter] = useFilter('status', ['open', 'resolved']);
  const kindOf = useKindOf();
  return (
    <Page title="Cases" actions={filter}>
      <ListDetail
        path="/cases"
        pages={usePages('GET /ops/v1/cases', { query: { status } })}
        row={(item) => ({
          title: kindOf(item).title,
          aside:
            item.approvalId && !item.resolvedAt ? <CaseStatus {...item} /> : <Age since={item.createdAt} />,
          text: item.summary,
        })}
        detail={(id) => <CaseDetail id={id} />}
        empty={`No ${status} cases`}
      />
    </Page>
  );
}

function CaseDetail({ id }: { id: string }): ReactNode {
  const kindOf = useKindOf();
  return (
    <Loaded query={useRead('GET /ops/v1/cases/:id', { params: { id } })}>
      {(item) => {
        const { title, Component } = kindOf(item);
        return (
          <>
            <Panel title={title} actions={<CaseStatus {...item} />}>
              <Text>{item.summary}</Text>
              <Facts
                of={{
                  Customer: item.customer && <CustomerLink {...item.customer} />,
                  Opened: <Moment at={item.createdAt} />,
                  Resolved: item.resolvedAt && (
                    <>
                      <Moment at={item.resolvedAt} />, by {item.resolvedBy?.name ?? 'itself'}
                    </>
                  ),
                  Outcome: item.resolution,
                }}
              />
              {item.approvalId && !item.resolvedAt && (
                <WaitingApproval id={item.approvalId}>a decision on this case.</WaitingApproval>
              )}
            </Panel>
            {Component && <Component item={item} />}
            {item.transactionId && <TransactionPanel id={item.transactionId} />}
          </>
        );
      }}
    </Loaded>
  );
}

export function CustomerCases({ customerId }: { customerId: string }): ReactNode {
  const kindOf = useKindOf();
  return (
    <Panel>
      <PagedTable
        pages={usePages('GET /ops/v1/cases', { query: { customerId } })}
        empty="No cases"
        columns={[
          { title: 'Opened', cell: ({ createdAt }) => <Moment at={createdAt} /> },
          {
            title: 'Case',
            cell: (item) => (
              <Anchor component={Link} to={`/cases/${item.id}`}>
                {kindOf(item).title}
              </Anchor>
            ),
          },
          { title: 'What happened', cell: ({ summary }) => summary },
          { title: 'Status', cell: (item) => <CaseStatus {...item} /> },
        ]}
      />
    </Panel>
  );
}
