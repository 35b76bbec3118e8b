import type { OwnedPosTerminal } from '@naira/contract';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { DataTable } from '../../ui/table.tsx';
import { Moment } from '../../ui/values.tsx';
import { TERMINAL_COLUMNS } from './customer-terminals.tsx';
import { TradingDays } from './trading-days.tsx';

export function TerminalDetail({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useRead('GET /ops/v1/pos/terminals/:id', { params: { id } })}>
      {({ terminal, others }) => (
        <>
          <Panel
            title={`Terminal ${terminal.terminalId}`}
            status={<StatusBadge status={terminal.status} />}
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

                columns={[{ title: 'Customer', customer: ({ customer }) => customer }, ...TERMINAL_COLUMNS]}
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
    reasonLabel: 'Reason, which the customer will read',
  } as const;
  if (status === 'unlinked') return null;
  if (status === 'active') {
    return (
      <Decision
        {...ending}
        label="Unlink"
        title="Unlink this terminal"
        done="Terminal unlinked"
        explanation="Takings after today will not be paid to this customer."
        decide={(reason) => api('POST /ops/v1/pos/terminals/:id/unlink', { params, body: { reason } })}
      />
    );
  }
  return (
    <>
      <Decision
        {...ending}
        label="Decline"
        title="Decline this claim"
        done="Request declined"
        decide={decide(false)}
      />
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
