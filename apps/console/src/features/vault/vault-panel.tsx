import type { VaultPlan } from '@naira/contract';
import { formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { type Column, PagedTable } from '../../ui/table.tsx';
import { Money, inWords } from '../../ui/values.tsx';

const COLUMNS: Column<VaultPlan>[] = [
  { title: 'Plan', cell: (plan) => plan.name },
  { title: 'Terms', cell: (plan) => `${inWords(plan.kind)}, ${plan.yearlyInterestBps / 100}%` },
  { title: 'Status', cell: (plan) => <StatusBadge status={plan.status} /> },
  { title: 'Runs', cell: (plan) => `${formatDay(plan.startDate)} – ${formatDay(plan.endDate)}` },
  { title: 'Target', align: 'right', cell: (plan) => <Money kobo={plan.targetKobo} /> },
  { title: 'Balance', align: 'right', cell: (plan) => <Money kobo={plan.balanceKobo} /> },
  { title: 'Interest', align: 'right', cell: (plan) => <Money kobo={plan.interestKobo} /> },
  { title: 'Forfeited', align: 'right', cell: (plan) => <Money kobo={plan.forfeitedKobo} /> },
  {
    title: 'Paid out',
    align: 'right',
    cell: (plan) => plan.paidOutKobo !== null && <Money kobo={plan.paidOutKobo} />,
  },
];

export function VaultPanel({ customerId }: { customerId: string }): ReactNode {
  const plans = usePages('GET /ops/v1/vault/customers/:id/plans', { params: { id: customerId } });
  return (
    <Panel title="Savings plans" hint="Plans pay out at 00:00 on their end date. Staff cannot unlock one.">
      <PagedTable pages={plans} columns={COLUMNS} empty="No savings plans" />
    </Panel>
  );
}
