import type { PosDay } from '@naira/contract';
import { formatDay, lagosDay, reconcile } from '@naira/rules';
import type { ReactNode } from 'react';
import { serverNow } from '../../api/client.ts';
import { usePages } from '../../api/hooks.ts';
import { PaymentLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Money, Noted } from '../../ui/values.tsx';

export function TradingDays({ id }: { id: string }): ReactNode {
  const pages = usePages('GET /ops/v1/pos/terminals/:id/days', { params: { id } });
  return (
    <Panel title="Trading days">
      <PagedTable
        pages={pages}
        empty="No sales or settlements yet"
        columns={[
          { title: 'Day', cell: ({ day }) => <span className="digits">{formatDay(day)}</span> },
          { title: 'Sales', money: ({ salesKobo }) => salesKobo },
          {
            title: 'Settlement',
            align: 'right',
            cell: ({ settlement }) => settlement && <Settlement {...settlement} />,
          },
          {
            title: 'Payment',
            cell: ({ settlement }) => settlement && <StatusBadge status={settlement.status} />,
          },
          { title: 'Check', cell: (takings) => <Check takings={takings} /> },
        ]}
      />
    </Panel>
  );
}

function Settlement({
  transactionId,
  netKobo,
  grossKobo,
  chargesKobo,
}: NonNullable<PosDay['settlement']>): ReactNode {
  return (
    <Noted
      note={
        <>
          <Money kobo={grossKobo} /> less <Money kobo={chargesKobo} />
        </>
      }
    >
      <PaymentLink id={transactionId}>
        <Money kobo={netKobo} />
      </PaymentLink>
    </Noted>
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
