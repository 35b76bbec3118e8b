import type { OwnedPosTerminal, PosDay } from '@naira/contract';
import { formatDay, lagosDay, reconcile } from '@naira/rules';
import type { ReactNode } from 'react';
import { api, serverNow } from '../../api/client.ts';
import { usePages, useRead } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { DataTable, PagedTable } from '../../ui/table.tsx';
import { CustomerLink, Moment, Money } from '../../ui/values.tsx';
import { TERMINAL_COLUMNS } from './terminal-list.tsx';

export function TerminalDetail({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useRead('GET /ops/v1/pos/terminals/:id', { params: { id } })}>
      {({ terminal, others }) => (
        <>
          <Panel
            title={`Terminal ${terminal.terminalId}`}
            hint={<StatusBadge status={terminal.status} />}
            actions={<Decisions terminal={terminal} />}
          >
            <Facts
              of={{
                Customer: <CustomerLink {...terminal.customer} />,
                'Serial number': terminal.serial,
                'Their name for it': terminal.label,
                Asked: <Moment at={terminal.createdAt} />,
                Linked: terminal.linkedAt && <Moment at={terminal.linkedAt} />,
                Ended: terminal.unlinkedAt && <Moment at={terminal.unlinkedAt} />,
                'They were told': terminal.note,
              }}
            />
          </Panel>
          {others.length > 0 && (
            <Panel title="Other claims and holders" hint="They name the same terminal ID or serial number.">
              <DataTable
                rows={others}
                empty="None"
                columns={[
                  { title: 'Customer', cell: ({ customer }) => <CustomerLink {...customer} /> },
                  ...TERMINAL_COLUMNS,
                ]}
              />
            </Panel>
          )}
          {terminal.linkedAt && <TradingDays id={id} />}
        </>
      )}
    </Loaded>
  );
}

function Decisions({
  terminal: { id, status, terminalId, customer },
}: {
  terminal: OwnedPosTerminal;
}): ReactNode {
  const params = { id };
  const decide = (approve: boolean) => (note: string) =>
    api('POST /ops/v1/pos/terminals/:id/decision', { params, body: { approve, note } });
  const ending = {
    role: 'operations',
    look: 'danger',
    reasonLabel: 'Reason, which the customer sees',
  } as const;
  if (status === 'unlinked') return null;
  if (status === 'active') {
    return (
      <Decision
        {...ending}
        label="Unlink"
        done="Terminal unlinked"
        explanation="Takings after today will not be paid to this customer."
        decide={(reason) => api('POST /ops/v1/pos/terminals/:id/unlink', { params, body: { reason } })}
      />
    );
  }
  return (
    <>
      <Decision {...ending} label="Decline" done="Request declined" decide={decide(false)} />
      <Decision
        role="operations"
        look="main"
        label="Confirm owner"
        done="Terminal linked"
        reasonLabel="How you confirmed it"
        explanation={`Takings on ${terminalId} will be paid to ${customer.name}. Any other claim to it is declined.`}
        decide={decide(true)}
      />
    </>
  );
}

function TradingDays({ id }: { id: string }): ReactNode {
  const pages = usePages('GET /ops/v1/pos/terminals/:id/days', { params: { id } });
  return (
    <Panel title="Trading days">
      <PagedTable
        pages={pages}
        empty="No sales or settlements yet"
        columns={[
          { title: 'Day', cell: ({ day }) => formatDay(day) },
          { title: 'Sales', align: 'right', cell: ({ salesKobo }) => <Money kobo={salesKobo} /> },
          {
            title: 'Gross',
            align: 'right',
            cell: ({ settlement }) => settlement && <Money kobo={settlement.grossKobo} />,
          },
          {
            title: 'Charges',
            align: 'right',
            cell: ({ settlement }) => settlement && <Money kobo={settlement.chargesKobo} />,
          },
          {
            title: 'Net',
            align: 'right',
            cell: ({ settlement }) => settlement && <Money kobo={settlement.netKobo} />,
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
