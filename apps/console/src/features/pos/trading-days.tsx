import type { PosDay } from '@naira/contract';
import { formatDay, lagosDay, reconcile } from '@naira/rules';
import type { ReactNode } from 'react';
import { serverNow } from '../../api/client.ts';
import { usePages } from '../../api/hooks.ts';
import { PaymentLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';

export function TradingDays({ id }: { id: string }): ReactNode {
  const pages = usePages('GET /ops/v1/pos/terminals/:id/days', { params: { id } });
  return (
    <Panel title="Trading days">
      <PagedTable
        pages={pages}
        empty="No sales or settlements yet"
        columns={[
          { title: 'Day', cell: ({ day }) => formatDay(day) },
          { title: 'Sales', money: ({ salesKobo }) => salesKobo },
          { title: 'Gross', money: ({ settlement }) => settlement?.grossKobo },
          { title: 'Charges', money: ({ settlement }) => settlement?.chargesKobo },
          { title: 'Net', money: ({ settlement }) => settlement?.netKobo },
          {
            title: 'Payment',
            cell: ({ settlement }) =>
              settlement && (
                <PaymentLink id={settlement.transactionId}>
                  <StatusBadge status={settlement.status} />
                </PaymentLink>
              ),
          },
          { title: 'Check', cell: (takings) => <Check takings={takings} /> },
        ]}
      />
    </Panel>
  );
}

function Check({ takings }: { takings: PosDay }): ReactNode {
  const standing = reconcile(takings, lagosDay(serverNow()));
  const tones = {
    agrees: 'good',
    gross_differs: 'bad',
    charges_differ: 'bad',
    no_settlement: 'waiting',
    no_sales: 'neutral',
    still_trading: 'neutral',
    nothing_owed: 'neutral',
  } as const;
  return <StatusBadge status={standing} tone={tones[standing]} />;
}
