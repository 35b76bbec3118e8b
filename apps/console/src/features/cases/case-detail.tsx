import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRead } from '../../api/hooks.ts';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { TransactionPanel } from '../../ui/transaction-panel.tsx';
import { Moment } from '../../ui/values.tsx';
import { WaitingApproval } from '../../ui/waiting-approval.tsx';
import { CaseStatus, useKindOf } from './case-values.tsx';

export function CaseDetail({ id }: { id: string }): ReactNode {
  const kindOf = useKindOf();
  return (
    <Loaded query={useRead('GET /ops/v1/cases/:id', { params: { id } })}>
      {(item) => {
        const { title, Component } = kindOf(item);
        return (
          <>
            <Panel title={title} status={<CaseStatus {...item} />}>
              <Text>{item.summary}</Text>
              <Facts
                of={{
                  Customer: item.customer && <CustomerLink {...item.customer} />,
                  Opened: <Moment at={item.createdAt} />,
                  Resolved: item.resolvedAt && (
                    <>
                      <Moment at={item.resolvedAt} />,{' '}
                      {item.resolvedBy ? `by ${item.resolvedBy.name}` : 'automatically'}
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
