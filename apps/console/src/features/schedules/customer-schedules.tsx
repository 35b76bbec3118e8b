import type { ResponseOf, ScheduleRun } from '@naira/contract';
import { describeTiming, formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { useRead } from '../../api/hooks.ts';
import type { Column } from '../../ui/column.tsx';
import { PaymentLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { DataTable } from '../../ui/table.tsx';
import { Noted, inWords } from '../../ui/values.tsx';

type Schedule = ResponseOf<'GET /ops/v1/schedules/customers/:id'>['items'][number];

const COLUMNS: Column<Schedule>[] = [
  { title: 'Pays', cell: ({ name, detail }) => <Noted note={detail}>{name}</Noted> },
  {
    title: 'When',
    cell: (schedule) => (
      <Noted note={schedule.endOn && `Until ${formatDay(schedule.endOn)}`}>{describeTiming(schedule)}</Noted>
    ),
  },
  {
    title: 'Status',
    cell: ({ status, note }) => (
      <Noted note={note}>
        <StatusBadge status={status} />
      </Noted>
    ),
  },
  { title: 'Last due', cell: ({ lastRun }) => lastRun && <LastRun {...lastRun} /> },
  { title: 'Next due', cell: ({ nextOn }) => nextOn && formatDay(nextOn) },
  { title: 'Amount', money: ({ amountKobo }) => amountKobo },
];

export function CustomerSchedules({ customerId: id }: { customerId: string }): ReactNode {
  return (
    <Panel title="Scheduled payments" hint="Only the customer can change one. A freeze stops them all.">
      <Loaded query={useRead('GET /ops/v1/schedules/customers/:id', { params: { id } })}>
        {({ items }) => <DataTable rows={items} columns={COLUMNS} empty="They have scheduled nothing" />}
      </Loaded>
    </Panel>
  );
}

function LastRun({ dueOn, transactionId, status, note }: ScheduleRun): ReactNode {
  return (
    <Noted note={status ? inWords(status) : note}>
      <PaymentLink id={transactionId}>{formatDay(dueOn)}</PaymentLink>
    </Noted>
  );
}
