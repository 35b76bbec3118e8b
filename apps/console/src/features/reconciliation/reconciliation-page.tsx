import { Button, Text } from '@mantine/core';
import type { Reconciliation } from '@naira/contract';
import { formatDay, lagosDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { api, serverNow } from '../../api/client.ts';
import { useAction, usePages } from '../../api/hooks.ts';
import type { Column } from '../../ui/column.tsx';
import { useDayFilter } from '../../ui/filters.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { ErrorNotice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Moment, Money } from '../../ui/values.tsx';
import { FloatPanels } from './float-panels.tsx';

const TONES = {
  scheduled: 'neutral',
  running: 'waiting',
  clean: 'good',
  differs: 'bad',
  failed: 'bad',
} as const;

function figure(title: string, cell: (run: Reconciliation) => ReactNode): Column<Reconciliation> {
  return { title, align: 'right', cell: (run) => (run.ranAt ? cell(run) : '–') };
}

const COLUMNS: Column<Reconciliation>[] = [
  { title: 'Day', cell: ({ day }) => formatDay(day) },
  { title: 'Provider', cell: ({ provider }) => provider },
  {
    title: 'Result',
    cell: ({ status, failure }) => (
      <>
        <StatusBadge status={status} tone={TONES[status]} />
        {status === 'failed' && (
          <Text c="dimmed" size="xs">
            {failure}
          </Text>
        )}
      </>
    ),
  },
  figure('Matched', ({ matched }) => matched),
  figure('Pending', ({ pending }) => pending),
  figure('Differences', ({ differences }) =>
    differences > 0 ? <TextLink to="/cases">{differences} in Cases</TextLink> : 0,
  ),
  figure('Fees paid', ({ feesKobo }) => <Money kobo={feesKobo} />),
  figure('Commission', ({ commissionsKobo }) => <Money kobo={commissionsKobo} />),
  figure('Last run', ({ ranAt }) => ranAt && <Moment at={ranAt} />),
];

export function ReconciliationPage(): ReactNode {
  const [day, dayFilter] = useDayFilter('Day');
  const run = useAction(() =>
    api('POST /ops/v1/reconciliation/runs', { body: { day: day ?? lagosDay(serverNow()) } }),
  );
  return (
    <Page title="Reconciliation">
      <FloatPanels />
      <Panel
        title="Our books against the providers' records"
        hint="Each difference opens a case. Fees and commission are booked with each run."
        actions={
          <>
            {dayFilter}
            <Button size="xs" loading={run.isPending} onClick={() => run.mutate()}>
              Reconcile {day ? formatDay(day) : 'today'}
            </Button>
          </>
        }
      >
        <ErrorNotice error={run.error} />
        <PagedTable
          pages={usePages('GET /ops/v1/reconciliation/runs')}
          columns={COLUMNS}
          empty="No day has been reconciled yet"
        />
      </Panel>
    </Page>
  );
}
