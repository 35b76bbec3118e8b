import type { Referral } from '@naira/contract';
import type { ReactNode } from 'react';
import { usePages, useRead } from '../../api/hooks.ts';
import type { Column } from '../../ui/column.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Money } from '../../ui/values.tsx';

const COLUMNS: Column<Referral>[] = [
  { title: 'Referee', customer: (customer) => customer },
  { title: 'Joined', moment: ({ joinedAt }) => joinedAt },
  { title: 'Verified', cell: ({ isVerified }) => (isVerified ? 'Yes' : 'No') },
  { title: 'Qualifying payment', cell: ({ hasPaid }) => (hasPaid ? 'Yes' : 'No') },
  {
    title: 'Status',
    cell: ({ status, isLapsed }) => (
      <StatusBadge status={isLapsed ? 'lapsed' : status} tone={status === 'earned' ? 'good' : undefined} />
    ),
  },
  { title: 'Commission', money: ({ commissionKobo }) => commissionKobo },
];

export function CustomerReferrals({ customerId }: { customerId: string }): ReactNode {
  const request = { params: { id: customerId } };
  const rewards = useRead('GET /ops/v1/rewards/customers/:id', request);
  const referrals = usePages('GET /ops/v1/rewards/customers/:id/referrals', request);
  return (
    <Panel
      title="Referrals"
      hint="A referral lapses if the referee leaves, or if their identity has earned a commission before."
    >
      <Loaded query={rewards}>
        {({ referralCode, earnedKobo, availableKobo }) => (
          <Facts
            of={{
              Code: referralCode,
              Earned: <Money kobo={earnedKobo} />,
              Available: <Money kobo={availableKobo} />,
            }}
          />
        )}
      </Loaded>
      <PagedTable pages={referrals} columns={COLUMNS} empty="Nobody has joined with this code" />
    </Panel>
  );
}
