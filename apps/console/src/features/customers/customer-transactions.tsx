import { NativeSelect } from '@mantine/core';
import { TRANSACTION_TYPE_LABELS } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../api/hooks.ts';
import { useDayFilter } from '../../ui/filters.tsx';
import { Panel } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { TRANSACTION_COLUMNS } from '../../ui/transaction-columns.tsx';
import { REFRESH_MS } from './refresh.ts';

const TYPES = { '': 'Every type', ...TRANSACTION_TYPE_LABELS };

export function CustomerTransactions({ customerId }: { customerId: string }): ReactNode {
  const [type, setType] = useState<keyof typeof TYPES>('');
  const [to, dayFilter] = useDayFilter('Up to');
  const pages = usePages(
    'GET /ops/v1/customers/:id/transactions',
    { params: { id: customerId }, query: { type: type || undefined, to } },
    { pollMs: REFRESH_MS },
  );
  const typeFilter = (
    <NativeSelect
      aria-label="Type"
      size="xs"
      value={type}
      data={Object.entries(TYPES).map(([value, label]) => ({ value, label }))}
      onChange={(event) => setType(event.target.value as typeof type)}
    />
  );
  return (
    <Panel
      title="Transactions"
      actions={
        <>
          {dayFilter}
          {typeFilter}
        </>
      }
    >
      <PagedTable pages={pages} columns={TRANSACTION_COLUMNS} empty="No transactions" />
    </Panel>
  );
}
