import { Button } from '@mantine/core';
import type { Float } from '@naira/contract';
import { type Kobo, formatMoment, formatNairaShort, sumKobo } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useAction, useRead } from '../../api/hooks.ts';
import { Columns, Panel } from '../../ui/page.tsx';
import { ErrorNotice, Loaded, Notice } from '../../ui/states.tsx';
import { DataTable } from '../../ui/table.tsx';
import { Money } from '../../ui/values.tsx';

type Line = [name: string, amountKobo: Kobo | null];

export function FloatPanels(): ReactNode {
  return (
    <Loaded query={useRead('GET /ops/v1/reconciliation/float')}>{(float) => <Balances {...float} />}</Loaded>
  );
}

function Balances({ balances, owed, lowKobo, checkedAt }: Float): ReactNode {
  const check = useAction(() => api('POST /ops/v1/reconciliation/float'));
  const low = balances.filter(({ balanceKobo }) => balanceKobo !== null && balanceKobo < lowKobo);
  return (
    <>
      {low.map(({ provider }) => (
        <Notice key={provider} tone="bad">
          {provider} holds under {formatNairaShort(lowKobo)}. Top it up before payments start to fail.
        </Notice>
      ))}
      <Columns>
        <Panel
          title="Held at providers"
          hint={`Checked ${formatMoment(checkedAt)}`}
          actions={
            <Button variant="default" size="xs" loading={check.isPending} onClick={() => check.mutate()}>
              Check now
            </Button>
          }
        >
          <ErrorNotice error={check.error} />
          <Totalled
            title="Provider"
            lines={balances.map(({ provider, balanceKobo }) => [provider, balanceKobo])}
          />
        </Panel>
        <Panel
          title="Owed to customers"
          hint="What providers do not hold of this must be in your bank accounts."
        >
          <Totalled
            title="Held as"
            lines={[
              ['Main balances', owed.walletsKobo],
              ['Savings', owed.savingsKobo],
              ['Pending payments', owed.pendingKobo],
              ['Suspense', owed.suspenseKobo],
            ]}
          />
        </Panel>
      </Columns>
    </>
  );
}

function Totalled({ title, lines }: { title: string; lines: Line[] }): ReactNode {
  const known = lines.flatMap(([, amountKobo]) => amountKobo ?? []);
  const total: Line = [
    known.length < lines.length ? 'Total of those that answered' : 'Total',
    sumKobo(known),
  ];
  return (
    <DataTable
      rows={lines}
      total={total}
      columns={[
        { title, cell: ([name]) => name },
        {
          title: 'Amount',
          align: 'right',
          cell: ([, amountKobo]) => (amountKobo === null ? 'No answer' : <Money kobo={amountKobo} />),
        },
      ]}
    />
  );
}
