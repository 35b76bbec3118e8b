import { Button, List, Text } from '@mantine/core';
import type { ResponseOf } from '@naira/contract';
import type { Kobo } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useAction, useRead } from '../../api/hooks.ts';
import { useDayFilter } from '../../ui/filters.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { ErrorNotice, Loaded, Notice } from '../../ui/states.tsx';
import { DataTable } from '../../ui/table.tsx';

export function LedgerPage(): ReactNode {
  const [day, dayFilter] = useDayFilter('At the end of');
  return (
    <Page title="Ledger">
      <Audit />
      <Panel
        title="Trial balance"
        hint="Debits are what we hold or have spent. Credits are what we owe or have earned."
        actions={dayFilter}
      >
        <Loaded query={useRead('GET /ops/v1/ledger/trial-balance', { query: { day } })}>
          {(balance) => <TrialBalance {...balance} />}
        </Loaded>
      </Panel>
    </Page>
  );
}

function TrialBalance({
  accounts,
  debitKobo,
  creditKobo,
}: ResponseOf<'GET /ops/v1/ledger/trial-balance'>): ReactNode {
  return (
    <DataTable<{ name: string; account?: string; debit?: Kobo; credit?: Kobo }>
      rows={accounts.map(({ description, account, side, balanceKobo }) => ({
        name: description,
        account,
        [side]: balanceKobo,
      }))}
      total={{ name: 'Total', debit: debitKobo, credit: creditKobo }}
      columns={[
        { title: 'Account', cell: ({ name }) => name },
        { title: 'Code', cell: ({ account }) => <Text c="dimmed">{account}</Text> },
        { title: 'Debit', money: ({ debit }) => debit },
        { title: 'Credit', money: ({ credit }) => credit },
      ]}
    />
  );
}

/** Runs only when asked, since it reads every entry. */
function Audit(): ReactNode {
  const audit = useAction(() => api('GET /ops/v1/ledger/audit'));
  return (
    <Panel
      title="Audit"
      hint="Checks every balance and transaction against the entries. Payments go on meanwhile."
      actions={
        <Button size="xs" loading={audit.isPending} onClick={() => audit.mutate()}>
          Run the audit
        </Button>
      }
    >
      <ErrorNotice error={audit.error} />
      {audit.data?.ok && <Notice tone="good">The books are sound.</Notice>}
      {audit.data?.ok === false && (
        <>
          <Notice tone="bad">
            The books are not sound. Consider pausing payments under Settings, and call an engineer.
          </Notice>
          <List size="sm">
            {audit.data.problems.map((problem) => (
              <List.Item key={problem}>{problem}</List.Item>
            ))}
          </List>
        </>
      )}
    </Panel>
  );
}
