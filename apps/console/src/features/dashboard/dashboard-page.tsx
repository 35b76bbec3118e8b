import { SimpleGrid } from '@mantine/core';
import type { Dashboard } from '@naira/contract';
import { SECOND_MS, formatCount, sumKobo } from '@naira/rules';
import type { ReactNode } from 'react';
import { useRead } from '../../api/hooks.ts';
import { Figure } from '../../ui/figure.tsx';
import { Page } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { Money } from '../../ui/values.tsx';
import { DueWork, PendingAges, PendingPayments, QueueSizes } from './backlog.tsx';
import { OwedChart, SuccessChart, VolumeChart, successRate } from './charts.tsx';

export function DashboardPage(): ReactNode {
  const query = useRead('GET /ops/v1/dashboard', {}, { pollMs: 15 * SECOND_MS });
  return (
    <Page title="Dashboard">
      <Loaded query={query}>
        {(figures) => (
          <>
            <Today {...figures} />
            <SimpleGrid cols={{ base: 2, lg: 3 }}>
              <VolumeChart {...figures} />
              <SuccessChart {...figures} />
              <OwedChart {...figures} />
              <PendingAges {...figures} />
              <QueueSizes />
              <DueWork {...figures} />
            </SimpleGrid>
            <PendingPayments />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Today({ days, owed, pendingAges }: Dashboard): ReactNode {
  const today = days.at(-1);
  if (!today) return null;
  const rate = successRate(today);
  const pendingCount = pendingAges.reduce((sum, { count }) => sum + count, 0);
  return (
    <SimpleGrid cols={{ base: 2, lg: 4 }}>
      <Figure
        label="Paid out today"
        note={
          <>
            <Money kobo={today.inKobo} /> came in
          </>
        }
      >
        <Money kobo={today.outKobo} />
      </Figure>
      <Figure
        label="Success rate today"
        note={`${formatCount(today.successful)} delivered, ${formatCount(today.unpaid)} refunded`}
      >
        {rate === null ? '–' : `${rate}%`}
      </Figure>
      <Figure label="Awaiting the provider" note={`${formatCount(pendingCount)} pending`}>
        <Money kobo={owed.pendingKobo} />
      </Figure>
      <Figure
        label="Owed to customers"
        note={
          <>
            <Money kobo={owed.savingsKobo} /> saved, <Money kobo={owed.suspenseKobo} /> in suspense
          </>
        }
      >
        <Money kobo={sumKobo(Object.values(owed))} />
      </Figure>
    </SimpleGrid>
  );
}
