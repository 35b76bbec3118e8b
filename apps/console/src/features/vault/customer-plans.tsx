import type { VaultPlan } from '@naira/contract';
import { formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import type { Column } from '../../ui/column.tsx';
import { Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Noted, inWords } from '../../ui/values.tsx';

const COLUMNS: Column<VaultPlan>[] = [
  {
    title: 'Plan',
    cell: (plan) => (
      <Noted note={`${inWords(plan.kind)}, ${plan.yearlyInterestBps / 100}%`}>{plan.name}</Noted>
    ),
  },
  { title: 'Status', cell: (plan) => <StatusBadge status={plan.status} /> },
  { title: 'Runs', cell: (plan) => `${formatDay(plan.startDate)} – ${formatDay(plan.endDate)}` },
  { title: 'Target', money: (plan) => plan.targetKobo },
  { title: 'Balance', money: (plan) => plan.balanceKobo },
  { title: 'Interest', money: (plan) => plan.interestKobo },
  { title: 'Forfeited', money: (plan) => plan.forfeitedKobo },
  { title: 'Paid out', money: (plan) => plan.paidOutKobo },
];

export function CustomerPlans({ customerId }: { customerId: string }): ReactNode {
  const plans = usePages('GET /ops/v1/vault/customers/:id/plans', { params: { id: customerId } });
  return (
    <Panel title="Savings plans" hint="Plans pay out at 00:00 on their end date. Staff cannot unlock one.">
      <PagedTable pages={plans} columns={COLUMNS} empty="No savings plans" />
    </Panel>
  );
}
